import { existsSync } from 'node:fs';
import { extname, join, posix } from 'node:path';
import API_ROOTS from '@saju/records/api-roots.json';
import { Refusal } from '@saju/records/server';
import { Elysia } from 'elysia';
import { compressed, type Encoded } from '../../common/compress';
import { OperatorError } from '../../common/operator-error';

const API_PATH = new RegExp(`^/(${API_ROOTS.join('|')})(/|$)`);
/** The export puts a hash of the content in the name of every script and asset. */
const HASHED_NAME = /[.-][\da-f]{32}[.@]/;

/** Decoded, and with no way left to climb above the root. */
function cleanPath(path: string): string {
  try {
    const decoded = decodeURIComponent(path);
    if (!/[\0\\]/.test(decoded)) return posix.normalize(`/${decoded}`);
  } catch {
    // A broken escape names no file.
  }
  throw new Refusal('not_found');
}

/** Serves the exported single-page app: a file if there is one, and index.html for the app's own pages. */
export function webRoutes(root: string) {
  if (!existsSync(join(root, 'index.html'))) throw new OperatorError(`WEB_DIR has no index.html: ${root}`);

  const encodings = new Map<string, Encoded>();

  return new Elysia().get('/*', async ({ request, set }) => {
    const path = cleanPath(new URL(request.url).pathname);
    const asked = Bun.file(join(root, path));
    const found = await asked.exists();
    if (API_PATH.test(path) || (!found && extname(path))) throw new Refusal('not_found');

    const isFixed = found && HASHED_NAME.test(path);
    if (isFixed && !encodings.has(path)) encodings.set(path, {});
    set.headers['cache-control'] = isFixed ? 'public, max-age=31536000, immutable' : 'no-cache';
    // SQLite in the browser uses SharedArrayBuffer, which only an isolated page has.
    set.headers['cross-origin-opener-policy'] = 'same-origin';
    set.headers['cross-origin-embedder-policy'] = 'require-corp';
    set.headers['x-frame-options'] = 'SAMEORIGIN';
    // The service worker runs under the policy that it is sent with. It has only this origin's files to fetch.
    if (path === '/sw.js') set.headers['content-security-policy'] = "default-src 'none'; connect-src 'self'";
    const file = found ? asked : Bun.file(join(root, 'index.html'));
    return compressed(request, await file.bytes(), file.type, encodings.get(path));
  });
}
