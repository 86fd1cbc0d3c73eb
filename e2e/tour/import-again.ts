import { chooseFile, csv } from '../support/spreadsheets';

const list = (...rows) => csv('이름,성별,양력생일,태어난 시간,연락처,출생지,상담일,상담내용', ...rows);
const FIRST = list('옹고집,남,1987-07-15,10:35,010-0000-1111,,2025-03-02,이사 문의', '뺑덕,여,1962-11-03,,,,,');
const MENDED = list(
  '옹고집,남,1987-07-15,10:35,010-0000-2222,포항,2025-03-02,봄에 갈 이사 문의',
  '뺑덕,여,1962-11-30,,,,,',
);

export async function tour({ phone, t, seen, scrolledTo, inScreen }) {
  await phone.page.getByRole('tab').last().click();
  await phone.row(new RegExp(t.transfer.importRow));
  await chooseFile(phone, FIRST, t.transfer.pick);
  await phone.tap(t.transfer.start(2, 1));
  await chooseFile(phone, MENDED, t.transfer.pickAnother);
  await seen('again-unsure', inScreen('import-unsure'));
  await scrolledTo('again-differences', inScreen('import-differences'));
  await phone.row(new RegExp(`^옹고집 · ${t.importAgain.aspects.birth}`));
  await seen('again-choice', phone.drawer.getByRole('radio'));
  await phone.tap(t.common.close);
}
