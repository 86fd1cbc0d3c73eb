// Records of mixed kinds, those of a kind that this release does not know among them.
import { childrenOf, isKnownKind, RECORD_KINDS, type Change, type RecordKind } from '@saju/records';
import type { Transaction } from '../connection/database';
import { AMONG_IDS, childIds } from './tables';
import { readChanges, readUnread, writeChanges, writeUnread } from './versions';

/** All that belongs to these records and is not deleted. */
export async function readChildren(tx: Transaction, kind: RecordKind, ids: string[]): Promise<Change[]> {
  const naming = `envelope ->> '$.record.${kind}Id' ${AMONG_IDS} AND envelope ->> '$.record.deletedAt' IS NULL`;
  const families = [(await readUnread(tx, naming, ids)).filter((change) => !isKnownKind(change.kind))];
  for (const child of childrenOf(kind)) {
    families.push([...(await readChanges(tx, child.kind, await childIds(tx, child, ids))).values()]);
  }
  return families.flat();
}

/** Writes the changes, and queues them for the server. */
export async function queueChanges(tx: Transaction, changes: Change[], { timesOnly = false } = {}): Promise<void> {
  for (const kind of RECORD_KINDS) {
    await writeChanges(
      tx,
      kind,
      changes.filter((change) => change.kind === kind),
      { queue: true, timesOnly },
    );
  }
  await writeUnread(
    tx,
    changes.filter(({ kind }) => !isKnownKind(kind)),
    true,
  );
}
