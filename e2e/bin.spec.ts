import { client, daysFromNow, group, session } from './support/records';
import { expect, test } from './support/test';

const chunhyang = client('성춘향', '1987-07-15', '10:00', { memo: '단골', phone: '010-0000-1111' });
const mongryong = client('이몽룡', '1990-05-05', '12:00');
const visit = session(chunhyang, '이직', '처음 쓴 글');

const sessions = (phone) => phone.screen.getByTestId('session');
const clients = (phone) => phone.screen.getByTestId('client');
const binned = (phone) => phone.screen.getByTestId('binned');

async function openVisit(phone) {
  await phone.openSessions('성춘향');
  await sessions(phone).click();
  await phone.field('Note').waitFor();
}

async function openBin(phone) {
  await phone.tab('More');
  await phone.row(/^Bin/);
}

async function chooseFrom(phone, menu, ...taps) {
  for (const name of [menu, ...taps]) await phone.tap(name);
}

async function discardChanges(phone) {
  await phone.button('Cancel').waitFor();
  await phone.tap('Discard changes');
  await expect(phone.drawer).toBeHidden();
}

test('bin: Discard changes brings back a note that was cleared, and leaves no draft', async ({ phone }) => {
  await phone.signIn(chunhyang, visit);
  await openVisit(phone);
  await phone.field('Note').fill('');
  await expect(phone.screen).toContainText('Draft kept');
  await chooseFrom(phone, 'Session actions', 'Discard changes');
  await discardChanges(phone);
  await expect(phone.field('Note')).toHaveValue('처음 쓴 글');
  await phone.tap('Back');
  await phone.tap('New session');
  await phone.field('Note').fill('잘못 연 상담');
  await chooseFrom(phone, 'Session actions', 'Discard changes');
  await discardChanges(phone);
  await phone.killAndRelaunch();
  await phone.openSessions('성춘향');
  await expect(sessions(phone)).toContainText('처음 쓴 글');
  await expect(phone.screen).not.toContainText('unfinished');
});

test('bin: a note that Back saved empty is brought back after a restart, on the device that pulled it', async ({
  phone,
  other,
}) => {
  await phone.signIn(chunhyang, visit);
  await other.signIn();
  await clients(other).waitFor();
  await openVisit(phone);
  await phone.field('Note').fill('');
  await phone.tap('Back');
  await phone.button('New session').waitFor();
  await phone.tap('Back');
  await phone.syncNow();
  await other.syncNow();

  await other.killAndRelaunch();
  await openVisit(other);
  await expect(other.field('Note')).toHaveValue('');
  await other.field('Note').fill('기억나는 대로');
  await chooseFrom(other, 'Session actions', 'Earlier versions');
  await other.drawer.getByTestId('session').filter({ hasText: '처음 쓴 글' }).click();
  await other.tap('Bring back');
  await expect(other.field('Note')).toHaveValue('처음 쓴 글');
  await chooseFrom(other, 'Session actions', 'Earlier versions');
  // The list reuses its rows, so their order in the page is not that on the screen.
  const topOf = async (hasText) => (await other.drawer.getByTestId('session').filter({ hasText }).boundingBox()).y;
  await expect.poll(async () => (await topOf('기억나는 대로')) < (await topOf('처음 쓴 글'))).toBe(true);
  await other.killAndRelaunch();
  await other.syncNow();
  await phone.syncNow();
  await phone.openSessions('성춘향');
  await expect(sessions(phone)).toContainText('처음 쓴 글');
});

test('bin: a standing note has its earlier versions too', async ({ phone }) => {
  await phone.signIn(client('성춘향', '1987-07-15', '10:00', { standingNote: '정관격' }));
  await phone.openSessions('성춘향');
  await phone.row(/Standing note.*정관격/);
  await phone.field('Standing note').fill('ㅁ');
  await phone.tap('Back');
  await phone.row(/Standing note.*ㅁ/);
  await chooseFrom(phone, 'Standing note actions', 'Earlier versions');
  await phone.drawer.getByTestId('session').click();
  await phone.tap('Bring back');
  await expect(phone.field('Standing note')).toHaveValue('정관격');
  await phone.tap('Back');
  await expect(phone.button('New session')).toBeVisible();
  await expect(phone.screen).toContainText('정관격');
});

test('bin: a leftover draft says so, and Back without typing does not save it', async ({ phone }) => {
  await phone.signIn(chunhyang, visit);
  await openVisit(phone);
  await phone.field('Note').fill('ㅁ');
  await expect(phone.screen).toContainText('Draft kept');
  await phone.killAndRelaunch();
  await openVisit(phone);
  await expect(phone.screen).toContainText('This is an unsaved draft');
  await phone.tap('Back');
  await sessions(phone).filter({ hasText: '처음 쓴 글' }).click();
  await expect(phone.field('Note')).toHaveValue('ㅁ');
  await phone.page.goBack();
  await sessions(phone).filter({ hasText: '처음 쓴 글' }).click();
  await phone.tap('Discard changes');
  await discardChanges(phone);
  await expect(phone.field('Note')).toHaveValue('처음 쓴 글');
  await expect(phone.screen).not.toContainText('draft');
});

test('bin: a client leaves every list, and is restored on another device with sessions and groups', async ({
  phone,
  other,
}) => {
  const due = session(chunhyang, '이직', '포장이사', { followUp: daysFromNow(1) });
  await phone.signIn(chunhyang, mongryong, due, group('가족', [chunhyang, mongryong]));
  await phone.openClient('성춘향');
  await chooseFrom(phone, 'Client actions', 'Delete');
  await expect(phone.drawer.getByRole('button', { name: /\w/ })).toContainText([
    /./,
    'Move to bin',
    'Delete',
    'Cancel',
  ]);
  await phone.tap('Move to bin');
  await expect(clients(phone)).toHaveText([/이몽룡/]);
  await phone.killAndRelaunch();
  await expect(phone.screen).toContainText('1 / 30');
  await expect(phone.screen).not.toContainText('follow-up');
  await phone.tab('Search');
  await phone.field('Search').fill('포장이사');
  await expect(phone.screen).toContainText('Nothing');
  await phone.syncNow();

  await other.signIn();
  await openBin(other);
  await expect(binned(other)).toContainText('성춘향Client · 1987-07-15 · 1 session30 days left');
  await other.tap('Restore');
  await expect(other.screen).toContainText('The bin is empty');
  await other.tap('Back');
  await other.syncNow();
  await phone.syncNow();
  await expect(phone.screen).toContainText('1 follow-up');
  await phone.openClient('성춘향');
  await expect(phone.screen.getByRole('tab')).toContainText(['Sessions 1', 'Groups 1']);
});

test('bin: a session goes with what was just typed, and is restored or deleted for good', async ({ phone, other }) => {
  await phone.signIn(chunhyang, visit);
  await openVisit(phone);
  await phone.field('Note').fill('방금 고친 글');
  await chooseFrom(phone, 'Session actions', 'Delete', 'Move to bin');
  await phone.tap('New session');
  await phone.field('Note').fill('지울 글');
  await expect(phone.screen).toContainText('Draft kept');
  await chooseFrom(phone, 'Session actions', 'Delete', 'Move to bin');
  await phone.button('New session').waitFor();
  await phone.killAndRelaunch();
  await openBin(phone);
  await expect(binned(phone)).toHaveText([/성춘향 · 지울 글/, /성춘향 · 이직Session · 2026-09-12/]);
  await binned(phone).first().getByRole('button', { name: 'Delete now' }).click();
  await phone.tap('Delete');
  await expect(binned(phone)).toHaveCount(1);
  await phone.tap('Restore');
  await expect(phone.screen).toContainText('The bin is empty');
  await phone.tap('Back');
  await phone.syncNow();
  await other.signIn();
  await other.openClient('성춘향');
  await other.tab('Sessions 1');
  await expect(sessions(other)).toContainText('방금 고친 글');
});

test('bin: restoring past the free limit opens the paywall', async ({ phone, page }) => {
  const thirty = Array.from({ length: 30 }, (_, index) => client(`고객 ${index}`));
  await phone.signIn(thirty, client('성춘향', '1987-07-15', '10:00', { binnedAt: new Date().toISOString() }));
  await openBin(phone);
  await phone.tap('Restore');
  await expect(page).toHaveURL(/paywall\?for=restore/);
  await page.goBack();
  await expect(binned(phone)).toHaveCount(1);
});

test('bin: a thousand rows are drawn as they scroll, found by name, and emptied at once', async ({ phone, page }) => {
  const binnedAt = new Date(Date.now() - 10.5 * 86_400_000).toISOString();
  const account = await phone.signIn(mongryong);
  for (const half of [0, 500]) {
    const many = Array.from({ length: 500 }, (_, index) =>
      client(`고객 ${half + index}번`, '1987-07-15', '10:00', { binnedAt, ownerId: account.practitioner.id }),
    );
    await account.call('POST', '/sync/push', { changes: many });
  }
  await phone.syncNow();
  await openBin(phone);
  await expect(phone.screen).toContainText('1,000 in the bin');
  await expect(binned(phone).first()).toContainText('20 days left');
  await page.mouse.move(200, 500);
  await page.mouse.wheel(0, 20_000);
  expect(await binned(phone).count()).toBeLessThan(40);
  await phone.field('Find by name').fill('777');
  await expect(binned(phone)).toHaveText([/고객 777번/]);
  await phone.field('Find by name').fill('');
  await chooseFrom(phone, 'Empty the bin', 'Delete');
  await expect(phone.screen).toContainText('The bin is empty');
  await phone.killAndRelaunch();
  await expect(clients(phone)).toHaveText([/이몽룡/]);
});

test('bin: a session moves to another client with what was just typed', async ({ phone, other }) => {
  await phone.signIn(chunhyang, mongryong, visit);
  await openVisit(phone);
  await phone.field('Note').fill('몽룡의 상담이었다');
  await chooseFrom(phone, 'Session actions', 'Move to another client');
  await phone.drawer.getByTestId('client').click();
  await expect(phone.drawer).toContainText('This session moves to 이몽룡, born 1990-05-05.');
  await phone.tap('Move');
  await phone.tab('Sessions');
  await expect(phone.screen).toContainText('No sessions yet');
  await phone.killAndRelaunch();
  await phone.syncNow();
  await other.signIn();
  await other.openSessions('이몽룡');
  await expect(sessions(other)).toHaveText('이직2026-09-12몽룡의 상담이었다');
});

test('bin: two clients merge with the chosen birth, and lose nothing', async ({ phone, other }) => {
  const twin = client('성춘향', '1987-07-15', '11:00', { memo: '약사', phone: '02-000-2222', standingNote: '정관격' });
  await phone.signIn(
    chunhyang,
    twin,
    mongryong,
    visit,
    session(twin, '창업', '둘째 글'),
    group('가족', [twin, mongryong]),
  );
  await clients(phone).filter({ hasText: '단골' }).click();
  await chooseFrom(phone, 'Client actions', 'Merge with another client');
  await phone.drawer.getByTestId('client').filter({ hasText: '성춘향' }).click();
  await expect(phone.drawer.getByRole('radio')).toHaveText([/10:00.*庚辰/, /11:00.*辛巳/]);
  await phone.choose(/11:00/);
  await phone.tap('Merge');
  await phone.expectPillars('chart', '丁卯 丁未 乙丑 辛巳');
  await phone.killAndRelaunch();
  await phone.syncNow();

  await other.signIn();
  await expect(clients(other)).toHaveCount(2);
  await other.openSessions('성춘향');
  await expect(other.screen.getByRole('tab')).toContainText(['Sessions 2', 'Groups 1']);
  for (const kept of ['11:00', '단골', '약사', '010-0000-1111', '02-000-2222', '정관격'])
    await expect(other.screen).toContainText(kept);
  await other.tap('Back');
  await openBin(other);
  await expect(binned(other)).toHaveText([/성춘향Client · 1987-07-15Merged into 성춘향\. .*groups\.30 days left/]);
});
