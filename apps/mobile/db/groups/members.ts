import { idOf, type Client, type GroupMember, type MemberRelation } from '@saju/records';
import { getClients } from '../clients/clients';
import type { Database, Transaction } from '../connection/database';
import { DbFailure } from '../connection/failure';
import { deleteRecords } from '../writing/deletions';
import { writeGroup } from './groups';
import { saveRecord } from '../writing/saves';
import { readRecords } from '../writing/tables';

type MemberKey = Pick<GroupMember, 'groupId' | 'clientId'>;

export type Member = { client: Client; relation: MemberRelation };

export type Relative = Pick<GroupMember, 'clientId' | 'relation'>;

export async function writeMember(tx: Transaction, member: MemberKey & Relative): Promise<void> {
  const parents = await tx.first(
    `SELECT 1 FROM groups, clients
     WHERE groups.id = $groupId AND clients.id = $clientId AND groups.shown AND clients.shown`,
    { groupId: member.groupId, clientId: member.clientId },
  );
  if (!parents) throw new DbFailure('gone');
  await saveRecord(tx, 'member', { id: idOf('member', member), fields: member });
}

/**
 * Adds a client to a group, or changes its relation. Fails as `gone` if the client or the group is.
 * With a `newName` the group is made too, so that none is ever stored without a member.
 */
export function setMember(db: Database, member: MemberKey & Relative, newName?: string): Promise<void> {
  return db.write('save', async (tx) => {
    if (newName) await writeGroup(tx, { id: member.groupId, name: newName });
    await writeMember(tx, member);
  });
}

/** A client's family: the group that has them as `self` and the most kin, unless it is a circle of friends alone. */
const FAMILY_OF = `
  SELECT self.groupId, sum(others.relation IN ('parent', 'child', 'spouse', 'sibling')) AS kin
  FROM members AS self CROSS JOIN groups ON groups.id = self.groupId
    CROSS JOIN members AS others ON others.groupId = self.groupId AND others.deletedAt IS NULL
  WHERE self.clientId = $selfId AND self.relation = 'self' AND self.deletedAt IS NULL AND groups.shown
  GROUP BY self.groupId HAVING kin > 0 OR NOT sum(others.relation = 'friend')
  ORDER BY kin DESC, self.groupId`;

/** Adds to a client's family, which is made if need be and named after them. Gives its id. */
export function addToFamily(
  db: Database,
  selfId: string,
  relative: Relative,
  nameAfter: (name: string) => string,
): Promise<string> {
  return db.write('save', async (tx) => {
    const family = await tx.first<{ groupId: string }>(FAMILY_OF, { selfId });
    const groupId = family?.groupId ?? tx.newId();
    if (!family) {
      const [self] = await readRecords(tx, 'client', [selfId]);
      if (!self) throw new DbFailure('gone');
      await writeGroup(tx, { id: groupId, name: nameAfter(self.name) });
      await writeMember(tx, { groupId, clientId: selfId, relation: 'self' });
    }
    await writeMember(tx, { groupId, ...relative });
    return groupId;
  });
}

export function removeMember(db: Database, member: MemberKey): Promise<void> {
  return db.write('save', (tx) => deleteRecords(tx, 'member', [idOf('member', member)]));
}

/** Whoever the relations are counted from, then the rest in the order in which they were added. */
export async function listMembers(db: Database, groupId: string): Promise<Member[]> {
  const rows = await db.all<Relative>(
    `SELECT clientId, relation FROM members CROSS JOIN groups ON groups.id = groupId
     WHERE groupId = $groupId AND members.deletedAt IS NULL AND groups.shown
     ORDER BY relation <> 'self', members.createdAt, clientId`,
    { groupId },
  );
  const ids = rows.map(({ clientId }) => clientId);
  const clients = new Map((await getClients(db, ids)).map((client) => [client.id, client]));
  return rows.flatMap(({ clientId, relation }) => {
    const client = clients.get(clientId);
    return client ? [{ client, relation }] : [];
  });
}
