import type { SolarTerm } from '../calendar/solar-terms';
import type { Pillar, Pillars } from '../sexagenary';
import type { Instant } from '../time/civil';
import type { Correction } from '../time/solar-time';
import type { ClockStatus, RepeatedHour } from '../time/zones';
import type { School } from './school';

export interface Birth {
  /** The solar date on the birthplace's clock, `YYYY-MM-DD`, from 1900 to 2100. */
  date: string;
  /** `HH:MM` on the birthplace's clock, meaning second :00. Null if unknown or named. */
  time: string | null;
  /** Read only when `time` is null: 0 is 子 00–01, 1–11 are 丑 to 亥, 12 is 子 23–24. */
  namedHour?: number | null;
  /** Which of the two, if the clocks showed `time` twice. The first unless said. */
  repeatedHour?: RepeatedHour | null;
  /** Degrees east, and the IANA name of a bundled zone. */
  place: { longitude: number; timeZone: string };
  /** Whatever is left out follows the default school. */
  school?: Partial<School> | null;
  /** Where the month is uncertain, the side of the term to take. */
  termSide?: Uncertainty['side'] | null;
}

/** A month-starting term falls within the day or the named hour, so the birth may lie on its other side. */
export interface Uncertainty {
  term: SolarTerm;
  /** The side of the term on which the chart's own pillars lie. */
  side: 'before' | 'after';
  /** The candidate on the other side. Its instant is the middle of the part of the span that lies there. */
  other: { year: Pillar; month: Pillar; instantUtc: Instant };
}

export interface Chart {
  pillars: Pillars;
  school: School;
  /** The solar date on the birthplace's clock. */
  date: string;
  precision: 'exact' | 'named' | 'unknown';
  /** The birth itself, or what stands for it: the middle of a named hour, or 12:00 on the clock. */
  instantUtc: Instant;
  timeZone: string;
  /** Always `normal` without an exact time. */
  clockStatus: ClockStatus;
  /** Null without an exact time. */
  correction: Correction | null;
  /** For `trueSolarTime`: the sundial's reading in milliseconds from its 1970-01-01 00:00. Not an instant. */
  sundialMs: number | null;
  /** For `schoolTime`: the same of the time from which the school takes day and hour. */
  dialMs: number | null;
  monthUncertain: boolean;
  /** The term in question is 입춘, so the year and the direction of luck are uncertain too. */
  yearUncertain: boolean;
  /** Set exactly when `monthUncertain` is. */
  uncertainty: Uncertainty | null;
}

export interface ExactChart extends Chart {
  correction: Correction;
  sundialMs: number;
  dialMs: number;
}
