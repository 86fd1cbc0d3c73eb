import { STORAGE_FULL, type RecordKind } from '@saju/records';
import type { Database } from '../connection/database';

/** A record that the server refused. It stays on the device as it is, and editing it sends it again. */
export type SetAside = {
  kind: RecordKind;
  id: string;
  /** The server's words, in English: the faulty field and what is wrong with it. */
  reason: string;
  /** The name of the group, the phrase or the client; for a session or membership, its client's. */
  name: string | null;
  clientId: string | null;
  topic: string | null;
};

export function listSetAside(db: Database, limit: number): Promise<SetAside[]> {
  return db.all(
    `SELECT kind, versions.id, refusal AS reason, coalesce(groups.name, phrases.name, clients.name) AS name,
       clients.id AS clientId, topic
     FROM versions
     LEFT JOIN sessions ON kind = 'session' AND sessions.id = versions.id
     LEFT JOIN members ON kind = 'member' AND members.id = versions.id
     LEFT JOIN rivals ON kind = 'rival' AND rivals.id = versions.id
     LEFT JOIN groups ON kind = 'group' AND groups.id = versions.id
     LEFT JOIN phrases ON kind = 'phrase' AND phrases.id = versions.id
     LEFT JOIN clients ON clients.id = coalesce(sessions.clientId, members.clientId, rivals.clientId, versions.id)
     WHERE unsent IS NOT NULL AND refusal <> '${STORAGE_FULL}' ORDER BY unsent LIMIT $limit`,
    { limit },
  );
}

/** Offers the refused records to the server again, as after its upgrade; or with `onlyOverLimit`, those it had no room for. */
export function retrySetAside(db: Database, { onlyOverLimit = false } = {}): Promise<void> {
  return db.write('pull', async (tx) => {
    const which = onlyOverLimit ? `refusal = '${STORAGE_FULL}'` : 'refusal IS NOT NULL';
    await tx.run(`UPDATE versions SET refusal = NULL WHERE unsent IS NOT NULL AND ${which}`);
  });
}
