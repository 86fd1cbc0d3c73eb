export const MEGABYTE = 1_000_000;

/** Columns are those of one worksheet that hold something. The rest count for the whole file. */
export const FILE_LIMITS = {
  fileMegabytes: 250,
  unpackedMegabytes: 700,
  rows: 500_000,
  columns: 200,
  cells: 10_000_000,
  characters: 200_000_000,
} as const;
export type FileLimit = keyof typeof FILE_LIMITS;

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

/** Adds up what a file expands to, and refuses it as soon as a total passes its limit. */
export type Meter = (limit: FileLimit, amount: number) => void;

export function newMeter(): Meter {
  const totals: Partial<Record<FileLimit, number>> = {};
  return (limit, amount) => holdTo(limit, (totals[limit] = (totals[limit] ?? 0) + amount));
}

/** The empty cells before a row's last one take room too. */
export function countRow(count: Meter, cells: string[]): void {
  count('rows', 1);
  count('cells', cells.length);
  for (const cell of cells) count('characters', cell.length);
}
