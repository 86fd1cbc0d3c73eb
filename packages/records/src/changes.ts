import { z } from 'zod';
import { clientSchema, groupMemberSchema, groupSchema, instantSchema, sessionSchema } from './records';

/** How many edit ids a record keeps, on the device and on the server. */
export const EDIT_HISTORY = 20;

const live = { deletedAt: z.null() };
const deleted = { deletedAt: instantSchema };
const times = { createdAt: true, updatedAt: true } as const;

// A deleted record travels, and is stored, as a marker: its ids and times. Parsing drops any content sent with it.
const ownedMarkerSchema = groupSchema.pick({ id: true, ownerId: true, ...times }).extend(deleted);
const sessionMarkerSchema = ownedMarkerSchema.extend({ clientId: z.uuid() });
const memberMarkerSchema = groupMemberSchema.pick({ groupId: true, clientId: true, ...times }).extend(deleted);

/** `deletedAt` picks the schema, so that an error names the faulty field and not the whole union. */
function liveOrMarker<Live extends z.ZodType, Marker extends z.ZodType>(liveSchema: Live, markerSchema: Marker) {
  return z.unknown().transform((value, context): z.output<Live> | z.output<Marker> => {
    const isDeleted = typeof value === 'object' && value !== null && 'deletedAt' in value && value.deletedAt !== null;
    const parsed = isDeleted ? markerSchema.safeParse(value) : liveSchema.safeParse(value);
    if (parsed.success) return parsed.data;
    for (const { path, message } of parsed.error.issues) context.addIssue({ code: 'custom', path, message });
    return z.NEVER;
  });
}

const liveClientSchema = clientSchema.extend(live);

const history = {
  /**
   * Oldest first; the last one names this version. A pull hands over the server's list: the device stores it with the
   * record and appends one id for each save. That keeps a resend after a restored backup free of needless copies.
   */
  editIds: z
    .array(z.string().regex(/^[\w-]{1,64}$/))
    .min(1)
    .max(EDIT_HISTORY),
};

/** One record as a push sends it and a pull returns it. `record.deletedAt === null` tells content from a marker. */
export const changeSchema = z.discriminatedUnion('kind', [
  z.object({ kind: z.literal('client'), record: liveOrMarker(liveClientSchema, ownedMarkerSchema), ...history }),
  z.object({
    kind: z.literal('session'),
    record: liveOrMarker(sessionSchema.extend(live), sessionMarkerSchema),
    ...history,
    /** Push only: the live client of a live session. A faulty copy is dropped, so that it cannot hold back a note. */
    client: liveClientSchema.optional().catch(undefined),
    /**
     * Push only: true if pulls have passed this record by, as they do one that was set aside. The push's cursor then
     * says nothing of what the device has seen of it.
     */
    missedPulls: z.boolean().optional(),
  }),
  z.object({ kind: z.literal('group'), record: liveOrMarker(groupSchema.extend(live), ownedMarkerSchema), ...history }),
  z.object({
    kind: z.literal('member'),
    record: liveOrMarker(groupMemberSchema.extend(live), memberMarkerSchema),
    ...history,
  }),
]);

export type Change = z.infer<typeof changeSchema>;
export type RecordKind = Change['kind'];
export type ChangeOf<Kind extends RecordKind> = Extract<Change, { kind: Kind }>;

/** The `updatedAt` of a save: the clock, or one millisecond past the record's last value, whichever is later. */
export function nextUpdatedAt(previous: string, nowMs: number): string {
  const lastWritableMs = Date.UTC(9999, 11, 31, 23, 59, 59, 999);
  return new Date(Math.min(Math.max(nowMs, Date.parse(previous) + 1), lastWritableMs)).toISOString();
}
