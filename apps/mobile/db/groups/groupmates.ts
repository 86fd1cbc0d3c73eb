import type { Named } from '@/lib/compare/namesakes';
import type { Database } from '../connection/database';

export type Groupmate = Named;

/** Everyone who shares a group with a client, relatives before friends. */
export function listGroupmates(db: Database, clientId: string, limit: number): Promise<Groupmate[]> {
  return db.all(
    `SELECT clients.id, clients.name, gender, solarBirthDate, birthTime, namedHour
     FROM members AS own
       CROSS JOIN groups ON groups.id = own.groupId
       CROSS JOIN members AS mate ON mate.groupId = own.groupId
       CROSS JOIN clients ON clients.id = mate.clientId
     WHERE own.clientId = $clientId AND own.deletedAt IS NULL AND groups.shown
       AND mate.clientId <> $clientId AND mate.deletedAt IS NULL AND clients.shown
     GROUP BY clients.id
     ORDER BY min(mate.relation IN ('friend', 'other')), solarBirthDate, clients.id LIMIT $limit`,
    { clientId, limit },
  );
}
