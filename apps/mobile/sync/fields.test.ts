// Two devices change one record, neither having seen the other's change.
import { pillarHanja } from '@saju/engine';
import { changeClient, getClient, openClient } from '@/db/clients/clients';
import { getDraft, putDraft } from '@/db/sessions/drafts';
import { listClientsWithRivals, listRivals, settleRival } from '@/db/sync/rivals';
import { importRecords } from '@/db/writing/saves';
import { countFollowUps, listSessions } from '@/db/sessions/session-lists';
import { changeSession, getSession, openSession } from '@/db/sessions/sessions';
import { hasUnsent } from '@/db/sync/progress';
import { twoDevices } from '@/test/device';
import { clientInput, editSession, sessionInput } from '@/test/records';
import { eraseAllDatabases } from '@/test/sqlite';

let fake, one, two, client, session, syncAll, notes;
beforeEach(async () => ({ fake, one, two, client, session, syncAll, notes } = await twoDevices()));
afterEach(eraseAllDatabases);

function birthAt(birthTime, solarBirthDate = '1987-07-15') {
  const { id, name, gender, memo, phone, ...birth } = clientInput({ birthTime, solarBirthDate });
  return birth;
}
const hourOn = async ({ db }) => pillarHanja((await getClient(db, client.id)).pillars.hour);

test('a phone number added on one device leaves a birth corrected on the other', async () => {
  await changeClient(one.db, client.id, birthAt('14:30'));
  await changeClient(two.db, client.id, { phone: '010-0000-1234' });
  await syncAll();
  for (const device of [one, two]) {
    expect(await getClient(device.db, client.id)).toMatchObject({ birthTime: '14:30', phone: '010-0000-1234' });
    expect([await hourOn(device), await listRivals(device.db, client.id)]).toEqual(['壬午', []]);
  }
});

test('the pillars follow a birth from one device and a school from the other, on the server too', async () => {
  await changeClient(one.db, client.id, birthAt('14:30'));
  await changeClient(two.db, client.id, { school: { correction: 'clock', ratHour: 'nextDay', startingAge: 'exact' } });
  await syncAll();
  const served = fake.storedChanges(one.db.accountId).find(({ kind }) => kind === 'client').record;
  expect([await hourOn(one), await hourOn(two), pillarHanja(served.pillars.hour)]).toEqual(['癸未', '癸未', '癸未']);
});

test('a rewritten note and a ticked follow-up make one session', async () => {
  await editSession(one.db, session, { followUp: '2026-03-08' });
  await syncAll();
  await editSession(one.db, session, { note: '고쳐 쓴 글' });
  await changeSession(two.db, session.id, { followUpDone: true });
  await syncAll();
  expect([await notes(one), await countFollowUps(one.db, '2100-01-01')]).toEqual([['고쳐 쓴 글'], 0]);
});

test('of two texts the older becomes a copy with no follow-up, which can be made an ordinary session', async () => {
  await editSession(one.db, session, { note: '하나', followUp: '2026-03-08' });
  await editSession(two.db, session, { note: '둘' });
  await syncAll();
  expect([await notes(one), await countFollowUps(one.db, '2100-01-01')]).toEqual([['둘', '하나 (copy)'], 1]);
  await editSession(one.db, session, { note: '셋' });
  const copy = (await listSessions(one.db, client.id)).items.find(({ conflictCopy }) => conflictCopy);
  await changeSession(one.db, copy.id, { conflictCopy: false });
  await syncAll();
  expect(await notes(two)).toEqual(['셋', '하나']);
});

test('a birth merges whole, and the loser can be taken back or dismissed', async () => {
  await changeClient(one.db, client.id, birthAt('14:30'));
  await changeClient(two.db, client.id, birthAt('10:00', '1987-07-16'));
  await syncAll();
  expect(await getClient(one.db, client.id)).toMatchObject({ solarBirthDate: '1987-07-16', birthTime: '10:00' });
  expect(await listClientsWithRivals(two.db, 5)).toEqual([{ id: client.id, name: '홍길동' }]);
  const [rival] = await listRivals(two.db, client.id);
  await settleRival(two.db, rival, rival.lost);
  await syncAll();
  expect(await getClient(one.db, client.id)).toMatchObject({ solarBirthDate: '1987-07-15', birthTime: '14:30' });
  expect(await listRivals(one.db, client.id)).toEqual([]);
});

test('beside a clock that says 2037, a later text and birth are kept, and an edit on top of its value wins', async () => {
  one.skewMs = 11 * 365 * 86_400_000;
  await editSession(one.db, session, { note: '2037' });
  await changeClient(one.db, client.id, { ...birthAt('14:30'), standingNote: '앞선 시계' });
  await one.sync();
  await editSession(two.db, session, { note: '나중' });
  await changeClient(two.db, client.id, { ...birthAt('06:00'), standingNote: '바른 시계' });
  await syncAll();
  expect(await notes(two)).toEqual(['2037', '나중 (copy)']);
  expect((await listRivals(two.db, client.id)).map(({ lost }) => lost.birthTime ?? lost.standingNote).sort()).toEqual([
    '06:00',
    '바른 시계',
  ]);
  await editSession(two.db, session, { note: '그 위에' });
  await syncAll();
  expect(await notes(one)).toEqual(['그 위에', '나중 (copy)']);
});

test('pulls go on under a draft, and saving it keeps the text that came meanwhile', async () => {
  const { basis } = await openSession(two.db, session.id);
  await putDraft(two.db, { id: session.id, clientId: client.id, fields: { note: '쓰는 중' }, basis });
  await editSession(one.db, session, { note: '하나', topic: '이사' });
  await syncAll();
  expect([await notes(two), (await getDraft(two.db, session.id)).fields]).toEqual([['하나'], { note: '쓰는 중' }]);

  const reopened = await openSession(two.db, session.id);
  await editSession(two.db, session, { note: '쓰는 중', topic: '이사와 이직' }, reopened.basis);
  await syncAll();
  expect(await notes(one)).toEqual(['쓰는 중', '하나 (copy)']);
});

test('a form that stays open saves again and again without a copy, and spares the fields it did not touch', async () => {
  let { basis } = await openClient(two.db, client.id);
  await changeClient(one.db, client.id, birthAt('14:30'));
  await syncAll();
  for (let save = 0; save < 30; save++)
    ({ basis } = await changeClient(two.db, client.id, { standingNote: `${save}` }, basis));
  await syncAll();
  expect(await getClient(one.db, client.id)).toMatchObject({ birthTime: '14:30', standingNote: '29' });
  expect(await listRivals(one.db, client.id)).toEqual([]);
});

test('the same file imported later on a second device adds nothing and undoes no edit', async () => {
  const visit = sessionInput(client.id, { note: '파일의 글' });
  const importOn = ({ db }) => db.write('save', (tx) => importRecords(tx, 'session', [visit]));
  expect([await importOn(one), await importOn(one)]).toEqual([[visit.id], []]);
  await editSession(one.db, visit, { note: '고친 글', followUp: '2026-04-01' });
  await importOn(two);
  await syncAll();
  expect([await notes(two), await hasUnsent(two.db)]).toEqual([['고친 글', '처음'], false]);
  expect(await getSession(two.db, visit.id)).toEqual(await getSession(one.db, visit.id));
});
