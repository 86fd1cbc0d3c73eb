import { both } from './table';

export const search = {
  title: both('검색', 'Search'),
  entry: both('고객 찾기', 'Find'),
  placeholder: both('이름, 생년월일, 상담 속 단어', 'Name or any word'),
  intro: both('기억나는 대로 찾으세요', 'Search by whatever you remember'),
  introDetail: both(
    '이름, 초성(ㄱㅁㅈ), 생년월일(880314), 83년생, 경오일주, 을목, 미월, 축미충, 도화, 水0, 토끼띠, 태그, 전화 뒷번호, 메모 속 단어. 함께 쓰면 좁혀집니다: 김민지 이사, 을목 미월 이혼',
    'A name or its initials (ㄱㅁㅈ), a birth date (880314) or year, a chart’s pillar (庚午, 未월), relation (丑未충), star or element count (水0), an animal, a tag, the end of a phone number, or a word in a note. Words combine: 김민지 이사',
  ),
  period: both('상담 시기', 'When the visit was'),
  anyTime: both('전체 기간', 'Any time'),
  months: both(
    (count: number) => `최근 ${count}개월`,
    (count) => (count === 1 ? 'Past month' : `Past ${count} months`),
  ),
  year: both(
    (year: number) => `${year}년`,
    (year) => `In ${year}`,
  ),
  nothing: both('일치하는 기록이 없습니다', 'Nothing matches'),
  nothingDetail: both('단어를 줄이거나 다른 표현으로 찾아보세요.', 'Try fewer words, or another spelling.'),
  nothingNarrowed: both('성별이나 기간 조건을 풀어 보세요.', 'Try it without the gender or the period.'),
  tryInstead: both(
    (query: string) => `‘${query}’ 찾기`,
    (query) => `Search for “${query}”`,
  ),
  mentions: both('메모에 언급된 다른 상담', 'Mentioned in other sessions'),
  asText: both('이름·단어', 'name or word'),
  asBirth: both('생년월일', 'birth date'),
  asPhone: both('전화번호', 'phone'),
  star: both(
    (name: string) => `신살 ${name}`,
    (name) => `star ${name}`,
  ),
  elementCount: both(
    (element: string, count: number) => `${element} ${count}개`,
    (element, count) => `${count} of ${element}`,
  ),
  tooShort: both('상담 기록은 두 글자부터 찾습니다.', 'Notes are searched from two characters.'),
  searching: both('상담 기록을 찾는 중', 'Searching notes'),
};
