// What a file would add, and where it differs from what is here.
import { groupIdOf, type Pace, phraseIdOf, type Reading, type ReadSession, stretch } from '@saju/intake';
import { idOf, type Records } from '@saju/records';
import { getProfile } from '../account/profile';
import { countClients } from '../clients/clients';
import { withOneSelf } from '../groups/members';
import { type Reader, readRecords } from '../writing/tables';
import { readChanges } from '../writing/versions';
import {
  type Aspect,
  clientDifferences,
  type Difference,
  differencesOf,
  settingsDifferences,
  visitDifferences,
} from './differences';
import { type Match, matchClients, type SamePerson } from './match-clients';
import { matchVisits } from './match-visits';
import { inSlices } from './slices';

/** With its new visits alone. */
export type PlannedClient = Match & { sessions: ReadSession[] };

async function compareKnown(sql: Reader, known: PlannedClient[], differences: Difference[]): Promise<void> {
  const stored = await readChanges(
    sql,
    'client',
    known.map(({ id }) => id),
  );
  const visits = await matchVisits(sql, known);
  for (const planned of known) {
    const { client, id, isMerged } = planned;
    if (!isMerged) differences.push(...clientDifferences(stored.get(id)!, client));
    for (const visit of client.sessions) {
      const match = visits.get(visit);
      if (match) differences.push(...visitDifferences(client.name, visit, match));
    }
    planned.sessions = client.sessions.filter((visit) => !visits.has(visit));
  }
}

/** The groups, memberships and phrases that are not here. */
async function planOthers(sql: Reader, reading: Reading, clients: PlannedClient[], differences: Difference[]) {
  async function lacking<Kind extends 'group' | 'member' | 'phrase', Given extends { whose: string }>(
    kind: Kind,
    given: Given[],
    aspects: Aspect[],
  ) {
    const records: Records[Kind][] = await readRecords(
      sql,
      kind,
      given.map((each) => idOf(kind, each)),
    );
    const shown = records.filter((record) => !record.deletedAt && !('binnedAt' in record && record.binnedAt));
    const here = new Map(shown.map((record) => [idOf(kind, record), record]));
    return given.flatMap(({ whose, ...content }) => {
      const id = idOf(kind, content);
      const stored = here.get(id);
      if (stored) differences.push(...differencesOf({ kind, id, whose }, stored, content, aspects));
      return stored ? [] : [content];
    });
  }
  const clientIds = new Map(clients.map(({ client, id }) => [client, id]));
  const groups = reading.groups.map((group) => ({ ...group, id: groupIdOf(sql.accountId, group) }));
  const members = groups.flatMap(({ id: groupId, name, members: joined }) =>
    joined.map(({ client, ...rest }) => ({
      ...rest,
      groupId,
      clientId: clientIds.get(client)!,
      whose: `${name} · ${client.name}`,
    })),
  );
  const phrases = (reading.phrases ?? []).map((phrase) => ({
    ...phrase,
    id: phraseIdOf(sql.accountId, phrase),
    whose: phrase.name,
  }));
  return {
    groups: await lacking(
      'group',
      groups.map(({ id, name, createdAt }) => ({ id, name, whose: name, ...(createdAt && { createdAt }) })),
      ['name'],
    ),
    members: await withOneSelf(sql, await lacking('member', members, ['relation'])),
    phrases: await lacking('phrase', phrases, ['name', 'text']),
  };
}

export async function planImport(sql: Reader, reading: Reading, samePerson: SamePerson, pace: Pace) {
  const matches = await matchClients(sql, reading.clients, samePerson, stretch(pace, 0, 0.2));
  const clients: PlannedClient[] = matches.map((match) => ({ ...match, sessions: match.client.sessions }));
  const differences: Difference[] = [];
  const known = clients.filter(({ isNew }) => !isNew);
  await inSlices(known, stretch(pace, 0.2, 1), (slice) => compareKnown(sql, slice, differences));
  const others = await planOthers(sql, reading, clients, differences);
  if (reading.settings) {
    differences.push(...settingsDifferences(await getProfile(sql), reading.settings, (await countClients(sql)) === 0));
  }
  const counts = {
    clients: new Set(clients.filter(({ isNew }) => isNew).map(({ id }) => id)).size,
    sessions: clients.reduce((sum, { sessions }) => sum + sessions.length, 0),
    known: known.length,
    groups: new Set([...others.groups.map(({ id }) => id), ...others.members.map(({ groupId }) => groupId)]).size,
    phrases: others.phrases.length,
  };
  return { clients, ...others, differences, counts };
}
