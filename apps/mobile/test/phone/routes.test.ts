import { readdirSync } from 'node:fs';
import { join } from 'node:path';
import { screen } from 'expo-router/testing-library';
import { launch, ROUTES, see } from './app';

const addresses = readdirSync(join(ROUTES, '(practice)'), { recursive: true })
  .filter((file) => file.endsWith('.tsx') && !file.endsWith('_layout.tsx'))
  .map((file) => `/${file.replace(/\(\w+\)\/|\/?index|\.tsx$/g, '').replace('[id]', 'someone')}`);

test.each(addresses)('signed out, %s leads to sign-in', async (address) => {
  launch(address);
  await see('Send code');
  expect(screen).toHavePathname('/sign-in');
});
