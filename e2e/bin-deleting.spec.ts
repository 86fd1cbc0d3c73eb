import { client } from './support/records';
import { expect, test } from './support/test';

const binnedAt = new Date().toISOString();

async function openBin(phone) {
  await phone.tab('More');
  await phone.row(/^Bin/);
}

test('deleting: a merge starts from the known time, says that it is final, and keeps the other birth', async ({
  phone,
}) => {
  const vague = client('성춘향', '1987-07-15', null, { memo: '단골', phone: '010-0000-1111' });
  const exact = client('성춘향', '1987-07-15', '10:00', { phone: '01000001111' });
  const account = await phone.signIn(vague, exact);
  await phone.openClient('단골');
  await phone.tap('Client actions');
  await phone.tap('Merge with another client');
  await phone.drawer.getByTestId('client').click();
  await expect(phone.drawer.getByRole('radio', { checked: true })).toContainText('10:00');
  await expect(phone.drawer).toContainText('cannot be undone');
  await phone.tap('Merge');
  await expect
    .poll(async () => (await account.records('client')).find(({ id }) => id === vague.record.id))
    .toMatchObject({
      birthTime: '10:00',
      phone: '010-0000-1111',
      standingNote: expect.stringMatching(/^Other birth: Solar 1987-07-15 · Time unknown/i),
    });
});

test('deleting: Cancel during Empty the bin erases nothing', async ({ phone, page }) => {
  const many = Array.from({ length: 499 }, () => client('고객', '1987-07-15', '10:00', { binnedAt }));
  await phone.signIn(client('이몽룡'), many);
  await phone.syncNow();
  await openBin(phone);
  await phone.tap('Empty the bin');
  // The database's answers are held back, so that the work is still under way when Cancel is tapped.
  await page.evaluate(() => {
    const { postMessage } = Worker.prototype;
    const released = new Promise((resolve) => (window.release = resolve));
    Worker.prototype.postMessage = function (...message) {
      void released.then(() => postMessage.apply(this, message));
    };
  });
  await phone.tap('Delete');
  await expect(phone.drawer).toContainText('Emptying the bin');
  await phone.tap('Cancel');
  await expect(phone.drawer).toBeHidden();
  await page.evaluate(() => window.release());
  await phone.tap('Back');
  await phone.syncNow();
  await phone.killAndRelaunch();
  await openBin(phone);
  await expect(phone.screen).toContainText('499 in the bin');
});

test('deleting: a draft stays offered when another device bins its client, and Empty the bin names it', async ({
  phone,
  other,
}) => {
  await phone.signIn(client('성춘향'), client('이몽룡'));
  await phone.openClient('성춘향');
  await phone.tap('New session');
  await phone.type('Note', '쓰던 글');
  await expect(phone.screen).toContainText('Draft kept');
  await phone.killAndRelaunch();
  await other.signIn();
  await other.openClient('성춘향');
  for (const name of ['Client actions', 'Delete', 'Move to bin']) await other.tap(name);
  await other.syncNow();
  await phone.syncNow();
  await expect(phone.screen.getByTestId('client')).toHaveText([/이몽룡/]);
  await expect(phone.screen).toContainText('쓰던 글');
  await openBin(phone);
  await phone.tap('Empty the bin');
  await expect(phone.drawer).toContainText('It also erases 1 unsaved draft.');
});
