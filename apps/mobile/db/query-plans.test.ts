import { randomUUID } from 'node:crypto';
import { SORT_PREFS } from '@saju/records';
import { createFakeApi } from '@saju/records/fake';
import { newDevice } from '@/test/device';
import { addClient, addSession, readAll } from '@/test/records';
import { eraseAllDatabases, newStorage } from '@/test/sqlite';
import { countDays } from './calendar/calendar';
import { findNextPlanned, findSameClients, listClients, listInitials } from './clients/client-list';
import { deleteClient } from './clients/clients';
import { listGroupsOfClient, saveGroup } from './groups/groups';
import { listMembers, setMember } from './groups/members';
import { searchSessions } from './search/sessions';
import { countFollowUps, listFollowUps, listSessions } from './sessions/session-lists';
import { readProgress } from './sync/progress';
import { listSetAside } from './sync/set-aside';

afterEach(eraseAllDatabases);

test('lists, saves and sync read no large table whole, and lists sort no more than a page', async () => {
  const storage = newStorage();
  const sources = new Set();
  async function open(name) {
    const file = await storage.open(name);
    return { ...file, prepareAsync: (source) => sources.add(source) && file.prepareAsync(source) };
  }
  const { db, sync } = await newDevice(createFakeApi(), { storage: { ...storage, open } });

  async function planSteps(work) {
    sources.clear();
    await work();
    const steps = [];
    // Sync reads two kinds of version whole, of which there are only ever a few.
    for (const source of [...sources].filter((text) => !/'unread'|binClocks/.test(text))) {
      const params = Object.fromEntries((source.match(/(?<=\$)[a-z]\w*/g) ?? []).map((name) => [name, null]));
      steps.push(...(await db.all(`EXPLAIN QUERY PLAN ${source}`, params)).map(({ detail }) => detail));
    }
    expect(steps.length).toBeGreaterThan(10);
    return steps.filter((step) => /^SCAN (clients|sessions|members|versions)$|\(kind=\?\)|FOR ORDER BY/.test(step));
  }

  const [client] = [await addClient(db), await addClient(db)];
  await Promise.all([addSession(db, client), addSession(db, client)]);
  const lists = await planSteps(async () => {
    for (const sort of SORT_PREFS) await readAll((page) => listClients(db, sort, page), 1);
    await Promise.all([listClients(db, 'name', { initial: 'ㄱ' }), listInitials(db), findNextPlanned(db)]);
    await readAll((page) => listSessions(db, client.id, page), 1);
    await Promise.all([
      countDays(db, [{ date: '2026-03-01', from: '0', to: '9' }]),
      listFollowUps(db, '9', 1),
      countFollowUps(db, '9'),
    ]);
    await findSameClients(db, client);
    await searchSessions({ ...db, hasPairIndex: false }, '이사');
  });
  // Only the page by latest visit is sorted, once it is chosen: first from the top, and then from a cursor.
  expect(lists).toEqual(Array(2).fill('USE TEMP B-TREE FOR ORDER BY'));

  const rest = await planSteps(async () => {
    const group = await saveGroup(db, { id: randomUUID(), name: '가족' });
    await setMember(db, { groupId: group.id, clientId: client.id, relation: 'child' });
    await Promise.all([addSession(db, client), listMembers(db, group.id), listGroupsOfClient(db, client.id)]);
    await sync();
    await deleteClient(db, client.id);
    await Promise.all([sync(), readProgress(db), listSetAside(db, 5)]);
  });
  expect(rest.filter((step) => !step.includes('ORDER BY'))).toEqual([]);
});
