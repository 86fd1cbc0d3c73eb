import { chooseFile, csv, openImport } from './support/spreadsheets';
import { expect, test } from './support/test';

const list = (...rows) => csv('이름,성별,양력생일,태어난 시간,연락처,출생지', ...rows);
const part = (phone, name) => phone.screen.getByTestId(`import-${name}`);

async function importFirst(phone, file, action) {
  await phone.signIn();
  await openImport(phone);
  await chooseFile(phone, file);
  await phone.tap(action);
}

test('import again: a corrected birthplace shows the pillars before and after, and changes only when taken', async ({
  phone,
}) => {
  await importFirst(phone, list('성춘향,여,1987-07-15,10:35,,', '이몽룡,남,1987-07-15,10:35,,'), 'Import 2 clients');
  const mended = list('성춘향,여,1987-07-15,10:35,010-0000-1111,포항', '이몽룡,남,1987-07-15,10:35,,포항');
  await chooseFile(phone, mended, 'Choose another file');
  await expect(part(phone, 'summary')).toContainText('2 clients are here already. The file fills 1 empty field.');
  await expect(part(phone, 'differences')).toContainText(
    /성춘향 · Birth.*Seoul\s丁卯 丁未 乙丑 庚辰.*Pohang\s丁卯 丁未 乙丑 辛巳/s,
  );
  await phone.tap('Take the file’s for all');
  await phone.row(/^이몽룡 · Birth/);
  await phone.drawer.getByRole('radio', { name: /^Keep ours/ }).click();
  await phone.tap('Import 2 changes');
  await expect(phone.screen.getByTestId('last-import')).toContainText('2 changes');

  await chooseFile(phone, mended, 'Choose another file');
  await expect(part(phone, 'differences').getByRole('button')).toHaveText([/^이몽룡/]);
  await expect(phone.button('Nothing new to import')).toBeDisabled();
  await phone.killAndRelaunch();
  await phone.openClient('성춘향');
  await phone.expectPillars('chart', '丁卯 丁未 乙丑 辛巳');
  await expect(phone.screen).toContainText('010-0000-1111');
});

test('import again: nobody is doubled, and an unsure person is asked about first', async ({ phone }) => {
  await importFirst(
    phone,
    list('성춘향,여,1987-07-15,14:30,,', '심청,여,1990-05-05,10:00,010-0000-1111,'),
    'Import 2 clients',
  );
  await chooseFile(
    phone,
    list('성춘향,여,1987-07-15,미시,,', '심청,여,1990-05-05,,010-0000-2222,'),
    'Choose another file',
  );
  await expect(phone.button('Check 1 person first')).toBeDisabled();
  await phone.row(/^심청/);
  await phone.drawer.getByRole('radio', { name: /^The same person/ }).click();
  await expect(part(phone, 'differences')).toContainText(/Here: 010-0000-1111\sIn the file: 010-0000-2222/);
  await phone.tap('Take the file’s for all');
  await phone.tap('Import 1 change');
  await phone.tap('Go to Clients');
  await expect(phone.screen.getByTestId('client')).toHaveCount(2);
  await phone.openClient('심청');
  await expect(phone.screen).toContainText('010-0000-2222');
});

test('import again: the answers for a file are remembered, and can be given afresh', async ({ phone }) => {
  const rows = ['이름,성별,생년월일', '성춘향,여,1987-06-20'];
  await phone.signIn();
  await openImport(phone);
  await chooseFile(phone, csv(...rows));
  await phone.choose('Lunar');
  await phone.tap('Import 1 client');
  await chooseFile(phone, csv(...rows, '심청,여,1987-06-20'), 'Choose another file');
  await expect(phone.screen.getByTestId('sample')).toContainText(/심청.*1987-07-15/);
  await expect(part(phone, 'summary')).toContainText('1 client is here already.');
  await phone.tap('Answer afresh');
  await expect(phone.button('No row can be imported yet')).toBeDisabled();
});
