/** Why an input was refused, with the numbers that a translated message needs. */
export type SajuProblem =
  /** Not `YYYY-MM-DD`, or a day that the Gregorian calendar lacks. */
  | { code: 'noSuchSolarDate'; date: string }
  | { code: 'noSuchLunarMonth'; month: number }
  | { code: 'noSuchLunarDay'; year: number; month: number; leap: boolean; day: number; monthLength: number }
  | { code: 'noSuchLeapMonth'; year: number; month: number; actualLeapMonth: number | null }
  | { code: 'outOfRange'; firstYear: number; lastYear: number }
  /** Not `HH:MM` from 00:00 to 23:59, or a named hour outside 0–12. */
  | { code: 'badTime'; time: string }
  | { code: 'unknownZone'; timeZone: string }
  | { code: 'badLongitude'; longitude: number };

export type SajuErrorCode = SajuProblem['code'];

function describe(problem: SajuProblem): string {
  switch (problem.code) {
    case 'noSuchSolarDate':
      return `There is no date ${problem.date}`;
    case 'noSuchLunarMonth':
      return `There is no lunar month ${problem.month}`;
    case 'noSuchLunarDay':
      return `This lunar month has ${problem.monthLength} days`;
    case 'noSuchLeapMonth':
      return `This year has no leap month ${problem.month}`;
    case 'outOfRange':
      return `Dates run from ${problem.firstYear} to ${problem.lastYear}`;
    case 'badTime':
      return `There is no time ${problem.time}`;
    case 'unknownZone':
      return `No history is bundled for the time zone ${problem.timeZone}`;
    case 'badLongitude':
      return `A longitude runs from -180 to 180, not ${problem.longitude}`;
  }
}

/** The one error that the engine throws. Switch on `problem.code` to reach the numbers; `message` is for logs. */
export class SajuError extends Error {
  override readonly name = 'SajuError';
  readonly code: SajuErrorCode;
  readonly problem: SajuProblem;

  constructor(problem: SajuProblem) {
    super(describe(problem));
    this.code = problem.code;
    this.problem = problem;
  }
}
