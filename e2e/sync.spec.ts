import { client, group, session } from './support/records';
import { rewrite } from './support/rewrite';
import { expect, test } from './support/test';

const chunhyang = client('성춘향');
const first = session(chunhyang, '이사', '처음 쓴 글');

/** Whether any of the browser's database files holds this text. */
const isStored = (phone, text) =>
  phone.page.evaluate(async (wanted) => {
    // A file that changes while it is being read has to be read again.
    const read = async (entry) => (await entry.getFile()).text().catch(() => read(entry));
    async function holds(entry) {
      if (entry.kind === 'file') return (await read(entry)).includes(wanted);
      for await (const child of entry.values()) if (await holds(child)) return true;
      return false;
    }
    return holds(await navigator.storage.getDirectory());
  }, text);

test('check 8: work done in airplane mode survives a restart, and syncs on reconnect', async ({ phone }) => {
  const account = await phone.signIn();
  await phone.goOffline();
  await phone.addClient({ date: '870715', time: '1000' });
  await phone.writeSession('비행기', '연결 없이 쓴 글');
  await phone.killAndRelaunch();
  await phone.openSessions('성춘향');
  await expect(phone.screen.getByTestId('session')).toContainText('연결 없이 쓴 글');
  await phone.tap('Back');
  await phone.tab('More');
  await expect(phone.screen).toContainText('Sync pending · 2 changes');
  expect(await account.records('client')).toEqual([]);

  await phone.reconnect();
  await expect(phone.screen).toContainText('All synced', { timeout: 60_000 });
  expect(await account.records('client')).toMatchObject([{ name: '성춘향' }]);
  expect(await account.records('session')).toMatchObject([{ note: '연결 없이 쓴 글' }]);
});

test('sync: a second phone gets everything, and then each change', async ({ phone, other }) => {
  const account = await phone.signIn(chunhyang, first, group('춘향이네', [chunhyang]));
  await other.signIn();
  await rewrite(phone, '첫 폰에서 고친 글');
  await expect.poll(() => account.records('session')).toMatchObject([{ note: '첫 폰에서 고친 글' }]);
  await other.syncNow();
  await other.openSessions('성춘향');
  await expect(other.screen.getByTestId('session')).toContainText('첫 폰에서 고친 글');
  await other.tab('Groups 1');
  await expect(other.screen).toContainText('춘향이네');
});

test('sync: two phones edit one note, and both texts survive, the loser labelled', async ({ phone, other }) => {
  await phone.signIn(chunhyang, first);
  await other.signIn();
  await other.syncNow();
  await phone.goOffline();
  await rewrite(phone, '오프라인에서 쓴 글');
  await rewrite(other, '나중에 쓴 글');
  await other.syncNow();
  await phone.reconnect();
  for (const device of [phone, other]) {
    await device.syncNow();
    await device.openClient('성춘향');
    await device.tab('Sessions 2');
    const sessions = device.screen.getByTestId('session');
    await expect(sessions.filter({ hasText: 'Conflict copy' })).toContainText('오프라인에서 쓴 글');
    await expect(sessions.filter({ hasNotText: 'Conflict copy' })).toContainText('나중에 쓴 글');
  }
});

test('sync: a deleted client’s text leaves the server and both phones', async ({ phone, other }) => {
  const account = await phone.signIn(chunhyang, first);
  await other.signIn();
  await other.syncNow();
  expect(await isStored(other, '처음 쓴 글')).toBe(true);
  await phone.openClient('성춘향');
  await phone.deleteFrom('Client actions');
  for (const device of [phone, other]) {
    await device.syncNow();
    await expect(device.button('0 / 30')).toBeVisible();
    await expect.poll(() => isStored(device, '처음 쓴 글')).toBe(false);
  }
  expect(JSON.stringify(await account.call('GET', '/sync/pull'))).not.toMatch(/처음 쓴 글|성춘향/);
});

test('sync: a first sync shows its progress, and resumes where it stopped', async ({ phone, context }) => {
  const long = Array.from({ length: 25 }, (_, index) => session(chunhyang, `${index}`, '가'.repeat(20_000)));
  await context.route(/\/sync\/pull\?.*since/, (route) => route.abort());
  await phone.signIn(chunhyang, long);
  await expect(phone.screen).toContainText(/Fetching your records.*\d+ of 26/);
  await context.unrouteAll();
  const resumed = context.waitForEvent('request', (request) => request.url().includes('/sync/pull'));
  await phone.killAndRelaunch();
  expect((await resumed).url()).toContain('since=');
  await phone.openClient('성춘향');
  await expect(phone.page.getByRole('tab', { name: 'Sessions 25' })).toBeVisible();
});

test('sync: signing out keeps unsent work for the next sign-in, and otherwise removes the records', async ({
  phone,
}) => {
  const account = await phone.signIn(chunhyang, first);
  const signOut = async (warning) => {
    await phone.tab('More');
    await phone.row(/Sign out/);
    await expect(phone.drawer).toContainText(warning);
    await phone.tap('Sign out');
    await phone.field('Email').waitFor();
  };
  await phone.goOffline();
  await rewrite(phone, '보내지 못한 글');
  await signOut('have not been sent');
  await phone.reconnect();
  await phone.enterCode();
  await expect.poll(() => account.records('session')).toMatchObject([{ note: '보내지 못한 글' }]);

  await signOut('Your records are on the server');
  await expect.poll(() => isStored(phone, '보내지 못한 글')).toBe(false);
});

test('sync: a sign-in that has ended asks for another, with every record kept', async ({ phone, page }) => {
  const account = await phone.signIn(chunhyang, first);
  await page.evaluate(
    (id) => localStorage.setItem(`tokens.${id}`, '{"accessToken":"old","refreshToken":"old"}'),
    account.practitioner.id,
  );
  await rewrite(phone, '만료된 뒤에 쓴 글');
  await expect(phone.screen).toContainText('Your sign-in has expired');
  await phone.tap('Sign in');
  await phone.enterCode();
  await expect(phone.screen.getByTestId('client')).toBeVisible();
  await expect(phone.screen).not.toContainText('expired');
  await expect.poll(() => account.records('session')).toMatchObject([{ note: '만료된 뒤에 쓴 글' }]);
});

test('sync: deleting the account erases it, and the other phone asks before erasing its copy', async ({
  phone,
  other,
}) => {
  const account = await phone.signIn(chunhyang, first);
  await other.signIn();
  await other.syncNow();
  await phone.tab('More');
  await phone.tap('Delete account');
  await expect(phone.button('Delete account')).toBeDisabled();
  await phone.field('Type your email address to confirm').fill(phone.email);
  await phone.tap('Delete account');
  await phone.field('Email').waitFor();
  await expect(account.records('client')).rejects.toThrow('account_deleted');

  await other.open();
  await expect(other.screen).toContainText('This account was deleted');
  await expect(other.screen.getByTestId('client')).toBeVisible();
  await other.tap('Erase from this device');
  await other.drawer.getByRole('button', { name: 'Erase from this device' }).click();
  await other.enterCode();
  await expect(other.button('0 / 30')).toBeVisible();
});
