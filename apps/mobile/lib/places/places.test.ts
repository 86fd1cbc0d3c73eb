import { wordsIn } from '../i18n';
import { parseLongitude } from '@saju/intake/typed';
import { findPlaces, placeName } from '.';

test.each([
  ['Busan', ['부산', '부산광역시', 'BUSAN', '부산 해운대']],
  ['Seoul', ['서울특별시 강남구', ' 서울시 ', 'ㅅㅇ']],
  ['Wonju', ['강원도 원주', '원주시', 'Wonju-si']],
  ['Jeonju', ['전라북도 전주']],
  ['Andong', ['경북 안동']],
  ['Seongnam', ['분당']],
  ['Iksan', ['이리']],
  ['Los Angeles', ['LA', '엘에이', 'los angeles']],
  ['New York', ['뉴욕', 'new york city']],
  ['São Paulo', ['sao paulo']],
  ['Ho Chi Minh City', ['호치민']],
  ['Tokyo', ['동경']],
  ['Beijing', ['북경']],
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

test.each([
  ['126.978°E', 126.978],
  ['126,98', 126.98],
  ['126도 30분', 126.5],
  ['−74', -74],
  ['74.0 w', -74],
  ['서경 74', -74],
  ['-74E', undefined],
  ['181', undefined],
  ['', undefined],
])('the longitude "%s" is %s', (text, degrees) => expect(parseLongitude(text)).toBe(degrees));
