import { randomUUID } from 'node:crypto';
import { read, utils, write } from '@e965/xlsx';
import { pillarsText, withMeaning, writeBackup } from '@saju/intake';
import { all, importFile, logOf, named, preview, unpaced } from '@/test/importing';
import { addClient, addSession, openTestDatabase, PRACTITIONER } from '@/test/records';
import { getProfile, saveProfile } from '../account/profile';
import { mergeClients } from '../bin/merge-clients';
import { changeClient, deleteClient } from '../clients/clients';
import { saveRecord } from '../writing/saves';
import { getLastImport, undoImport } from './undo';

const HEADER = '이름,성별,양력생일,태어난 시간,연락처,상담일,상담내용,출생지,태그,소개자';
const file = (...rows) => [HEADER, ...rows];
const BIRTH = { name: '성춘향', gender: 'F', solarBirthDate: '1987-07-15', birthTime: '10:00' };
const FIRST = '성춘향,여,1987-07-15,10:00,010-0000-1111,2025-03-02,첫째';
const everything = () => true;

const listed = ({ differences }) => differences.filter(({ fills }) => !fills).map(({ aspect }) => aspect);
const asked = ({ clients }) => clients.filter(({ candidates, isNew }) => candidates && isNew);
const merge = (keep, other) => mergeClients(db, { keepId: keep.id, otherId: other.id, birthOfId: keep.id });
const purge = (id) => db.write('save', (tx) => tx.run('DELETE FROM clients WHERE id = $id', { id }));

let db;
beforeEach(async () => void (db = await openTestDatabase()));

describe('a client who is here', () => {
  test('has its empty texts filled, and the rest only where the file’s is taken; Undo takes both back', async () => {
    await importFile(db, file('성춘향,여,1987-07-15,10:35'));
    const before = await named(db, '성춘향');
    const mended = file('성춘향,여,1987-07-15,10:35,010-0000-1111,,,포항,약사,월매');
    expect(listed(await importFile(db, mended))).toEqual(['birth']);
    const filled = { phone: '010-0000-1111', memo: '약사', standingNote: '소개자: 월매' };
    expect(await named(db, '성춘향')).toMatchObject({ ...filled, placeId: 'seoul', pillars: before.pillars });

    // Less an hour of daylight saving and the equation of time: 08:57 in Seoul, 09:07 in Pohang.
    await importFile(db, mended, { takes: everything });
    const pillars = [before, await named(db, '성춘향')].map((client) => pillarsText(client.pillars));
    expect(pillars).toEqual(['丁卯 丁未 乙丑 庚辰', '丁卯 丁未 乙丑 辛巳']);
    expect(await getLastImport(db)).toMatchObject({ clients: 0, changes: 1 });
    expect((await preview(db, mended)).plan.differences).toEqual([]);
    await undoImport(db, unpaced);
    expect(await named(db, '성춘향')).toMatchObject({ ...filled, placeId: 'seoul', pillars: before.pillars });
  });

  test('keeps through Undo what was edited since', async () => {
    const { id } = await addClient(db, { ...BIRTH, phone: '', memo: '' });
    await importFile(db, file(`${FIRST},,약사`));
    await changeClient(db, id, { phone: '02-000-0000' });
    await undoImport(db, unpaced);
    expect(await named(db, '성춘향')).toMatchObject({ phone: '02-000-0000', memo: '' });
  });

  test('loses none of the practitioner’s own note to a list’s', async () => {
    await importFile(db, file(`${FIRST},,,월매`));
    await importFile(db, file(`${FIRST},,,향단`), { takes: everything });
    const { id, standingNote } = await named(db, '성춘향');
    expect(standingNote).toBe('소개자: 향단');
    await changeClient(db, id, { standingNote: '용신 水' });
    await importFile(db, file(`${FIRST},,,향단`), { takes: everything });
    expect((await named(db, '성춘향')).standingNote).toBe('용신 水\n소개자: 향단');
  });

  test('has a reworded or redated visit as a difference, not twice', async () => {
    const long = '봄에 이사를 가려는데 남쪽과 동쪽 가운데 어디가 나을지 물었다.';
    await importFile(db, file(FIRST, `성춘향,여,1987-07-15,10:00,,2026-03-02,${long}`));
    const mended = file(FIRST.replace('첫째', '고친 첫째'), `성춘향,여,1987-07-15,10:00,,2024-03-02,${long}`);
    expect(listed(await importFile(db, mended))).toEqual(['note', 'at']);
    expect(await logOf(db)).toEqual([`성춘향 첫째 ${long}`]);
    await importFile(db, mended, { takes: everything });
    expect(await logOf(db)).toEqual([`성춘향 ${long} 고친 첫째`]);
    expect((await preview(db, mended)).plan).toMatchObject({ differences: [], counts: { sessions: 0 } });
  });

  test.each(['2025-03-01T10:30:00.000Z', '2025-03-03T11:30:00.000Z'])(
    'has a visit of another zone’s day, at %s, once',
    async (at) => {
      await addSession(db, await addClient(db, BIRTH), { at, topic: '', note: '첫째' });
      await importFile(db, file(FIRST));
      expect(await logOf(db)).toEqual(['성춘향 첫째']);
    },
  );
});

describe('one person', () => {
  test.each([
    [{ birthTime: null }, '인시', ['birth']],
    [{ birthTime: null, namedHour: 7 }, '14:30', ['birth']],
    [{ birthTime: '14:30' }, '미시', []],
    [{ birthTime: '14:30' }, '', []],
  ])('is known with %j here and "%s" there', async (time, cell, differences) => {
    const client = await addClient(db, { ...BIRTH, ...time, phone: '' });
    const plan = await importFile(db, file(`성춘향,여,1987-07-15,${cell}`));
    expect([asked(plan), listed(plan), (await all(db)).clients]).toEqual([[], differences, [client]]);
  });

  test.each([
    ['a blank time and a new phone', '성춘향,여,1987-07-15,,010-0000-2222', 'phone'],
    ['another time', '성춘향,여,1987-07-15,22:00', 'birth'],
    ['another gender', '성춘향,남,1987-07-15,10:00', 'birth'],
    ['another day', '성춘향,여,1987-07-16,10:00', 'birth'],
    ['the other calendar', '성춘향,여,1987-06-20,', 'birth'],
    ['another birth and the same phone', '성춘향,여,1991-01-02,,01000001111', 'birth'],
    ['another name', '성춘양,여,1987-07-15,10:00', 'name'],
  ])('with %s is asked about, once', async (_, row, aspect) => {
    await importFile(db, file(FIRST));
    const { id } = await named(db, '성춘향');
    const [{ ownId, candidates }] = asked((await preview(db, file(row))).plan);
    expect(candidates).toEqual([id]);
    await importFile(db, file(row), { say: () => ({ samePerson: { [ownId]: id } }) });
    const { plan } = await preview(db, file(row));
    expect([asked(plan), listed(plan), await logOf(db)]).toEqual([[], [aspect], ['성춘향 첫째']]);
  });

  test('is not taken for a namesake, and is asked about between two who fit', async () => {
    await importFile(db, file(FIRST, '성춘향,여,1987-07-15,22:00'));
    const { plan } = await preview(db, file('성춘향,여,1991-01-02,10:00', '성춘향,여,1987-07-15,'));
    expect(plan.clients.map(({ candidates }) => candidates?.length)).toEqual([undefined, 2]);
  });

  test('stays one after a merge, and is asked about once the bin has forgotten it', async () => {
    const keep = await addClient(db, { name: '춘향이' });
    await importFile(db, file(FIRST));
    const other = await named(db, '성춘향');
    await merge(keep, other);
    const longer = file(FIRST, '성춘향,여,1987-07-15,10:00,,2026-03-02,둘째');
    expect(listed(await importFile(db, longer))).toEqual([]);
    expect(await logOf(db)).toEqual(['춘향이 첫째 둘째']);
    await deleteClient(db, other.id);
    await purge(other.id);
    expect(asked((await preview(db, longer)).plan)).toMatchObject([{ candidates: [keep.id] }]);
  });
});

describe('Undo import after a merge', () => {
  test.each([
    ['into the imported client', (own, added) => [added, own], '성춘향'],
    ['into the earlier client', (own, added) => [own, added], '춘향이'],
  ])('%s leaves who was here', async (_, order, name) => {
    const own = await addClient(db, { name: '춘향이' });
    await importFile(db, file(FIRST, '이몽룡,남,1990-05-05'));
    await merge(...order(own, await named(db, '성춘향')));
    await undoImport(db, unpaced);
    expect(await logOf(db)).toEqual([name]);
  });
});

describe('what was said in the preview', () => {
  const ROWS = ['성춘향,향이,여,1987-06-20,아틀란티스', '이몽룡,도령,남,1990-05-05,서울', '방자,방자,남,1990-01-01,'];
  const list = (...rows) => ['이름,별명,성별,생년월일,출생지', ...rows];
  function say({ spreadsheet }) {
    const [{ columns, rows }] = spreadsheet.tables;
    return {
      answers: { calendar: 'lunar' },
      spreadsheet: { ...spreadsheet, tables: withMeaning(spreadsheet.tables, columns, 1, 'name') },
      corrections: new Map([[rows[0], { place: '남원' }]]),
    };
  }
  beforeEach(() => importFile(db, list(...ROWS), { say }));

  test('holds for that file, sorted and added to, and for no other', async () => {
    const plan = await importFile(db, list('심청,청이,여,1987-06-20,', ...[...ROWS].reverse()));
    expect(plan).toMatchObject({ differences: [], counts: { known: 3, clients: 1 } });
    expect((await named(db, '청이')).solarBirthDate).toBe('1987-07-15');
    expect((await preview(db, list('변학도,사또,남,1968-11-05,'))).choices).toMatchObject({
      isRecalled: false,
      answers: {},
    });
  });

  test('gives way to a cell that was mended, and is deleted with its client', async () => {
    const { plan } = await preview(db, list(ROWS[0].replace('아틀란티스', '부산'), ROWS[1]));
    expect(plan.differences).toMatchObject([{ ours: { placeId: 'namwon' }, theirs: { placeId: 'busan' } }]);
    expect(await db.all('SELECT text FROM importCorrections')).toEqual([{ text: '남원' }]);
    await purge((await named(db, '향이')).id);
    expect(await db.all('SELECT text FROM importCorrections')).toEqual([]);
  });
});

describe('our own export', () => {
  const SCHOOL = { correction: 'flat30', ratHour: 'nextDay', startingAge: 'exact' };
  const SETTINGS = {
    displayName: '남원 철학관',
    contactLine: '063',
    defaultPlaceId: 'busan',
    defaultSchool: SCHOOL,
    sortPref: 'birth',
  };
  let bytes;
  beforeEach(async () => {
    await addSession(db, await addClient(db, BIRTH), { note: '첫째' });
    await db.write('save', (tx) =>
      saveRecord(tx, 'phrase', { id: randomUUID(), fields: { name: '인사', text: '안녕하세요' } }),
    );
    await saveProfile(db, SETTINGS);
    bytes = await writeBackup(await all(db), 'ko');
  });
  const another = () => openTestDatabase({ practitioner: { ...PRACTITIONER, id: randomUUID(), displayName: '' } });

  test('gives an empty account its settings and phrases, and Undo takes them back', async () => {
    const empty = await another();
    const before = await all(empty);
    await importFile(empty, bytes);
    expect(await all(empty)).toMatchObject({ settings: SETTINGS, phrases: [{ name: '인사', text: '안녕하세요' }] });
    await undoImport(empty, unpaced);
    expect(await all(empty)).toEqual(before);
  });

  test('asks before it changes the settings of an account in use', async () => {
    const used = await another();
    await addClient(used);
    expect(listed(await importFile(used, bytes))).toEqual(['defaultPlaceId', 'defaultSchool', 'sortPref']);
    expect((await getProfile(used)).defaultSchool).toBeNull();
  });

  test('differs in nothing, until its rows are edited', async () => {
    expect((await preview(db, bytes)).plan.differences).toEqual([]);
    const book = read(bytes);
    const edit = (sheet, origin, text) => utils.sheet_add_aoa(book.Sheets[sheet], [[text]], { origin });
    edit('고객', 'A2', '성춘양');
    edit('고객', 'E2', '22:00');
    edit('상담', 'D2', '고친 첫째');
    edit('상용구', 'B2', '반갑습니다');
    const plan = await importFile(db, write(book, { type: 'array', bookType: 'xlsx' }), {
      takes: ({ aspect }) => aspect !== 'name',
    });
    expect(listed(plan)).toEqual(['birth', 'name', 'note', 'text']);
    expect(await all(db)).toMatchObject({
      clients: [{ name: '성춘향', birthTime: '22:00' }],
      sessions: [{ note: '고친 첫째' }],
      phrases: [{ text: '반갑습니다' }],
    });
  });
});
