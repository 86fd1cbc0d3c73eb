import { existsSync, readdirSync } from 'node:fs';
import { join } from 'node:path';

const APP = join(__dirname, '../..');
const PLATFORM = /\.(web|ios|android)(?=\.tsx?$)/;

// Metro tries every platform with `.ts` before any with `.tsx`, so `x.ts` would silently win over `x.web.tsx`.
test('each platform’s file has a plain twin with the same extension', () => {
  const twins = ['components', 'db', 'lib', 'store']
    .flatMap((folder) => readdirSync(join(APP, folder), { recursive: true }).map((file) => join(folder, file)))
    .filter((file) => PLATFORM.test(file));
  expect(twins).not.toEqual([]);
  expect(twins.filter((file) => !existsSync(join(APP, file.replace(PLATFORM, ''))))).toEqual([]);
});
