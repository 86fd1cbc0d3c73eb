// What the practitioner said of a file, in a form that still fits after the file was mended, sorted or added to.
import { derivedId, digestOf } from '@saju/records';
import type { Row } from '../files/worksheet';
import type { Field, Fields, Table } from '../people/types';
import type { Ledger, Spreadsheet } from '../read-spreadsheet';
import { withMeaning } from '../tables/find-tables';
import { IDENTITY_MEANINGS, type Meaning } from '../tables/meanings';

const PERSON: Field[] = IDENTITY_MEANINGS;
const NAME_AND_DATE: Field[] = ['name', 'birthDate', 'solarDate', 'lunarDate', 'year', 'month', 'day'];

const tablesOf = (file: Spreadsheet): Table[] =>
  file.backup ? Object.values(file.backup).filter((table) => !!table) : file.tables;

const cellsOf = ({ columns }: Table, { cells }: Row, fields: Field[]) =>
  columns.flatMap(({ field }, at) => (fields.includes(field) && cells[at]?.trim()) || []);

/** A file is known by its people, whatever its name. */
export function peopleDigests(file: Spreadsheet): string[] {
  const digests = tablesOf(file).flatMap((table) =>
    table.rows.map((row) => digestOf(cellsOf(table, row, NAME_AND_DATE).join('|') || row.cells.join('|'))),
  );
  return [...new Set(digests)];
}

/** Only what departs from the guess: meanings by header, and whether a worksheet is read, by its name. */
export interface LayoutSaid {
  columns: Record<string, { field: Meaning; part?: number }>;
  worksheets: Record<string, boolean>;
}

/** Each column once, though worksheets may share theirs. `table` is the first that has it. */
function columnsOf({ tables }: Ledger) {
  const distinct = [...new Set(tables.map(({ columns }) => columns))];
  return distinct.flatMap((columns, index) => {
    const table = tables.findIndex((each) => each.columns === columns);
    return columns.map(({ header, field, part }, at) => {
      const repeats = columns.slice(0, at).filter((earlier) => earlier.header === header).length;
      return { key: `${index}|${repeats}|${header}`, table, at, field, part };
    });
  });
}

export function layoutSaid(guessed: Spreadsheet, chosen: Spreadsheet): LayoutSaid {
  const said: LayoutSaid = { columns: {}, worksheets: {} };
  if (guessed.backup || chosen.backup) return said;
  for (const { key, table, at, ...guess } of columnsOf(guessed)) {
    const { field, part } = chosen.tables[table]!.columns[at]!;
    if (field !== guess.field || part !== guess.part) said.columns[key] = { field, part };
  }
  chosen.tables.forEach(({ worksheet }, index) => {
    const isUsed = chosen.used.includes(index);
    if (isUsed !== guessed.used.includes(index)) said.worksheets[`|${worksheet.name}`] = isUsed;
  });
  return said;
}

export function withLayout(file: Spreadsheet, said: LayoutSaid): Spreadsheet {
  if (file.backup) return file;
  let { tables } = file;
  for (const { key, table, at } of columnsOf(file)) {
    const meaning = said.columns[key];
    if (meaning) tables = withMeaning(tables, tables[table]!.columns, at, meaning.field, meaning.part);
  }
  const used = tables.flatMap(({ worksheet }, index) =>
    (said.worksheets[`|${worksheet.name}`] ?? file.used.includes(index)) ? index : [],
  );
  return { ...file, tables, used: used.length > 0 ? used : file.used };
}

export type Correction = { cell: string; field: string; text: string };

/** The cell as the file has it, and whose it is: a person's, over all their rows, or one row's. Mending it ends the correction. */
function cellText(table: Table, row: Row, key: string): string {
  const field = key.replace(/@.*/, '') as Field;
  const isOfPerson = (field === 'place' || PERSON.includes(field)) && cellsOf(table, row, ['name']).length > 0;
  return [key, ...(isOfPerson ? cellsOf(table, row, [...PERSON, field]) : row.cells)].join('|');
}

/** The cheap digest passes over most rows, and the sure one settles the rest. */
const cellDigest = (accountId: string, text: string) => `${digestOf(text)} ${derivedId(accountId, text)}`;

/** `names` are those of the row, one of which may be its client's. */
export function correctionsSaid(accountId: string, file: Spreadsheet, corrections: ReadonlyMap<Row, Fields>) {
  return tablesOf(file).flatMap((table) =>
    table.rows.flatMap((row) => {
      const fields = corrections.get(row);
      return Object.entries(fields ?? {}).map(([field, text]) => ({
        cell: cellDigest(accountId, cellText(table, row, field)),
        field,
        text,
        names: [fields?.name ?? cellsOf(table, row, ['surname', 'name']).join(''), ...row.cells],
      }));
    }),
  );
}

export function recallCorrections(accountId: string, file: Spreadsheet, said: Correction[]): Map<Row, Fields> {
  const texts = new Map(said.map(({ cell, text }) => [cell, text]));
  const likely = new Set(said.map(({ cell }) => cell.split(' ')[0]));
  const corrections = new Map<Row, Fields>();
  for (const field of new Set(said.map((each) => each.field))) {
    for (const table of tablesOf(file)) {
      for (const row of table.rows) {
        const cell = cellText(table, row, field);
        const text = likely.has(digestOf(cell)) ? texts.get(cellDigest(accountId, cell)) : undefined;
        if (text !== undefined) corrections.set(row, { ...corrections.get(row), [field]: text });
      }
    }
  }
  return corrections;
}
