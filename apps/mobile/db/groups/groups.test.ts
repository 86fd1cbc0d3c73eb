import { randomUUID } from 'node:crypto';
import { idOf } from '@saju/records';
import { addClient, openTestDatabase } from '@/test/records';
import { eraseAllDatabases } from '@/test/sqlite';
import { moveToBin } from '../bin/bin';
import { mergeClients } from '../bin/merge-clients';
import { countClients } from '../clients/clients';
import { saveRecord } from '../writing/saves';
import { deleteGroup, getGroup, listGroups, listGroupsOfClient, saveGroup } from './groups';
import { findFamily, listMembers, removeMember, setMember, withOneSelf } from './members';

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

/** A mother's family, with her son. */
async function withFamily() {
  let clock = Date.UTC(2026, 0, 1);
  const db = await openTestDatabase({ now: () => clock++ });
  const [mother, son, third] = await Promise.all(['성춘향', '이첫째', '방자'].map((name) => addClient(db, { name })));
  const groupId = randomUUID();
  await setMember(db, { groupId, clientId: son.id, relation: 'child' }, '가족', mother.id);
  const relations = async () => (await listMembers(db, groupId)).map((each) => `${each.client.name} ${each.relation}`);
  return { db, mother, son, third, groupId, relations };
}

test('a family is a group of kin, for each of them: never their friend’s, a circle of others, or one in the bin', async () => {
  const { db, mother, son, third, groupId } = await withFamily();
  await setMember(db, { groupId, clientId: third.id, relation: 'friend' });
  await setMember(db, { groupId: randomUUID(), clientId: mother.id, relation: 'other' }, '동업', third.id);
  const families = () => Promise.all([mother, son, third].map(({ id }) => findFamily(db, id)));
  expect(await families()).toEqual([groupId, groupId, null]);
  await moveToBin(db, 'group', [groupId]);
  expect(await families()).toEqual([null, null, null]);
});

test('of two who were each marked as self on a device, the later is shown so', async () => {
  const { db, mother, son, groupId, relations } = await withFamily();
  const fields = { groupId, clientId: son.id, relation: 'self' };
  await db.write('save', (tx) => saveRecord(tx, 'member', { id: idOf('member', fields), fields }));
  expect(await relations()).toEqual(['이첫째 self', '성춘향 other']);
  expect(await listGroupsOfClient(db, mother.id)).toMatchObject([{ relation: 'other' }]);
});

test('a merge leaves the group its self', async () => {
  const { db, mother, third, groupId, relations } = await withFamily();
  await setMember(db, { groupId, clientId: third.id, relation: 'other' });
  await mergeClients(db, { keepId: third.id, otherId: mother.id, birthOfId: third.id });
  expect(await relations()).toEqual(['방자 self', '이첫째 child']);
});

test('an import brings no second self', async () => {
  const { db, son, third, groupId } = await withFamily();
  const [fresh, relation] = [randomUUID(), 'self'];
  const planned = await withOneSelf(db, [
    { groupId, clientId: third.id, relation },
    { groupId: fresh, clientId: third.id, relation },
    { groupId: fresh, clientId: son.id, relation },
  ]);
  expect(planned.map((member) => member.relation)).toEqual(['other', 'self', 'other']);
});

test('a new group whose first member is gone is not stored', async () => {
  const db = await openTestDatabase();
  const [self, gone] = [await addClient(db), await addClient(db)];
  await moveToBin(db, 'client', [gone.id]);
  const child = { groupId: randomUUID(), clientId: gone.id, relation: 'child' };
  await expect(setMember(db, child, '가족', self.id)).rejects.toMatchObject({ code: 'gone' });
  expect(await listGroups(db)).toEqual([]);
});
