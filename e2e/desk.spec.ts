import { client, session } from './support/records';
import { samplePractice } from './support/sample-practice';
import { openImport } from './support/spreadsheets';
import { expect, test } from './support/test';
import { typeKeys } from './support/typing';

const UPRIGHT = { width: 820, height: 1180 };
const TURNED = { width: 1180, height: 820 };
const DESK = { width: 1440, height: 900 };

const row = (page, name) => page.getByTestId('client').filter({ hasText: name, visible: true });
const hero = (phone) => phone.screen.getByTestId('hero');

/** Leaves a syllable half composed at the caret. */
async function compose(page, text) {
  const inputMethod = await page.context().newCDPSession(page);
  await inputMethod.send('Input.imeSetComposition', { text, selectionStart: 1, selectionEnd: 1 });
}

for (const viewport of [UPRIGHT, TURNED, DESK]) {
  test(`desk: at ${viewport.width} the months stand beside the chart, and a client is shown nobody else`, async ({
    phone,
    page,
  }) => {
    await page.setViewportSize(viewport);
    await phone.signIn(samplePractice());
    await phone.openClient('성춘향');
    const [chart, months] = await Promise.all(['chart', 'months'].map((id) => page.getByTestId(id).boundingBox()));
    expect(months.x).toBeGreaterThan(chart.x + chart.width);
    await expect(row(page, '이몽룡')).toHaveCount(viewport === UPRIGHT ? 0 : 1);
    expect(await page.title()).toBe('Saju Log');

    for (const [button, stays] of [
      ['Export PDF', false],
      ['Show to client', true],
    ]) {
      await phone.tap(button);
      await expect(page.getByRole('navigation')).toHaveCount(0);
      await expect(page.getByText(/이몽룡|홍길동|심청/).filter({ visible: true })).toHaveCount(0);
      if (!stays) await page.frameLocator('iframe').getByText('성춘향').first().click();
      for (const key of ['Control+k', 'Alt+a', 'Escape']) await page.keyboard.press(key);
      await expect(stays ? page.getByTestId('shown-chart') : hero(phone)).toBeVisible();
    }
    await expect(page).toHaveURL(/\/show\//);
  });
}

test.describe(() => {
  test.use({ viewport: DESK, locale: 'ko' });

  test('desk: at 1440 the chart, all ten cycles and years, and twelve months need no scrolling', async ({
    phone,
    page,
  }) => {
    await page.clock.setFixedTime('2027-01-06T03:00:00Z');
    await phone.signIn([client('성춘향')]);
    await phone.openClient('성춘향');
    for (const [id, count] of Object.entries({ cycles: 10, years: 10, months: 12 })) {
      const cells = page.getByTestId(id).getByRole('button');
      await expect(cells).toHaveCount(count);
      for (const cell of [cells.first(), cells.last()]) await expect(cell).toBeInViewport({ ratio: 0.99 });
    }
    for (const id of ['chart', 'luck-relations', 'relations'])
      await expect(page.getByTestId(id)).toBeInViewport({ ratio: 0.99 });
  });
});

test.describe(() => {
  test.use({ viewport: DESK });

  test('desk: another client replaces this one with her notes closed, and the list keeps its place', async ({
    phone,
    page,
  }) => {
    const clients = Array.from({ length: 25 }, (_, index) => client(`김${10 + index}`));
    await phone.signIn(clients, [session(clients[23], '이사', '비밀 하나'), session(clients[24], '이직', '비밀 둘')]);
    await row(page, '김10').hover();
    await page.mouse.wheel(0, 5000);
    await expect(row(page, '김34')).toBeInViewport({ ratio: 1 });
    await row(page, '김33').click();
    const place = await row(page, '김34').boundingBox();
    await phone.tab('Sessions');
    await expect(phone.screen).toContainText('비밀 하나');

    await row(page, '김34').click();
    await expect(hero(phone)).toContainText('김34');
    await expect(page).toHaveURL(new RegExp(clients[24].record.id));
    await expect(page.getByText('비밀')).toHaveCount(0);
    await phone.writeSession('건강', '검진');
    expect((await row(page, '김34').boundingBox()).y).toBe(place.y);
    await page.keyboard.press('Escape');
    await expect(page.getByText('Choose a client').filter({ visible: true })).toHaveCount(1);
  });

  test('desk: the import takes a dropped file, and another in its place', async ({ phone, page }) => {
    async function drop(...rows) {
      const dataTransfer = await page.evaluateHandle(
        (text) => {
          const transfer = new DataTransfer();
          transfer.items.add(new File([text], 'clients.csv'));
          return transfer;
        },
        ['이름,성별,양력 생년월일', ...rows].join('\n'),
      );
      await phone.screen.dispatchEvent('drop', { dataTransfer });
    }
    await phone.signIn();
    await openImport(phone);
    await phone.button('Choose a file').waitFor();
    await drop('향단,여,1990-03-15');
    await phone.button('Import 1 client').waitFor();
    await drop('방자,남,1988-04-20', '월매,여,1960-05-25');
    await phone.tap('Import 2 clients');
    await phone.tap('Go to Clients');
    await expect(phone.screen.getByTestId('client')).toHaveText([/방자/, /월매/]);
  });

  test('desk: a keyboard alone finds a client, writes her session and adds a chart', async ({ phone, page }) => {
    const { keyboard } = page;
    const tabTo = async (locator) => {
      await locator.waitFor();
      for (let count = 0; count < 80 && !(await locator.evaluate((it) => it.matches(':focus'))); count++)
        await keyboard.press('Tab');
      await expect(locator).toBeFocused();
    };
    await phone.signIn(samplePractice());
    await keyboard.press('Control+k');
    await expect(phone.field('Search')).toBeFocused();
    await typeKeys(page, '이몽룡');
    await expect(page.getByTestId('client').filter({ visible: true })).toHaveText([/이몽룡/]);
    await keyboard.press('ArrowDown');
    await expect(row(page, '이몽룡')).not.toHaveCSS('outline-style', 'none');
    await keyboard.press('Enter');
    await expect(hero(phone)).toContainText('이몽룡');

    await keyboard.press('Control+Enter');
    await tabTo(phone.field('Note'));
    await typeKeys(page, '승진 ');
    await compose(page, '운');
    for (const key of ['Escape', 'Control+k']) await keyboard.press(key);
    await keyboard.insertText('운');
    await expect(phone.field('Note')).toHaveValue('승진 운');
    await keyboard.press('Control+s');
    await expect(page.getByText('Session saved')).toBeVisible();
    await typeKeys(page, '세');
    await keyboard.press('Control+Enter');
    await tabTo(page.getByRole('tab', { name: 'Sessions 1' }));
    await keyboard.press('Enter');
    await expect(phone.screen).toContainText('승진 운세');

    await keyboard.press('Alt+a');
    await tabTo(phone.field('Name'));
    await typeKeys(page, '향단');
    // The Esc that brings up the question does not answer it too.
    await keyboard.press('Escape');
    await expect(phone.drawer.getByRole('button', { name: 'Close' })).toBeFocused();
    await keyboard.press('Escape');
    await expect(phone.drawer).toBeHidden();
    await tabTo(page.getByRole('radio', { name: 'Female' }));
    await keyboard.press('Space');
    await tabTo(phone.field('Birth date'));
    await typeKeys(page, '19870715');
    await tabTo(phone.field('Birth time'));
    await typeKeys(page, '1000');
    await keyboard.press('Control+Enter');
    await expect(hero(phone)).toContainText('향단');
    // Not the results, which were asked for somebody else.
    await expect(page.getByRole('complementary')).toContainText('홍길동');
    await phone.tab('More');
    await expect(page.getByTestId('shortcuts')).toContainText('Ctrl K');
  });

  test('desk: the keys lead from the rail into the list, and from a note into Search', async ({ phone, page }) => {
    const { keyboard } = page;
    await phone.signIn([client('성춘향'), client('이몽룡')]);
    await phone.tab('Clients');
    for (const key of ['ArrowDown', 'Enter']) await keyboard.press(key);
    await expect(hero(phone)).toContainText('성춘향');
    await keyboard.press('Control+k');
    await typeKeys(page, '없는이');
    await expect(phone.screen).toContainText('Nothing matches');
    await keyboard.press('Enter');
    await typeKeys(page, '\b\b\b몽룡');
    await row(page, '이몽룡').click();
    await phone.tap('New session');
    await phone.type('Note', '승진');
    await keyboard.press('Control+k');
    await expect(phone.field('Search')).toBeFocused();
    await typeKeys(page, '승진');
    await expect(phone.screen).toContainText('Sessions 1');
  });

  test('desk: an unfinished note is offered beside a chart without its words', async ({ phone, page }) => {
    await phone.signIn([client('성춘향'), client('이몽룡')]);
    await row(page, '성춘향').click();
    await phone.tap('New session');
    await phone.type('Topic', '비밀 하나');
    await phone.type('Note', '비밀 둘');
    await phone.open();
    await row(page, '이몽룡').click();
    await expect(hero(phone)).toContainText('이몽룡');
    await expect(phone.button('Continue')).toBeVisible();
    await expect(page.getByText('비밀')).toHaveCount(0);
    await phone.tap('Continue');
    await expect(phone.field('Note')).toHaveValue('비밀 둘');
  });
});

test('desk: the sheet’s preview shows a ring while it has the focus', async ({ phone, page }) => {
  await page.setViewportSize(DESK);
  await phone.signIn([client('성춘향')]);
  await phone.openClient('성춘향');
  await phone.tap('Export PDF');
  const frame = page.locator('iframe');
  await frame.contentFrame().getByText('성춘향').first().waitFor();
  await expect(async () => {
    await page.keyboard.press('Tab');
    expect(await frame.evaluate((element) => element === document.activeElement)).toBe(true);
  }).toPass({ intervals: [20] });
  await expect(frame).toHaveCSS('outline-style', 'solid');
  await page.keyboard.press('Shift+Tab');
  await expect(frame).toHaveCSS('outline-style', 'none');
});

test('desk: Search keeps its text, focus and caret when the window gains or loses its rail', async ({
  phone,
  page,
}) => {
  await phone.signIn(samplePractice());
  await phone.tab('Search');
  await expect(phone.field('Search')).toBeFocused();
  await typeKeys(page, '()');
  await page.keyboard.press('ArrowLeft');
  for (const [syllable, width, lists] of [
    ['춘', 1180, 1],
    ['향', 390, 0],
  ]) {
    await compose(page, syllable);
    await page.setViewportSize({ width, height: 820 });
    await expect(page.getByRole('complementary')).toHaveCount(lists);
    await expect(phone.field('Search')).toBeFocused();
  }
  await typeKeys(page, '전');
  await expect(phone.field('Search')).toHaveValue('(춘향전)');
});

test('desk: turning the tablet keeps a half-composed syllable and the caret', async ({ phone, page }) => {
  async function turnWhileTyping(field, viewport) {
    await field.focus();
    await typeKeys(page, '성향');
    await page.keyboard.press('ArrowLeft');
    await compose(page, '추');
    const before = await field.boundingBox();
    await page.setViewportSize(viewport);
    await expect.poll(() => field.boundingBox()).not.toEqual(before);
    await compose(page, '춘');
    await page.keyboard.insertText('춘');
    await expect(field).toHaveValue('성춘향');
  }
  await page.setViewportSize(UPRIGHT);
  await phone.signIn(samplePractice());
  await phone.tab('Search');
  await turnWhileTyping(phone.field('Search'), TURNED);
  await phone.openSessions('성춘향');
  await turnWhileTyping(phone.screen.getByRole('textbox'), { width: 390, height: 844 });
  await phone.tap('New session');
  await turnWhileTyping(phone.field('Note'), UPRIGHT);
});
