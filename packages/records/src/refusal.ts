import type { z } from 'zod';
import { ERROR_STATUS, type ErrorCode } from './errors';
import type { ErrorBody } from './routes';

const MESSAGES: Record<ErrorCode, string> = {
  invalid_request: 'The request is malformed',
  wrong_code: 'The code is wrong',
  code_expired: 'The code has expired; ask for a new one',
  too_many_attempts: 'Too many wrong attempts; ask for a new code',
  token_expired: 'The access token has expired',
  invalid_token: 'The token is missing or not valid',
  account_deleted: 'This account was deleted',
  account_mismatch: 'The token belongs to another account',
  not_found: 'There is no such route',
  epoch_mismatch: 'The server was restored from a backup; send everything again',
  too_large: 'The request body is too large',
  rate_limited: 'Too many codes were asked for; try again later',
  internal: 'The server failed; try again later',
  mail_failed: 'The email could not be sent; try again later',
};

/** An error meant for the caller. It never quotes what was sent. */
export class Refusal extends Error {
  readonly reply: { status: number; headers: Record<string, string>; body: ErrorBody };

  constructor(code: ErrorCode, details: Partial<Omit<ErrorBody['error'], 'code'>> = {}) {
    const error = { code, message: MESSAGES[code], ...details };
    super(error.message);
    this.reply = {
      status: ERROR_STATUS[code],
      headers: error.retryAfterSeconds ? { 'retry-after': String(error.retryAfterSeconds) } : {},
      body: { error },
    };
  }
}

/** Names the first few faulty fields. zod's messages say what was expected, never the value received. */
export function describeIssues(error: z.ZodError): string {
  return error.issues
    .slice(0, 3)
    .map(({ path, message }) => (path.length > 0 ? `${path.join('.')}: ${message}` : message))
    .join('; ');
}

export function parseRequest<Schema extends z.ZodType>(schema: Schema, input: unknown): z.output<Schema> {
  const parsed = schema.safeParse(input);
  if (!parsed.success) throw new Refusal('invalid_request', { message: describeIssues(parsed.error) });
  return parsed.data;
}

/** A device that has never synced has no epoch to send. */
export function checkEpoch(sent: string | null | undefined, epoch: string): void {
  if (sent != null && sent !== epoch) throw new Refusal('epoch_mismatch', { epoch });
}

export function checkNamedAccount(named: string | null | undefined, accountId: string): void {
  if (named != null && named !== accountId) throw new Refusal('account_mismatch');
}
