import { chooseFile, csv, sampleFile } from '../support/spreadsheets';

const COUPLES = csv(
  '이름,성별,양력 생일,출생지,상담일,시간,배우자,배우자 성별,배우자 양력 생일',
  '방자,남,1987-07-15,모름,2018년 봄,10:00,향단,여,1990-05-05',
  '배비장,남,1954-12-25,광주,2025-03-02,14:00,,,',
  '변학도,남,1968-11-05,광주,2025-03-02,15:00,,,',
);

export async function tour({ phone, t, seen, scrolledTo, inScreen }) {
  await phone.page.getByRole('tab').last().click();
  await phone.row(new RegExp(t.transfer.importRow));
  await chooseFile(phone, sampleFile('ledgers/clients-and-visits.xlsx'), t.transfer.pick);
  await seen('ledger-preview', inScreen('import-worksheets'));
  await phone.tap(t.transfer.chooseWorksheets);
  await seen('ledger-worksheets', phone.drawer.getByRole('switch').first());
  await phone.tap(t.common.close);

  await phone.tap(t.transfer.pickAnother);
  await chooseFile(phone, COUPLES, t.transfer.pick);
  await phone.choose(t.transfer.answers.birthTime);
  await inScreen('sample').nth(1).waitFor();
  await scrolledTo('ledger-time', inScreen('import-summary'));
  await phone.tap(t.transfer.allColumns(9));
  await phone.row(/^배우자 성별/);
  await seen('ledger-whose', phone.drawer.getByRole('radio').first());
  await phone.tap(t.common.close);
  await phone.row(/^광주/);
  await seen('ledger-place', phone.button(t.transfer.choosePlace));
}
