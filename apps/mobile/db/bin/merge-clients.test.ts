import { randomUUID } from 'node:crypto';
import { wordsIn } from '@/lib/i18n';
import { twoDevices } from '@/test/device';
import { addClient, addSession } from '@/test/records';
import { eraseAllDatabases } from '@/test/sqlite';
import { changeClient, countClients, getClient, openClient } from '../clients/clients';
import { listMembers, setMember } from '../groups/members';
import { getDraft, putDraft } from '../sessions/drafts';
import { listEarlierTexts } from '../sessions/earlier-texts';
import { getSession } from '../sessions/sessions';
import { listRivals } from '../sync/rivals';
import { saveRecord } from '../writing/saves';
import { readRecords } from '../writing/tables';
import { moveToBin, restoreFromBin } from './bin';
import { listBin } from './bin-lists';
import { mergeClients } from './merge-clients';

let db, two, client, session, syncAll, notes;
beforeEach(
  async () =>
    ({
      one: { db },
      two,
      client,
      session,
      syncAll,
      notes,
    } = await twoDevices()),
);
afterEach(eraseAllDatabases);

const mergeInto = (keep, birthOf = keep) =>
  mergeClients(db, { keepId: keep.id, otherId: client.id, birthOfId: birthOf.id }, wordsIn('en'));

test('a merge loses no session, tag, phone, note or birth, even past a field’s limit', async () => {
  const keep = await addClient(db, {
    name: '홍길동',
    birthTime: '14:30',
    memo: '단골',
    phone: '010-0000-1111 (집 전화 아님)',
  });
  await changeClient(db, keep.id, { standingNote: '가'.repeat(19_999) });
  await changeClient(db, client.id, { standingNote: '용신 수', memo: '단골\n소개' });
  await mergeInto(keep, client);
  await syncAll();
  expect(await getClient(two.db, keep.id)).toMatchObject({
    birthTime: '10:00',
    pillars: client.pillars,
    memo: '단골\n소개',
  });
  expect((await listRivals(two.db, keep.id)).map(({ lost }) => lost.standingNote).sort()).toEqual([
    'Other birth: Solar 1987-07-15 14:30 · Seoul · Male\nOther phone: 010-7777-4242',
    '용신 수',
  ]);
  expect([await notes(two, keep), await countClients(two.db)]).toEqual([['처음'], 1]);
});

test.each([
  [{ name: '홍길동' }, ''],
  [{ name: '길동' }, 'Other name: 홍길동'],
  [{ name: '홍길동', longitude: 127.5 }, 'Other birth: Solar 1987-07-15 10:00 · Seoul · Longitude 126.978°E · Male'],
  [{ name: '홍길동', gender: 'F' }, 'Other birth: Solar 1987-07-15 10:00 · Seoul · Male'],
])('merged into %j, the standing note says %j', async (fields, standingNote) => {
  const keep = await addClient(db, fields);
  await mergeInto(keep);
  expect(await getClient(db, keep.id)).toMatchObject({ standingNote });
});

test.each([
  ['01077774242', '01077774242'],
  ['+82 10 7777 4242 (딸)', '+82 10 7777 4242 (딸)'],
  ['02-000-2222', '02-000-2222, 010-7777-4242'],
  ['', '010-7777-4242'],
])('the phone %j and 010-7777-4242 become %j', async (own, phone) => {
  const keep = await addClient(db, { phone: own });
  await mergeInto(keep);
  expect(await getClient(db, keep.id)).toMatchObject({ phone });
});

test('the standing note’s draft and earlier versions follow', async () => {
  const keep = await addClient(db, { name: '홍길동' });
  await changeClient(db, keep.id, { standingNote: '정관격' });
  for (const standingNote of ['용신 화', '용신 수']) await changeClient(db, client.id, { standingNote });
  await putDraft(db, { id: client.id, clientId: client.id, fields: { standingNote: '용신 수, 희신 금' }, basis: {} });
  await mergeInto(keep);
  const { draft, basis } = await openClient(db, keep.id);
  expect([draft.fields, await getDraft(db, client.id)]).toEqual([{ standingNote: '정관격\n\n용신 수, 희신 금' }, null]);
  expect((await listEarlierTexts(db, keep.id)).map(({ text }) => text)).toEqual(['정관격', '용신 화']);
  await changeClient(db, keep.id, draft.fields, basis);
  expect(await listRivals(db, keep.id)).toEqual([]);
});

test('where both standing notes have a draft, one draft holds both', async () => {
  const keep = await addClient(db);
  for (const [{ id }, standingNote] of [
    [keep, '하나'],
    [client, '둘'],
  ])
    await putDraft(db, { id, clientId: id, fields: { standingNote }, basis: {} });
  await mergeInto(keep);
  expect((await getDraft(db, keep.id)).fields).toEqual({ standingNote: '하나\n\n둘' });
});

test('sessions that were about her are about the one who stays, whom she names until she is restored', async () => {
  const [keep, spouse] = [await addClient(db), await addClient(db)];
  const theirs = await addSession(db, spouse);
  const about = ({ id }, ...others) =>
    db.write('save', (tx) => saveRecord(tx, 'session', { id, fields: { aboutClientIds: others.map(({ id }) => id) } }));
  await about(theirs, client, keep);
  await about(session, keep, spouse);
  await mergeInto(keep);
  await syncAll();
  expect(await getSession(two.db, theirs.id)).toMatchObject({ aboutClientIds: [keep.id] });
  expect(await getSession(two.db, session.id)).toMatchObject({ clientId: keep.id, aboutClientIds: [spouse.id] });
  expect(await readRecords(two.db, 'client', [client.id])).toMatchObject([{ mergedInto: keep.id }]);
  expect((await listBin(two.db, '')).items).toMatchObject([{ id: client.id, heir: keep.name, sessions: 0 }]);
  await restoreFromBin(db, 'client', client.id);
  await syncAll();
  expect(await getClient(two.db, client.id)).toMatchObject({ mergedInto: null });
  expect(await getSession(two.db, session.id)).toMatchObject({ clientId: keep.id });
  await moveToBin(db, 'client', [client.id]);
  expect((await listBin(db, '')).items).toMatchObject([{ id: client.id, heir: null }]);
});

test('her binned sessions and groups stay in the bin, and are the other’s when restored', async () => {
  const [keep, groupId] = [await addClient(db), randomUUID()];
  await setMember(db, { groupId, clientId: client.id, relation: 'spouse' }, '가족');
  await moveToBin(db, 'session', [session.id]);
  await moveToBin(db, 'group', [groupId]);
  await syncAll();
  await mergeInto(keep);
  await syncAll();
  expect((await listBin(two.db, '')).items.map(({ kind }) => kind).sort()).toEqual(['client', 'group', 'session']);
  await restoreFromBin(two.db, 'session', session.id);
  await restoreFromBin(two.db, 'group', groupId);
  expect(await notes(two, keep)).toEqual(['처음']);
  expect(await listMembers(two.db, groupId)).toMatchObject([{ client: { id: keep.id }, relation: 'spouse' }]);
});
