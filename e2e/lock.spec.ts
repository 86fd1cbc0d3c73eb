import { expect, test } from './support/test';

test('private: the browser build offers no app lock', async ({ phone }) => {
  await phone.signIn();
  await phone.tab('More');
  await expect(phone.screen).toContainText('Sign out');
  await expect(phone.screen).not.toContainText('App lock');
});
