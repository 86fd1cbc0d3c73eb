// Three phones, one of them on an older release, against the server's own merge. Each check names its promise.
import { chartFieldsOf, RECORD_KINDS } from '@saju/records';
import { createFakeApi } from '@saju/records/fake';
import fc from 'fast-check';
import { getProfile } from '@/db/account/profile';
import { readState } from '@/db/connection/state';
import { listOrphans } from '@/db/sync/orphans';
import { hasUnsent } from '@/db/sync/progress';
import { readRecords, selectIds, tableOf } from '@/db/writing/tables';
import { birthText, createLedger, tokensIn } from '@/test/ledger';
import { NO_CODE_LIMITS, signIn } from '@/test/network';
import { olderRelease } from '@/test/older-release';
import { practitionerActions, rivalText } from '@/test/phone-in-use';
import { seededIds } from '@/test/seeded-ids';
import { eraseAllDatabases } from '@/test/sqlite';
import { unreliablePhone } from '@/test/unreliable-phone';

const RUNS = Number(process.env.SYNC_RUNS ?? 100);
const SEED = Number(process.env.SYNC_SEED ?? 1);
const KEPT = ['birth', 'memo', 'standingNote', 'topic', 'note'];

// A phone's moves, by weight. Those with several steps reach states that chance alone would seldom put together.
// prettier-ignore
const WEIGHTS = {
  addClient: 2, editClient: 6, changeSchool: 1, settleRival: 1, deleteClient: 1, changeGroups: 2, changeProfile: 1,
  addNote: 2, editNote: 5, deleteNote: 1, tickFollowUp: 2,
  binClient: 1, binNote: 1, restoreFromBin: 2, emptyBin: 1, moveNote: 1, mergeClients: 1, monthPasses: 1,
  openClient: 1, openNew: 1, openOld: 1, type: 1, save: 4, discard: 1, resumeDraft: 1,
  sync: 10, step: 8, lose: 3, deliverStray: 2, expireTokens: 1, spoil: 1, retrySetAside: 2,
  setClock: 3, restart: 1, signOutOrRestore: 2, backUp: 1, goOffline: 1, goOnline: 4,
  'editNote sync': 6,
  'editClient sync': 4,
  'deleteClient sync': 1,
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
  // A record that was deleted may rightly come back as a stale phone had it, so the checks of each field leave it out.
  deletes: fc.boolean(),
  pageRecords: fc.constantFrom(1, 2, 1000),
  moves: fc.array(
    fc.tuple(
      fc.nat(2),
      fc.oneof(...Object.entries(WEIGHTS).map(([name, weight]) => ({ arbitrary: fc.constant(name), weight }))),
      fc.nat(23),
    ),
    { maxLength: 80, size: 'max' },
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

/** Promises 1 to 3: a field ends as the newest of the values that nobody wrote over, whatever happened to other fields. */
function checkFields({ client, session, rival }, ledger) {
  const records = new Map([...client, ...session].map((record) => [record.id, record]));
  let hasConflict = false;
  for (const [key, writes] of ledger.writes) {
    const [id, field] = key.split(' ');
    hasConflict ||=
      KEPT.includes(field) && writes.some(({ over }, index) => index > 0 && over !== writes[index - 1].value);
    if (ledger.deleted.has(id)) continue;
    const tips = writes.filter(({ value }) => !writes.some(({ over }) => over === value));
    const newest = tips.filter(({ updatedAt }) => tips.every((tip) => tip.updatedAt <= updatedAt));
    const record = records.get(id);
    expect(newest.map(({ value }) => value)).toContain(field === 'birth' ? birthText(record) : record[field]);
  }
  if (!hasConflict) expect([...rival, ...session.filter(({ conflictCopy }) => conflictCopy)]).toEqual([]);
}

/** Promises 2 and 7: each text or birth that nobody knowingly replaced or deleted can be read on some screen. */
async function checkNothingLost(contents, ledger, db, hasMonthPassed) {
  const clientIds = contents.client.map(({ id }) => id);
  const orphans = await listOrphans(db);
  const isHomeless = ({ clientId }) => !clientIds.includes(clientId);
  expect(orphans.map(({ id }) => id).sort()).toEqual(
    [...contents.session, ...contents.rival]
      .filter(isHomeless)
      .map(({ id }) => id)
      .sort(),
  );
  const shown = tokensIn(
    contents.client.map((client) => [client.memo, client.standingNote, birthText(client)]),
    contents.session.map(({ topic, note }) => [topic, note]),
    contents.rival.map(rivalText),
  );
  const saved = [...ledger.writes].flatMap(([key, writes]) =>
    KEPT.includes(key.split(' ')[1]) ? tokensIn(writes.map(({ value }) => value)) : [],
  );
  const mayBeGone = (token) => ledger.dropped.has(token) || (hasMonthPassed && ledger.binned.has(token));
  expect(saved.filter((token) => !mayBeGone(token) && !shown.includes(token))).toEqual([]);
}

/** Promise 4: every birth and follow-up is one that was entered, and the pillars are those of the birth and school. */
function checkNothingInvented({ client, session }, ledger, onServer) {
  const births = [...ledger.writes.values()].flat().map(({ value }) => value);
  for (const record of client) expect(births).toContain(birthText(record));
  for (const { followUp, followUpDone } of session)
    expect([...ledger.followUps]).toContain(`${followUp} ${followUpDone}`);
  const served = onServer
    .filter(({ kind, record }) => kind === 'client' && !record.deletedAt)
    .map(({ record }) => record);
  for (const record of [...client, ...served]) expect(record.pillars).toEqual(chartFieldsOf(record).pillars);
}

/** Promise 8: a whole row with no stamps changes what it carries, and no more, at its `updatedAt`. */
async function checkBareRow({ client: [before] }, api, phone) {
  if (!before) return;
  const { standingNote, ...row } = before;
  const push = (fields) => api.push({ epoch: null, changes: [{ kind: 'client', record: { ...row, ...fields } }] });
  await push({ phone: 'newer', updatedAt: new Date(Date.parse(row.updatedAt) + 2).toISOString() });
  await push({ phone: 'older', updatedAt: new Date(Date.parse(row.updatedAt) + 1).toISOString() });
  await phone.network.sync();
  expect(await readRecords(phone.db, 'client', [row.id])).toMatchObject([{ phone: 'newer', standingNote }]);
}

async function play({ restores, deletes, pageRecords, moves }) {
  const clock = { ms: Date.UTC(2026, 0, 1) };
  const fake = createFakeApi({ now: () => clock.ms, codeLimits: NO_CODE_LIMITS, pageRecords });
  const world = { fake, clock, newId: seededIds('phones'), strays: [] };
  const ledger = createLedger();
  const older = olderRelease();
  const happened = { monthPassed: false, signOutOrRestore: false };
  let backup = fake.backup();

  const phones = [await unreliablePhone(world), await unreliablePhone(world), await unreliablePhone(world, older)];
  phones[2].isOlder = true;
  const onServer = () => fake.storedChanges(phones[0].db.accountId);
  const users = phones.map((phone) => ({
    ...practitionerActions(phone, ledger),
    ...phone.network,
    deliverStray: (choice) => world.strays.splice(choice % world.strays.length, 1)[0]?.(),
    expireTokens: fake.expireAccessTokens,
    backUp: () => (backup = fake.backup()),
    monthPasses() {
      if (!happened.monthPassed) clock.ms += 31 * 86_400_000;
      happened.monthPassed = true;
    },
    signOutOrRestore() {
      happened.signOutOrRestore = true;
      return restores ? fake.restore(backup) : phone.network.signOutAndIn();
    },
    /** Promise 5: with an editor open and a draft written, a pull reaches the end and leaves the draft alone. */
    async syncAndCheckPull() {
      const drafts = await phone.db.all('SELECT id, fields, seen FROM drafts');
      phone.network.goOnline();
      for (let round = 0; round < 2; round++) await phone.network.sync();
      const { lastPulledAt } = await readState(phone.db);
      expect((await (await signIn(fake)).api.pull({ since: lastPulledAt ?? undefined })).changes).toEqual([]);
      expect(await phone.db.all('SELECT id, fields, seen FROM drafts')).toEqual(drafts);
    },
  }));

  await users[0].addClient();
  await users[0].addNote(0);
  for (const user of users) await user.sync();
  const [first] = (await contentsOf(phones[0])).session;

  for (const [who, steps, choice] of moves) {
    clock.ms += choice % 3;
    if (!deletes && /delete|[bB]in|merge/.test(steps)) continue;
    for (const step of steps.split(' ')) await users[who][step](choice);
  }

  for (const [index, user] of users.entries()) {
    user.goOnline();
    await user.lose();
    await user.save();
    while ((await phones[index].db.all('SELECT 1 FROM drafts')).length > 0) await user.editNote(0);
    await user.retrySetAside();
  }
  for (const user of users) await user.sync();
  for (let before; before !== JSON.stringify(onServer());) {
    before = JSON.stringify(onServer());
    for (const user of users) await user.sync();
  }
  // Promise 6: the older phone has kept all that it did not know, and reads it once it is updated.
  await older.update(phones[2].db);

  const newcomer = await unreliablePhone(world);
  await newcomer.network.sync();
  const contents = await contentsOf(newcomer);
  for (const phone of phones) expect(await contentsOf(phone)).toEqual(contents);
  for (const user of users) await user.sync();
  for (const phone of phones) expect(await hasUnsent(phone.db)).toBe(false);

  checkFields(contents, ledger);
  await checkNothingLost(contents, ledger, newcomer.db, happened.monthPassed);
  checkNothingInvented(contents, ledger, onServer());
  // Promise 7: every phone had the first session, so whichever brought its client back brought that too.
  const isMoved = moves.some(([, steps]) => /moveNote|merge/.test(steps));
  if (
    contents.client.some(({ id }) => id === first.clientId) &&
    !ledger.deletedAlone.has(first.id) &&
    !isMoved &&
    !happened.signOutOrRestore
  ) {
    expect(contents.session.map(({ id }) => id)).toContain(first.id);
  }
  await checkBareRow(contents, (await signIn(fake)).api, newcomer);
}

test(
  'three phones converge, and keep the eight promises',
  () =>
    fc.assert(
      fc.asyncProperty(scenarios, (scenario) => play(scenario).finally(eraseAllDatabases)),
      { seed: SEED, numRuns: RUNS, includeErrorInReport: true },
    ),
  120_000 + RUNS * 2000,
);
