import { parseTime, type TimeProblem, withoutAfterwords } from './time';
import { BRANCHES, LONGEST_TYPED_VALUE, type Parsed, STEMS, twoDigits } from './typed';

/** A clock time, a named hour from 0 (조자시) to 12 (야자시), or neither when the time is unknown. */
export interface BirthTime {
  birthTime: string | null;
  namedHour: number | null;
}

export const UNKNOWN_TIME: BirthTime = { birthTime: null, namedHour: null };

/** 2 for a clock time, 1 for a named hour and 0 for an unknown time. */
export const exactness = ({ birthTime, namedHour }: BirthTime) => (birthTime !== null ? 2 : namedHour !== null ? 1 : 0);

const UNKNOWN =
  /^((태어난 |출생 ?)?(시간|시각|생시|시|time) ?)?(모름|몰라요?|모릅니다|미상|불명|미확인|없음|未詳|不明|unknown|n\/?a|\?+|-+|x)$/;

const HANGUL_HOURS = ['조자', ...BRANCHES.slice(1, 12), '야자'];
const HANJA_HOURS = ['朝子', ...BRANCHES.slice(13), '夜子'];
const NAME = `[조야朝早夜]?[${BRANCHES}]`;
/** 인시, 寅時, 인(寅)시, with the hour's stem 경인시, and its start or end: 인시초, 술시말. */
const NAMED_HOUR = new RegExp(
  `[${STEMS}]?(${NAME})(?: ?\\((${NAME})\\))? ?[시時](?: ?(?:초반?|중반?|후반|말|[初末]))?`,
  'g',
);
const NAME_ALONE = new RegExp(`^${NAME}(?: ?\\(${NAME}\\))?$`);
/** 寅(03:30~05:30): the span shows that an hour is meant. */
const NAME_BEFORE_SPAN = new RegExp(`^(${NAME})(?= ?\\(\\d[\\d:시분 ]*[-~–〜])`);
/** What may stand beside a name and add nothing: a part of the day, or the span that the name covers. */
const GLOSS = /^(새벽|아침|오전|점심|낮|오후|저녁|밤|[\d:시분 ]+[-~–〜][\d:시분 ]+)?$/;

/** -1 for 자 alone, which could be either end of the day. */
const hourOf = (name: string) => Math.max(HANGUL_HOURS.indexOf(name), HANJA_HOURS.indexOf(name.replace('早', '朝')));

/** Whether some school, in summer time or out of it, gives this name to a clock time. */
function covers(namedHour: number, minutes: number): boolean {
  const sinceStart = (minutes - (Math.max(namedHour, 0) * 120 - 60) + 1440) % 1440;
  return sinceStart < 225;
}

/** "미시 14:10": the clock time says more, and the name settles which half of the day "2시 10분" is in. */
function clockBeside(namedHour: number, text: string): Parsed<BirthTime, TimeProblem> {
  const clock = parseTime(text);
  if (clock.problem) return clock;
  const [hour = 0, minute = 0] = clock.value.split(':').map(Number);
  const halves = /^[1-9]/.test(text) && hour < 12 ? [hour, hour + 12] : [hour];
  const fitting = halves.find((candidate) => covers(namedHour, candidate * 60 + minute));
  if (fitting === undefined) return { problem: 'twoHours' };
  return { value: { birthTime: `${twoDigits(fitting)}:${twoDigits(minute)}`, namedHour: null } };
}

/** A clock time, a named hour or a word for unknown. In an `hourColumn` a name needs no 시 after it. */
export function parseBirthTime(text: string, { hourColumn = false } = {}): Parsed<BirthTime, TimeProblem> {
  if (text.length > LONGEST_TYPED_VALUE) return { problem: 'format' };
  const typed = withoutAfterwords(text)
    .replace(/^자시 ?\(?00?시대\)?/, '조자시')
    .replace(/^자시 ?\(?23시대\)?/, '야자시');
  if (UNKNOWN.test(typed)) return { value: UNKNOWN_TIME };
  const plain = hourColumn && NAME_ALONE.test(typed) ? `${typed}시` : typed.replace(NAME_BEFORE_SPAN, '$1시');

  const names = [...plain.matchAll(NAMED_HOUR)].flatMap(([, name = '', gloss = name]) => [name, gloss]);
  const [namedHour, ...others] = names.map(hourOf);
  if (namedHour === undefined) {
    const clock = parseTime(text);
    return clock.problem ? clock : { value: { birthTime: clock.value, namedHour: null } };
  }
  if (others.some((other) => other !== namedHour)) return { problem: 'twoHours' };
  const rest = withoutAfterwords(plain.replace(NAMED_HOUR, ' ').replace(/[()[\],]/g, ' '));
  if (!GLOSS.test(rest)) return clockBeside(namedHour, rest);
  return namedHour < 0 ? { problem: 'whichRatHour' } : { value: { birthTime: null, namedHour } };
}

/** What `parseBirthTime` reads back as `hour`. In Hangul, 야자시 would be taken for the school of that name. */
export function namedHourText(hour: number, hangul: boolean): string {
  if (!hangul) return `${HANJA_HOURS[hour]}時`;
  return hour % 12 ? `${HANGUL_HOURS[hour]}시` : `자시 (${hour ? 23 : 0}시대)`;
}
