import { client } from './support/records';
import { expect, test } from './support/test';

const REQUEST = '안녕하세요 성춘향입니다. 여자고 양력 87년 7월 15일 오전 10시에 태어났어요. 올해 이사해도 될까요?';
const FAMILY = [
  '성춘향 여 양력 1987년 7월 15일 오전 10시',
  '김민준 남 1990년 5월 5일 낮 12시',
  '김서준 남 양력 2015년 3월 2일 시간 모름',
].join('\n');

async function copy({ page }, text) {
  await page.context().grantPermissions(['clipboard-read', 'clipboard-write']);
  await page.evaluate((copied) => navigator.clipboard.writeText(copied), text);
}

async function paste(phone, text) {
  await copy(phone, text);
  await phone.tap('Add chart');
  await phone.tap('Paste a message');
}

const part = (phone, testId) => phone.screen.getByTestId(testId);

test('paste: three taps save the chart, and the message as its first session', async ({ phone }) => {
  await phone.signIn();
  await paste(phone, REQUEST);
  await expect(part(phone, 'match')).toContainText(['성춘향', '여자', '87년 7월 15일']);
  await expect(phone.button('Birthplace: Seoul (default)')).toBeVisible();
  await phone.tap('Save');
  await phone.expectPillars('chart', '丁卯 丁未 乙丑 庚辰');
  await phone.tab('Sessions');
  await expect(phone.screen).toContainText('올해 이사해도 될까요?');
});

test('paste: Save waits for the calendar and for a place that was not found', async ({ phone }) => {
  await phone.signIn();
  await paste(phone, '이름: 성춘향\n성별: 여\n생년월일: 1987.6.20 오전 10시\n출생지: 아틀란티스');
  await expect(phone.screen.getByRole('radio', { name: /Solar|Lunar/, checked: true })).toHaveCount(0);
  await phone.tap('Save');
  await expect(phone.screen.getByRole('alert')).toHaveText([/solar or lunar/, /아틀란티스.*No such place/]);
  await phone.choose('Lunar');
  await phone.row(/^Birthplace/);
  await phone.type('Search', '부산');
  await phone.drawer.getByRole('radio').first().click();
  await phone.toggle('Keep the message as a session note');
  await phone.tap('Save');
  await expect(part(phone, 'hero')).toContainText(/Solar 1987-07-15.*Busan/s);
  await phone.tab('Sessions');
  await expect(phone.screen).not.toContainText('아틀란티스');
});

for (const field of ['Name', 'Birth date']) {
  test(`paste: into ${field} it is read too, and a resident number is masked`, async ({ phone, page }) => {
    await phone.signIn();
    await copy(phone, '성춘향\n양력 870715-2345678\n오전 10시\n010-0000-1234');
    await phone.tap('Add chart');
    await phone.field(field).press('ControlOrMeta+V');
    await expect(phone.field('Birth time')).toHaveValue('10:00');
    await page.goBack();
    await phone.tap('Add chart');
    expect(await part(phone, 'message').innerText()).toContain('성춘향\n양력 870715-2******\n');
    await phone.tap('Save');
    await expect(part(phone, 'hero')).toContainText(/성춘향.*010-0000-1234/s);
    await phone.tab('Sessions');
    await expect(phone.screen).toContainText('870715-2******');
  });
}

test('paste: on a small phone, Save brings the choice that it waits for into view', async ({ phone, page }) => {
  await page.setViewportSize({ width: 320, height: 568 });
  await phone.signIn();
  await paste(phone, FAMILY);
  await phone.tap('Save 3 people');
  await expect(phone.field('Name')).toHaveValue('김민준');
  await expect(phone.screen.getByRole('radio', { name: 'Solar' })).toBeInViewport();
});

test('paste: someone who is here opens as that client', async ({ phone }) => {
  await phone.signIn(client('성춘향', '1987-07-15', '14:30'));
  await paste(phone, REQUEST);
  await expect(phone.screen).toContainText('Check the birth time. Message: 10:00 · Stored: 14:30');
  await phone.tap('Open that client');
  await phone.expectPillars('chart', /壬午$/);
  await phone.tap('Back');
  await expect(phone.button('1 / 30')).toBeVisible();
});

test('paste: an hour without its half of the day is asked, and a husband is saved as one', async ({ phone }) => {
  await phone.signIn(client('이몽룡', '1985-02-02', '14:30'));
  await paste(phone, '성춘향 여 양력 87년 7월 15일 3시\n남편 이몽룡 양력 85년 2월 2일 묘시');
  await expect(part(phone, 'person')).toContainText([/‘3시’: It could be a.m. or p.m./, /Stored: 14:30/]);
  await phone.tap('Save 2 people');
  await expect(phone.field('Birth time')).toBeFocused();
  await phone.type('Birth time', '1500');
  await phone.tap('Save 2 people');
  await expect(phone.button(/^이몽룡 Spouse/)).toBeVisible();
  await phone.button(/^성춘향 Self/).click();
  await expect(part(phone, 'hero')).toContainText('1987-07-15 15:00');
});

test('paste: several people are saved into one group, if the free plan has room for all', async ({ phone }) => {
  await phone.signIn(client('성춘향'), ...Array.from({ length: 28 }, (_, n) => client(`손님${n}`, '1970-01-01')));
  await paste(phone, FAMILY);
  await expect(part(phone, 'person')).toContainText(['Already a client', 'solar or lunar', '2015-03-02']);
  await phone.tap('Save 3 people');
  await expect(phone.field('Name')).toHaveValue('김민준');
  await phone.choose('Solar');
  await phone.tap('Save 3 people');
  await expect(phone.page).toHaveURL(/paywall/);
  await phone.page.goBack();
  await phone.screen.getByRole('checkbox', { name: '김서준' }).click();
  await phone.tap('Save 2 people');
  await expect(phone.screen.getByRole('heading', { name: '성춘향 and 1 more' })).toBeVisible();
  await expect(phone.screen).toContainText('김민준');
  await phone.tap('Back');
  await expect(phone.button('30 / 30')).toBeVisible();
});
