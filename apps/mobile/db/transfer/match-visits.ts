// Which of a file's visits are here already.
import { type ReadSession, sessionIdOf } from '@saju/intake';
import { type Session, stampsByField } from '@saju/records';
import { localDate } from '@/lib/format';
import { AMONG_IDS, isShown, type Reader, readRecords, selectIds } from '../writing/tables';
import { readChanges } from '../writing/versions';
import type { Match } from './match-clients';

const HOUR_MS = 3_600_000;
/** Shorter notes, such as "신년 운세", are written at many visits. */
const TELLING_LENGTH = 30;

/** The dates that an instant has in the world's time zones. */
const datesAnywhere = (at: string) =>
  [-12, 0, 14].map((hours) => new Date(Date.parse(at) + hours * HOUR_MS).toISOString().slice(0, 10));

const wordsOf = ({ topic, note }: Pick<Session, 'topic' | 'note'>) => `${topic}|${note.trim()}`;
const NO_WORDS = wordsOf({ topic: '', note: '' });

/** A row that gives only a date adds nothing to a session of that day. */
const keysOn = (dates: string[], session: Session) =>
  dates.flatMap((date) => [`${date}|${wordsOf(session)}`, `${date}|${NO_WORDS}`]);

/** How a visit was known: by its id, by its words, or as an imported one that the file now words or dates otherwise. */
export type VisitMatch = { session: Session; by: 'id' | 'words' | 'date' | 'note' };

export async function matchVisits(sql: Reader, known: Match[]): Promise<Map<ReadSession, VisitMatch>> {
  const visits = known.flatMap(({ client, id: clientId, ownId }) =>
    client.sessions.map((visit) => ({ visit, clientId, id: sessionIdOf(ownId, visit) })),
  );
  const ids = await selectIds(
    sql,
    `SELECT id FROM sessions WHERE clientId ${AMONG_IDS} AND shown`,
    known.map(({ id }) => id),
  );
  const sessions = (await readRecords(sql, 'session', [...ids, ...visits.map(({ id }) => id)])).filter(isShown);

  // A visit that was imported before is here, however it was edited or moved since.
  const byId = new Map(sessions.map((session) => [session.id, session]));
  const matches = new Map<ReadSession, VisitMatch>();
  const free = new Set(sessions);
  function claim(visit: ReadSession, session: Session | undefined, by: VisitMatch['by']) {
    if (!session) return;
    matches.set(visit, { session, by });
    free.delete(session);
  }
  for (const { visit, id } of visits) claim(visit, byId.get(id), 'id');

  const left = () => visits.filter(({ visit }) => !matches.has(visit));
  if (left().length === 0) return matches;
  function pair(
    by: VisitMatch['by'],
    among: Session[],
    keysOf: (session: Session) => string[],
    keysFor: (visit: ReadSession) => string[],
  ) {
    const index = new Map<string, Session>();
    for (const session of among) for (const key of keysOf(session)) index.set(`${session.clientId}|${key}`, session);
    const shared = among === sessions;
    for (const { visit, clientId } of left()) {
      const found = keysFor(visit).map((key) => index.get(`${clientId}|${key}`));
      claim(
        visit,
        found.find((session) => session && (shared || free.has(session))),
        by,
      );
    }
  }
  const dated = (visit: ReadSession) =>
    [visit.note, visit.bareNote ?? visit.note].map((note) => `${visit.date}|${wordsOf({ ...visit, note })}`);
  pair('words', sessions, (session) => keysOn([localDate(session.at)], session), dated);
  pair('words', [...free], (session) => keysOn(datesAnywhere(session.at), session), dated);

  // A session that was typed here in other words may well be another visit, so only imported ones count as corrected.
  const changes = await readChanges(
    sql,
    'session',
    [...free].map(({ id }) => id),
  );
  const imported = [...free].filter(({ id }) =>
    [...stampsByField(changes.get(id)!).values()].some(({ at }) => at === 0),
  );
  const telling = (texts: Pick<Session, 'topic' | 'note'>) =>
    texts.note.length < TELLING_LENGTH ? [] : [wordsOf(texts)];
  pair('note', imported, telling, telling);
  pair(
    'date',
    imported,
    ({ at }) => [localDate(at)],
    ({ date }) => [date],
  );
  return matches;
}
