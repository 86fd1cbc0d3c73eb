// This entry brings the spreadsheet libraries with it. What the forms need is in `@saju/intake/typed`.
export type { Settings } from './backup/settings';
export { type Practice, writeBackup, writeBackupInParts } from './backup/write-backup';
export {
  clientContent,
  clientIdOf,
  type Defaults,
  groupIdOf,
  phraseIdOf,
  sessionContent,
  sessionIdOf,
  type WholeContent,
} from './records/to-records';
export { checkDayPillars, type DayPillarCheck } from './preview/day-pillars';
export { FILE_LIMITS, FileRefusal, holdTo, MEGABYTE, type RefusalCause } from './files/limits';
export type { Row } from './files/worksheet';
export { type Columns, holdsVisitsAlone, lackingMeanings, withMeaning } from './tables/find-tables';
export { isOfVisit, type Meaning, MEANINGS } from './tables/meanings';
export { parseGender, pillarsText } from './tables/cell-values';
export { eachPaced, type Pace, stretch } from './pace';
export { nameKey, peopleIndex, timesFit } from './people/same-person';
export {
  type Correction,
  correctionsSaid,
  type LayoutSaid,
  layoutSaid,
  peopleDigests,
  recallCorrections,
  withLayout,
} from './preview/remembered';
export { withLines } from './tables/read-rows';
export {
  commonCause,
  correctableFields,
  type SharedProblem,
  shareProblems,
  withCorrection,
  writeProblems,
} from './preview/problem-rows';
export type * from './people/types';
export { type Ledger, openSpreadsheet, readOpened, readSpreadsheet, type Spreadsheet } from './read-spreadsheet';
