// Run by `test:hermes` alone.
import { expect, test } from 'bun:test';
import { join } from 'node:path';
import { runOnHermes } from './hermes';
import { sample } from './sample';

test('Hermes gets all 5,000 births right, and the same readings as Bun', async () => {
  const output = JSON.parse(await runOnHermes(join(import.meta.dir, 'print-sample.ts')));
  expect(output.fixture).toEqual({ tried: 5000, wrong: [] });
  expect(output).toEqual(JSON.parse(sample()));
}, 60_000);
