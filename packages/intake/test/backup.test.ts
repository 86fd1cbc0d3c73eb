import { readFileSync } from 'node:fs';
import { expect, test } from 'bun:test';
import { read as readWithSheetJs, utils } from '@e965/xlsx';
import { CORRECTIONS, placeById, PLACES, RAT_HOURS, STARTING_AGES } from '@saju/engine';
import { chartFieldsOf, MEMBER_RELATIONS, SORT_PREFS, TEXT_LIMITS, toStoredText } from '@saju/records';
import fc from 'fast-check';
import {
  clientContent,
  clientIdOf,
  groupIdOf,
  sessionContent,
  sessionIdOf,
  writeBackup,
  writeBackupInParts,
} from '../src';
import OF_2_0_0 from './exports/2.0.0.json';
import { causes, read, workbook } from './files';

const ACCOUNT = '00000000-0000-4000-8000-000000000000';
// Neither may leak into an exported client.
const DEFAULTS = {
  place: placeById('busan'),
  school: { correction: 'clock', ratHour: 'sameDay', startingAge: 'exact' },
};

const TRICKY = [
  '=1+1',
  '+82 10',
  '010',
  '-3',
  '@a',
  '1e5',
  '1990-02-30',
  'TRUE',
  "'",
  '"',
  '<t>&amp;]]>',
  '_x000D_',
  '_x005F',
  '_',
  'x0041_',
  '\r\n',
  '\r',
  '\n',
  '\t',
  ' ',
  '\x01',
  '\x1f',
  '\x7f',
  '\u0085',
  '\u2028',
  '\uFEFF',
  '\uFFFF',
  '😀',
  '이사',
];

const text = (limit) =>
  fc
    .array(fc.oneof(fc.constantFrom(...TRICKY), fc.string({ unit: 'binary', maxLength: 3 })), { maxLength: 6 })
    .map((parts) => [...toStoredText(parts.join(''))].slice(0, limit).join(''));
const name = (limit) => text(limit).filter((each) => each.trim());
const longest = fc
  .constantFrom('😀', '가', '\x01', '<')
  .chain((unit) => fc.constantFrom(unit.repeat(20_000), `a${unit.repeat(19_999)}`));
const note = fc.oneof({ weight: 30, arbitrary: text(TEXT_LIMITS.note) }, { weight: 1, arbitrary: longest });
const between = (min, max) =>
  fc.date({ min: new Date(min), max: new Date(max), noInvalidDate: true }).map((date) => date.toISOString());
const instant = between('1950-01-01', '2090-01-01');
const day = (min, max) => between(min, max).map((each) => each.slice(0, 10));
const orNull = (arbitrary) => fc.option(arbitrary, { freq: 2 });
const record = (fields) => fc.record(fields, { noNullPrototype: true });

const school = orNull(
  record({
    correction: fc.constantFrom(...CORRECTIONS),
    ratHour: fc.constantFrom(...RAT_HOURS),
    startingAge: fc.constantFrom(...STARTING_AGES),
  }),
);

const client = record({
  id: fc.uuid(),
  createdAt: instant,
  name: name(TEXT_LIMITS.clientName),
  gender: fc.constantFrom('M', 'F'),
  calendarInput: fc.constantFrom('solar', 'lunar'),
  solarBirthDate: fc.oneof(
    day('1900-01-01', '2027-01-06'),
    fc.constantFrom('1990-03-26', '1987-08-04', '2024-02-04', '1988-10-09'),
  ),
  time: fc.oneof(
    fc.constantFrom(null, '00:00', '02:30'),
    instant.map((each) => each.slice(11, 16)),
    fc.nat(12),
  ),
  repeatedHour: orNull(fc.constantFrom('first', 'second')),
  place: fc.constantFrom(...PLACES, { id: 'of-a-later-release', timeZone: 'Asia/Tokyo' }),
  longitude: fc.integer({ min: -180_000, max: 180_000 }).map((each) => each / 1000),
  hasZone: fc.boolean(),
  school,
  mergedInto: orNull(fc.uuid()),
  termChoice: orNull(
    record({ side: fc.constantFrom('before', 'after'), solarBirthDate: fc.constantFrom('2024-02-04', '2021-02-03') }),
  ),
  memo: text(TEXT_LIMITS.memo),
  phone: text(TEXT_LIMITS.phone),
  standingNote: note,
}).map(({ time, place, hasZone, ...rest }) => {
  const fields = {
    ...rest,
    birthTime: typeof time === 'string' ? time : null,
    namedHour: typeof time === 'number' ? time : null,
    placeId: place.id,
    timeZone: hasZone || !place.ko ? place.timeZone : null,
  };
  return { ...fields, ...chartFieldsOf(fields) };
});

const pillar = record({ stem: fc.nat(9), branch: fc.nat(11) });
const session = record({
  id: fc.uuid(),
  createdAt: instant,
  at: instant,
  topic: text(TEXT_LIMITS.topic),
  note,
  clientText: note,
  clientTitle: text(TEXT_LIMITS.clientTitle),
  readForYear: orNull(fc.integer({ min: 1900, max: 2100 })),
  aboutClientIds: fc.array(fc.uuid(), { maxLength: 3 }),
  followUp: orNull(day('1950-01-01', '2090-01-01')),
  followUpDone: fc.boolean(),
  pillarsAsRead: orNull(
    fc.record({ year: pillar, month: pillar, day: pillar, hour: pillar }, { requiredKeys: ['year', 'month', 'day'] }),
  ),
  conflictCopy: fc.boolean(),
});
const group = record({ id: fc.uuid(), createdAt: instant, name: name(TEXT_LIMITS.groupName) });
const member = record({ relation: fc.constantFrom(...MEMBER_RELATIONS), createdAt: instant });
const phrase = record({
  id: fc.uuid(),
  createdAt: instant,
  name: text(TEXT_LIMITS.phraseName),
  text: note,
  conflictCopy: fc.boolean(),
});
const settings = record({
  displayName: text(TEXT_LIMITS.displayName),
  contactLine: text(TEXT_LIMITS.contactLine),
  defaultPlaceId: fc.constantFrom(...PLACES.map(({ id }) => id), 'of-a-later-release'),
  defaultSchool: school,
  sortPref: fc.constantFrom(...SORT_PREFS),
});
const distinct = (arbitrary, maxLength) => fc.uniqueArray(arbitrary, { selector: ({ id }) => id, maxLength });

const practice = fc
  .tuple(
    distinct(client, 5),
    distinct(session, 8),
    distinct(group, 3),
    fc.array(orNull(member), { minLength: 15, maxLength: 15 }),
    record({ phrases: distinct(phrase, 2), settings }),
  )
  .map(([clients, sessions, groups, members, rest]) => ({
    ...rest,
    clients,
    sessions: clients.flatMap(({ id }, at) =>
      sessions.filter((_, index) => index % clients.length === at).map((each) => ({ ...each, clientId: id })),
    ),
    groups,
    members: groups.flatMap(({ id: groupId }, row) =>
      clients.flatMap(({ id: clientId }, at) =>
        members[row * 5 + at] ? { ...members[row * 5 + at], groupId, clientId } : [],
      ),
    ),
  }));

/** What an import into an empty account stores. */
function stored({ clients, groups, phrases = [], settings }) {
  const idOf = (client) => clientIdOf(ACCOUNT, client);
  return {
    phrases,
    settings,
    clients: clients.map((each) => clientContent(each, idOf(each), DEFAULTS)),
    sessions: clients.flatMap((each) =>
      each.sessions.map((visit) => sessionContent(visit, sessionIdOf(idOf(each), visit), idOf(each))),
    ),
    groups: groups.map(({ members, ...rest }) => rest),
    members: groups.flatMap((each) =>
      each.members.map(({ client, ...rest }) => ({
        ...rest,
        groupId: groupIdOf(ACCOUNT, each),
        clientId: idOf(client),
      })),
    ),
  };
}

test('an export gives back every field, in whatever zone it is written and read', async () => {
  const zone = fc.constantFrom('Asia/Seoul', 'America/St_Johns', 'Africa/Monrovia', 'UTC');
  const before = process.env.TZ ?? 'UTC';
  const roundTrip = fc.asyncProperty(
    practice,
    fc.constantFrom('ko', 'en'),
    zone,
    zone,
    async (records, language, written, reading) => {
      process.env.TZ = written;
      const bytes = await writeBackup(records, language);
      process.env.TZ = reading;
      const back = await read(bytes);
      expect(causes(back)).toEqual([]);
      expect(stored(back)).toEqual(records);
    },
  );
  await fc.assert(roundTrip, { seed: 13, numRuns: 300 }).finally(() => (process.env.TZ = before));
}, 60_000);

const [someone] = fc.sample(client, { seed: 1, numRuns: 1 });
const [visit] = fc.sample(session, { seed: 1, numRuns: 1 });
const birth = {
  ...someone,
  name: '=1+1',
  phone: '010',
  memo: '+82',
  calendarInput: 'lunar',
  solarBirthDate: '1990-03-26',
  placeId: 'seoul',
};
const SMALL = {
  clients: [{ ...birth, ...chartFieldsOf(birth) }],
  sessions: [{ ...visit, clientId: birth.id, note: '😀'.repeat(20_000) }],
  groups: [],
  members: [],
  phrases: [],
};

test.each(['ko', 'en'])('a workbook that 2.0.0 exported in %s is read whole', async (language) => {
  const back = await read(new Uint8Array(readFileSync(new URL(`exports/2.0.0-${language}.xlsx`, import.meta.url))));
  expect(causes(back)).toEqual([]);
  expect(stored(back)).toMatchObject(OF_2_0_0);
});

test('a practice past the limits of one file is exported as several, which all import', async () => {
  const clients = fc.sample(fc.uuid(), { seed: 1, numRuns: 2 }).map((id) => ({ ...SMALL.clients[0], id }));
  const long = { ...visit, note: 'a'.repeat(20_000), clientText: 'b'.repeat(20_000) };
  const sessions = Array.from({ length: 5200 }, (_, at) => ({ ...long, clientId: clients[at % 2].id }));
  const counts = [];
  for (const part of await writeBackupInParts({ ...SMALL, clients, sessions }, 'ko'))
    counts.push((await read(part)).clients.map((each) => [each.exported.id, each.sessions.length]));
  expect(counts).toEqual(clients.map(({ id }) => [[id, 2600]]));
}, 60_000);

test('notes without a client stand whole on a worksheet of their own, which an import passes over', async () => {
  const text = '가'.repeat(40_000);
  const bytes = await writeBackup(
    { ...SMALL, orphans: [{ name: '변학도', at: '2026-03-01T01:00:00.000Z', text }] },
    'en',
  );
  const [, ...rows] = readWithSheetJs(bytes, { dense: true }).Sheets['Notes without a client']['!data'];
  expect(rows.map(([name]) => name.v)).toEqual(['변학도', '변학도']);
  expect(rows.map(([, , note]) => note.v).join('')).toBe(text);
  const [back, without] = [await read(bytes), await read(await writeBackup(SMALL, 'en'))];
  expect([causes(back), stored(back)]).toEqual([[], stored(without)]);
});

test('unsettled conflicts stand on a worksheet of their own, which an import passes over', async () => {
  const [{ id: clientId, name }] = SMALL.clients;
  const birth = { calendarInput: 'lunar', solarBirthDate: '1990-05-05', birthTime: '14:30', repeatedHour: null };
  const rivals = [
    { standingNote: '용신 水\n2019 결혼' },
    { memo: '단골\n소개' },
    { phone: '010-0000-9999' },
    { ...birth, placeId: 'busan', longitude: 129.08 },
  ].map((lost) => ({ clientId, lost, updatedAt: '2026-03-01T01:00:00.000Z' }));
  const bytes = await writeBackup({ ...SMALL, rivals }, 'en');
  const rows = utils.sheet_to_json(readWithSheetJs(bytes).Sheets['Unsettled conflicts']);
  expect(rows).toMatchObject(
    [
      'Standing note: 용신 水\n2019 결혼',
      'Tags: 단골\n소개',
      'Phone: 010-0000-9999',
      'Calendar: lunar\nBirth date: 1990-04-11\nBirth time: 14:30\nBirthplace: Busan\nLongitude: 129.08',
    ].map((Text) => ({ Name: name, Text })),
  );
  const [back, without] = [await read(bytes), await read(await writeBackup(SMALL, 'en'))];
  expect([causes(back), stored(back)]).toEqual([[], stored(without)]);
});

test('another reader finds only text, in cells within the limit of Excel', async () => {
  const { Sheets, SheetNames } = readWithSheetJs(await writeBackup(SMALL, 'en'), { dense: true, cellNF: true });
  expect(SheetNames).toEqual(['Clients', 'Sessions', 'Groups', 'Phrases', 'Settings']);
  for (const cell of SheetNames.flatMap((each) => Sheets[each]['!data'].flat())) {
    expect(cell).toMatchObject({ t: 's', z: '@' });
    expect(cell.f).toBeUndefined();
    expect(cell.v.length).toBeLessThanOrEqual(32_767);
  }
  expect(utils.sheet_to_json(Sheets.Clients)).toMatchObject([
    { Name: '=1+1', Phone: '010', Tags: '+82', 'Birth date': '1990-02-30' },
  ]);
  const [row] = utils.sheet_to_json(Sheets.Sessions);
  expect(row.Note + row['Note, continued']).toBe(SMALL.sessions[0].note);
});

test('an export that was edited and saved by another program is read with its edits', async () => {
  const { Sheets } = readWithSheetJs(await writeBackup({ ...SMALL, sessions: [] }, 'ko'));
  const [고객, 상담] = [Sheets.고객, Sheets.상담].map((sheet) => utils.sheet_to_json(sheet, { header: 1 }));
  고객[1][5] = '제주';
  고객.push(['심청', '여', '양력', '870715', '인시'], ['홍길동', '', '양력', '870715']);
  상담.push(['심청', '2026-03-02', '이사', '새 메모'], ['홍길동', '2026-03-02']);
  const reading = await read(workbook({ 고객, 상담 }));
  expect(causes(reading)).toEqual(['4 gender missing', '3 name noClient']);
  expect(stored(reading).clients).toMatchObject([
    { id: birth.id, placeId: 'jeju', longitude: placeById('jeju').longitude },
    { name: '심청', namedHour: 2, placeId: 'busan', school: DEFAULTS.school },
  ]);
  expect(stored(reading).sessions).toMatchObject([
    { topic: '이사', note: '새 메모', clientId: stored(reading).clients[1].id },
  ]);
});
