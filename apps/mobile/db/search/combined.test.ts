import fc from 'fast-check';
import { spanOf } from '@/lib/search/period';
import { addClient, addSession, openTestDatabase, readAll } from '@/test/records';
import { eraseAllDatabases, newStorage } from '@/test/sqlite';
import { moveToBin, restoreFromBin } from '../bin/bin';
import { changeClient } from '../clients/clients';
import { countFoundClients, searchClients } from './clients';
import { updatePairIndex } from './pair-index';
import { countFoundSessions, searchHistory, searchSessions } from './sessions';

afterEach(eraseAllDatabases);

const marked = ({ text, ranges }) => ranges.map(({ start, end }) => text.slice(start, end));

describe.each([true, false])('words combine, with the index: %s', (hasFts5) => {
  let db, ids;
  const PEOPLE = {
    minji: { name: '김민지', gender: 'F', solarBirthDate: '1988-03-14', phone: '+82 10-0000-1234' },
    namesake: { name: '김민지', gender: 'F', solarBirthDate: '1983-01-20', calendarInput: 'lunar' },
    minjin: { name: '김민진', solarBirthDate: '1962-11-03', phone: '010-0000-1111 (딸 2)' },
    pharmacist: { name: '김민정', gender: 'F', solarBirthDate: '1983-08-01', memo: '약사\n전화 상담' },
    minjeong: { name: '김민정', gender: 'F', solarBirthDate: '1954-12-25', phone: '010-0000-1111, 02-000-2222' },
    // 庚午 day in a 庚午 year.
    sujin: { name: '김수진', gender: 'F', solarBirthDate: '1990-05-05', phone: '010-0000-7777' },
    // 乙丑 day in a 丁卯 year.
    chunhyang: { name: '성춘향', gender: 'F', solarBirthDate: '1987-07-15' },
    sanghun: { name: '이상훈', solarBirthDate: '1998-09-09' },
  };
  const VISITS = [
    ['minji', '봄 이사', '분당으로 간다', '2026-04-01'],
    ['minjin', '가을 이사', '재물 운을 물음', '2025-10-01'],
    ['sujin', '부부', '庚午 일주를 풀이함. 그 뒤로 한참 다른 이야기를 나누다가 끝에 가서야 이혼을 물음', '2026-04-10'],
    ['sujin', '직장', '같이 사는 동료', '2024-02-01'],
    ['chunhyang', '전학', '포장이사, 내 집 마련. 김수진 소개', '2026-09-12'],
    ['sanghun', '궁합', '상대는 庚午 일주, 토끼띠. 이혼 경력', '2026-05-01'],
  ];

  beforeEach(async () => {
    db = await openTestDatabase({ storage: newStorage({ hasFts5 }) });
    ids = {};
    for (const [key, fields] of Object.entries(PEOPLE)) ids[key] = (await addClient(db, fields)).id;
    for (const [key, topic, note, date] of VISITS) {
      await addSession(db, { id: ids[key] }, { topic, note, at: `${date}T05:00:00.000Z` });
    }
    await updatePairIndex(db);
  });

  async function find(query, narrowing) {
    const clients = await readAll((page) => searchClients(db, query, { ...page, ...narrowing }), 1);
    const sessions = await readAll((page) => searchSessions(db, query, { ...page, ...narrowing }), 1);
    return [
      clients.map(({ id }) => Object.keys(ids).find((key) => ids[key] === id)).join(' '),
      sessions.map(({ topic }) => topic.text).join(', '),
    ];
  }

  const table = (rows) => async () => {
    const found = [];
    for (const [query] of rows) found.push([query, ...(await find(query))]);
    expect(found).toEqual(rows);
  };

  test(
    'a name with a word, a birth date or a tag finds hers alone',
    table([
      ['김민지 이사', '', '봄 이사'],
      ['이사 김민지', '', '봄 이사'],
      ['ㄱㅁㅈ 분당', '', '봄 이사'],
      ['김민지 880314', 'minji', ''],
      ['김민지 1988년 3월 14일', 'minji', ''],
      ['음력 1988. 1. 26. 분당', '', '봄 이사'],
      ['김민정 약사', 'pharmacist', ''],
      ['김민지 약사', '', ''],
    ]),
  );

  test(
    'day pillar, day stem, animal and birth year find clients, combine with a word, and still match text',
    table([
      ['庚午', 'sujin', '궁합, 부부'],
      ['경오일주', 'sujin', ''],
      ['경오 일주', 'sujin', ''],
      ['경오', '', ''],
      ['庚午 이혼', '', '궁합, 부부'],
      ['경오일주 이혼', '', '부부'],
      ['정묘년생', 'chunhyang', ''],
      ['을목', 'minjeong minjin chunhyang', ''],
      ['乙木 이사', '', '전학, 가을 이사'],
      ['을화', '', ''],
      ['토끼띠', 'chunhyang', '궁합'],
      ['토끼띠 이사', '', '전학'],
      ['Rabbit', 'chunhyang', ''],
      ['83년생', 'pharmacist namesake', ''],
      ['1983', 'pharmacist namesake', ''],
      ['83년생 약사', 'pharmacist', ''],
      ['1988 이사', '', '봄 이사'],
      ['1962 1111', 'minjin', ''],
      // Born before 입춘, and in the lunar year before, which is how she gives it.
      ['82년생 개띠', 'namesake', ''],
      ['음력 12월 7일', 'namesake', ''],
      ['양력 3월14일 이사', '', '봄 이사'],
      ['83년생 양력 약사', 'pharmacist', ''],
    ]),
  );

  test('a title or particle after a name is passed over, and a name or word that ends so stays whole', async () => {
    for (const name of ['이하', '이하님', '박지', '박지은', '고양희']) ids[name] = (await addClient(db, { name })).id;
    await addSession(db, { id: ids.이하 }, { topic: '고양이와 선생님' });
    await addSession(db, { id: ids.이하 }, { topic: '고양시의 선생' });
    const titled = ['김민지님', '김민지 님', '민지씨', '김민지 고객님', '김민지고객님께', '김민지의', '민지가'];
    await table([
      ...titled.map((query) => [query, 'namesake minji', '']),
      ['김민지님 이사', '', '봄 이사'],
      ['분당 민지 씨는', '', '봄 이사'],
      ['김수진님', 'sujin', '전학'],
      ['이하님', '이하님', ''],
      ['이하님은', '이하님', ''],
      ['박지은', '박지은', ''],
      ['지은이가', '박지은', ''],
      ['고양이', '', '고양이와 선생님'],
      ['선생님', '', '고양이와 선생님'],
    ])();
    expect(await countFoundClients(db, '김민지님', false)).toBe(2);
  });

  test('신년 is the New Year, and finds nobody for being born in a 申 year', async () => {
    ids.monkey = (await addClient(db, { name: '손오공', solarBirthDate: '1992-06-01' })).id;
    await addSession(db, { id: ids.minji }, { topic: '신년운세' });
    expect([await find('신년'), await find('申年')]).toEqual([
      ['', '신년운세'],
      ['monkey', ''],
    ]);
  });

  test(
    'a half-typed name and joined initials find the name, but not beside one that is typed in full',
    table([
      ['김숮', 'sujin', ''],
      ['ㄳㅈ', 'sujin', ''],
      ['김수지', 'sujin', ''],
      ['1990 김숮', 'sujin', ''],
      ['김민지', 'namesake minji', ''],
    ]),
  );

  test(
    'a number is found in either notation, and among others or remarks',
    table([
      ['010-0000-1234', 'minji', ''],
      ['+82 10-0000-7777', 'sujin', ''],
      ['+821000007777', 'sujin', ''],
      ['010 0000 77', 'sujin', ''],
      ['1111', 'minjeong minjin', ''],
      ['02-000-2222', 'minjeong', ''],
      ['1112', '', ''],
      ['0000', '', ''],
      ['7777 동료', '', '직장'],
    ]),
  );

  test(
    'spaces are ignored from three syllables',
    table([
      ['재물운', '', '가을 이사'],
      ['내집마련', '', '전학'],
      ['전화상담', 'pharmacist', ''],
      ['김수진 이사', '', '전학'],
      ['이사는', '', '직장'],
    ]),
  );

  test(
    'a birthday, or a year and month, finds those born then',
    table([
      ['0314', 'minji', ''],
      ['3월 14일', 'minji', ''],
      ['3/14 분당', '', '봄 이사'],
      ['1988년 3월', 'minji', ''],
      ['88년 3월 이사', '', '봄 이사'],
      ['1988.4', '', ''],
      // 1983-01-20, which she gives as a lunar date.
      ['12월 7일', 'namesake', ''],
    ]),
  );

  test('an apostrophe finds its straight and its curly form', async () => {
    await addSession(db, { id: ids.minji }, { topic: 'curly', note: 'Don’t sign', at: '2020-01-02T00:00:00.000Z' });
    await addSession(db, { id: ids.minji }, { topic: 'straight', note: "don't move", at: '2020-01-01T00:00:00.000Z' });
    await updatePairIndex(db);
    for (const query of ['don’t', "don't"]) {
      expect((await searchSessions(db, query)).items.map(({ snippet }) => marked(snippet))).toEqual([
        ['Don’t'],
        ["don't"],
      ]);
    }
  });

  test('a period alone finds its visits and their clients', async () => {
    expect(await find('', { span: spanOf({ year: 2025 }, '2026-10-01') })).toEqual(['minjin', '가을 이사']);
    expect(await find('')).toEqual(['', '']);
  });

  test('the sessions of those whom a name or a chart word means are apart from mentions of it', async () => {
    const parts = async (query) => [
      (await find(query, { part: 'theirs' }))[1],
      (await find(query, { part: 'mentions' }))[1],
    ];
    expect(await parts('庚午 이혼')).toEqual(['부부', '궁합']);
    expect(await parts('김수진 이사')).toEqual(['', '전학']);
    expect(await parts('이사 분당')).toEqual(['봄 이사', '']);
    expect(await parts('庚午')).toEqual(['궁합, 부부', '']);
  });

  test('counts go past a page, and past a slice of the scan', async () => {
    await db.exclusively((sql) => sql.exec('PRAGMA synchronous = OFF'));
    for (let count = 0; count < 1600; count++)
      await addSession(db, { id: ids.sujin }, { note: count % 2 ? '창업' : '승진 창업' });
    const counts = ['창업', '승진', '庚午 승진', '을목 승진'].map((query) =>
      countFoundSessions(db, query, { part: 'theirs' }),
    );
    expect(await Promise.all(counts)).toEqual([1600, 800, 800, 0]);
    expect(await countFoundClients(db, '김', false, { gender: 'F' })).toBe(5);
  }, 60_000);

  test('a result says whose it is, and its snippet is of the word that was not about the client', async () => {
    const [hit] = (await searchSessions(db, '庚午 김수진 이혼')).items;
    expect(hit).toMatchObject({ gender: 'F', solarBirthDate: '1990-05-05', dayPillar: { stem: 6, branch: 6 } });
    expect(marked(hit.snippet)).toEqual(['이혼']);
    expect(marked((await searchSessions(db, '재물운')).items[0].snippet)).toEqual(['재물 운']);
  });

  test('gender and period narrow both clients and sessions', async () => {
    const during = (period) => ({ span: spanOf(period, '2026-10-01') });
    expect(await find('庚午 이혼', { gender: 'F', ...during({ year: 2026 }) })).toEqual(['', '부부']);
    expect(await find('을목', { gender: 'M' })).toEqual(['minjin', '']);
    expect(await find('을목 이사', during({ year: 2025 }))).toEqual(['', '가을 이사']);
    expect(await find('을목 이사', during({ months: 1 }))).toEqual(['', '전학']);
    expect(await find('김', during({ year: 2024 }))).toEqual(['sujin', '']);
  });

  test('the standing note finds its client, after those found by name', async () => {
    await changeClient(db, ids.minjin, { standingNote: '정관격, 용신 水. 딸은 성춘향' });
    expect(await find('정관격 이사')).toEqual(['', '가을 이사']);
    expect(await find('성춘향')).toEqual(['chunhyang minjin', '']);
    expect(marked((await searchClients(db, '용신')).items[0].matched.standingNote)).toEqual(['용신']);
  });

  test("the signs follow the client's school and settled side", async () => {
    const school = { correction: 'clock', ratHour: 'nextDay', startingAge: 'exact' };
    ids.late = (await addClient(db, { name: '야자', solarBirthDate: '2000-01-01', birthTime: '23:40', school })).id;
    expect([await find('야자 己未'), await find('야자 戊午')].flat()).toEqual(['late', '', '', '']);
    await changeClient(db, ids.late, { school: { ...school, ratHour: 'sameDay' } });
    expect([await find('야자 기토'), await find('야자 무토')].flat()).toEqual(['', '', 'late', '']);

    ids.edge = (await addClient(db, { name: '입춘', solarBirthDate: '1987-02-04', birthTime: null })).id;
    for (const [side, found] of Object.entries({ after: ['edge', ''], before: ['', 'edge'] })) {
      await changeClient(db, ids.edge, { termChoice: { side, solarBirthDate: '1987-02-04' } });
      expect([(await find('입춘 토끼띠'))[0], (await find('입춘 범띠'))[0]]).toEqual(found);
    }
  });

  test('nothing in the bin is found, until it is restored', async () => {
    await moveToBin(db, 'client', [ids.chunhyang]);
    await moveToBin(db, 'session', [(await searchSessions(db, '분당')).items[0].id]);
    expect([await find('토끼띠 1987'), await find('ㅅㅊㅎ 이사'), await find('분당')].flat().join('')).toBe('');
    expect(await find('김민지', { span: spanOf({ year: 2026 }, '2026-10-01') })).toEqual(['', '']);
    expect((await searchHistory(db, ids.minji, '분')).items).toEqual([]);
    await restoreFromBin(db, 'client', ids.chunhyang);
    expect(await find('ㅅㅊㅎ 이사')).toEqual(['', '전학']);
  });

  test("a history is searched from one character, and holds nobody else's sessions", async () => {
    const topics = async (query) => (await searchHistory(db, ids.sujin, query)).items.map(({ topic }) => topic.text);
    expect([await topics('이'), await topics('이혼'), await topics('분당')]).toEqual([['부부', '직장'], ['부부'], []]);
  });
});

test('for any words and chips, the index, the scan and a plain reading of the rule agree', async () => {
  const text = (maxLength) =>
    fc.array(fc.constantFrom(...'가나다라 '), { maxLength, size: 'max' }).map((letters) => letters.join(''));
  const word = fc.stringMatching(/^[가나다라]{1,3}$/);
  const person = fc.record({ name: word, standingNote: text(5), gender: fc.constantFrom('M', 'F') });
  const visit = fc.record({ of: fc.nat(), note: text(14), year: fc.constantFrom(2024, 2025), indexed: fc.boolean() });
  const search = fc.record({
    words: fc.array(word, { minLength: 1, maxLength: 3 }),
    gender: fc.constantFrom(undefined, undefined, 'F'),
    year: fc.constantFrom(undefined, undefined, 2024, 2025),
  });
  const holds = (whole, part) => (part.length >= 3 ? whole.replaceAll(' ', '') : whole).includes(part);
  const some = (items, maxLength) => fc.array(items, { minLength: 1, maxLength, size: 'max' });

  let throughClient = 0;
  const property = fc.asyncProperty(some(person, 4), some(visit, 16), some(search, 40), async (people, visits, all) => {
    const db = await openTestDatabase();
    const clients = [];
    for (const { standingNote, ...fields } of people) {
      clients.push((await changeClient(db, (await addClient(db, fields)).id, { standingNote })).client);
    }
    const sessions = [];
    for (const { of, note, year, indexed } of visits) {
      const client = clients[of % clients.length];
      const { id } = await addSession(db, client, { note, at: `${year}-06-01T00:00:00.000Z` });
      sessions.unshift({ id, client, note, year });
      if (indexed) await updatePairIndex(db);
    }
    sessions.sort((one, other) => other.year - one.year);

    // Of these syllables, 가 is a particle.
    const endsAName = (part) => clients.some(({ name }) => name.endsWith(part));
    const meant = (one) => (/..가$/.test(one) && !endsAName(one) && endsAName(one.slice(0, 2)) ? one.slice(0, 2) : one);
    for (const { words: typed, gender, year } of all) {
      const words = typed.map(meant);
      const expected = sessions.filter(
        ({ client, note, ...session }) =>
          [...new Set(words)].join('').length >= 2 &&
          words.every((one) => [note, client.name, client.standingNote].some((whole) => holds(whole, one))) &&
          words.some((one) => holds(note, one)) &&
          (gender ?? client.gender) === client.gender &&
          (year ?? session.year) === session.year,
      );
      const narrowing = { gender, span: year && spanOf({ year }, '2026-01-01') };
      const find = (hasPairIndex) =>
        readAll((page) => searchSessions({ ...db, hasPairIndex }, typed.join(' '), { ...page, ...narrowing }));
      const found = await find(true);
      expect(found).toEqual(await find(false));
      expect(found.map(({ id }) => id)).toEqual(expected.map(({ id }) => id));
      const inParts = [];
      for (const part of ['theirs', 'mentions']) {
        const request = { ...narrowing, part };
        const hits = await readAll((page) => searchSessions(db, typed.join(' '), { ...page, ...request }));
        expect(await countFoundSessions(db, typed.join(' '), request)).toBe(hits.length);
        inParts.push(...hits.map(({ id }) => id));
      }
      expect(inParts.sort()).toEqual(expected.map(({ id }) => id).sort());
      for (const { match } of found) expect(match.end).toBeGreaterThan(match.start);
      throughClient += expected.filter(({ note }) => !words.every((one) => holds(note, one))).length;
    }
    eraseAllDatabases();
  });
  await fc.assert(property, { seed: 1, numRuns: 40 });
  expect(throughClient).toBeGreaterThan(50);
}, 60_000);
