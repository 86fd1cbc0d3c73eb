import { client, daysFromNow, group, session } from './support/records';
import { expect, test } from './support/test';

const chunhyang = client('성춘향');
const sessions = (phone) => phone.screen.getByTestId('session');

async function startSession(phone, ...earlier) {
  await phone.signIn(chunhyang, ...earlier);
  await phone.openSessions('성춘향');
  await phone.tap('New session');
}

/** Drawn afresh: a list that gains a row reuses its cells, which then stand out of order in the page. */
async function reopenSessions(phone, count) {
  await phone.tab('Chart');
  await phone.tab(`Sessions ${count}`);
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
  await phone.openSessions('성춘향');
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
  await expect(sessions(phone)).toHaveCount(2);
  await reopenSessions(phone, 2);
  await expect(sessions(phone)).toHaveText([/브라우저로 뒤로/, /뒤로 가도 남는다/]);
});

test('log: a double tap opens one editor, and does not press what comes up under it', async ({ phone }) => {
  await phone.signIn(chunhyang, session(chunhyang, '이직', '처음'));
  await phone.openSessions('성춘향');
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
  await phone.tap('Back');
  await expect(phone.page.getByRole('status')).toContainText('kept as a draft');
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
  await phone.openSessions('성춘향');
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
  await phone.tab('Sessions');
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

async function setDate(phone, date) {
  await phone.row(/^Date and time/);
  await phone.field('Date').fill(date);
  await phone.tap('Done');
}

async function openSession(phone, ...records) {
  await phone.signIn(chunhyang, ...records);
  await phone.openSessions('성춘향');
  await sessions(phone).click();
  await phone.field('Note').waitFor();
}

test('log: on 6 January, 1220 is last December, and the date is echoed', async ({ phone, page }) => {
  await page.clock.setFixedTime('2027-01-06T03:00:00Z');
  await startSession(phone);
  await phone.row(/^Date and time/);
  await phone.field('Date').fill('1220');
  await expect(phone.drawer).toContainText('2026-12-20');
  await phone.tap('Done');
  await expect(phone.button('Date and time: 2026-12-20 12:00')).toBeVisible();
});

test('log: a visit in the future is planned, and is not the latest session', async ({ phone }) => {
  await startSession(phone, session(chunhyang, '이직', '지난 글'));
  await setDate(phone, daysFromNow(10));
  await expect(phone.screen).toContainText('Planned');
  await phone.tap('Save');
  await expect(sessions(phone)).toHaveCount(2);
  await reopenSessions(phone, 2);
  await expect(phone.screen).toContainText('Last visit 2026-09-12');
  await expect(sessions(phone)).toHaveText([`No topicPlanned · ${daysFromNow(10)}`, '이직2026-09-12지난 글']);
});

test('log: opened from Search, text goes where the tap was, and the view stays put', async ({ phone, page }) => {
  const lines = Array.from({ length: 120 }, (_, line) => (line === 80 ? '포장이사 견적' : `${line}번째 줄`));
  const short = '봄에 전세계약을 알아봄';
  await phone.signIn(chunhyang, session(chunhyang, '긴 글', lines.join('\n')), session(chunhyang, '짧은 글', short));
  async function openAt(word) {
    await phone.field('Search').fill(word);
    await sessions(phone).filter({ hasText: word }).click();
    await phone.screen.getByTestId('chart-strip').waitFor();
    await expect(phone.screen.getByTestId('match')).toBeInViewport({ ratio: 1 });
    return phone.screen.getByTestId('match').boundingBox();
  }
  await phone.tab('Search');
  const first = await openAt('전세');
  await page.mouse.click(200, first.y + 120);
  await page.keyboard.type(' 끝');
  await expect(phone.field('Note')).toHaveValue(`${short} 끝`);
  await phone.tap('Back');

  const match = await openAt('이사');
  const before = await phone.field('Note').boundingBox();
  await page.mouse.click(300, match.y + match.height * 1.5);
  await page.keyboard.type(' 덧붙임');
  await expect(phone.field('Note')).toHaveValue(lines.with(81, '81번째 줄 덧붙임').join('\n'));
  expect((await phone.field('Note').boundingBox()).y).toBe(before.y);
});

test('log: Save brings the field at fault into view, with its reason', async ({ phone, page }) => {
  await page.setViewportSize({ width: 390, height: 600 });
  await startSession(phone);
  await phone.field('Topic').fill('가'.repeat(81));
  await phone.field('Text for the client').evaluate((field) => field.scrollIntoView());
  await expect(phone.field('Topic')).not.toBeInViewport();
  await phone.tap('Save');
  await expect(phone.field('Topic')).toBeInViewport({ ratio: 1 });
  await expect(phone.screen.getByText('The limit is 80 characters. Remove 1.')).toBeInViewport({ ratio: 1 });
});

test('log: a follow-up that is done shows so and can be reopened, and a new date is open', async ({ phone }) => {
  await openSession(phone, session(chunhyang, '이직', '글', { followUp: daysFromNow(-3), followUpDone: true }));
  const done = phone.screen.getByRole('switch', { name: 'Follow-up done' });
  await expect(done).toBeChecked();
  await done.click();
  await phone.tap('Save');
  await phone.button('New session').waitFor();
  await phone.tap('Back');
  await phone.row(/1 follow-up/);
  await sessions(phone).click();
  await done.click();
  await phone.row(/^Follow-up:/);
  await phone.field('Date').fill(daysFromNow(2));
  await phone.tap('Done');
  await expect(done).not.toBeChecked();
  await phone.tap('Save');
  await expect(sessions(phone)).toHaveCount(1);
  await expect(sessions(phone)).not.toContainText('Overdue');
});

test('log: "Earlier" is the visit before the date that is typed, however far back', async ({ phone }) => {
  const many = Array.from({ length: 150 }, (_, day) =>
    session(chunhyang, `상담 ${day}번`, '', { at: new Date(Date.UTC(2020, 0, 2 * day + 1)).toISOString() }),
  );
  await startSession(phone, many);
  await expect(sessions(phone)).toContainText('Earlier · 상담 149번');
  await setDate(phone, '2020-01-08');
  await expect(sessions(phone)).toContainText('Earlier · 상담 3번');
  await setDate(phone, '2019-12-01');
  await expect(sessions(phone)).toHaveCount(0);
});

test('log: a new session with only a past date leaves nothing on Back', async ({ phone }) => {
  await startSession(phone);
  await setDate(phone, '2026-03-01');
  await phone.tap('Back');
  await phone.tab('Sessions');
  await expect(phone.screen).toContainText('No sessions yet');
  await expect(phone.screen).not.toContainText('unfinished');
});

test('log: a follow-up before its visit is refused, whichever date is changed', async ({ phone }) => {
  await openSession(phone, session(chunhyang, '이직', '글', { followUp: '2026-10-01' }));
  await phone.row(/^Follow-up:/);
  await phone.field('Date').fill('2026-09-11');
  await phone.tap('Done');
  await expect(phone.drawer.getByRole('alert')).toHaveText('It cannot be before the visit on 2026-09-12.');
  await phone.tap('Close');
  await setDate(phone, '2026-10-02');
  await phone.tap('Save');
  await expect(phone.screen.getByRole('alert')).toHaveText('It cannot be before the visit on 2026-10-02.');
  await phone.tap('Back');
  await expect(sessions(phone)).toContainText('2026-09-12');
});

for (const viewport of [
  { width: 390, height: 844 },
  { width: 360, height: 640 },
]) {
  test(`log: a toast is clear of the name, the pillars and the main button at ${viewport.width} wide`, async ({
    phone,
    page,
  }) => {
    await page.setViewportSize(viewport);
    await phone.signIn(chunhyang);
    await phone.openClient('성춘향');
    await phone.writeSession('이직', '글');
    const toast = page.getByRole('status').filter({ hasText: 'Session saved' });
    await expect(toast).toBeInViewport({ ratio: 1 });
    const pillar = await phone.screen.getByTestId('chart').getByTestId('pillar-day').first().boundingBox();
    const button = await phone.button('New session').boundingBox();
    await expect(async () => {
      const { y, height } = await toast.boundingBox();
      expect(y + height).toBeLessThanOrEqual(button.y);
      expect(y).toBeGreaterThanOrEqual(pillar.y + pillar.height);
    }).toPass({ timeout: 2500 });
  });
}

test('log: a new session is ready for its first word, and offers the topics that were used most', async ({
  phone,
  page,
}) => {
  const topics = ['이사', '재물운', '재물운', '궁합', '재물운', '이사'];
  await startSession(
    phone,
    topics.map((topic) => session(chunhyang, topic, '')),
  );
  await expect(phone.field('Note')).toBeFocused();
  await page.keyboard.type('첫 단어');
  const chips = phone.screen.getByRole('group', { name: 'Frequent topics' }).getByRole('button');
  await expect(chips).toHaveText(['재물운', '이사']);
  await chips.last().click();
  await expect(phone.field('Topic')).toHaveValue('이사');
  await phone.tap('Save');
  await phone.row(/Last visit/);
  await expect(phone.drawer.getByTestId('session')).toContainText(/이사.*첫 단어/);
});

test('log: a member of the client’s group takes the pinned chart’s place, and the note stays hers', async ({
  phone,
}) => {
  const child = client('이아들', '1990-05-05', '12:00');
  await startSession(phone, child, client('남남'), group('가족', [chunhyang, child], 'child'));
  await phone.field('Note').fill('아들 진학');
  await expect(phone.screen.getByRole('radio')).toHaveText(['성춘향', '이아들']);
  await phone.choose('이아들');
  await phone.expectPillars('chart-strip', '庚午 庚辰 庚午 壬午');
  await phone.choose('성춘향');
  await phone.expectPillars('chart-strip', '丁卯 丁未 乙丑 庚辰');
  await phone.choose('이아들');
  await phone.tap('Save');
  await expect(sessions(phone)).toContainText('아들 진학');
});

test('log: the standing note is one tap from a session, has a draft, and reaches the other device', async ({
  phone,
  other,
}) => {
  await startSession(phone);
  await phone.field('Note').fill('쓰는 중');
  await phone.tap('Standing note');
  await phone.field('Standing note').fill('정관격');
  await phone.tap('Back');
  await expect(phone.field('Note')).toHaveValue('쓰는 중');
  await phone.tap('Save');
  await phone.row(/Standing note.*정관격/);
  await phone.field('Standing note').fill('정관격, 용신 水');
  await expect(phone.screen).toContainText('Draft kept');
  await phone.killAndRelaunch();
  await expect(phone.screen).toContainText('성춘향 · Standing note · 정관격, 용신 水');
  await phone.screen.getByTestId('client').click();
  await phone.button('New session').waitFor();
  await expect(phone.screen).toContainText('You have an unfinished note');
  await expect(phone.screen).not.toContainText('정관격');
  await phone.tap('Continue');
  await phone.tap('Save');
  await phone.button('New session').waitFor();
  await phone.tap('Back');
  await phone.syncNow();
  await other.signIn();
  await other.openSessions('성춘향');
  await expect(other.screen).toContainText('정관격, 용신 水');
});

test('log: a client’s own history is searched, on her screen and inside a session', async ({ phone }) => {
  const mongryong = client('이몽룡');
  await phone.signIn(chunhyang, mongryong, [
    session(chunhyang, '집', '포장이사 견적'),
    session(chunhyang, '직장', '승진 시험'),
    session(mongryong, '사무실', '이사 날짜'),
  ]);
  await phone.openClient('성춘향');
  await phone.tab('Sessions 2');
  await phone.field('Search this client’s sessions').pressSequentially('이사');
  await expect(sessions(phone)).toHaveText([/포장이사 견적/]);
  await phone.tap('New session');
  await phone.tap('Earlier sessions');
  await phone.field('Search this client’s sessions').fill('승진');
  await expect(phone.drawer.getByTestId('session')).toHaveText([/승진 시험/]);
});

test('log: 100,000 characters pasted in Topic are kept, and the offer draws only their start', async ({ phone }) => {
  await startSession(phone);
  await phone.field('Topic').fill('가나다 '.repeat(25_000));
  await expect(phone.screen).toContainText('Draft kept');
  await phone.killAndRelaunch();
  await expect(phone.screen).toContainText('성춘향 · 가나다');
  expect((await phone.screen.textContent()).length).toBeLessThan(1000);
  await phone.tap('Continue');
  expect(await phone.field('Topic').inputValue()).toHaveLength(100_000);
});

test('log: the client’s menu leads to Compatibility and to a new family member', async ({ phone }) => {
  await phone.signIn(chunhyang);
  await phone.openClient('성춘향');
  await phone.tap('Client actions');
  await phone.tap('Compatibility');
  await expect(phone.screen).toContainText(/Compatibility.*성춘향/);
  await phone.tap('Back');
  await phone.tap('Client actions');
  await phone.tap('Add family member');
  await expect(phone.field('Birth date')).toBeVisible();
});

test('sync: a pull changes nothing under the caret, and the editor saves only what was changed', async ({
  phone,
  other,
  page,
}) => {
  await openSession(phone, session(chunhyang, '이직', '처음'));
  await phone.goOffline();
  await phone.field('Note').fill('처음, 그리고 다음');
  await other.signIn();
  await other.openSessions('성춘향');
  await sessions(other).click();
  await other.field('Topic').fill('창업');
  await other.tap('Save');
  await other.button('New session').waitFor();
  await other.tap('Back');
  await other.syncNow();
  const pulled = page.waitForResponse(
    async (response) => /sync\/pull/.test(response.url()) && /창업/.test(await response.text()),
  );
  await phone.reconnect();
  await pulled;
  await page.keyboard.type('도');
  await expect(phone.field('Note')).toHaveValue('처음, 그리고 다음도');
  await phone.tap('Save');
  await phone.tab('Sessions 1');
  await expect(sessions(phone)).toHaveText(['창업2026-09-12처음, 그리고 다음도']);
});

test('sync: a conflict copy is kept as an ordinary session, or deleted', async ({ phone }) => {
  await phone.signIn(
    chunhyang,
    ['남길 글', '버릴 글'].map((note) => session(chunhyang, '이직', note, { conflictCopy: true })),
  );
  await phone.openClient('성춘향');
  await phone.tab('Sessions 2');
  await sessions(phone).filter({ hasText: '남길 글' }).click();
  await phone.tap('Keep as an ordinary session');
  await expect(phone.screen).not.toContainText('conflict copy');
  await phone.tap('Back');
  await sessions(phone).filter({ hasText: '버릴 글' }).click();
  await phone.tap('Delete this copy');
  await phone.tap('Delete');
  await expect(sessions(phone)).toHaveText(['이직2026-09-12남길 글']);
});

test('private: Show to client from the editor holds no note, topic, tag or phone, and loses no text', async ({
  phone,
  page,
}) => {
  const marked = client('성춘향', '1987-07-15', '10:00', {
    memo: 'MARK-tag',
    phone: '010-0000-7391',
    standingNote: 'MARK-standing',
  });
  const friend = client('MARK-other');
  await phone.signIn(marked, friend, group('MARK-group', [marked, friend]), session(marked, 'MARK-earlier', ''));
  await phone.openClient('성춘향');
  await phone.tap('New session');
  await phone.field('Topic').fill('MARK-topic');
  await phone.field('Note').fill('MARK-note');
  await phone.tap('Show to client');
  await expect(page).toHaveURL(/\/show\//);
  await expect(phone.screen).toContainText('乙');
  await expect(phone.screen).not.toContainText(/MARK|7391/);
  await expect(page.getByRole('textbox')).toHaveCount(0);
  await phone.tap('Stop showing');
  await expect(phone.field('Topic')).toHaveValue('MARK-topic');
  await expect(phone.field('Note')).toHaveValue('MARK-note');
});
