import { describe, expect, test } from 'bun:test';
import {
  openSpreadsheet,
  readOpened,
  sessionIdOf,
  shareProblems,
  withCorrection,
  withMeaning,
  writeProblems,
} from '../src';
import { births, causes, read, TODAY, utf8, workbook } from './files';

const HEADER = '이름,성별,양/음,생년월일,시간';
const CHUNHYANG = '성춘향,여,양,1987-07-15,10:00';
const table = (...lines) => lines.map((line) => line.split(','));
const visits = ({ clients }) =>
  clients.map(({ sessions }) => sessions.map(({ date, time, note }) => [date, time, note].filter(Boolean).join(' ')));
const unpaced = () => {};

describe("a form's sheet", () => {
  test.each([
    '타임스탬프,1. 성함을 입력해 주세요,2. 성별은 무엇인가요?,3. 생년월일 8자리를 적어주세요 (양력),4. 태어나신 시간은?,상담받고 싶은 내용을 자유롭게 적어주세요',
    'Timestamp,What is your name?,Your gender,Please enter your date of birth (solar),Time of birth,Comments',
    '이용일시,예약자,성별,양력 생년월일,출생시간,요청사항',
  ])('%s', async (header) => {
    const reading = await read([header, '2024. 6. 2 오후 2:11:05,성춘향,여,19870715,10:00,이직']);
    expect(reading.clients).toMatchObject([{ name: '성춘향', standingNote: '' }]);
    expect(births(reading)).toEqual(['1987-07-15 10:00']);
    expect(visits(reading)).toEqual([['2024-06-02 14:11 이직']]);
  });

  test('never gives a date of business for the birth', async () => {
    const reading = await read([
      '등록일,입금 날짜,이름,성별,양/음,언제',
      '2024-06-02,2024-06-03,성춘향,여,양,1987-07-15',
    ]);
    expect(births(reading)).toEqual(['1987-07-15']);
  });

  test('nor a timestamp under a header that is not known', async () => {
    const reading = await read(['Zeit,Datum,이름,성별,양/음,Geburt', '2024-06-02 14:11:05,,성춘향,여,양,1987-07-15']);
    expect(births(reading)).toEqual(['1987-07-15']);
  });

  test("keeps the client's question with the visit, before a column of remarks", async () => {
    const reading = await read([`타임스탬프,${HEADER},비고,궁금한 점`, `2024-06-02,${CHUNHYANG},입금,이직`]);
    expect(visits(reading)).toEqual([['2024-06-02 이직']]);
  });

  test('dates a booking by its use, not by its request', async () => {
    const reading = await read([
      '신청일시,예약자,이용일시,성별,양력 생일',
      '2024-06-01 09:00,성춘향,24. 6. 9.(일) 오후 2:00~3:00,여,870715',
    ]);
    expect(visits(reading)).toEqual([['2024-06-09 14:00']]);
    expect(reading.clients[0].standingNote).toBe('신청일시: 2024-06-01 09:00');
  });
});

describe('two people in a row', () => {
  test.each([
    ['이름,성별,양력,배우자 이름,배우자 성별,배우자 양력 생일,배우자 생시', '성춘향,여,870715,이몽룡,남,850301,05:12'],
    ['이름,성별,양력,이름,성별,양력,시간', '성춘향,여,870715,이몽룡,남,850301,05:12'],
    ['이름,이름,성별,성별,양력,양력,시간,시간', '성춘향,이몽룡,여,남,870715,850301,,05:12'],
    ['이름1,이름2,성별1,성별2,양력1,양력2,생시2', '성춘향,이몽룡,여,남,870715,850301,05:12'],
    ['신부,신부 양력 생일,신랑,신랑 양력 생일,생시(신랑)', '성춘향,870715,이몽룡,850301,05:12'],
    ['이름,성별,양력,상대방,성별,양력,몇 시쯤', '성춘향,여,870715,이몽룡,남,850301,05:12'],
    ['본인,,,배우자 정보\n이름,성별,양력,이름,성별,양력,시간', '성춘향,여,870715,이몽룡,남,850301,05:12'],
  ])('%j', async (header, row) => {
    const reading = await read([header, row, row]);
    expect(causes(reading)).toEqual([]);
    expect(reading.clients.map(({ name, gender }) => name + gender)).toEqual(['성춘향F', '이몽룡M']);
    expect(births(reading)).toEqual(['1987-07-15', '1985-03-01 05:12']);
    expect(reading.groups).toMatchObject([{ name: '성춘향 · 이몽룡', members: [{ relation: 'self' }, {}] }]);
  });

  test('a partner without a name or a birth stays in the standing note', async () => {
    const nameless = await read(['이름,성별,양력,배우자 생년월일,배우자 생시', '성춘향,여,870715,850301,05:12']);
    expect(births(nameless)).toEqual(['1987-07-15']);
    expect(nameless.clients[0].standingNote).toBe('배우자 생년월일: 850301\n배우자 생시: 05:12');
    const unborn = await read(['이름,성별,양력,남편,남편 생일,남편 연락처', '성춘향,여,870715,이몽룡,,010-0000-1111']);
    expect(unborn.clients).toMatchObject([{ phone: '', standingNote: '남편: 이몽룡\n남편 연락처: 010-0000-1111' }]);
  });

  test('are corrected each alone, and left out as one row', async () => {
    const file = await openSpreadsheet(utf8('이름,성별,양력,이름,성별,양력\n성춘향,여,870231,이몽룡,남,850231'));
    const { problems } = await readOpened(file, { today: TODAY });
    const corrections = withCorrection(new Map(), [problems[1]], { solarDate: '850301' });
    const corrected = await readOpened(file, { today: TODAY, corrections });
    expect(corrected.clients).toMatchObject([{ name: '이몽룡', solarBirthDate: '1985-03-01' }]);
    expect(corrected.problems).toHaveLength(1);
    const saved = await openSpreadsheet(await writeProblems(problems, 'ko', () => 'why', unpaced));
    expect(saved.tables.map(({ rows }) => rows.length)).toEqual([1]);
  });

  test("a column can be given to the other's", async () => {
    const file = await openSpreadsheet(utf8('이름,성별,양력,이름,성별,양력,시간\n가,여,870715,나,남,850301,05:12'));
    const tables = withMeaning(file.tables, file.tables[0].columns, 6, 'birthTime', 0);
    expect(births(await readOpened({ ...file, tables }, { today: TODAY }))).toEqual(['1987-07-15 05:12', '1985-03-01']);
  });
});

describe('시간 beside 상담일', () => {
  const file = (...times) => [
    '이름,성별,양력생일,상담일,시간',
    ...times.map((time, at) => `손님${at},여,1987-07-15,2026-03-02,${time}`),
  ];

  test('is the birth time if it has a named hour or 모름, however far down', async () => {
    expect(births(await read(file('14:00', '인시')))).toEqual(['1987-07-15 14:00', '1987-07-15 2']);
    expect(births(await read(file(...Array(60).fill('14:00'), '모름')))[0]).toBe('1987-07-15 14:00');
  });

  test('is asked about if it has clock times alone', async () => {
    expect(causes(await read(file('14:00', '')))).toEqual(['2 eitherTime timeColumn']);
    const birth = await read(file('14:00'), { answers: { timeColumn: 'birthTime' } });
    expect([births(birth), visits(birth)]).toEqual([['1987-07-15 14:00'], [['2026-03-02']]]);
    const visit = await read(file('14:00'), { answers: { timeColumn: 'visitTime' } });
    expect([births(visit), visits(visit)]).toEqual([['1987-07-15'], [['2026-03-02 14:00']]]);
    expect(visit.questions).toEqual({ timeColumn: 1 });
  });

  test("is the visit's where the birth has its own", async () => {
    const reading = await read(['상담일,시간,이름,성별,양력,시간', '2026-03-02,14:00,성춘향,여,870715,10:00']);
    expect([births(reading), visits(reading)]).toEqual([['1987-07-15 10:00'], [['2026-03-02 14:00']]]);
  });
});

test('a date that hides its year is no birth, unless a column has the year, and is still a visit', async () => {
  // 46218 is 2026-07-15.
  const hidden = { t: 'n', v: 46218, z: 'mm"월" dd"일"' };
  const sheet = (year) => ({
    명부: [
      ['이름', '성별', '양/음', '생년', '생일', '상담일'],
      ['성춘향', '여', '양', year, hidden, hidden],
    ],
  });
  expect(causes(await read(workbook(sheet(''))))).toEqual(['2 birthDate noYear']);
  const reading = await read(workbook(sheet(1987)));
  expect([births(reading), visits(reading)]).toEqual([['1987-07-15'], [['2026-07-15']]]);
});

test('dates that lost their format count from 1904 in such a workbook, and a visit that could be typed is doubtful', async () => {
  // From 1904, 30511 is 1987-07-15 and 18342 is 1954-03-21.
  const rows = [30511, 18342, 35377].map((serial, at) => [`손님${at}`, '여', '양', serial]);
  const reading = await read(workbook({ 명부: [HEADER.split(','), ...rows] }, { date1904: true }));
  expect(births(reading)).toEqual(['1987-07-15', '1954-03-21', '2000-11-09']);
  const visited = await read([`${HEADER},상담일`, `${CHUNHYANG},41222`, `${CHUNHYANG},43904`]);
  expect(visited.clients).toMatchObject([{ standingNote: '상담일: 41222', sessions: [{ date: '2020-03-14' }] }]);
});

test('a birthplace is corrected on rows with the same text, and on no other', async () => {
  const places = ['광주', '광주', '광주 어딘가 Paris', '경기 광주'];
  const file = await openSpreadsheet(
    utf8([`${HEADER},출생지`, ...places.map((place, at) => `손님${at},여,양,870715,,${place}`)].join('\n')),
  );
  const shared = shareProblems((await readOpened(file, { today: TODAY })).problems);
  expect(shared.map(({ problems }) => problems.map(({ row }) => row))).toEqual([[2, 3], [4]]);
  const corrections = withCorrection(new Map(), shared[0].problems, { place: '부산' });
  const { clients, problems } = await readOpened(file, { today: TODAY, corrections });
  expect(clients.map(({ place }) => place.placeId === 'busan')).toEqual([true, true, false]);
  expect(problems.map(({ row }) => row)).toEqual([4]);
});

test('under 음력 a dash is no beside a tick, lunar beside a plus, and asked about among words', async () => {
  // Lunar 1987-06-20 is solar 1987-07-15.
  const file = (header, ...marks) => [
    `이름,성별,${header},생년월일`,
    ...marks.map((mark, at) => `손님${at},여,${mark},1987-06-20`),
  ];
  expect(births(await read(file('음력', '-', '-', 'O')))).toEqual(['1987-06-20', '1987-06-20', '1987-07-15']);
  expect(births(await read(file('음력', '-', '음')))).toEqual(['1987-06-20', '1987-07-15']);
  expect(births(await read(file('음양', '-', '+')))).toEqual(['1987-07-15', '1987-06-20']);
  expect(causes(await read(file('양/음', '양', '음', '-')))).toEqual(['4 calendar calendar']);
});

describe('visits', () => {
  test.each([
    ['첫 상담일,최근 상담일,상담내용', '2020-03-14,2020-05-20,둘', ['2020-03-14', '2020-05-20 둘']],
    ['첫 상담일,최근 상담일,상담내용', '2020-03-14,2020-03-14,둘', ['2020-03-14 둘']],
    ['상담일,상담내용', '"2020.3.14, 5.20",둘', ['2020-03-14', '2020-05-20 둘']],
    ['상담일,상담내용', '"2020.12.14, 1.20, 2022.2.1",셋', ['2020-12-14', '2021-01-20', '2022-02-01 셋']],
    ['상담일,상담내용', '2020.3.14 5.20,둘', ['2020-03-14 둘\n상담일: 2020.3.14 5.20']],
    ['상담일,상담내용', '"Mar 14, 2020",하나', ['2020-03-14 하나']],
    ['상담일,내용,상담일,내용', '2020-03-14,하나,2020-05-20,둘', ['2020-03-14 하나', '2020-05-20 둘']],
    ['내용,상담일,내용,상담일', '하나,2020-03-14,둘,2020-05-20', ['2020-03-14 하나', '2020-05-20 둘']],
    ['상담일1,상담일2,내용1,내용2', '2020-03-14,2020-05-20,하나,둘', ['2020-03-14 하나', '2020-05-20 둘']],
    ['1차,1차 장소,2차,2차 장소', '2020-03-14,전화,2020-05-20,', ['2020-03-14 1차 장소: 전화', '2020-05-20']],
    ['상담일,시간,상담일,시간', '2020-03-14,14:00,2020-05-20,15:00', ['2020-03-14 14:00', '2020-05-20 15:00']],
  ])('%s: %s', async (header, cells, wanted) => {
    const reading = await read([`${HEADER},${header}`, `${CHUNHYANG},${cells}`]);
    expect(visits(reading)).toEqual([wanted]);
    expect(reading.clients).toMatchObject([{ birthTime: '10:00', standingNote: '' }]);
  });

  test('a doubtful date and an unknown birthplace keep their text, and are counted', async () => {
    const reading = await read([
      `${HEADER},출생지,상담일,상담내용,2024 신년운세`,
      `${CHUNHYANG},모름,2018년 봄,이사,좋음`,
      `${CHUNHYANG},모름,2018년 봄,궁합,`,
    ]);
    expect(reading.keptAsText).toEqual({ visitDates: 2, places: 1 });
    expect(reading.clients).toMatchObject([
      {
        place: null,
        sessions: [],
        standingNote:
          '상담일: 2018년 봄\n상담내용: 이사\n출생지: 모름\n[2024 신년운세]: 좋음\n상담일: 2018년 봄\n상담내용: 궁합',
      },
    ]);
  });

  test('a date that waits on a question keeps nobody out', async () => {
    const file = [`${HEADER},상담일`, `${CHUNHYANG},03/04/2020`];
    expect(await read(file)).toMatchObject({
      clients: [{ standingNote: '상담일: 03/04/2020' }],
      questions: { dateOrder: 1 },
      keptAsText: { visitDates: 1 },
    });
    expect(visits(await read(file, { answers: { dateOrder: 'dayFirst' } }))).toEqual([['2020-04-03']]);
  });

  test('a column that varies goes with its visit, and does not change which visit it is', async () => {
    const lines = [
      `${HEADER},상담일,상담내용,방식,직업,상담료`,
      `${CHUNHYANG},2020-03-14,하나,전화,약사,50000`,
      `${CHUNHYANG},2020-05-20,둘,대면,약사,50000`,
    ];
    const [whole, begun] = [await read(lines), await read(lines.slice(0, 2))];
    expect(visits(whole)).toEqual([
      ['2020-03-14 하나\n방식: 전화\n상담료: 50000', '2020-05-20 둘\n방식: 대면\n상담료: 50000'],
    ]);
    expect(whole.clients[0].standingNote).toBe('직업: 약사');
    const idOf = ({ clients }) => sessionIdOf('0d5e1c0a-7f0e-4f6b-9a51-3c2f7d1e8b44', clients[0].sessions[0]);
    expect(idOf(whole)).toBe(idOf(begun));
  });

  test('a follow-up is open in the future and while it is fresh, and done once long past or come to', async () => {
    const done = async (...rows) =>
      (await read([`${HEADER},상담일,재상담일`, ...rows.map((row) => `${CHUNHYANG},${row}`)])).clients[0].sessions[0]
        .followUpDone;
    expect(await done('2026-01-01,2027-03-01', '2026-06-01,')).toBe(false);
    expect(await done('2026-01-01,2026-12-28')).toBe(false);
    expect(await done('2026-01-01,2026-12-28', '2027-02-01,')).toBe(false);
    expect(await done('2026-01-01,2026-12-28', '2026-12-29,')).toBe(true);
    expect(await done('2018-01-01,2018-06-01')).toBe(true);
  });
});

describe('a row that continues another', () => {
  const header = `${HEADER},상담일,상담내용`;

  test('has no birth, or ditto marks, and a stranger is not one', async () => {
    const reading = await read([
      header,
      `${CHUNHYANG},2020-01-01,하나`,
      ',,,,,2020-01-02,둘',
      '〃,〃,〃,〃,〃,2020-01-03,셋',
      '성춘향,,,,,〃,넷',
      ',남,,,,2020-01-05,남의 것',
      ',,,,,2020-01-06,그의 것',
    ]);
    expect(visits(reading)).toEqual([['2020-01-01 하나', '2020-01-02 둘', '2020-01-03 셋', '2020-01-03 넷']]);
    expect(causes(reading)).toEqual(['6 name missing', '7 name missing']);
  });

  test('is left out and corrected with it, and never goes to the client before', async () => {
    const reading = await read([header, `${CHUNHYANG},,`, '심청,여,양,870231,,2020-01-01,', ',,,,,2020-01-02,둘']);
    expect(visits(reading)).toEqual([[]]);
    expect(shareProblems(reading.problems)).toMatchObject([{ onePerson: true, problems: [{ row: 3 }, { row: 4 }] }]);
  });
});

test('an hour that was made exact is one person, unless two fit', async () => {
  const times = async (...each) => births(await read([HEADER, ...each.map((time) => `가,여,양,870715,${time}`)]));
  expect(await times('', '미시', '14:30')).toEqual(['1987-07-15 14:30']);
  expect(await times('인시', '14:30')).toEqual(['1987-07-15 2', '1987-07-15 14:30']);
  expect(await times('조자시', '23:40')).toEqual(['1987-07-15 0', '1987-07-15 23:40']);
  expect(await times('14:10', '14:30', '미시')).toHaveLength(3);
});

describe('worksheets', () => {
  const clients = table(
    `번호,${HEADER},연락처`,
    '1,가,여,양,870715,,',
    '2,나,여,양,900505,,01000001111',
    '3,나,여,양,950505,,',
  );

  test('of clients and of visits are read, and the others are left', async () => {
    const file = await openSpreadsheet(
      workbook({
        기록: table('고객번호,날짜,내용,방식', '3,2020-01-01,하나,전화', ',2020-01-02,둘,', '9,2020-01-03,셋,'),
        요금: table('종류,금액', '궁합,50000'),
        고객: clients,
      }),
    );
    expect(file.used).toEqual([0, 2]);
    const reading = await readOpened(file, { today: TODAY });
    expect(visits(reading)).toEqual([[], [], ['2020-01-01 하나\n방식: 전화', '2020-01-02 둘']]);
    expect(causes(reading)).toEqual(['4 name noClient']);
  });

  test('a number that only counts the visits joins nobody, and a namesake is never guessed', async () => {
    const log = table(
      '번호,이름,연락처,상담일',
      '1,나,010-0000-1111,2020-01-01',
      '2,가,,2020-01-02',
      '3,나,,2020-01-03',
    );
    const reading = await read(workbook({ 고객: clients, 기록: log }));
    expect(visits(reading)).toEqual([['2020-01-02'], ['2020-01-01'], []]);
    expect(causes(reading)).toEqual(['4 name whichClient']);
  });

  test('the visits of a client who could not be read go to no namesake', async () => {
    const list = table(HEADER, '나,여,양,900505,', '나,여,양,950231,');
    const reading = await read(workbook({ 고객: list, 기록: table('이름,상담일', '나,2020-01-01') }));
    expect(visits(reading)).toEqual([[]]);
  });

  test("named for a year give it to a visit's month and day, and are changed together", async () => {
    const year = (day) => table(`${HEADER},별명,상담일`, `${CHUNHYANG},향이,${day}`);
    const file = await openSpreadsheet(workbook({ '2019년': year('3/14'), '2020년': year('5월 20일') }));
    const tables = withMeaning(file.tables, file.tables[0].columns, 5, 'name');
    const reading = await readOpened({ ...file, tables }, { today: TODAY });
    expect(reading.clients).toMatchObject([{ name: '향이' }]);
    expect(visits(reading)).toEqual([['2019-03-14', '2020-05-20']]);
  });
});

test('a calendar that is only remarked on counts, also in the rows below, where the birth does not give its own', async () => {
  // Lunar 1987-06-10 is solar 1987-07-05, and 1987-08-04 in the leap month. That year has no leap fifth month.
  const born = async (...rows) =>
    births(
      await read(['이름,성별,양/음,생년월일,비고', ...rows.map((row) => `성춘향,여,${row}`)], {
        answers: { calendar: 'solar' },
      }),
    );
  expect(await born('음,1987-06-10,윤달', '음,1987-06-10,')).toEqual(['1987-08-04']);
  expect(await born(',1987-06-10,"단골, 음력 윤달생"')).toEqual(['1987-08-04']);
  expect(await born(',1987-06-10,음력')).toEqual(['1987-07-05']);
  expect(await born('음,1987-05-10,윤달')).toEqual(['1987-06-06']);
  expect(await born('음,1987-06-10,윤달에 이장')).toEqual(['1987-07-05']);
  expect(await born(',1987-06-10,어머니는 음력')).toEqual(['1987-06-10']);
  expect(await born('양,1987-06-10,윤달')).toEqual(['1987-06-10']);
});

test("dated lines of the practitioner's notes stay lines of their own, and any others are labelled", async () => {
  const { clients } = await read([
    `${HEADER},상담내용,비고,가입,24년 신수`,
    `${CHUNHYANG},"신수\n2026년 이직운은?","2019 결혼\n2021.5 수술",2020.3.1,"좋음\n- 2024.5 조심"`,
  ]);
  expect(clients[0].standingNote.split('\n')).toEqual([
    ...['상담내용: 신수', '상담내용: 2026년 이직운은?'],
    ...['비고:', '2019 결혼', '2021.5 수술'],
    ...['가입: 2020.3.1', '[24년 신수]: 좋음', '[24년 신수]: - 2024.5 조심'],
  ]);
});

test('in a diary, a name without a birth is the one client of that name coming back', async () => {
  const reading = await read([
    `상담일,${HEADER.replace('시간', '생시')},연락처,내용`,
    '2024-01-01,성춘향,,,,,,하나',
    '2024-01-02,이몽룡,남,양,1985-03-01,,,몽룡',
    `2024-01-03,${CHUNHYANG},010-0000-1111,둘`,
    '2024-01-04,이몽룡,남,양,1990-03-01,,,다른 몽룡',
    '2024-01-05,성춘향,여,,,,,셋',
    '2024-01-06,,,,,,,넷',
    '2024-01-07,이몽룡,,,,,,어느 몽룡',
    '2024-01-08,성춘향,,,,,010-0000-2222,다른 춘향',
    '2024-01-09,월매,여,,,,,처음',
  ]);
  expect(visits(reading)[1].sort()).toEqual(['2024-01-01 하나', '2024-01-03 둘', '2024-01-05 셋', '2024-01-06 넷']);
  expect(causes(reading)).toEqual(['8 name whichClient', '9 birthDate missing', '10 birthDate missing']);
});

test("a visit without a year takes its worksheet's, also where Excel added a later one unseen", async () => {
  const dated = async (name, date) =>
    visits(
      await read(
        workbook({
          [name]: [
            [...HEADER.split(','), '내용', '상담일'],
            [...CHUNHYANG.split(','), '', date],
          ],
        }),
      ),
    )[0];
  // 46218 is 2026-07-15.
  const hidden = { t: 'n', v: 46218, z: 'mm"월" dd"일"' };
  expect(await dated('2019', hidden)).toEqual(['2019-07-15']);
  expect(await dated('2027 신년', hidden)).toEqual(['2026-07-15']);
  expect(await dated('2024년 3월', '3월 5일(화)')).toEqual(['2024-03-05']);
  expect(await dated('24년', '3/5')).toEqual(['2024-03-05']);
  expect(await dated('2019-2024', '3/5')).toEqual([]);
});

test('a worksheet of husbands and wives needs no gender, and is read beside the list', async () => {
  const couples = table('남편,남편 양력 생일,아내,아내 양력 생일', '온달,700101,평강,720202');
  const { clients } = await read(workbook({ 명부: table(HEADER, CHUNHYANG), 궁합: couples }));
  expect(clients.map(({ name, gender }) => name + gender)).toEqual(['성춘향F', '온달M', '평강F']);
});
