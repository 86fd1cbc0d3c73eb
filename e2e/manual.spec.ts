import { expect, test } from './support/test';

test('manual: it opens from More with no network, in the app’s language', async ({ phone }) => {
  await phone.signIn();
  await phone.tab('More');
  await phone.page.context().setOffline(true);
  await phone.row('Manual');
  await phone.row('Move in');
  await expect(phone.screen).toContainText('1.Tap More → Import a spreadsheet → Choose a file');
  await expect(phone.screen).toContainText('nobody is doubled. Spreadsheets has the details.');
  await phone.tap('Back');
  await phone.tap('Back');

  await phone.row(/^Language/);
  await phone.drawer.getByText('한국어').click();
  await phone.row('사용 설명서');
  await phone.row('지난 사례 찾기');
  await expect(phone.screen).toContainText('검색에서 김민지 이사, 을목 미월 이혼처럼');
});
