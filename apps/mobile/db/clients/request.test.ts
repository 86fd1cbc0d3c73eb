import { addClient, clientInput, openTestDatabase } from '@/test/records';
import { eraseAllDatabases } from '@/test/sqlite';
import { listGroups } from '../groups/groups';
import { listMembers } from '../groups/members';
import { countClients, getClient } from './clients';
import { saveRequest } from './request';

afterEach(eraseAllDatabases);

const couple = () => ({
  clients: [clientInput({ name: '성춘향', birthTime: '14:30' }), clientInput({ name: '이몽룡' })],
  note: '궁합 부탁드려요',
  groupName: '성춘향 외 1명',
});

test('a message saved twice doubles no client, note or group, and changes nobody who is here', async () => {
  const db = await openTestDatabase();
  const known = await addClient(db, { name: '성춘향' });
  const saved = await saveRequest(db, couple());
  expect(await saveRequest(db, couple())).toEqual(saved);
  expect([await countClients(db), await getClient(db, saved.clientIds[0])]).toEqual([2, known]);
  expect(await listGroups(db)).toEqual([{ id: saved.groupId, name: '성춘향 외 1명', memberCount: 2 }]);
  expect(await db.all('SELECT clientId, note, clientText FROM sessions')).toEqual([
    { clientId: known.id, note: '궁합 부탁드려요', clientText: '' },
  ]);
});

test('with room for only one of two, nothing is saved', async () => {
  const db = await openTestDatabase();
  await expect(saveRequest(db, couple(), 1)).rejects.toMatchObject({ code: 'clientCap' });
  expect([await countClients(db), await listGroups(db)]).toEqual([0, []]);
});

test('twins of one name in a message are two clients, and someone written twice is one', async () => {
  const db = await openTestDatabase();
  const clients = ['10:05', '10:12', '10:05'].map((birthTime) => clientInput({ name: '아기', birthTime }));
  expect((await saveRequest(db, { clients })).clientIds).toEqual([clients[0].id, clients[1].id]);
});

test.each([
  [[null, 'spouse', 'child'], { 가: 'self', 나: 'spouse', 다: 'child' }],
  [['child', 'self', null], { 가: 'child', 나: 'self', 다: 'other' }],
  // The writer's two children and her husband: he is not the first child's spouse.
  [['child', 'child', 'spouse'], { 가: 'self', 나: 'other', 다: 'other' }],
])('people whom a message calls %j are grouped as %j', async (relations, grouped) => {
  const db = await openTestDatabase();
  const clients = [...'가나다'].map((name) => clientInput({ name }));
  const { groupId } = await saveRequest(db, { clients, relations, groupName: '가족', note: '신청' });
  const members = await listMembers(db, groupId);
  expect(Object.fromEntries(members.map(({ client, relation }) => [client.name, relation]))).toEqual(grouped);
  const self = members.find(({ relation }) => relation === 'self');
  expect(await db.all('SELECT clientId FROM sessions')).toEqual([{ clientId: self.client.id }]);
});
