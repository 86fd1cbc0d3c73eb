// A practitioner's own ledger: rows of clients, of visits or of both, on any number of worksheets.
import type { Row } from '../files/worksheet';
import { eachPaced, type Pace, stretch } from '../pace';
import { isUnknown } from '../tables/cell-values';
import { holdsVisitsAlone } from '../tables/find-tables';
import { labelOf } from '../tables/headers';
import { DATE_MEANINGS, IDENTITY_MEANINGS, isOfVisit, type Meaning } from '../tables/meanings';
import { fail, linesOf, readRows, type RowInHand } from '../tables/read-rows';
import { NO_DETAILS, phoneDigits, withDetails } from './client-details';
import { groupsOf } from './couples';
import { clientFinder, type Listed } from './join-visits';
import { hasBirthDate, type PersonInRow, personReader } from './read-people';
import { settledSessions, type Visits, visitsReader } from './read-sessions';
import { mostExact } from './same-person';
import type { Person, ReadClient, Reading, ReadOptions, Table } from './types';

/** The table once for each person and visit that a row can hold: the first of both, then the second, and so on. */
function partsOf(table: Table<Meaning>, timeColumn: Meaning): Table[] {
  const parts = [...new Set([0, ...table.columns.map(({ part = 0 }) => part)])].sort((a, b) => a - b);
  const only = (part: number, takes: (field: Meaning) => boolean) => ({
    ...table,
    part,
    columns: table.columns.map((column) => {
      const field = column.field === 'eitherTime' ? timeColumn : column.field;
      const isOwn = (column.part ?? 0) === part && takes(field);
      return isOwn ? { ...column, field } : { ...column, field: 'skip' as const, passedOver: field };
    }),
  });
  return parts
    .flatMap((part) => (part ? [only(part, (field) => !isOfVisit(field)), only(part, isOfVisit)] : only(0, () => true)))
    .filter(({ part, columns }) => !part || columns.some(({ field }) => field !== 'skip'));
}

const clean = (text: string) => text.replace(/\r\n?/g, '\n').trim();

/** One person's or one visit's cells in a row. Without `who`, they are of the row's first person. */
interface Entry {
  row: RowInHand;
  table: Table;
  visits: Visits;
  who?: PersonInRow;
  listed?: Listed;
}

export async function readList(tables: Table<Meaning>[], options: ReadOptions, pace: Pace): Promise<Reading> {
  const reading: Reading = { clients: [], groups: [], problems: [], questions: {} };
  const lists = tables.filter(({ columns }) => !holdsVisitsAlone(columns));
  const isOfVisits = (table: Table<Meaning>) => lists.length > 0 && !lists.includes(table);
  const parts = [...tables.filter((table) => !isOfVisits(table)), ...tables.filter(isOfVisits)].flatMap((whole) =>
    partsOf(whole, options.answers?.timeColumn ?? 'birthTime').map((table) => ({ table, whole })),
  );

  // First every row is read. Only then can it be told who is one person.
  const entries: Entry[] = [];
  const listed: Listed[] = [];
  for (const [index, { table, whole }] of parts.entries()) {
    const hasPeople = !isOfVisits(whole) && (!table.part || table.columns.some(({ field }) => field === 'name'));
    const asksTime = whole.columns.some(({ field, part = 0 }) => field === 'eitherTime' && part === table.part);
    const [readPerson, readVisits] = [personReader(table, asksTime), visitsReader(table)];
    const own = stretch(pace, (0.7 * index) / parts.length, (0.7 * (index + 1)) / parts.length);
    await readRows(table, reading, { ...options, clean }, own, (row) => {
      if (!hasPeople || (table.part && !hasBirthDate(row.fields))) {
        return void entries.push({ row, table, visits: readVisits(row) });
      }
      const entry = { fields: row.fields };
      listed.push(entry);
      const who = readPerson(row);
      if (!who) listed.pop();
      entries.push({ row, table, who, visits: readVisits(row), listed: entry });
    });
  }

  const identify = mostExact(entries.flatMap(({ who }) => who?.person ?? []));
  const clients = new Map<Person, ReadClient>();
  const inRows = new Map<Row, { client: ReadClient; label: string }[]>();
  const firstOf = new Map<Row, ReadClient>();
  const finders = new Map<Table, ReturnType<typeof clientFinder>>();
  const labels = new Map(parts.map(({ table }) => [table, labelOf(table.columns)]));
  const [doubtful, placeless] = [new Set<RowInHand>(), new Set<ReadClient>()];

  function add(client: ReadClient, { row, table, visits, who }: Entry, lines: string[]): void {
    Object.assign(client, withDetails(client, row, who?.place ?? null, [...visits.undated, ...lines]));
    client.sessions.push(...visits.sessions);
    if (visits.isDoubtful) doubtful.add(row);
    if (isUnknown(row.fields.place)) placeless.add(client);
    if (!table.part) firstOf.set(row.source, client);
  }
  function place(entry: Entry): void {
    const { row, table, who, listed: inList } = entry;
    if (who && inList) {
      const person = identify(who.person);
      const client = clients.get(person) ?? { ...person, ...NO_DETAILS, sessions: [] };
      add(client, entry, who.lines);
      clients.set(person, (inList.client = client));
      inRows.set(row.source, [...(inRows.get(row.source) ?? []), { client, label: labels.get(table) ?? '' }]);
    } else if (!table.part) {
      if (!finders.has(table)) finders.set(table, clientFinder(listed, table));
      const client = finders.get(table)?.(row);
      // Where births are written, an unknown name or a new number is somebody whose birth was left out.
      const birth = DATE_MEANINGS.find((field) => field in row.fields);
      const phones = new Set([client?.phone, row.fields.phone].map(phoneDigits).filter(Boolean));
      if (birth && (!client || phones.size > 1)) fail(birth, 'missing');
      add(client ?? fail('name', 'noClient'), entry, []);
    } else {
      // A partner without a birth is no client. Nothing of theirs may pass for the first person's own.
      const client = firstOf.get(row.source);
      const lines = linesOf(row, [...IDENTITY_MEANINGS, 'phone', 'place', 'tags', 'dayPillar', 'clientNumber']);
      if (client) add(client, { ...entry, row: { ...row, fields: {} } }, lines);
    }
  }
  // A visit may stand above the row that gives its client's birth.
  const inTurn = [...entries.filter(({ who }) => who), ...entries.filter(({ who }) => !who)];
  await eachPaced(inTurn, stretch(pace, 0.7, 1), (entry) => entry.row.attempt(() => place(entry)));

  reading.clients = [...clients.values()];
  for (const client of reading.clients) client.sessions = settledSessions(client.sessions, options.today);
  reading.groups = groupsOf(inRows.values());
  const order = new Map(tables.map(({ worksheet }, index) => [worksheet, index]));
  reading.problems.sort((a, b) => order.get(a.table.worksheet)! - order.get(b.table.worksheet)! || a.row - b.row);
  const unknownPlaces = [...placeless].filter((client) => !client.place).length;
  return { ...reading, keptAsText: { visitDates: doubtful.size, places: unknownPlaces } };
}
