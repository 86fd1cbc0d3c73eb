import { idOf, type Client, type GroupMember, type MemberRelation } from '@saju/records';
import { getClients } from './clients';
import type { Database } from './database';
import { DbFailure } from './failure';
import { deleteRecords } from './deletions';
import { saveRecord } from './saves';

type MemberKey = Pick<GroupMember, 'groupId' | 'clientId'>;

export type Member = { client: Client; relation: MemberRelation };

/** Adds a client to a group, or changes its relation. Fails as `gone` if the client or the group is. */
export function setMember(db: Database, member: MemberKey & { relation: MemberRelation }): Promise<void> {
  return db.write('save', async (tx) => {
    const parents = await tx.first(
      `SELECT 1 FROM groups, clients
       WHERE groups.id = $groupId AND clients.id = $clientId AND groups.shown AND clients.shown`,
      { groupId: member.groupId, clientId: member.clientId },
    );
    if (!parents) throw new DbFailure('gone');
    await saveRecord(tx, 'member', { id: idOf('member', member), fields: member });
  });
}

export function removeMember(db: Database, member: MemberKey): Promise<void> {
  return db.write('save', (tx) => deleteRecords(tx, 'member', [idOf('member', member)]));
}

/** In the order in which they were added. */
export async function listMembers(db: Database, groupId: string): Promise<Member[]> {
  const rows = await db.all<Pick<GroupMember, 'clientId' | 'relation'>>(
    `SELECT clientId, relation FROM members CROSS JOIN groups ON groups.id = groupId
     WHERE groupId = $groupId AND members.deletedAt IS NULL AND groups.shown
     ORDER BY members.createdAt, clientId`,
    { groupId },
  );
  const ids = rows.map(({ clientId }) => clientId);
  const clients = new Map((await getClients(db, ids)).map((client) => [client.id, client]));
  return rows.flatMap(({ clientId, relation }) => {
    const client = clients.get(clientId);
    return client ? [{ client, relation }] : [];
  });
}
