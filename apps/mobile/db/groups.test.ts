import { randomUUID } from 'node:crypto';
import { addClient, openTestDatabase } from '@/test/records';
import { eraseAllDatabases } from '@/test/sqlite';
import { countClients } from './clients';
import { deleteGroup, getGroup, listGroups, listGroupsOfClient, saveGroup } from './groups';
import { listMembers, removeMember, setMember } from './members';

afterEach(eraseAllDatabases);

test('a group is made, filled, renamed and deleted', async () => {
  let clock = Date.UTC(2026, 0, 1);
  const db = await openTestDatabase({ now: () => clock++ });
  const [mother, son] = [await addClient(db, { name: '박서연' }), await addClient(db)];
  const { id: groupId } = await saveGroup(db, { id: randomUUID(), name: '가족' });
  await setMember(db, { groupId, clientId: mother.id, relation: 'other' });
  await setMember(db, { groupId, clientId: son.id, relation: 'child' });
  await setMember(db, { groupId, clientId: mother.id, relation: 'parent' });
  expect(await listMembers(db, groupId)).toEqual([
    { client: mother, relation: 'parent' },
    { client: son, relation: 'child' },
  ]);

  await saveGroup(db, { id: groupId, name: '김씨 가족' });
  await removeMember(db, { groupId, clientId: son.id });
  expect(await listGroupsOfClient(db, son.id)).toEqual([]);
  expect(await listGroups(db)).toEqual([{ id: groupId, name: '김씨 가족', memberCount: 1 }]);
  await setMember(db, { groupId, clientId: son.id, relation: 'child' });
  expect(await listGroupsOfClient(db, son.id)).toMatchObject([{ id: groupId, memberCount: 2, relation: 'child' }]);

  await deleteGroup(db, groupId);
  expect([await getGroup(db, groupId), await listMembers(db, groupId), await countClients(db)]).toEqual([null, [], 2]);
  await expect(setMember(db, { groupId, clientId: son.id, relation: 'child' })).rejects.toMatchObject({ code: 'gone' });
});
