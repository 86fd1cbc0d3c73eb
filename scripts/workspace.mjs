// What every command shares: running programs, and installing with nothing but Node and npm.
import { spawnSync } from 'node:child_process';
import { createHash } from 'node:crypto';
import { existsSync, readdirSync, readFileSync, realpathSync, writeFileSync } from 'node:fs';
import { delimiter, join } from 'node:path';
import { fileURLToPath } from 'node:url';

export const ROOT = fileURLToPath(new URL('..', import.meta.url));
export const APP = join(ROOT, 'apps/mobile');
// The program itself: a signal sent to its wrapper in .bin would not reach it.
export const BUN = join(ROOT, 'node_modules/bun/bin/bun.exe');
const EXPO_CLI = 'node_modules/expo/bin/cli';
export const EXPO = join(APP, EXPO_CLI);

/** Every command keeps Expo offline, so that none depends on an account. Only `npm run phone` leaves it to the caller. */
export const CALLERS_EXPO_OFFLINE = process.env.EXPO_OFFLINE;

Object.assign(process.env, {
  PATH: join(ROOT, 'node_modules/.bin') + delimiter + process.env.PATH,
  BUN,
  EXPO_OFFLINE: '1',
  EXPO_NO_TELEMETRY: '1',
  TURBO_TELEMETRY_DISABLED: '1',
  TURBO_NO_UPDATE_NOTIFIER: '1',
});

/** Runs a program to its end. If it fails, so does this command. */
export function run(program, args, { cwd = ROOT, env } = {}) {
  const { status, error } = spawnSync(program, args, { cwd, stdio: 'inherit', env: { ...process.env, ...env } });
  if (error) console.error(`${program} could not be run: ${error.message}`);
  if (status !== 0) process.exit(status ?? 1);
}

/** Does something once for each state of the lockfile. */
function once(name, work) {
  const stamp = join(ROOT, 'node_modules', `.${name}`);
  const lockfile = createHash('sha256')
    .update(readFileSync(join(ROOT, 'pnpm-lock.yaml')))
    .digest('hex');
  if (existsSync(stamp) && readFileSync(stamp, 'utf8') === lockfile) return;
  work();
  writeFileSync(stamp, lockfile);
}

/** The tests' SQLite may need a C++ compiler, so it is built only `forTests`. */
export function install({ forTests = false } = {}) {
  const { packageManager } = JSON.parse(readFileSync(join(ROOT, 'package.json'), 'utf8'));
  // Each package's own script is run: `pnpm rebuild` would also rewrite the commands in .bin, without the paths jest needs.
  const build = (folder, script) => run('npm', ['run', script], { cwd: realpathSync(folder) });
  once('installed', () => {
    run('npx', ['--yes', packageManager, 'install', '--frozen-lockfile', '--ignore-scripts'], { env: { CI: 'true' } });
    if (spawnSync(BUN, ['--version']).status !== 0) build(join(ROOT, 'node_modules/bun'), 'postinstall');
  });
  const sqlite = join(APP, 'node_modules/better-sqlite3');
  if (forTests && !existsSync(join(sqlite, 'build/Release/better_sqlite3.node'))) build(sqlite, 'install');
}

// Hermes's compiler ships for x64 Linux only; elsewhere the bundles stay JavaScript.
const HAS_COMPILER = process.platform !== 'linux' || process.arch === 'x64';

/** Bundles the app for `web`, `ios` or `android`. Without `apiUrl`, the web app calls the server that serves it. */
export function exportApp(platform, folder, apiUrl = '', { bytecode = HAS_COMPILER, app = APP } = {}) {
  const options = ['--platform', platform, '--output-dir', folder, ...(bytecode ? [] : ['--no-bytecode'])];
  run('node', [join(app, EXPO_CLI), 'export', ...options], { cwd: app, env: { EXPO_PUBLIC_API_URL: apiUrl } });
  if (platform === 'web') run('node', [join(APP, 'scripts/write-worker.mjs'), folder]);
}

/** A phone's bundle as JavaScript, for the stand-in in e2e/bundles. Gives its file. */
export function exportForStandIn(platform, app = APP) {
  const folder = join(app, 'dist', platform);
  const address = JSON.parse(readFileSync(join(ROOT, 'e2e/bundles/address.json'), 'utf8'));
  exportApp(platform, folder, address, { bytecode: false, app });
  const scripts = join(folder, '_expo/static/js', platform);
  return join(scripts, readdirSync(scripts)[0]);
}
