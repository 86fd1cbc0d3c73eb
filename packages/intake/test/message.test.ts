// The messages are invented, and their readings are model-labelled.
import { expect, test } from 'bun:test';
import fc from 'fast-check';
import { LONGEST_MESSAGE, maskResidentNumbers, readMessage } from '../src/typed';
import samples from './message-samples.json';

const today = '2027-01-06';
const peopleIn = (text) => readMessage(text, { today }).people;

test('the samples give no wrong value, and nine in ten of those stated', () => {
  let [stated, found] = [0, 0];
  for (const { text, people } of samples) {
    stated += people.flatMap(Object.keys).filter((field) => field !== 'alsoLunar').length;
    peopleIn(text).forEach((got, index) => {
      const person = people[index];
      const wanted = got.date === person.alsoLunar ? { ...person, date: got.date, calendar: 'lunar' } : person;
      for (const field of ['name', 'gender', 'calendar', 'date', 'birthTime', 'namedHour', 'placeId']) {
        if (got[field] === null) continue;
        expect([text, field, got[field], got.leap]).toEqual([text, field, wanted[field], false]);
        found++;
      }
    });
  }
  expect(found / stated).toBeGreaterThan(0.9);
});

/** All that was read of a person, with each problem after a `!`. */
const summary = ({ name, gender, calendar, leap, date, birthTime, namedHour, placeId, phone, problems }) =>
  [name, gender, leap ? 'leap' : calendar, date, birthTime ?? namedHour, placeId, phone]
    .filter((value) => value !== null)
    .concat(problems.map(({ problem }) => `!${problem.code ?? problem}`))
    .join(' ');

test.each([
  [
    '김나래 소개로 연락드려요\n저는 1988년 11월 3일 새벽 2시 10분에 대구에서 태어났고 양력이에요',
    'solar 1988-11-03 02:10 daegu',
  ],
  [
    '박도윤/남/1992.04.09/양/오후 11:45/경기도 광주/010-0000-2231',
    '박도윤 M solar 1992-04-09 23:45 gwangju-gyeonggi 010-0000-2231',
  ],
  [
    '이름: 최가온\n생년월일: 1979년 윤6월 3일\n시간: 술시말\n출생지: 가나다라시',
    '최가온 leap 1979-06-03 10 !unknownPlace',
  ],
  [
    '2. 생일 (예: 1990.01.01) : 2001.12.24\n3. 양/음 : 음\n4. 시간 : 인시(추정)\n5. 희망 상담일 : 2027.1.2 14:00',
    'lunar 2001-12-24 2',
  ],
  [
    '신랑 정우진 91.2.14 양 08:30 부산\n신부 오세린 93.10.1 음 모름 광주',
    '정우진 M solar 1991-02-14 08:30 busan; 오세린 F lunar 1993-10-01 !whichPlace',
  ],
  ['음 1980.5.5 (양 6.17) 寅(03:30~05:30) 남 서태호', '서태호 M lunar 1980-05-05 2'],
  ['음 1980.5.5 (양 6.18) 인시초 남', 'M lunar 1980-05-05 2 !twoDates'],
  ['2015년 10월 3일에 결혼했고 저는 85년 3월 2일 아침 7시생 여자예요', 'F 1985-03-02 07:00'],
  ['85년 3월 2일 여자예요. 남편은 저녁 8시에 태어났다는데 생일은 나중에 보낼게요', 'F 1985-03-02'],
  ['윤가람 900512-2345678 낮 1시 반', '윤가람 F 1990-05-12 13:30'],
  [
    'My name is Grace Park. I was born on July 15, 1987 at 2:30 PM in San Antonio, TX. Female.',
    'Grace Park F 1987-07-15 14:30 san-antonio',
  ],
  ['여 79년 양띠 음력 3월 4일 묘시', 'F lunar 1979-03-04 3'],
  ['90년 5월 12일 여자 지난 달에 퇴사했어요', 'F 1990-05-12'],
  ['1994/08/21 23:40 남 서울 거주, 태어난 곳은 전주입니다', 'M 1994-08-21 23:40 jeonju'],
  [
    '아들 2012년 3월 5일 오전 10시 5분\n딸 2014년 9월 30일 오후 4시\n모두 양력입니다',
    'M solar 2012-03-05 10:05; F solar 2014-09-30 16:00',
  ],
  ['김솔 여 1990.3.4 양력 오전 7시', '김솔 F solar 1990-03-04 07:00'],
  ['1. 남/1988.11.3/허준\n2. 여/1990.3.4/이슬', '허준 M 1988-11-03; 이슬 F 1990-03-04'],
  ['박훈입니다\n남\n음력 1990.3.4', '박훈 M lunar 1990-03-04'],
  ['한지민(여) 양력 2001-02-04 오전 3시반 대구요.', '한지민 F solar 2001-02-04 03:30 daegu'],
  ['이름: 김민구요\n2001-02-04\n출생지: 양구요', '김민구 2001-02-04 yanggu'],
  ['이름: 박서이요\n2001-02-04\n출생지: 대구구요', '박서이 2001-02-04 daegu'],
  ['이름: 박정임\n2001-02-04 부천임', '박정임 2001-02-04 bucheon'],
  ['김솔이에요\n2001-02-04 서울이구요', '김솔 2001-02-04 seoul'],
  ['2001-02-04 부산 남구요', '2001-02-04 busan'],
  ['2001-02-04 서울 강남구요', '2001-02-04 seoul'],
  ['2001-02-04 서울 김민구', '김민구 2001-02-04 seoul'],
  ['2001-02-04 경기 광주구요', '2001-02-04 gwangju-gyeonggi'],
  ['이별 여 1990.3.4', 'F 1990-03-04'],
  ['이건 남자 1990.3.4', 'M 1990-03-04'],
  ['김솔 소개로 왔어요 여 1990.3.4', 'F 1990-03-04'],
  ['김솔님\n여 1990.3.4', 'F 1990-03-04'],
  ['1990.5.12 딸, 1992.1.7 아들', 'F 1990-05-12; M 1992-01-07'],
  [
    '엄마 음력 61년 1월 9일 해시, 아빠 음력 58년 8월 15일 자시',
    'F lunar 1961-01-09 11; M lunar 1958-08-15 !whichRatHour',
  ],
  ['양력인지 음력인지 모르겠는데 66년 4월 2일이고 밤 12시래요 남자', 'M 1966-04-02 !midnight'],
  ['호적은 75년 2월 1일이고 진짜 생일은 음력 74년 12월 3일이에요', 'lunar 1974-12-03'],
  ['음력 74년 12월 3일 여자, 호적에는 75년 2월 1일', 'F lunar 1974-12-03'],
  ['88.6.6 여 오후 2시~4시 사이', 'F 1988-06-06 !span'],
  ['90.5.12 여 새벽에 태어났대요', 'F 1990-05-12 !span'],
  ['국민 120304-04-120304 으로 110110원 보냈어요. 91년 7월 7일 남자 오시', 'M 1991-07-07 6'],
  [
    '2027년 1월 5일 화요일\n[임하늘] [오전 9:02] 제 친구 사주 좀 봐주세요\n[임하늘] [오전 9:03] 95.9.9 양 남자',
    'M solar 1995-09-09',
  ],
  [
    '김서연\n여\n양력\n1996년 2월 29일\n수원\n\n이준호\n남\n음력\n1994년 1월 5일\n모름\n인천',
    '김서연 F solar 1996-02-29 suwon; 이준호 M lunar 1994-01-05 incheon',
  ],
  ['90.5.12 오전 10시 여자\n남자 문제로 고민중이에요 남편이 88년생이에요', 'F 1990-05-12 10:00'],
  ['2020.3.2 입사\n2023.8.31 퇴사\n생일은 1993.5.6 양력 진시', 'solar 1993-05-06 4'],
  ['82년 9월 9일 양력 남자 아 잘못 보냈네요 9월 19일이에요', 'M solar 1982-09-19'],
  ['어제 보낸 90.5.12 오전 3시 아니고 오후 3시예요', '1990-05-12 15:00'],
  ['강아지가 2021년 4월 1일에 죽었어요. 제 생일은 77.7.7 입니다', '1977-07-07'],
  ['90.5.12 남 오전 3시\n엄마한테 물어보니 잘못 알았네요 새벽 5시래요', 'M 1990-05-12 05:00'],
  [
    '이몽룡 남 1990년 5월 5일 낮 12시\n이방자 남 양력 2015년 3월 2일 시간 모름',
    '이몽룡 M 1990-05-05 12:00; 이방자 M solar 2015-03-02',
  ],
  ['1983년 2월 30일 양력 남자', 'M solar 1983-02-30 !noSuchSolarDate'],
  ['92년 3월 3일 오전 3시 여자 90년 4월 4일 오후 4시 남자', 'F 1992-03-03 03:00; M 1990-04-04 16:00'],
  [
    '생년월일: 1991.1.11\n양력/음력: 음력\n윤달 여부: 아니오\n오전/오후: 오후\n시간: 3시 10분',
    'lunar 1991-01-11 15:10',
  ],
  ['저는 93년 6월 6일생이고 좋은 남자 만날 수 있을까요', '1993-06-06'],
  [
    '저희 딸(2016.8.8 양력 오전 8시 8분)이랑 저(1984.4.4 음력 모름) 봐주세요',
    'F solar 2016-08-08 08:08; lunar 1984-04-04',
  ],
  ['90년 5월 12일 양력 여자\n3시쯤 괜찮을까요?', 'F solar 1990-05-12'],
  ['남/87년 7월 15일/음력/윤달X/유시/통화', 'M lunar 1987-07-15 9'],
])('%j is %s', (text, people) => expect(peopleIn(text).map(summary).join('; ')).toBe(people));

test.each([
  ['[김서윤] [오후 3:12] 안녕하세요\n[김서윤] [오후 3:13] 92년 6월 3일 양력 여자예요', '김서윤 F solar 1992-06-03'],
  [
    '2027년 1월 5일 화요일\n[임하늘] [오전 9:02] 친구 사주요\n[임하늘] [오전 9:03] 95.9.9 양 남자',
    'M solar 1995-09-09',
  ],
  [
    '2027년 1월 5일 오후 3:12, 최유리 : 안녕하세요\n2027년 1월 5일 오후 3:13, 최유리 : 95년 10월 5일 음력 여자',
    '최유리 F lunar 1995-10-05',
  ],
  ['[오후 3:12] 안녕하세요\n[오후 3:13] 88.3.14 양력 아침 7시', 'solar 1988-03-14 07:00'],
  [
    '이름: 김민지\n사는 곳: 서울\n생년월일: 1988.3.14 양력\n태어난 곳: 포항\n질문: 취업',
    '김민지 solar 1988-03-14 pohang',
  ],
  ['▶생일: 1999.02.11 양력\n▶출생지: 포항\n▶상담 내용: 취업', 'solar 1999-02-11 pohang'],
  ['90년 5월 12일 양력 여자\n3시쯤 괜찮을까요?', 'F solar 1990-05-12'],
  ['홍길동\n900101\n1430\n남', '홍길동 M 1990-01-01 14:30'],
])('%j is %s, also once a one-line field has turned its line breaks into spaces', (text, people) => {
  for (const lineBreak of ['\n', ' ', '  ']) {
    expect(peopleIn(text.replaceAll('\n', lineBreak)).map(summary).join('; ')).toBe(people);
  }
});

test.each([
  ...['3시', '3시 20분', '세시 반', '3:20', '10시', '11시쯤', '12시 5분'].map((time) => [time, '!whichHalf']),
  ['03시', '03:00'],
  ['0시 20분', '00:20'],
  ['15시', '15:00'],
  ['10:41', '10:41'],
  ['10시 41분', '10:41'],
  ['3:20pm', '15:20'],
  ['3시 (오후)', '15:00'],
  ['미시 2시 10분', '14:10'],
])('the half of the day is never guessed: %s is %s', (time, read) => {
  expect(peopleIn(`91년 5월 6일 ${time}`).map(summary)).toEqual([`1991-05-06 ${read}`]);
});

test('a twin born after one at 오후 10시 is not born in the morning', () => {
  expect(peopleIn('2022년 9월 7일생 쌍둥이입니다. 형은 오후 10시 41분, 동생은 10시 43분이에요.').map(summary)).toEqual([
    '2022-09-07 22:41',
    '2022-09-07 !whichHalf',
  ]);
});

test.each([
  ['본인 84.9.9\n남편 83.7.21\n큰딸 2015.4.2\n친정 엄마 58.1.3\n제 동생 88.2.2', 'self spouse child parent sibling'],
  ['강서연 84.9.9\n남편 동생 86.7.21\n시어머니 55.4.2\n전 남편 80.1.3\n남자친구 82.2.2', ' other other other other'],
])('in %j the relations are %s', (text, relations) => {
  expect(
    peopleIn(text)
      .map(({ relation }) => relation)
      .join(' '),
  ).toBe(relations);
});

test('spans are offsets into the text as given, whatever its characters', () => {
  const text = '😊… 정다은 여 양력 １９８７．７．１５ 오후 3시 목포 010-0000-1234';
  const [{ spans }] = peopleIn(text);
  expect(Object.values(spans).map(({ start, end }) => text.slice(start, end))).toEqual([
    '정다은',
    '여',
    '양력',
    '１９８７．７．１５',
    '오후 3시',
    '목포',
    '010-0000-1234',
  ]);
});

test.each([
  ['900512-2345678', '900512-2******'],
  ['1.900512 - 2345678이요', '1.900512 - 2******이요'],
  ['9005122345678', '9005122******'],
  ['19900512 2345678', '19900512 2******'],
  ['９００５１２－２３４５６７８', '９００５１２－２******'],
  ['900512 1430 010-0000-1234', '900512 1430 010-0000-1234'],
])('%s is masked as %s', (text, masked) => {
  expect(maskResidentNumbers(text)).toBe(masked);
  expect(JSON.stringify(peopleIn(text))).not.toContain('345678');
});

test('a long message is refused, and the longest allowed is read whatever it repeats', () => {
  expect(readMessage('90.5.12 '.repeat(200_000), { today })).toEqual({ people: [], problem: 'tooLong' });
  for (const unit of ['1', '1 ', '가', ' ', '양', '(', '1시 ', '가나 ', 'a ', '음/', '1년 ', '출생지: a b ', '-']) {
    expect(peopleIn(unit.repeat(LONGEST_MESSAGE / unit.length))).toEqual([]);
  }
});

test('any mixture of the samples is read without failing, and masking changes nothing that is read', () => {
  const word = fc.constantFrom('\n', '900512-2345678', ...samples.flatMap(({ text }) => text.split(/\s/)));
  const property = fc.property(fc.array(word, { maxLength: 25, size: 'max' }), (words) => {
    const text = words.join(' ');
    const people = peopleIn(text);
    for (const { date } of people) expect(date).toMatch(/^\d{4}-\d\d-\d\d$/);
    expect(peopleIn(maskResidentNumbers(text))).toEqual(people);
  });
  fc.assert(property, { seed: 22, numRuns: 500 });
});
