// Two devices that change the same records, and a device that is older, slower or newer than the rest.
import { randomUUID } from 'node:crypto';
import { client, daysFromNow, group, session } from './support/records';
import { rewrite } from './support/rewrite';
import { expect, test } from './support/test';

const chunhyang = client('성춘향');
const first = session(chunhyang, '이사', '처음 쓴 글', { followUp: daysFromNow(0) });

/** Both devices have the records, and then the second stops hearing from the server. */
async function apart(phone, other, ...changes) {
  const account = await phone.signIn(chunhyang, first, ...changes);
  await other.signIn();
  await other.syncNow();
  await other.goOffline();
  return account;
}

async function meet(phone, other) {
  await phone.syncNow();
  await other.reconnect();
  for (const device of [other, phone]) await device.syncNow();
}

async function editChart(phone, label, text) {
  await phone.openClient('성춘향');
  await phone.tap('Client actions');
  await phone.tap('Edit');
  await phone.field(label).fill(text);
  await phone.tap('Save');
  await phone.button('New session').waitFor();
  await phone.tap('Back');
}

test('sync: a phone number added on one device does not undo a birth corrected on the other', async ({
  phone,
  other,
}) => {
  await apart(phone, other);
  await editChart(phone, 'Birth time', '1430');
  await editChart(other, 'Phone (optional)', '010-0000-1234');
  await meet(phone, other);
  for (const device of [phone, other]) {
    await device.openClient('성춘향');
    await device.expectPillars('chart', '丁卯 丁未 乙丑 壬午');
    await expect(device.screen).toContainText('010-0000-1234');
    await expect(device.screen).not.toContainText('different births');
  }
});

test('sync: a rewritten note and a ticked follow-up make one session, done', async ({ phone, other }) => {
  const account = await apart(phone, other);
  await rewrite(phone, '고쳐 쓴 글');
  await other.row('1 follow-up');
  await other.screen.getByLabel('Mark 성춘향 done').click();
  await other.tap('Back');
  await meet(phone, other);
  expect(await account.records('session')).toMatchObject([{ note: '고쳐 쓴 글', followUpDone: true }]);
  await expect(phone.screen).not.toContainText('follow-up');
});

test('sync: a device that stays open gets a new client within 30 s, even with a draft', async ({ phone, other }) => {
  await phone.signIn(chunhyang, first);
  await other.signIn();
  await other.openClient('성춘향');
  await other.tap('New session');
  await other.field('Note').fill('쓰다 만 글');
  await expect(other.screen).toContainText('Draft kept');
  await other.killAndRelaunch();
  await other.syncNow();
  await phone.addClient({ name: '이몽룡', gender: 'Male', date: '900505', time: '1200' });
  await expect(other.screen.getByTestId('client').filter({ hasText: '이몽룡' })).toBeVisible({ timeout: 30_000 });
  await expect(other.screen).toContainText('You have an unfinished note');
});

test('deleting: a client stays deleted, and the note that the deleter never saw moves to another', async ({
  phone,
  other,
}) => {
  const account = await apart(phone, other, client('이몽룡'), group('춘향이네', [chunhyang]));
  await phone.openClient('성춘향');
  await phone.deleteFrom('Client actions');
  await editChart(other, 'Phone (optional)', '010-0000-1234');
  await other.openClient('성춘향');
  await other.writeSession('취업', '못 본 글');
  await other.tap('Back');
  await meet(phone, other);
  for (const device of [phone, other]) await expect(device.screen.getByTestId('client')).toHaveText([/이몽룡/]);

  await phone.row(/성춘향.*Note without a client/);
  await expect(phone.drawer).toContainText('못 본 글');
  await phone.tap('Move to a client');
  await phone.drawer.getByTestId('client').click();
  await expect(phone.screen).not.toContainText('without a client');
  await phone.openSessions('이몽룡');
  await expect(phone.screen.getByTestId('session')).toContainText('못 본 글');
  expect(await account.records('client')).toMatchObject([{ name: '이몽룡' }, { deletedAt: expect.any(String) }]);
});

test('deleting: an editor that is open on a deleted client saves a note without a client', async ({ phone, other }) => {
  const account = await apart(phone, other, client('이몽룡'));
  await other.openClient('성춘향');
  await other.tap('New session');
  await other.type('Note', '쓰던 글');
  await phone.openClient('성춘향');
  await phone.deleteFrom('Client actions');
  await phone.syncNow();
  const pulled = other.page.waitForResponse(/\/account/);
  await other.reconnect();
  await pulled;
  await other.tap('Save');
  await expect
    .poll(() => account.records('session'))
    .toContainEqual(expect.objectContaining({ note: '쓰던 글', formerName: '성춘향' }));
  await other.killAndRelaunch();
  await expect(other.screen.getByTestId('client')).toHaveText([/이몽룡/]);
  await other.row(/성춘향.*Note without a client/);
  await expect(other.drawer).toContainText('쓰던 글');
});

test('kept: two phone numbers for one client are both shown, and both can be kept', async ({ phone, other }) => {
  const account = await apart(phone, other);
  await editChart(phone, 'Phone (optional)', '010-0000-1111');
  await editChart(other, 'Phone (optional)', '010-0000-2222');
  await meet(phone, other);
  await phone.openClient('성춘향');
  await expect(phone.screen).toContainText(/different phone numbers.*010-0000-2222.*010-0000-1111/);
  await phone.tap('Keep both');
  await expect.poll(() => account.records('client')).toMatchObject([{ phone: '010-0000-2222, 010-0000-1111' }]);
  await expect(phone.screen).not.toContainText('different phone numbers');
});

test('kept: a draft for a client who was binned elsewhere is offered, and saving it brings her back', async ({
  phone,
  other,
}) => {
  const account = await apart(phone, other, client('이몽룡'));
  await other.openClient('성춘향');
  await other.tap('New session');
  await other.field('Note').fill('쓰다 만 글');
  await expect(other.screen).toContainText('Draft kept');
  await other.killAndRelaunch();
  await phone.openClient('성춘향');
  await phone.tap('Client actions');
  await phone.tap('Delete');
  await phone.row(/bin/i);
  await meet(phone, other);
  await expect(other.screen.getByTestId('client')).toHaveText([/이몽룡/]);
  await other.tap('Continue');
  await other.tap('Save');
  await expect
    .poll(() => account.records('client'))
    .not.toContainEqual(expect.objectContaining({ binnedAt: expect.any(String) }));
  await phone.syncNow();
  await expect(phone.screen).toContainText('Brought back from the bin');
});

test('deleting: a note written for a merged duplicate goes to the client she became', async ({ phone, other }) => {
  const kept = client('이몽룡');
  const account = await apart(phone, other, kept);
  const now = new Date().toISOString();
  const record = { ...chunhyang.record, binnedAt: now, mergedInto: kept.record.id, updatedAt: now };
  await account.call('POST', '/sync/push', { changes: [{ kind: 'client', record }] });
  await other.openClient('성춘향');
  await other.writeSession('취업', '늦게 쓴 글');
  await other.tap('Back');
  await meet(phone, other);
  await expect(phone.screen.getByTestId('client')).toHaveText([/이몽룡/]);
  await phone.openSessions('이몽룡');
  await expect(phone.screen.getByTestId('session')).toContainText('늦게 쓴 글');
});

test('sync: beside a clock that says 2037, both births are shown with their pillars, and either is kept with a tap', async ({
  phone,
  other,
  page,
}) => {
  await page.clock.setSystemTime('2037-01-06');
  const account = await apart(phone, other);
  await editChart(phone, 'Birth time', '1430');
  await editChart(other, 'Birth time', '0700');
  await meet(phone, other);
  await expect(other.screen).toContainText('Two devices saved these clients differently');
  await other.openClient('성춘향');
  await other.expectPillars('birth-in-use', '丁卯 丁未 乙丑 壬午');
  await other.expectPillars('other-birth', '丁卯 丁未 乙丑 己卯');
  await other.tap('Use this one');
  await other.expectPillars('chart', '丁卯 丁未 乙丑 己卯');
  await expect.poll(() => account.records('client')).toMatchObject([{ birthTime: '07:00' }]);
  await phone.syncNow();
  await expect(phone.screen).not.toContainText('differently');
});

test('sync: two standing notes are compared behind a tap, and both can be kept', async ({ phone }) => {
  const noted = client('성춘향', undefined, undefined, { standingNote: '용신 수' });
  const lost = { standingNote: '자녀 둘' };
  const rival = {
    kind: 'rival',
    record: { ...group('', [])[0].record, name: undefined, clientId: noted.record.id, lost },
  };
  const account = await phone.signIn(noted, rival);
  await phone.openClient('성춘향');
  await expect(phone.screen).not.toContainText('자녀 둘');
  await phone.tap('Compare');
  await phone.tap('Keep both');
  await expect.poll(() => account.records('client')).toMatchObject([{ standingNote: '용신 수\n\n자녀 둘' }]);
  await expect(phone.screen).not.toContainText('two versions');
});

test('sync: an unknown field survives an edit, an unknown place shows, and an unknown kind asks once for an update', async ({
  phone,
}) => {
  const newer = {
    ...chunhyang,
    record: { ...chunhyang.record, nickname: '춘향', placeId: 'atlantis', timeZone: 'Asia/Seoul' },
  };
  const reminder = () => ({ kind: 'reminder', record: { ...first.record, id: randomUUID() } });
  const account = await phone.signIn(reminder(), reminder(), newer);
  await expect(phone.screen.getByText(/update the app/)).toHaveCount(1);
  await editChart(phone, 'Phone (optional)', '010-0000-1234');
  await phone.openClient('성춘향');
  await phone.expectPillars('chart', '丁卯 丁未 乙丑 庚辰');
  await expect
    .poll(() => account.records('client'))
    .toMatchObject([{ nickname: '춘향', placeId: 'atlantis', phone: '010-0000-1234' }]);
});

test('sync: a new device whose first fetch fails says that it is fetching, and Retry ends it', async ({
  phone,
  page,
  context,
  server,
}) => {
  await page.clock.install();
  const account = await server.account(phone.email);
  await account.call('POST', '/sync/push', { changes: [chunhyang] });
  await context.route(/\/sync\/pull/, (route) => route.abort());
  await phone.signIn();
  await expect(phone.screen).toContainText('Fetching your records');
  await expect(phone.screen).not.toContainText('No clients yet');
  await phone.tab('More');
  await expect(phone.screen).toContainText('Server not reachable');
  await phone.tab('Clients');
  // With timers stopped, only the tap can bring another try.
  await page.clock.pauseAt(Date.now() + 60_000);
  await expect(phone.button('Retry')).toBeEnabled();
  await context.unroute(/\/sync\/pull/);
  const pulled = page.waitForResponse(/\/sync\/pull/);
  await phone.tap('Retry');
  await pulled;
  await page.clock.resume();
  await expect(phone.screen.getByTestId('client')).toBeVisible();
});

test('sync: 50 clients with their notes arrive at 400 kbit/s and 2 s of latency', async ({ phone, page, server }) => {
  test.slow();
  const account = await server.account(phone.email);
  // Syllables that hardly compress.
  const note = (seed) =>
    Array.from({ length: 900 }, (_, at) => String.fromCharCode(0xac00 + ((seed + at * at * 7919) % 11_172))).join('');
  for (let index = 0; index < 50; index++) {
    const person = client(`고객 ${index}`);
    const notes = Array.from({ length: 10 }, (_, visit) => session(person, '상담', note(index * 10 + visit)));
    await account.call('POST', '/sync/push', { changes: [person, ...notes] });
  }
  const browser = await page.context().newCDPSession(page);
  await browser.send('Network.enable');
  await browser.send('Network.emulateNetworkConditionsByRule', {
    offline: false,
    matchedNetworkConditions: [
      { urlPattern: `${server.url}/sync/*`, latency: 2000, downloadThroughput: 50_000, uploadThroughput: 50_000 },
    ],
  });
  await phone.signIn();
  await expect(phone.screen.getByRole('progressbar', { name: 'Fetching your records' })).toBeVisible({
    timeout: 30_000,
  });
  await expect(phone.screen).not.toContainText('Fetching', { timeout: 120_000 });
  await expect(phone.button('50 / 30')).toBeVisible();
});
