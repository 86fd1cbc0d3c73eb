// Three phones, one of them on an older release, against the server's own merge.
import { RECORD_KINDS } from '@saju/records';
import { createFakeApi } from '@saju/records/fake';
import fc from 'fast-check';
import { getProfile } from '@/db/account/profile';
import { readState } from '@/db/connection/state';
import { listDraftOffers } from '@/db/sessions/session-lists';
import { listOrphans } from '@/db/sync/orphans';
import { hasUnsent } from '@/db/sync/progress';
import { readRecords, selectIds, tableOf } from '@/db/writing/tables';
import { createLedger } from '@/test/ledger';
import { NO_CODE_LIMITS, signIn } from '@/test/network';
import { olderRelease } from '@/test/older-release';
import { practitionerActions } from '@/test/phone-in-use';
import { checkPromises } from '@/test/promises';
import { seededIds } from '@/test/seeded-ids';
import { eraseAllDatabases } from '@/test/sqlite';
import { unreliablePhone } from '@/test/unreliable-phone';

const RUNS = Number(process.env.SYNC_RUNS ?? 100);
const SEED = Number(process.env.SYNC_SEED ?? 1);

// A phone's moves, by weight. Those with several steps reach states that chance alone would seldom put together.
// prettier-ignore
const WEIGHTS = {
  addClient: 2, editClient: 6, changeSchool: 1, settleRival: 1, deleteClient: 1, changeGroups: 2, changeProfile: 1,
  addNote: 2, editNote: 5, deleteNote: 1, tickFollowUp: 2,
  binClient: 1, binNote: 1, restoreFromBin: 2, emptyBin: 1, moveNote: 1, mergeClients: 1, monthPasses: 1,
  settleOrphan: 2, changePhrase: 2, addReminder: 1, syncWithoutPush: 3,
  openClient: 1, openNew: 1, openOld: 1, type: 1, save: 4, discard: 1, resumeDraft: 1,
  sync: 10, step: 8, lose: 3, deliverStray: 2, expireTokens: 1, spoil: 1, retrySetAside: 2,
  setClock: 3, restart: 1, signOutOrRestore: 2, backUp: 1, goOffline: 1, goOnline: 4,
  'editNote sync': 6,
  'editClient sync': 4,
  'deleteClient sync': 1,
  'binClient sync': 1,
  'addClient sync mergeClients': 1,
  'editNote step step lose': 2,
  'openOld type restart sync': 1,
  'openOld type syncAndCheckPull': 2,
  'sync editNote spoil sync': 2,
  'sync editNote spoil sync signOutOrRestore': 1,
  'syncUpToPage openOld sync save': 3,
};

const scenarios = fc.record({
  // A restored backup rightly loses what only a signed-out phone held, so a scenario has one or the other.
  restores: fc.boolean(),
  // Each way of removing is also played by itself, since the others would hide its faults.
  without: fc.constantFrom(
    /delete|[bB]in|merge/,
    /delete|emptyBin|merge|month/,
    /delete|[bB]in|month/,
    /[bB]in|merge/,
    /^$/,
    /^$/,
  ),
  refuses: fc.boolean(),
  pageRecords: fc.constantFrom(1, 2, 1000),
  moves: fc.array(
    fc.tuple(
      fc.nat(2),
      fc.oneof(...Object.entries(WEIGHTS).map(([name, weight]) => ({ arbitrary: fc.constant(name), weight }))),
      fc.nat(23),
    ),
    { maxLength: 50, size: 'max' },
  ),
});

async function contentsOf({ db }) {
  const contents = { profile: await getProfile(db) };
  for (const kind of RECORD_KINDS) {
    const ids = await selectIds(db, `SELECT id FROM ${tableOf(kind)} WHERE deletedAt IS NULL ORDER BY id`);
    contents[kind] = (await readRecords(db, kind, ids)).sort((one, other) =>
      JSON.stringify(one) < JSON.stringify(other) ? -1 : 1,
    );
  }
  return contents;
}

/** Promise 9. */
async function checkDraftsOffered({ db, drafts }) {
  if (drafts.size === 0) return;
  const offered = (await listDraftOffers(db, undefined, 100)).map(({ firstLines }) => firstLines);
  offered.push(...(await listOrphans(db)).flatMap(({ kind, text }) => (kind === 'draft' ? text : [])));
  expect(offered.sort()).toEqual([...drafts.values()].map(({ text }) => text).sort());
}

/** Promise 10: a whole row with no stamps changes what it carries, and no more, at its `updatedAt`. */
async function checkBareRow({ client: [before] }, api, phone) {
  if (!before) return;
  const { standingNote, ...row } = before;
  const push = (fields) => api.push({ epoch: null, changes: [{ kind: 'client', record: { ...row, ...fields } }] });
  await push({ name: 'newer', updatedAt: new Date(Date.parse(row.updatedAt) + 2).toISOString() });
  await push({ name: 'older', updatedAt: new Date(Date.parse(row.updatedAt) + 1).toISOString() });
  await phone.network.sync();
  expect(await readRecords(phone.db, 'client', [row.id])).toMatchObject([{ name: 'newer', standingNote }]);
}

async function play({ restores, without, refuses, pageRecords, moves }) {
  const clock = { ms: Date.UTC(2026, 0, 1) };
  const fake = createFakeApi({ now: () => clock.ms, codeLimits: NO_CODE_LIMITS, pageRecords });
  const world = { fake, clock, newId: seededIds('phones'), strays: [] };
  const ledger = createLedger();
  const older = olderRelease();
  let monthPassed = false;
  let backup = fake.backup();

  const phones = [await unreliablePhone(world), await unreliablePhone(world), await unreliablePhone(world, older)];
  phones[2].isOlder = true;
  const { api } = await signIn(fake);
  const onServer = () => fake.storedChanges(phones[0].db.accountId);
  const users = phones.map((phone) => ({
    ...practitionerActions(phone, ledger),
    ...phone.network,
    deliverStray: (choice) => world.strays.splice(choice % world.strays.length, 1)[0]?.(),
    expireTokens: fake.expireAccessTokens,
    backUp: () => (backup = fake.backup()),
    monthPasses() {
      if (!monthPassed) clock.ms += 31 * 86_400_000;
      monthPassed = true;
    },
    signOutOrRestore: () => (restores ? fake.restore(backup) : phone.network.signOutAndIn()),
    /** Promise 6: a kind that no phone knows, from one that never syncs again. */
    async addReminder() {
      const [clientId] = await selectIds(phone.db, 'SELECT id FROM clients WHERE shown');
      if (!clientId) return;
      const [id, now] = [world.newId(), new Date(clock.ms).toISOString()];
      const record = { id, clientId, text: '전화하기', createdAt: now, updatedAt: now, deletedAt: null };
      await api.push({ changes: [{ kind: 'reminder', record, stamps: { '*': { at: clock.ms, by: 'newer' } } }] });
      if (!restores) ledger.made.add(id);
    },
    /** Promise 5: with an editor open, a draft written and a push that fails, a pull reaches the end and leaves the draft alone. */
    async syncAndCheckPull() {
      const drafts = await phone.db.all('SELECT id, fields, basis FROM drafts');
      phone.network.goOnline();
      await phone.network.loseAll();
      await phone.network.sync();
      await this.addReminder();
      await this.changeGroups(0);
      await phone.network.syncWithoutPush();
      const { lastPulledAt } = await readState(phone.db);
      expect((await api.pull({ since: lastPulledAt ?? undefined })).changes).toEqual([]);
      expect(await phone.db.all('SELECT id, fields, basis FROM drafts')).toEqual(drafts);
    },
  }));

  await users[0].addClient();
  await users[0].addNote(0);
  for (const user of users) await user.sync();

  for (const [who, steps, choice] of moves) {
    clock.ms += choice % 3;
    if (without.test(steps) || (!refuses && /spoil|signOutOrRestore/.test(steps))) continue;
    for (const step of steps.split(' ')) await users[who][step](choice);
    await checkDraftsOffered(phones[who]);
  }

  for (const [index, user] of users.entries()) {
    user.goOnline();
    await user.loseAll();
    await user.save();
    for (const id of phones[index].drafts.keys()) await user.finishDraft(id);
    await user.retrySetAside();
  }
  for (const user of users) await user.sync();
  for (let before; before !== JSON.stringify(onServer());) {
    before = JSON.stringify(onServer());
    for (const user of users) await user.sync();
  }
  // Promise 6: the older phone has kept all that it did not know, and reads it once it is updated.
  await older.update(phones[2].db);
  for (const index of [2, 0, 1]) await users[index].sync();

  const newcomer = await unreliablePhone(world);
  await newcomer.network.sync();
  const contents = await contentsOf(newcomer);
  for (const phone of phones) expect(await contentsOf(phone)).toEqual(contents);
  for (const user of users) await user.sync();
  for (const phone of phones) expect(await hasUnsent(phone.db)).toBe(false);

  const reminder = onServer().flatMap(({ kind, record }) => (kind === 'reminder' && !record.deletedAt ? record : []));
  checkPromises({
    contents: { ...contents, reminder },
    orphans: await listOrphans(newcomer.db),
    onServer: onServer(),
    ledger,
    monthPassed,
    // A refused record or a restored server can keep a parent and its children apart.
    isPlain: !refuses,
  });
  await checkBareRow(contents, api, newcomer);
}

test(
  'three phones converge, and keep the ten promises',
  () =>
    fc.assert(
      fc.asyncProperty(scenarios, (scenario) => play(scenario).finally(eraseAllDatabases)),
      { seed: SEED, numRuns: RUNS, includeErrorInReport: true },
    ),
  120_000 + RUNS * 2000,
);
