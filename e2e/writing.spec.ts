import { client, group, phrase, session } from './support/records';
import { shown } from './support/sheet';
import { expect, test } from './support/test';
import { typeKeys } from './support/typing';

const chunhyang = client('성춘향');
const son = client('이몽룡', '1990-05-05', '12:00', { gender: 'M' });
const family = () => [chunhyang, son, ...group('가족', [chunhyang, son], 'child')];
const FOR_CLIENT = 'Text for the client';

const sessions = (phone) => phone.screen.getByTestId('session');
const strip = (phone) => phone.screen.getByTestId('chart-strip');
const chartYear = (phone) => phone.screen.getByTestId('column-annual').first();

test.beforeEach(({ page }) => page.clock.setSystemTime('2027-01-06T14:00:00+09:00'));

async function openChunhyang(phone, ...records) {
  await phone.signIn(family(), ...records);
  await phone.openClient('성춘향');
}

async function lookAtYear(phone, year) {
  await strip(phone).click();
  const cell = phone.drawer.getByTestId('years').getByText(year);
  await cell.waitFor();
  // While the drawer rises, Playwright would try the row at the top edge, which the pinned chart then covers.
  await phone.page.waitForFunction(() => document.getAnimations().length === 0);
  await cell.click();
  await phone.tap('Close');
}

test('reading: a session keeps its year, for a relative’s chart too, and a look back does not change it', async ({
  phone,
}) => {
  await openChunhyang(phone);
  await phone.tap('Next year');
  await phone.tap('New session');
  await phone.type('Note', '신년');
  await phone.choose('이몽룡');
  await phone.expectPillars('chart-strip', '庚午 庚辰 庚午 壬午');
  await expect(chartYear(phone)).toContainText('2027');
  await phone.tap('Save');
  await phone.button('New session').waitFor();
  await phone.open();
  await phone.openSessions('성춘향');
  await expect(sessions(phone)).toContainText('For 2027');
  await sessions(phone).click();
  await expect(chartYear(phone)).toContainText('2027');
  await lookAtYear(phone, '2025');
  await expect(phone.button('Read for 2025')).toBeVisible();
  await phone.tap('Save');
  await expect(sessions(phone)).toContainText('For 2027');
  await sessions(phone).click();
  await lookAtYear(phone, '2028');
  await phone.tap('Read for 2028');
  await phone.tap('Back');
  await expect(sessions(phone)).toContainText('For 2028');
});

test('reading: Back keeps a booking, which takes a corrected birth, and an old session takes it when told', async ({
  phone,
  page,
}) => {
  await openChunhyang(phone, session(chunhyang, '이직', '글'));
  await phone.tap('New session');
  await phone.row(/^Date and time/);
  await phone.type('Date', '0107');
  await phone.tap('Done');
  await phone.tap('Back');
  await phone.tap('Client actions');
  await phone.tap('Edit');
  await phone.type('Birth time', '1100');
  await phone.tap('Save');
  await phone.tab('Sessions 2');
  await expect(sessions(phone)).toHaveText([/Planned · 2027-01-07$/, /The chart has changed/]);
  await sessions(phone).last().click();
  await phone.tap('Today’s chart applies');
  await expect(phone.screen).not.toContainText('The chart has changed');
  await page.clock.setSystemTime('2027-01-09T14:00:00+09:00');
  await phone.open();
  await phone.openSessions('성춘향');
  await expect(sessions(phone)).toHaveText([/2027-01-07$/, /2026-09-12글$/]);
});

test('reading: the coming year opens every chart until 입춘, and an untouched session leaves nothing', async ({
  phone,
  page,
}) => {
  await phone.signIn(family());
  await phone.tab('More');
  await phone.toggle('Read for the coming year (2027)');
  await phone.tab('Clients');
  await phone.openClient('이몽룡');
  await expect(chartYear(phone)).toContainText('2027');
  await phone.tap('New session');
  await phone.tap('Insert twelve months');
  await expect(phone.field(FOR_CLIENT)).toHaveValue(/^Feb 壬寅/);
  await phone.tap('Undo insert');
  await phone.tap('Back');
  await phone.tap('Today');
  await expect(chartYear(phone)).toContainText('2026');
  await phone.tab('Sessions');
  await expect(phone.screen).toContainText('No sessions yet');
  await expect(phone.screen).not.toContainText('unfinished');
  await page.clock.setSystemTime('2027-02-04T12:00:00+09:00');
  await phone.open('/more');
  await expect(page.getByRole('switch', { name: 'Read for the coming year (2028)' })).not.toBeChecked();
});

test('reading: twelve months go in after a syllable being composed, and the strip follows the caret', async ({
  phone,
  page,
}) => {
  await openChunhyang(phone);
  await phone.tap('Next year');
  await phone.tap('New session');
  await phone.type(FOR_CLIENT, '[월별] 흐');
  const inputMethod = await page.context().newCDPSession(page);
  await inputMethod.send('Input.imeSetComposition', { text: '름', selectionStart: 0, selectionEnd: 1 });
  await phone.tap('Insert twelve months');
  await expect(phone.field(FOR_CLIENT)).toBeFocused();
  await expect(strip(phone).getByTestId('column-monthly')).toContainText(/壬.*寅/);
  await expect(strip(phone)).toContainText(/Direct Resource.*Rob Wealth.*丁壬/s);
  await typeKeys(page, '서류');
  await expect(phone.button('Undo insert')).toBeHidden();
  await page.keyboard.press('ArrowDown');
  await expect(strip(phone).getByTestId('column-monthly')).toContainText(/癸.*卯/);
  await page.keyboard.press('Control+Home');
  await expect(strip(phone).getByTestId('column-monthly')).toBeHidden();
  await phone.tap('Save');
  await phone.tab('Sessions');
  await sessions(phone).click();
  const lines = (await phone.field(FOR_CLIENT).inputValue()).split('\n');
  expect(lines.slice(0, 3)).toEqual(['[월별] 흐름', 'Feb 壬寅 (2/4~3/5): 서류', 'Mar 癸卯 (3/6~4/4): ']);
  expect(lines).toHaveLength(13);
});

test('reading: with an outline saved, an open client is six taps from a shared reading', async ({
  phone,
  page,
  context,
}) => {
  await context.addInitScript(() => {
    navigator.canShare = () => true;
    navigator.share = async ({ files }) => void (window.shared = files.map(({ type }) => type));
  });
  await openChunhyang(phone, phrase('신년 틀', '[총운]\n{name} 님께\n\n{twelve months}'));
  await page.evaluate(() => {
    window.taps = 0;
    addEventListener('pointerdown', () => window.taps++, true);
  });
  await phone.tap('New session');
  await phone.tap('Phrases');
  await phone.row(/신년 틀/);
  await expect(phone.field(FOR_CLIENT)).toBeFocused();
  await typeKeys(page, '서류 정리');
  await phone.tap('Send');
  await phone.choose('Picture');
  await expect(shown(phone)).toContainText(/총운.*성춘향 님께.*서류 정리/s);
  await phone.row(/^Share all/);
  await expect.poll(() => page.evaluate(() => window.shared)).toContain('image/png');
  expect(await page.evaluate(() => window.taps)).toBe(6);
});

test('phrases: a reading is saved without its client, and is another’s outline on another device', async ({
  phone,
  other,
}) => {
  const clientText = '[총운]\n성춘향 님, 춘향 님과 몽룡 씨\n2월 壬寅 (2/4~3/5): 이혼\n서류\n\n감사합니다';
  await openChunhyang(phone, session(chunhyang, '신년', '', { clientText }));
  await phone.tab('Sessions');
  await sessions(phone).click();
  await phone.tap('Phrases');
  await phone.tap('Save the whole text as a phrase');
  await expect(phone.field('Phrase text')).toHaveValue(
    '[총운]\n{name} 님, {name} 님과 몽룡 씨\n{twelve months}\n\n감사합니다',
  );
  await expect(phone.drawer).toContainText('It still names someone: 이몽룡');
  await typeKeys(phone.page, '87년생');
  await expect(phone.drawer).toContainText('birth date or phone number: 87년생');
  await phone.type('Phrase name', '신년 틀');
  await phone.type('Phrase text', '{name} 님의 ');
  await phone.tap('{year}');
  await typeKeys(phone.page, '년');
  await expect(phone.drawer).not.toContainText('It still names');
  await phone.tap('Close');
  await phone.tap('Cancel');
  await phone.tap('Save');
  await expect(phone.page.getByRole('dialog')).toBeHidden();
  await phone.open();
  await phone.syncNow();

  await other.page.clock.setSystemTime('2027-01-06T14:00:00+09:00');
  await other.signIn();
  await other.openClient('이몽룡');
  await other.tap('New session');
  await other.tap('Phrases');
  await other.row(/신년 틀/);
  await expect(other.field(FOR_CLIENT)).toHaveValue('이몽룡 님의 2026년');
  await expect(other.field('Note')).toHaveValue('');
});

test('phrases: one goes in at the caret and is taken back, a selection is saved, and More edits them', async ({
  phone,
  page,
}) => {
  await openChunhyang(phone, phrase('맺음', '건강하세요'), phrase('인사', '반갑습니다'));
  await phone.tap('New session');
  await expect(phone.field('Note')).toBeFocused();
  await typeKeys(page, '앞뒤');
  await page.keyboard.press('ArrowLeft');
  await phone.tap('Phrases');
  await phone.type('Find a phrase', '건강');
  await expect(phone.drawer).not.toContainText('인사');
  await phone.row(/맺음/);
  await expect(phone.field('Note')).toBeFocused();
  await typeKeys(page, '요');
  await expect(phone.field('Note')).toHaveValue('앞건강하세요요뒤');
  await phone.tap('Undo insert');
  await expect(phone.field('Note')).toHaveValue('앞요뒤');
  await page.keyboard.press('Shift+End');
  await phone.tap('Phrases');
  await phone.tap('Save the selection as a phrase');
  await phone.type('Phrase name', '가운데');
  await phone.tap('Save');
  await expect(page.getByRole('dialog')).toBeHidden();

  await phone.open('/more');
  await phone.tap('Phrases');
  await phone.row(/맺음/);
  await phone.type('Phrase text', '평안하세요');
  await phone.tap('Save');
  await phone.row(/인사/);
  await phone.tap('Delete');
  await phone.button('Cancel').waitFor();
  await phone.tap('Delete');
  await expect(page.getByRole('dialog')).toBeHidden();
  await phone.open('/phrases');
  await expect(phone.screen.getByRole('button', { name: /가운데|맺음|인사/ })).toHaveText([
    /가운데요뒤/,
    /맺음평안하세요/,
  ]);
});

test('together: a visit shows in the history of whom it names, and deleting says who loses it', async ({ phone }) => {
  await openChunhyang(phone, client('변학도'));
  await phone.tap('New session');
  await phone.type('Note', '아들 진학');
  await phone.tap('Add someone');
  await phone.tap('이몽룡');
  await phone.tap('Add someone');
  await phone.drawer.getByTestId('client').click();
  await phone.tap('Save');
  await phone.tap('Client actions');
  await phone.tap('Delete');
  await expect(phone.drawer).toContainText('The histories of 변학도, 이몽룡 lose');
  await phone.open();
  await phone.openClient('이몽룡');
  await phone.tab('Sessions 1');
  await expect(sessions(phone)).toHaveText([/From 성춘향’s visit아들 진학$/]);
  await phone.type('Search this client’s sessions', '진학');
  await expect(sessions(phone)).toHaveText([/From 성춘향’s visit아들 진학$/]);
  await sessions(phone).click();
  await expect(phone.screen.getByRole('heading').first()).toHaveText('성춘향');
  await phone.tap('Session actions');
  await phone.tap('Delete');
  await expect(phone.drawer).toContainText('The histories of 변학도, 이몽룡 lose');
  await phone.tap('Cancel');
  await phone.tap('Remove 이몽룡');
  await phone.tap('Back');
  await expect(phone.screen.getByRole('tab', { name: 'Sessions', exact: true })).toBeVisible();
  await expect(sessions(phone)).toHaveCount(0);
});
