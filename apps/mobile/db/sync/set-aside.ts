import type { RecordKind } from '@saju/records';
import type { Database } from '../database';
import { enqueue, nextVersion, type Version } from '../saves';
import { decode, RECORD_KINDS } from '../tables';

/** A record that the server refused. It stays on the device as it is, and editing it sends it again. */
export type SetAside = {
  kind: RecordKind;
  id: string;
  /** The server's words, in English: the faulty field and what is wrong with it. */
  reason: string;
  /** The name of the group or the client; for a session or membership, its client's. */
  name: string | null;
  clientId: string | null;
  topic: string | null;
};

const IS_SET_ASIDE = 'unsent IS NOT NULL AND refusal IS NOT NULL';

export function listSetAside(db: Database): Promise<SetAside[]> {
  return db.all(
    `SELECT kind, versions.id, refusal AS reason, coalesce(groups.name, clients.name) AS name,
       clients.id AS clientId, topic
     FROM versions
     LEFT JOIN sessions ON kind = 'session' AND sessions.id = versions.id
     LEFT JOIN members ON kind = 'member' AND members.id = versions.id
     LEFT JOIN groups ON kind = 'group' AND groups.id = versions.id
     LEFT JOIN clients ON clients.id = coalesce(sessions.clientId, members.clientId, versions.id)
     WHERE ${IS_SET_ASIDE} ORDER BY unsent`,
  );
}

/** Offers them to the server again, as after its upgrade. A new edit id makes it answer with whichever version wins. */
export function retrySetAside(db: Database): Promise<void> {
  return db.write('save', async (tx) => {
    for (const kind of RECORD_KINDS) {
      const refused = decode<Version>(
        await tx.all(`SELECT id, updatedAt, editIds, marker FROM versions WHERE ${IS_SET_ASIDE} AND +kind = $kind`, {
          kind,
        }),
      );
      if (refused.length === 0) continue;
      await enqueue(
        tx,
        kind,
        refused.map((last) => ({ ...last, editIds: nextVersion(tx, last.id, last).editIds })),
      );
      tx.changed(kind);
    }
  });
}
