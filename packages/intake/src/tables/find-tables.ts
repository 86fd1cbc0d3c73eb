// From worksheets to tables, and which of them to read.
import type { Row, Worksheet } from '../files/worksheet';
import type { Table } from '../people/types';
import { findHeader } from './find-header';
import { guessColumns } from './guess-columns';
import { genderOfLabel, headerMeanings, labelOf } from './headers';
import { DATE_MEANINGS, IDENTITY_MEANINGS, isOfVisit, isShared, type Meaning } from './meanings';

export type Columns = Table<Meaning>['columns'];

const isDitto = (cell: string) => cell.length < 8 && /^([〃″“”"]|''|""|上同|同上|상동|ditto)$/i.test(cell.trim());

/** The rows under the header, with the cell above in place of each ditto mark. */
function bodyOf({ rows }: Worksheet, headerAt: number): Row[] {
  const header = rows[headerAt]?.cells;
  const body: Row[] = [];
  for (const row of rows.slice(headerAt + 1)) {
    // A list made for printing repeats its header.
    if (header?.every((cell, at) => cell === row.cells[at])) continue;
    const above = body[body.length - 1];
    if (!above || !row.cells.some(isDitto)) {
      body.push(row);
      continue;
    }
    const wholeDates = { ...row.wholeDates };
    const cells = row.cells.map((cell, at) => {
      if (!isDitto(cell)) return cell;
      if (above.wholeDates?.[at]) wholeDates[at] = above.wholeDates[at];
      return above.cells[at] ?? '';
    });
    body.push({ ...row, cells, wholeDates });
  }
  return body;
}

/** A column that is not known goes with the visit if it often differs between one client's rows, as a fee does. */
function withVisitDetails(columns: Columns, rows: Row[]): Columns {
  if (!columns.some(({ field }) => field === 'visitDate')) return columns;
  const hasBirths = columns.some(({ field }) => DATE_MEANINGS.includes(field));
  const who = columns.flatMap(({ field, part }, at) => (!part && IDENTITY_MEANINGS.includes(field) ? at : []));
  let last = '';
  const people = rows.map(({ cells }) => (last = who.map((at) => cells[at] ?? '').join('') || last));
  function varies(at: number): boolean {
    const first = new Map<string, string>();
    const [repeating, differing] = [new Set<string>(), new Set<string>()];
    rows.forEach(({ cells }, index) => {
      const [text, person] = [cells[at]?.trim(), people[index]!];
      if (!text) return;
      if (!first.has(person)) return void first.set(person, text);
      repeating.add(person);
      if (first.get(person) !== text) differing.add(person);
    });
    return differing.size > repeating.size / 3;
  }
  return columns.map((column, at) => {
    const mayVary = !column.part && (column.field === 'other' || (column.field === 'clientNumber' && hasBirths));
    return mayVary && (!hasBirths || varies(at)) ? { ...column, field: 'visitDetail' } : column;
  });
}

/** Each worksheet's table. Those with one header, such as a worksheet a year, are guessed together and share `columns`. */
export function findTables(worksheets: Worksheet[]): Table<Meaning>[] {
  const found = worksheets.map((worksheet, at) => {
    const { index, headers } = findHeader(worksheet.rows);
    return { worksheet, headers, rows: bodyOf(worksheet, index), layout: headers.join('\n') || at };
  });
  const namesBirth = (header: string) => headerMeanings(header).some(({ meaning }) => DATE_MEANINGS.includes(meaning));
  const layouts = new Map<string | number, Columns>();
  for (const { layout, headers } of found) {
    if (layouts.has(layout)) continue;
    const rows = found.flatMap((each) => (each.layout === layout ? each.rows : []));
    const birthsElsewhere = found.some((each) => each.layout !== layout && each.headers.some(namesBirth));
    layouts.set(layout, withVisitDetails(guessColumns(headers, rows, birthsElsewhere), rows));
  }
  return found.map(({ worksheet, rows, layout }) => ({ worksheet, rows, columns: layouts.get(layout)! }));
}

const hasAny = (columns: Columns, meanings: Meaning[]) => columns.some(({ field }) => meanings.includes(field));

/** What every client needs, and no column gives. */
export function lackingMeanings(columns: Columns): Meaning[] {
  const needed: Meaning[][] = [['name'], ['gender'], DATE_MEANINGS];
  if (genderOfLabel(labelOf(columns))) needed.splice(1, 1);
  return needed.filter((any) => !hasAny(columns, any)).map(([meaning]) => meaning!);
}

/** Visits, whose clients are on another worksheet. */
export const holdsVisitsAlone = (columns: Columns) =>
  !hasAny(columns, DATE_MEANINGS) && hasAny(columns, ['visitDate']) && hasAny(columns, ['name', 'clientNumber']);

/** The indexes of the lists of clients, or else of the table most like one, and of their visits. */
export function tablesToRead(tables: Table<Meaning>[]): number[] {
  const scores = tables.map(({ rows, columns }) =>
    rows.length > 0 ? rows.length / 1e6 - lackingMeanings(columns).length : -Infinity,
  );
  const likeliest = scores.indexOf(Math.max(...scores));
  return tables.flatMap(({ rows, columns }, index) => {
    const isLike = columns === tables[likeliest]?.columns || lackingMeanings(columns).length === 0;
    return index === likeliest || (rows.length > 0 && (isLike || holdsVisitsAlone(columns))) ? index : [];
  });
}

/** Changes one column in every table that shares these `columns`. It takes its meaning from the column that had it. */
export function withMeaning(tables: Table<Meaning>[], columns: Columns, at: number, field: Meaning, part?: number) {
  const old = columns[at];
  const own = part ?? (old && isOfVisit(old.field) === isOfVisit(field) ? (old.part ?? 0) : 0);
  const changed = columns.map((column, index): Columns[number] => {
    if (index === at) return { ...column, field, part: own };
    const gives = column.field === field && column.part === own && !isShared(field);
    return gives ? { ...column, field: 'other', part: isOfVisit(field) ? 0 : own } : column;
  });
  return tables.map((table) => (table.columns === columns ? { ...table, columns: changed } : table));
}
