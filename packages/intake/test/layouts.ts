// One practice, laid out in each of the ways that ledgers are kept.
import { utils, write } from '@e965/xlsx';
import fc from 'fast-check';

const NAMED_HOURS = '축인묘진사오미신유술해';
const twoDigits = (number) => String(number).padStart(2, '0');
const day = (min, max) =>
  fc
    .tuple(fc.integer({ min, max }), fc.integer({ min: 1, max: 12 }), fc.integer({ min: 1, max: 28 }))
    .map((parts) => parts.map(twoDigits).join('-'));

const person = fc.record({
  // Few names, so that there are namesakes.
  name: fc.constantFrom('성춘향', '이몽룡', '심청', '홍길동'),
  gender: fc.constantFrom('M', 'F'),
  solarBirthDate: day(1940, 2009),
  // The middle of a named hour, so that the name is the same by any school.
  hour: fc.option(fc.integer({ min: 1, max: 11 })),
  visits: fc.uniqueArray(
    fc.record({ date: day(2018, 2021), note: fc.constantFrom('이사', '궁합, "봄에"', '건강\n둘째 줄') }),
    { minLength: 1, maxLength: 3, selector: ({ date }) => date },
  ),
});

export const practices = fc
  .uniqueArray(person, { minLength: 2, maxLength: 5, selector: ({ solarBirthDate }) => solarBirthDate })
  .map((people) => people.map((each) => ({ ...each, birthTime: each.hour && `${twoDigits(each.hour * 2)}:30` })));

const WHO = ['이름', '성별', '양/음', '생년월일', '시간'];
const VISIT = ['상담일', '상담내용'];
const who = ({ name, gender, solarBirthDate, birthTime }) => [
  name,
  gender === 'M' ? '남' : '여',
  '양',
  solarBirthDate,
  birthTime ?? '',
];
const cells = ({ date, note }) => [date, note];
const eachVisit = (people, row) =>
  people.flatMap((each, at) => each.visits.map((visit, nth) => row(each, visit, nth, at)));
const plain = (each, visit) => [...who(each), ...cells(visit)];
const continued = (mark) => (people) => ({
  명부: [
    [...WHO, ...VISIT],
    ...eachVisit(people, (each, visit, nth) => [...who(each).map((cell) => (nth ? mark : cell)), ...cells(visit)]),
  ],
});

/** Each gives a workbook's worksheets. */
export const LAYOUTS = {
  'a row for each visit': (people) => ({ 명부: [[...WHO, ...VISIT], ...eachVisit(people, plain)] }),
  'visits on another worksheet': (people) => ({
    기록: [
      ['번호', '이름', ...VISIT],
      ...eachVisit(people, (each, visit, _, at) => [at + 1, each.name, ...cells(visit)]).reverse(),
    ],
    고객: [['번호', ...WHO], ...people.map((each, at) => [at + 1, ...who(each)])],
  }),
  'a worksheet a year': (people) =>
    Object.fromEntries(
      ['2018', '2019', '2020', '2021'].map((year) => [
        year,
        [[...WHO, ...VISIT], ...eachVisit(people, plain).filter((row) => row[5].startsWith(year))],
      ]),
    ),
  'continued rows': continued(''),
  'ditto marks': continued('〃'),
  'numbered visits': (people) => ({
    명부: [
      [...WHO, ...[1, 2, 3].flatMap((nth) => VISIT.map((header) => `${nth}차 ${header}`))],
      ...people.map((each) => [...who(each), ...each.visits.flatMap(cells)]),
    ],
  }),
  'two people in a row': (people) => ({
    명부: [
      ['본인', '', '', '', '', '배우자'],
      [...WHO, ...WHO, ...VISIT],
      ...eachVisit(people, (each, visit, _, at) => [
        ...who(each),
        ...who(people[(at + 1) % people.length]),
        ...cells(visit),
      ]),
    ],
  }),
  'questions as headers': (people) => ({
    응답: [
      [
        '타임스탬프',
        ...['성함을', '성별을', '양력/음력을', '생년월일을', '태어난 시간을', '궁금한 점을'].map(
          (what) => `${what} 적어주세요.`,
        ),
      ],
      ...eachVisit(people, (each, { date, note }) => [
        `${date.replaceAll('-', '. ')} 오후 2:11:05`,
        ...who(each),
        note,
      ]),
    ],
  }),
  'a booking service': (people) => ({
    예약: [
      ['예약자', ...WHO.slice(1, 4), '출생시간', '이용일시', '요청사항'],
      ...eachVisit(people, (each, { date, note }) => [...who(each), `${date} 14:00`, note]),
    ],
  }),
  'an hour made exact later': (people) => ({
    명부: [
      [...WHO, ...VISIT],
      ...eachVisit(people, (each, visit, nth) => {
        const time =
          each.hour && [each.birthTime, `${NAMED_HOURS[each.hour - 1]}시`, '모름'][each.visits.length - 1 - nth];
        return plain({ ...each, birthTime: time }, visit);
      }),
    ],
  }),
};

export function laidOut(layout, people) {
  const book = utils.book_new();
  for (const [name, rows] of Object.entries(LAYOUTS[layout](people))) {
    utils.book_append_sheet(book, utils.aoa_to_sheet(rows), name);
  }
  return new Uint8Array(write(book, { type: 'array', bookType: 'xlsx' }));
}
