import type { Store } from '../db/schema';
import type { Env } from '../env';

/** What every service is built from. */
export type Context = Store & { env: Env; secret: string; now(): number };
