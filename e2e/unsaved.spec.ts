import { client } from './support/records';
import { expect, test } from './support/test';

async function read(phone, date, time) {
  await phone.tap('Add chart');
  await phone.field('Birth date').fill(date);
  if (time) await phone.field('Birth time').fill(time);
  await phone.screen.getByTestId('preview').click();
  await expect(phone.screen.getByRole('heading', { name: 'Unsaved chart' })).toBeVisible();
}

const part = (phone, testId) => phone.screen.getByTestId(testId);

test('unsaved: the preview opens the whole reading, with no name and on a full free plan', async ({ phone, page }) => {
  await phone.signIn(Array.from({ length: 30 }, (_, n) => client(`손님${n}`, '1970-01-01')));
  await read(phone, '870715', '1000');
  await phone.expectPillars('chart', '丁卯 丁未 乙丑 庚辰');
  await expect(phone.screen).toContainText('Choose a gender to see the luck cycles.');
  await phone.choose('Female');
  await expect(part(phone, 'cycles')).toContainText('辛亥');
  expect(page.url()).not.toMatch(/1987|870715/);

  await phone.tap('Day after');
  await phone.tap('Back');
  await expect(phone.field('Birth date')).toHaveValue('870715');
  await phone.tap('Back');
  await phone.tap('Discard');
  await expect(phone.button('30 / 30')).toBeVisible();
});

test('unsaved: step by hour branch and by day, hold one beside another, and save the one settled on', async ({
  phone,
}) => {
  await phone.signIn();
  await read(phone, '음력 1987-06-20', '1000');
  await phone.tap('Hold');
  await phone.tap('Hour after');
  await phone.expectPillars('chart', '丁卯 丁未 乙丑 辛巳');
  await expect(part(phone, 'shown-detail')).toContainText('10:38–12:37 on the clock');
  await phone.tap('Day after');
  await phone.expectPillars('held', '丁卯 丁未 乙丑 庚辰');
  await phone.expectPillars('shown', '丁卯 丁未 丙寅 癸巳');
  await phone.tap('Swap');
  await expect(part(phone, 'shown-time')).toContainText('10:00');
  await phone.tap('Swap');

  await phone.choose('Female');
  await phone.tap('Save as client');
  await expect(phone.field('Name')).toBeFocused();
  await expect(phone.field('Birth date')).toHaveValue('1987-06-21');
  await phone.field('Name').fill('성춘향');
  await phone.tap('Save');
  await expect(part(phone, 'hero')).toContainText('1987-07-16 巳 hour');
  await phone.expectPillars('chart', '丁卯 丁未 丙寅 癸巳');
});

test('unsaved: with a name already typed, Save as client saves at once, with the side of the term', async ({
  phone,
}) => {
  await phone.signIn();
  await phone.tap('Add chart');
  await phone.fillChart({ date: '2024-02-04' });
  await part(phone, 'preview').click();
  await phone.choose(/after/i);
  await phone.tap('Save as client');
  await expect(part(phone, 'hero')).toContainText('성춘향');
  await phone.expectPillars('chart', '甲辰 丙寅 戊戌 ??');
  await phone.tap('Back');
  await expect(phone.button('1 / 30')).toBeVisible();
});

test('unsaved: a planned birth is read up to 2100, and the form says how to type its year', async ({ phone, page }) => {
  await page.clock.setFixedTime('2027-01-06T03:00:00Z');
  await phone.signIn();
  await phone.tap('Add chart');
  await phone.field('Birth date').fill('270315');
  await expect(phone.screen).toContainText('Read as 1927. For 2027, type all four digits of the year.');
  await phone.field('Birth date').fill('21001230 2000');
  await part(phone, 'preview').click();
  await phone.choose('Male');
  await phone.tap('Day after');
  await phone.expectPillars('chart', /^庚申 戊子/);
  await expect(phone.button('Day after')).toBeDisabled();
  await expect(phone.screen).toContainText('A birth in the future cannot be saved.');
  await expect(phone.button('Save as client')).toHaveCount(0);
});

test('unsaved: Add chart on a day to come offers to read it, and finds fault only at Save', async ({ phone }) => {
  await phone.signIn();
  await phone.open('/client/new?date=2099-03-01');
  await expect(phone.screen).toContainText('This is still to come. Tap the chart above to read it without saving.');
  await expect(phone.screen).not.toContainText('cannot be saved');
  await phone.tap('Save');
  await expect(phone.screen).toContainText('A birth in the future cannot be saved.');
});

test('unsaved: its address alone leads to an empty form', async ({ phone }) => {
  await phone.signIn();
  await phone.open('/unsaved?form=none');
  await expect(phone.field('Name')).toHaveValue('');
});

test('unsaved: a held birth is saved with its own birthplace, and a gender outlasts Back', async ({ phone }) => {
  await phone.signIn();
  await read(phone, '870715', '1000');
  await phone.choose('Male');
  await phone.tap('Hold');
  await phone.tap('Back');
  await expect(phone.screen.getByRole('radio', { name: 'Male', exact: true })).toBeChecked();
  await phone.type('Name', '방자');
  await phone.tap('Birthplace: Seoul');
  await phone.type('Search', 'Busan');
  await phone.drawer.getByRole('radio').first().click();
  await part(phone, 'preview').click();
  await phone.tap('Swap');
  await expect(part(phone, 'shown-detail')).toContainText('Seoul');
  await phone.tap('Save as client');
  await expect(part(phone, 'hero')).toContainText(/Seoul.*08:22/s);
});

test('unsaved: Save waits for a time that the form refuses, and the next hour keeps the birthday', async ({
  phone,
}) => {
  await phone.signIn();
  await phone.tap('Add chart');
  await phone.fillChart({ date: '870804', time: '자시' });
  await part(phone, 'preview').click();
  await expect(phone.screen).toContainText('comes twice a day');
  await expect(phone.button('Save as client')).toBeDisabled();
  await phone.tap('Back');
  await phone.type('Birth time', '0030');
  await part(phone, 'preview').click();
  await phone.tap('Hour after');
  await phone.tap('Save as client');
  await expect(part(phone, 'hero')).toContainText('Solar 1987-08-04');
  await phone.expectPillars('chart', '丁卯 丁未 乙酉 丙子');
});

test('unsaved: a school that is chosen there outlasts Back', async ({ phone }) => {
  await phone.signIn();
  await phone.tap('Add chart');
  await phone.fillChart({ date: '681105', time: '2320' });
  await part(phone, 'preview').click();
  await phone.row('Another school gives another day or hour pillar');
  await phone.drawer.getByTestId('school-chart').filter({ hasText: '乙亥' }).getByRole('button').click();
  await phone.tap('Close');
  await phone.tap('Back');
  await phone.tap('Save');
  await phone.expectPillars('chart', /己卯 乙亥$/);
});
