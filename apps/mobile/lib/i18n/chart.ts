import { both } from './table';

export const chart = {
  title: both('명식', 'Chart'),
  unknown: both('모름', 'unknown'),
  timeUnknown: both('시간 모름', 'time unknown'),
  solar: both('양력', 'Solar'),
  lunar: both('음력', 'Lunar'),
  leap: both('윤달', 'leap'),
  genders: both({ M: '남', F: '여' }, { M: 'Male', F: 'Female' }),
  age: both(
    (years: number) => `만\u00a0${years}세`,
    (years) => `age\u00a0${years}`,
  ),
  ages: both(
    (international: number, korean: number) => `만 ${international}세 · 세는나이 ${korean}세`,
    (international, korean) => `International age ${international} · Korean age ${korean}`,
  ),
  trueSolarTime: both('진태양시', 'True solar time'),
  dayBefore: both(
    (time: string) => `전날 ${time}`,
    (time) => `${time} the day before`,
  ),
  dayAfter: both(
    (time: string) => `다음 날 ${time}`,
    (time) => `${time} the next day`,
  ),
  daylightSavingApplied: both('서머타임 반영', 'Daylight saving removed'),
  namedAsGiven: both('시진 기준, 보정 없음', 'named hour, not corrected'),
  hiddenStems: both('지장간', 'Hidden stems'),
  void: both('공망', 'Void'),
  relations: both('합충형파해', 'Relations in the chart'),
  noRelations: both('해당하는 합·충·형·파·해가 없습니다.', 'None of the listed relations occurs.'),
  monthUncertain: both('월주 불확실', 'month pillar uncertain'),
  yearUncertain: both(
    '연주와 대운 방향도 불확실합니다.',
    'The year pillar and the direction of luck are uncertain too.',
  ),
  termAt: both(
    (term: string, clock: string) => `${term} 절입 ${clock}`,
    (term, clock) => `${term} begins ${clock}`,
  ),
  sides: both({ before: '절입 전', after: '절입 후' }, { before: 'Before the term', after: 'After the term' }),
  skippedTime: both(
    '시계를 앞당기면서 건너뛴 시각입니다. 바꾸기 전의 시계로 읽었습니다.',
    'The clocks skipped this time. It is read on the clock as it was before the change.',
  ),
  repeatedTime: both(
    {
      first: '두 번 있었던 시각입니다. 시계를 되돌리기 전으로 읽었습니다.',
      second: '두 번 있었던 시각입니다. 시계를 되돌린 뒤로 읽었습니다.',
    },
    {
      first: 'This time occurred twice. It is read as the first, before the clocks went back.',
      second: 'This time occurred twice. It is read as the second, after the clocks went back.',
    },
  ),
  nearHour: both(
    (clock: string) => `시주가 바뀌는 ${clock}에서 2분 이내입니다.`,
    (clock) => `Within two minutes of ${clock}, when the hour pillar changes.`,
  ),
  nearMidnight: both(
    (clock: string) => `일주가 바뀌는 ${clock}에서 2분 이내입니다.`,
    (clock) => `Within two minutes of ${clock}, when the day pillar changes.`,
  ),
  cannotCalculate: both(
    '이 버전은 이 출생지의 시간대를 모릅니다. 저장된 명식만 보여 드립니다. 대운을 보려면 앱을 업데이트하세요.',
    "This version does not know this birthplace's time zone, so it shows the stored pillars alone. Update the app to see luck.",
  ),
  call: both(
    (number: string) => `${number} 전화 걸기`,
    (number) => `Call ${number}`,
  ),
  cannotCall: both('이 기기에서는 전화를 걸 수 없습니다', 'This device cannot make calls'),
  nearTerm: both(
    (term: string, clock: string) => `${term} 절입(${clock})에서 2분 이내입니다.`,
    (term, clock) => `Within two minutes of ${term} (${clock}), when the month pillar changes.`,
  ),
  luck: both('대운', 'Major luck cycles'),
  years: both('세운', 'Annual pillars'),
  months: both(
    (year: number) => `${year}년 월운`,
    (year) => `Monthly pillars, ${year}`,
  ),
  directions: both({ forward: '순행', backward: '역행' }, { forward: 'Forward', backward: 'Backward' }),
  startingAge: both(
    (age: number) => `대운수 ${age}`,
    (age) => `starting age ${age}`,
  ),
  exactAge: both(
    (years: number, months: number) => `만 ${years}세${months ? ` ${months}개월` : ''}`,
    (years, months) => `age ${years}${months ? ` y ${months} mo` : ''}`,
  ),
  cycleStart: both(
    (pillar: string, date: string, age: string, approximate: boolean) =>
      `${pillar} 대운 · ${date}${approximate ? ' 무렵' : ''}부터 (${age})`,
    (pillar, date, age, approximate) => `${pillar} cycle · from ${approximate ? 'about ' : ''}${date} (${age})`,
  ),
  beforeFirstCycle: both(
    (date: string) => `첫 대운(${date}) 이전`,
    (date) => `Before the first cycle (${date})`,
  ),
  lastVisit: both(
    (date: string) => `최근 상담 ${date}`,
    (date) => `Last visit ${date}`,
  ),
  current: both('현재', 'current'),
};
