import { CODE_LIMITS } from '@saju/records/server';
import ipaddr from 'ipaddr.js';
import { z } from 'zod';
import { OperatorError } from './common/operator-error';

const whole = (min: number, max = 1_000_000) => z.coerce.number().int().min(min).max(max);

const listOf = <Item>(item: z.ZodType<Item, string>, byDefault: string) =>
  z
    .string()
    .default(byDefault)
    .transform((text) => text.split(/[\s,]+/).filter(Boolean))
    .pipe(z.array(item));

const originSchema = z.url({ protocol: /^https?$/ }).transform((url) => new URL(url).origin);

const rangeSchema = z
  .string()
  .transform((text) => (text.includes('/') ? text : `${text}/${text.includes(':') ? 128 : 32}`))
  .refine((text) => ipaddr.isValidCIDR(text), 'must be an IP address or a CIDR range')
  .transform((text) => ipaddr.parseCIDR(text));

const settingsSchema = z.object({
  NODE_ENV: z.string().optional(),
  HOST: z.string().default('127.0.0.1'),
  PORT: whole(0, 65_535).default(4000),
  DATA_DIR: z.string().default('.data'),
  DATABASE_URL: z
    .string()
    .regex(/^postgres(ql)?:\/\//, 'must start with postgres://')
    .optional(),
  WEB_DIR: z.string().optional(),
  CORS_ORIGINS: listOf(originSchema, 'http://localhost:8081,http://127.0.0.1:8081'),
  TRUSTED_PROXIES: listOf(rangeSchema, ''),
  AUTH_SECRET: z.string().min(32).optional(),
  // Fifty thousand notes of 600 characters, twenty busy years, take a quarter of this.
  ACCOUNT_STORAGE_MB: z.coerce.number().positive().default(500),
  SMTP_HOST: z.string().optional(),
  SMTP_PORT: whole(1, 65_535).default(587),
  SMTP_TLS: z.enum(['starttls', 'implicit', 'none']).optional(),
  SMTP_USER: z.string().optional(),
  SMTP_PASSWORD: z.string().optional(),
  SMTP_FROM: z.string().optional(),
  PRINT_CODES_ON_LAN: z.stringbool().default(false),
  CODE_RESEND_SECONDS: whole(0, 3600).default(CODE_LIMITS.resendSeconds),
  CODES_PER_EMAIL_HOURLY: whole(1).default(CODE_LIMITS.perEmailHourly),
  CODES_PER_ADDRESS_HOURLY: whole(1).default(CODE_LIMITS.perAddressHourly),
});

export type Env = z.infer<typeof settingsSchema>;

/** An empty variable counts as unset. */
export function readEnv(variables: Record<string, string | undefined>): Env {
  const parsed = settingsSchema.safeParse(Object.fromEntries(Object.entries(variables).filter(([, value]) => value)));
  if (!parsed.success) throw new OperatorError(`Some settings are not valid.\n${z.prettifyError(parsed.error)}`);
  return parsed.data;
}

/** Refuses settings under which serving would be unsafe. Backup and restore need none of these. */
export function checkSafeToServe(env: Env): void {
  if (env.NODE_ENV === 'production' && !(env.SMTP_HOST && env.AUTH_SECRET)) {
    throw new OperatorError('Production needs SMTP_HOST, SMTP_FROM and AUTH_SECRET.');
  }
  if (env.SMTP_HOST && !env.SMTP_FROM) throw new OperatorError('SMTP_HOST needs SMTP_FROM, the sender of the codes.');
  if (!env.SMTP_HOST && !env.PRINT_CODES_ON_LAN && !isLoopback(env.HOST)) {
    throw new OperatorError(
      `Listening on ${env.HOST} needs SMTP_HOST. To try the app on your own network, set PRINT_CODES_ON_LAN=1.`,
    );
  }
}

function isLoopback(host: string): boolean {
  return host === 'localhost' || (ipaddr.isValid(host) && ipaddr.process(host).range() === 'loopback');
}
