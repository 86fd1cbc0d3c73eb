import { idOf, type Client, type GroupMember, type MemberRelation } from '@saju/records';
import { getClients } from '../clients/clients';
import type { Database, Transaction } from '../connection/database';
import { DbFailure } from '../connection/failure';
import { deleteRecords } from '../writing/deletions';
import { RELATION, writeGroup } from './groups';
import { saveRecord } from '../writing/saves';
import { AMONG_IDS } from '../writing/tables';

type MemberKey = Pick<GroupMember, 'groupId' | 'clientId'>;

export type Member = { client: Client; relation: MemberRelation };

export type Relative = Pick<GroupMember, 'clientId' | 'relation'>;

/** A group to join. One with a `newName` is stored with its first member, after the client whose family it is. */
export type GroupToJoin = { id: string; newName?: string; selfId?: string };

/** What `self` is to someone of each relation, where that is not the same. */
const CONVERSE: Partial<Record<MemberRelation, MemberRelation>> = { parent: 'child', child: 'parent', self: 'other' };

const saveMember = (tx: Transaction, member: MemberKey & Relative) =>
  saveRecord(tx, 'member', { id: idOf('member', member), fields: member });

/** A group has one `self`. The former becomes what they are to the new one: the parent of their child. */
async function replaceSelf(tx: Transaction, { groupId, clientId }: MemberKey): Promise<void> {
  const members = await tx.all<Relative>(
    'SELECT clientId, relation FROM members WHERE groupId = $groupId AND deletedAt IS NULL',
    { groupId },
  );
  const was = members.find((member) => member.clientId === clientId)?.relation ?? 'other';
  for (const former of members.filter((member) => member.relation === 'self' && member.clientId !== clientId)) {
    await saveMember(tx, { groupId, clientId: former.clientId, relation: CONVERSE[was] ?? was });
  }
}

/** Memberships about to be imported. A `self` becomes `other` where the group has one, here or earlier among them. */
export async function withOneSelf<Joined extends MemberKey & Relative>(sql: Pick<Database, 'all'>, members: Joined[]) {
  const here = await sql.all<{ groupId: string }>(
    `SELECT groupId FROM members WHERE groupId ${AMONG_IDS} AND relation = 'self' AND deletedAt IS NULL`,
    { ids: JSON.stringify(members.map(({ groupId }) => groupId)) },
  );
  const settled = new Set(here.map(({ groupId }) => groupId));
  return members.map((member): Joined => {
    if (member.relation !== 'self') return member;
    if (settled.has(member.groupId)) return { ...member, relation: 'other' };
    settled.add(member.groupId);
    return member;
  });
}

export async function writeMember(tx: Transaction, member: MemberKey & Relative): Promise<void> {
  const parents = await tx.first(
    `SELECT 1 FROM groups, clients
     WHERE groups.id = $groupId AND clients.id = $clientId AND groups.shown AND clients.shown`,
    { groupId: member.groupId, clientId: member.clientId },
  );
  if (!parents) throw new DbFailure('gone');
  if (member.relation === 'self') await replaceSelf(tx, member);
  await saveMember(tx, member);
}

/**
 * Adds a client to a group, or changes its relation. Fails as `gone` if the client or the group is.
 * With a `newName` the group is made too, so that none is ever stored without a member.
 */
export function setMember(db: Database, member: MemberKey & Relative, newName?: string, selfId?: string) {
  const { groupId } = member;
  return db.write('save', async (tx) => {
    if (newName) await writeGroup(tx, { id: groupId, name: newName });
    if (selfId) await writeMember(tx, { groupId, clientId: selfId, relation: 'self' });
    await writeMember(tx, member);
  });
}

const KIN = `('parent', 'child', 'spouse', 'sibling')`;

/** The group in which a client has kin. Of several, one counted from the client comes first, and then the largest. */
export async function findFamily(db: Database, clientId: string): Promise<string | null> {
  const [family] = await db.all<{ groupId: string }>(
    `SELECT own.groupId FROM members AS own CROSS JOIN groups ON groups.id = own.groupId
       CROSS JOIN members AS kin ON kin.groupId = own.groupId AND kin.deletedAt IS NULL AND kin.relation IN ${KIN}
     WHERE own.clientId = $clientId AND own.relation NOT IN ('friend', 'other') AND own.deletedAt IS NULL AND groups.shown
     GROUP BY own.groupId ORDER BY own.relation <> 'self', count(*) DESC, own.groupId`,
    { clientId },
  );
  return family?.groupId ?? null;
}

export function removeMember(db: Database, member: MemberKey): Promise<void> {
  return db.write('save', (tx) => deleteRecords(tx, 'member', [idOf('member', member)]));
}

/** Whoever the relations are counted from, then the rest in the order in which they were added. */
export async function listMembers(db: Database, groupId: string): Promise<Member[]> {
  const rows = await db.all<Relative>(
    `SELECT clientId, ${RELATION} AS relation FROM members CROSS JOIN groups ON groups.id = groupId
     WHERE groupId = $groupId AND members.deletedAt IS NULL AND groups.shown
     ORDER BY ${RELATION} <> 'self', members.createdAt, clientId`,
    { groupId },
  );
  const ids = rows.map(({ clientId }) => clientId);
  const clients = new Map((await getClients(db, ids)).map((client) => [client.id, client]));
  return rows.flatMap(({ clientId, relation }) => {
    const client = clients.get(clientId);
    return client ? [{ client, relation }] : [];
  });
}
