// Texts whose client is on no device any more, as when a restored server crosses a deletion. They are shown to be rehomed.
import type { Database } from '../connection/database';
import { deleteRecords } from '../writing/deletions';
import { saveRecord } from '../writing/saves';
import { readState } from '../connection/state';
import { UNREAD } from './inbox';

export type Orphan = { kind: 'session' | 'rival'; id: string; at: string; text: string };

/** Only a client that left a marker is looked for, since all the others would take a walk through every session. */
const LOST_CLIENTS = `
  SELECT id FROM versions WHERE kind = 'client' AND marker IS NOT NULL AND id NOT IN (SELECT id FROM clients)
    AND NOT EXISTS (SELECT 1 FROM versions AS newer WHERE newer.kind = '${UNREAD}' AND newer.id = 'client:' || versions.id)`;

/** None while a sync is under way, which may yet bring their client back. */
export async function listOrphans(db: Database): Promise<Orphan[]> {
  if ((await readState(db)).reconcileDue) return [];
  const sessions = (shown: string) => `
    SELECT 'session' AS kind, id, at, trim(topic || char(10) || note || char(10) || clientText, char(10)) AS text
    FROM sessions WHERE clientId IN lost AND ${shown}`;
  return db.all(
    `WITH lost AS MATERIALIZED (${LOST_CLIENTS})
     ${sessions('shown')} UNION ALL ${sessions('NOT shown AND +deletedAt IS NULL')}
     UNION ALL SELECT 'rival', id, updatedAt, coalesce(lost ->> 'standingNote', lost ->> 'memo', lost ->> 'solarBirthDate')
     FROM rivals WHERE clientId IN lost AND deletedAt IS NULL`,
  );
}

export function rehomeOrphan(db: Database, { kind, id }: Orphan, clientId: string): Promise<void> {
  return db.write('save', async (tx) => {
    await saveRecord(tx, kind, { id, fields: { clientId } });
    tx.changed('notice');
  });
}

export function deleteOrphan(db: Database, { kind, id }: Orphan): Promise<void> {
  return db.write('save', async (tx) => {
    await deleteRecords(tx, kind, [id]);
    tx.changed('notice');
  });
}
