// Writes dist/: the API as one file, the web app that it serves, and the iOS and Android bundles.
import { copyFileSync, readdirSync, readFileSync, rmSync, statSync, writeFileSync } from 'node:fs';
import { join } from 'node:path';
import { exportApp, install, ROOT, run } from './workspace.mjs';

const DIST = join(ROOT, 'dist');
const apiUrl = process.env.EXPO_PUBLIC_API_URL;

if (apiUrl && !apiUrl.startsWith('https://')) {
  console.error('EXPO_PUBLIC_API_URL must start with https://, since a release build sends nothing in the clear.');
  process.exit(1);
}

install();
rmSync(DIST, { recursive: true, force: true });
exportApp('web', join(DIST, 'web'));
for (const phone of ['ios', 'android']) exportApp(phone, join(DIST, phone), apiUrl);
run('pnpm', ['--filter', '@saju/api', 'build']);
copyFileSync(join(ROOT, 'apps/api/dist/server.js'), join(DIST, 'server.js'));

const { bun } = JSON.parse(readFileSync(join(ROOT, 'package.json'), 'utf8')).devDependencies;
const start = `WEB_DIR=web npx --yes bun@${bun} server.js`;
writeFileSync(
  join(DIST, 'package.json'),
  JSON.stringify({ private: true, type: 'module', scripts: { start } }, null, 2),
);

const bytesOf = (path) =>
  statSync(path).isFile()
    ? statSync(path).size
    : readdirSync(path).reduce((sum, name) => sum + bytesOf(join(path, name)), 0);
for (const part of ['server.js', 'web', 'ios', 'android'])
  console.log(`dist/${part}: ${(bytesOf(join(DIST, part)) / 1e6).toFixed(1)} MB`);
console.log('\nCopy dist/ anywhere and run `npm start` in it.');
if (!apiUrl)
  console.warn('EXPO_PUBLIC_API_URL is not set: the iOS and Android bundles have no server, and cannot sign in.');
