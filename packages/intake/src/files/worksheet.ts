/** A row that holds something. Every cell is text, as the spreadsheet shows it; dates are `YYYY-MM-DD`. */
export interface Row {
  /** As the spreadsheet numbers it. */
  number: number;
  cells: string[];
}

export interface Worksheet {
  name: string;
  rows: Row[];
}

/** Rows and columns are those of one worksheet that hold something. */
export const FILE_LIMITS = { fileMegabytes: 100, unpackedMegabytes: 300, rows: 200_000, columns: 200 } as const;
export type FileLimit = keyof typeof FILE_LIMITS;
export const MEGABYTE = 1_000_000;

export type RefusalCause = FileLimit | 'password' | 'otherKind' | 'damaged' | 'encoding' | 'openQuote' | 'empty';

/** Why a whole file cannot be read. */
export class FileRefusal extends Error {
  override readonly name = 'FileRefusal';

  constructor(
    readonly code: RefusalCause,
    /** Where a text file goes wrong. */
    readonly row?: number,
  ) {
    super(code);
  }
}

export function holdTo(limit: FileLimit, amount: number): void {
  if (amount > FILE_LIMITS[limit]) throw new FileRefusal(limit);
}

/** Adds a row unless it is empty, within the limits. */
export function addRow(rows: Row[], number: number, cells: (string | undefined)[]): void {
  let width = cells.length;
  while (width > 0 && !cells[width - 1]) width--;
  holdTo('columns', width);
  const kept = Array.from({ length: width }, (_, column) => cells[column] ?? '');
  if (kept.some((cell) => cell.trim())) holdTo('rows', rows.push({ number, cells: kept }));
}

export type Merge = { s: { r: number; c: number }; e: { r: number } };

/** A name merged down over its visits belongs to each of those rows. Merges count rows from 0. */
export function fillMerges(rows: Row[], merges: Merge[]): void {
  const indexes = new Map(rows.map(({ number }, index) => [number - 1, index]));
  for (const { s: start, e: end } of merges) {
    const first = indexes.get(start.r);
    const text = first !== undefined && rows[first]?.cells[start.c];
    if (!text) continue;
    for (let index = first + 1; (rows[index]?.number ?? Infinity) <= end.r + 1; index++) {
      const { cells } = rows[index]!;
      if (cells[start.c]) break;
      while (cells.length < start.c) cells.push('');
      cells[start.c] = text;
    }
  }
}

/** A, B … Z, AA. */
export const columnLetter = (column: number): string =>
  (column < 26 ? '' : columnLetter(Math.floor(column / 26) - 1)) + String.fromCharCode(65 + (column % 26));
