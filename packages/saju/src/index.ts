export { ages, type Ages } from './calendar/ages';
export { calendarMonth, type CalendarDay } from './calendar/calendar-month';
export { leapMonthOf, toLunar, toSolar, type LunarDate } from './calendar/lunar';
export { sajuMonthAt, solarTerms, type SajuMonth, type SolarTerm } from './calendar/solar-terms';
export { calculateChart, otherCandidate, schoolTime, trueSolarTime } from './chart/chart';
export {
  CORRECTIONS,
  DEFAULT_SCHOOL,
  isSameSchool,
  RAT_HOURS,
  STARTING_AGES,
  wholeSchool,
  type School,
} from './chart/school';
export { schoolCharts, type SchoolChart } from './chart/school-charts';
export type { Birth, Chart, Uncertainty } from './chart/types';
export { verifyChart, type HourSpan, type Ledger, type Verification } from './chart/verification';
export { SajuError, type SajuErrorCode, type SajuProblem } from './errors';
export { DEFAULT_PLACE_ID, placeById, PLACES, type Place } from './places';
export {
  branchTenGod,
  TEN_GODS,
  tenGod,
  TWELVE_STAGES,
  twelveStage,
  voidBranches,
  type TenGod,
  type TwelveStage,
} from './reading/day-master';
export {
  branchElement,
  branchPolarity,
  elementCounts,
  ELEMENTS,
  hiddenStems,
  stemElement,
  stemPolarity,
  type Element,
  type HiddenStem,
  type Polarity,
} from './reading/elements';
export { currentCycle, luckCycles, type Gender, type Luck, type LuckCycle } from './reading/luck';
export { cycleYears, yearMonths, yearsBeforeFirstCycle, type LuckMonth, type LuckYear } from './reading/luck-years';
export {
  chartRelations,
  isPeriod,
  luckRelations,
  PERIODS,
  RELATION_KINDS,
  RELATION_MEMBERS,
  relationsBetween,
  type Period,
  type Relation,
  type RelationKind,
  type RelationsBetween,
} from './reading/relations';
export {
  napeum,
  samjae,
  spiritStars,
  STARS,
  STARS_AMONG_TWELVE,
  twelveSpirit,
  type PillarStars,
  type Samjae,
  type Star,
} from './reading/stars';
export {
  BRANCH_HANJA,
  differingPositions,
  pillarHanja,
  POSITIONS,
  STEM_HANJA,
  yearPillar,
  type Pillar,
  type Pillars,
  type Position,
} from './sexagenary';
export { FIRST_YEAR, LAST_YEAR, type ClockReading, type Instant } from './time/civil';
export type { Correction } from './time/solar-time';
export type { ClockStatus, RepeatedHour } from './time/zones';
