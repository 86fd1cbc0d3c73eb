import { countRow, FILE_LIMITS, holdTo, type Meter } from './limits';

/** A row that holds something. Every cell is text, as the spreadsheet shows it; dates are `YYYY-MM-DD`. */
export interface Row {
  /** As the spreadsheet numbers it. */
  number: number;
  cells: string[];
  /** By column, for a date that is shown only in part (`7월 15일`): all of it, which Excel may have made up. */
  wholeDates?: Record<number, string>;
}

export interface Worksheet {
  name: string;
  rows: Row[];
  /** Its days are counted from 1904, also in a date that has lost its format. */
  date1904?: boolean;
}

export type CellValue = string | { shown: string; whole: string };

/** Merges count rows from 0. */
export type Merge = { s: { r: number; c: number }; e: { r: number } };

function put(row: Row, column: number, value: CellValue = ''): void {
  row.cells[column] = typeof value === 'string' ? value : value.shown;
  if (typeof value !== 'string') (row.wholeDates ??= {})[column] = value.whole;
}

function valueAt({ cells, wholeDates }: Row, column: number): CellValue {
  const [shown = '', whole] = [cells[column], wholeDates?.[column]];
  return whole ? { shown, whole } : shown;
}

/** A name merged down over its visits belongs to each of those rows. */
function fillMerges(rows: Row[], merges: Merge[], count: Meter): void {
  const indexes = new Map(rows.map(({ number }, index) => [number - 1, index]));
  for (const { s: start, e: end } of merges) {
    const first = indexes.get(start.r) ?? rows.length;
    const source = rows[first];
    const text = source?.cells[start.c];
    if (!text) continue;
    for (let index = first + 1; (rows[index]?.number ?? Infinity) <= end.r + 1; index++) {
      const row = rows[index]!;
      if (row.cells[start.c]) break;
      count('cells', Math.max(0, start.c + 1 - row.cells.length));
      count('characters', text.length);
      while (row.cells.length < start.c) row.cells.push('');
      put(row, start.c, valueAt(source, start.c));
    }
  }
}

/** A stray cell far to the right does not make a table wide. */
function withoutEmptyColumns(rows: Row[]): Row[] {
  const used = new Set<number>();
  for (const { cells } of rows) cells.forEach((cell, column) => cell.trim() && used.add(column));
  holdTo('columns', used.size);
  const columns = [...used].sort((a, b) => a - b);
  return rows.map((wide) => {
    const row = { number: wide.number, cells: [] };
    columns.forEach((from, to) => from < wide.cells.length && put(row, to, valueAt(wide, from)));
    return row;
  });
}

/** Gathers one worksheet's rows, within the limits of the file that `count` measures. */
export function rowGatherer(count: Meter) {
  const rows: Row[] = [];
  return {
    add(number: number, values: (CellValue | undefined)[]): void {
      let width = values.length;
      while (width > 0 && !values[width - 1]) width--;
      const row: Row = { number, cells: [] };
      for (let column = 0; column < width; column++) put(row, column, values[column]);
      if (!row.cells.some((cell) => cell.trim())) return count('cells', width);
      countRow(count, row.cells);
      rows.push(row);
    },
    finish(merges: Merge[] = []): Row[] {
      fillMerges(rows, merges, count);
      return rows.some(({ cells }) => cells.length > FILE_LIMITS.columns) ? withoutEmptyColumns(rows) : rows;
    },
  };
}

/** A, B … Z, AA. */
export const columnLetter = (column: number): string =>
  (column < 26 ? '' : columnLetter(Math.floor(column / 26) - 1)) + String.fromCharCode(65 + (column % 26));
