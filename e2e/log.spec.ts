import { client, daysFromNow, session } from './support/records';
import { expect, test } from './support/test';

const chunhyang = client('성춘향');
const sessions = (phone) => phone.screen.getByTestId('session');

async function startSession(phone, ...earlier) {
  await phone.signIn(chunhyang, ...earlier);
  await phone.openClient('성춘향');
  await phone.tap('New session');
}

test('log: a page killed mid-sentence offers its draft at the next launch', async ({ phone }) => {
  await startSession(phone);
  await phone.field('Note').pressSequentially('이사 날짜는 아직', { delay: 20 });
  await phone.page.waitForTimeout(1000);
  await phone.killAndRelaunch();
  await expect(phone.screen).toContainText('You have an unfinished note');
  await phone.tap('Continue');
  await expect(phone.field('Note')).toHaveValue('이사 날짜는 아직');
  await phone.tap('Save');
  await expect(phone.screen.getByTestId('client')).toBeVisible();
  await expect(phone.screen).not.toContainText('unfinished');
  await phone.openClient('성춘향');
  await expect(sessions(phone)).toContainText('이사 날짜는 아직');
});

test('log: going to the background writes the draft without waiting', async ({ phone, page }) => {
  await startSession(phone);
  // Holds back the editor's own timer, so that only the change of state can write.
  await page.evaluate(() => {
    const start = window.setTimeout;
    window.setTimeout = (work, delay) => start(work, delay > 100 ? 1e6 : delay);
  });
  await phone.field('Note').fill('전화가 와서');
  await page.evaluate(() => {
    Object.defineProperty(document, 'visibilityState', { value: 'hidden' });
    document.dispatchEvent(new Event('visibilitychange'));
  });
  await expect(phone.screen).toContainText('Draft kept');
  await phone.killAndRelaunch();
  await phone.tap('Discard');
  await phone.drawer.getByRole('button', { name: 'Discard' }).click();
  await expect(phone.screen).not.toContainText('전화가 와서');
});

test('log: Back saves, the browser’s too, and an untouched editor leaves nothing', async ({ phone, page }) => {
  await startSession(phone);
  await phone.tap('Back');
  await phone.tap('New session');
  await phone.tap('Save');
  await phone.tap('New session');
  await phone.field('Note').fill('뒤로 가도 남는다');
  await phone.tap('Back');
  await phone.tap('New session');
  await phone.field('Note').fill('브라우저로 뒤로');
  await page.goBack();
  await phone.tab('Sessions 2');
  await expect(sessions(phone)).toHaveText([/브라우저로 뒤로/, /뒤로 가도 남는다/]);
});

test('log: a double tap opens one editor, and does not press what comes up under it', async ({ phone }) => {
  await phone.signIn(chunhyang, session(chunhyang, '이직', '처음'));
  await phone.openClient('성춘향');
  await phone.button('New session').dblclick({ delay: 100 });
  await phone.field('Note').fill('두 번 눌러도');
  await phone.tap('Save');
  await sessions(phone)
    .filter({ hasText: '두 번 눌러도' })
    .evaluate((card) => [card.click(), card.click()]);
  await phone.tap('Save');
  await expect(phone.button('New session')).toBeVisible();
});

test('log: a paste past the limit is kept, marked, and stays a draft until it fits', async ({ phone }) => {
  await startSession(phone);
  await phone.field('Note').fill('가'.repeat(20_005));
  await expect(phone.screen).toContainText('20,005 / 20,000');
  await phone.tap('Save');
  await expect(phone.screen.getByRole('alert')).toHaveText('The limit is 20,000 characters. Remove 5.');
  await expect(phone.page.getByRole('status')).toContainText('kept as a draft');
  await phone.tap('Back');
  await phone.tap('Continue');
  await expect(phone.field('Note')).toHaveValue('가'.repeat(20_005));
  await phone.field('Note').fill('😀'.repeat(20_000));
  await phone.tap('Save');
  await sessions(phone).click();
  await expect(phone.field('Note')).toHaveValue('😀'.repeat(20_000));
});

test('log: a full disk is shown, and the text is kept and saved once there is room', async ({ phone, page }) => {
  await startSession(phone);
  await phone.field('Note').waitFor();
  const [sqlite] = page.workers();
  await sqlite.evaluate(() => {
    const { prototype } = self.FileSystemSyncAccessHandle;
    self.write = prototype.write;
    prototype.write = () => {
      throw new DOMException('No space', 'QuotaExceededError');
    };
  });
  await phone.field('Note').fill('공간이 없어도');
  await phone.tap('Save');
  await expect(phone.screen.getByRole('alert')).toContainText(/Not saved. Your text is still here.*storage/);
  await phone.button('Leave without saving').waitFor();
  await phone.tap('Back');
  // Long enough for Back to have tried to save, and to have left if it were going to.
  await page.waitForTimeout(2000);
  await expect(phone.field('Note')).toHaveValue('공간이 없어도');

  await sqlite.evaluate(() => void (self.FileSystemSyncAccessHandle.prototype.write = self.write));
  await phone.tap('Save');
  await sessions(phone).waitFor();
  await phone.killAndRelaunch();
  await phone.openClient('성춘향');
  await expect(sessions(phone)).toContainText('공간이 없어도');
  // SQLite's worker reports the file system's exception as uncaught too.
  phone.errors = phone.errors.filter((message) => message !== 'No space');
});

test('log: Hangul composition runs on undisturbed while drafts are written', async ({ phone, page }) => {
  await startSession(phone);
  await phone.field('Note').click();
  await phone.field('Note').evaluate((note) => {
    window.compositions = 0;
    note.addEventListener('compositionstart', () => window.compositions++);
  });
  const ime = await page.context().newCDPSession(page);
  for (const steps of [
    ['ㅇ', '이'],
    ['ㅅ', '사', '살'],
  ]) {
    for (const text of steps) {
      await ime.send('Input.imeSetComposition', { text, selectionStart: 1, selectionEnd: 1 });
      await page.waitForTimeout(300);
    }
    await ime.send('Input.insertText', { text: steps.at(-1) });
  }
  await expect(phone.field('Note')).toHaveValue('이살');
  expect(await page.evaluate(() => window.compositions)).toBe(2);
});

test('log: the chart stays above the keyboard, and earlier sessions are read in the editor', async ({
  phone,
  page,
}) => {
  await startSession(phone, session(chunhyang, '이직', `${'앞부분 '.repeat(80)}마지막 줄`));
  await phone.field('Note').fill('쓰는 중');
  await page.setViewportSize({ width: 390, height: 500 });
  for (const shown of [phone.screen.getByTestId('chart-strip'), phone.field('Note'), phone.button('Save')]) {
    await expect(shown).toBeInViewport({ ratio: 1 });
  }
  await phone.row(/Show the whole chart/);
  await expect(phone.drawer.getByTestId('cycles')).toContainText('辛亥');
  await phone.tap('Close');
  await phone.tap('Earlier sessions');
  await phone.drawer.getByTestId('session').click();
  await expect(phone.drawer).toContainText('마지막 줄');
  await phone.tap('Close');
  await expect(phone.field('Note')).toHaveValue('쓰는 중');
});

test('log: the date is typed, a follow-up comes from a shortcut, and a session is deleted', async ({ phone, page }) => {
  await page.clock.setFixedTime('2026-01-31T03:00:00Z');
  await startSession(phone);
  await phone.row(/^Date and time/);
  await phone.field('Date').fill('990131');
  await phone.field('Time').fill('오후 2시');
  await phone.tap('Done');
  await phone.tap('Follow-up: None');
  await phone.tap('In a month');
  await phone.tap('Save');
  await expect(sessions(phone)).toContainText('1999-01-31Follow-up Feb 28');
  await sessions(phone).click();
  await expect(phone.button('Date and time: 1999-01-31 14:00')).toBeVisible();
  await phone.tap('Follow-up: Feb 28');
  await phone.field('Date').fill('1/15');
  await page.keyboard.press('Enter');
  await expect(phone.button('Follow-up: 2027-01-15')).toBeVisible();
  await phone.deleteFrom('Session actions');
  await phone.tab('Sessions');
  await expect(phone.screen).toContainText('No sessions yet');
});

test('log: 500 sessions scroll from newest to oldest with few rows drawn', async ({ phone, page }) => {
  const many = Array.from({ length: 500 }, (_, day) =>
    session(chunhyang, `상담 ${day}번`, '내용', { at: new Date(Date.UTC(2020, 0, day + 1)).toISOString() }),
  );
  await phone.signIn(chunhyang, many);
  await phone.openClient('성춘향');
  await phone.tab('Sessions 500');
  await expect(sessions(phone).first()).toContainText('상담 499번');
  await page.mouse.move(200, 500);
  await expect(async () => {
    await page.mouse.wheel(0, 20_000);
    await expect(phone.screen.getByText('상담 0번')).toBeVisible({ timeout: 200 });
  }).toPass({ intervals: [0] });
  expect(await sessions(phone).count()).toBeLessThan(50);
});

test('log: correcting a birth shows both charts, and an old session keeps the one it was read with', async ({
  phone,
}) => {
  await phone.signIn(chunhyang, session(chunhyang, '이직', '글'));
  await phone.openClient('성춘향');
  await phone.tap('Client actions');
  await phone.tap('Edit');
  await phone.field('Birth time').fill('1100');
  await phone.expectPillars('before', /庚辰$/);
  await phone.expectPillars('after', /辛巳$/);
  await phone.tap('Save');
  await phone.expectPillars('chart', /辛巳$/);
  await sessions(phone).click();
  await expect(phone.screen).toContainText('The chart has changed since this session');
  await phone.expectPillars('as-read', '丁卯 丁未 乙丑 庚辰');
});

test('log: follow-ups that are overdue or due this week show on Clients, and are marked done', async ({ phone }) => {
  await phone.signIn(
    chunhyang,
    [-30, 6, 7].map((days) => session(chunhyang, `${days}일`, '', { followUp: daysFromNow(days) })),
  );
  await phone.row(/2 follow-ups/);
  await expect(sessions(phone)).toHaveText([/-30일Overdue/, /6일/]);
  await phone.tap('Mark 성춘향 done');
  await expect(sessions(phone)).toHaveCount(1);
  await phone.tap('Undo');
  await expect(sessions(phone)).toHaveCount(2);
  await phone.tap('Mark 성춘향 done');
  await phone.tap('Back');
  await expect(phone.screen).toContainText('1 follow-up');
});

test('log: namesakes show their birthday as given and their last visit', async ({ phone }) => {
  await phone.signIn(
    chunhyang,
    session(chunhyang, '이직', ''),
    client('성춘향', '1990-03-26', null, { calendarInput: 'lunar' }),
  );
  await expect(phone.screen.getByTestId('client')).toHaveText([
    /1987-07-15.*Last visit 2026-09-12/,
    /Lunar 1990-02-30 · No visit yet/,
  ]);
});
