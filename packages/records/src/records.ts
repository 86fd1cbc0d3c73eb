import { z } from 'zod';
import { limitedText, TEXT_LIMITS } from './text';

/** An instant as `Date.toISOString` writes it, so that text order is time order. */
export const instantSchema = z.iso.datetime({ precision: 3 });

const pillarSchema = z.object({ stem: z.int().min(0).max(9), branch: z.int().min(0).max(11) });

export const pillarsSchema = z.object({
  year: pillarSchema,
  month: pillarSchema,
  day: pillarSchema,
  hour: pillarSchema.optional(),
});

/** How a chart's day, hour and starting age are reckoned. */
export const schoolSchema = z.strictObject({
  correction: z.enum(['trueSolar', 'longitude', 'flat30', 'clock']),
  ratHour: z.enum(['nextDay', 'sameDay']),
  startingAge: z.enum(['exact', 'wholeDays']),
});

export const placeIdSchema = limitedText(80).min(1);

const lifetime = { createdAt: instantSchema, updatedAt: instantSchema, deletedAt: instantSchema.nullable() };

/** When the record was moved to the bin. A client's sessions and memberships are hidden with it. */
const binnedAt = instantSchema.nullable().default(null);

/** On a note whose client was deleted: the name that its author knew. */
const formerName = limitedText(TEXT_LIMITS.clientName).nullable().default(null);

/** The `clientId` of a session that keeps the unseen text of a deleted one. */
export const NO_CLIENT = '00000000-0000-0000-0000-000000000000';

export const clientSchema = z.object({
  id: z.uuid(),
  ownerId: z.uuid(),
  name: limitedText(TEXT_LIMITS.clientName).min(1),
  gender: z.enum(['M', 'F']),
  calendarInput: z.enum(['solar', 'lunar']),
  /** Whether `lunarBirthDate` is in a leap month, whichever calendar was typed. */
  lunarLeap: z.boolean(),
  solarBirthDate: z.iso.date(),
  lunarBirthDate: z.string().regex(/^\d{4}-\d{2}-\d{2}$/),
  birthTime: z.iso.time({ precision: -1 }).nullable(),
  timeUnknown: z.boolean(),
  /** 0 is the 子 hour that opens the date, 1–11 are 丑 to 亥, 12 is the 子 hour that closes it. */
  namedHour: z.int().min(0).max(12).nullable().default(null),
  /** Which of the two, for a clock time that occurred twice. */
  repeatedHour: z.enum(['first', 'second']).nullable().default(null),
  placeId: placeIdSchema,
  longitude: z.number().min(-180).max(180),
  /** The birthplace's IANA zone, so that a release which lacks the place can still draw the chart. */
  timeZone: limitedText(80).nullable().default(null),
  /** Null is the default school: true solar time, the day turning at 23:00, the exact starting age. */
  school: schoolSchema.nullable().default(null),
  /** The side of a term that the practitioner settled on. It holds only while the birth is on that date. */
  termChoice: z
    .object({ side: z.enum(['before', 'after']), solarBirthDate: z.iso.date() })
    .nullable()
    .default(null),
  /** True solar time, `1987-07-15T08:22:05`: a sundial's reading, not an instant. A cache, like `pillars`. */
  correctedBirthAt: z.iso.datetime({ local: true }).nullable(),
  pillars: pillarsSchema,
  /** Memo tags, one a line. */
  memo: limitedText(TEXT_LIMITS.memo),
  phone: limitedText(TEXT_LIMITS.phone).default(''),
  /** Private, and about the client rather than one visit. */
  standingNote: limitedText(TEXT_LIMITS.note).default(''),
  /** The client that this one became, when the two were merged. */
  mergedInto: z.uuid().nullable().default(null),
  binnedAt,
  ...lifetime,
});

export const sessionSchema = z.object({
  id: z.uuid(),
  clientId: z.uuid(),
  ownerId: z.uuid(),
  at: instantSchema,
  topic: limitedText(TEXT_LIMITS.topic),
  note: limitedText(TEXT_LIMITS.note),
  clientText: limitedText(TEXT_LIMITS.note).default(''),
  /** Stands over `clientText` on what the client receives. */
  clientTitle: limitedText(TEXT_LIMITS.clientTitle).default(''),
  /** The year that it was read for, where that was chosen. */
  readForYear: z.int().nullable().default(null),
  /** The other clients whom it is about. It does not belong to them, and they may be gone. */
  aboutClientIds: z.array(z.uuid()).default([]),
  followUp: z.iso.date().nullable(),
  followUpDone: z.boolean().default(false),
  pillarsAsRead: pillarsSchema.nullable().default(null),
  /** Set on the copy that keeps the losing text when two devices edited one session. */
  conflictCopy: z.boolean().default(false),
  /** Where `clientId` is `NO_CLIENT`: whom it was written for. */
  formerClientId: z.uuid().nullable().default(null),
  formerName,
  binnedAt,
  ...lifetime,
});

export const groupSchema = z.object({
  id: z.uuid(),
  ownerId: z.uuid(),
  name: limitedText(TEXT_LIMITS.groupName).min(1),
  binnedAt,
  ...lifetime,
});

/** A text of the practitioner's own, saved to be inserted again. */
export const phraseSchema = z.object({
  id: z.uuid(),
  ownerId: z.uuid(),
  name: limitedText(TEXT_LIMITS.phraseName),
  text: limitedText(TEXT_LIMITS.note),
  /** Set on the copy that keeps the losing text when two devices edited one phrase. */
  conflictCopy: z.boolean().default(false),
  ...lifetime,
});

export const MEMBER_RELATIONS = ['self', 'parent', 'child', 'spouse', 'sibling', 'friend', 'other'] as const;

export const groupMemberSchema = z.object({
  groupId: z.uuid(),
  clientId: z.uuid(),
  relation: z.enum(MEMBER_RELATIONS),
  ...lifetime,
});

export const BIRTH_COLUMNS = [
  'calendarInput',
  'solarBirthDate',
  'birthTime',
  'namedHour',
  'repeatedHour',
  'placeId',
  'longitude',
] as const;

const birthMask = Object.fromEntries(BIRTH_COLUMNS.map((column) => [column, true]));

/** A client's birth, standing note, tags or phone as one device saved them, which lost to those of another. */
export const rivalSchema = z.object({
  id: z.uuid(),
  clientId: z.uuid(),
  ownerId: z.uuid(),
  lost: z.union([
    clientSchema.pick({ ...(birthMask as Record<(typeof BIRTH_COLUMNS)[number], true>), timeZone: true }),
    z.object({ standingNote: limitedText(TEXT_LIMITS.note) }),
    clientSchema.pick({ memo: true }),
    z.object({ phone: limitedText(TEXT_LIMITS.phone) }),
  ]),
  formerName,
  ...lifetime,
});

export type Rival = z.infer<typeof rivalSchema>;
export type Client = z.infer<typeof clientSchema>;
export type Session = z.infer<typeof sessionSchema>;
export type Phrase = z.infer<typeof phraseSchema>;
export type Group = z.infer<typeof groupSchema>;
export type GroupMember = z.infer<typeof groupMemberSchema>;
export type MemberRelation = GroupMember['relation'];
