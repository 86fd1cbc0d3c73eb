// Records that came out of the bin by themselves, for a text that the binner never saw. This device tells of each once.
import type { RecordKind } from '@saju/records';
import type { Database, Transaction } from '../connection/database';

type Return = { kind: 'client' | 'session' | 'group'; id: string; name: string };

export async function noteReturns(tx: Transaction, kind: RecordKind, ids: string[]): Promise<void> {
  if (ids.length === 0) return;
  await tx.run('INSERT OR IGNORE INTO returns SELECT $kind, value FROM json_each($ids)', {
    kind,
    ids: JSON.stringify(ids),
  });
  tx.changed('notice');
}

/** Those that are still shown. A session goes by its client's name, and is left out where the client came back too. */
export function listReturns(db: Database, limit: number): Promise<Return[]> {
  return db.all(
    `SELECT kind, returns.id, coalesce(groups.name, clients.name) AS name FROM returns
     LEFT JOIN sessions ON kind = 'session' AND sessions.id = returns.id AND sessions.shown
       AND NOT EXISTS (SELECT 1 FROM returns AS other WHERE other.kind = 'client' AND other.id = sessions.clientId)
     LEFT JOIN groups ON kind = 'group' AND groups.id = returns.id AND groups.shown
     LEFT JOIN clients ON clients.id = coalesce(sessions.clientId, returns.id) AND clients.shown
     WHERE coalesce(groups.name, clients.name) IS NOT NULL LIMIT $limit`,
    { limit },
  );
}

export function dismissReturns(db: Database): Promise<void> {
  return db.write('device', async (tx) => {
    await tx.run('DELETE FROM returns');
    tx.changed('notice');
  });
}
