import { toStoredText, type Client, type Session } from '@saju/records';
import { isTodayOrLater } from '@/lib/forms/session-form';
import type { Database } from '../connection/database';
import { settleBin } from '../writing/binning';
import { deleteWithDrafts } from '../writing/deletions';
import { getDraft, removeDraft, basisWithDraft, type Draft } from './drafts';
import { DbFailure } from '../connection/failure';
import { saveRecord, basisOf, type Basis } from '../writing/saves';
import { isShown, readRecords } from '../writing/tables';
import { contentOf, readChanges } from '../writing/versions';

/** The fields that the editor changed. `id` is made when it opens, and is its draft's key too. A new session needs `at`. */
type SessionInput = Pick<Session, 'id' | 'clientId'> &
  Partial<
    Pick<
      Session,
      'at' | 'topic' | 'note' | 'clientText' | 'followUp' | 'followUpDone' | 'readForYear' | 'aboutClientIds'
    >
  >;

const TEXTS = ['topic', 'note', 'clientText'] as const;

/**
 * Adds or edits a session, and removes its draft in the same transaction. The first save stamps the client's pillars,
 * as does any up to the visit's own day. A text brings what was binned in the meantime back, and outlasts a deletion as a note without a client.
 */
export function saveSession(db: Database, { id, clientId, ...entered }: SessionInput, basis?: Basis) {
  return db.write('save', async (tx): Promise<{ session: Session; basis: Basis }> => {
    const [stored] = await readRecords(tx, 'session', [id]);
    // Another device may have moved the session since the editor opened.
    const ownerId = stored?.clientId ?? clientId;
    const [client] = await readRecords(tx, 'client', [ownerId]);
    if (!stored && !client) throw new DbFailure('gone');
    const blank = stored ? {} : { clientId, topic: '', note: '', followUp: null };
    const fields: Partial<Session> = { ...blank, ...entered };
    const isUnderWay = !stored || [stored.at, entered.at].some((at) => at && isTodayOrLater(at, tx.now()));
    if (client && isUnderWay) fields.pillarsAsRead = client.pillars;
    for (const name of TEXTS) if (entered[name] !== undefined) fields[name] = toStoredText(entered[name]);
    // A new date is a new follow-up.
    if (entered.followUp !== undefined && entered.followUp !== stored?.followUp) fields.followUpDone ??= false;
    const saved = await saveRecord(tx, 'session', { id, fields, basis });
    // Only now: the earlier texts of a session that is not stored go with its draft.
    await removeDraft(tx, id);
    if (stored?.binnedAt) await settleBin(tx, 'session', [id]);
    if (client?.binnedAt) await settleBin(tx, 'client', [ownerId]);
    return { session: saved.record, basis: saved.basis };
  });
}

/** Null if the session or its client is unknown, deleted or in the bin. */
export function getSession(db: Database, id: string): Promise<Session | null> {
  return db.exclusively(async (sql) => {
    const [session] = await readRecords(sql, 'session', [id]);
    if (!isShown(session)) return null;
    return (await sql.first('SELECT 1 FROM clients WHERE id = $id AND shown', { id: session.clientId }))
      ? session
      : null;
  });
}

export type OpenedSession = {
  id: string;
  client: Client;
  /** Null until its first save. */
  session: Session | null;
  draft: Draft | null;
  basis: Basis;
};

/** A session for the editor; `newFor` names the client of one never saved. What is no longer shown opens only for its draft. */
export function openSession(db: Database, id: string, newFor?: string): Promise<OpenedSession | null> {
  return db.exclusively(async (sql) => {
    const change = (await readChanges(sql, 'session', [id])).get(id);
    const session = change?.stamps ? contentOf('session', change) : null;
    const draft = await getDraft(sql, id);
    const [client] = await readRecords(sql, 'client', [session?.clientId ?? draft?.clientId ?? newFor ?? '']);
    const isOpenable = draft !== null || (isShown(client) && (change ? isShown(session ?? undefined) : true));
    return client && isOpenable ? { id, client, session, draft, basis: basisWithDraft(basisOf(change), draft) } : null;
  });
}

/** Deletes a session and its draft; for one that was never saved, the draft alone. */
export function deleteSession(db: Database, id: string): Promise<void> {
  return db.write('save', async (tx) => {
    await deleteWithDrafts(tx, 'session', [id]);
    tx.changed('purge');
  });
}

/** Ticks a follow-up, keeps a conflict copy, renews the pillars or moves a session to another client. Fails as `gone`. */
export function changeSession(
  db: Database,
  id: string,
  fields: Partial<Pick<Session, 'clientId' | 'followUpDone' | 'conflictCopy' | 'pillarsAsRead' | 'clientTitle'>>,
): Promise<void> {
  return db.write('save', async (tx) => {
    const { clientId } = fields;
    const [stored] = await readRecords(tx, 'session', [id]);
    const [client] = await readRecords(tx, 'client', [clientId ?? stored?.clientId ?? '']);
    if (stored?.deletedAt !== null || !isShown(client)) throw new DbFailure('gone');
    // A session under the wrong client was not read with that client's pillars.
    const moved = clientId !== undefined &&
      clientId !== stored.clientId && {
        pillarsAsRead: client.pillars,
        aboutClientIds: stored.aboutClientIds.filter((other) => other !== clientId),
      };
    await saveRecord(tx, 'session', { id, fields: { ...fields, ...moved } });
    if (moved) tx.changed('draft');
  });
}
