// From what was read to what is stored. Ids derive from the content, so that two devices make the same records.
import type { Place, School } from '@saju/engine';
import { chartFieldsOf, derivedId, type RecordKind, type Records } from '@saju/records';
import { personKey } from '../people/same-person';
import type { ReadClient, ReadGroup, ReadPhrase, ReadSession } from '../people/types';

/** For clients of whom the file does not say. */
export interface Defaults {
  place: Place;
  school: School | null;
}

/** Every field of a kind, so that the compiler asks where a file keeps a new one. */
export type WholeContent<Kind extends RecordKind> = Omit<
  Records[Kind],
  'ownerId' | 'createdAt' | 'updatedAt' | 'deletedAt' | 'binnedAt' | 'formerClientId' | 'formerName'
> & { createdAt?: string };

export const clientIdOf = (accountId: string, client: ReadClient) =>
  client.exported?.id ?? derivedId(accountId, `client|${personKey(client)}`);

/** Enough to tell apart one client's notes of one day. Hashing whole notes into their ids took a tenth of an import. */
function digest(text: string): string {
  let hash = 0x811c9dc5;
  for (let index = 0; index < text.length; index++) hash = Math.imul(hash ^ text.charCodeAt(index), 0x01000193);
  return `${text.length}:${hash}`;
}

/** `clientId` is what `clientIdOf` gave, even if the session then goes to a client who was here already. */
export const sessionIdOf = (clientId: string, { exported, date, time, followUp, topic, note, bareNote }: ReadSession) =>
  exported?.id ?? derivedId(clientId, [date, time, followUp, topic, digest(bareNote ?? note)].join('|'));

export const groupIdOf = (accountId: string, { id, key, name }: ReadGroup) =>
  id ?? derivedId(accountId, `group|${key ?? name}`);

export const phraseIdOf = (accountId: string, { id, name, text }: ReadPhrase) =>
  id ?? derivedId(accountId, `phrase|${name}|${digest(text)}`);

export function clientContent(
  client: ReadClient,
  id: string,
  { place: home, school }: Defaults,
): WholeContent<'client'> {
  const { place, dayPillar: _, sessions: __, exported, ...own } = client;
  const fields = {
    ...own,
    ...(place ?? { placeId: home.id, longitude: home.longitude, timeZone: home.timeZone }),
    ...{ repeatedHour: null, school, termChoice: null, mergedInto: null },
    ...exported,
  };
  return { ...fields, ...chartFieldsOf(fields), id };
}

/** A visit without a time is put at noon, so that it keeps its date in nearby time zones. */
export function sessionContent(
  { date, time, exported, bareNote: _, ...own }: ReadSession,
  id: string,
  clientId: string,
): WholeContent<'session'> {
  const at = exported?.at ?? new Date(`${date}T${time ?? '12:00'}`).toISOString();
  const blank = { clientText: '', clientTitle: '', readForYear: null, aboutClientIds: [], pillarsAsRead: null };
  return { ...own, ...blank, conflictCopy: false, ...exported, at, id, clientId };
}
