// Which of a file's people are here already. Where that is unsure, the practitioner is asked.
import {
  clientIdOf,
  eachPaced,
  nameKey,
  type Pace,
  peopleIndex,
  type Person,
  type ReadClient,
  sessionIdOf,
} from '@saju/intake';
import { exactness } from '@saju/intake/typed';
import { type Client, digestOf, lunarFields } from '@saju/records';
import { numbersIn } from '@/lib/search/phone';
import { AMONG_IDS, type Reader } from '../writing/tables';
import { grouped } from './grouped';

/** By the id that the file gives a person: the client who they are, or null for somebody else. */
export type SamePerson = Record<string, string | null>;

export interface Match {
  client: ReadClient;
  /** The id that the file gives it. */
  ownId: string;
  /** The same, unless it is here under another. */
  id: string;
  isNew: boolean;
  /** It was merged into the client of `id`, which settled how the two differ. */
  isMerged?: boolean;
  /** The clients who it may be. Until the practitioner has said, it counts as new. */
  candidates?: string[];
}

type Known = Person & Pick<Client, 'id' | 'phone' | 'mergedInto'> & { shown: number };

type Offer = (match: Match, clientId: string) => void;

const MOST_CANDIDATES = 5;

function phonesDiffer(one: { phone: string }, other: { phone: string }): boolean {
  const [ours, theirs] = [numbersIn(one.phone), numbersIn(other.phone)];
  return ours.length > 0 && theirs.length > 0 && !ours.some((number) => theirs.includes(number));
}

/** What stays the same when one thing in a person's row is corrected: the time, gender, calendar, date or name. */
function signsOf(person: Person & { phone: string }, notes: string[]): string[] {
  const { gender, solarBirthDate: date, birthTime, namedHour, phone } = person;
  const [name, time] = [nameKey(person.name), birthTime ?? namedHour];
  const [year, month, day] = date.split('-');
  const nearDates = [`${year}-${month}-`, `${year}--${day}`, `-${month}-${day}`, [year, ...[month, day].sort()].join()];
  return [
    ...[date, lunarFields(date).lunarBirthDate].map((either) => `${name}|${either}`),
    ...nearDates.map((near) => `${name}|${gender}|${time}|${near}`),
    ...numbersIn(phone).flatMap((number) => [`${name}|${number}`, `${gender}|${date}|${number}`]),
    ...notes.filter(Boolean).map((note) => `${name}|${digestOf(note.trim())}`),
    ...(birthTime ? [`${gender}|${date}|${birthTime}`] : []),
  ];
}

/** Pairs the people and clients that are left over. A sign that several on either side have tells nothing. */
async function findCorrected(sql: Reader, unmatched: Match[], unclaimed: Known[], offer: Offer): Promise<void> {
  const names = new Set(unmatched.map(({ client }) => nameKey(client.name)));
  const namesakes = unclaimed.filter(({ name }) => names.has(nameKey(name))).map(({ id }) => id);
  const visits = await sql.all<{ clientId: string; note: string }>(
    `SELECT clientId, note FROM sessions WHERE clientId ${AMONG_IDS} AND shown AND length(note) > 10`,
    { ids: JSON.stringify(namesakes) },
  );
  const visitsOf = grouped(visits, ({ clientId }) => [clientId]);
  const notesIn = (sessions: { note: string }[] = []) => sessions.map(({ note }) => note);
  const here = grouped(unclaimed, (known) => signsOf(known, notesIn(visitsOf.get(known.id))));
  for (const [sign, there] of grouped(unmatched, ({ client }) => signsOf(client, notesIn(client.sessions)))) {
    const found = here.get(sign);
    if (found?.length === 1 && there.length === 1) offer(there[0]!, found[0]!.id);
  }
}

/** A merge that is too old to be on record still shows in whom the person's visits belong to. */
async function findHolders(sql: Reader, unmatched: Match[], offer: Offer): Promise<void> {
  const byVisit = new Map(
    unmatched.flatMap((match) =>
      match.client.sessions.slice(0, 1).map((visit) => [sessionIdOf(match.ownId, visit), match]),
    ),
  );
  const held = await sql.all<{ id: string; clientId: string }>(
    `SELECT id, clientId FROM sessions WHERE id ${AMONG_IDS} AND +shown
     AND EXISTS (SELECT 1 FROM clients WHERE clients.id = clientId AND clients.shown)`,
    { ids: JSON.stringify([...byVisit.keys()]) },
  );
  for (const { id, clientId } of held) offer(byVisit.get(id)!, clientId);
}

export async function matchClients(sql: Reader, clients: ReadClient[], said: SamePerson, pace: Pace): Promise<Match[]> {
  const everyone = await sql.all<Known>(
    `SELECT id, name, gender, solarBirthDate, birthTime, namedHour, phone, mergedInto, shown FROM clients
     WHERE shown OR deletedAt IS NULL OR mergedInto IS NOT NULL ORDER BY shown DESC, id`,
  );
  const byId = new Map(everyone.map((known) => [known.id, known]));
  function became(known: Known, passed = [known]): Known {
    const next = known.shown ? undefined : byId.get(known.mergedInto ?? '');
    return next && !passed.includes(next) ? became(next, [...passed, next]) : known;
  }
  const claimed = new Set<string>();
  function settle(match: Match, known: Known) {
    const { id, shown } = became(known);
    Object.assign(match, { id, isNew: !shown, isMerged: id !== known.id });
    claimed.add(known.id);
  }
  const offer: Offer = (match, id) =>
    void (match.candidates = [...new Set([...(match.candidates ?? []), id])].slice(0, MOST_CANDIDATES));

  const matches: Match[] = [];
  await eachPaced(clients, pace, (client) => {
    const ownId = clientIdOf(sql.accountId, client);
    const match = { client, ownId, id: ownId, isNew: true };
    const known = byId.get(ownId);
    if (known) settle(match, known);
    matches.push(match);
  });
  const living = everyone.filter((known) => became(known).shown);
  if (living.length === 0) return matches;

  // An export may hold two clients of one name and birth, and each is its own.
  const exportedIds = new Set(clients.map(({ exported }) => exported?.id));
  const people = peopleIndex(living.filter(({ id }) => !exportedIds.has(id)));
  const unmatched = () => matches.filter(({ isNew }) => isNew);
  for (const match of unmatched()) {
    const same = people.fitting(match.client).find((known) => exactness(known) === exactness(match.client));
    if (same) settle(match, same);
  }
  // One side knows the time less exactly. That is sure while neither could be anyone else.
  const fitting = new Map(unmatched().map((match) => [match, people.fitting(match.client)]));
  const suitors = grouped([...fitting.keys()], (match) => fitting.get(match)!.map(({ id }) => id));
  for (const [match, found] of fitting) {
    const ids = new Set(found.map((known) => became(known).id));
    const isSure = (known: Known) => suitors.get(known.id)?.length === 1 && !phonesDiffer(known, match.client);
    if (ids.size === 1 && found.every(isSure)) settle(match, found[0]!);
    else for (const id of ids) offer(match, id);
  }

  const strangers = unmatched();
  if (strangers.length === 0) return matches;
  const unclaimed = living.filter(({ id, shown }) => shown && !claimed.has(id) && !exportedIds.has(id));
  await pace(1);
  if (unclaimed.length > 0) await findCorrected(sql, strangers, unclaimed, offer);
  await findHolders(
    sql,
    strangers.filter(({ client }) => !client.exported),
    offer,
  );
  for (const match of strangers) {
    const answer = said[match.ownId];
    if (answer && match.candidates?.includes(answer)) settle(match, byId.get(answer)!);
  }
  return matches;
}
