import { z } from 'zod';
import { changeSchema, markerColumns, toWire, type Change } from '../changes';
import { isKnownKind, keyOf, RECORD_KINDS, schemaOf } from '../kinds';
import { describeIssues } from '../refusal';
import { STORAGE_FULL, TOO_LARGE } from '../errors';
import { SYNC_LIMITS, type PushResponse } from '../routes';
import { isSameVersion, merge } from './merge';
import { stamped } from './rows';

/** A record as the server holds it. `stampMs` is unique within an account, and pulls follow its order. */
export type Stored = { key: string; stampMs: number; change: Change };

/** One account as it stood before the push. The caller holds its lock until the merge's rows are written. */
export type MergeSource = {
  lastStampMs: number;
  /** The bytes that it stores, as a share of its limit. */
  usedShare: number;
  read(keys: string[]): Promise<Stored[]>;
};

/** `index` is the change's place in the push. */
type Checked = { index: number; change: Change };
type Rejected = PushResponse['rejected'];

// Checking is a quarter of a push's work unless it is compiled.
const ENVELOPE = z.compile(changeSchema.omit({ editIds: true }));
const inRecord = (schema: z.ZodType) => z.compile(z.object({ record: schema }));
const UNKNOWN_KIND = inRecord(z.object({ id: z.string().regex(/^[\w:-]{1,120}$/) }));
const KNOWN_KINDS = new Map(
  RECORD_KINDS.map((kind) => {
    const mask: Record<string, true> = Object.fromEntries(markerColumns(kind).map((column) => [column, true]));
    return [kind as string, { live: inRecord(schemaOf(kind)), marker: inRecord(schemaOf(kind).pick(mask)) }];
  }),
);

/**
 * Sorts the valid changes from the faulty, by the envelope and the fields that this release knows. The rest passes as
 * it came. Whatever owner a record names, it becomes the sender's.
 */
export function checkChanges(sent: unknown[], accountId: string) {
  const changes: Checked[] = [];
  const rejected: Rejected = [];
  sent.forEach((candidate, index) => {
    const { data: change, error } = ENVELOPE.safeParse(candidate);
    if (error) return void rejected.push({ index, reason: describeIssues(error) });
    const { kind, record } = change;
    if (isKnownKind(kind) && 'ownerId' in schemaOf(kind).shape) record.ownerId = accountId;
    const schema = KNOWN_KINDS.get(kind)?.[record.deletedAt === null ? 'live' : 'marker'] ?? UNKNOWN_KIND;
    const fault = schema.safeParse(change).error;
    if (fault) rejected.push({ index, reason: describeIssues(fault) });
    else changes.push({ index, change });
  });
  return { changes, rejected };
}

/** Deleting adds a few bytes of its own, for which there is this much room past the limit. */
const CEILING = 1.1;

const contentLength = ({ record }: Change) => JSON.stringify({ ...record, binnedAt: null }).length;

type Step = { sent: Change; stored?: Change; merged: Change; keepsLoser: boolean };

/** A full account still takes deletions, moves to and from the bin, and edits that add nothing. */
function hasRoomFor({ sent, stored, merged, keepsLoser }: Step, usedShare: number): boolean {
  if (usedShare < 1) return true;
  const shrinks = (length: (change: Change) => number) =>
    Boolean(stored && !keepsLoser && length(merged) <= length(stored));
  if (usedShare >= CEILING) return shrinks((change) => JSON.stringify(change).length);
  return sent.record.deletedAt !== null || shrinks(contentLength);
}

type Push = { changes: Checked[]; nowMs: number };

/** The rows to write for one push: each key once, stamped in order after the account's last stamp. */
export async function mergePush(source: MergeSource, { changes, nowMs }: Push) {
  const before = new Map<string, Stored>();
  const writes = new Map<string, Change>();
  const rejected: Rejected = [];
  const load = async (wanted: Change[]) => {
    for (const row of await source.read([...new Set(wanted.map(keyOf))])) before.set(row.key, row);
  };

  /** Gives the reason, with nothing taken, if the record or the account would grow too large. */
  async function take(sent: Change, usedShare = 0): Promise<string | undefined> {
    const key = keyOf(sent);
    const row = before.get(key);
    const stored = writes.get(key) ?? (row && stamped(row.change));
    const incoming = stamped(sent, stored);
    const [merged, ...kept] = stored ? merge(stored, incoming) : [incoming];
    const change = toWire(merged);
    if (JSON.stringify(change).length > SYNC_LIMITS.changeLength) return TOO_LARGE;
    if (!hasRoomFor({ sent, stored, merged: change, keepsLoser: kept.length > 0 }, usedShare)) return STORAGE_FULL;

    // What keeps a loser is stamped first: whoever pulls the winner then holds it too.
    if (kept.length > 0) await load(kept);
    for (const keeper of kept) await take(keeper);
    if (!stored || !isSameVersion(change, stored)) {
      writes.delete(key);
      writes.set(key, change);
    }
    return undefined;
  }

  await load(changes.map(({ change }) => change));
  for (const { index, change } of changes) {
    const reason = await take(change, source.usedShare);
    if (reason) rejected.push({ index, reason });
  }
  const firstStampMs = Math.max(nowMs, source.lastStampMs + 1);
  const rows: Stored[] = [...writes].map(([key, change], index) => ({ key, change, stampMs: firstStampMs + index }));
  return { rows, rejected };
}
