import { both } from './table';

/** Add chart, filled from a client's message. */
export const paste = {
  action: both('메시지 붙여넣기', 'Paste a message'),
  another: both('다른 메시지 붙여넣기', 'Paste another message'),
  refused: both(
    '복사한 글을 읽을 수 없습니다. 이름 칸에 직접 붙여 넣어 주세요.',
    'The clipboard could not be read. Paste into Name instead.',
  ),
  noBirth: both('복사한 글에서 생년월일을 찾지 못했습니다.', 'The copied text has no whole birth date.'),
  tooLong: both(
    (limit: number) => `메시지는 ${limit}자까지 읽습니다. 생년월일이 있는 부분만 복사해 주세요.`,
    (limit) => `A message can have up to ${limit} characters. Copy the part with the birth.`,
  ),
  noCalendar: both('메시지에 양력인지 음력인지 없습니다.', 'The message does not say whether it is solar or lunar.'),
  chooseCalendar: both(
    '양력인지 음력인지 고르면 명식이 나타납니다.',
    'Choose Solar or Lunar and the chart appears here.',
  ),
  whichHalf: both(
    '오전인지 오후인지 없습니다. 0300이나 1500처럼 24시간제로 입력해 주세요.',
    'It could be a.m. or p.m. Enter it on the 24-hour clock, as in 0300 or 1500.',
  ),
  datesDisagree: both(
    '두 날짜가 서로 맞지 않습니다. 맞는 날짜를 입력해 주세요.',
    'The two dates disagree. Enter the right one.',
  ),
  places: both(
    { none: '찾지 못한 곳입니다. 출생지를 골라 주세요.', several: '같은 이름이 여러 곳입니다. 출생지를 골라 주세요.' },
    { none: 'No such place was found. Choose the birthplace.', several: 'Several places fit. Choose the birthplace.' },
  ),
  byDefault: both(
    (place: string) => `${place} (기본)`,
    (place) => `${place} (default)`,
  ),
  keep: both('메시지를 상담 메모로 남기기', 'Keep the message as a session note'),
  nameless: both(
    (number: number) => `${number}번째 사람`,
    (number) => `Person ${number}`,
  ),
  known: both('이미 있는 고객', 'Already a client'),
  notDoubled: both(
    '새로 만들지 않고, 그 고객의 명식도 바꾸지 않습니다.',
    'It is not added again, and its chart is not changed.',
  ),
  otherTime: both(
    (said: string, stored: string) => `태어난 시각을 확인하세요. 메시지: ${said} · 저장된 명식: ${stored}`,
    (said, stored) => `Check the birth time. Message: ${said} · Stored: ${stored}`,
  ),
  saveAll: both(
    (count: number) => `${count}명 함께 저장`,
    (count) => `Save ${count} people`,
  ),
  groupName: both(
    (name: string, others: number) => `${name} 외 ${others}명`,
    (name, others) => `${name} and ${others} more`,
  ),
};

/** The lunar births that release 2.0.0's form may have saved in place of solar ones. */
export const lunarCheck = {
  offer: both(
    '지난 버전에서 양력 생일이 음력으로 저장되었을 수 있습니다. 음력 고객을 확인해 주세요.',
    'The last version could save a solar birth as lunar. Please check the lunar births.',
  ),
  title: both('음력 생일 확인', 'Check lunar births'),
  detail: both(
    '2.0.0에서는 1987-07-15처럼 줄표를 넣어 날짜를 입력하면 음력으로 바뀌었습니다. 누르지 않은 고객은 그대로 둡니다.',
    'In 2.0.0, typing a date with dashes, as in 1987-07-15, switched to Lunar. Nothing changes unless you tap it.',
  ),
  readings: both(
    { lunar: '음력이었다면', solar: '양력이었다면' },
    { lunar: 'If it was lunar', solar: 'If it was solar' },
  ),
  wasSolar: both('양력이었습니다', 'It was solar'),
  undo: both('음력으로 되돌리기', 'Put back to lunar'),
  done: both('확인 끝, 다시 묻지 않기', 'Done, do not ask again'),
};
