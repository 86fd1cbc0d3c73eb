import { z } from 'zod';
import { changeSchema, type Change } from './changes';
import { ERROR_STATUS, type ErrorCode } from './errors';
import { practitionerSchema, receivedProfileSchema } from './practitioner';
import { instantSchema } from './records';

/** Sent beside the bearer token: the id of the account whose database is asking. A mismatch is refused. */
export const ACCOUNT_HEADER = 'x-account-id';

/** A push and a pulled page each stop at `batchRecords`, or at about `batchBytes` of UTF-8 JSON. `changeLength` bounds one record's JSON. */
export const SYNC_LIMITS = {
  batchRecords: 1000,
  batchBytes: 1_000_000,
  bodyBytes: 2 * 1024 * 1024,
  changeLength: 400_000,
} as const;

export const CODE_LENGTH = 6;
export const CODE_RESEND_SECONDS = 60;

export const emailSchema = z.string().trim().toLowerCase().max(254).pipe(z.email());

/** The answer of the routes that have nothing to return: request-code, logout, DELETE /account and GET /health. */
export const OK = { ok: true } as const;
export const okSchema = z.object({ ok: z.literal(true) });

export const errorBodySchema = z.object({
  error: z.object({
    code: z.enum(Object.keys(ERROR_STATUS) as ErrorCode[]),
    message: z.string(),
    retryAfterSeconds: z.int().optional(),
    epoch: z.string().optional(),
  }),
});
export type ErrorBody = z.infer<typeof errorBodySchema>;

// POST /auth/request-code
export const requestCodeSchema = z.object({ email: emailSchema });

// POST /auth/refresh, which answers with new tokens, and POST /auth/logout. Neither needs a bearer token.
export const refreshRequestSchema = z.object({ refreshToken: z.string().min(1).max(200) });
export const tokensSchema = z.object({ accessToken: z.string(), refreshToken: z.string() });
export type Tokens = z.infer<typeof tokensSchema>;

// POST /auth/verify
export const verifyRequestSchema = z.object({
  email: emailSchema,
  code: z
    .string()
    .trim()
    .regex(new RegExp(`^\\d{${CODE_LENGTH}}$`), `must be ${CODE_LENGTH} digits`),
});
export const verifyResponseSchema = tokensSchema.extend({
  practitioner: receivedProfileSchema,
  /** The clients outside the bin, which count against the free limit before a device has fetched them. */
  clientCount: z.int().default(0),
});
export type VerifyResponse = z.infer<typeof verifyResponseSchema>;

// PATCH /account takes the changed fields. It and GET /account answer with the whole practitioner.
export const accountPatchSchema = practitionerSchema.omit({ id: true, email: true }).partial();
export type AccountPatch = z.infer<typeof accountPatchSchema>;

const epochSchema = z.string().min(1).max(64);

// POST /sync/push. Changes are checked one by one, so that a faulty one is rejected alone.
export const pushRequestSchema = z.object({
  /** From the last push or pull answered; null before the first. */
  epoch: epochSchema.nullish(),
  changes: z.array(z.unknown()).max(SYNC_LIMITS.batchRecords),
});
export type UncheckedPush = z.infer<typeof pushRequestSchema>;
export type PushRequest = { epoch: string | null; changes: Change[] };
export const pushResponseSchema = z.object({
  epoch: epochSchema,
  /** By position in `changes`. Every other change is acknowledged, whether it won, lost or was a repeat. */
  rejected: z.array(z.object({ index: z.int(), reason: z.string() })),
});
export type PushResponse = z.infer<typeof pushResponseSchema>;

// GET /sync/pull
export const pullQuerySchema = z.object({
  since: z.iso.datetime({ offset: true }).optional(),
  epoch: epochSchema.optional(),
  /** A smaller page, for a slow link. It still holds at least one record. */
  bytes: z.coerce.number().int().positive().optional(),
});
export type PullQuery = z.infer<typeof pullQuerySchema>;
export const pullResponseSchema = z.object({
  epoch: epochSchema,
  /** In the server's order, in which a session can come before its client. */
  changes: z.array(changeSchema),
  /** The next `since`. Null only if the account is empty and no `since` was sent. */
  lastPulledAt: instantSchema.nullable(),
  hasMore: z.boolean(),
  /** On the first of several pages: the records in all of them. */
  total: z.int().optional(),
  /** The server's clock, by which the bin is emptied. */
  now: instantSchema,
});
export type PullResponse = z.infer<typeof pullResponseSchema>;

// GET /holidays, which needs no token. Names are Korean.
export const holidaysQuerySchema = z.object({
  year: z
    .string()
    .regex(/^\d{4}$/, 'must be four digits')
    .transform(Number),
});
export const holidaysResponseSchema = z.object({
  holidays: z.array(z.object({ date: z.iso.date(), names: z.array(z.string()) })),
});
export type HolidaysResponse = z.infer<typeof holidaysResponseSchema>;
