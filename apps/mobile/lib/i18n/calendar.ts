import { both, plural } from './table';

const MONTHS = 'January February March April May June July August September October November December'.split(' ');

const HOLIDAYS: [RegExp, string][] = [
  [/대체공휴일/, 'Substitute holiday'],
  [/선거/, 'Election Day'],
  [/임시공휴일/, 'Temporary holiday'],
  [/1월 1일/, 'New Year’s Day'],
  [/설날/, 'Seollal'],
  [/3.1절/, 'Independence Movement Day'],
  [/노동절/, 'Labour Day'],
  [/어린이날/, 'Children’s Day'],
  [/부처님/, 'Buddha’s Birthday'],
  [/현충일/, 'Memorial Day'],
  [/제헌절/, 'Constitution Day'],
  [/광복절/, 'Liberation Day'],
  [/추석/, 'Chuseok'],
  [/개천절/, 'National Foundation Day'],
  [/한글날/, 'Hangul Day'],
  [/기독탄신일/, 'Christmas Day'],
];

export const calendar = {
  title: both('달력', 'Calendar'),
  month: both(
    (year: number, month: number) => `${year}년 ${month}월`,
    (year, month) => `${MONTHS[month - 1]} ${year}`,
  ),
  weekdays: both([...'일월화수목금토'], 'Sun Mon Tue Wed Thu Fri Sat'.split(' ')),
  previous: both('이전 달', 'Previous month'),
  next: both('다음 달', 'Next month'),
  jump: both('연월로 이동', 'Go to a month'),
  year: both('연도', 'Year'),
  badYear: both('1900부터 2100까지 입력해 주세요.', 'Enter a year from 1900 to 2100.'),
  leap: both('윤', 'leap'),
  koreanTime: both(
    (time: string) => `${time} (한국 시각)`,
    (time) => `${time} (Korean time)`,
  ),
  /** In summer time, or while Korea kept another standard. */
  koreanTimeThen: both(
    (time: string) => `${time} (당시 한국 시계 기준)`,
    (time) => `${time} (on Korea’s clocks of the time)`,
  ),
  untilThen: both(
    (pillars: string) => `그 전까지는 ${pillars}`,
    (pillars) => `until then ${pillars}`,
  ),
  noSessions: both('이날의 상담 기록이 없습니다.', 'No sessions on this day.'),
  followUp: both('재상담', 'Follow-up'),
  more: both('더 보기', 'Show more'),
  wholeMonth: both('이달', 'This month'),
  tally: both(
    (sessions: number, followUps: number) => `상담 ${sessions}건 · 재상담 ${followUps}건`,
    (sessions, followUps) => `${plural(sessions, 'session')} · ${plural(followUps, 'follow-up')}`,
  ),
  noHolidays: both(
    {
      unrecorded: '공휴일 자료가 없는 해입니다.',
      unfetched: '공휴일은 인터넷에 연결되면 표시됩니다.',
    },
    {
      unrecorded: 'No holiday data for this year.',
      unfetched: 'Holidays will appear once you are connected.',
    },
  ),
  /** The server names holidays in Korean. */
  holiday: both(
    (name: string) => name,
    (name) => HOLIDAYS.find(([korean]) => korean.test(name))?.[1] ?? name,
  ),
};
