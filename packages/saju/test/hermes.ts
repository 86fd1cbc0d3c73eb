// The Hermes shell is published for x64 only, and reads no syntax newer than ES5.
import { transformSync } from '@babel/core';
import { execFileSync } from 'node:child_process';
import { mkdtempSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';

const PACKAGE = join(import.meta.dir, '..');
const BINARY = { linux: 'linux64-bin/hermes', darwin: 'osx-bin/hermes', win32: 'win64-bin/hermes.exe' }[
  process.platform
];

/** Bundles a script, runs it on Hermes in Seoul's time zone, and gives what it prints. `options` go to the bundler. */
export async function runOnHermes(script, options = {}) {
  const { outputs } = await Bun.build({ entrypoints: [script], format: 'iife', ...options });
  const { code } = transformSync(await outputs[0].text(), {
    presets: ['@babel/preset-env'],
    cwd: PACKAGE,
    compact: true,
  });
  const folder = mkdtempSync(join(tmpdir(), 'saju-hermes-'));
  try {
    writeFileSync(join(folder, 'script.js'), code);
    const hermes = join(PACKAGE, 'node_modules/hermes-engine-cli', BINARY);
    const env = { ...process.env, TZ: 'Asia/Seoul' };
    return execFileSync(hermes, ['-w', 'script.js'], { cwd: folder, env, encoding: 'utf8' });
  } finally {
    rmSync(folder, { recursive: true });
  }
}
