// From one person's pieces to their fields, through the readers that the form uses.
import { type DayProblem, readBirthDate } from '../birth-date';
import { type BirthTime, parseBirthTime, UNKNOWN_TIME } from '../birth-time';
import { type Calendar, type CalendarSaid, takeCalendar } from '../calendar';
import { dateReadings } from '../date';
import { type PlaceProblem, resolvePlace } from '../place';
import { parseTime, SPOKEN_HOUR, type TimeProblem } from '../time';
import { BRANCHES, type Parsed } from '../typed';
import { PERIOD } from './find-moments';
import type { Group } from './group';
import type { Piece, PieceKind, Span } from './pieces';
import { CORRECTION, KIN } from './words';

export type MessageField = 'name' | 'gender' | 'calendar' | 'date' | 'time' | 'place' | 'phone';

/** `whichHalf`: 3시, with no word for the morning or the afternoon. */
type HourProblem = TimeProblem | 'whichHalf';

type Fault =
  | { field: 'date'; problem: DayProblem }
  | { field: 'time'; problem: HourProblem }
  | { field: 'place'; problem: PlaceProblem };

/** Something stated that cannot be used, with the words at fault. */
export type MessageProblem = Span & { text: string } & Fault;

/** What the message does not state is null. */
export interface MessagePerson extends BirthTime {
  name: string | null;
  gender: 'M' | 'F' | null;
  /** To the writer. */
  relation: keyof typeof KIN | 'self' | 'other' | null;
  calendar: Calendar | null;
  leap: boolean;
  /** `YYYY-MM-DD` as written, in `calendar`. */
  date: string;
  placeId: string | null;
  phone: string | null;
  /** Where each field came from. A time that is null, with a span and no problem, was said to be unknown. */
  spans: Partial<Record<MessageField, Span>>;
  problems: MessageProblem[];
}

export interface Birth extends Group {
  /** The same birth's date in the other calendar. */
  twin?: Group;
}

export const piecesOf = ({ pieces }: Group, wanted: PieceKind) => pieces.filter(({ kind }) => kind === wanted);

/** The pieces from the last correction on: "오전 6시요. 아 죄송해요 오후 6시래요". */
function standing(text: string, pieces: Piece[]): Piece[] {
  const corrects = pieces.map(({ start }, at) => at > 0 && CORRECTION.test(text.slice(pieces[at - 1]?.end, start)));
  return pieces.slice(Math.max(0, corrects.lastIndexOf(true)));
}

const agreed = (pieces: Piece[]) => (pieces.every(({ text }) => text === pieces[0]?.text) ? pieces[0] : undefined);

export function calendarOf(text: string, group: Group): CalendarSaid & { piece?: Piece } {
  const pieces = standing(text, piecesOf(group, 'calendar'));
  const { calendar, leap } = takeCalendar(pieces.map((piece) => piece.text).join(' ')).value ?? {};
  return { calendar, leap, piece: calendar && pieces[0] };
}

/** A birth's date or dates, as they would be typed in the form. */
export function dateText(text: string, birth: Birth): string {
  const [first, second] = [birth, birth.twin].map((group) => {
    if (!group) return '';
    const { calendar, leap } = calendarOf(text, group);
    return `${leap ? '윤' : { solar: '양', lunar: '음', none: '' }[calendar ?? 'none']} ${group.date.text}`;
  });
  if (!second) return first ?? '';
  return `${first} (${second.startsWith(' ') ? (first?.startsWith('양') ? '음' : '양') : ''}${second})`;
}

const DAY_HALF = new RegExp(`^${PERIOD}$`);
const NAMED = new RegExp(`^[^\\d]*[${BRANCHES}](?:[시時()])`);

const TWELVE_HOUR = new RegExp(`^(?:[1-9](?!\\d)|(?:1[0-2]|${SPOKEN_HOUR}) ?[시時])`);

/** 03시 and 10:41 are on the 24-hour clock. So is 10시 41분, unless the message tells some time by the part of the day. */
function lacksHalf(message: string, clock: string): boolean {
  const isExact = /^1[01] ?시 ?\d/.test(clock) && !new RegExp(PERIOD).test(message);
  return TWELVE_HOUR.test(clock) && !isExact && !parseTime(`오후 ${clock}`).problem;
}

/** A clock time says more than the named hour beside it, but they must agree. 오후 may stand apart from its 3시. */
function timeOf(message: string, pieces: Piece[]): Parsed<BirthTime, HourProblem> & { piece?: Piece } {
  const half = pieces.find(({ text }) => DAY_HALF.test(text));
  const hours = pieces.filter(({ text }) => text !== '모름' && !DAY_HALF.test(text));
  const clocks = hours.filter(({ text }) => !NAMED.test(text));
  const piece = clocks[0] ?? hours[0];
  if (!piece) return half ? { problem: 'span', piece: half } : { value: UNKNOWN_TIME, piece: pieces[0] };
  const [clock, ...others] = clocks.map(({ text }) =>
    (half && /^\d/.test(text) ? `${half.text} ${text}` : text).replace(/[()]/g, ''),
  );
  const read = (text = '') => parseBirthTime(text).value?.birthTime;
  if (others.some((other) => read(other) !== read(clock))) return { problem: 'twoHours', piece };
  const names = hours
    .filter((hour) => !clocks.includes(hour))
    .map(({ text }) => (clock ? text.replace(/시? ?\(\d.*/, '시') : text));
  if (clock && names.length === 0 && lacksHalf(message, clock)) return { problem: 'whichHalf', piece };
  return { ...parseBirthTime([...names, clock ?? ''].join(' ')), piece };
}

function genderOf(text: string, birth: Birth): Piece | undefined {
  // In 남편 동생 and 아들 여자친구 the last word is the person.
  const relation = piecesOf(birth, 'relation')
    .filter((piece) => piece.text !== 'self')
    .pop();
  const stated = standing(text, piecesOf(birth, 'gender'));
  return agreed(relation?.text ? [...stated, relation] : stated);
}

function relationOf(text: string, birth: Birth): MessagePerson['relation'] {
  const pieces = piecesOf(birth, 'relation');
  const words = pieces.filter((piece) => piece.text !== 'self').map(({ start, end }) => text.slice(start, end));
  if (words.length === 0) return pieces.length > 0 ? 'self' : null;
  const kinds = Object.keys(KIN) as (keyof typeof KIN)[];
  return kinds.find((kin) => new RegExp(`^(?:큰|작은|막내|친정 ?)?${KIN[kin]}$`, 'i').test(words.join(' '))) ?? 'other';
}

/** Undefined for someone without a whole date, or not yet born. */
export function personOf(text: string, birth: Birth, today: string): MessagePerson | undefined {
  const readings = dateReadings(birth.date.text).value;
  if (!readings) return undefined;
  const said = calendarOf(text, birth);
  const day = readBirthDate(dateText(text, birth), { calendar: 'solar', today });
  const date = day.value?.written ?? readings.find((reading) => reading <= today);
  if (!date || (day.value && day.value.solarBirthDate > today)) return undefined;

  const names = standing(text, piecesOf(birth, 'name'));
  const name = agreed(names.some(({ sure }) => sure) ? names.filter(({ sure }) => sure) : names);
  const gender = genderOf(text, birth);
  const time = timeOf(text, standing(text, piecesOf(birth, 'time')));
  const places = standing(text, piecesOf(birth, 'place'));
  const where = places.find(({ sure }) => sure) ?? places[0];
  const place = where && resolvePlace(where.text);
  const [phone] = piecesOf(birth, 'phone');

  const written = ({ start, end }: Span) => text.slice(start, end);
  const at = (span: Span) => ({ start: span.start, end: span.end, text: written(span) });
  const problems: MessageProblem[] = [];
  // With no calendar named, 2월 30일 may yet be a lunar day.
  if (day.problem && (said.calendar || birth.twin)) {
    problems.push({
      field: 'date',
      problem: day.problem,
      ...at({ ...birth.date, end: (birth.twin ?? birth).date.end }),
    });
  }
  if (time.problem && time.piece) problems.push({ field: 'time', problem: time.problem, ...at(time.piece) });
  if (where && place?.problem) problems.push({ field: 'place', problem: place.problem, ...at(where) });

  const sources = { name, gender, calendar: said.piece, date: birth.date, time: time.piece, place: where, phone };
  return {
    name: name ? written(name).normalize('NFKC') : null,
    gender: gender ? (gender.text === 'M' ? 'M' : 'F') : null,
    relation: relationOf(text, birth),
    calendar: said.calendar ?? (birth.twin && day.value?.calendarInput) ?? null,
    leap: day.value?.leap ?? said.leap ?? false,
    date,
    ...(time.value ?? UNKNOWN_TIME),
    placeId: place?.value?.id ?? null,
    phone: phone?.text ?? null,
    spans: Object.fromEntries(
      Object.entries(sources).flatMap(([field, span]) => (span ? [[field, { start: span.start, end: span.end }]] : [])),
    ),
    problems,
  };
}
