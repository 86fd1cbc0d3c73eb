import { toStoredText, type Group, type MemberRelation } from '@saju/records';
import type { Database, Transaction } from '../connection/database';
import { deleteRecords } from '../writing/deletions';
import { saveRecord } from '../writing/saves';
import { isShown, readRecords } from '../writing/tables';

type GroupName = Pick<Group, 'id' | 'name'>;

export type GroupRow = GroupName & { memberCount: number };

const GROUP_ROW = `
  groups.id, groups.name,
  (SELECT count(*) FROM members AS member CROSS JOIN clients ON clients.id = member.clientId
   WHERE member.groupId = groups.id AND member.deletedAt IS NULL AND clients.shown) AS memberCount`;

/** Of a row of `members`. Two devices may each mark a `self` in one group, and then the later counts. */
export const RELATION = `iif(members.relation = 'self' AND EXISTS (
  SELECT 1 FROM members AS later
  WHERE later.groupId = members.groupId AND later.relation = 'self' AND later.deletedAt IS NULL
    AND (later.updatedAt, later.clientId) > (members.updatedAt, members.clientId)
), 'other', members.relation)`;

const BY_NAME = 'ORDER BY groups.name COLLATE NOCASE, groups.id';

/** Adds a group or, given the id of one, renames it. */
export async function writeGroup(tx: Transaction, { id, name }: GroupName): Promise<Group> {
  return (await saveRecord(tx, 'group', { id, fields: { name: toStoredText(name).trim() } })).record;
}

export const saveGroup = (db: Database, group: GroupName) => db.write('save', (tx) => writeGroup(tx, group));

export async function getGroup(db: Database, id: string): Promise<Group | null> {
  const [group] = await readRecords(db, 'group', [id]);
  return isShown(group) ? group : null;
}

/** Deletes a group and its memberships. The clients stay. */
export function deleteGroup(db: Database, id: string): Promise<void> {
  return db.write('save', (tx) => deleteRecords(tx, 'group', [id]));
}

export function listGroups(db: Database): Promise<GroupRow[]> {
  return db.all(`SELECT ${GROUP_ROW} FROM groups WHERE shown ${BY_NAME}`);
}

export function listGroupsOfClient(
  db: Database,
  clientId: string,
): Promise<(GroupRow & { relation: MemberRelation })[]> {
  return db.all(
    `SELECT ${GROUP_ROW}, ${RELATION} AS relation FROM members CROSS JOIN groups ON groups.id = groupId
     WHERE clientId = $clientId AND members.deletedAt IS NULL AND groups.shown ${BY_NAME}`,
    { clientId },
  );
}
