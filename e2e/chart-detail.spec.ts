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
  await expect(part(phone, 'column-hour')).toHaveText(/^HourDirect\sOfficer庚.*辰.*Direct\sWealth乙癸戊CappingBanan$/);
  await expect(part(phone, 'column-day')).toHaveText(/Day\smaster.*癸辛己DeclineWolsal\sGwasuk$/s);
  await expect(part(phone, 'element-counts')).toHaveText('Wood 2Fire 2Earth 3Metal 1Water 0');
  await expect(part(phone, 'relations')).toContainText(
    /Void 戌亥.*乙庚combineday stem · hour stem.*丑未clash, punishmentday branch · month branch/,
  );
  await expect(phone.screen.getByRole('img', { name: /^day stem, eul, yin wood/ })).toBeVisible();
});

const period = (phone, row, name) => part(phone, row).getByRole('button', { name });
const ringed = (phone, row) => part(phone, row).getByRole('button', { pressed: true });
const column = (phone, within, key) => part(phone, within).getByTestId(`column-${key}`);

test("luck: today's cycle and year stand beside the pillars, and next year is one tap away", async ({ phone }) => {
  await show(phone);
  await expect(column(phone, 'chart', 'cycle')).toHaveText(/^Cycle 38Indirect\sOfficer辛.*亥.*DeathVoid\sJisal$/s);
  await expect(column(phone, 'chart', 'annual')).toContainText(/^2026.*丙.*午/s);
  await expect(ringed(phone, 'years')).toHaveText(/^2026age\s39Hurting\sOfficer丙午Eating\sGodBirth\sSamjae\s2\/3$/);
  await expect(phone.button('Next year')).toBeInViewport();
  await phone.tap('Next year');
  await expect(column(phone, 'chart', 'annual')).toHaveText(/^2027Eating\sGod丁.*未.*NurtureHwagae\sSamjae 3\/3$/s);
  for (const line of ['亥卯未three harmony', '丑未clash, punishmentday branch · Annual', '乙辛clashday stem · Cycle'])
    await expect(part(phone, 'luck-relations')).toContainText(line);
  await phone.tap('Today');
  await expect(ringed(phone, 'years')).toContainText('2026');
});

test('luck: the chart stays pinned while the rows scroll, and a chosen month joins it', async ({ phone }) => {
  await show(phone);
  await expect(period(phone, 'months', /current/)).toContainText(/^Jan 2027.*Minor\sCold 1\/5辛丑/s);
  await period(phone, 'years', /^2027/).click();
  await period(phone, 'months', /^Feb/).click();
  await part(phone, 'luck-relations').evaluate((list) => list.scrollIntoView({ block: 'center' }));
  await expect(part(phone, 'pinned-chart')).toBeInViewport({ ratio: 1 });
  await phone.expectPillars('pinned-chart', '丁卯 丁未 乙丑 庚辰');
  await expect(column(phone, 'pinned-chart', 'monthly')).toContainText('壬寅');
  await expect(part(phone, 'luck-relations')).toContainText('寅卯辰directional');
  await ringed(phone, 'months').click();
  await expect(part(phone, 'column-monthly')).toHaveCount(0);
});

test('luck: another cycle opens its years, and the choice carries into the editor until the visit ends', async ({
  phone,
}) => {
  await show(phone, '1990-05-15', '14:30', { gender: 'M' });
  await expect(phone.screen).toContainText('Forward · starting age 7');
  await expect(part(phone, 'cycles').getByRole('button')).toHaveCount(10);
  await expect(ringed(phone, 'cycles')).toContainText(/^272017.*甲申/s);
  await period(phone, 'cycles', /^7 /).click();
  await expect(phone.screen).toContainText(/壬午 cycle · from 1997-08-(08|09|10|11|12)/);
  await period(phone, 'years', /^2000/).click();
  await expect(period(phone, 'months', /^Feb/)).toContainText('2/4戊寅');
  await phone.tap('New session');
  await expect(part(phone, 'chart-strip')).toContainText('2000庚辰Cycle壬午');
  await phone.tap('Back');
  await phone.button('New session').waitFor();
  await phone.tap('Back');
  await phone.openClient('성춘향');
  await expect(ringed(phone, 'years')).toContainText('2026');
});

test('luck: a client past the tenth cycle has a current one', async ({ phone }) => {
  await show(phone, '1905-03-20');
  await expect(ringed(phone, 'cycles').getByRole('img')).toHaveAccessibleName(/current$/);
  await expect(ringed(phone, 'cycles')).toBeInViewport();
  await expect(column(phone, 'chart', 'cycle')).toContainText(/^Cycle 11\d/);
});

test('luck: the choice of stars is remembered', async ({ phone }) => {
  await show(phone);
  await expect(part(phone, 'hero')).toContainText('Rabbit');
  await phone.row(/^Stars shown/);
  for (const name of ['Napeum', 'Zodiac animal', 'Gwasuk']) await phone.toggle(name);
  await phone.killAndRelaunch();
  await phone.openClient('성춘향');
  await expect(part(phone, 'column-day')).toHaveText(/Wolsal\sSea metal$/);
  await expect(part(phone, 'hero')).not.toContainText('Rabbit');
});

test('chart: the side of 입춘 that is chosen for an unknown time is kept, and stays uncertain', async ({ phone }) => {
  await show(phone, '2024-02-04', null);
  await expect(phone.screen).toContainText(/month pillar uncertain.*Start of Spring begins 2024-02-04 17:27:/);
  await phone.expectPillars('chart', '癸卯 乙丑 戊戌 ??');
  await expect(phone.screen).toContainText('Forward · starting age 1');
  await phone.choose(/After the term/);
  await phone.expectPillars('chart', '甲辰 丙寅 戊戌 ??');
  await expect(phone.screen).toContainText('Backward · starting age 1');
  await phone.killAndRelaunch();
  await phone.openClient('성춘향');
  await phone.tap('New session');
  await phone.expectPillars('chart-strip', '甲辰 丙寅 戊戌 ??');
  await expect(part(phone, 'chart-strip')).toContainText('month pillar uncertain');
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

test('chart: each phone number can be called, and tags are bounded', async ({ phone }) => {
  const memo = ['가'.repeat(200), ...Array.from({ length: 30 }, (_, index) => `t${index}`)].join('\n');
  await show(phone, '1987-07-15', '10:00', { memo, phone: '010-1234-5678 (딸) 02-123-4567' });
  await expect(part(phone, 'hero')).toContainText(`${'가'.repeat(20)}…t0t1t2t3t4+25`);
  await expect(part(phone, 'hero').getByRole('link')).toHaveText([/010-1234-5678$/, /02-123-4567$/]);
});

test('chart: a birthplace from a later release is calculated in the zone that it came with', async ({ phone }) => {
  const later = client('성춘향');
  Object.assign(later.record, { placeId: 'new-town', timeZone: 'Asia/Seoul' });
  await phone.signIn(later);
  await phone.openClient('성춘향');
  await phone.expectPillars('chart', '丁卯 丁未 乙丑 庚辰');
  await expect(part(phone, 'cycles')).toContainText('辛亥');
});
