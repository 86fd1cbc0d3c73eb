import { randomUUID } from 'node:crypto';
import { writeBackup } from '@saju/intake';
import { twoDevices } from '@/test/device';
import { all, importFile as importLines, logOf, named, unpaced } from '@/test/importing';
import { addClient, addSession, editSession, openTestDatabase, PRACTITIONER } from '@/test/records';
import { moveToBin, restoreFromBin } from '../bin/bin';
import { countBin } from '../bin/bin-lists';
import { changeClient, deleteClient } from '../clients/clients';
import { saveGroup } from '../groups/groups';
import { setMember } from '../groups/members';
import { changeSession } from '../sessions/sessions';
import { settleRival } from '../sync/rivals';
import { getLastImport, undoImport } from './undo';

const FLAT_30 = { correction: 'flat30', ratHour: 'nextDay', startingAge: 'exact' };
const HEADER = '이름,성별,양력생일,시간,연락처,상담일,상담내용';
const CHUNHYANG = '성춘향,여,1987-07-15,10:00';
const FILE = [
  `${CHUNHYANG},010-0000-1111,2025-03-02,첫째`,
  `${CHUNHYANG},,2026-03-02,둘째`,
  '이몽룡,남,1990-05-05,,,2026-03-02,셋째',
];
const BIRTH = { name: '성춘향', gender: 'F', solarBirthDate: '1987-07-15', birthTime: '10:00' };

const importFile = (db, file, options) => importLines(db, Array.isArray(file) ? [HEADER, ...file] : file, options);
const recordsOf = ({ settings, rivals, ...records }) => Object.values(records);

let db;
beforeEach(async () => void (db = await openTestDatabase()));

test('the same file again adds nothing, undoes no edit, and leaves the first import to be undone', async () => {
  await importFile(db, FILE, { school: FLAT_30 });
  const { clients, sessions } = await all(db);
  expect(clients.map(({ school }) => school)).toEqual([FLAT_30, FLAT_30]);
  await changeClient(db, clients[0].id, { name: '성춘향 (남원)' });
  await editSession(db, sessions[0], { note: '고친 첫째' });
  await changeSession(db, sessions[1].id, { clientId: clients[1].id });
  const before = await all(db);

  await importFile(db, FILE);
  expect(await all(db)).toEqual(before);
  expect(await getLastImport(db)).toMatchObject({ fileName: '명부.csv', clients: 2, sessions: 3 });
  await undoImport(db, unpaced);
  expect(await logOf(db)).toEqual([]);
});

test('a client who is here gains only the new visits, and keeps every field', async () => {
  const client = await addClient(db, { ...BIRTH, phone: '02-000-0000' });
  await addSession(db, client, { at: new Date(2025, 2, 2, 15).toISOString(), topic: '', note: '첫째' });
  await importFile(db, [...FILE, '성춘향,여,1987-07-15,,,2025-03-02,'], { school: FLAT_30 });
  expect(await logOf(db)).toEqual(['성춘향 첫째 둘째', '이몽룡 셋째']);
  expect(await named(db, '성춘향')).toEqual(client);
});

test('two devices that import one file agree, and an edit made on one stands', async () => {
  const { one, two, syncAll } = await twoDevices();
  await importFile(one.db, FILE);
  await editSession(one.db, (await all(one.db)).sessions[0], { note: '고친 첫째' });
  await importFile(two.db, FILE);
  await syncAll();
  for (const device of [one, two])
    expect(await logOf(device.db)).toEqual(['성춘향 고친 첫째 둘째', '이몽룡 셋째', '홍길동 처음']);

  await undoImport(one.db, unpaced);
  await syncAll();
  expect(await logOf(two.db)).toEqual(['홍길동 처음']);
});

test('stopped at any point, an import leaves nothing', async () => {
  await importFile(db, ['방자,남,1990-01-01,,,,']);
  const before = [
    await all(db),
    await getLastImport(db),
    await db.all('SELECT * FROM versions'),
    await db.all('SELECT * FROM imported'),
  ];
  let stops = 0;
  for (let isDone = false; !isDone; stops++) {
    let calls = 0;
    const pace = () => (calls++ === stops ? Promise.reject(new Error('stop')) : undefined);
    isDone = await importFile(db, FILE, { pace }).then(
      () => true,
      ({ message }) => message !== 'stop',
    );
    if (isDone) break;
    expect([
      await all(db),
      await getLastImport(db),
      await db.all('SELECT * FROM versions'),
      await db.all('SELECT * FROM imported'),
    ]).toEqual(before);
  }
  expect(stops).toBeGreaterThan(3);
  expect(await logOf(db)).toHaveLength(3);
});

test('past the free limit nothing is cut off, and visits of known clients still come in', async () => {
  await addClient(db, BIRTH);
  await expect(importFile(db, FILE, { cap: 1 })).rejects.toMatchObject({ code: 'clientCap' });
  expect(await logOf(db)).toEqual(['성춘향']);
  await importFile(db, FILE.slice(0, 2), { cap: 0 });
  expect(await logOf(db)).toEqual(['성춘향 첫째 둘째']);
});

describe('Undo import', () => {
  test('bins what was added and nothing else, and a restored client has its sessions', async () => {
    await addSession(db, await addClient(db, BIRTH), { at: '2020-01-01T03:00:00.000Z', note: '직접' });
    await importFile(db, FILE);
    const added = await named(db, '이몽룡');
    await undoImport(db, unpaced);
    expect(await logOf(db)).toEqual(['성춘향 직접']);
    expect([await countBin(db), await getLastImport(db)]).toEqual([3, null]);
    await restoreFromBin(db, 'client', added.id);
    expect(await logOf(db)).toEqual(['성춘향 직접', '이몽룡 셋째']);
  });

  test('lets a corrected file take the place of the first, but not of an edit', async () => {
    await importFile(db, FILE);
    const edited = await named(db, '이몽룡');
    await changeClient(db, edited.id, { phone: '직접' });
    await addSession(db, edited, { at: '2026-12-01T03:00:00.000Z', note: '직접' });
    for (const round of ['2222', '3333']) {
      await undoImport(db, unpaced);
      await importFile(
        db,
        [`${CHUNHYANG},010-0000-${round},2025-03-02,${round}`, '이몽룡,남,1990-05-05,,010,2026-03-02,셋째'],
        { school: FLAT_30 },
      );
      expect(await logOf(db)).toEqual([`성춘향 ${round}`, '이몽룡 셋째 직접']);
      expect((await all(db)).clients).toMatchObject([
        { phone: `010-0000-${round}`, school: FLAT_30 },
        { phone: '직접', school: null },
      ]);
    }
  });
});

describe('an export', () => {
  async function fill() {
    const mother = await addClient(db, { ...BIRTH, school: FLAT_30, memo: '=1+1\n약사' });
    await changeClient(db, mother.id, { standingNote: '용신 水\r\n' });
    const [twin, namesake, binned] = [await addClient(db), await addClient(db), await addClient(db, { name: '비밀' })];
    await addSession(db, mother, {
      at: '2026-03-01T05:06:07.089Z',
      clientText: '드리는 글',
      followUp: '2026-04-01',
      followUpDone: true,
    });
    await addSession(db, binned, { note: '비밀' });
    await moveToBin(db, 'session', [(await addSession(db, mother, { note: '비밀' })).id]);
    const groups = [];
    for (const name of ['가족', '빈 그룹', '비밀']) groups.push(await saveGroup(db, { id: randomUUID(), name }));
    for (const { id: clientId } of [mother, twin, binned])
      await setMember(db, { groupId: groups[0].id, clientId, relation: 'child' });
    await moveToBin(db, 'client', [binned.id]);
    await moveToBin(db, 'group', [groups[2].id]);
    return { namesake, practice: await all(db) };
  }
  const contents = (practice) =>
    recordsOf(practice).map((records) => records.map(({ ownerId, updatedAt, ...rest }) => rest));

  test('holds nothing of the bin, and fills an empty account with every field', async () => {
    const { practice } = await fill();
    expect(recordsOf(practice).map(({ length }) => length)).toEqual([3, 1, 2, 2, 0, 0]);
    expect(JSON.stringify(practice)).not.toContain('비밀');
    const empty = await openTestDatabase({ practitioner: { ...PRACTITIONER, id: randomUUID() } });
    await importFile(empty, await writeBackup(practice, 'ko'), { school: { ...FLAT_30, correction: 'clock' } });
    expect(contents(await all(empty))).toEqual(contents(practice));
    await undoImport(empty, unpaced);
    expect(contents(await all(empty))).toEqual([[], [], [], [], [], []]);
  });

  test('holds what lost to another device, until that is settled', async () => {
    const { one, two, client, syncAll } = await twoDevices();
    await changeClient(one.db, client.id, { standingNote: '진 것' });
    await changeClient(two.db, client.id, { standingNote: '이긴 것' });
    await syncAll();
    const { rivals } = await all(one.db);
    expect(rivals).toMatchObject([{ clientId: client.id, lost: { standingNote: '진 것' } }]);
    await settleRival(one.db, rivals[0]);
    expect((await all(one.db)).rivals).toEqual([]);
  });

  test('gives its own account back what was deleted since, and doubles nothing', async () => {
    const { namesake, practice } = await fill();
    const bytes = await writeBackup(practice, 'en');
    await deleteClient(db, namesake.id);
    await importFile(db, bytes);
    expect(contents(await all(db))).toEqual(contents(practice));
    expect(await getLastImport(db)).toMatchObject({ clients: 1, sessions: 0 });
  });
});
