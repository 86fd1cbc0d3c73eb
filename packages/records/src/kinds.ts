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

/** A column with one of these names makes a record a child, also in a release that does not know its kind. */
const PARENT_COLUMNS = { clientId: 'client', groupId: 'group', sessionId: 'session' } as const;

interface Description {
  schema: z.ZodObject;
  /** The columns that name the records it belongs to. It is hidden and deleted with them. */
  parents: Partial<typeof PARENT_COLUMNS>;
  /** Columns that only make sense together, and so merge as one field. Any other column is a field by itself. */
  joined: Record<string, readonly string[]>;
  /** What the practitioner wrote. A text is kept when it loses, and when a deletion or the bin has not seen it. */
  texts: readonly string[];
  /** The other fields that are kept when they lose. */
  alsoKept: readonly string[];
}

/** Worked out from the birth, the school and the settled side of a term: never compared, and never merged. */
export const CHART_COLUMNS = ['lunarBirthDate', 'lunarLeap', 'timeUnknown', 'correctedBirthAt', 'pillars'] as const;

const KINDS = {
  client: {
    schema: clientSchema,
    parents: {},
    joined: { birth: [...BIRTH_COLUMNS, 'timeZone', ...CHART_COLUMNS], binnedAt: ['binnedAt', 'mergedInto'] },
    texts: ['standingNote', 'memo'],
    alsoKept: ['birth', 'phone'],
  },
  group: { schema: groupSchema, parents: {}, joined: {}, texts: [], alsoKept: [] },
  session: {
    schema: sessionSchema,
    parents: { clientId: 'client' },
    joined: { followUp: ['followUp', 'followUpDone'] },
    texts: ['topic', 'note', 'clientText', 'clientTitle'],
    alsoKept: [],
  },
  member: {
    schema: groupMemberSchema,
    parents: { groupId: 'group', clientId: 'client' },
    joined: {},
    texts: [],
    alsoKept: [],
  },
  rival: { schema: rivalSchema, parents: { clientId: 'client' }, joined: {}, texts: [], alsoKept: [] },
  phrase: { schema: phraseSchema, parents: {}, joined: {}, texts: ['text'], alsoKept: [] },
} satisfies Record<string, Description>;

export type RecordKind = keyof typeof KINDS;
export type Records = { [Kind in RecordKind]: z.output<(typeof KINDS)[Kind]['schema']> };

/** The kinds that belong to `Parent`. Code that treats each in its own way is typed by this, so none is forgotten. */
export type ChildKind<Parent extends RecordKind> = {
  [Kind in RecordKind]: `${Parent}Id` extends keyof (typeof KINDS)[Kind]['parents'] ? Kind : never;
}[RecordKind];

/** The kinds that have a field to keep. */
export type KeptKind = {
  [Kind in RecordKind]: [(typeof KINDS)[Kind]['texts' | 'alsoKept'][number]] extends [never] ? never : Kind;
}[RecordKind];

export const RECORD_KINDS = Object.keys(KINDS) as RecordKind[];

export const isKnownKind = (kind: string): kind is RecordKind => RECORD_KINDS.includes(kind as RecordKind);

const UNKNOWN_KIND: Omit<Description, 'schema'> = { parents: PARENT_COLUMNS, joined: {}, texts: [], alsoKept: [] };

/** A kind from a newer release merges column by column. */
export const describe = (kind: string): Omit<Description, 'schema'> => (isKnownKind(kind) ? KINDS[kind] : UNKNOWN_KIND);

export const keptFields = (kind: string): string[] => [...describe(kind).alsoKept, ...describe(kind).texts];

/** The fields in which a record has a text. A rival's is the client's that it keeps. */
export function textsIn({ kind, record }: { kind: string; record: Record<string, unknown> }): string[] {
  if (kind !== 'rival') return describe(kind).texts.filter((field) => record[field]);
  return textsIn({ kind: 'client', record: { ...(record.lost as object) } }).map(() => 'lost');
}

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
