import { randomUUID } from 'node:crypto';
import { addClient, openTestDatabase } from '@/test/records';
import { eraseAllDatabases } from '@/test/sqlite';
import { moveToBin } from '../bin/bin';
import { countClients } from '../clients/clients';
import { deleteGroup, getGroup, listGroups, listGroupsOfClient, saveGroup } from './groups';
import { addToFamily, listMembers, removeMember, setMember } from './members';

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

const familyOf = (name) => `${name} 가족`;

test('a family is made once, apart from a circle of friends and from one in the bin', async () => {
  const db = await openTestDatabase();
  const [self, friend, wife, son] = await Promise.all(
    ['이몽룡', '방자', '성춘향', '이첫째'].map((name) => addClient(db, { name })),
  );
  const friends = randomUUID();
  await setMember(db, { groupId: friends, clientId: self.id, relation: 'self' }, '동창');
  await setMember(db, { groupId: friends, clientId: friend.id, relation: 'friend' });
  const add = ({ id }, relation) => addToFamily(db, self.id, { clientId: id, relation }, familyOf);

  const family = await add(wife, 'spouse');
  expect([await add(friend, 'friend'), await add(son, 'child')]).toEqual([family, family]);
  expect(await listGroups(db)).toMatchObject([
    { name: '동창', memberCount: 2 },
    { name: '이몽룡 가족', memberCount: 4 },
  ]);
  expect((await listMembers(db, family))[0]).toMatchObject({ client: { id: self.id }, relation: 'self' });
  await moveToBin(db, 'group', [family]);
  expect([family, friends]).not.toContain(await add(son, 'child'));
});

test('a new group whose first member is gone is not stored', async () => {
  const db = await openTestDatabase();
  const [self, gone] = [await addClient(db), await addClient(db)];
  await moveToBin(db, 'client', [gone.id]);
  const child = { clientId: gone.id, relation: 'child' };
  await expect(setMember(db, { groupId: randomUUID(), ...child }, '가족')).rejects.toMatchObject({ code: 'gone' });
  await expect(addToFamily(db, self.id, child, familyOf)).rejects.toMatchObject({ code: 'gone' });
  expect(await listGroups(db)).toEqual([]);
});
