import { client } from './support/records';
import { expect, test } from './support/test';

test('shell: Tab reaches only what is on show, and no toast stands in the way of a tap', async ({ phone, page }) => {
  await phone.signIn(client('성춘향', '1987-07-15', '10:00'));
  const toasts = page.getByTestId('toastAnimatedContainer');
  await toasts.waitFor({ state: 'attached' });
  await phone.button('Add chart').focus();
  await page.keyboard.press('Tab');
  await expect(toasts.locator(':focus')).toHaveCount(0);
  await phone.tab('More');
  await phone.tab('Clients');

  await phone.openClient('성춘향');
  await phone.writeSession('이직', '글');
  await expect(toasts.getByRole('status')).toHaveCSS('pointer-events', 'none');
});

test('shell: an uncaught error on a second device is held against the test', async ({ phone, other }) => {
  await other.page.evaluate(() => reportError(new Error('On the second device')));
  await expect.poll(() => phone.errors).toEqual(['On the second device']);
  phone.errors = [];
});
