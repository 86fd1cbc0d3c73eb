import { both, plural } from './table';

export const events = {
  title: both('지난 일', 'Life events'),
  count: both(
    (count: number) => `지난 일 ${count}건`,
    (count) => plural(count, 'event'),
  ),
  add: both('지난 일 추가', 'Add event'),
  field: both(
    (year: number) => `${year}년에 있었던 일`,
    (year) => `What happened in ${year}`,
  ),
  hint: both(
    '예: 결혼, 3월 이직. 간명 메모에 한 줄로 들어가고, 나만 봅니다.',
    'It becomes a line of the standing note. Only you see it.',
  ),
  missing: both('있었던 일을 적어 주세요.', 'Write what happened.'),
  beforeBirth: both('태어나기 전의 날짜입니다.', 'That date is before the birth.'),
  noteFull: both(
    '간명 메모가 가득 찼습니다. 메모를 줄인 뒤 추가하세요.',
    'The standing note is full. Shorten it first.',
  ),
  added: both(
    (year: number) => `${year}년 세운에 적었습니다`,
    (year) => `Added under ${year}`,
  ),
  beforeCycles: both('첫 대운 전', 'before the cycles'),
  differences: both(
    '각 해의 대운·세운이 두 명식의 서로 다른 기둥과 맺는 관계입니다.',
    "How each event's cycle and year meet the pillars in which the two charts differ.",
  ),
};
