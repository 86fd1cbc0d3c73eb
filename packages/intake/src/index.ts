// This entry brings the spreadsheet libraries with it. What the forms need is in `@saju/intake/typed`.
export { type Practice, writeBackup } from './backup/write-backup';
export { clientContent, clientIdOf, type Defaults, groupIdOf, sessionContent, sessionIdOf } from './contents';
export { checkDayPillars, type DayPillarCheck } from './day-pillars';
export { FILE_LIMITS, FileRefusal, holdTo, MEGABYTE, type RefusalCause, type Row } from './files/worksheet';
export { lackingMeanings, withMeaning } from './list/find-table';
export { type Meaning, MEANINGS } from './list/meanings';
export { parseGender, pillarsText } from './list/values';
export { eachPaced, type Pace, stretch } from './pace';
export { peopleIndex } from './people';
export { commonCause, correctableFields, type SharedProblem, shareProblems, writeProblems } from './problems';
export type * from './reading';
export { openSpreadsheet, readOpened, readSpreadsheet, type Spreadsheet } from './spreadsheet';
