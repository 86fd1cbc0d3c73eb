import { randomBytes } from 'node:crypto';
import { SYNC_LIMITS } from '@saju/records';
import { createApp } from './app';
import { openStore } from './db/open';
import { settleSetting } from './db/settings';
import { checkSafeToServe, type Env } from './env';
import { createMailer } from './modules/auth/mailer';

export async function startServer(env: Env, { now = Date.now, sendCode = createMailer(env) } = {}) {
  checkSafeToServe(env);
  const store = await openStore(env);
  try {
    const secret = env.AUTH_SECRET ?? (await settleSetting(store.db, 'secret', randomBytes(32).toString('hex')));
    const app = await createApp({ ...store, env, secret, now }, sendCode);
    app.listen({
      hostname: env.HOST,
      port: env.PORT,
      // Elysia's default would let a second server share the port unnoticed.
      reusePort: false,
      development: false,
      // Up to here a route refuses with the usual error body. Past it, Bun answers a bare 413 without reading on.
      maxRequestBodySize: 2 * SYNC_LIMITS.bodyBytes,
    });
    return {
      url: `http://${env.HOST.includes(':') ? `[${env.HOST}]` : env.HOST}:${app.server?.port}`,
      /** Lets running requests finish. */
      async stop() {
        await app.stop();
        await store.db.destroy();
      },
    };
  } catch (error) {
    await store.db.destroy();
    throw error;
  }
}
