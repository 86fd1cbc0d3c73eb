import { client, session } from './support/records';
import { expect, test } from './support/test';

const day = (phone, date) => phone.screen.getByTestId(`day-${date}`);
const header = (phone, position) => phone.screen.getByTestId('month-header').getByTestId(`pillar-${position}`);

async function jump(phone, year, month) {
  await phone.tab('Calendar');
  await phone.row(/^Go to a month/);
  await phone.field('Year').fill(String(year));
  await phone.tap(month);
}

test('check 11: a leap month’s days are marked, and the month pillar is coloured by element', async ({ phone }) => {
  await phone.signIn();
  await jump(phone, 2025, 'Jul');
  await expect(day(phone, '2025-07-24')).not.toContainText('leap');
  await expect(day(phone, '2025-07-25')).toContainText('leap 6.1');
  await day(phone, '2025-07-25').click();
  await expect(header(phone, 'month')).toHaveText('癸未');
  expect(
    await header(phone, 'month')
      .locator('rect')
      .evaluateAll((tiles) => tiles.map((tile) => tile.getAttribute('fill'))),
  ).toEqual(['#172554', '#facc15']);
  await phone.tap('Next month');
  await expect(day(phone, '2025-08-22')).toContainText('leap 6.29');
  await expect(day(phone, '2025-08-23')).not.toContainText('leap');
});

test('calendar: a day shows its term, its sessions, and Add chart with the date filled in', async ({ phone }) => {
  const chunhyang = client('성춘향');
  await phone.signIn(chunhyang, session(chunhyang, '입춘 상담', '', { at: '2024-02-03T15:30:00.000Z' }));
  await jump(phone, 2024, 'Feb');
  await expect(header(phone, 'year')).toHaveText('癸卯');
  await day(phone, '2024-02-04').click();
  await expect(header(phone, 'year')).toHaveText('甲辰');
  await expect(phone.screen.getByTestId('day-detail')).toContainText(
    /Start of Spring begins 17:27:\d\d · until then 乙丑 癸卯.*성춘향 · 입춘 상담00:30/,
  );
  await phone.tap('Add chart');
  await expect(phone.field('Birth date')).toHaveValue('2024-02-04');
});

test('calendar: holidays are cached for offline use, and none cached means no marks and no error', async ({
  phone,
}) => {
  await phone.signIn();
  await jump(phone, 2025, 'May');
  const holiday = day(phone, '2025-05-05').getByRole('img', { name: /Children’s Day, Buddha’s Birthday/ });
  await expect(holiday).toBeVisible();
  await phone.goOffline();
  await phone.open();
  await jump(phone, 2025, 'May');
  await expect(holiday).toBeVisible();
  await jump(phone, 2024, 'May');
  await expect(day(phone, '2024-05-05')).toBeVisible();
  await expect(phone.screen.getByTestId('holiday').or(phone.screen.getByRole('alert'))).toHaveCount(0);
});

test('calendar: it runs from 1900 to 2100, and Today comes back', async ({ phone, page }) => {
  await page.clock.setFixedTime('2027-01-06T03:00:00Z');
  await phone.signIn();
  await jump(phone, 1900, 'Jan');
  await expect(phone.button('Previous month')).toBeDisabled();
  await jump(phone, 2101, 'Dec');
  await expect(phone.drawer.getByRole('alert')).toHaveText('Enter a year from 1900 to 2100.');
  await phone.field('Year').fill('2100');
  await phone.tap('Dec');
  await expect(phone.button('Next month')).toBeDisabled();
  await phone.tap('Today');
  await expect(phone.screen.getByTestId('day-detail')).toContainText('2027-01-06');
  await expect(header(phone, 'year')).toHaveText('丙午');
});
