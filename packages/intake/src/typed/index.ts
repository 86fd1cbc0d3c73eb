export { type BirthDate, type DayProblem, readBirthDate, type WritingProblem } from './birth-date';
export { type BirthTime, namedHourText, parseBirthTime, UNKNOWN_TIME } from './birth-time';
export { type Calendar, type CalendarSaid, parseCalendar } from './calendar';
export { type Cell, dateCandidates, splitCell } from './cell';
export { type DateProblem, parseDate, withLeadingZeros, withYear } from './date';
export { parseLongitude } from './longitude';
export { parseNearDate } from './near-date';
export { parseTime, type TimeProblem } from './time';
export { LONGEST_TYPED_VALUE, type Parsed, tidy, twoDigits } from './typed';
