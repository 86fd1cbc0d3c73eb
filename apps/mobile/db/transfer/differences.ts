// Where a file and the records that are here disagree. An empty text is filled; anything else waits to be taken.
import {
  nameKey,
  type ReadClient,
  type ReadSession,
  sessionContent,
  type Settings,
  timesFit,
  withLines,
} from '@saju/intake';
import { exactness } from '@saju/intake/typed';
import {
  type Change,
  type Client,
  countCodePoints,
  digestOf,
  NEW_PROFILE,
  type RecordKind,
  type Session,
  TEXT_LIMITS,
  valueOf,
} from '@saju/records';
import { numbersIn } from '@/lib/search/phone';
import { basisOf } from '../writing/saves';
import { contentOf } from '../writing/versions';
import type { VisitMatch } from './match-visits';
import { CHART_INPUTS } from '../clients/clients';

export type Values = Record<string, unknown>;

/** Some fields of one record, as they are here and as the file would have them. */
export interface Amendment {
  kind: RecordKind | 'settings';
  id: string;
  ours: Values;
  theirs: Values;
}

const OF_CLIENT = ['birth', 'name', 'phone', 'memo', 'standingNote'] as const;
const OF_VISIT = ['at', 'topic', 'note', 'clientText', 'clientTitle', 'readForYear', 'followUp'] as const;
const OF_SETTINGS = ['displayName', 'contactLine', 'defaultPlaceId', 'defaultSchool', 'sortPref'] as const;

export type Aspect = (typeof OF_CLIENT | typeof OF_VISIT | typeof OF_SETTINGS)[number] | 'relation' | 'text';

/** The aspects that are several columns. */
const JOINED: Partial<Record<Aspect, readonly string[]>> = {
  birth: CHART_INPUTS,
  followUp: ['followUp', 'followUpDone'],
};

export interface Difference extends Amendment {
  /** The same in the preview and in the import. */
  key: string;
  aspect: Aspect;
  /** The name of the client, group or phrase. */
  whose: string;
  /** When the session was. */
  at?: string;
  /** Ours is empty, so the file's is taken without asking. */
  fills: boolean;
}

type Subject = Pick<Difference, 'kind' | 'id' | 'whose' | 'at'>;

export const isSame = (one: Values, other: Values, columns: readonly string[]) =>
  valueOf(one, [...columns]) === valueOf(other, [...columns]);

/** `given` leaves out what the file does not say. */
export function differencesOf(
  subject: Subject,
  stored: Values,
  given: Values,
  aspects: readonly Aspect[],
): Difference[] {
  return aspects.flatMap((aspect) => {
    const columns = JOINED[aspect] ?? [aspect];
    const ours = Object.fromEntries(columns.map((column) => [column, stored[column]]));
    const theirs = Object.fromEntries(
      columns.map((column) => [column, (given[column] === undefined ? stored : given)[column]]),
    );
    if (isSame(ours, theirs, columns)) return [];
    const key = `${subject.id}|${aspect}|${digestOf(JSON.stringify([ours, theirs]))}`;
    return { ...subject, key, aspect, ours, theirs, fills: ours[aspect] === '' };
  });
}

/** A list says nothing where its cell is empty, or gives the time less exactly. */
function birthInList(
  stored: Client,
  { gender, solarBirthDate, calendarInput, birthTime, namedHour, place }: ReadClient,
) {
  const time = { birthTime, namedHour };
  const keepsTime = timesFit(stored, time) && exactness(time) <= exactness(stored);
  return {
    gender,
    ...(solarBirthDate !== stored.solarBirthDate && { solarBirthDate, calendarInput, repeatedHour: null }),
    ...(!keepsTime && { ...time, repeatedHour: null }),
    ...(place?.placeId !== stored.placeId && place),
  };
}

/** Ours with the lines that it lacks. Where both do not fit, the choice is between them. */
function joined(ours: string, theirs: string, limit: number): string {
  const both = ours ? withLines(ours, theirs.split('\n').filter(Boolean)) : theirs;
  return countCodePoints(both) <= limit ? both : theirs;
}

/** A list's lines replace what a file brought, and are added to what the practitioner wrote. */
function linesInList(change: Change, field: 'memo' | 'standingNote', theirs: string): string {
  const ours = String(change.record[field] ?? '');
  const both = joined(ours, theirs, field === 'memo' ? TEXT_LIMITS.memo : TEXT_LIMITS.note);
  return both !== ours && basisOf(change)[field]?.at === 0 ? theirs : both;
}

function clientInList(change: Change, stored: Client, client: ReadClient): Values {
  const [numbers, known] = [numbersIn(client.phone), numbersIn(stored.phone)];
  const hasPhone =
    numbers.length > 0 ? numbers.every((each) => known.includes(each)) : stored.phone.includes(client.phone);
  return {
    ...birthInList(stored, client),
    ...(nameKey(client.name) !== nameKey(stored.name) && { name: client.name }),
    ...(!hasPhone && { phone: client.phone }),
    memo: linesInList(change, 'memo', client.memo),
    standingNote: linesInList(change, 'standingNote', client.standingNote),
  };
}

export function clientDifferences(change: Change, client: ReadClient): Difference[] {
  const stored = contentOf('client', change);
  const given = client.exported
    ? { ...client, ...client.place, ...client.exported }
    : clientInList(change, stored, client);
  return differencesOf({ kind: 'client', id: stored.id, whose: stored.name }, stored, given, OF_CLIENT);
}

function visitInList(visit: ReadSession, at: string, { by, session }: VisitMatch): Partial<Session> {
  const { topic, note, bareNote = note, followUp, followUpDone } = visit;
  const withDetails = joined(session.note, note.slice(bareNote.length).trim(), TEXT_LIMITS.note);
  // A row that has its session's id is as it was imported, but for details such as a fee: the rest was edited here.
  if (by === 'id') return { note: withDetails };
  return {
    note: by === 'date' && bareNote && note !== session.note.trim() ? note : withDetails,
    ...(by === 'note' && { at }),
    ...(topic && { topic }),
    ...(followUp && followUp !== session.followUp && { followUp, followUpDone }),
  };
}

export function visitDifferences(whose: string, visit: ReadSession, match: VisitMatch): Difference[] {
  const { session } = match;
  const { at } = sessionContent(visit, session.id, session.clientId);
  const given = visit.exported?.id ? { ...visit, ...visit.exported, at } : visitInList(visit, at, match);
  return differencesOf({ kind: 'session', id: session.id, whose, at: session.at }, session, given, OF_VISIT);
}

/** An account without clients takes the settings that it has not chosen itself. */
export function settingsDifferences(stored: Settings, given: Settings, isEmpty: boolean): Difference[] {
  return differencesOf({ kind: 'settings', id: '', whose: '' }, stored, given, OF_SETTINGS).map((difference) => ({
    ...difference,
    fills: difference.fills || (isEmpty && isSame(stored, NEW_PROFILE, [difference.aspect])),
  }));
}
