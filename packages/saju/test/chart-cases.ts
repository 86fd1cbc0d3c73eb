// The fixture's checks, free of any test runner or file system so that Hermes can run them too.
import { calculateChart, pillarHanja, POSITIONS, toLunar, toSolar, trueSolarTime } from '../src';

/** `庚午 庚辰 庚午 壬午`, from year to hour. */
export const hanja = (pillars) => POSITIONS.flatMap((at) => (pillars[at] ? [pillarHanja(pillars[at])] : [])).join(' ');

// The engine rounds each correction to the second, so its sum can be a second from the exact one.
const SOLAR_TIME_TOLERANCE_MS = 1000;

function isRight(row) {
  const [, date, time, longitude, timeZone, year, month, day, hour, solarTime, lunarDate, leap, uncertain] = row;
  const chart = calculateChart({ date, time: time || null, place: { longitude: Number(longitude), timeZone } });
  const lunar = toLunar(date);
  const solarTimeError = time ? Date.parse(`${trueSolarTime(chart)}Z`) - Date.parse(`${solarTime}Z`) : 0;
  return (
    hanja(chart.pillars) === [year, month, day, hour].join(' ').trim() &&
    chart.monthUncertain === (uncertain === '1') &&
    Math.abs(solarTimeError) <= SOLAR_TIME_TOLERANCE_MS &&
    [lunar.year, lunar.month, lunar.day].join() === lunarDate.split('-').map(Number).join() &&
    lunar.leap === (leap === '1') &&
    toSolar(lunar) === date
  );
}

/** How many rows of `charts.csv` were tried, and those that the engine gets wrong. */
export function checkCases(csv) {
  const lines = csv.trim().split('\n').slice(1);
  return { tried: lines.length, wrong: lines.filter((line) => !isRight(line.split(','))) };
}
