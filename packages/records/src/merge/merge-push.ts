import { changeSchema, type Change } from '../changes';
import { describeIssues } from '../refusal';
import type { PushResponse } from '../routes';
import { clientKeptBy, keyFor, keyOf, type Stored } from './stored';
import { conflictCopyOf, restoredClient, settle, type DeriveId, type LiveClient } from './versions';

/** One account as it stood before the push. The caller holds its lock until the merge's rows are written. */
export type MergeSource = {
  lastStampMs: number;
  read(keys: string[]): Promise<Stored[]>;
  liveSessionsOf(clientIds: string[]): Promise<{ key: string; clientId: string }[]>;
};

type Push = { changes: Change[]; lastPulledAt?: string | null; nowMs: number; deriveId: DeriveId };

/** Sorts the valid changes from the faulty. Whatever owner a record names, it becomes the sender's. */
export function checkChanges(sent: unknown[], accountId: string) {
  const changes: Change[] = [];
  const rejected: PushResponse['rejected'] = [];
  sent.forEach((candidate, index) => {
    const { data: change, error } = changeSchema.safeParse(candidate);
    if (error) {
      rejected.push({ index, reason: describeIssues(error) });
      return;
    }
    if (change.kind !== 'member') change.record.ownerId = accountId;
    if (change.kind === 'session' && change.client) change.client.ownerId = accountId;
    changes.push(change);
  });
  return { changes, rejected };
}

/** The rows to write for one push: each key once, stamped in order after the account's last stamp. */
export async function mergePush(source: MergeSource, push: Push): Promise<Stored[]> {
  const clientIds = new Set(push.changes.flatMap(clientsConcerned));
  const keys = new Set([...push.changes.map(keyOf), ...[...clientIds].map((id) => keyFor('client', id))]);
  const before = new Map((await source.read([...keys])).map((row) => [row.key, row]));

  const { winners, copies } = settleAll(push, before);
  // A copy that exists already stays as it is, even if it has since been edited or deleted.
  if (copies.size > 0) for (const { key } of await source.read([...copies.keys()])) copies.delete(key);
  // Copies are stamped first: a device that pulls a winner over its own text then holds the copy too.
  const writes = new Map([...copies, ...winners]);

  const current = (clientId: string) => {
    const key = keyFor('client', clientId);
    return writes.get(key) ?? before.get(key)?.change;
  };
  const gone = [...clientIds].filter((id) => current(id)?.record.deletedAt !== null);
  if (gone.length > 0) {
    const untouched = (await source.liveSessionsOf(gone)).filter(({ key }) => !writes.has(key));
    const needed = new Set([...untouched.map(({ clientId }) => clientId), ...[...writes.values()].map(clientKeptBy)]);
    const contents = newestClients([...[...before.values()].map(({ change }) => change), ...push.changes]);
    for (const id of gone) {
      const content = needed.has(id) && contents.get(id);
      if (content) writes.set(keyFor('client', id), restoredClient(content, current(id), push.deriveId));
    }
  }

  const firstStampMs = Math.max(push.nowMs, source.lastStampMs + 1);
  return [...writes].map(([key, change], index) => ({ key, change, stampMs: firstStampMs + index }));
}

function clientsConcerned({ kind, record }: Change): string[] {
  if (kind === 'client') return [record.id];
  return kind === 'session' ? [record.clientId] : [];
}

/** A stored winner is written again too, so that its new stamp takes it to the device that lost. */
function settleAll({ changes, lastPulledAt, deriveId }: Push, before: Map<string, Stored>) {
  const cursorMs = lastPulledAt ? Date.parse(lastPulledAt) : -Infinity;
  const winners = new Map<string, Change>();
  const copies = new Map<string, Change>();
  for (const sent of changes) {
    const key = keyOf(sent);
    const incoming: Change =
      sent.kind === 'session' ? { kind: sent.kind, record: sent.record, editIds: sent.editIds } : sent;
    const row = before.get(key);
    const stored = winners.get(key) ?? row?.change;
    if (!stored) {
      winners.set(key, incoming);
      continue;
    }
    const pulled = stored === row?.change && row.stampMs <= cursorMs && !(sent.kind === 'session' && sent.missedPulls);
    const outcome = settle(stored, incoming, pulled);
    if (!outcome) continue;
    winners.set(key, outcome.winner);
    const copy = outcome.unseen && conflictCopyOf(outcome.unseen, outcome.winner, deriveId);
    if (copy) copies.set(keyOf(copy), copy);
  }
  return { winners, copies };
}

/** The newest live content of each client, among its own records and the copies that came with sessions. */
function newestClients(changes: Change[]): Map<string, LiveClient> {
  const newest = new Map<string, LiveClient>();
  for (const change of changes) {
    const client = change.kind === 'client' ? change.record : change.kind === 'session' ? change.client : undefined;
    if (client?.deletedAt === null && client.updatedAt > (newest.get(client.id)?.updatedAt ?? '')) {
      newest.set(client.id, client);
    }
  }
  return newest;
}
