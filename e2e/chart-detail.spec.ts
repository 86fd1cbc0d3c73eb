import { client } from './support/records';
import { expect, test } from './support/test';

async function show(phone, ...birth) {
  await phone.page.clock.setFixedTime('2027-01-06T03:00:00Z');
  await phone.signIn(client('성춘향', ...birth));
  await phone.openClient('성춘향');
}

const part = (phone, testId) => phone.screen.getByTestId(testId);

// 763 is what an 844-point iPhone leaves between its status bar and home bar.
for (const [locale, height] of [
  ['ko', 763],
  ['en', 844],
]) {
  test.describe(() => {
    test.use({ locale, viewport: { width: 390, height } });
    test(`chart: header, pillars and luck cycles fit the first screen in ${locale}`, async ({ phone }) => {
      await show(phone);
      for (const name of ['hero', 'chart', 'cycles']) await expect(part(phone, name)).toBeInViewport({ ratio: 1 });
    });
  });
}

test('chart: gods, hidden stems, stages, elements, void and relations are all shown', async ({ phone }) => {
  await show(phone);
  await expect(part(phone, 'chart')).toContainText('Direct OfficerDay masterEating GodEating God');
  await expect(part(phone, 'chart')).toContainText('乙癸戊癸辛己丁乙己甲乙CappingDeclineNurtureOffice');
  await expect(part(phone, 'element-counts')).toHaveText('Wood 2Fire 2Earth 3Metal 1Water 0');
  await expect(part(phone, 'relations')).toContainText(/Void 戌亥.*day·hour 乙庚 stem combine.*month·day 丑未 clash/);
  await expect(phone.screen.getByRole('img', { name: /^day stem, eul, yin wood/ })).toBeVisible();
});

test('chart: a cycle opens its years and a year its months, with today marked', async ({ phone }) => {
  await show(phone, '1990-05-15', '14:30', { gender: 'M' });
  const current = (row) =>
    part(phone, row)
      .getByRole(row === 'months' ? 'group' : 'button')
      .filter({ has: phone.page.getByRole('img', { name: /current$/ }) });
  await expect(phone.screen).toContainText('Forward · starting age 7');
  await expect(part(phone, 'cycles').getByRole('button')).toHaveCount(10);
  await expect(current('cycles')).toContainText(/272017.*甲申/s);
  await current('cycles').click();
  await expect(current('years')).toContainText(/2026.*丙午/s);
  await expect(current('months')).toContainText(/Minor\sCold1\/5.*辛丑/s);
  await expect(current('months')).toBeInViewport();

  await part(phone, 'cycles').getByRole('button').last().click();
  await expect(phone.screen).toContainText(/壬午 cycle · from 1997-08-(08|09|10|11|12)/);
  await expect(part(phone, 'years').getByRole('button')).toHaveCount(10);
  await phone.row(/^2000/);
  await expect(part(phone, 'months').getByRole('group').last()).toContainText(/Start of\sSpring2\/4.*戊寅/s);
});

test('chart: an unknown time on the day of 입춘 shows both candidates and their luck', async ({ phone }) => {
  await show(phone, '2024-02-04', null);
  await expect(phone.screen).toContainText(/month pillar uncertain.*Start of Spring begins 2024-02-04 17:27:/);
  await phone.expectPillars('chart', '癸卯 乙丑 戊戌 ??');
  await expect(phone.screen).toContainText('Forward · starting age 1');
  await phone.choose(/After the term/);
  await phone.expectPillars('chart', '甲辰 丙寅 戊戌 ??');
  await expect(phone.screen).toContainText('Backward · starting age 1');
});

test('chart: a birth within two minutes of a term says so with verification off', async ({ phone }) => {
  await show(phone, '2000-02-04', '21:42');
  await expect(phone.screen).toContainText('Within two minutes of Start of Spring (2000-02-04 21:40:');
  await phone.toggle('Verification mode');
  await expect(part(phone, 'verification')).toContainText(/Term start 1 min \d+ s earlier/);
});

test('chart: a birth within two minutes of another hour says so with verification off', async ({ phone }) => {
  await show(phone, '1987-07-15', '10:37');
  await expect(phone.screen).toContainText('Within two minutes of 10:37:55');
});

test('chart: other conventions are shown where they differ, and change nothing', async ({ phone }) => {
  await phone.signIn(client('야자', '2024-03-10', '23:50'), client('균시', '1990-11-03', '13:20'));
  await phone.openClient('야자');
  await phone.toggle('Verification mode');
  await phone.expectPillars('dayTurnsAtMidnight', /癸酉 甲子$/);
  await phone.expectPillars('chart', /甲戌 甲子$/);
  await phone.tap('Back');
  await phone.openClient('균시');
  await phone.expectPillars('longitudeOnly', /丙午$/);
  await phone.expectPillars('flatThirtyMinutes', /丙午$/);
  await phone.expectPillars('chart', /丁未$/);
});
