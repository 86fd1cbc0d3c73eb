import { client } from './support/records';
import { expect, test } from './support/test';

const thirty = Array.from({ length: 30 }, (_, index) => client(`고객${index + 10}`));
const setFlag = (phone, flag) => phone.page.evaluate((value) => localStorage.setItem('billing.flag', value), flag);

async function saveOneMore(phone) {
  await phone.tap('Add chart');
  await phone.fillChart({ name: '가온', date: '870715', time: '1000' });
  await phone.tap('Save');
}

test('check 6: the 31st Save opens the Paywall and creates nothing', async ({ phone }) => {
  const account = await phone.signIn(thirty);
  await saveOneMore(phone);
  await expect(phone.screen).toContainText(
    /This client is not saved yet.*Monthly.*Yearly.*takes no money.*Restore purchases/,
  );
  await phone.open();
  await expect(phone.button('30 / 30')).toBeVisible();
  await phone.syncNow();
  expect(await account.records('client')).toHaveLength(30);
});

test('billing: a refusal leaves the Paywall open; after a purchase the filled form saves', async ({ phone, other }) => {
  const account = await phone.signIn(thirty);
  await saveOneMore(phone);
  await phone.tap('Restore purchases');
  await expect(phone.screen).toContainText('There is no subscription to restore.');
  await setFlag(phone, 'fail');
  await phone.tap('Subscribe');
  await expect(phone.screen).toContainText('The purchase was not completed. Nothing has changed.');
  await setFlag(phone, '');
  await phone.choose(/Monthly/);
  await phone.tap('Subscribe');
  await expect(phone.field('Name')).toHaveValue('가온');
  await phone.tap('Save');
  await expect(phone.screen.getByTestId('hero')).toContainText('가온');

  await expect.poll(() => account.call('GET', '/account')).toMatchObject({ plan: 'pro' });
  const days = (Date.parse((await account.call('GET', '/account')).planExpiresAt) - Date.now()) / 86_400_000;
  expect(days).toBeGreaterThan(27);
  expect(days).toBeLessThan(32);
  await other.signIn();
  await other.tab('More');
  await expect(other.screen).toContainText('Pro · until');
});

test('billing: after a lapse everything is read, edited, searched and exported, and only adding is blocked', async ({
  phone,
}) => {
  await phone.signIn(thirty, client('가장 먼저'));
  await phone.tap('31 / 30');
  await phone.tap('Subscribe');
  await expect(phone.screen).toContainText('31 clients');
  await setFlag(phone, 'lapse');
  await phone.open();
  await expect(phone.button('31 / 30')).toBeVisible();

  await phone.tab('Search');
  await phone.field('Search').fill('먼저');
  await phone.openClient('가장 먼저');
  await phone.writeSession('계속', '구독이 끝나도');
  await phone.tap('Client actions');
  await phone.tap('Edit');
  await phone.field('Name').fill('고친 이름');
  await phone.tap('Save');
  await phone.tap('Export PDF');
  await expect(phone.screen.locator('iframe').contentFrame().getByText('고친 이름').first()).toBeVisible();

  await phone.open();
  await saveOneMore(phone);
  await expect(phone.button('Subscribe')).toBeVisible();
  await setFlag(phone, '');
  await phone.tap('Restore purchases');
  await phone.tap('Save');
  await expect(phone.screen.getByTestId('hero')).toContainText('가온');
});

test('billing: deleting a client frees a slot', async ({ phone }) => {
  await phone.signIn(thirty);
  await phone.openClient('고객10');
  await phone.deleteFrom('Client actions');
  await saveOneMore(phone);
  await expect(phone.screen.getByTestId('hero')).toContainText('가온');
});

test('billing: the paywall says what was left undone, and nothing when opened by itself', async ({ phone }) => {
  await phone.signIn();
  await phone.open('/paywall?for=restore');
  await expect(phone.screen).toContainText('This client is still in the bin');
  await phone.open('/paywall?for=import&count=1500');
  await expect(phone.screen).toContainText('Nothing is imported yet: 1,500 more');
  await phone.open('/paywall');
  await expect(phone.screen).toContainText('Monthly');
  await expect(phone.screen).not.toContainText('Subscribe, then');
});

test('billing: a second device restores the same end, and buying there extends it', async ({ phone, other }) => {
  const account = await phone.signIn();
  await other.signIn();
  const end = async () => (await account.call('GET', '/account')).planExpiresAt;
  const daysLeft = async () => (Date.parse(await end()) - Date.now()) / 86_400_000;
  async function onPaywall(device, button) {
    await device.tab('More');
    await device.row(/Subscription/);
    await device.tap(button);
  }
  async function expectServersEnd(device) {
    const day = await device.page.evaluate((instant) => new Date(instant).toLocaleDateString('sv'), await end());
    await expect(device.screen).toContainText(new RegExp(`Pro · until ${day}.*Sign out`));
  }

  await onPaywall(phone, 'Subscribe');
  await expect.poll(daysLeft).toBeGreaterThan(364);
  await onPaywall(other, 'Restore purchases');
  await expectServersEnd(other);

  await onPaywall(other, 'Subscribe');
  await expect.poll(daysLeft).toBeGreaterThan(729);
  await phone.open();
  await phone.syncNow();
  await phone.tab('More');
  await expectServersEnd(phone);
  expect(await daysLeft()).toBeGreaterThan(729);
});
