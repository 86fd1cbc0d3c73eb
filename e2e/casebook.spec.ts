import { client, session } from './support/records';
import { expect, test } from './support/test';

// 丁卯 丁未 乙丑 庚辰, and 庚午 庚辰 庚午 壬午.
const chunhyang = client('성춘향');
const mongryong = client('이몽룡', '1990-05-05', '12:00');
const FILLER = '오래 나눈 이야기를 적어 둔다.\n'.repeat(120);

/** In any order, since a list reuses its rows. */
const expectHeadings = (phone, texts) =>
  expect
    .poll(async () => (await phone.screen.getByRole('heading', { level: 2 }).allTextContents()).sort())
    .toEqual(texts.sort());

const found = (phone, kind) => phone.screen.getByTestId(kind);

test('casebook: words for a chart combine with any word, and the screen says how each was read', async ({ phone }) => {
  const hearsay = session(mongryong, '궁합', '상대는 을목 미월, 이혼 경력');
  await phone.signIn(chunhyang, mongryong, session(chunhyang, '부부', '이혼을 고민'), hearsay);
  await phone.tab('Search');
  await phone.type('Search', '을목 미일\b월 이혼');
  await expect(found(phone, 'reading')).toHaveText(
    '을목 → Day master 乙 · 미월 → month branch 未 · 이혼 → name or word',
  );
  await expectHeadings(phone, ['Sessions 1', 'Mentioned in other sessions 1']);

  for (const word of ['축미충', '水0', '0715', '1987년 7월']) {
    await phone.type('Search', word);
    await expect(found(phone, 'client')).toHaveText([/성춘향/]);
  }
});

test('casebook: with nothing found, the near reading is one tap', async ({ phone }) => {
  await phone.signIn(mongryong, session(mongryong, '부부', '이혼을 고민'));
  await phone.tab('Search');
  await phone.type('Search', '경오 이혼');
  await phone.tap('Search for “경오일주 이혼”');
  await expect(phone.field('Search')).toHaveValue('경오일주 이혼');
  await expect(found(phone, 'session')).toContainText('이몽룡');
});

test('casebook: counts are whole, and a period alone is a search', async ({ phone }) => {
  const at = new Date(Date.now() - 86_400_000).toISOString();
  const visits = Array.from({ length: 95 }, (_, index) =>
    session(chunhyang, '창업', '', index < 3 ? { at } : { at: '2019-03-01T05:00:00.000Z' }),
  );
  await phone.signIn(chunhyang, mongryong, visits);
  await phone.tab('Search');
  await phone.row('Any time');
  await phone.choose('Past month');
  await expectHeadings(phone, ['Clients 1', 'Sessions 3']);
  await phone.row('Past month');
  await phone.choose('Any time');
  await phone.type('Search', '水0 창업');
  await expectHeadings(phone, ['Sessions 95']);
});

test('casebook: a hit in a standing note, or among earlier sessions, opens at the match', async ({ phone }) => {
  const her = client('월매', '1962-11-03', '06:20', { standingNote: `${FILLER}용신은 물${FILLER}` });
  await phone.signIn(her, session(her, '긴 상담', `${FILLER}분당으로 이사${FILLER}`));
  await phone.tab('Search');
  await phone.type('Search', '용신');
  await found(phone, 'standing-note').click();
  await expect(phone.field('Standing note')).toBeVisible();
  await expect(found(phone, 'match')).toBeInViewport();

  await phone.tap('Back');
  await phone.openClient('월매');
  await phone.tap('New session');
  await phone.tap('Earlier sessions');
  await phone.type('Search this client’s sessions', '분당');
  await phone.drawer.getByTestId('match').click();
  await expect(phone.button('All sessions')).toBeVisible();
  await expect(phone.drawer.getByTestId('match')).toBeInViewport();
});
