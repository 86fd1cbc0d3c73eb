// Saving the people of a pasted message, all of them or none.
import { type Client, type MemberRelation, toStoredText } from '@saju/records';
import type { Database, Transaction } from '../connection/database';
import { writeGroup } from '../groups/groups';
import { writeMember } from '../groups/members';
import { saveRecord } from '../writing/saves';
import { AMONG_IDS, readRecords } from '../writing/tables';
import { findSameClients } from './client-list';
import { type ClientInput, writeClient } from './clients';

/** What the message calls someone, counted from its writer. */
type Called = MemberRelation | null | undefined;

interface Request {
  clients: ClientInput[];
  /** In the order of `clients`. */
  relations?: Called[];
  /** Becomes a session of its writer, or else of the first client. */
  note?: string;
  /** For the group that several clients are put in. */
  groupName?: string;
}

export interface Saved {
  clientIds: string[];
  groupId?: string;
}

/** Two people of one message may share a name and a birth date, as twins not yet named do. */
const TWINS_DIFFER = ['birthTime', 'namedHour', 'gender'] as const;

async function keepNote(tx: Transaction, { id: clientId, pillars }: Client, note: string) {
  const same = 'SELECT 1 FROM sessions WHERE clientId = $clientId AND shown AND note = $note';
  if (await tx.first(same, { clientId, note })) return;
  const at = new Date(tx.now()).toISOString();
  const fields = { clientId, at, topic: '', note, followUp: null, pillarsAsRead: pillars };
  await saveRecord(tx, 'session', { id: tx.newId(), fields });
}

/** A group that has them all already, or else a new one. Relations hold only where the writer is among them. */
async function groupOf(tx: Transaction, called: Map<string, Called>, name: string): Promise<string> {
  const [clientIds, relations] = [[...called.keys()], [...called.values()]];
  const known = await tx.first<{ groupId: string }>(
    `SELECT groupId FROM members CROSS JOIN groups ON groups.id = groupId
     WHERE clientId ${AMONG_IDS} AND members.deletedAt IS NULL AND groups.shown
     GROUP BY groupId HAVING count(*) = json_array_length($ids)`,
    { ids: JSON.stringify(clientIds) },
  );
  if (known) return known.groupId;
  const { id: groupId } = await writeGroup(tx, { id: tx.newId(), name });
  const writer = relations.includes('self') || relations[0] ? relations.indexOf('self') : 0;
  for (const [index, clientId] of clientIds.entries()) {
    const kin = writer >= 0 && relations[index] !== 'self' && relations[index];
    await writeMember(tx, { groupId, clientId, relation: index === Math.max(writer, 0) ? 'self' : kin || 'other' });
  }
  return groupId;
}

/** Someone who is here already, by name and birth date, stays as they are. Passing `cap` fails as `clientCap`. */
export function saveRequest(
  db: Database,
  { clients, relations, note, groupName }: Request,
  cap?: number,
): Promise<Saved> {
  return db.write('save', async (tx) => {
    const called = new Map<string, Called>();
    for (const [index, client] of clients.entries()) {
      const twins = clients.filter((other) => TWINS_DIFFER.some((column) => other[column] !== client[column]));
      const same = (await findSameClients(tx, client)).find(({ id }) => !twins.some((twin) => twin.id === id));
      called.set((same ?? (await writeClient(tx, client, cap))).id, relations?.[index]);
    }
    const clientIds = [...called.keys()];
    const [writer] = await readRecords(tx, 'client', [
      clientIds.find((id) => called.get(id) === 'self') ?? clientIds[0]!,
    ]);
    if (writer && note) await keepNote(tx, writer, toStoredText(note));
    return { clientIds, groupId: groupName && called.size > 1 ? await groupOf(tx, called, groupName) : undefined };
  });
}
