import { client, session } from './support/records';
import { rewrite } from './support/rewrite';
import { expect, test } from './support/test';
import { typeKeys } from './support/typing';

const chunhyang = client('성춘향');
const visit = session(chunhyang, '이직', '처음 쓴 글');
const HOUR = '한 시간 동안 받아 적은 상담 내용입니다.\n'.repeat(40);

async function startSession(phone) {
  await phone.signIn(chunhyang);
  await phone.openClient('성춘향');
  await phone.tap('New session');
  await phone.field('Note').click();
}

for (const key of ['x', 'Backspace']) {
  test(`kept: a new session’s text that select all and ${key} replaced is under Earlier versions`, async ({
    phone,
    page,
  }) => {
    await startSession(phone);
    await phone.field('Note').fill(HOUR);
    await typeKeys(page, '끝');
    await page.keyboard.press('ControlOrMeta+a');
    await page.keyboard.press(key);
    await expect(phone.screen).toContainText('Draft kept');
    await phone.killAndRelaunch();
    await phone.tap('Continue');
    await phone.tap('Session actions');
    await phone.tap('Earlier versions');
    await phone.drawer.getByTestId('session').click();
    await phone.tap('Bring back');
    await expect(phone.field('Note')).toHaveValue(`${HOUR}끝`);
  });
}

test('kept: a text that is typed over just before a reload is under Earlier versions', async ({ phone, page }) => {
  await startSession(phone);
  await phone.field('Note').fill(HOUR);
  await expect(phone.screen).toContainText('Draft kept');
  // Nothing more reaches SQLite's worker, as when the page goes first.
  await page.evaluate(() => void (Worker.prototype.postMessage = () => {}));
  await page.keyboard.press('ControlOrMeta+a');
  await page.keyboard.press('x');
  await page.reload();
  await expect(phone.field('Note')).toHaveValue('x');
  await phone.tap('Session actions');
  await phone.tap('Earlier versions');
  await phone.drawer.getByTestId('session').click();
  await phone.tap('Bring back');
  await expect(phone.field('Note')).toHaveValue(HOUR);
});

test('kept: the last keys before a reload are there', async ({ phone, page }) => {
  await startSession(phone);
  await typeKeys(page, '마지막 글자');
  await expect(phone.screen).toContainText('Draft kept');
  await typeKeys(page, '까지');
  await page.reload();
  await expect(phone.field('Note')).toHaveValue('마지막 글자까지');
  expect(await page.evaluate(() => JSON.stringify(localStorage))).not.toContain('마지막');
});

test('kept: a save is reported as saved when the log has room for it and the file has none', async ({
  phone,
  page,
}) => {
  await startSession(phone);
  await page.workers()[0].evaluate(() => {
    const { prototype } = self.FileSystemSyncAccessHandle;
    const { read, write } = prototype;
    self.refused = 0;
    prototype.write = function (...what) {
      // Each file of the pool is headed by the path that it stands for.
      const path = new Uint8Array(512);
      read.call(this, path, { at: 0 });
      if (!new TextDecoder().decode(path).includes('.db\0')) return write.apply(this, what);
      self.refused++;
      throw new DOMException('No space', 'QuotaExceededError');
    };
  });
  // Erasing a draft calls for a checkpoint, and so does each commit after one that failed.
  await typeKeys(page, '가');
  await expect(phone.screen).toContainText('Draft kept');
  await typeKeys(page, '\b');
  await expect.poll(() => page.workers()[0].evaluate(() => self.refused)).toBeGreaterThan(0);
  await typeKeys(page, '공간이 없어도');
  await phone.tap('Save');
  await phone.button('New session').waitFor();
  await phone.goOffline();
  await phone.killAndRelaunch();
  await phone.openClient('성춘향');
  await phone.tab('Sessions');
  await expect(phone.screen.getByTestId('session')).toContainText('공간이 없어도');
  // SQLite's worker reports the file system's exception as uncaught too.
  phone.errors = phone.errors.filter((message) => message !== 'No space');
});

test('kept: a conflict copy is announced on both devices until it is settled', async ({ phone, other }) => {
  await phone.signIn(chunhyang, visit);
  await other.signIn();
  await other.syncNow();
  await phone.goOffline();
  await rewrite(phone, '먼저 쓴 글');
  await rewrite(other, '나중에 쓴 글');
  await other.syncNow();
  await phone.reconnect();
  await phone.syncNow();
  await other.syncNow();
  for (const device of [phone, other]) await expect(device.screen).toContainText('kept as a conflict copy');
  await phone.row(/성춘향.*2026-09-12 · 이직/);
  await expect(phone.field('Note')).toHaveValue('먼저 쓴 글');
  await phone.row(/^Keep/);
  await phone.tap('Back');
  await phone.screen.getByTestId('client').waitFor();
  await expect(phone.screen).not.toContainText('conflict copy');
});

test('kept: signing out says what will go, and promises no sending for a deleted account', async ({ phone }) => {
  const account = await phone.signIn(chunhyang, visit);
  async function askToSignOut(warning) {
    await phone.tab('More');
    await phone.row(/Sign out/);
    await expect(phone.drawer).toContainText(warning);
  }
  await askToSignOut(/Earlier versions .* are erased for good/);
  await phone.tap('Cancel');
  await phone.tab('Clients');
  await phone.goOffline();
  await rewrite(phone, '보내지 못한 글');
  await askToSignOut('have not been sent');
  await phone.tap('Sign out');
  await expect(phone.screen).toContainText('Unless the account has been deleted');
  await account.call('DELETE', '/account');
  await phone.reconnect();
  await phone.enterCode();
  await askToSignOut('Your records are on the server');
  await phone.tap('Sign out');
  await expect(phone.screen).toContainText('can no longer be sent');
});

test('kept: a device that could not fetch counts the account’s clients, and buys no second subscription', async ({
  phone,
  page,
}) => {
  const account = await phone.server.account(phone.email);
  const changes = Array.from({ length: 29 }, () =>
    client('고객', '1987-07-15', '10:00', { ownerId: account.practitioner.id }),
  );
  await account.call('POST', '/sync/push', { changes });
  await page.route(/\/sync\//, (route) => route.abort());
  await phone.signIn();
  await phone.addClient({ name: '서른', date: '870715', time: '1000' });
  await phone.tap('Back');
  await phone.tap('Add chart');
  await phone.fillChart({ name: '서른하나', date: '900505', time: '1200' });
  await phone.tap('Save');
  await expect(phone.screen).toContainText('This client is not saved yet');

  const bought = { plan: 'pro', planExpiresAt: '2099-01-01T03:00:00.000Z' };
  await account.call('PATCH', '/account', bought);
  await phone.tap('Subscribe');
  await phone.tap('Save');
  await phone.screen.getByTestId('chart').waitFor();
  await phone.tap('Back');
  await phone.tab('More');
  await expect(phone.screen).toContainText('Pro · until 2099-01-01');
});
