// A deletion takes a record's children with it, and notes what it saw of each: `merge` keeps any other text.
import { idOf, withTimes, type RecordKind } from '@saju/records';
import type { Transaction } from '../connection/database';
import { queueChanges, readChildren } from './family';
import { stamper } from './saves';
import { AMONG_IDS } from './tables';
import { readChanges } from './versions';

/** Deletes records, in the bin or not. Their content stays, hidden, until sync purges it. */
export async function deleteRecords(tx: Transaction, kind: RecordKind, ids: string[]): Promise<void> {
  const stampAfter = await stamper(tx);
  const doomed = [...(await readChanges(tx, kind, ids)).values()].filter(({ record }) => record.deletedAt === null);
  if (doomed.length === 0) return;
  const children = await readChildren(
    tx,
    kind,
    doomed.map(({ record }) => idOf(kind, record)),
  );
  const sessionIds = children.filter((child) => child.kind === 'session').map(({ record }) => String(record.id));
  const grandchildren = sessionIds.length > 0 ? await readChildren(tx, 'session', sessionIds) : [];
  await queueChanges(
    tx,
    [...grandchildren, ...children, ...doomed].map((change) =>
      withTimes({ ...change, life: { ...stampAfter(change), saw: change.stamps } }),
    ),
    { timesOnly: true },
  );
  tx.changed('purge');
}

/** For what the practitioner deletes on this device. A deletion from elsewhere, or by the calendar, spares typed text. */
export async function deleteWithDrafts(tx: Transaction, kind: RecordKind, ids: string[]): Promise<void> {
  await deleteRecords(tx, kind, ids);
  const drafts = await tx.run(`DELETE FROM drafts WHERE id ${AMONG_IDS} OR clientId ${AMONG_IDS}`, {
    ids: JSON.stringify(ids),
  });
  if (drafts > 0) tx.changed('draft', 'purge');
}
