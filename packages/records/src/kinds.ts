// Each kind of record, described once. Merging, the device's tables, cascades and markers are derived from this.
import type { z } from 'zod';
import {
  BIRTH_COLUMNS,
  clientSchema,
  groupMemberSchema,
  groupSchema,
  phraseSchema,
  rivalSchema,
  sessionSchema,
} from './records';

interface Description {
  schema: z.ZodObject;
  /** The columns that name the records it belongs to. It is hidden and deleted with them. */
  parents: Record<string, 'client' | 'group'>;
  /** Columns that only make sense together, and so merge as one field. Any other column is a field by itself. */
  joined: Record<string, readonly string[]>;
  /** The fields whose losing value is kept, and what it is kept as. */
  kept: readonly string[];
  keptAs?: 'copy' | 'rival';
}

/** Worked out from the birth, the school and the settled side of a term: never compared, and never merged. */
export const CHART_COLUMNS = ['lunarBirthDate', 'lunarLeap', 'timeUnknown', 'correctedBirthAt', 'pillars'] as const;

const KINDS = {
  client: {
    schema: clientSchema,
    parents: {},
    joined: { birth: [...BIRTH_COLUMNS, 'timeZone', ...CHART_COLUMNS] },
    kept: ['birth', 'standingNote', 'memo'],
    keptAs: 'rival',
  },
  group: { schema: groupSchema, parents: {}, joined: {}, kept: [] },
  session: {
    schema: sessionSchema,
    parents: { clientId: 'client' },
    joined: { followUp: ['followUp', 'followUpDone'] },
    kept: ['topic', 'note', 'clientText', 'clientTitle'],
    keptAs: 'copy',
  },
  member: { schema: groupMemberSchema, parents: { groupId: 'group', clientId: 'client' }, joined: {}, kept: [] },
  rival: { schema: rivalSchema, parents: { clientId: 'client' }, joined: {}, kept: [] },
  phrase: { schema: phraseSchema, parents: {}, joined: {}, kept: ['text'], keptAs: 'copy' },
} satisfies Record<string, Description>;

export type RecordKind = keyof typeof KINDS;
export type Records = { [Kind in RecordKind]: z.output<(typeof KINDS)[Kind]['schema']> };

export const RECORD_KINDS = Object.keys(KINDS) as RecordKind[];

export const isKnownKind = (kind: string): kind is RecordKind => RECORD_KINDS.includes(kind as RecordKind);

const UNKNOWN_KIND: Omit<Description, 'schema'> = { parents: {}, joined: {}, kept: [] };

/** A kind from a newer release merges column by column. */
export const describe = (kind: string): Omit<Description, 'schema'> => (isKnownKind(kind) ? KINDS[kind] : UNKNOWN_KIND);

export const schemaOf = (kind: RecordKind): z.ZodObject => KINDS[kind].schema;

/** The kinds that belong to this one, each with the column that names it. */
export function childrenOf(kind: string): { kind: RecordKind; column: string }[] {
  return RECORD_KINDS.flatMap((child) =>
    Object.entries(describe(child).parents).flatMap(([column, parent]) =>
      parent === kind ? { kind: child, column } : [],
    ),
  );
}

/** The columns that name a record. A membership has no id but those of its group and client. */
export const idColumns = (kind: string): string[] =>
  isKnownKind(kind) && !('id' in schemaOf(kind).shape) ? Object.keys(describe(kind).parents) : ['id'];

export const idOf = (kind: string, record: object): string =>
  idColumns(kind)
    .map((column) => (record as Record<string, unknown>)[column])
    .join(':');

export const keyOf = ({ kind, record }: { kind: string; record: object }) => `${kind}:${idOf(kind, record)}`;
