import { type Backup, findBackup, readBackup } from './backup/read-backup';
import { readWorksheets } from './files/read-worksheets';
import { findTable, likeliestTable } from './tables/find-table';
import type { Meaning } from './tables/meanings';
import { readList } from './people/read-list';
import { type Pace, UNPACED } from './pace';
import type { Reading, ReadOptions, Table } from './people/types';

/** The app's own export, or a practitioner's worksheets with the one to read. */
export type Spreadsheet = { backup: Backup } | { backup?: undefined; tables: Table<Meaning>[]; chosen: number };

/** Unpacks a file and guesses its columns. Rejects with a `FileRefusal`, or with what `pace` throws. */
export async function openSpreadsheet(bytes: Uint8Array, pace: Pace = UNPACED): Promise<Spreadsheet> {
  const worksheets = await readWorksheets(bytes, pace);
  const backup = findBackup(worksheets);
  if (backup) return { backup };
  const tables = worksheets.map(findTable);
  return { tables, chosen: likeliestTable(tables) };
}

export function readOpened(file: Spreadsheet, options: ReadOptions, pace: Pace = UNPACED): Promise<Reading> {
  return file.backup ? readBackup(file.backup, options, pace) : readList(file.tables[file.chosen]!, options, pace);
}

/** A file's clients, visits and problem rows, by the guessed columns. */
export const readSpreadsheet = async (bytes: Uint8Array, options: ReadOptions): Promise<Reading> =>
  readOpened(await openSpreadsheet(bytes), options);
