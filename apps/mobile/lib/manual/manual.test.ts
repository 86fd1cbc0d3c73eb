import { spawnSync } from 'node:child_process';
import { join } from 'node:path';
import { MANUAL } from './pages.generated';

test('the Manual screen says what the docs say', () => {
  const script = join(__dirname, '../../scripts/write-manual.mjs');
  const { status, stderr } = spawnSync('node', [script, '--check'], { encoding: 'utf8' });
  expect({ status, stderr }).toEqual({ status: 0, stderr: '' });
});

test('the Korean page has every paragraph of the English one', () => {
  const outline = (page) => page.map(({ paragraphs }) => paragraphs.map(({ bullet }) => bullet));
  expect(outline(MANUAL.ko)).toEqual(outline(MANUAL.en));
});
