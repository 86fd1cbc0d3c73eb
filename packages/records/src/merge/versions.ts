import { EDIT_HISTORY, nextUpdatedAt, type Change, type ChangeOf } from '../changes';
import type { Client } from '../records';

export type LiveClient = Client & { deletedAt: null };

/** The same name always gives the same UUID, so that a repeated merge makes nothing twice. */
export type DeriveId = (name: string) => string;

const editIdOf = (change: Change) => change.editIds.at(-1) ?? '';

function isNewer(one: Change, other: Change): boolean {
  const [oneTime, otherTime] = [one.record.updatedAt, other.record.updatedAt];
  return oneTime === otherTime ? editIdOf(one) > editIdOf(other) : oneTime > otherTime;
}

function historyEndingIn(editId: string, earlier: string[]): string[] {
  return [...new Set(earlier.filter((id) => id !== editId)), editId].slice(-EDIT_HISTORY);
}

/**
 * Settles two versions of one record; null for a repeat. `unseen` is the loser, unless the winner's author knew it:
 * by having pulled it (`pulled`), or by listing its edit id. An incoming loser is never known, whatever the cursor.
 */
export function settle(stored: Change, incoming: Change, pulled: boolean): { winner: Change; unseen?: Change } | null {
  if (stored.editIds.includes(editIdOf(incoming))) return null;
  const [winner, loser] = isNewer(incoming, stored) ? [incoming, stored] : [stored, incoming];
  const known = winner === incoming && (pulled || incoming.editIds.includes(editIdOf(stored)));
  return {
    winner: { ...winner, editIds: historyEndingIn(editIdOf(winner), [...stored.editIds, ...incoming.editIds]) },
    unseen: known ? undefined : loser,
  };
}

/** A new session that holds the loser's text, unless the winner says the same. */
export function conflictCopyOf(loser: Change, winner: Change, deriveId: DeriveId): ChangeOf<'session'> | null {
  if (loser.kind !== 'session' || winner.kind !== 'session' || loser.record.deletedAt !== null) return null;
  const [lost, kept] = [loser.record, winner.record];
  if (
    kept.deletedAt === null &&
    kept.topic === lost.topic &&
    kept.note === lost.note &&
    kept.clientText === lost.clientText
  ) {
    return null;
  }
  const id = deriveId(`copy:${lost.id}:${editIdOf(loser)}`);
  return { kind: 'session', record: { ...lost, id, conflictCopy: true }, editIds: [id] };
}

/** Brings a client back in place of its marker, dated after both. With no marker, the copy is stored as it is. */
export function restoredClient(content: LiveClient, marker: Change | undefined, deriveId: DeriveId): Change {
  const updatedAt = marker
    ? nextUpdatedAt(marker.record.updatedAt, Date.parse(content.updatedAt) + 1)
    : content.updatedAt;
  const editId = deriveId(`restore:${content.id}:${updatedAt}`);
  return { kind: 'client', record: { ...content, updatedAt }, editIds: historyEndingIn(editId, marker?.editIds ?? []) };
}
