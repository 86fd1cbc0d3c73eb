import { wordsIn } from '../i18n';
import { findPlaces, placeName } from '.';

test.each([
  ['Busan', ['부산', '부사', 'ㅂㅅ', 'ㅄ', 'Pusan', '부산광역시', 'BUSAN', '부산 해운대']],
  ['Seoul', ['서울특별시 강남구', ' 서울시 ', '서우', '강남', '영등포', '영ㄷㅍ', 'ㅅㅇ']],
  ['Wonju', ['강원도 원주', '원주시', 'Wonju-si']],
  ['Jeonju', ['전라북도 전주']],
  ['Andong', ['경북 안동']],
  ['Seongnam', ['분당']],
  ['Iksan', ['이리']],
  ['Los Angeles', ['LA', '엘에이', 'los angeles', 'los ang', '캘리포니아']],
  ['New York', ['뉴욕', 'new york city']],
  ['São Paulo', ['sao paulo']],
  ['Ho Chi Minh City', ['호치민']],
  ['Tokyo', ['동경']],
  ['Beijing', ['북경']],
  ['Yanji', ['연변', '연길']],
  ['Shenyang', ['심양']],
  ['Fort Lee', ['뉴저지', 'new jer']],
  ['Gwangju', ['전라도 광주']],
  ['Honolulu', ['하와이']],
])('%s comes first for %j', (name, queries) => {
  for (const query of queries) expect([query, findPlaces(query)[0]?.en]).toEqual([query, name]);
});

test('namesakes are told apart by their region', () => {
  expect(findPlaces('고성').map(({ id }) => placeName(wordsIn('ko'), id))).toEqual([
    '고성 (강원특별자치도)',
    '고성 (경상남도)',
  ]);
  expect(findPlaces('경기 광주').map(({ id }) => id)).toEqual(['gwangju-gyeonggi']);
  expect(findPlaces('없는곳')).toEqual([]);
});
