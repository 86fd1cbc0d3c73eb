import { client } from './support/records';
import { expect, test } from './support/test';
import { typeKeys } from './support/typing';

const FLAT_30 = { correction: 'flat30', ratHour: 'nextDay', startingAge: 'exact' };

async function edit(phone, name) {
  await phone.openClient(name);
  await phone.tap('Client actions');
  await phone.tap('Edit');
}

test('chart: the side of a term that was settled on does not outlast its date', async ({ phone }) => {
  const termChoice = { side: 'after', solarBirthDate: '2024-02-04' };
  await phone.signIn(client('성춘향', '2024-02-04', null, { termChoice }));
  await edit(phone, '성춘향');
  await phone.expectPillars('preview', '甲辰 丙寅 戊戌 ??');
  await phone.field('Birth date').fill('2021-02-03');
  await phone.expectPillars('preview', '庚子 己丑 壬午 ??');
  await phone.tap('Save');
  await phone.expectPillars('chart', '庚子 己丑 壬午 ??');
});

test('school: a new client takes the default school, and an edited one keeps its own', async ({ phone }) => {
  const account = await phone.signIn(client('홍길동', '1968-11-05', '23:20'));
  await account.call('PATCH', '/account', { defaultSchool: FLAT_30 });
  await phone.syncNow();
  await phone.tap('Add chart');
  await phone.fillChart({ date: '1968-11-05', time: '23:20' });
  await phone.expectPillars('preview', /己卯 乙亥$/);
  await phone.tap('Save');
  await phone.expectPillars('chart', /己卯 乙亥$/);
  await phone.tap('Back');

  await edit(phone, '홍길동');
  await phone.field('Birth time').fill('23:21');
  await phone.expectPillars('preview', /庚辰 丙子$/);
  await phone.tap('Save');
  await phone.expectPillars('chart', /庚辰 丙子$/);
});

test('chart: Edit saves only what it changed, so a birth corrected elsewhere meanwhile stands', async ({
  phone,
  other,
}) => {
  await phone.signIn(client('성춘향'));
  await other.signIn();
  await edit(phone, '성춘향');
  await phone.field('Phone (optional)').fill('010-0000-1234');

  await edit(other, '성춘향');
  await other.field('Birth time').fill('14:30');
  await other.tap('Save');
  await other.expectPillars('chart', /壬午$/);
  await other.tap('Back');
  await other.syncNow();
  const pulled = phone.page.waitForResponse(/\/sync\/pull/);
  await phone.reconnect();
  await pulled;

  await phone.tap('Save');
  await expect(phone.screen.getByTestId('hero')).toContainText('010-0000-1234');
  await phone.expectPillars('chart', /壬午$/);
});

test('chart: a client born in a place that this release lacks can be edited', async ({ phone }) => {
  const stranger = client('성춘향');
  Object.assign(stranger.record, { placeId: 'atlantis', timeZone: 'Asia/Seoul' });
  await phone.signIn(stranger);
  await edit(phone, '성춘향');
  await phone.field('Birth time').fill('14:30');
  await phone.tap('Save');
  await phone.expectPillars('chart', '丁卯 丁未 乙丑 壬午');
});

test('chart: backspacing through a date in Edit leaves it solar', async ({ phone, page }) => {
  await phone.signIn(client('성춘향', '1987-09-20', '10:00'));
  await edit(phone, '성춘향');
  await phone.field('Birth date').press('End');
  await typeKeys(page, '\b\b\b\b\b07-15');
  await phone.tap('Save');
  await phone.expectPillars('chart', '丁卯 丁未 乙丑 庚辰');
});

test('school: a form that was kept takes the default school of the time when it is saved', async ({ phone, page }) => {
  const account = await phone.signIn();
  await phone.tap('Add chart');
  await phone.fillChart({ date: '1968-11-05', time: '23:20' });
  await phone.expectPillars('preview', /庚辰 丙子$/);
  await page.goBack();
  await account.call('PATCH', '/account', { defaultSchool: FLAT_30 });
  await phone.syncNow();
  await phone.tap('Add chart');
  await phone.tap('Save');
  await phone.expectPillars('chart', /己卯 乙亥$/);
});

test('dates: a visit and its follow-up are those of the final text, whatever keys led there', async ({ phone }) => {
  await phone.signIn(client('성춘향'));
  await phone.openClient('성춘향');
  await phone.tap('New session');
  await phone.row(/^Date and time/);
  await phone.type('Date', '2020-11-\b\b\b03-02');
  await phone.type('Time', '오후 9\b2시 반');
  await phone.tap('Done');
  await phone.row(/^Follow-up/);
  await phone.type('Date', '2099-1\b05-06');
  await phone.tap('Done');
  await phone.type('Note', 'a');
  await phone.tap('Save');
  await phone.tab('Sessions');
  await expect(phone.screen).toContainText(/2020-03-02.*2099-05-06/s);
  await phone.row(/No topic/);
  await expect(phone.button('Date and time: 2020-03-02 14:30')).toBeVisible();
});
