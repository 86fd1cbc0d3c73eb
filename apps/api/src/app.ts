import { cors } from '@elysiajs/cors';
import { ACCOUNT_HEADER } from '@saju/records';
import { Refusal } from '@saju/records/server';
import { Elysia } from 'elysia';
import { compressedJson } from './common/compress';
import type { Context } from './common/context';
import { logFailure } from './common/log';
import { accountRoutes } from './modules/account/account.routes';
import { createAccountService } from './modules/account/account.service';
import { authRoutes } from './modules/auth/auth.routes';
import { createAuthService } from './modules/auth/auth.service';
import { createCodeService } from './modules/auth/codes.service';
import type { SendCode } from './modules/auth/mailer';
import { healthRoutes } from './modules/health/health.routes';
import { createHealthService } from './modules/health/health.service';
import { holidayRoutes } from './modules/holidays/holidays.routes';
import { syncRoutes } from './modules/sync/sync.routes';
import { createSyncService } from './modules/sync/sync.service';
import { webRoutes } from './modules/web/web.routes';

export async function createApp(context: Context, sendCode: SendCode) {
  const { env, db } = context;
  const accounts = createAccountService(context);
  const auth = await createAuthService(context);
  const health = createHealthService(db);
  await accounts.finishErasing();

  /** Elysia's own answer would quote the error, and an error may quote a note. */
  function refusalOf(error: unknown, isUnknownRoute: boolean, place: string): Refusal {
    if (error instanceof Refusal) return error;
    if (isUnknownRoute) return new Refusal('not_found');
    logFailure(place, error);
    health.doubt();
    return new Refusal('internal');
  }

  return new Elysia()
    .headers({ 'cache-control': 'no-store', 'x-content-type-options': 'nosniff' })
    .use(
      cors({
        origin: ({ headers }) => env.CORS_ORIGINS.includes(headers.get('origin') ?? ''),
        methods: ['GET', 'POST', 'PATCH', 'DELETE'],
        allowedHeaders: ['authorization', 'content-type', ACCOUNT_HEADER],
        exposeHeaders: ['retry-after'],
        credentials: false,
        maxAge: 3600,
      }),
    )
    .onError(({ error, code, request, route }) => {
      const { body, ...init } = refusalOf(error, code === 'NOT_FOUND', `${request.method} ${route}`).reply;
      return Response.json(body, init);
    })
    .onAfterHandle(({ request, responseValue: value }) =>
      value instanceof Response ? undefined : compressedJson(request, Buffer.from(JSON.stringify(value))),
    )
    .use(healthRoutes(health))
    .use(authRoutes(env, createCodeService(context, sendCode), auth, accounts))
    .use(accountRoutes(auth.asCaller, accounts))
    .use(syncRoutes(auth.asCaller, createSyncService(context)))
    .use(holidayRoutes())
    .use(env.WEB_DIR ? webRoutes(env.WEB_DIR) : new Elysia());
}
