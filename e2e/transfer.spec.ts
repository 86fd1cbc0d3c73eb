import { readFileSync } from 'node:fs';
import { client, group, session } from './support/records';
import { chooseFile, csv, openImport, sampleFile } from './support/spreadsheets';
import { expect, test } from './support/test';

const HEADER = '이름,성별,양/음,생년월일,시간';
const summary = (phone) => phone.screen.getByTestId('import-summary');
const rows = (phone) => phone.screen.getByTestId('client');
const crowd = (count) =>
  csv(
    `${HEADER},상담일,상담내용`,
    ...Array.from({ length: count }, (_, at) => `손님${at},여,양,870715,1000,2026-03-02,메모${at}`),
  );

async function importFile(phone, file, action) {
  await openImport(phone);
  await chooseFile(phone, file);
  await phone.tap(action);
  await phone.tap('Go to Clients');
}

async function signInAsPro(phone) {
  const account = await phone.signIn();
  await account.call('PATCH', '/account', { plan: 'pro' });
  await phone.syncNow();
}

async function download(phone, button) {
  const [file] = await Promise.all([phone.page.waitForEvent('download'), phone.tap(button)]);
  return {
    name: file.suggestedFilename(),
    mimeType: 'application/octet-stream',
    buffer: readFileSync(await file.path()),
  };
}

test('import: a workbook is previewed, imported offline from the empty list, and adds nothing the second time', async ({
  phone,
  page,
}) => {
  const scripts = [];
  page.on('request', (request) => request.url().endsWith('.js') && scripts.push(request.url()));
  await phone.signIn();
  await expect(phone.screen).toContainText('No clients yet');
  await phone.goOffline();
  const libraries = () => scripts.filter((url) => url.includes('with-libraries'));
  expect(libraries()).toEqual([]);

  await phone.tap('Import a spreadsheet');
  await chooseFile(phone, sampleFile('visits.xlsx'));
  await expect(summary(phone)).toContainText('24 clients · 48 sessions');
  expect(libraries()).toHaveLength(1);
  await expect(phone.screen.getByTestId('sample').first()).toContainText('Solar 1984-02-14 19:40');
  await phone.tap('Import 24 clients');
  await phone.tap('Go to Clients');
  await expect(phone.screen).toContainText('24 / 30');

  await openImport(phone);
  await chooseFile(phone, sampleFile('visits.xlsx'));
  await expect(summary(phone)).toContainText('0 clients · 0 sessions');
  await expect(phone.button('Nothing new to import')).toBeDisabled();
});

test('import: columns can be changed, and the calendar is asked for', async ({ phone }) => {
  await phone.signIn();
  await openImport(phone);
  await chooseFile(phone, csv('이름,별명,성별,생년월일,시간', '성춘향,향이,여,1987-06-20,10:00'));
  await expect(phone.button('No row can be imported yet')).toBeDisabled();
  await phone.choose('Lunar');
  await phone.tap('별명: Standing note');
  await phone.choose('Name');
  await expect(phone.button('이름: Standing note')).toBeVisible();
  await expect(phone.screen.getByTestId('sample')).toContainText(/향이.*1987-07-15 10:00.*丁卯 丁未 乙丑 庚辰/);
  await phone.tap('Import 1 client');
  await phone.tap('Go to Clients');
  await phone.openClient('향이');
  await phone.expectPillars('chart', '丁卯 丁未 乙丑 庚辰');
  await phone.tab('Sessions');
  await expect(phone.screen).toContainText('이름: 성춘향');
});

test('import: problem rows are corrected in place, settled together, or left out and saved', async ({ phone }) => {
  await phone.signIn();
  await openImport(phone);
  const lines = [
    '가,여,양,870715,자시,',
    '나,남,양,900505,자시,',
    '심청,,음,2025-05-30,,',
    '다,여,양,870716,,아틀란티스',
    '라,여,양,870717,,아틀란티스',
    ',여,양,750321,,',
  ];
  await chooseFile(phone, csv(`${HEADER},출생지`, ...lines));
  await expect(phone.screen).toContainText('Rows to check: 6');

  await phone.row(/子 hour · 2 rows/);
  await phone.choose('End of that day (23–24)');
  await expect(phone.screen).toContainText('Rows to check: 4');
  await phone.row(/아틀란티스 · 2 rows/);
  // iOS cannot present a drawer while another is leaving, so this one must stay.
  const drawer = await phone.drawer.elementHandle();
  await phone.tap('Choose one birthplace for all');
  await phone.field('Search').waitFor();
  expect(await drawer.evaluate(({ isConnected }) => isConnected)).toBe(true);
  await phone.drawer.getByRole('textbox').or(phone.drawer.getByRole('searchbox')).fill('Busan');
  await phone.choose(/^Busan/);
  await expect(phone.screen).toContainText('Rows to check: 2');
  await phone.row(/Row 4 · 심청/);
  await phone.choose('Female');
  await phone.tap('Correct');
  await expect(phone.drawer).toContainText('29 days');
  await phone.field('생년월일').fill('2025-05-29');
  await phone.tap('Close');
  await expect(phone.button('Discard')).toBeVisible();
  await phone.tap('Correct');
  await expect(summary(phone)).toContainText('5 clients');
  await expect(phone.screen).toContainText('1 row will be left out');

  await phone.tap('Back');
  await expect(phone.drawer).toContainText('Leave without importing?');
  await phone.tap('Cancel');
  await phone.tap('Import 5 clients');
  await expect(phone.screen).toContainText('Left out: 1 row');
  const leftOut = await download(phone, 'Save these rows as a file');
  await chooseFile(phone, leftOut, 'Choose another file');
  await phone.row(/Row 2/);
  await expect(phone.field('생년월일')).toHaveValue('750321');
});

test('import: rows with one cause can be corrected person by person', async ({ phone }) => {
  await phone.signIn();
  await openImport(phone);
  await chooseFile(phone, csv('이름,성별,생년월일', '가,?,1987-06-20', '나,?,1987-06-20', '다,여,(양)1987-06-20'));
  await phone.row(/\? · 2 rows/);
  await phone.tap('Correct one by one');
  await phone.choose('Male');
  await phone.tap('Correct');
  await phone.row(/Solar or lunar · 1 row/);
  await phone.choose('Correct one by one');
  await phone.row(/Row 2 · 가/);
  await phone.drawer.getByRole('radio', { name: 'Lunar', exact: true }).click();
  await phone.tap('Correct');
  await expect(phone.screen.getByTestId('sample').first()).toContainText('Male · Solar 1987-07-15');
  await expect(phone.screen.getByTestId('import-problems')).toContainText('Row 3 · 나');
});

test('import: the school that matches their day pillars is offered for new clients alone', async ({ phone }) => {
  await phone.signIn(client('기존', '1968-11-05', '23:20', { gender: 'F' }));
  await openImport(phone);
  await chooseFile(
    phone,
    csv(
      `${HEADER},일주`,
      '기존,여,양,1968-11-05,23:20,己卯',
      '신규,여,양,1968-11-05,23:20,기묘',
      '성춘향,여,양,870715,1000,乙丑',
    ),
  );
  await expect(phone.screen).toContainText('differs from ours for 2 of 3 clients');
  await expect(phone.screen.getByTestId('sample').first()).toContainText('庚辰 丙子');
  await phone.toggle('Use it for the new clients');
  await expect(phone.screen.getByTestId('sample').first()).toContainText('己卯 乙亥');
  await phone.tap('Import 2 clients');
  await phone.tap('Go to Clients');
  await expect(rows(phone).filter({ hasText: '신규' })).toContainText(/己.*卯/);
  await expect(rows(phone).filter({ hasText: '기존' })).toContainText(/庚.*辰/);
});

test('import: two devices that import one file offline end with one copy', async ({ phone, other }) => {
  await phone.signIn();
  await other.signIn();
  for (const device of [phone, other]) {
    await expect(device.screen).toContainText('No clients yet');
    await device.goOffline();
    await importFile(device, crowd(3), 'Import 3 clients');
  }
  for (const device of [phone, other]) await device.reconnect();
  for (const device of [phone, other, phone]) await device.syncNow();
  for (const device of [phone, other]) await expect(rows(device)).toHaveCount(3);
});

test('import: the free limit is told before the start, and subscribing lets it go on', async ({ phone }) => {
  await phone.signIn(client('성춘향'));
  await openImport(phone);
  await chooseFile(phone, crowd(30));
  await expect(phone.screen).toContainText('The free plan holds 30 clients, and this would make 31.');
  await phone.tap('Subscribe to import');
  await phone.row(/^Subscribe/);
  await phone.tap('Import 30 clients');
  await expect(phone.screen.getByTestId('last-import')).toContainText('30 clients · 30 sessions');
});

test('import: cancelled or killed half way, it leaves nothing', async ({ phone }) => {
  test.slow();
  await signInAsPro(phone);
  await openImport(phone);
  await chooseFile(phone, crowd(10_000));
  async function halfWay() {
    await phone.tap('Import 10,000 clients');
    const bar = phone.page.getByRole('progressbar', { name: 'Importing' });
    await expect(bar).toHaveAttribute('aria-valuenow', /^[1-6]\d$/, { timeout: 60_000 });
  }
  await halfWay();
  await phone.tap('Cancel');
  await expect(phone.screen).toContainText('Cancelled. Nothing was changed.');
  await halfWay();
  await phone.killAndRelaunch();
  await expect(phone.screen).toContainText('No clients yet');
});

test('import: Undo is on offer after a restart, and moves only what was added to the bin', async ({ phone }) => {
  const known = client('성춘향', '1987-07-15', '10:00', { gender: 'F' });
  await phone.signIn(known, session(known, '이사', '직접 쓴 메모'));
  const file = csv(
    `${HEADER},상담일,상담내용`,
    '성춘향,여,양,870715,1000,2020-03-02,가져온 메모',
    '이몽룡,남,양,900505,,2020-03-02,첫 상담',
  );
  await importFile(phone, file, 'Import 1 client');
  await expect(rows(phone)).toHaveCount(2);

  await phone.killAndRelaunch();
  await openImport(phone);
  await phone.tap('Undo import');
  await phone.drawer.getByRole('button', { name: 'Undo import' }).click();
  await expect(phone.screen).toContainText('now in the bin');
  await phone.open('/bin');
  await expect(phone.screen).toContainText('이몽룡');
  await expect(phone.screen.getByRole('button', { name: /Restore/ })).toHaveCount(2);
  await phone.open();
  await expect(rows(phone)).toHaveCount(1);
  await phone.openSessions('성춘향');
  await expect(phone.screen).toContainText('이사');
});

test('import: a file that cannot be read is refused by its cause', async ({ phone }) => {
  await phone.signIn();
  await openImport(phone);
  await chooseFile(phone, { ...csv('%PDF-1.7'), name: 'clients.xlsx' });
  await expect(phone.screen.getByRole('alert')).toContainText('not an Excel or CSV file');
  await chooseFile(phone, csv('가,여,870715\n'.repeat(500_001)));
  await expect(phone.screen.getByRole('alert')).toContainText('over 500,000 rows', { timeout: 30_000 });
});

test('export: after a word on private notes, the free plan gets a workbook that fills an empty account', async ({
  phone,
  other,
}) => {
  const [mother, child] = [
    client('=1+1', '1987-07-15', '10:00', { phone: '010-0000-1234' }),
    client('심청', '2015-03-02'),
  ];
  await phone.signIn(mother, child, session(mother, '이사', '+82 나만 보는 메모'), group('가족', [mother, child]));
  await phone.tab('More');
  await phone.row(/Export to a spreadsheet/);
  await expect(phone.drawer).toContainText('private notes');
  const file = await download(phone, 'Export');
  expect(file.name).toMatch(/^Saju Log_\d{4}-\d\d-\d\d\.xlsx$/);

  other.email = `new-${phone.email}`;
  await other.signIn();
  await openImport(other);
  await chooseFile(other, file);
  await expect(summary(other)).toContainText('2 clients · 1 session · 1 group');
  await other.tap('Import 2 clients');
  await chooseFile(other, file, 'Choose another file');
  await expect(other.button('Nothing new to import')).toBeDisabled();
  await other.open();
  await other.openClient('=1+1');
  await other.expectPillars('chart', '丁卯 丁未 乙丑 庚辰');
  await other.tab(/Sessions/);
  await expect(other.screen).toContainText('+82 나만 보는 메모');
});
