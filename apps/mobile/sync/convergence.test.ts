import { createFakeApi } from '@saju/records/fake';
import fc from 'fast-check';
import { listDrafts } from '@/db/drafts';
import { getProfile } from '@/db/profile';
import { hasUnsent } from '@/db/sync/progress';
import { readRecords, RECORD_KINDS, TABLES } from '@/db/tables';
import { NO_CODE_LIMITS } from '@/test/network';
import { practitionerActions, shownSessions } from '@/test/phone-in-use';
import { seededIds } from '@/test/seeded-ids';
import { eraseAllDatabases } from '@/test/sqlite';
import { unreliablePhone } from '@/test/unreliable-phone';

const RUNS = Number(process.env.SYNC_RUNS ?? 100);
const SEED = Number(process.env.SYNC_SEED ?? 1);

// A phone's moves, by weight. Those with several steps reach states that chance alone would seldom put together.
// prettier-ignore
const WEIGHTS = {
  addClient: 1, editClient: 2, deleteClient: 1, changeGroups: 2, changeProfile: 1,
  addNote: 2, editNote: 5, deleteNote: 1, tickFollowUp: 2,
  openNew: 1, openOld: 1, type: 1, save: 4, discard: 1, resumeDraft: 1,
  sync: 10, step: 8, lose: 3, deliverStray: 2, expireTokens: 1, spoil: 1, retrySetAside: 2,
  setClock: 3, restart: 1, signOutOrRestore: 2, backUp: 1, goOffline: 1, goOnline: 4,
  'editNote sync': 8,
  'editNote step step lose': 2,
  'openOld type restart sync': 1,
  'sync editNote spoil sync': 3,
  'sync editNote spoil sync signOutOrRestore': 1,
  'syncUpToPage openOld sync save': 3,
};

const scenarios = fc.record({
  // A restored backup rightly loses what only a signed-out phone held, so a scenario has one or the other.
  restores: fc.boolean(),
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
    const ids = (await db.all(`SELECT id FROM ${TABLES[kind].name}`)).map(({ id }) => id);
    contents[kind] = (await readRecords(db, kind, ids)).map((record) => JSON.stringify(record)).sort();
  }
  return contents;
}

async function play({ restores, pageRecords, moves }) {
  const clock = { ms: Date.UTC(2026, 0, 1) };
  const fake = createFakeApi({ now: () => clock.ms, codeLimits: NO_CODE_LIMITS, pageRecords });
  const world = { fake, clock, newId: seededIds('phones'), strays: [] };
  let texts = 0;
  const ledger = { saved: new Set(), dropped: new Set(), newText: () => `글 ${++texts}` };
  let backup = fake.backup();

  const phones = [await unreliablePhone(world), await unreliablePhone(world), await unreliablePhone(world)];
  const users = phones.map((phone) => ({
    ...practitionerActions(phone, ledger),
    ...phone.network,
    deliverStray: (choice) => world.strays.splice(choice % world.strays.length, 1)[0]?.(),
    expireTokens: fake.expireAccessTokens,
    backUp: () => (backup = fake.backup()),
    signOutOrRestore: () => (restores ? fake.restore(backup) : phone.network.signOutAndIn()),
  }));

  await users[0].addClient();
  await users[0].addNote(0);
  for (const user of users) await user.sync();

  for (const [who, steps, choice] of moves) {
    clock.ms += choice % 3;
    for (const step of steps.split(' ')) await users[who][step](choice);
  }

  for (const [index, user] of users.entries()) {
    user.goOnline();
    await user.lose();
    await user.save();
    while ((await listDrafts(phones[index].db)).length > 0) await user.editNote(0);
    await user.retrySetAside();
  }
  for (const user of [...users, ...users]) await user.sync();

  const newcomer = await unreliablePhone(world);
  await newcomer.network.sync();
  const expected = await contentsOf(newcomer);
  for (const phone of phones) {
    expect(await hasUnsent(phone.db)).toBe(false);
    expect(await contentsOf(phone)).toEqual(expected);
  }
  const shown = (await shownSessions(newcomer.db)).map(({ firstLines }) => firstLines);
  expect([...ledger.saved].filter((note) => !ledger.dropped.has(note) && !shown.includes(note))).toEqual([]);
  // No live session is hidden behind a deleted client.
  expect(shown).toHaveLength(expected.session.length);
}

test(
  'three phones converge, and every note that nobody knowingly replaced or deleted survives',
  () =>
    fc.assert(
      fc.asyncProperty(scenarios, (scenario) => play(scenario).finally(eraseAllDatabases)),
      { seed: SEED, numRuns: RUNS, includeErrorInReport: true },
    ),
  120_000 + RUNS * 2000,
);
