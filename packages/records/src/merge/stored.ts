import type { Change, RecordKind } from '../changes';

/** A record as the server holds it. Stamps are unique within an account, and pulls follow their order. */
export type Stored = { key: string; stampMs: number; change: Change };

export const keyFor = (kind: RecordKind, id: string) => `${kind}:${id}`;

export function keyOf({ kind, record }: Change): string {
  return keyFor(kind, kind === 'member' ? `${record.groupId}:${record.clientId}` : record.id);
}

/** The client that this change keeps alive: that of a live session, and null for anything else. */
export function clientKeptBy({ kind, record }: Change): string | null {
  return kind === 'session' && record.deletedAt === null ? record.clientId : null;
}
