// Run by `test:hermes` alone.
import { expect, test } from 'bun:test';
import { join } from 'node:path';
import { runOnHermes } from '../../saju/test/hermes';
import { sample } from './files';
import { readAndExport } from './read-and-export';
import expected from './samples/expected.json';

test('Hermes reads every sample as Bun does, and reads its own export back', async () => {
  process.env.TZ = 'Asia/Seoul';
  const files = Object.keys(expected).map((name) => [...sample(name)]);
  const output = await runOnHermes(join(import.meta.dir, 'print-on-hermes.ts'), {
    define: { 'process.env.FILES': JSON.stringify(files) },
  });
  expect(output).toStartWith('[');
  const results = JSON.parse(output);
  expect(results).toEqual(JSON.parse(await readAndExport(files)));
  for (const { records, again } of results) expect(again).toEqual(records);
}, 300_000);
