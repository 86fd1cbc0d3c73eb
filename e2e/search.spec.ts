import { client, daysFromNow, session } from './support/records';
import { expect, test } from './support/test';

const minji = client('김민지', '1988-03-14', '09:00', { memo: '소개\n단골', phone: '010-0000-5678' });
const chunhyang = client('성춘향');

const clients = (phone) => phone.screen.getByTestId('client');
const sessions = (phone) => phone.screen.getByTestId('session');

/** The text of rows as they are shown: a list reuses its rows, so their order in the page means nothing. */
const fromTheTop = (rows) =>
  rows.evaluateAll((all) =>
    all
      .sort((a, b) => a.getBoundingClientRect().top - b.getBoundingClientRect().top)
      .map((row) => row.textContent)
      .join(' '),
  );

async function search(phone, query) {
  await phone.field('Search').fill('');
  await expect(phone.screen).toContainText('Search by whatever you remember');
  await phone.field('Search').fill(query);
}

test('check 7: a word in a note is found, with a highlighted snippet', async ({ phone }) => {
  await phone.signIn(chunhyang);
  await phone.openClient('성춘향');
  await phone.writeSession('거처', '3월쯤 분당으로 이사를 생각 중.');
  await phone.tap('Back');
  await phone.tab('Search');
  await search(phone, '이사');
  await expect(sessions(phone)).toContainText('분당으로 이사를 생각');
  await expect(sessions(phone).getByTestId('match')).toHaveText('이사');
  await expect(sessions(phone).getByTestId('match')).toHaveCSS('background-color', 'rgb(253, 230, 138)');
});

test('search: a client is found by name, initials, either birth date, tag or the end of the phone', async ({
  phone,
}) => {
  await phone.signIn(minji, chunhyang);
  await phone.tab('Search');
  for (const query of ['민', 'ㄱㅁㅈ', '1988-03-14', '19880314', '880314', '1988년 1월 26일', '단골', '5678']) {
    await search(phone, query);
    await expect(clients(phone), query).toHaveText([/김민지/]);
  }
  await expect(clients(phone)).toContainText('010-0000-5678');
  await clients(phone).click();
  await expect(phone.screen.getByTestId('hero')).toContainText('김민지');
});

test('search: sessions match inside words, in any case or form, with symbols as plain text', async ({ phone }) => {
  await phone.signIn(
    minji,
    session(minji, '견적', '포장이사 비용 50% 할인, MBA 준비'),
    session(minji, '자녀', 'a_b "인용" C:\\폴더', { clientText: '부탁드린 날짜' }),
  );
  await phone.tab('Search');
  const found = {
    견적: ['이사', '이사'.normalize('NFD'), 'mba', '할인 견적', '0%'],
    자녀: ['_b', '"인', ':\\', '부탁'],
  };
  for (const [topic, queries] of Object.entries(found)) {
    for (const query of queries) {
      await search(phone, query);
      await expect(sessions(phone), query).toHaveText([new RegExp(topic)]);
    }
  }
  for (const query of ['%%', '__', '이사 부탁', '할']) {
    await search(phone, query);
    await expect(phone.screen, query).toContainText('Nothing matches');
  }
  await expect(phone.screen).toContainText('Notes are searched from two characters.');
});

test('search: a result opens its session at the match, and is gone once deleted', async ({ phone }) => {
  const filler = '그 밖의 이야기를 나눔. '.repeat(400);
  await phone.signIn(minji, session(minji, '긴 상담', `${filler}전세금을 걱정함. ${filler}`));
  await phone.tab('Search');
  await search(phone, '전세금');
  await expect(sessions(phone)).toContainText(/….{15,}전세금.{15,}…/);
  await sessions(phone).click();
  await expect(phone.screen.getByTestId('match')).toBeInViewport();
  await expect(phone.field('Note')).toHaveValue(`${filler}전세금을 걱정함. ${filler}`);
  await phone.deleteFrom('Session actions');
  await expect(phone.screen).toContainText('Nothing matches');
});

test('search: results page on, and only the last query typed is shown', async ({ phone, page }) => {
  const notes = Array.from({ length: 100 }, (_, day) =>
    session(minji, `${day}번째`, '이사 이야기', { at: new Date(Date.UTC(2020, 0, day + 1)).toISOString() }),
  );
  const namesakes = Array.from({ length: 9 }, (_, index) => client(`이사랑${index}`));
  await phone.signIn(minji, notes, namesakes, session(minji, '하나뿐', '이사회 참석'));
  await phone.tab('Search');
  await search(phone, '이사');
  await expect(clients(phone)).toHaveCount(4);
  await phone.tap('Show more');
  await expect(clients(phone)).toHaveCount(9);
  await page.mouse.move(200, 500);
  await expect(async () => {
    await page.mouse.wheel(0, 20_000);
    await expect(phone.screen.getByText('김민지 · 0번째')).toBeVisible({ timeout: 200 });
  }).toPass({ intervals: [0] });

  await search(phone, '');
  await phone.field('Search').pressSequentially('이사회');
  await expect(sessions(phone)).toHaveText([/하나뿐/]);
  await phone.tap('Clear');
  await expect(phone.field('Search')).toHaveValue('');
});

/** Each query, with the names of the clients and then the topics of the sessions that it finds. */
async function expectFound(phone, table) {
  await phone.tab('Search');
  for (const [query, names, topics = []] of table) {
    await search(phone, query);
    await expect(phone.screen.getByText('Searching notes')).toBeHidden();
    const patterns = (texts) => texts.map((text) => new RegExp(text));
    await expect(clients(phone), query).toHaveText(patterns(names));
    await expect(sessions(phone), query).toHaveText(patterns(topics));
  }
}

const visitOn = (date) => ({ at: `${date}T05:00:00.000Z` });

test('search: a name with a word, a birth date or a tag finds hers alone', async ({ phone }) => {
  const [namesake, minjeong] = [client('김민지', '1975-03-21'), client('김민정', '1962-11-03')];
  await phone.signIn(
    [minji, namesake, minjeong, client('김민정', '1998-09-09', '10:00', { memo: '약사' })],
    [session(minji, '거처', '이사를 생각 중'), session(minjeong, '전학', '이사 뒤'), session(namesake, '건강', '허리')],
  );
  await expectFound(phone, [
    ['김민지 이사', [], ['김민지 · 거처Female · 1988-03-14 · 소개, 단골戊辰']],
    ['김민지 880314', ['1988-03-14']],
    ['김민정 약사', ['1998-09-09']],
  ]);
});

test('search: by day pillar, day stem, animal and birth year, each also with a word', async ({ phone }) => {
  const [horse, pig] = [client('이몽룡', '1990-05-05'), client('방자', '1983-08-01')];
  await phone.signIn(
    [horse, pig, chunhyang],
    [session(horse, '부부', '이혼'), session(chunhyang, '친정', '이혼'), session(pig, '궁합', '상대는 庚午, 이혼')],
  );
  await expectFound(phone, [
    ['庚午', ['이몽룡'], ['궁합']],
    ['경오일주', ['이몽룡']],
    ['을목', ['성춘향']],
    ['토끼띠', ['성춘향']],
    ['83년생', ['방자']],
    ['1983', ['방자']],
    ['庚午 부부', [], ['부부']],
    ['경오일주 이혼', [], ['부부']],
    ['을목 이혼', [], ['친정']],
    ['토끼띠 이혼', [], ['친정']],
    ['83년생 이혼', [], ['궁합']],
    ['1983 이혼', [], ['궁합']],
  ]);
});

test('search: a half-typed syllable and joined initials find a name, and a place', async ({ phone }) => {
  await phone.signIn(client('김수진'), client('이상훈'), minji, session(minji, '거처', '이사'));
  await expectFound(phone, [
    ['김숮', ['김수진']],
    ['ㄳㅈ', ['김수진']],
    ['김수지', ['김수진']],
    ['이사', [], ['거처']],
  ]);
  await phone.tab('Clients');
  await phone.tap('Add chart');
  await phone.row(/^Birthplace/);
  for (const [typed, place] of Object.entries({ 서우: /Seoul/, 부사: /Busan/ })) {
    await phone.drawer.getByRole('textbox').fill(typed);
    await expect(phone.drawer.getByRole('radio').first()).toHaveText(place);
  }
});

const withPhone = (name, phone) => client(name, '1987-07-15', '10:00', { phone });

test('search: a number is found with or without its country code', async ({ phone }) => {
  await phone.signIn(withPhone('장화', '+82 10-0000-1234'), withPhone('홍련', '010-0000-4321'));
  await expectFound(phone, [
    ['010-0000-1234', ['장화']],
    ['+82 10-0000-4321', ['홍련']],
  ]);
});

test('search: the end of a number is found beside another number or a remark', async ({ phone }) => {
  await phone.signIn(withPhone('장화', '010-0000-1111, 02-000-2222'), withPhone('홍련', '010-0000-1111 (딸 2)'), minji);
  await expectFound(phone, [
    ['1111', ['장화', '홍련']],
    ['2222', ['장화']],
  ]);
});

test('search: spaces are ignored from three syllables', async ({ phone }) => {
  await phone.signIn(minji, session(minji, '신년', '같이 사는 동생의 재물 운'));
  await expectFound(phone, [
    ['이사', []],
    ['재물운', [], ['신년']],
  ]);
  await expect(phone.screen.getByTestId('match')).toHaveText('재물 운');
});

test('search: chips narrow by gender and period, and the standing note is searched', async ({ phone }) => {
  const lastYear = new Date().getFullYear() - 1;
  const her = client('월매', '1990-05-05', '10:00', { standingNote: '정관격, 용신 水' });
  const him = client('이몽룡', '1990-05-05', '10:00', { gender: 'M' });
  await phone.signIn(
    [her, him, session(him, '재혼', '이혼', visitOn(`${lastYear}-05-01`))],
    session(her, '봄', '이혼', visitOn(`${lastYear}-04-10`)),
    session(her, '옛일', '이혼', visitOn(`${lastYear - 2}-04-10`)),
  );
  await phone.tab('Search');
  await search(phone, '용신');
  await expect(phone.screen.getByTestId('standing-note')).toContainText('정관격, 용신 水');
  await expectFound(phone, [
    ['용신', ['월매']],
    ['庚午 이혼', [], ['재혼', '봄', '옛일']],
  ]);
  await phone.page.getByRole('checkbox', { name: 'Female' }).click();
  await expect(sessions(phone)).toHaveText([/봄/, /옛일/]);
  await phone.row(/Any time/);
  await phone.choose(`In ${lastYear}`);
  await expect(sessions(phone)).toHaveText([/봄/]);
});

test('search: a returning namesake is three taps from the first word of a new note', async ({ phone, page }) => {
  const namesakes = Array.from({ length: 10 }, (_, index) => client('김민지', `199${index}-06-01`));
  const caller = client('김민지', '1988-03-14', '09:00', { ...minji.record, calendarInput: 'lunar' });
  await phone.signIn(caller, namesakes, session(caller, '거처', '김민지 님 본인'));
  await phone.tap('Find');
  await expect(phone.field('Search')).toBeFocused();
  await page.keyboard.insertText('김민지');
  await expect(phone.screen).toContainText('Clients 11');
  await expect(clients(phone).nth(5)).toBeInViewport();
  await expect(phone.button('Show more')).toBeHidden();
  await expect(clients(phone).first()).toContainText(
    'Lunar 1988-01-26 · 소개, 단골 · Phone …5678 · Last visit 2026-09-12',
  );
  await clients(phone).first().click();
  await phone.tap('New session');
  await expect(phone.field('Note')).toBeFocused();
});

test('search: no date breaks across lines, at any width', async ({ phone, page }) => {
  const caller = client('김민지', '1975-03-21', '09:00', { memo: '단골', calendarInput: 'lunar' });
  await phone.signIn(minji, caller, session(caller, '거처', '이사'));
  await expect(clients(phone).first()).toContainText('Last visit');
  const linesOfDates = (row) => {
    const texts = document.createTreeWalker(row, NodeFilter.SHOW_TEXT);
    const lines = [];
    while (texts.nextNode()) {
      for (const { index } of texts.currentNode.data.matchAll(/\d{4}-\d\d-\d\d/g)) {
        const range = new Range();
        range.setStart(texts.currentNode, index);
        range.setEnd(texts.currentNode, index + 10);
        lines.push(new Set([...range.getClientRects()].filter(({ width }) => width > 0).map(({ top }) => top)).size);
      }
    }
    return lines;
  };
  for (let width = 320; width <= 480; width += 20) {
    await page.setViewportSize({ width, height: 700 });
    await expect.poll(() => clients(phone).first().evaluate(linesOfDates)).toEqual([1, 1, 1]);
  }
});

test('search: the index of initials narrows Clients to a letter', async ({ phone }) => {
  await phone.signIn(minji, chunhyang, client('심청'), client('홍길동'));
  await expect(phone.page.getByRole('radiogroup', { name: 'First letter' })).toHaveText('Allㄱㅅㅎ');
  await phone.choose('ㅅ');
  await expect(clients(phone)).toHaveText([/성춘향/, /심청/]);
  await phone.choose('All');
  await expect(clients(phone)).toHaveCount(4);
});

test('search: a picker focuses its field, and starts with the latest clients', async ({ phone }) => {
  await phone.signIn(minji, chunhyang, session(minji, '', '', visitOn('2025-01-01')), session(chunhyang, '', ''));
  await phone.open('/compare');
  await phone.row(/Choose a client/);
  await expect(phone.drawer.getByRole('textbox')).toBeFocused();
  await expect(phone.drawer.getByTestId('client')).toHaveText([/성춘향/, /김민지/]);
});

test('search: a visit dated in the future is planned, and the last visit once its time has come', async ({
  phone,
  page,
}) => {
  await page.clock.install();
  const soon = new Date(Date.now() + 30 * 60_000).toISOString();
  await phone.signIn(
    [minji, session(minji, '', '', visitOn('2025-01-01')), session(minji, '예약', '', { at: soon })],
    [chunhyang, session(chunhyang, '', '')],
  );
  await phone.choose('Recently consulted');
  await expect.poll(() => fromTheTop(clients(phone))).toMatch(/성춘향.*김민지.*Last visit 2025-01-01 · Planned 20/);
  await page.clock.fastForward('31:00');
  await expect.poll(() => fromTheTop(clients(phone))).toMatch(/김민지.*Last visit (?!2025-01-01).*성춘향/);
  await expect(phone.screen).not.toContainText('Planned');
});

test('search: the chosen sort chip is in view after a relaunch on a narrow phone', async ({ phone, page }) => {
  await page.setViewportSize({ width: 320, height: 568 });
  await phone.signIn(minji);
  await phone.choose('Created');
  const chosen = page.getByRole('radio', { name: 'Created', checked: true });
  await chosen.waitFor();
  await phone.open();
  await expect(chosen).toBeInViewport({ ratio: 1 });
});

test('search: an empty list offers Import, but only once the first fetch has ended', async ({ phone, page }) => {
  await page.route(/\/sync\/pull/, (route) => route.abort());
  await phone.signIn();
  await expect(phone.button('Retry')).toBeVisible();
  await expect(phone.screen).not.toContainText('No clients yet');
  await page.unroute(/\/sync\/pull/);
  await phone.tap('Retry');
  await phone.row(/Import/);
  await expect(page).toHaveURL(/\/import$/);
});

test('search: a covered list keeps its place, draws no more rows, and catches up on return', async ({
  phone,
  page,
}) => {
  const many = Array.from({ length: 200 }, (_, index) => client(`손님${100 + index}`));
  const visits = many.map((_, day) =>
    session(many[0], `${day}번째`, '이사', { at: new Date(Date.UTC(2020, 0, day + 1)).toISOString() }),
  );
  await phone.signIn(many, visits);

  async function openFromMiddle(testId, meanwhile) {
    await phone.screen.getByTestId(testId).first().waitFor();
    await page.mouse.move(150, 500);
    await page.mouse.wheel(0, 1500);
    const underThumb = () =>
      page.evaluate((id) => {
        const row = document.elementFromPoint(150, 500).closest(`[data-testid=${id}]`);
        return row && `${row.textContent.match(/손님\d{3}(?! · )|\d+번째/)} ${row.getBoundingClientRect().top}`;
      }, testId);
    await page.waitForTimeout(500);
    const [before, drawn] = [await underThumb(), await page.getByTestId(testId).count()];
    expect(before).toMatch(/손님1[12]\d|1[78]\d번째/);
    await page.mouse.click(150, 500);
    await meanwhile();
    await page.waitForTimeout(500);
    expect(await page.getByTestId(testId).count()).toBeLessThanOrEqual(drawn + 3);
    await phone.tap('Back');
    await expect.poll(underThumb).toBe(before);
  }
  const editorOpens = () => phone.field('Note').waitFor();

  await phone.choose('Recently consulted');
  await expect(clients(phone).first()).toContainText('Last visit');
  await phone.openClient('손님100');
  await phone.tab(/Sessions/);
  await openFromMiddle('session', editorOpens);
  await phone.writeSession('새 상담', '다녀감');
  await expect(page.getByTestId('client').filter({ hasText: '손님100' })).toContainText('Last visit 2020');
  await phone.tap('Back');
  await expect(clients(phone).filter({ hasText: '손님100' })).toContainText(`Last visit ${daysFromNow(0)}`);

  await phone.choose('Name');
  await expect(phone.screen).not.toContainText('No visit yet');
  await openFromMiddle('client', () => phone.button('New session').waitFor());
  await phone.tab('Search');
  await search(phone, '이사');
  await openFromMiddle('session', editorOpens);
});

test('search: the keyboard reaches nothing on a covered screen or another tab', async ({ phone, page }) => {
  await phone.signIn(chunhyang);
  async function expectOnlyTheFront() {
    const reached = new Set();
    for (let press = 0; press < 30; press++) {
      await page.keyboard.press('Tab');
      reached.add(
        await page.evaluate(() => (document.activeElement.closest('[aria-hidden=true]') ? 'covered' : 'front')),
      );
    }
    expect([...reached]).toEqual(['front']);
  }
  await phone.tab('Search');
  await phone.field('Search').fill('춘향');
  await expectOnlyTheFront();
  await clients(phone).click();
  await phone.button('New session').waitFor();
  await expectOnlyTheFront();
});

test('search: the first rows of a launch never blink, and a tap that begins on one opens it', async ({
  phone,
  page,
}) => {
  await phone.signIn(Array.from({ length: 40 }, (_, index) => client(`손님${100 + index}`)));
  const rowsInPage = () => page.getByTestId('client').count();

  await page.addInitScript(() => {
    const shown = () => document.querySelector('[data-testid=client]')?.checkVisibility({ opacityProperty: true });
    (function watch() {
      window.shownByFrame = (window.shownByFrame ?? '') + (shown() ? 'y' : 'n');
      requestAnimationFrame(watch);
    })();
  });
  await phone.open();
  await expect.poll(rowsInPage).toBeGreaterThan(9);
  expect(await page.evaluate('shownByFrame')).toMatch(/^n+y+$/);

  // The finger comes down as soon as there is a row, and lifts a slow tap later on whatever it came down on.
  await page.addInitScript(() => {
    new MutationObserver((_, observer) => {
      const row = document.querySelector('[data-testid=client]');
      if (!row) return;
      observer.disconnect();
      row.dispatchEvent(new PointerEvent('pointerdown', { bubbles: true }));
      setTimeout(() => row.click(), 450);
    }).observe(document, { childList: true, subtree: true });
  });
  await phone.open();
  await phone.button('New session').waitFor();
  await phone.tap('Back');
  await expect.poll(rowsInPage).toBeGreaterThan(9);
  await expect(clients(phone).filter({ hasText: '손님100' })).toBeInViewport();
});
