import { type Chart, type Ledger, schoolTime } from '@saju/engine';
import { dotted } from '../format';
import type { Words } from '../i18n';

const UNIT_SECONDS = [
  ['day', 86_400],
  ['hour', 3600],
  ['minute', 60],
  ['second', 1],
] as const;

/** A distance in time by its two largest units: "7일 8시간". */
export function distance(t: Words, seconds: number): string {
  let left = Math.abs(Math.round(seconds));
  const parts = UNIT_SECONDS.map(([unit, size]) => {
    const count = Math.floor(left / size);
    left -= count * size;
    return count ? `${count}${t.verify.units[unit]}` : '';
  });
  const first = parts.findIndex(Boolean);
  return first < 0
    ? `0${t.verify.units.second}`
    : parts
        .slice(first, first + 2)
        .join(' ')
        .trim();
}

/** A correction, to the second: "−32분 5초". */
function correction(t: Words, seconds: number): string {
  const size = Math.abs(seconds);
  const sign = seconds < 0 ? '−' : seconds > 0 ? '+' : '';
  const { minute, second } = t.verify.units;
  return `${sign}${Math.floor(size / 60)}${minute}${size % 60 ? ` ${size % 60}${second}` : ''}`;
}

export const degrees = (longitude: number) => `${+Math.abs(longitude).toFixed(3)}°${longitude < 0 ? 'W' : 'E'}`;

/** The time in the chart's school, "True solar time 08:22", saying so if that is on another date than the clock. */
export function solarTimeLine(t: Words, chart: Chart, clockDate: string): string | undefined {
  const [date, time] = schoolTime(chart)?.split('T') ?? [];
  if (!date || !time) return undefined;
  const otherDay = date !== clockDate && (date < clockDate ? 'dayBefore' : 'dayAfter');
  return `${t.school.names[chart.school.correction]} ${otherDay ? t.chart[otherDay](time.slice(0, 5)) : time.slice(0, 5)}`;
}

export interface LedgerLine {
  title: string;
  detail?: string;
  value: string;
}

/** The three corrections, which take the clock to the sundial. */
function correctionLines(t: Words, ledger: Ledger): LedgerLine[] {
  const period = ledger.daylightSavingPeriod;
  return [
    {
      title: t.verify.daylightSaving,
      detail: period ? `${period.firstDate} – ${period.lastDate}` : t.verify.notInForce,
      value: correction(t, ledger.daylightSavingSeconds),
    },
    {
      title: t.verify.longitude,
      detail: `${degrees(ledger.longitude)} − ${t.verify.meridian} ${degrees(ledger.meridian)}`,
      value: correction(t, ledger.longitudeSeconds),
    },
    { title: t.verify.equationOfTime, value: correction(t, ledger.equationOfTimeSeconds) },
  ];
}

/** From clock time to true solar time, which is the last line. */
export function ledgerLines(t: Words, ledger: Ledger, place: string): LedgerLine[] {
  const [date, time = ''] = ledger.trueSolarTime.split('T');
  return [
    { title: t.verify.clockTime, detail: dotted(ledger.clock.date, place), value: ledger.clock.time },
    ...correctionLines(t, ledger),
    { title: t.chart.trueSolarTime, detail: date, value: time },
  ];
}

/** What follows the ledger in a school that does not go by true solar time. */
export function schoolTimeLine(t: Words, chart: Chart): LedgerLine | undefined {
  const [date, time] = schoolTime(chart)?.split('T') ?? [];
  if (!time || chart.school.correction === 'trueSolar') return undefined;
  return { title: t.school.names[chart.school.correction], detail: dotted(date, t.verify.timeUsed), value: time };
}

/** The correction applied, in a few words: "진태양시 08:22 (−98분)". */
export function correctionText(t: Words, chart: Chart, clockDate: string): string | undefined {
  const { correction: toSundial, sundialMs, dialMs } = chart;
  if (!toSundial || sundialMs === null || dialMs === null)
    return chart.precision === 'named' ? t.chart.namedAsGiven : undefined;
  if (chart.school.correction === 'clock') return t.school.names.clock;
  // Rounded down like the time beside it, so that the two agree.
  const minutes = Math.floor((toSundial.totalSeconds + (dialMs - sundialMs) / 1000) / 60);
  return `${solarTimeLine(t, chart, clockDate)} (${correction(t, minutes * 60)})`;
}
