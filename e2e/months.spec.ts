import { client } from './support/records';
import { expect, test } from './support/test';

test.use({ locale: 'ko' });

const part = (phone, testId) => phone.screen.getByTestId(testId);
const period = (phone, row, name) => part(phone, row).getByRole('button', { name });

async function show(phone, ...birth) {
  await phone.page.clock.setFixedTime('2027-01-06T03:00:00Z');
  await phone.signIn(client('성춘향', ...birth));
  await phone.openClient('성춘향');
}

test('months: every cycle, year and month is read untapped, and a chosen month gets every relation', async ({
  phone,
}) => {
  await show(phone);
  await expect(period(phone, 'cycles', /^48/)).toHaveText('482035정인壬子편인병');
  await expect(period(phone, 'years', /^2028/)).toHaveText('2028만 41정재戊申정관태');
  await period(phone, 'years', /^2027/).click();
  await expect(part(phone, 'months').getByRole('button')).toHaveCount(12);
  await expect(period(phone, 'months', /^2월/)).toHaveText('2월 입춘 2/4壬寅정인 겁재 제왕丁壬합 · 寅卯辰 방합');
  await expect(period(phone, 'months', /^1월/)).toHaveText('1월 2028 소한 1/6癸丑편인 편재 쇠丁癸충 · 丑未충·형');
  await period(phone, 'months', /^4월/).click();
  await expect(part(phone, 'months').getByTestId('relation')).toHaveText([
    '甲庚충월운 · 시간',
    '辰辰자형월운, 시지',
    '丑辰파일지 · 월운',
    '卯辰해연지 · 월운',
    '辰亥원진·귀문관월운 · 대운',
  ]);
});

test('months: the rows stand at the chosen cycle and year from their first frame', async ({ phone, page }) => {
  await page.addInitScript(() => {
    window.firstAt = {};
    new MutationObserver(() => {
      for (const row of document.querySelectorAll('[data-testid=cycles], [data-testid=years]'))
        window.firstAt[row.dataset.testid] ??= row.scrollLeft;
    }).observe(document, { childList: true, subtree: true });
  });
  await show(phone);
  await part(phone, 'months').waitFor();
  const at = (row) => part(phone, row).evaluate((element) => element.scrollLeft);
  const [cycles, years] = [await at('cycles'), await at('years')];
  expect(Math.min(cycles, years)).toBeGreaterThan(0);
  expect(await page.evaluate(() => window.firstAt)).toEqual({ cycles, years });
});

test('months: a 壬戌 cycle meets a 丁未 year, and its caption gives the exact age', async ({ phone }) => {
  // 丁巳 month, going forward: 戊午, 己未, 庚申, 辛酉, 壬戌.
  await show(phone, '1973-05-08', '12:00');
  await period(phone, 'years', /^2027/).click();
  await expect(phone.screen).toContainText(/壬戌 대운 · 2022-\d\d-\d\d부터 \(만 49세 \d+개월\)/);
  await expect(part(phone, 'luck-relations')).toContainText(/丁壬합세운.* · 대운.*戌未형·파대운 · 세운/);
});

test('months: Text size enlarges the chart and is remembered, and no size clips it at 320 wide', async ({ phone }) => {
  await phone.page.setViewportSize({ width: 320, height: 700 });
  await show(phone);
  const sizes = async () => {
    await part(phone, 'months').waitFor();
    return phone.screen
      .locator('[data-testid=chart], [data-testid=cycles], [data-testid=years], [data-testid=months]')
      .locator('div[dir=auto]')
      .evaluateAll((texts) => ({
        smallest: Math.min(...texts.map((text) => parseFloat(getComputedStyle(text).fontSize))),
        clipped: texts.filter((text) => text.scrollWidth > text.clientWidth + 1).map((text) => text.textContent),
      }));
  };
  expect(await sizes()).toEqual({ smallest: 12, clipped: [] });
  await phone.tap('뒤로');
  await phone.tab('더보기');
  await phone.row(/^글자 크기/);
  await phone.choose('아주 크게');
  await phone.open();
  await phone.openClient('성춘향');
  // The readings inside tiles are the smallest at any size.
  expect(await sizes()).toEqual({ smallest: 12, clipped: [] });
  await expect(period(phone, 'months', /^2월/).locator('div[dir=auto]').first()).toHaveCSS('font-size', '18px');
});
