// Runs the API and the app side by side: for a browser on this machine or, with --phone, for a phone on the LAN.
import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { createServer } from 'node:net';
import { networkInterfaces } from 'node:os';
import { setTimeout as sleep } from 'node:timers/promises';
import { APP, BUN, CALLERS_EXPO_OFFLINE, EXPO, install, ROOT } from './workspace.mjs';

const API_PORT = Number(process.env.PORT ?? 4000);
const APP_PORT = 8081;
const PAGE = `http://localhost:${APP_PORT}`;
const forPhone = process.argv.includes('--phone');

function fail(message) {
  console.error(message);
  process.exit(1);
}

function lanAddress() {
  const found = Object.values(networkInterfaces())
    .flat()
    .find(({ family, internal }) => family === 'IPv4' && !internal);
  return process.env.LAN_ADDRESS ?? found?.address ?? fail('This machine is on no network that a phone could reach.');
}

async function requireFree(port) {
  const probe = createServer().listen(port, '127.0.0.1');
  await once(probe, 'listening').catch(() =>
    fail(`Port ${port} is in use. Stop the program that holds it, and start again.`),
  );
  await once(probe.close(), 'close');
}

/** Asks for the page and its script, so that the address is printed only once it opens quickly. */
async function firstBundle() {
  for (;;) {
    const page = await fetch(PAGE).then(
      (response) => response.text(),
      () => '',
    );
    const script = /<script src="([^"]+)"/.exec(page)?.[1];
    if (script) return fetch(new URL(script, PAGE));
    await sleep(500);
  }
}

install();
await Promise.all([API_PORT, APP_PORT].map(requireFree));

if (forPhone) console.log('This needs Expo Go for SDK 57, and an iPhone needs an Expo account: see docs/phones.md.');

const host = forPhone ? lanAddress() : '127.0.0.1';
const api = spawn(BUN, ['apps/api/src/main.ts'], {
  cwd: ROOT,
  stdio: ['ignore', 'inherit', 'inherit'],
  env: { ...process.env, PORT: API_PORT, HOST: host, PRINT_CODES_ON_LAN: forPhone },
});
const app = spawn('node', [EXPO, 'start', '--port', APP_PORT, ...(forPhone ? ['--go'] : ['--no-dev', '--localhost'])], {
  cwd: APP,
  // For a phone, Expo takes the terminal to show its QR code. Otherwise the sign-in codes have it to themselves.
  stdio: forPhone ? 'inherit' : ['ignore', 'ignore', 'inherit'],
  env: {
    ...process.env,
    // Offline, the CLI never says who is signed in to it, and Expo Go on an iPhone insists on knowing.
    ...(forPhone && { EXPO_OFFLINE: CALLERS_EXPO_OFFLINE, EXPO_NO_DEPENDENCY_VALIDATION: '1' }),
    EXPO_PUBLIC_API_URL: `http://${host}:${API_PORT}`,
    REACT_NATIVE_PACKAGER_HOSTNAME: forPhone ? host : 'localhost',
  },
});

// Whichever way this command ends, both end with it.
process.on('exit', () => [api, app].forEach((child) => child.kill()));
for (const signal of ['SIGINT', 'SIGTERM', 'SIGHUP']) process.on(signal, () => process.exit(0));
app.on('exit', (code) => process.exit(code ?? 0));
api.on('exit', () => console.log('The API has stopped. The app works on offline; restart this command to sync again.'));

if (!forPhone) {
  console.log('Bundling the app…');
  await firstBundle();
  console.log(`\nOpen ${PAGE} and sign in with any email address. Its code is printed here. Ctrl-C stops.\n`);
}
