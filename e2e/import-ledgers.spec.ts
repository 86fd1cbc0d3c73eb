import { chooseFile, csv, openImport, sampleFile } from './support/spreadsheets';
import { expect, test } from './support/test';

const HEADER = '이름,성별,양/음,생년월일';
const summary = (phone) => phone.screen.getByTestId('import-summary');
const samples = (phone) => phone.screen.getByTestId('sample');

test.beforeEach(async ({ phone }) => {
  await phone.signIn();
  await openImport(phone);
});

test('ledger: the preview says which worksheets it read and which it left', async ({ phone }) => {
  await chooseFile(phone, sampleFile('ledgers/clients-and-visits.xlsx'));
  await expect(summary(phone)).toContainText('8 clients · 13 sessions');
  await expect(phone.screen).toContainText('Worksheets read (2): 고객, 상담기록');
  await phone.tap('Choose worksheets');
  await phone.drawer.getByRole('switch', { name: /상담기록/ }).click();
  await phone.tap('Close');
  await expect(phone.screen).toContainText('Worksheets left (1): 상담기록');
  await expect(summary(phone)).toContainText('8 clients · 0 sessions');
});

test('ledger: a time beside the visit date is asked about, and doubtful dates are counted', async ({ phone }) => {
  await chooseFile(phone, csv(`${HEADER},상담일,시간`, '성춘향,여,양,1987-07-15,2018년 봄,10:00'));
  await expect(phone.button('No row can be imported yet')).toBeDisabled();
  await phone.choose('Birth time');
  await expect(summary(phone)).toContainText('Visit dates that name no day: 1');
  await phone.tap('Import 1 client');
  await phone.tap('Go to Clients');
  await phone.openClient('성춘향');
  await phone.expectPillars('chart', '丁卯 丁未 乙丑 庚辰');
});

test('ledger: one name of a birthplace can be two places', async ({ phone }) => {
  await chooseFile(phone, csv(`${HEADER},출생지`, '가,여,양,870715,광주', '나,여,양,870716,광주'));
  await phone.row(/광주 · 2 rows/);
  await phone.tap('Correct one by one');
  await phone.drawer.getByRole('radio').first().click();
  await expect(summary(phone)).toContainText('1 client ·');
  await expect(phone.screen).toContainText('Row 3 · 나');
});

test('ledger: a correction imports the calendar that its switch shows', async ({ phone }) => {
  await chooseFile(phone, csv(HEADER, '성춘향,여,양,음 1987.6.20'));
  await phone.row(/Row 2/);
  await expect(phone.drawer.getByRole('radio', { name: 'Lunar', exact: true })).toBeChecked();
  await phone.choose('Solar');
  await expect(phone.field('생년월일')).toHaveValue('1987.6.20');
  await phone.tap('Correct');
  await expect(samples(phone)).toContainText('Solar 1987-06-20');
});
