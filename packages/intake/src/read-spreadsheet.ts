import { type Backup, findBackup, readBackup } from './backup/read-backup';
import { readWorksheets } from './files/read-worksheets';
import { findTables, tablesToRead } from './tables/find-tables';
import type { Meaning } from './tables/meanings';
import { readList } from './people/read-list';
import { type Pace, UNPACED } from './pace';
import type { Reading, ReadOptions, Table } from './people/types';

/** A practitioner's own worksheets, with the indexes of those to read. */
export type Ledger = { backup?: undefined; tables: Table<Meaning>[]; used: number[] };

/** The app's own export, or a ledger. */
export type Spreadsheet = { backup: Backup } | Ledger;

/** Unpacks a file and guesses its columns. Rejects with a `FileRefusal`, or with what `pace` throws. */
export async function openSpreadsheet(bytes: Uint8Array, pace: Pace = UNPACED): Promise<Spreadsheet> {
  const worksheets = await readWorksheets(bytes, pace);
  const backup = findBackup(worksheets);
  if (backup) return { backup };
  const tables = findTables(worksheets);
  return { tables, used: tablesToRead(tables) };
}

export function readOpened(file: Spreadsheet, options: ReadOptions, pace: Pace = UNPACED): Promise<Reading> {
  if (file.backup) return readBackup(file.backup, options, pace);
  const tables = file.tables.filter((_, index) => file.used.includes(index));
  return readList(tables, options, pace);
}

/** A file's clients, visits and problem rows, by the guessed columns. */
export const readSpreadsheet = async (bytes: Uint8Array, options: ReadOptions): Promise<Reading> =>
  readOpened(await openSpreadsheet(bytes), options);
