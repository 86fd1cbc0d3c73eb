import { differingPositions, placeById } from '@saju/engine';
import { BIRTH_COLUMNS, type BirthFields, chartFieldsOf, type Client, toStoredText } from '@saju/records';
import type { Sql } from '../connection/connection';
import type { Database, Transaction } from '../connection/database';
import { settleBin } from '../writing/binning';
import { deleteWithDrafts } from '../writing/deletions';
import { updatePlannedPillars } from '../sessions/as-read';
import { getDraft, removeDraft, basisWithDraft, type Draft } from '../sessions/drafts';
import { DbFailure } from '../connection/failure';
import { saveFields, saveRecord, basisOf, type Basis } from '../writing/saves';
import { isShown, readRecords } from '../writing/tables';
import { contentOf, readChanges } from '../writing/versions';

/** What the form gives. `id` is made when the form opens, so that a double tap saves one client. */
export type ClientInput = BirthFields & Pick<Client, 'id' | 'name' | 'gender' | 'calendarInput' | 'memo' | 'phone'>;

/** A birth is given whole or not at all. */
export type ClientFields = Partial<Omit<ClientInput, 'id'> & Pick<Client, 'standingNote'>>;

/** All that a client's chart and luck follow from. */
export const CHART_INPUTS = [...BIRTH_COLUMNS, 'timeZone', 'gender', 'school', 'termChoice'] as const;

const TIDY = {
  name: (text: string) => toStoredText(text).trim(),
  phone: (text: string) => toStoredText(text).trim(),
  memo: toStoredText,
  standingNote: toStoredText,
};

/** Texts as they are stored, and with a birth its zone and chart. Throws the engine's error for an impossible birth. */
function toStored(fields: ClientFields, stored?: Client) {
  const tidied = { ...fields };
  for (const name of Object.keys(TIDY) as (keyof typeof TIDY)[]) {
    const text = fields[name];
    if (text !== undefined) tidied[name] = TIDY[name](text);
  }
  if (fields.placeId === undefined) return tidied;
  // A place that this release lacks keeps the zone that it came with.
  const timeZone = placeById(fields.placeId)?.timeZone ?? fields.timeZone ?? stored?.timeZone;
  return { ...tidied, timeZone, ...chartFieldsOf({ ...stored, ...fields, timeZone } as BirthFields) };
}

/**
 * Adds a client. With a `cap`, adding to that many clients or more fails as `clientCap`. Whether the birth lies in the
 * future is the form's to check.
 */
export async function writeClient(tx: Transaction, { id, ...fields }: ClientInput, cap?: number): Promise<Client> {
  const [stored] = await readRecords(tx, 'client', [id]);
  if (cap !== undefined && !isShown(stored) && (await countClients(tx)) >= cap) throw new DbFailure('clientCap');
  return (await saveRecord(tx, 'client', { id, fields: toStored(fields, stored) })).record;
}

export const saveClient = (db: Database, client: ClientInput, { cap }: { cap?: number } = {}) =>
  db.write('save', (tx) => writeClient(tx, client, cap));

/** Saves over a client that another device may have binned or deleted meanwhile: a text then brings it back, or is kept apart. */
export async function editClient(tx: Transaction, id: string, fields: ClientFields, basis?: Basis) {
  const [stored] = await readRecords(tx, 'client', [id]);
  if (!stored) throw new DbFailure('gone');
  const saved = await saveRecord(tx, 'client', { id, fields: toStored(fields, stored), basis });
  if (stored.binnedAt) await settleBin(tx, 'client', [id]);
  if (differingPositions(stored.pillars, saved.record.pillars).length > 0)
    await updatePlannedPillars(tx, [saved.record]);
  return { client: saved.record, basis: saved.basis };
}

/** Saves the fields that a form changed. Saving the standing note removes its draft. */
export function changeClient(db: Database, id: string, fields: ClientFields, basis?: Basis) {
  return db.write('save', async (tx) => {
    if (fields.standingNote !== undefined) await removeDraft(tx, id);
    return editClient(tx, id, fields, basis);
  });
}

/** Gives many clients one school. Those that are no longer shown are left out. */
export function changeClients(db: Database, ids: string[], fields: Pick<ClientFields, 'school'>): Promise<void> {
  return db.write('save', async (tx) => {
    const shown = (await readRecords(tx, 'client', ids)).filter(isShown);
    const edits = shown.map(({ id }) => ({ id, fields }));
    const saved = (await saveFields(tx, 'client', edits)).map(({ record }) => record);
    await updatePlannedPillars(tx, saved);
  });
}

export type OpenedClient = { client: Client; draft: Draft | null; basis: Basis };

/** A client for a form, with the draft of its standing note. One that is no longer shown opens only for its draft. */
export function openClient(db: Database, id: string): Promise<OpenedClient | null> {
  return db.exclusively(async (sql) => {
    const change = (await readChanges(sql, 'client', [id])).get(id);
    if (!change?.stamps) return null;
    const [client, draft] = [contentOf('client', change), await getDraft(sql, id)];
    return draft || isShown(client) ? { client, draft, basis: basisWithDraft(basisOf(change), draft) } : null;
  });
}

/** In the order of `ids`, leaving out any that is unknown, deleted or in the bin. */
export async function getClients(db: Database, ids: string[]): Promise<Client[]> {
  const found = new Map((await readRecords(db, 'client', ids)).map((client) => [client.id, client]));
  return ids.map((id) => found.get(id)).filter(isShown);
}

export async function getClient(db: Database, id: string): Promise<Client | null> {
  return (await getClients(db, [id]))[0] ?? null;
}

export async function countClients(db: Pick<Sql, 'all'>): Promise<number> {
  // An unfiltered count only adds up an index's pages; the hidden, which are few, have an index of their own.
  const [row] = await db.all<{ count: number }>(
    `SELECT (SELECT count(*) FROM clients) - (SELECT count(*) FROM clients WHERE NOT shown) AS count`,
  );
  return row?.count ?? 0;
}

/** Deletes a client with its sessions, drafts and memberships. */
export function deleteClient(db: Database, id: string): Promise<void> {
  return db.write('save', (tx) => deleteWithDrafts(tx, 'client', [id]));
}
