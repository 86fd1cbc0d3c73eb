// What was said in a file's preview is kept on this device, for the file's next import.
import {
  type Answers,
  type Correction,
  correctionsSaid,
  type Fields,
  type LayoutSaid,
  layoutSaid,
  nameKey,
  peopleDigests,
  recallCorrections,
  type Row,
  type Spreadsheet,
  withLayout,
} from '@saju/intake';
import type { Transaction } from '../connection/database';
import type { Reader } from '../writing/tables';
import type { Match, SamePerson } from './match-clients';

/** A file, and all that the practitioner has said about it. */
export interface Choices {
  fileName: string;
  /** With the worksheets and columns as they were guessed. */
  opened: Spreadsheet;
  spreadsheet: Spreadsheet;
  answers: Answers;
  corrections: ReadonlyMap<Row, Fields>;
  samePerson: SamePerson;
  /** They began as those of the file's last import. */
  isRecalled: boolean;
}

type Said = Pick<Choices, 'answers' | 'samePerson'> & LayoutSaid;

const FILES_KEPT = 20;

export const nothingSaid = (fileName: string, opened: Spreadsheet): Choices => ({
  fileName,
  opened,
  spreadsheet: opened,
  answers: {},
  corrections: new Map(),
  samePerson: {},
  isRecalled: false,
});

/** The latest file that has most of this one's people, or most of whose people this one has. */
async function findFile(sql: Reader, opened: Spreadsheet) {
  const files = await sql.all<{ seq: number; people: string; said: string }>(
    'SELECT * FROM importFiles ORDER BY seq DESC',
  );
  const own = new Set(files.length > 0 ? peopleDigests(opened) : []);
  return files.find(({ people }) => {
    const theirs = people.split(' ');
    return 2 * theirs.filter((digest) => own.has(digest)).length > Math.min(own.size, theirs.length);
  });
}

export async function recallChoices(sql: Reader, fileName: string, opened: Spreadsheet): Promise<Choices> {
  const file = await findFile(sql, opened);
  if (!file) return nothingSaid(fileName, opened);
  const { answers, samePerson, ...layout }: Said = JSON.parse(file.said);
  const spreadsheet = withLayout(opened, layout);
  const said = await sql.all<Correction>('SELECT cell, field, text FROM importCorrections WHERE file = $seq', {
    seq: file.seq,
  });
  const corrections = recallCorrections(sql.accountId, spreadsheet, said);
  return { fileName, opened, spreadsheet, answers, corrections, samePerson, isRecalled: true };
}

/** A correction names its client, so that it is deleted with them. */
export async function rememberChoices(tx: Transaction, choices: Choices, clients: Match[]): Promise<void> {
  const { opened, spreadsheet, answers, samePerson, corrections, isRecalled } = choices;
  const said: Said = { answers, samePerson, ...layoutSaid(opened, spreadsheet) };
  const isSilent = corrections.size === 0 && Object.values(said).every((part) => Object.keys(part).length === 0);
  const earlier = await findFile(tx, opened);
  // The rows that were left out are a small part of their file, and take nothing from what is known of the rest.
  const extended = isRecalled ? earlier : undefined;
  const drop = `seq = $earlier OR seq <= (SELECT max(seq) FROM importFiles) - ${FILES_KEPT}`;
  await tx.run(`DELETE FROM importFiles WHERE ${drop}`, { earlier: earlier && !extended ? earlier.seq : null });
  await tx.exec('DELETE FROM importCorrections WHERE file NOT IN (SELECT seq FROM importFiles)');
  if (isSilent) return;

  const seq = extended?.seq ?? null;
  const people = [...new Set([...(extended?.people.split(' ') ?? []), ...peopleDigests(opened)])].join(' ');
  await tx.run('INSERT OR REPLACE INTO importFiles VALUES ($seq, $people, $said)', {
    seq,
    people,
    said: JSON.stringify(said),
  });
  const ids = new Map(clients.map(({ client, id }) => [nameKey(client.name), id]));
  const rows = correctionsSaid(tx.accountId, spreadsheet, corrections).map(({ cell, field, text, names }) => [
    ...[cell, field, text],
    names.map((name) => ids.get(nameKey(name))).find(Boolean),
  ]);
  await tx.run(
    `INSERT OR REPLACE INTO importCorrections
     SELECT coalesce($seq, (SELECT max(seq) FROM importFiles)), value ->> 0, value ->> 1, value ->> 2, value ->> 3 FROM json_each($rows)`,
    { seq, rows: JSON.stringify(rows) },
  );
}
