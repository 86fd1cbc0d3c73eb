import { client, daysFromNow, session } from './support/records';
import { expect, test } from './support/test';

const day = (phone, date) => phone.screen.getByTestId(`day-${date}`);
const detail = (phone) => phone.screen.getByTestId('day-detail');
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
  await expect(header(phone, 'month').getByText('癸')).toHaveCSS('background-color', 'rgb(23, 37, 84)');
  await expect(header(phone, 'month').getByText('未')).toHaveCSS('background-color', 'rgb(250, 204, 21)');
  await phone.tap('Next month');
  await expect(day(phone, '2025-08-22')).toContainText('leap 6.29');
  await expect(day(phone, '2025-08-23')).not.toContainText('leap');
});

test('calendar: a day shows its term, its sessions, and Add chart with the date filled in', async ({ phone }) => {
  const chunhyang = client('성춘향');
  await phone.signIn(chunhyang, session(chunhyang, '입춘 상담', '', { at: '2024-02-03T15:30:00.000Z' }));
  await jump(phone, 2024, 'Feb');
  await day(phone, '2024-02-03').click();
  await expect(header(phone, 'year')).toHaveText('癸卯');
  await day(phone, '2024-02-04').click();
  await expect(header(phone, 'year')).toHaveText('甲辰');
  await expect(detail(phone)).toContainText(
    /Start of Spring begins 17:27:\d\d \(Korean time\) · until then 乙丑 癸卯.*성춘향00:30/,
  );
  await phone.tap('Add chart');
  await expect(phone.field('Birth date')).toHaveValue('2024-02-04');
});

test('calendar: a middle term starts no month, and a time in summer time says whose clock it is on', async ({
  phone,
}) => {
  await phone.signIn();
  await jump(phone, 1987, 'Aug');
  await day(phone, '1987-08-08').click();
  await expect(detail(phone)).toContainText(/begins 11:29:\d\d \(on Korea’s clocks of the time\)/);
  await day(phone, '1987-08-24').click();
  await expect(detail(phone)).toContainText(/ 02:\d\d:\d\d /);
  await expect(detail(phone)).not.toContainText('begins');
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
  await expect(detail(phone)).toContainText('2027-01-06');
  await expect(header(phone, 'year')).toHaveText('丙午');
});

test('private: Calendar opens on dots and a count, and a tapped day lists times and names alone', async ({
  phone,
  page,
}) => {
  const today = daysFromNow(0);
  const chunhyang = client('성춘향', '1987-07-15', '10:00', {
    standingNote: 'SECRET standing',
    memo: 'SECRET-tag',
    phone: '010-7777-7777',
  });
  const fields = { at: `${today}T05:00:00.000Z`, followUp: today, clientText: 'SECRET text' };
  await phone.signIn(chunhyang, session(chunhyang, 'SECRET topic', 'SECRET note', fields));
  const markup = () => phone.screen.innerHTML();
  async function expectNoNames() {
    await expect(detail(phone)).toContainText('Today · 1 session · 1 follow-up');
    await expect(day(phone, today).getByTestId('dot')).toBeVisible();
    expect(await markup()).not.toMatch(/성춘향|SECRET|7777/);
  }
  async function tapToday() {
    await day(phone, today).click();
    await expect(phone.screen.getByTestId('day-entries')).toHaveText(/성춘향14:00.*성춘향Follow-up/);
    expect(await markup()).not.toMatch(/SECRET|7777/);
  }
  await phone.tab('Calendar');
  await expectNoNames();

  await tapToday();
  await phone.tab('More');
  await phone.tab('Calendar');
  await expectNoNames();

  await tapToday();
  await phone.row(/성춘향 14:00/);
  await expect(phone.field('Topic')).toHaveValue('SECRET topic');
  await phone.tap('Back');
  await expect(phone.screen.getByTestId('day-entries')).toContainText('성춘향14:00');
  await page.evaluate(() => {
    for (const value of ['hidden', 'visible']) {
      Object.defineProperty(document, 'visibilityState', { value, configurable: true });
      document.dispatchEvent(new Event('visibilitychange'));
    }
  });
  await expectNoNames();
});

test('calendar: past midnight it opens on the new day, and no choice outlives a sign-out', async ({ phone, page }) => {
  await page.clock.setFixedTime('2026-12-31T14:59:00Z');
  await phone.signIn();
  await jump(phone, 2020, 'Mar');
  await phone.tab('Clients');
  await page.clock.setFixedTime('2026-12-31T15:01:00Z');
  await phone.tab('Calendar');
  await expect(detail(phone)).toContainText('2027-01-01');

  await jump(phone, 2020, 'Mar');
  await day(phone, '2020-03-09').click();
  await phone.tab('More');
  await phone.row(/^Sign out/);
  await phone.drawer.getByRole('button', { name: 'Sign out' }).click();
  await phone.field('Email').waitFor();
  await phone.enterCode();
  await phone.tab('Calendar');
  await expect(detail(phone)).toContainText('2027-01-01');
});

test('calendar: a month is headed by the pillar that rules most of it, until a day is tapped', async ({ phone }) => {
  await phone.signIn();
  await jump(phone, 1958, 'Jan');
  await phone.tap('Next month');
  await expect(header(phone, 'month')).toHaveText('甲寅');
  await expect(header(phone, 'year')).toHaveText('戊戌');
  await expect(day(phone, '1958-02-04')).toContainText('Start of Spring');
  await day(phone, '1958-02-01').click();
  await expect(header(phone, 'month')).toHaveText('癸丑');
  await expect(header(phone, 'year')).toHaveText('丁酉');
});

for (const size of [
  { width: 390, height: 844 },
  { width: 360, height: 640 },
]) {
  test(`calendar: at ${size.width} × ${size.height} a day tapped in a six-row month has its detail in view`, async ({
    phone,
    page,
  }) => {
    await page.setViewportSize(size);
    const chunhyang = client('성춘향');
    const held = ['02', '31'].map((date) => session(chunhyang, '', '기록', { at: `2026-05-${date}T05:00:00.000Z` }));
    await phone.signIn(chunhyang, held);
    await jump(phone, 2026, 'May');
    for (const date of ['2026-05-02', '2026-05-31']) {
      await day(phone, date).click();
      await expect(detail(phone)).toContainText(new RegExp(`${date}.*성춘향`));
      await expect(detail(phone)).toBeInViewport({ ratio: 0.99 });
      // 입하 fell on the 5th.
      await expect(detail(phone).getByTestId('pillar-month')).toHaveText(date < '2026-05-05' ? '壬辰' : '癸巳');
      await expect(detail(phone).getByTestId('pillar-year')).toHaveText('丙午');
    }
  });
}

test('calendar: dots mark sessions and open follow-ups, never what is done or in the bin', async ({ phone }) => {
  const binnedAt = new Date().toISOString();
  const [kept, binned] = [client('성춘향'), client('변학도', '1970-01-01', null, { binnedAt })];
  const on = (date, fields) => ({ at: `2026-03-${date}T05:00:00.000Z`, ...fields });
  await phone.signIn(
    kept,
    binned,
    session(kept, '', '기록', on('02', { followUp: '2026-03-20' })),
    session(kept, '', '기록', on('03', { followUp: '2026-03-21', followUpDone: true })),
    session(kept, '', '기록', on('04', { followUp: '2026-03-22', binnedAt })),
    session(binned, '', '기록', on('05', { followUp: '2026-03-20' })),
  );
  await jump(phone, 2026, 'Mar');
  await expect(detail(phone)).toHaveText('This month · 2 sessions · 1 follow-up');
  const dotted = phone.screen.getByRole('button').filter({ has: phone.page.getByTestId('dot') });
  expect(await dotted.evaluateAll((days) => days.map((each) => each.dataset.testid.slice(-2)))).toEqual([
    '02',
    '03',
    '20',
  ]);
  await day(phone, '2026-03-20').click();
  await expect(phone.screen.getByTestId('day-entries').getByRole('button')).toHaveText([/성춘향Follow-up/]);
});

test('calendar: a crowded day is listed twenty at a time', async ({ phone }) => {
  const chunhyang = client('성춘향');
  await phone.signIn(
    chunhyang,
    Array.from({ length: 25 }, () => session(chunhyang, '', '기록')),
  );
  await jump(phone, 2026, 'Sep');
  await day(phone, '2026-09-12').click();
  const rows = detail(phone).getByRole('button', { name: /성춘향/ });
  await expect(rows).toHaveCount(20);
  await phone.tap('Show more');
  await expect(rows).toHaveCount(25);
  await expect(phone.button('Show more')).toBeHidden();
});

test('calendar: a sync fetches the holidays of last year, this and the next, and those of a month opened offline', async ({
  phone,
  page,
}) => {
  await page.clock.setFixedTime('2025-06-01T03:00:00Z');
  const fetched = [2024, 2025, 2026].map((year) => page.waitForResponse(new RegExp(`/holidays\\?year=${year}`)));
  await phone.signIn();
  await Promise.all(fetched);
  await phone.goOffline();
  for (const year of [2024, 2025, 2026]) {
    await jump(phone, year, 'Oct');
    await expect(day(phone, `${year}-10-09`).getByRole('img', { name: 'Hangul Day' })).toBeVisible();
  }
  await jump(phone, 2022, 'Oct');
  await expect(phone.screen).toContainText('Holidays will appear once you are connected.');
  await phone.reconnect();
  await expect(day(phone, '2022-10-09').getByRole('img', { name: 'Hangul Day' })).toBeVisible();
  await expect(phone.screen).not.toContainText('Holidays will appear');
});

test('calendar: a year without holiday data says so, connected or not', async ({ phone }) => {
  await phone.signIn();
  await jump(phone, 2017, 'Jan');
  await expect(phone.screen).toContainText('No holiday data for this year.');
  await phone.goOffline();
  await phone.open();
  for (const year of [1958, 2028]) {
    await jump(phone, year, 'Jan');
    await expect(day(phone, `${year}-01-01`)).toBeVisible();
    await expect(phone.screen).toContainText('No holiday data for this year.');
  }
});

test('calendar: during a first sync it is fetching, and counts nothing', async ({ phone, page }) => {
  await page.context().route(/\/sync\/pull/, (route) => route.abort());
  await phone.signIn();
  await phone.tab('Calendar');
  await expect(detail(phone)).toContainText('Fetching your records');
  await expect(detail(phone)).not.toContainText('0 sessions');
  await day(phone, daysFromNow(0)).click();
  await expect(detail(phone)).toContainText(/Fetching your records.*Add chart/);
  await expect(detail(phone)).not.toContainText('No sessions');
  await page.context().unroute(/\/sync\/pull/);
  await phone.reconnect();
  await expect(detail(phone)).toContainText('No sessions on this day.');
});

test('calendar: a browsed month and its day stay as midnight passes', async ({ phone, page }) => {
  await page.clock.install({ time: '2026-12-31T14:00:00Z' });
  await phone.signIn();
  await jump(phone, 2027, 'Jan');
  await day(phone, '2027-01-09').click();
  await expect(day(phone, '2027-01-01')).toHaveCSS('background-color', 'rgba(0, 0, 0, 0)');
  await page.clock.fastForward('01:05:00');
  // Today is shaded.
  await expect(day(phone, '2027-01-01')).not.toHaveCSS('background-color', 'rgba(0, 0, 0, 0)');
  await expect(detail(phone)).toContainText('2027-01-09');

  await jump(phone, 2020, 'Mar');
  await page.clock.fastForward('24:00:00');
  await day(phone, '2020-03-09').click();
  await expect(detail(phone)).toContainText('2020-03-09');
});

test('calendar: Add chart stands on all four tabs, clear of the screen, and takes only a tapped day', async ({
  phone,
  page,
}) => {
  await page.setViewportSize({ width: 360, height: 640 });
  await phone.signIn();
  const add = page.getByRole('navigation').getByRole('button', { name: 'Add chart' });
  for (const tab of ['Clients', 'Calendar', 'Search', 'More']) {
    await phone.tab(tab);
    const [screen, button] = [await phone.screen.boundingBox(), await add.boundingBox()];
    expect(button.y).toBeGreaterThanOrEqual(screen.y + screen.height);
    await add.click();
    await expect(phone.field('Birth date')).toHaveValue('');
    await phone.tap('Back');
  }
  await jump(phone, 1990, 'May');
  await day(phone, '1990-05-05').click();
  await add.click();
  await expect(phone.field('Birth date')).toHaveValue('1990-05-05');
});

test('calendar: a planned visit opens with its mark clear of the labels, at 320 wide', async ({ phone, page }) => {
  await page.setViewportSize({ width: 320, height: 700 });
  const chunhyang = client('성춘향');
  await phone.signIn(chunhyang, session(chunhyang, '신년 운세', '', { at: '2099-03-02T05:00:00.000Z' }));
  await jump(phone, 2099, 'Mar');
  await day(phone, '2099-03-02').click();
  await phone.row(/성춘향 14:00/);
  const boxOf = (name) => phone.screen.getByRole('button', { name }).boundingBox();
  const [when, followUp] = [await boxOf(/^Date and time/), await boxOf(/^Follow-up:/)];
  const mark = await phone.screen.getByText('Planned', { exact: true }).boundingBox();
  expect(mark.y).toBeGreaterThanOrEqual(when.y + when.height);
  expect(when.y).toBe(followUp.y);
});
