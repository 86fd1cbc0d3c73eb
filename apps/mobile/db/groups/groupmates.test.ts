import { addClient, openTestDatabase } from '@/test/records';
import { eraseAllDatabases } from '@/test/sqlite';
import { moveToBin } from '../bin/bin';
import { listGroupmates } from './groupmates';
import { saveGroup } from './groups';
import { setMember } from './members';

afterEach(eraseAllDatabases);

test('everyone in a client’s groups is listed once, relatives first, and nobody from the bin', async () => {
  const db = await openTestDatabase();
  const [mother, friend, child, binned, former] = await Promise.all(
    ['엄마', '친구', '아들', '지운 사람', '옛 모임'].map((name) => addClient(db, { name })),
  );
  async function group(...members) {
    const { id } = await saveGroup(db, { id: db.newId(), name: '모임' });
    for (const [client, relation] of [[mother, 'self'], ...members])
      await setMember(db, { groupId: id, clientId: client.id, relation });
    return id;
  }
  await group([friend, 'friend'], [child, 'other']);
  await group([child, 'child'], [binned, 'child']);
  await moveToBin(db, 'group', [await group([former, 'friend'])]);
  await moveToBin(db, 'client', [binned.id]);
  expect((await listGroupmates(db, mother.id, 30)).map(({ name }) => name)).toEqual(['아들', '친구']);
});
