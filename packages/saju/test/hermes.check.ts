// Run by `test:hermes` alone: the Hermes shell is published for x64 only, and reads no syntax newer than ES5.
import { transformSync } from '@babel/core';
import { expect, test } from 'bun:test';
import { execFileSync } from 'node:child_process';
import { mkdtempSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { sample } from './sample';

const PACKAGE = join(import.meta.dir, '..');
const BINARY = { linux: 'linux64-bin/hermes', darwin: 'osx-bin/hermes', win32: 'win64-bin/hermes.exe' }[
  process.platform
];

test('Hermes gets all 5,000 births right, and the same readings as Bun', async () => {
  const { outputs } = await Bun.build({ entrypoints: [join(PACKAGE, 'test/print-sample.ts')], format: 'iife' });
  const { code } = transformSync(await outputs[0].text(), {
    presets: ['@babel/preset-env'],
    cwd: PACKAGE,
    compact: true,
  });
  const folder = mkdtempSync(join(tmpdir(), 'saju-hermes-'));
  try {
    writeFileSync(join(folder, 'sample.js'), code);
    const hermes = join(PACKAGE, 'node_modules/hermes-engine-cli', BINARY);
    const output = execFileSync(hermes, ['-w', 'sample.js'], {
      cwd: folder,
      env: { ...process.env, TZ: 'Asia/Seoul' },
    });
    expect(JSON.parse(output).fixture).toEqual({ tried: 5000, wrong: [] });
    expect(JSON.parse(output)).toEqual(JSON.parse(sample()));
  } finally {
    rmSync(folder, { recursive: true });
  }
}, 60_000);
