import { expect, test } from 'bun:test';
import { calculateChart, DEFAULT_PLACE_ID, placeById, PLACES } from '../src';
import csv from './charts.csv' with { type: 'text' };
import publishedIds from './place-ids.txt' with { type: 'text' };

test('the default is Seoul', () => {
  expect(placeById(DEFAULT_PLACE_ID)).toMatchObject({ ko: '서울', longitude: 126.978, timeZone: 'Asia/Seoul' });
  expect(placeById('atlantis')).toBeUndefined();
});

test('no id is ever withdrawn or repeated, since records store them', () => {
  expect(PLACES.map((place) => place.id).sort()).toEqual(publishedIds.trim().split('\n'));
});

test('namesakes are told apart by their regions', () => {
  expect(new Set(PLACES.map((place) => `${place.ko} ${place.regionKo}`)).size).toBe(PLACES.length);
  expect(new Set(PLACES.map((place) => `${place.en} ${place.regionEn}`)).size).toBe(PLACES.length);
  const longitudes = (ko) => PLACES.filter((place) => place.ko === ko).map((place) => place.longitude.toFixed(1));
  expect([longitudes('광주'), longitudes('고성')]).toEqual([
    ['126.9', '127.3'],
    ['128.5', '128.3'],
  ]);
});

test.each([
  ['경기도', 31, 126.6, 127.7],
  ['강원특별자치도', 18, 127.2, 129.2],
  ['충청북도', 11, 127.4, 128.4],
  ['충청남도', 15, 126.2, 127.5],
  ['전북특별자치도', 14, 126.6, 127.7],
  ['전라남도', 22, 126.2, 127.8],
  ['경상북도', 22, 128.1, 131],
  // Its eighteen, and the former cities of 마산 and 진해.
  ['경상남도', 20, 127.7, 129.1],
  ['제주특별자치도', 2, 126.5, 126.6],
])('%s has its %d cities and counties, all within its borders', (region, count, west, east) => {
  const places = PLACES.filter((place) => place.regionKo === region);
  expect(places).toHaveLength(count);
  expect(places.filter(({ longitude }) => longitude < west || longitude > east)).toEqual([]);
});

test("every place lies within 90 minutes of its zone's meridian, but for Xinjiang on Beijing time", () => {
  const seconds = (place) => calculateChart({ date: '2020-01-15', time: '12:00', place }).correction.longitudeSeconds;
  expect(PLACES.filter((place) => Math.abs(seconds(place)) > 90 * 60).map(({ id }) => id)).toEqual([
    'urumqi-beijing-time',
    'shihezi-beijing-time',
  ]);
});

test('every zone of the fixture has a place', () => {
  const zones = new Set(csv.match(/[A-Z]\w+\/\w+/g));
  expect([...zones].filter((zone) => !PLACES.some((place) => place.timeZone === zone))).toEqual([]);
  expect(zones.size).toBe(19);
});
