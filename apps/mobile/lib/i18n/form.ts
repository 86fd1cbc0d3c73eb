import type { TimeProblem, WritingProblem } from '@saju/intake/typed';
import { both } from './table';

/** Typing a date, a time or a place. */
export const entry = {
  pickDate: both('달력에서 고르기', 'Pick a date'),
  pickTime: both('시계에서 고르기', 'Pick a time'),
  dateExample: both('예: 870715', 'YYYYMMDD'),
  timeExample: both('예: 1430', 'HHMM'),
  keyboards: both({ words: '글자 자판', digits: '숫자 자판' }, { words: 'Letter keyboard', digits: 'Number keyboard' }),
  keyboardKeys: both({ words: '가', digits: '123' }, { words: 'Aa', digits: '123' }),
  dateProblems: both<Record<WritingProblem, string>>(
    {
      empty: '날짜를 입력해 주세요.',
      format: '연, 월, 일 순서로 입력해 주세요. 예: 870715, 1987-07-15',
      sevenDigits: '숫자 7자리로는 월과 일을 구분할 수 없습니다. 19870715처럼 8자리로 입력해 주세요.',
      dayMonthOrder: '어느 쪽이 월인지 알 수 없습니다. 연, 월, 일 순서로 입력해 주세요.',
      month: '월은 1부터 12까지입니다.',
      day: '그 달에 없는 날입니다.',
      noCalendar: '양력인지 음력인지 알 수 없습니다.',
      twoCalendars: '양력과 음력(윤달)이 함께 적혀 있습니다. 하나만 남겨 주세요.',
      twoDates: '함께 적힌 두 날짜가 같은 날이 아닙니다. 맞는 것 하나만 남겨 주세요.',
      yearName: '연도와 간지가 서로 맞지 않습니다.',
    },
    {
      empty: 'Enter a date.',
      format: 'Enter year, month and day, as in 870715 or 1987-07-15.',
      sevenDigits: 'Seven digits can be split in two ways. Use eight, as in 19870715.',
      dayMonthOrder: 'Either number could be the month. Enter year, month, then day.',
      month: 'The month must be 1 to 12.',
      day: 'The month has no such day.',
      noCalendar: 'It does not say whether the date is solar or lunar.',
      twoCalendars: 'It names more than one calendar. Keep one.',
      twoDates: 'Its two dates are not the same day. Keep the right one.',
      yearName: 'The year and its stem and branch do not agree.',
    },
  ),
  timeProblems: both<Record<TimeProblem, string>>(
    {
      empty: '시각을 입력해 주세요.',
      format: '1430, 14:30, 오후 2:30처럼 입력해 주세요.',
      hour: '0시부터 23시까지 입력해 주세요.',
      minute: '분은 0부터 59까지입니다.',
      midnight: '자정은 어느 날짜인지 알 수 없습니다. 새로 시작되는 날짜에 00시로 입력해 주세요.',
      whichRatHour: '자시는 하루에 두 번입니다. ‘12시진 선택’에서 0시대인지 23시대인지 골라 주세요.',
      span: '시각이 범위로 적혀 있습니다. 시각이나 시진 하나를 입력하거나, 모름으로 두세요.',
      twoHours: '서로 다른 시각이 함께 적혀 있습니다. 하나만 남겨 주세요.',
    },
    {
      empty: 'Enter a time.',
      format: 'Enter a time as in 1430, 14:30 or 2:30 PM.',
      hour: 'There is no such hour. Hours run from 0 to 23.',
      minute: 'Minutes run from 0 to 59.',
      midnight: 'Midnight could belong to either date. Enter hour 00 on the date that begins.',
      whichRatHour: 'The 子 hour comes twice a day. Choose the early (00–01) or the late one (23–24).',
      span: 'It gives a span of hours. Enter one time or named hour, or mark it unknown.',
      twoHours: 'It names two different hours. Keep one.',
    },
  ),
  noSuchDate: both(
    (date: string) => `없는 날짜입니다: ${date}`,
    (date) => `There is no date ${date}.`,
  ),
  noLeapMonth: both(
    (month: number) => `이 해에는 윤${month}월이 없습니다`,
    (month) => `This year has no leap month ${month}`,
  ),
  leapMonthIs: both(
    (year: number, month: number | null) =>
      month ? `${year}년에는 윤${month}월이 있습니다.` : `${year}년에는 윤달이 없습니다.`,
    (year, month) => (month ? `${year} has a leap month ${month}.` : `${year} has no leap month.`),
  ),
  noLunarDay: both(
    (length: number) => `음력으로 이 달은 ${length}일까지입니다.`,
    (length) => `That lunar month has ${length} days.`,
  ),
  outOfRange: both('1900-01-01부터 2100-12-31까지 입력할 수 있습니다.', 'Dates run from 1900-01-01 to 2100-12-31.'),
  twelveHour: both(
    (pm: boolean, time: string) => `${pm ? '오후' : '오전'} ${time}`,
    (pm, time) => `${time} ${pm ? 'PM' : 'AM'}`,
  ),
  findPlace: both('시·군·구, 도, 해외 도시나 주', 'City, district, state or country'),
  noPlace: both('일치하는 곳이 없습니다', 'No place matches'),
  noPlaceDetail: both(
    '같은 시간대의 가까운 도시를 고른 뒤 경도를 고쳐 주세요.',
    'Choose a nearby city in the same time zone, then adjust the longitude.',
  ),
};

export const form = {
  add: both('명식 추가', 'Add chart'),
  edit: both('명식 수정', 'Edit chart'),
  name: both('이름', 'Name'),
  nameMissing: both('이름을 입력해 주세요.', 'Enter a name.'),
  gender: both('성별', 'Gender'),
  genderMissing: both(
    '성별을 골라 주세요. 대운의 방향이 달라집니다.',
    'Choose a gender. It sets the direction of luck.',
  ),
  genderChanged: both('성별을 바꾸면 대운의 방향이 반대가 됩니다.', 'Changing the gender reverses the luck cycles.'),
  calendar: both('양력·음력', 'Calendar'),
  leapMonth: both('윤달', 'Leap month'),
  date: both('생년월일', 'Birth date'),
  alsoLeap: both(
    (year: number, month: number) => `${year}년에는 윤${month}월도 있습니다. 윤달생이면 ‘윤달’을 켜 주세요.`,
    (year, month) => `${year} also has a leap month ${month}. For that one, switch on Leap month.`,
  ),
  futureYear: both(
    (year: number) => `${year}년으로 읽었습니다. ${year + 100}년은 연도를 네 자리로 입력해 주세요.`,
    (year) => `Read as ${year}. For ${year + 100}, type all four digits of the year.`,
  ),
  future: both('아직 오지 않은 생년월일시는 저장할 수 없습니다.', 'A birth in the future cannot be saved.'),
  futureToRead: both(
    '아직 오지 않은 때입니다. 위의 명식을 누르면 저장하지 않고 볼 수 있습니다.',
    'This is still to come. Tap the chart above to read it without saving.',
  ),
  afterDate: both(
    '날짜 뒤의 글을 시각으로 읽을 수 없습니다. 고치거나 지워 주세요.',
    'What follows the date is not a time. Correct or remove it.',
  ),
  time: both('태어난 시각', 'Birth time'),
  timeMissing: both('시각을 입력하거나 ‘모름’을 켜 주세요.', 'Enter a time, or switch on Unknown.'),
  timeUnknown: both('모름', 'Unknown'),
  namedHour: both('12시진 선택', 'Named hour'),
  lateRatDay: both(
    { nextDay: '다음 날의 일주를 씁니다', sameDay: '그날의 일주를 씁니다' },
    { nextDay: 'Takes the next day’s pillar', sameDay: 'Keeps this day’s pillar' },
  ),
  whichRepeat: both(
    '이날은 시계를 되돌려 이 시각이 두 번 있었습니다.',
    'The clocks went back that day, so this time occurred twice.',
  ),
  repeats: both({ first: '첫 번째', second: '두 번째' }, { first: 'First', second: 'Second' }),
  place: both('출생지', 'Birthplace'),
  placeMissing: both('출생지를 골라 주세요.', 'Choose a birthplace.'),
  unknownPlace: both(
    '이 버전에 없는 출생지입니다. 생년월일시를 고치려면 앱을 업데이트하거나 출생지를 다시 골라 주세요.',
    'This version lacks this birthplace. To change the birth, update the app or choose another place.',
  ),
  longitude: both('경도', 'Longitude'),
  longitudeProblem: both(
    '경도는 −180부터 180까지입니다. 예: 126.98, 74.0W',
    'A longitude runs from −180 to 180, as in 126.98 or 74.0W.',
  ),
  longitudeFar: both(
    (place: string, longitude: string) =>
      `${place}(${longitude})에서 15° 넘게 떨어져 있습니다. 동·서경을 확인하거나 가까운 도시를 골라 주세요.`,
    (place, longitude) =>
      `That is over 15° from ${place} (${longitude}). Check east and west, or choose a nearer city.`,
  ),
  longitudeFarTitle: both(
    (longitude: string) => `경도가 ${longitude} 맞습니까?`,
    (longitude) => `Is the longitude ${longitude}?`,
  ),
  keepLongitude: both('이 경도로 저장', 'Save with this longitude'),
  tags: both('메모 태그', 'Memo tags'),
  tagsExample: both('예: 소개, 전화 상담', 'e.g. referral, by phone'),
  addTag: both('태그 추가', 'Add tag'),
  phone: both('전화번호 (선택)', 'Phone (optional)'),
  previewEmpty: both('생년월일을 입력하면 명식이 바로 나타납니다.', 'Enter a birth date and the chart appears here.'),
  previewAnyDate: both('2100년까지, 앞날은 연도를 네 자리로', 'Up to 2100; a future year takes four digits'),
  restored: both('입력하던 내용을 되살렸습니다.', 'What you were entering has been kept.'),
  startOver: both('처음부터 입력', 'Start over'),
  before: both('수정 전', 'Before'),
  after: both('수정 후', 'After'),
  duplicate: both(
    '이름과 생년월일이 같은 고객이 이미 있습니다.',
    'A client with this name and birth date already exists.',
  ),
  openDuplicate: both('그 고객 보기', 'Open that client'),
  discardTitle: both('저장하지 않고 나갈까요?', 'Discard what you entered?'),
  discardDetail: both('입력한 내용이 사라집니다.', 'It has not been saved.'),
  discard: both('저장 안 함', 'Discard'),
};

/** The reading of a birth that is not a client. */
export const unsaved = {
  title: both('명식 보기', 'Unsaved chart'),
  open: both('저장하지 않고 자세히 보기', 'Read it without saving'),
  date: both('날짜', 'Date'),
  time: both('시각', 'Time'),
  dayBefore: both('전날', 'Day before'),
  dayAfter: both('다음 날', 'Day after'),
  hourBefore: both('앞 시진', 'Hour before'),
  hourAfter: both('다음 시진', 'Hour after'),
  onTheClock: both(
    (span: string) => `시계로 ${span}`,
    (span) => `${span} on the clock`,
  ),
  chooseGender: both('성별을 고르면 대운이 나타납니다.', 'Choose a gender to see the luck cycles.'),
  hold: both('고정해서 비교', 'Hold'),
  held: both('고정', 'Held'),
  shown: both('지금', 'Shown'),
  swap: both('서로 바꾸기', 'Swap'),
  letGo: both('고정 풀기', 'Let go'),
  save: both('고객으로 저장', 'Save as client'),
  use: both('이 명식으로 수정', 'Use this birth'),
};
