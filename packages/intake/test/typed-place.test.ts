import { placeById, PLACES } from '@saju/engine';
import { expect, test } from 'bun:test';
import { resolvePlace } from '../src/typed';
import { AREAS, OTHER_NAMES, REGION_NAMES } from '../src/typed/place-names';

test.each([
  [
    'seoul',
    [
      '서울',
      '서울특별시 강남구 역삼동 12',
      '강남',
      '영등포구',
      '서울시강서구',
      'Gangnam-gu, Seoul',
      'SEOUL, South Korea',
    ],
  ],
  ['busan', ['부산', '부산광역시', '부산 강서구', '경남 부산', '해운대', 'Pusan', '釜山']],
  ['gijang', ['부산 기장군']],
  ['gwangju', ['전라도 광주', '광주광역시', '광주 북구', '전남 광주시']],
  ['gwangju-gyeonggi', ['경기 광주', '경기도광주시']],
  ['masan', ['경남 창원시 마산합포구']],
  ['pohang', ['포항시 남구']],
  ['daejeon', ['Taejon', 'Taejŏn', '충남 대전']],
  ['gyeongju', ['Kyongju', 'Kyungju', 'Gyeongju-si']],
  ['chungju', ['Chungju']],
  ['cheongdo', ['청도', '청도군']],
  ['qingdao', ['중국 청도', '산동성 청도시']],
  ['yanji', ['연변', '연길', '중국 길림성 연길시']],
  ['longjing', ['연변 용정']],
  ['shenyang', ['심양', '요녕성 심양시']],
  ['hwaseong', ['동탄', '동탄신도시', '경기 화성시 동탄2신도시', 'Dongtan']],
  ['yongin', ['용인 광교']],
  ['jinan', ['Jinan', '진안']],
  ['anyang', ['안양', 'Anyang']],
  ['anyang-henan', ['중국 안양', 'Anyang, China']],
  ['wuhan', ['Wuhan', '우한', '중국 호북성 무한시']],
  ['kaohsiung', ['Kaohsiung, Taiwan', '대만 가오슝']],
  ['edmonton', ['Edmonton, AB', '캐나다 에드먼턴']],
  ['san-antonio', ['San Antonio, TX', '텍사스 샌안토니오']],
  ['osaka', ['대판', '일본 오사카']],
  ['los-angeles', ['LA', 'Los Angeles, CA, USA', '미국 캘리포니아주 엘에이']],
  ['new-york', ['뉴욕', 'New York City', 'New York, NY']],
])('%s is what %j mean', (id, texts) => {
  expect(texts.map((text) => resolvePlace(text).value?.id)).toEqual(texts.map(() => id));
});

test.each([
  ['광주', ['gwangju', 'gwangju-gyeonggi']],
  ['강서구', ['seoul', 'busan']],
  ['뉴저지', ['fort-lee']],
  ['Texas', ['dallas', 'houston', 'austin', 'fort-worth', 'san-antonio', 'el-paso']],
  ['사천성', ['zigong', 'neijiang', 'nanchong', 'chengdu', 'mianyang']],
  ['위례신도시', ['seoul', 'seongnam', 'hanam']],
  ['우루무치', ['urumqi-xinjiang-time', 'urumqi-beijing-time']],
  ['제주도', ['jeju', 'seogwipo']],
  ['Santiago, Cuba', ['santiago']],
  ['서울 또는 부산', ['seoul']],
])('%s is a choice among %j', (text, ids) => {
  const { problem, candidates } = resolvePlace(text);
  expect([problem, candidates.map(({ id }) => id)]).toEqual(['whichPlace', ids]);
});

test.each(['없는곳', '사천왕사', 'Paris, Texas', 'London, Ontario', '경기도 부산', '서', '가'.repeat(100_000)])(
  'text %# names no place',
  (text) => expect(resolvePlace(text).problem).toBe('unknownPlace'),
);

test('every place comes back from its name and region, in either language', () => {
  const lost = PLACES.filter(
    (place) =>
      resolvePlace(`${place.ko} (${place.regionKo})`).value !== place ||
      resolvePlace(`${place.en} (${place.regionEn})`).value !== place,
  );
  expect(lost).toEqual([]);
});

test('the names are of places and regions that exist, and reach all fifty states', () => {
  const ids = [...Object.keys(OTHER_NAMES), ...AREAS.flatMap(([, places]) => places.split(' '))];
  expect(ids.filter((id) => !placeById(id))).toEqual([]);
  expect(Object.keys(REGION_NAMES).filter((name) => !PLACES.some(({ regionKo }) => regionKo === name))).toEqual([]);

  const states =
    'AL AK AZ AR CA CO CT DE FL GA HI ID IL IN IA KS KY LA ME MD MA MI MN MS MO MT NE NV NH NJ NM NY NC ND OH OK OR PA RI SC SD TN TX UT VT VA WA WV WI WY';
  expect(states.split(' ').filter((state) => resolvePlace(`${state}, USA`).problem === 'unknownPlace')).toEqual([]);
});
