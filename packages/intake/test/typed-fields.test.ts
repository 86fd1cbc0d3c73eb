import { expect, test } from 'bun:test';
import { parseLongitude, splitTags } from '../src/typed';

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

test('a longitude without a side takes that of its city', () => {
  expect(['73.9', '73.9E', '+73.9', '-73.9'].map((text) => parseLongitude(text, -74))).toEqual([
    -73.9, 73.9, 73.9, -73.9,
  ]);
});

test.each([
  ['C# developer', ['C# developer']],
  ['소개, 전화 상담、단골\n소개', ['소개', '전화 상담', '단골']],
  ['#소개 #전화 상담', ['소개', '전화 상담']],
  ['#소개#단골', ['소개', '단골']],
  ['#C# developer, F#', ['C# developer', 'F#']],
  [' , # ', []],
])('%j holds the tags %j', (text, tags) => expect(splitTags(text)).toEqual(tags));
