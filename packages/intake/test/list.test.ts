import { describe, expect, test } from 'bun:test';
import { placeById } from '@saju/engine';
import {
  checkDayPillars,
  commonCause,
  correctableFields,
  openSpreadsheet,
  readOpened,
  shareProblems,
  withMeaning,
  writeProblems,
} from '../src';
import { births, causes, read, sample, TODAY, utf8, workbook } from './files';
import lists from './samples/expected.json';
import ledgers from './samples/ledgers/expected.json';

const HEADER = '이름,성별,양/음,생년월일,시간';
const solar = (...cells) => [HEADER, ...cells.map((cell, index) => `손님${index},여,양,${cell}`)];
const unpaced = () => {};

const expected = [
  ...Object.entries(lists),
  ...Object.entries(ledgers).map(([name, wanted]) => [`ledgers/${name}`, wanted]),
];

test.each(expected)('%s is read as its generator meant it', async (name, wanted) => {
  const { clients, problems } = await read(sample(name));
  expect(problems.map(({ row }) => row)).toEqual(wanted.problems);
  expect(clients).toHaveLength(wanted.clients.length);
  for (const { phone, sessionDates, texts, ...person } of wanted.clients) {
    const client = clients.find((each) => each.name === person.name && each.solarBirthDate === person.solarBirthDate);
    expect(client).toMatchObject(person);
    expect(client.phone.replace(/\D/g, '')).toBe(phone ?? '');
    expect(client.sessions.map(({ date }) => date).sort()).toEqual(sessionDates);
    for (const text of texts) expect(JSON.stringify(client)).toContain(text);
  }
});

test('each problem row has its cause', async () => {
  expect(causes(await read(sample('problems.csv')))).toEqual([
    '3 gender missing',
    '5 birthDate noSuchLunarDay',
    '7 birthDate noSuchLeapMonth',
    '9 birthDate dateOrder',
    '11 birthTime ratHour',
    '13 name missing',
  ]);
  const rows = [
    '가,여,양,2027-01-07,',
    '나,여,음,(양)1987-07-15,',
    '다,여,양,1987-07-15 10:00,14:00',
    '라,둘,양,870715,',
    '마,여,?,870715,',
  ];
  expect(causes(await read([HEADER, ...rows, `${'바'.repeat(41)},여,양,870715,`]))).toEqual([
    '2 birthDate future',
    '3 calendar calendarsDiffer',
    '4 birthTime twoTimes',
    '5 gender unreadable',
    '6 calendar unreadable',
    '7 name tooLong',
  ]);
});

describe('columns', () => {
  // Lunar 1987-06-20 is solar 1987-07-15, and leap 6-10 is 08-04.
  test.each([
    ['성 명,성별(남/여),생년월일(음력),태어난 시', '성춘향,女,87.6.20,사', '1987-07-15 5'],
    ['성함,건곤,음양,생년,생월,생일,생시', '성춘향,坤命,-,87,윤6월,10일,10시', '1987-08-04 10:00'],
    ['고객명,음양,구분,생년,생일', '성춘향,음녀,양력,1987,715', '1987-07-15'],
    ['이름,성별,음력,생년월일,오전/오후,시,분', '성춘향,여,O,19870620,오후,2,5', '1987-07-15 14:05'],
    ['이름,성별,음력,생년월일,시,분', '성춘향,여,X,19870715,모름,0', '1987-07-15'],
    ['이름,성별,양력,음력', '성춘향,여,1987-08-04,1987-06-10', '1987-08-04'],
    ['이름,성별,양력,음력,윤달', '성춘향,여,,1987-06-10,Y', '1987-08-04'],
    ['성,이름,성별,날짜', '성,춘향,여,양력 1987.7.15', '1987-07-15'],
    ['손님 성함은,어느 쪽,무슨 달력,언제,몇 시', '성춘향,여자,양력,1987-07-15,10:00', '1987-07-15 10:00'],
    ['', '성춘향,여,양,1987-07-15,10:00', '1987-07-15 10:00'],
    ['이름,성별,생년월일,,,양/음\n,,년,월,일', '성춘향,여,1987,7,15,양', '1987-07-15'],
  ])('%j', async (header, row, birth) => {
    const reading = await read([header, row]);
    expect(causes(reading)).toEqual([]);
    expect(reading.clients).toMatchObject([{ name: '성춘향', gender: 'F', standingNote: '' }]);
    expect(births(reading)).toEqual([birth]);
  });

  test('a solar and a lunar date that are not one day are a problem', async () => {
    expect(causes(await read(['이름,성별,양력,음력', '성춘향,여,1987-07-15,1987-06-21']))).toEqual([
      '2 lunarDate calendarsDiffer',
    ]);
  });

  test('the worksheet with a list is chosen, and a changed meaning leaves the column that had it', async () => {
    const notes = [['메모'], ['가'], ['나'], ['다']];
    const file = await openSpreadsheet(
      workbook({
        안내: notes,
        명부: [
          ['이름', '별명', '성별', '양력'],
          ['성춘향', '향이', '여', '870715'],
        ],
      }),
    );
    expect(file.used).toEqual([1]);
    const changed = { ...file, tables: withMeaning(file.tables, file.tables[1].columns, 1, 'name') };
    expect((await readOpened(changed, { today: TODAY })).clients).toMatchObject([
      { name: '향이', standingNote: '이름: 성춘향' },
    ]);
  });
});

describe('numbers', () => {
  test('have lost their leading zeros', async () => {
    expect(births(await read(solar('50314,930', '870715,45', '1205,1430', '19870715,0.395833')))).toEqual([
      '2005-03-14 09:30',
      '1987-07-15 00:45',
      '2000-12-05 14:30',
      '1987-07-15 09:30',
    ]);
  });

  test('that could be two things are problems', async () => {
    expect(causes(await read(solar('1205,930', '19870715,1430', '19870715,14')))).toEqual([
      '2 birthDate format',
      '4 birthTime hourOrMinutes',
    ]);
    expect(causes(await read(solar('31973,', '19804,', '36839,', '870715,', '31024,')))).toEqual([
      '6 birthDate serialOrDigits',
    ]);
  });

  test('are serials in a column that lost its date format', async () => {
    expect(births(await read(solar('31973,', '19804,', '31024,')))).toEqual(['1987-07-15', '1954-03-21', '1984-12-08']);
  });

  test('00:00 after every date is no time of birth', async () => {
    const dates = ['1987-07-15', '1990-05-05', '2000-01-01'];
    expect(births(await read(solar(...dates.map((date) => `${date} 00:00:00,`))))).toEqual(dates);
  });
});

describe('a question', () => {
  test('is asked where no cell says solar or lunar', async () => {
    const file = ['이름,성별,생년월일', '가,여,1987-06-20', '나,여,(양)1987-06-20'];
    expect(causes(await read(file))).toEqual(['2 calendar calendar']);
    const answered = await read(file, { answers: { calendar: 'lunar' } });
    expect(births(answered)).toEqual(['1987-07-15', '1987-06-20']);
    expect(answered.questions).toEqual({ calendar: 1 });
  });

  test('settles 자시 in every spelling', async () => {
    const file = solar('870715,자시', '870715,子', '1987.7.15 자시생,', '870715,조자시');
    expect((await read(file)).questions).toEqual({ ratHour: 3 });
    expect((await read(file, { answers: { ratHour: 12 } })).clients.map(({ namedHour }) => namedHour)).toEqual([
      12, 12, 12, 0,
    ]);
    expect((await read(file, { answers: { ratHour: 'unknown' } })).clients[0].namedHour).toBeNull();
  });

  test('settles the order of day and month, also with short years', async () => {
    expect(causes(await read(solar('1/31/24,', '11/25/23,', '12/05/24,')))).toEqual(['4 birthDate dateOrder']);
    const file = solar('03/04/1990,', '7/15/87,', '1/31/90,', '03/04/12,');
    expect(causes(await read(file))).toEqual(['2 birthDate dateOrder', '5 birthDate dateOrder']);
    expect(births(await read(file, { answers: { dateOrder: 'monthFirst' } }))).toEqual([
      '1990-03-04',
      '1987-07-15',
      '1990-01-31',
      '2012-03-04',
    ]);
  });
});

describe('rows of one person', () => {
  const header = `${HEADER},연락처,출생지,태그,상담일,주제,상담내용,재상담,소개자`;

  test('are one client, and no cell is dropped', async () => {
    const topic = '긴'.repeat(81);
    const { clients } = await read([
      header,
      '성춘향,여,양,870715,1000,1000001234,부산,"약사, C# developer",2025-03-02 14:30,이사,첫 상담,2025-06-01,월매',
      `성 춘향,여,음,870620,10:00,010-0000-9999,남원,#단골,26.1.5,${topic},둘째,봄에,월매`,
      '성춘향,여,양,870715,,,,,,궁합,날짜 없는 메모,,',
      '성춘향,여,양,870715,,,,,2026-12-01,,셋째,2027-02-01,',
      '성춘향,여,양,870715,,,,,2026-12-01,,셋째,2027-02-01,',
    ]);
    expect(clients).toMatchObject([
      {
        birthTime: '10:00',
        phone: '01000001234',
        place: { placeId: 'busan', longitude: placeById('busan').longitude },
        memo: '약사\nC# developer\n단골',
        standingNote: '소개자: 월매\n연락처: 010-0000-9999\n출생지: 남원\n주제: 궁합\n상담내용: 날짜 없는 메모',
        sessions: [
          {
            date: '2025-03-02',
            time: '14:30',
            topic: '이사',
            note: '첫 상담',
            followUp: '2025-06-01',
            followUpDone: true,
          },
          { date: '2026-01-05', time: null, topic: '', note: `둘째\n주제: ${topic}\n재상담: 봄에`, followUp: null },
          { date: '2026-12-01', followUp: '2027-02-01', followUpDone: false },
        ],
      },
    ]);
  });

  test('are told from a namesake born at another hour', async () => {
    expect(
      (await read([HEADER, '가,여,양,870715,1000', '가,여,양,870715,1400', '가,남,양,870715,1000'])).clients,
    ).toHaveLength(3);
  });
});

describe('problems', () => {
  const file = [
    `${HEADER},출생지`,
    '가,여,양,870715,,아틀란티스',
    '나,여,양,870716,,아틀란티스',
    '다,여,양,870230,,',
    '다,여,양,870230,,',
    '라,여,양,870230,,',
    '마,여,양,870715,,광주',
  ];

  test('are shared by a word or a person, and corrected together', async () => {
    const opened = await openSpreadsheet(utf8(file.join('\n')));
    const shared = shareProblems((await readOpened(opened, { today: TODAY })).problems);
    expect(shared.map(({ problems, first }) => `${problems.map(({ row }) => row)} ${first.cause.code}`)).toEqual([
      '2,3 unknownPlace',
      '4,5 date',
      '6 date',
      '7 whichPlace',
    ]);
    expect(shared.slice(0, 2).map(correctableFields)).toEqual([
      ['place'],
      ['name', 'gender', 'calendar', 'birthDate', 'birthTime'],
    ]);

    const { problems } = shared[0];
    expect(shareProblems(problems, [commonCause(problems[0])]).map(({ onePerson }) => onePerson)).toEqual([true, true]);

    const corrections = new Map(shared[0].problems.map(({ source }) => [source, { place: '부산' }]));
    const { clients } = await readOpened(opened, { today: TODAY, corrections });
    expect(clients.map(({ place }) => place.placeId)).toEqual(['busan', 'busan']);
  });

  test.each(['ko', 'en'])('are saved as a file that can be imported again (%s)', async (language) => {
    const { problems } = await read(file);
    const again = await openSpreadsheet(await writeProblems(problems, language, ({ row }) => `why ${row}`, unpaced));
    const [{ rows, columns }] = again.tables;
    expect(rows[0].cells).toEqual(['why 2', '가', '여', '양', '870715', '', '아틀란티스']);
    expect(rows).toHaveLength(6);
    expect(columns.map(({ field }) => field)).toEqual([
      'skip',
      'name',
      'gender',
      'calendar',
      'birthDate',
      'birthTime',
      'place',
    ]);
  });
});

test("the practitioner's day pillars are held against each school", async () => {
  // 1968-11-05 23:20 in Seoul is 庚辰 by true solar time, and 己卯 by mean time. 1987-07-15 is 乙丑 by any.
  const file = [
    `${HEADER},일주`,
    '가,여,양,1968-11-05,23:20,기묘일주',
    '나,여,양,870715,1000,乙丑',
    '다,여,양,870715,1000,갑자',
    '라,여,양,870715,,',
  ];
  const { clients } = await read(file);
  const check = await checkDayPillars(clients, { place: placeById('seoul'), school: null }, unpaced);
  expect(check).toMatchObject({
    given: 3,
    better: { matches: 2, school: { correction: 'longitude', ratHour: 'nextDay' } },
  });
  expect(check.differing.map(({ client }) => client.name)).toEqual(['가', '다']);
  expect(
    (await checkDayPillars(clients, { place: placeById('seoul'), school: check.better.school }, unpaced)).better,
  ).toBeUndefined();
});
