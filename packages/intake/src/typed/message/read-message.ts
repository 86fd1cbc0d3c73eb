// A request as a client sends it, read into people. A wrong value is far worse than a missing one, so nothing is guessed.
import { readBirthDate } from '../birth-date';
import { dateReadings, withYear } from '../date';
import { findPieces } from './find-pieces';
import { type Group, groupPieces } from './group';
import { type Birth, calendarOf, dateText, type MessagePerson, personOf, piecesOf } from './person';
import { type PieceKind, Scan } from './pieces';
import { CORRECTION, ON_PAPER } from './words';

/** In UTF-16 units. */
export const LONGEST_MESSAGE = 5000;

const yearOf = ({ date }: Group) => dateReadings(date.text).value?.[0]?.slice(0, 4);
const notCalendar = ({ pieces }: Group) => pieces.filter(({ kind }) => kind !== 'calendar');

/** The two as one birth, if `next` gives it in the other calendar, corrects it, or is only the date on paper. */
function joined(scan: Scan, birth: Birth, next: Group, today: string): Birth | undefined {
  const year = yearOf(birth);
  const inBoth = (kind: PieceKind) => [birth, next].every((group) => piecesOf(group, kind).length > 0);
  const isOther =
    piecesOf(next, 'relation').some(({ text }) => text !== 'self' || inBoth('relation')) ||
    inBoth('name') ||
    inBoth('gender');
  if (!year || !next.date.text || isOther) return undefined;

  const { plain } = scan;
  const gap = scan.rest.slice(birth.date.end, next.date.start);
  const pieces = [...birth.pieces, ...notCalendar(next)];
  const both = { ...birth, pieces, twin: next };
  const [first, second] = [birth, next].map((group) => calendarOf(plain, group).calendar);
  if (first !== second && readBirthDate(dateText(plain, both), { today }).value) return both;
  if (ON_PAPER.test(scan.before(next.date).slice(-15))) return { ...birth, pieces };
  if (CORRECTION.test(gap) && !/[명분] 더|추가/.test(gap)) {
    const ownYear = withYear(next.date.text, +year).replace(/^20/, /^\d\d\D/.test(birth.date.text) ? '' : '20');
    const date = yearOf(next) ? next.date : { ...next.date, text: ownYear };
    const kept = second || ON_PAPER.test(scan.before(birth.date)) ? notCalendar(birth) : birth.pieces;
    return { date, pieces: [...kept, ...next.pieces] };
  }
  const yearsApart = Math.abs(+(yearOf(next) ?? year) - +year) % 100;
  const isBeside =
    !yearOf(next) || /\([^)]*$/.test(gap) || (first && !inBoth('time') && [0, 1, 99].includes(yearsApart));
  return second && first !== second && isBeside ? both : undefined;
}

/** Twins share all but their times. */
function eachTwin(birth: Birth): Birth[] {
  const times = piecesOf(birth, 'time').filter(({ text }) => /\d/.test(text));
  const shared = birth.pieces.filter(({ kind }) => kind !== 'time' && kind !== 'name' && kind !== 'relation');
  return times.length > 1 ? times.map((time) => ({ ...birth, pieces: [...shared, time] })) : [birth];
}

/** More pieces than a family's births make. */
const MOST_PIECES = 300;

export function readMessage(
  text: string,
  { today }: { today: string },
): { people: MessagePerson[]; problem?: 'tooLong' } {
  if (text.length > LONGEST_MESSAGE) return { people: [], problem: 'tooLong' };
  const scan = new Scan(text);
  const { sender } = findPieces(scan);
  if (scan.pieces.length > MOST_PIECES) return { people: [], problem: 'tooLong' };

  const births: Birth[] = [];
  for (const group of groupPieces(scan)) {
    const last = births.pop();
    const one = last && joined(scan, last, group, today);
    births.push(...(one ? [one] : last ? [last, group] : [group]));
  }

  const forAll = scan.pieces.find(
    (piece) => piece.kind === 'calendar' && /(?:모두|전부|[둘셋넷분명] ?다)\W*$/.test(scan.before(piece)),
  );
  const isSenders =
    births.length === 1 && !scan.pieces.some(({ kind, text }) => kind === 'relation' && text !== 'self');
  for (const birth of births) {
    if (forAll && piecesOf(birth, 'calendar').length === 0) birth.pieces.push(forAll);
    if (sender && isSenders && piecesOf(birth, 'name').length === 0) birth.pieces.push(sender);
  }
  const each = text.includes('쌍둥이') ? births.flatMap(eachTwin) : births;
  return { people: each.flatMap((birth) => personOf(text, birth, today) ?? []) };
}
