// The main job, and the acceptance checks that are not a feature file's own.
import { client } from './support/records';
import { expect, test } from './support/test';

test('the main job: sign in, add a client, read the chart, log a session, and find both offline', async ({ phone }) => {
  await phone.signIn();
  await phone.addClient({ date: '870715', time: '1000' });
  await phone.expectPillars('chart', '丁卯 丁未 乙丑 庚辰');
  await phone.writeSession('이사 시기', '3월쯤 분당으로 이사를 생각 중.');

  await phone.goOffline();
  await phone.open();
  await phone.openClient('성춘향');
  await phone.expectPillars('chart', '丁卯 丁未 乙丑 庚辰');
  await phone.row(/Last visit/);
  await phone.drawer.getByTestId('session').click();
  await expect(phone.field('Note')).toHaveValue('3월쯤 분당으로 이사를 생각 중.');
});

test('check 1: a fresh account shows the empty state and 0 / 30', async ({ phone }) => {
  await phone.signIn();
  await expect(phone.screen).toContainText('No clients yet — add a chart');
  await expect(phone.button('0 / 30')).toBeVisible();
});

// The check as first written names the month pillar as the day: see docs/calculation.md.
test('check 2: 1990-05-05 12:00 Seoul is 庚午 庚辰 庚午 壬午', async ({ phone }) => {
  await phone.signIn();
  await phone.addClient({ date: '1990-05-05', time: '12:00' });
  await phone.expectPillars('chart', '庚午 庚辰 庚午 壬午');
});

test('check 3: a birth before 입춘 keeps the year 己卯', async ({ phone }) => {
  await phone.signIn();
  await phone.addClient({ date: '2000-02-04', time: '05:00' });
  await phone.expectPillars('chart', /^己卯 丁丑/);
});

test('check 4: an unknown time shows as unknown, with the lunar date and both ages', async ({ phone, page }) => {
  await page.clock.setFixedTime('2027-01-06T03:00:00Z');
  await phone.signIn();
  await phone.addClient({ date: '1987-07-15' });
  await phone.expectPillars('chart', '丁卯 丁未 乙丑 ??');
  await expect(phone.screen.getByTestId('chart').getByText('unknown')).toBeVisible();
  await expect(phone.screen.getByTestId('hero')).toContainText('Lunar 1987-06-20');
  await expect(phone.screen.getByTestId('hero')).toContainText('International age 39 · Korean age 41');
});

// The check as first written says 08:32, which its own formula does not give: see docs/calculation.md.
test('check 5: verification mode removes daylight saving, reaches 08:22 and shows both charts', async ({ phone }) => {
  await phone.signIn();
  await phone.addClient({ date: '1987-07-15', time: '10:00' });
  await phone.toggle('Verification mode');
  await expect(phone.screen.getByTestId('ledger')).toHaveText(
    /10:00:00.*Daylight saving1987-05-10 – 1987-10-11−60 min.*135°E−32 min 5 s.*Equation of time−5 min 50 s.*08:22:05/,
  );
  await phone.expectPillars('solar-chart', '丁卯 丁未 乙丑 庚辰');
  await phone.expectPillars('clock-chart', '丁卯 丁未 乙丑 辛巳');
  for (const chart of ['solar-chart', 'clock-chart']) {
    await expect(phone.screen.getByTestId(chart).getByRole('img', { name: /differs/ })).toHaveAccessibleName(/^hour/);
  }
  await phone.expectPillars('chart', '丁卯 丁未 乙丑 庚辰');
});

test('check 10: the sort is remembered across a restart', async ({ phone }) => {
  await phone.signIn(client('가람', '1999-01-01'), client('나래', '1950-01-01'), client('다솜', '1970-01-01'));
  const rows = phone.screen.getByTestId('client');
  await expect(rows).toHaveText([/가람/, /나래/, /다솜/]);
  await phone.goOffline();
  await phone.choose('Birth date');
  await expect(phone.screen.getByRole('radio', { name: 'Birth date' })).toBeChecked();
  await phone.open();
  await expect(rows).toHaveText([/나래/, /다솜/, /가람/]);
});
