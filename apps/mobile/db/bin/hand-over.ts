// What becomes of all that belongs to a client who is merged into another.
import { idOf, type ChildKind } from '@saju/records';
import type { Transaction } from '../connection/database';
import { getDraft, removeDraft, writeDraft } from '../sessions/drafts';
import { deleteRecords } from '../writing/deletions';
import { saveFields, saveRecord, basisOf } from '../writing/saves';
import { childIds, readRecords, selectIds } from '../writing/tables';
import { readChanges } from '../writing/versions';

type Move = (tx: Transaction, ids: string[], clientId: string) => Promise<unknown>;

const reassign =
  (kind: 'session' | 'rival'): Move =>
  (tx, ids, clientId) =>
    saveFields(
      tx,
      kind,
      ids.map((id) => ({ id, fields: { clientId } })),
    );

/** A membership's id names its client, so it is made anew. Where both are in one group, the one who stays keeps her relation, unless the other was `self`. */
const rejoin: Move = async (tx, ids, clientId) => {
  const own = await childIds(tx, { kind: 'member', column: 'clientId' }, [clientId]);
  for (const { groupId, relation } of await readRecords(tx, 'member', ids)) {
    const fields = { groupId, clientId, relation };
    const id = idOf('member', fields);
    if (relation === 'self' || !own.includes(id)) await saveRecord(tx, 'member', { id, fields });
  }
  await deleteRecords(tx, 'member', ids);
};

const MOVES: Record<ChildKind<'client'>, Move> = {
  session: reassign('session'),
  rival: reassign('rival'),
  member: rejoin,
};

/** Sessions that are also about either client. None is about its own. */
async function renameInSessions(tx: Transaction, from: string, to: string) {
  const naming = `SELECT id FROM sessions WHERE aboutClientIds <> '[]'
    AND EXISTS (SELECT 1 FROM json_each($ids) WHERE instr(aboutClientIds, value))`;
  const sessions = await readRecords(tx, 'session', await selectIds(tx, naming, [from, to]));
  const edits = sessions
    .filter(({ deletedAt }) => deletedAt === null)
    .map(({ id, clientId, aboutClientIds }) => {
      const named = new Set(aboutClientIds.map((other) => (other === from ? to : other)));
      named.delete(clientId);
      return { id, fields: { aboutClientIds: [...named] } };
    });
  await saveFields(tx, 'session', edits);
}

/** The draft takes the place of the note that it was written over, if the other's note holds that, or else follows it. */
async function moveStandingDraft(tx: Transaction, from: string, to: string) {
  const typed = (await getDraft(tx, from))?.fields.standingNote;
  if (typeof typed !== 'string') return;
  const clients = await readChanges(tx, 'client', [from, to]);
  const savedNote = (id: string) => String(clients.get(id)?.record.standingNote ?? '');
  const own = await getDraft(tx, to);
  const [over, note] = [savedNote(from), String(own?.fields.standingNote ?? savedNote(to))];
  const parts = `\n\n${note}\n\n`.split(`\n\n${over}\n\n`);
  const standingNote = (!own && parts.length === 2 ? [parts[0], typed, parts[1]] : [note, typed]).join('\n\n').trim();
  await writeDraft(tx, {
    id: to,
    clientId: to,
    fields: { standingNote },
    basis: own?.basis ?? basisOf(clients.get(to)),
  });
  await removeDraft(tx, from);
}

/** Gives the client `to` the records, drafts and earlier texts of the client `from`. What is in the bin stays there. */
export async function handOver(tx: Transaction, from: string, to: string): Promise<void> {
  for (const kind of Object.keys(MOVES) as ChildKind<'client'>[]) {
    await MOVES[kind](tx, await childIds(tx, { kind, column: 'clientId' }, [from]), to);
  }
  await renameInSessions(tx, from, to);
  await tx.run('UPDATE earlierTexts SET recordId = $to WHERE recordId = $from', { from, to });
  await moveStandingDraft(tx, from, to);
  if (await tx.run('UPDATE drafts SET clientId = $to WHERE clientId = $from', { from, to })) tx.changed('draft');
}
