import { addClient, addSession, openTestDatabase, readAll } from '@/test/records';
import { eraseAllDatabases, newStorage } from '@/test/sqlite';
import { deleteClient } from '../clients/clients';
import { deleteSession } from '../sessions/sessions';
import { searchClients } from './clients';
import { updatePairIndex } from './pair-index';
import { searchSessions } from './sessions';

afterEach(eraseAllDatabases);

const marked = ({ text, ranges }) => ranges.map(({ start, end }) => text.slice(start, end));

describe('clients', () => {
  let db;
  beforeEach(async () => {
    db = await openTestDatabase();
    await addClient(db, { name: '김민준', solarBirthDate: '1988-03-14', phone: '010-1234-5678' });
    await addClient(db, { name: '까치 Élodie', solarBirthDate: '1990-03-26', memo: 'VIP\n소개 손님' });
    await addClient(db, { name: '[별*]', solarBirthDate: '2001-05-05' });
    await deleteClient(db, (await addClient(db, { name: '김민지' })).id);
  });

  test.each([
    ['준', '김민준'],
    ['김 민', '김민준'],
    ['ㄱㅁㅈ', '김민준'],
    ['김ㅁ', '김민준'],
    ['ㄲ', '까치 Élodie'],
    ['éLO'.normalize('NFD'), '까치 Élodie'],
    ['*', '[별*]'],
    ['[', '[별*]'],
    ['1988-03-14', '김민준'],
    ['880314', '김민준'],
    ['010505', '[별*]'],
    ['19900230', '까치 Élodie', { lunarBirthDate: true }],
    ['손님 vip', '까치 Élodie'],
    ['5678', '김민준', { phone: true }],
    ['010 1234 5678', '김민준', { phone: true }],
  ])('%s finds %s', async (query, name, ...[matched]) => {
    expect((await searchClients(db, query)).items).toMatchObject([
      { name, matched: { lunarBirthDate: false, phone: false, ...matched } },
    ]);
  });

  test.each(['', '  ', '?', '%', '1234', '678', '민지', 'vip 단골', '김'.repeat(100_000)])(
    'query %# finds nobody',
    async (query) => {
      expect((await searchClients(db, query)).items).toEqual([]);
    },
  );

  test('hits page in name order', async () => {
    for (const name of ['김하나', '김두리', '김세찌']) await addClient(db, { name });
    const hits = await readAll((page) => searchClients(db, '김', page), 2);
    expect(hits.map(({ name }) => name)).toEqual(['김두리', '김민준', '김세찌', '김하나']);
  });
});

describe.each([true, false])('sessions, with the index: %s', (hasFts5) => {
  let db, client;
  beforeEach(async () => {
    db = await openTestDatabase({ storage: newStorage({ hasFts5 }) });
    client = await addClient(db);
  });

  async function find(query) {
    await updatePairIndex(db);
    return (await searchSessions(db, query)).items;
  }

  test.each([
    ['이사', '포장이사를 알아봄', ['이사']],
    ['이사'.normalize('NFD'), '이사', ['이사']],
    ['mbti', 'MBTI 이야기', ['MBTI']],
    ['ΟΔΟΣ', 'η οδος', ['οδος']],
    ['strasse 집', 'Straße… 집', ['Straße', '집']],
    ['abc', '😀ＡＢＣ', ['ＡＢＣ']],
    ['0%', '50% 할인', ['0%']],
    ['a_"\'\\', 'a_"\'\\', ['a_"\'\\']],
  ])('%s is found in %s', async (query, note, expected) => {
    await addSession(db, client, { note });
    await addSession(db, client, { note: '500 ab"\'\\ 이 사' });
    expect((await find(query)).map(({ snippet }) => marked(snippet))).toEqual([expected]);
  });

  test('every word must match, in any of the three fields, and one character is too few', async () => {
    await addSession(db, client, { topic: '이사', note: '남쪽', clientText: '봄에 계약' });
    await addSession(db, client, { topic: '이사' });
    const [hit, ...others] = await find('계약 이사');
    expect([marked(hit.topic), marked(hit.snippet), others]).toEqual([['이사'], ['계약'], []]);
    expect(hit).toMatchObject({ name: '김민준', match: { field: 'clientText', start: 3, end: 5 } });
    expect([await find('사남'), await find('이')]).toEqual([[], []]);
  });

  test('the snippet is centred on the match, whose offset is that of the original', async () => {
    await addSession(db, client, { note: `${'…'.repeat(100)}${'앞'.repeat(99)}\n이사${'뒤'.repeat(100)}` });
    const [{ snippet, match }] = await find('이사');
    expect(snippet.text).toBe(`…${'앞'.repeat(21)} 이사${'뒤'.repeat(22)}…`);
    expect(match).toEqual({ field: 'note', start: 200, end: 202 });
  });

  test('deleted sessions, and those of deleted clients, never appear', async () => {
    const [session, other] = [await addSession(db, client, { note: '이사' }), await addClient(db)];
    await addSession(db, other, { note: '이사' });
    expect(await find('이사')).toHaveLength(2);
    await deleteSession(db, session.id);
    await deleteClient(db, other.id);
    expect(await find('이사')).toEqual([]);
  });
});

describe('a scan of many slices', () => {
  let db, client;
  beforeEach(async () => {
    db = await openTestDatabase({ storage: newStorage({ hasFts5: false }) });
    await db.exclusively((sql) => sql.exec('PRAGMA synchronous = OFF'));
    client = await addClient(db);
    for (let index = 1; index <= 2500; index++) {
      await addSession(db, client, { topic: String(index), note: index % 500 < 2 ? '이사' : '직장' });
    }
  }, 30_000);

  test('pages without a gap, lets a save in, and stops when aborted', async () => {
    const hits = await readAll((page) => searchSessions(db, '이사', page), 3);
    expect(hits.map(({ topic }) => +topic.text)).toEqual([2500, 2001, 2000, 1501, 1500, 1001, 1000, 501, 500, 1]);

    const controller = new AbortController();
    const search = searchSessions(db, '없는말', { signal: controller.signal }).catch(({ code }) => code);
    await addSession(db, client);
    controller.abort();
    expect(await search).toBe('aborted');
  });
});
