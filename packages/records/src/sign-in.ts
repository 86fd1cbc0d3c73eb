import { CODE_RESEND_SECONDS } from './routes';
import { Refusal } from './refusal';

export const HOUR_MS = 3_600_000;
export const CODE_LIFE_MS = 600_000;
export const ACCESS_LIFE_MS = 900_000;
const CODE_ATTEMPTS = 5;

export type CodeLimits = { resendSeconds: number; perEmailHourly: number; perAddressHourly: number };
export const CODE_LIMITS: CodeLimits = { resendSeconds: CODE_RESEND_SECONDS, perEmailHourly: 5, perAddressHourly: 30 };

/** Refuses a new code, given when the earlier ones were asked for, oldest first. */
export function checkCodeLimits(asked: { byEmail: number[]; byAddress: number[] }, nowMs: number, limits: CodeLimits) {
  const wait = (times: number[], count: number, spanMs: number) => (times.at(-count) ?? -Infinity) + spanMs - nowMs;
  const waitMs = Math.max(
    wait(asked.byEmail, 1, limits.resendSeconds * 1000),
    wait(asked.byEmail, limits.perEmailHourly, HOUR_MS),
    wait(asked.byAddress, limits.perAddressHourly, HOUR_MS),
  );
  if (waitMs > 0) throw new Refusal('rate_limited', { retryAfterSeconds: Math.ceil(waitMs / 1000) });
}

/** Refuses an attempt unless it matches a fresh code. `attempts` counts this one. */
export function checkCodeAttempt(
  code: { expiresMs: number; attempts: number; matches: boolean } | undefined,
  nowMs: number,
) {
  if (!code || code.expiresMs <= nowMs) throw new Refusal('code_expired');
  if (code.attempts > CODE_ATTEMPTS) throw new Refusal('too_many_attempts');
  if (!code.matches) throw new Refusal('wrong_code');
}
