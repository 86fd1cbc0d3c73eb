import { both } from './table';

export const search = {
  title: both('검색', 'Search'),
  placeholder: both('이름, 생년월일, 상담 속 낱말', 'Name, birth date or any word'),
  intro: both('기억나는 것 하나로 찾으세요', 'Search by whatever you remember'),
  introDetail: both(
    '이름, 초성(ㄱㅁㅈ), 생년월일(880314), 태그, 전화번호 끝자리, 상담 기록 속 낱말.',
    'A name or its initial consonants (ㄱㅁㅈ), a birth date (880314), a tag, the end of a phone number, or a word in a note.',
  ),
  nothing: both('일치하는 기록이 없습니다', 'Nothing matches'),
  nothingDetail: both('낱말을 줄이거나 다른 표현으로 찾아보세요.', 'Try fewer words, or another spelling.'),
  tooShort: both('상담 기록은 두 글자부터 찾습니다.', 'Notes are searched from two characters.'),
  searching: both('상담 기록을 찾는 중', 'Searching notes'),
};
