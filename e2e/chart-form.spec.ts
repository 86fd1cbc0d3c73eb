import { client } from './support/records';
import { expect, test } from './support/test';

test.beforeEach(async ({ phone }) => {
  await phone.signIn(client('홍길동', '1962-11-03', '06:20'));
  await phone.tap('Add chart');
});

const preview = (phone) => phone.screen.getByTestId('preview');
const errors = (phone) => phone.screen.getByRole('alert');

test('chart: every spelling of a date and a time previews the same chart', async ({ phone }) => {
  for (const [date, time] of [
    ['870715', '1430'],
    ['1987. 7. 15.', '오후 2:30'],
    ['1987년 7월 15일', '오후 2시 30분'],
    [' １９８７０７１５ ', '2:30 PM'],
  ]) {
    await phone.field('Birth date').fill('');
    await expect(preview(phone)).toContainText('Enter a birth date');
    await phone.field('Birth date').fill(date);
    await phone.field('Birth time').fill(time);
    await expect(preview(phone)).toContainText('Solar 1987-07-15Lunar 1987-06-20True solar time 12:52');
    await phone.expectPillars('preview', '丁卯 丁未 乙丑 壬午');
  }
});

test('chart: the pickers fill in the fields', async ({ phone }) => {
  await phone.screen.locator('input[type=date]').fill('1957-02-04');
  await phone.screen.locator('input[type=time]').fill('10:40');
  await expect(phone.field('Birth date')).toHaveValue('1957-02-04');
  await phone.expectPillars('preview', /^丁酉 壬寅/);
});

test('chart: a lunar date says when the year has no such leap month or day', async ({ phone }) => {
  await phone.choose('Lunar');
  await phone.field('Birth date').fill('20250530');
  await expect(errors(phone)).toHaveText('That lunar month has 29 days.');
  await phone.field('Birth date').fill('19900230');
  await expect(preview(phone)).toContainText('Solar 1990-03-26');
  await phone.toggle('Leap month');
  await phone.field('Birth date').fill('20230110');
  await expect(errors(phone)).toHaveText('This year has no leap month 1. 2023 has a leap month 2.');

  await phone.fillChart({ date: '170510' });
  await phone.tap('Save');
  await expect(phone.screen.getByTestId('hero')).toContainText(/Solar 2017-07-03.*Lunar 2017-05-10 \(leap\)/s);
  await phone.tap('Client actions');
  await phone.tap('Edit');
  await expect(phone.field('Birth date')).toHaveValue('2017-05-10');
  await expect(phone.screen.getByRole('switch', { name: 'Leap month' })).toBeChecked();
});

test('chart: a named hour is typed or chosen, and taken as given', async ({ phone }) => {
  await phone.choose('Lunar');
  await phone.fillChart({ date: '1987-05-10', time: '자시' });
  await phone.tap('Save');
  await expect(errors(phone)).toContainText('comes twice a day');
  await phone.tap('Named hour');
  await phone.choose(/Late 子 hour · 23–24.*next day/);
  await phone.expectPillars('preview', /丁亥 庚子$/);
  await phone.field('Birth time').fill('인시');
  await phone.tap('Save');
  await expect(phone.screen.getByTestId('hero')).toContainText(/Solar 1987-06-06 寅 hour.*named hour, not corrected/s);
  await phone.expectPillars('chart', /庚寅$/);
});

test('chart: a skipped clock time says so, and a repeated one asks which', async ({ phone }) => {
  await phone.fillChart({ date: '1988-05-08', time: '02:30' });
  await expect(phone.screen).toContainText('The clocks skipped this time');
  await phone.field('Birth date').fill('1988-10-09');
  await expect(phone.screen.getByRole('radio', { name: 'First' })).toBeChecked();
  await expect(preview(phone)).toContainText('True solar time 01:10');
  await phone.choose('Second');
  await phone.tap('Save');
  await expect(phone.screen.getByTestId('hero')).toContainText('True solar time 02:10');
  await expect(phone.screen).toContainText('It is read as the second');
});

test('chart: a place is found in either language, and its longitude can be adjusted', async ({ phone }) => {
  await phone.fillChart({ date: '2024-02-04', time: '10:00' });
  await phone.tap('Birthplace: Seoul');
  await phone.field('Search').fill('고성군');
  await expect(phone.drawer.getByRole('radio')).toHaveCount(2);
  await phone.field('Search').fill('뉴욕');
  await phone.choose(/New York/);
  await phone.expectPillars('preview', '甲辰 丙寅 戊戌 丁巳');
  await phone.field('Longitude').fill('88W');
  await phone.expectPillars('preview', /丙辰$/);
});

test('chart: each error stands at its field, names the cause and keeps what was typed', async ({ phone }) => {
  await phone.field('Name').fill('가'.repeat(41));
  await phone.field('Birth date').fill('2023-02-30');
  await phone.field('Birth time').fill('25:00');
  await phone.tap('Save');
  await expect(errors(phone)).toHaveText([
    /limit is 40 characters. Remove 1/,
    /Choose a gender/,
    /no date 2023-02-30/,
    /no such hour/,
  ]);
  await expect(phone.field('Birth date')).toHaveValue('2023-02-30');
  await phone.fillChart({ date: '1899-12-31', time: '10:00' });
  await expect(errors(phone)).toHaveText(['Dates run from 1900-01-01 to 2100-12-31.']);
});

test('chart: a future birth previews, but is not saved', async ({ phone }) => {
  await phone.fillChart({ date: '2099-03-01', time: '10:00' });
  await phone.expectPillars('preview', /^己未/);
  await phone.tap('Save');
  await expect(errors(phone)).toHaveText('A birth in the future cannot be saved.');
  await phone.tap('Back');
  await phone.tap('Discard');
  await expect(phone.button('1 / 30')).toBeVisible();
});

test('chart: a double tap on Save makes one client, with its tags and phone', async ({ phone }) => {
  await phone.fillChart({ date: '870715', time: '1000' });
  await phone.field('Memo tags').fill('소개, 단골');
  await phone.tap('Add tag');
  await phone.tap('Remove 단골');
  await phone.field('Memo tags').fill('전화 상담');
  await phone.field('Phone (optional)').fill('010-0000-1234');
  await phone.button('Save').evaluate((save) => [save.click(), save.click()]);
  await expect(phone.screen.getByTestId('hero')).toContainText(/소개전화 상담.?010-0000-1234/);
  await phone.tap('Back');
  await expect(phone.button('2 / 30')).toBeVisible();
});

test('chart: a known name and birth date bring a notice, and Back asks before dropping the form', async ({ phone }) => {
  await phone.fillChart({ name: '홍길동', date: '621103' });
  await expect(phone.screen).toContainText('A client with this name and birth date already exists.');
  await phone.tap('Back');
  await phone.tap('Cancel');
  await phone.tap('Open that client');
  await expect(phone.screen.getByTestId('hero')).toContainText('1962-11-03 06:20');
});

test('chart: with the keyboard up, the field being typed in and Save are both in view', async ({ phone, page }) => {
  await phone.field('Phone (optional)').click();
  await page.setViewportSize({ width: 390, height: 500 });
  await expect(phone.field('Phone (optional)')).toBeInViewport({ ratio: 1 });
  await expect(phone.button('Save')).toBeInViewport({ ratio: 1 });
});

test('chart: a calendar word sets the calendar, and a time after the date fills the time', async ({ phone }) => {
  await phone.field('Birth date').pressSequentially('음력 87년 6월 20일 오후 3시경');
  await expect(phone.screen.getByRole('radio', { name: 'Lunar' })).toBeChecked();
  await expect(phone.field('Birth time')).toHaveValue('오후 3시경');
  await phone.expectPillars('preview', '丁卯 丁未 乙丑 癸未');

  await phone.choose('Solar');
  await expect(phone.field('Birth date')).toHaveValue('87년 6월 20일 오후 3시경');
  await expect(preview(phone)).toContainText('Solar 1987-06-20');

  await phone.field('Birth date').fill('1987. (윤) 6. 10 모름');
  await expect(phone.screen.getByRole('switch', { name: 'Leap month' })).toBeChecked();
  await expect(phone.screen.getByRole('switch', { name: 'Unknown' })).toBeChecked();
  await expect(preview(phone)).toContainText('Solar 1987-08-04');

  await phone.field('Birth date').fill('양 198707151000');
  await phone.expectPillars('preview', '丁卯 丁未 乙丑 庚辰');
});

test('chart: the number pad can be swapped for letters, and the field keeps its text', async ({ phone }) => {
  await phone.field('Birth date').fill('870620');
  await phone.screen.getByRole('button', { name: 'Letter keyboard' }).first().click();
  await expect(phone.field('Birth date')).toHaveAttribute('inputmode', 'text');
  await expect(phone.field('Birth date')).toBeFocused();
  await expect(phone.field('Birth date')).toHaveValue('870620');
});

test('chart: a lunar month that has a leap twin says so', async ({ phone }) => {
  await phone.choose('Lunar');
  await phone.field('Birth date').fill('1987-06-10');
  await expect(phone.screen).toContainText('1987 also has a leap month 6');
  await phone.toggle('Leap month');
  await expect(phone.screen).not.toContainText('also has a leap month');
});

async function choosePlace(phone, typed, name) {
  await phone.row(/^Birthplace/);
  await expect(phone.field('Search')).toBeFocused();
  await phone.page.keyboard.insertText(typed);
  await expect(phone.drawer.getByRole('radio').first()).toContainText(name);
  await phone.drawer.getByRole('radio').first().click();
}

test('chart: a district, a state, an older name or a half-typed one leads to its city', async ({ phone }) => {
  const cities = { 강남: 'Seoul', 연변: 'Yanji', 영등포: 'Seoul', 심양: 'Shenyang', 뉴저지: 'Fort Lee', 서우: 'Seoul' };
  Object.assign(cities, { 캘리포니아: 'Los Angeles', '전라도 광주': 'Gwangju Metro', Pusan: 'Busan', 부사: 'Busan' });
  for (const [typed, name] of Object.entries(cities)) await choosePlace(phone, typed, name);
});

test('chart: a longitude takes the side of its city, and a far one is confirmed', async ({ phone }) => {
  await phone.fillChart({ date: '2024-02-04', time: '10:00' });
  await choosePlace(phone, '뉴욕', 'New York');
  await phone.field('Longitude').fill('73.9E');
  await phone.tap('Save');
  await expect(phone.drawer).toContainText('Is the longitude 73.9°E?');
  await phone.tap('Cancel');
  await phone.field('Longitude').fill('73.9');
  await phone.tap('Save');
  await phone.expectPillars('chart', '甲辰 丙寅 戊戌 丁巳');
  await phone.tap('Client actions');
  await phone.tap('Edit');
  await expect(phone.field('Longitude')).toHaveValue('73.9°W');

  await phone.field('Longitude').fill('100');
  await phone.tap('Save');
  await phone.tap('Save with this longitude');
  await phone.expectPillars('chart', /丙辰$/);
});

test('chart: C# developer is one tag, and a long paste stays in its field', async ({ phone }) => {
  await phone.field('Memo tags').fill('C# developer');
  await phone.tap('Add tag');
  await phone.field('Memo tags').fill(Array.from({ length: 10_000 }, (_, n) => `태그${n}`).join(','));
  await phone.page.keyboard.press('Enter');
  await expect(errors(phone)).toContainText('limit is 500 characters');
  await expect(phone.screen.getByRole('button', { name: /^Remove/ })).toHaveText([/^C# developer/]);
});

test('chart: deleting the client that the notice opened leads back to the form', async ({ phone }) => {
  await phone.fillChart({ name: '홍길동', date: '621103' });
  await phone.tap('Open that client');
  await phone.deleteFrom('Client actions');
  await expect(phone.field('Name')).toHaveValue('홍길동');
  await expect(phone.page.getByRole('dialog')).toHaveCount(0);
  await expect(phone.screen).not.toContainText('already exists');
});

test('chart: the browser’s Back keeps a filled form, and its reload asks first', async ({ phone, page }) => {
  await phone.fillChart({ date: '870715', time: '1000' });
  await page.goBack();
  await phone.tap('Add chart');
  await expect(phone.screen).toContainText('What you were entering has been kept.');
  await expect(phone.field('Name')).toHaveValue('성춘향');
  await phone.expectPillars('preview', '丁卯 丁未 乙丑 庚辰');

  const asked = page.waitForEvent('dialog');
  await page.evaluate(() => void setTimeout(() => location.reload()));
  expect((await asked).type()).toBe('beforeunload');
  await (await asked).dismiss();
  await expect(phone.field('Name')).toHaveValue('성춘향');

  await phone.tap('Start over');
  await expect(phone.field('Name')).toHaveValue('');
  await phone.field('Name').fill('향단');
  await phone.tap('Back');
  await phone.tap('Discard');
  await phone.tap('Add chart');
  await expect(phone.field('Name')).toHaveValue('');
});

for (const date of ['1987-07-15', '87-07-15', '15-Jul-1987']) {
  test(`chart: ${date}, typed key by key, is saved as that solar day`, async ({ phone }) => {
    await phone.field('Name').pressSequentially('Mina');
    await phone.choose('Female');
    await phone.field('Birth date').pressSequentially(date);
    await phone.field('Birth time').pressSequentially('10:00');
    await phone.tap('Save');
    await phone.expectPillars('chart', '丁卯 丁未 乙丑 庚辰');
  });
}

test('chart: a leap month goes with the text that said it, and a typed time stays', async ({ phone }) => {
  await phone.fillChart({ date: '1987년 윤6월 10일', time: '10:00' });
  await expect(phone.screen.getByRole('switch', { name: 'Leap month' })).toBeChecked();
  await phone.type('Birth date', '1987년 6월 20일(음)');
  await phone.tap('Save');
  await phone.expectPillars('chart', '丁卯 丁未 乙丑 庚辰');
});
