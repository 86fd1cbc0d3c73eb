// An import's changes to what was here, and their undoing.
import { type Pace, stretch } from '@saju/intake';
import { idOf, RECORD_KINDS } from '@saju/records';
import { editProfile, getProfile } from '../account/profile';
import type { Transaction } from '../connection/database';
import { saveFields } from '../writing/saves';
import { readRecords } from '../writing/tables';
import { type Amendment, isSame, type Values } from './differences';
import { grouped } from './grouped';
import { inSlices } from './slices';

/** The amendments one after another, each only if its fields are still as it found them. */
function amended(record: Values, amendments: Amendment[]): Values {
  const fields: Values = {};
  for (const { ours, theirs } of amendments) {
    if (isSame({ ...record, ...fields }, ours, Object.keys(ours))) Object.assign(fields, theirs);
  }
  return fields;
}

async function apply(tx: Transaction, amendments: Amendment[], pace: Pace): Promise<void> {
  for (const kind of RECORD_KINDS) {
    const byId = grouped(amendments, (each) => (each.kind === kind ? [each.id] : []));
    await inSlices([...byId.keys()], pace, async (ids) => {
      const records = (await readRecords(tx, kind, ids)).filter(({ deletedAt }) => deletedAt === null);
      const edits = records.map((record) => {
        const id = idOf(kind, record);
        return { id, fields: amended(record, byId.get(id) ?? []) };
      });
      await saveFields(tx, kind, edits);
    });
  }
  const settings = amendments.filter(({ kind }) => kind === 'settings');
  if (settings.length > 0) await editProfile(tx, amended(await getProfile(tx), settings));
}

/** Gives records the file's values, and notes theirs for Undo in place of the last import's. */
export async function amend(tx: Transaction, amendments: Amendment[], pace: Pace): Promise<void> {
  await apply(tx, amendments, pace);
  await tx.exec('DELETE FROM importChanges');
  await inSlices(amendments, stretch(pace, 1, 1), (slice) =>
    tx.run(
      `INSERT INTO importChanges SELECT value ->> 0, value ->> 1, value ->> 2, value ->> 3 FROM json_each($rows)`,
      { rows: JSON.stringify(slice.map(({ id, kind, ours, theirs }) => [id, kind, ours, theirs])) },
    ),
  );
}

/** What was edited since the import stays as it is. */
export async function takeBackAmendments(tx: Transaction, pace: Pace): Promise<void> {
  const rows = await tx.all<Pick<Amendment, 'id' | 'kind'> & { ours: string; theirs: string }>(
    'SELECT * FROM importChanges',
  );
  await apply(
    tx,
    rows.map((row) => ({ ...row, ours: JSON.parse(row.theirs), theirs: JSON.parse(row.ours) })),
    pace,
  );
  await tx.exec('DELETE FROM importChanges');
}
