import { expect, test } from 'bun:test';
import { execFileSync } from 'node:child_process';
import moment from 'moment-timezone';
import { range } from '../src/numbers';
import { ZONES } from '../src/tables/zones.generated';
import { periodAt, periodShowing, zoneNamed } from '../src/time/zones';
import { chart } from './support';

const NAMES = Object.keys(ZONES);

/** Both sides of every change, and each quarter besides, which finds a change that the table lacks. */
function probes(name, lastYear) {
  const changes = zoneNamed(name).starts.flatMap((start) => [start - 1000, start]);
  const quarters = range(0, (lastYear - 1899) * 4).map((quarter) => Date.UTC(1900, 3 * quarter));
  // Before April 1908 Seoul is read at 135°E by rule, where the database has local mean time.
  const from = Date.parse(name === 'Asia/Seoul' ? '1908-04-01' : '1900-01-01');
  return [...changes, ...quarters].filter((instant) => instant >= from && instant <= Date.UTC(lastYear + 1, 0));
}

const mismatches = (name, instants, offsets) =>
  instants
    .filter((instant, i) => periodAt(zoneNamed(name), instant).offsetMs !== offsets[i])
    .map((instant) => `${name} ${new Date(instant).toISOString()}`);

// History that the database has revised since 2024, which a given Node may not know yet.
const REVISED = /^(America\/Sao_Paulo 196[56]|Europe\/Dublin 1925|Asia\/Manila 19)/;

test("every zone agrees with Node's ICU data from 1900 to 2024", () => {
  const asked = Object.fromEntries(NAMES.map((name) => [name, probes(name, 2024)]));
  const output = execFileSync('node', [`${import.meta.dir}/icu-offsets.mjs`], { input: JSON.stringify(asked) });
  const icu = JSON.parse(output);
  const differences = NAMES.flatMap((name) => mismatches(name, asked[name], icu[name]));
  expect(differences.filter((difference) => !REVISED.test(difference))).toEqual([]);
}, 30_000);

test('every zone unpacks to the offsets of its source, from 1900 to 2100', () => {
  for (const name of NAMES) {
    const instants = probes(name, 2100);
    const offsets = instants.map((instant) => Math.round(-moment.tz.zone(name).utcOffset(instant) * 60) * 1000);
    expect(mismatches(name, instants, offsets)).toEqual([]);
  }
});

test('the clock readings on both sides of every change lead back to their instants', () => {
  for (const name of NAMES) {
    const zone = zoneNamed(name);
    const isFound = (instant, which) => {
      const period = periodAt(zone, instant);
      return periodShowing(zone, instant + period.offsetMs, which).period === period;
    };
    const lost = zone.starts.slice(1).filter((start) => !isFound(start - 1000, 'first') || !isFound(start, 'second'));
    expect([name, lost]).toEqual([name, []]);
  }
});

test('daylight saving is never negative, nor more than two hours', () => {
  const amounts = NAMES.flatMap((name) => zoneNamed(name).periods.map((period) => period.daylightSeconds));
  expect([Math.min(...amounts), Math.max(...amounts)]).toEqual([0, 7200]);
});

test("Vancouver's summer clock became its standard time in November 2026", () => {
  const correction = (text) => chart(text, { at: 'vancouver' }).correction;
  expect(correction('2025-07-01 12:00')).toMatchObject({ meridian: -120, daylightSavingSeconds: -3600 });
  expect(correction('2026-12-01 12:00')).toMatchObject({ meridian: -105, daylightSavingSeconds: 0 });
});
