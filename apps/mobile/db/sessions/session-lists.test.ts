import { addClient, addSession, openTestDatabase } from '@/test/records';
import { eraseAllDatabases } from '@/test/sqlite';
import { moveToBin } from '../bin/bin';
import { countDraftsOf } from '../bin/bin-lists';
import { putDraft } from './drafts';
import { listDraftOffers, listFrequentTopics } from './session-lists';

afterEach(eraseAllDatabases);

test('frequent topics are those used twice or more, outside the bin', async () => {
  const db = await openTestDatabase();
  const [client, binned] = [await addClient(db), await addClient(db)];
  for (const topic of ['이사', '궁합', '재물운', '', '', '이사 ', '재물운', '재물운'])
    await addSession(db, client, { topic });
  for (const topic of ['궁합', '비밀', '비밀']) await addSession(db, binned, { topic });
  await moveToBin(db, 'client', [binned.id]);
  expect(await listFrequentTopics(db, 8)).toEqual(['재물운', '이사']);
});

test('a draft is offered by its first 200 characters, with a count of all', async () => {
  let now = 0;
  const db = await openTestDatabase({ now: () => (now += 1000) });
  const [client, other] = [await addClient(db, { name: '성춘향' }), await addClient(db)];
  const draft = (id, clientId, fields) => putDraft(db, { id, clientId, fields, basis: {} });
  await draft(other.id, other.id, { standingNote: '정관격' });
  await draft('long', client.id, { topic: '가'.repeat(100_000), note: '', clientText: '나'.repeat(100_000) });
  expect(await listDraftOffers(db, undefined, 1)).toEqual([
    {
      id: 'long',
      clientId: client.id,
      clientName: '성춘향',
      topic: '가'.repeat(200),
      firstLines: '나'.repeat(200),
      total: 2,
    },
  ]);
  expect(await listDraftOffers(db, other.id, 3)).toMatchObject([{ topic: '', firstLines: '정관격', total: 1 }]);
});

test.each(['client', 'session'])('a draft is offered while its %s is in the bin, and counted', async (kind) => {
  let now = 0;
  const db = await openTestDatabase({ now: () => (now += 1000) });
  const client = await addClient(db);
  const session = await addSession(db, client);
  const { id } = { client, session }[kind];
  await putDraft(db, { id: session.id, clientId: client.id, fields: { note: '남편 의심' }, basis: {} });
  expect([await countDraftsOf(db, id), await countDraftsOf(db, 'bin')]).toEqual([1, 0]);
  await moveToBin(db, kind, [id]);
  expect(await listDraftOffers(db, undefined, 3)).toMatchObject([{ firstLines: '남편 의심' }]);
  expect(await countDraftsOf(db, 'bin')).toBe(1);
});
