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

const placeIdSchema = limitedText(80).min(1);

const lifetime = { createdAt: instantSchema, updatedAt: instantSchema, deletedAt: instantSchema.nullable() };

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
  namedHour: z.int().min(0).max(12).nullable(),
  /** Which of the two, for a clock time that occurred twice. */
  repeatedHour: z.enum(['first', 'second']).nullable(),
  placeId: placeIdSchema,
  longitude: z.number().min(-180).max(180),
  /** True solar time, `1987-07-15T08:22:05`: a sundial's reading, not an instant. A cache, like `pillars`. */
  correctedBirthAt: z.iso.datetime({ local: true }).nullable(),
  pillars: pillarsSchema,
  /** Memo tags, one a line. */
  memo: limitedText(TEXT_LIMITS.memo),
  phone: limitedText(TEXT_LIMITS.phone),
  ...lifetime,
});

export const sessionSchema = z.object({
  id: z.uuid(),
  clientId: z.uuid(),
  ownerId: z.uuid(),
  at: instantSchema,
  topic: limitedText(TEXT_LIMITS.topic),
  note: limitedText(TEXT_LIMITS.note),
  clientText: limitedText(TEXT_LIMITS.note),
  followUp: z.iso.date().nullable(),
  followUpDone: z.boolean(),
  pillarsAsRead: pillarsSchema.nullable(),
  /** Set on the copy that keeps the losing text when two devices edited one session. */
  conflictCopy: z.boolean(),
  ...lifetime,
});

export const groupSchema = z.object({
  id: z.uuid(),
  ownerId: z.uuid(),
  name: limitedText(TEXT_LIMITS.groupName).min(1),
  ...lifetime,
});

export const MEMBER_RELATIONS = ['parent', 'child', 'spouse', 'sibling', 'friend', 'other'] as const;

export const groupMemberSchema = z.object({
  groupId: z.uuid(),
  clientId: z.uuid(),
  relation: z.enum(MEMBER_RELATIONS),
  ...lifetime,
});

export const SORT_PREFS = ['name', 'recent', 'birth', 'created'] as const;

export const practitionerSchema = z.object({
  id: z.uuid(),
  email: z.email(),
  displayName: limitedText(TEXT_LIMITS.displayName),
  defaultPlaceId: placeIdSchema,
  sortPref: z.enum(SORT_PREFS),
  plan: z.enum(['free', 'pro']),
  planExpiresAt: instantSchema.nullable(),
});

export type Client = z.infer<typeof clientSchema>;
export type Session = z.infer<typeof sessionSchema>;
export type Group = z.infer<typeof groupSchema>;
export type GroupMember = z.infer<typeof groupMemberSchema>;
export type MemberRelation = GroupMember['relation'];
export type Practitioner = z.infer<typeof practitionerSchema>;
export type SortPref = Practitioner['sortPref'];
