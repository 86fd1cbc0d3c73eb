// What a file would add. A client who is here already gains only the visits that are not.
import {
  clientIdOf,
  eachPaced,
  groupIdOf,
  type Pace,
  peopleIndex,
  type Person,
  type ReadClient,
  type Reading,
  type ReadSession,
  sessionIdOf,
  stretch,
} from '@saju/intake';
import { idOf } from '@saju/records';
import { localDate } from '@/lib/format';
import { AMONG_IDS, type Reader, selectIds } from '../writing/tables';
import { inSlices } from './slices';

export interface PlannedClient {
  client: ReadClient;
  /** The id that the file gives it. */
  ownId: string;
  /** The same, unless it is here under another. */
  id: string;
  isNew: boolean;
  /** The new ones alone. */
  sessions: ReadSession[];
}

type Visit = { clientId: string; at: string; topic: string; note: string };

const visitKey = (clientId: string, date: string, { topic, note }: Pick<Visit, 'topic' | 'note'>) =>
  [clientId, date, topic, note.trim()].join('|');

/** A visit is here if it was imported before, however it was edited or moved since, or was typed in the same words. */
async function dropKnownVisits(sql: Reader, known: PlannedClient[]): Promise<void> {
  const visits = await sql.all<Visit>(
    `SELECT clientId, at, topic, note FROM sessions WHERE clientId ${AMONG_IDS} AND shown`,
    {
      ids: JSON.stringify(known.map(({ id }) => id)),
    },
  );
  const typed = new Set(
    visits.flatMap((visit) =>
      // A row that gives only a date adds nothing to a session of that day.
      [visit, { topic: '', note: '' }].map((texts) => visitKey(visit.clientId, localDate(visit.at), texts)),
    ),
  );
  const ids = new Map<ReadSession, string>();
  for (const { id, ownId, sessions } of known) {
    for (const session of sessions) {
      if (!typed.has(visitKey(id, session.date, session))) ids.set(session, sessionIdOf(ownId, session));
    }
  }
  const here = new Set(
    await selectIds(sql, `SELECT id FROM sessions WHERE id ${AMONG_IDS} AND +shown`, [...ids.values()]),
  );
  for (const planned of known) {
    planned.sessions = planned.sessions.filter((session) => ids.has(session) && !here.has(ids.get(session) ?? ''));
  }
}

export async function planImport(sql: Reader, { clients }: Reading, pace: Pace): Promise<PlannedClient[]> {
  const people = await sql.all<Person & { id: string }>(
    'SELECT id, name, gender, solarBirthDate, birthTime, namedHour FROM clients WHERE shown ORDER BY id',
  );
  const plan: PlannedClient[] = [];
  await eachPaced(clients, stretch(pace, 0, 0.2), (client) => {
    const id = clientIdOf(sql.accountId, client);
    plan.push({ client, ownId: id, id, isNew: true, sessions: client.sessions });
  });

  const [hereIds, ownIds] = [people, plan].map((records) => new Set(records.map(({ id }) => id)));
  // An export may hold two clients of one name and birth, and each is its own.
  const others = peopleIndex(people.filter(({ id }) => !ownIds?.has(id)));
  for (const planned of plan) {
    const id = hereIds?.has(planned.ownId) ? planned.ownId : others.find(planned.client)?.id;
    if (id) Object.assign(planned, { id, isNew: false });
  }
  const known = plan.filter(({ isNew }) => !isNew);
  await inSlices(known, stretch(pace, 0.2, 1), (slice) => dropKnownVisits(sql, slice));
  return plan;
}

/** The groups that would be added or would gain a member, with all their memberships. */
export async function planGroups(sql: Reader, reading: Reading, plan: PlannedClient[]) {
  const clientIds = new Map(plan.map(({ client, id }) => [client, id]));
  const here = new Set(
    await selectIds(sql, 'SELECT id FROM groups WHERE shown UNION ALL SELECT id FROM members WHERE deletedAt IS NULL'),
  );
  const changing = reading.groups.flatMap((read) => {
    const { members: joined, ...group } = { ...read, id: groupIdOf(sql.accountId, read) };
    const members = joined.map(({ client, ...rest }) => ({
      ...rest,
      groupId: group.id,
      clientId: clientIds.get(client),
    }));
    return here.has(group.id) && members.every((member) => here.has(idOf('member', member))) ? [] : { group, members };
  });
  return { groups: changing.map(({ group }) => group), members: changing.flatMap(({ members }) => members) };
}

export function countPlan(plan: PlannedClient[]) {
  const clients = plan.filter(({ isNew }) => isNew).length;
  const sessions = plan.reduce((sum, planned) => sum + planned.sessions.length, 0);
  return { clients, sessions, known: plan.length - clients };
}
