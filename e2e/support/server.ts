import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { mkdtempSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { createInterface } from 'node:readline';

const MAIN = join(__dirname, '../../apps/api/src/main.ts');

/** The real API on a free port with a database of its own, also serving the exported app from `WEB_DIR`. */
export async function startServer(settings = {}) {
  const dataDir = mkdtempSync(join(tmpdir(), 'saju-e2e-'));
  const limits = { CODE_RESEND_SECONDS: '0', CODES_PER_EMAIL_HOURLY: '1000', CODES_PER_ADDRESS_HOURLY: '100000' };
  const child = spawn(process.env.BUN, [MAIN], {
    env: { WEB_DIR: process.env.WEB_DIR, PORT: '0', DATA_DIR: dataDir, ...limits, ...settings },
    stdio: ['ignore', 'pipe', 'inherit'],
  });
  const lines = createInterface(child.stdout);

  const printed = (prefix) =>
    new Promise((resolve) => {
      const listen = (line) =>
        line.startsWith(prefix) && lines.off('line', listen) && resolve(line.slice(prefix.length));
      lines.on('line', listen);
    });
  const url = await printed('API listening on ');

  async function call(method, path, body, token) {
    const headers = { 'content-type': 'application/json', ...(token && { authorization: `Bearer ${token}` }) };
    const response = await fetch(url + path, { method, headers, body: body && JSON.stringify(body) });
    if (!response.ok) throw new Error(`${method} ${path}: ${await response.text()}`);
    return response.json();
  }

  /** Call it before the code is asked for. */
  const nextCode = (email) => printed(`Sign-in code for ${email}: `);

  return {
    url,
    dataDir,
    nextCode,
    /** The account as another device would see it. */
    async account(email) {
      const code = nextCode(email);
      await call('POST', '/auth/request-code', { email });
      const { accessToken, practitioner } = await call('POST', '/auth/verify', { email, code: await code });
      const as = (method, path, body) => call(method, path, body, accessToken);
      return {
        practitioner,
        call: as,
        records: async (kind) =>
          (await as('GET', '/sync/pull')).changes.filter((change) => change.kind === kind).map(({ record }) => record),
      };
    },
    async stop() {
      child.kill();
      await once(child, 'exit');
      rmSync(dataDir, { recursive: true });
    },
  };
}
