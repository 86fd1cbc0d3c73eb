// Files for the tests, written by other libraries than those that read them.
import { readFileSync } from 'node:fs';
import { utils, write } from '@e965/xlsx';
import { openSpreadsheet, readOpened } from '../src';

export const TODAY = '2027-01-06';

export const sample = (name) => new Uint8Array(readFileSync(new URL(`samples/${name}`, import.meta.url)));
export const utf8 = (text) => new TextEncoder().encode(text);

/** `sheets` maps each name to its rows. A cell is a value, or `{ t, v, z }` with a number format. */
export function workbook(sheets, { bookType = 'xlsx', merges, date1904, ...options } = {}) {
  const book = utils.book_new();
  for (const [name, rows] of Object.entries(sheets)) {
    utils.book_append_sheet(
      book,
      Object.assign(utils.aoa_to_sheet(rows), { '!merges': merges?.map(utils.decode_range) }),
      name,
    );
  }
  book.Workbook = { WBProps: { date1904 } };
  return new Uint8Array(write(book, { type: 'array', bookType, compression: true, bookSST: true, ...options }));
}

/** Reads lines of comma-separated text, or a file's bytes. */
export async function read(file, options = {}) {
  const bytes = Array.isArray(file) ? utf8(file.join('\n')) : file;
  return readOpened(await openSpreadsheet(bytes), { today: TODAY, ...options });
}

export const births = ({ clients }) =>
  clients.map(({ solarBirthDate, birthTime, namedHour }) => [solarBirthDate, birthTime ?? namedHour].join(' ').trim());

export const causes = ({ problems }) =>
  problems.map(
    ({ row, field, cause }) => `${row} ${field} ${cause.date?.code ?? cause.time ?? cause.question ?? cause.code}`,
  );
