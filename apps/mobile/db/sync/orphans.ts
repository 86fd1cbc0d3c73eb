// Notes without a client: the texts, saved or still drafts, that a deletion never saw. They are shown to be moved or deleted.
import {
  amended,
  AUTHORS,
  childrenOf,
  describe,
  NO_CLIENT,
  stampsByField,
  textsIn,
  toStoredText,
  type Change,
} from '@saju/records';
import type { Database, Transaction } from '../connection/database';
import { DbFailure } from '../connection/failure';
import { readState } from '../connection/state';
import { getDraft, removeDraft } from '../sessions/drafts';
import { deleteRecords } from '../writing/deletions';
import { queueChanges } from '../writing/family';
import { saveRecord } from '../writing/saves';
import { childIds, readRecords, selectIds, tableOf } from '../writing/tables';
import { readChanges, UNREAD } from '../writing/versions';

export type Orphan = {
  kind: 'session' | 'rival' | 'draft';
  id: string;
  at: string;
  /** Its client's, as the author knew it. Null if no device had that client any more. */
  name: string | null;
  text: string;
};

/** Only a client that left a marker is looked for, since all the others would take a walk through every session. */
const LOST_CLIENTS = `
  SELECT id FROM versions WHERE kind = 'client' AND marker IS NOT NULL
    AND NOT EXISTS (SELECT 1 FROM versions AS newer WHERE newer.kind = '${UNREAD}' AND newer.id = 'client:' || versions.id)
  UNION ALL SELECT '${NO_CLIENT}'`;

const SESSION_TEXTS = describe('session').texts;
const CLIENT_TEXTS = describe('client').texts;

const lines = (values: readonly string[]) =>
  `concat_ws(char(10), ${values.map((value) => `nullif(${value}, '')`).join(', ')})`;
const within = (json: string, fields: readonly string[]) => lines(fields.map((field) => `${json} ->> '${field}'`));
const nameOf = (clientId: string) => `(SELECT name FROM clients WHERE clients.id = ${clientId})`;

const orphanSessions = (shown: string) => `
  SELECT 'session' AS kind, id, at, coalesce(formerName, ${nameOf('coalesce(formerClientId, clientId)')}) AS name,
    ${lines(SESSION_TEXTS)} AS text
  FROM sessions WHERE clientId IN lost AND ${shown}`;

const DRAFT_TEXT = within('fields', [...SESSION_TEXTS, ...CLIENT_TEXTS]);

/** The condition that a row of `drafts` is offered here, and so not as an unfinished note. */
export const IS_ORPHAN_DRAFT = `(${DRAFT_TEXT} <> '' AND (drafts.clientId IN (${LOST_CLIENTS})
  OR (SELECT marker FROM versions WHERE kind = 'session' AND versions.id = drafts.id) NOTNULL))`;

/** The newest comes first. */
export function listOrphans(db: Pick<Database, 'all'>): Promise<Orphan[]> {
  return db.all(
    `WITH lost AS MATERIALIZED (${LOST_CLIENTS}) SELECT * FROM (
       ${orphanSessions('shown')} UNION ALL ${orphanSessions('NOT shown AND +deletedAt IS NULL')}
       UNION ALL SELECT 'rival', id, updatedAt, coalesce(formerName, ${nameOf('clientId')}), ${within('lost', CLIENT_TEXTS)}
       FROM rivals WHERE clientId IN lost AND deletedAt IS NULL
       UNION ALL SELECT 'draft', id, updatedAt, ${nameOf('clientId')}, ${DRAFT_TEXT} FROM drafts WHERE ${IS_ORPHAN_DRAFT}
     ) WHERE text <> '' ORDER BY at DESC, id`,
  );
}

/** Gives notes the name of their deleted client. The name that the author knew replaces another device's. */
async function nameOrphans(tx: Transaction, orphans: Change[]) {
  if (orphans.length === 0) return;
  const { author } = await readState(tx);
  const clientOf = ({ record }: Change) => String(record.formerClientId ?? record.clientId);
  const names = new Map((await readRecords(tx, 'client', orphans.map(clientOf))).map(({ id, name }) => [id, name]));
  const named = orphans.flatMap((change) => {
    const [stamps, formerName] = [stampsByField(change), names.get(clientOf(change))];
    const isOwn = textsIn(change).some((field) => stamps.get(field)?.by === author);
    const namedBy = stamps.get('formerName')?.by;
    const isNamed = change.record.formerName && !(isOwn && namedBy === AUTHORS.naming);
    return isNamed || !formerName ? [] : amended(change, { formerName }, isOwn ? AUTHORS.namingOwn : AUTHORS.naming);
  });
  await queueChanges(tx, named);
}

/** Before deleted parents are purged: what they left behind is named if it has a text, and otherwise follows them. */
export async function settleOrphans(tx: Transaction): Promise<void> {
  for (const parent of ['client', 'group'] as const) {
    const deleted = await selectIds(tx, `SELECT id FROM ${tableOf(parent)} WHERE deletedAt IS NOT NULL`);
    if (deleted.length === 0) continue;
    for (const child of childrenOf(parent)) {
      const left = [...(await readChanges(tx, child.kind, await childIds(tx, child, deleted)))];
      const blank = left.filter(([, change]) => textsIn(change).length === 0);
      await nameOrphans(
        tx,
        left.filter((each) => !blank.includes(each)).map(([, change]) => change),
      );
      if (blank.length > 0)
        await deleteRecords(
          tx,
          child.kind,
          blank.map(([id]) => id),
        );
    }
    const copies = await childIds(tx, { kind: 'session', column: 'clientId' }, [NO_CLIENT]);
    await nameOrphans(tx, [...(await readChanges(tx, 'session', copies)).values()]);
  }
}

/** A draft becomes a session or, if it is of a standing note, a rival of the client's own. */
async function saveDraftFor(tx: Transaction, id: string, clientId: string) {
  const draft = await getDraft(tx, id);
  if (!draft) throw new DbFailure('gone');
  const typed = (field: string) => toStoredText(String(draft.fields[field] ?? ''));
  if (id === draft.clientId) {
    await saveRecord(tx, 'rival', {
      id: tx.newId(),
      fields: { clientId, lost: { standingNote: typed('standingNote') } },
    });
  } else {
    const texts = Object.fromEntries(SESSION_TEXTS.map((field) => [field, typed(field)]));
    const fields = { clientId, at: typed('at') || draft.updatedAt, followUp: typed('followUp') || null, ...texts };
    await saveRecord(tx, 'session', { id: tx.newId(), fields });
  }
  await removeDraft(tx, id);
}

const HOUSED = {
  session: { formerName: null, formerClientId: null, conflictCopy: false, binnedAt: null },
  rival: { formerName: null },
};

export function rehomeOrphan(db: Database, { kind, id }: Orphan, clientId: string): Promise<void> {
  return db.write('save', async (tx) => {
    if (kind === 'draft') await saveDraftFor(tx, id, clientId);
    else await saveRecord(tx, kind, { id, fields: { clientId, ...HOUSED[kind] } });
  });
}

export function deleteOrphan(db: Database, { kind, id }: Orphan): Promise<void> {
  return db.write('save', async (tx) => {
    await (kind === 'draft' ? removeDraft(tx, id) : deleteRecords(tx, kind, [id]));
    tx.changed('purge');
  });
}
