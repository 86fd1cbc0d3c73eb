import { chooseFile, csv } from '../support/spreadsheets';

const FILE = csv(
  '고객명,성별,생일,시간,일주,상담일,상담내용,출생지,소개자',
  '방자,여,(양)1987-09-13,10:00,乙丑,2025-03-02,이사 문의,남원,월매',
  '변학도,남,(양)1968-11-05,23:20,己卯,2026-01-05,승진,,',
  '향단,여,1962-11-03,사시,,,,,',
  '배비장,남,(양)1954-12-25,자시,,,,,',
  '심봉사,남,(음)2025-05-30,,,,,,',
);

export async function tour({ phone, t, seen, scrolledTo, inScreen }) {
  await phone.page.getByRole('tab').last().click();
  await phone.row(new RegExp(t.transfer.exportRow));
  await seen('export', phone.button(t.transfer.exportAction));
  await phone.tap(t.common.close);

  await phone.row(new RegExp(t.transfer.importRow));
  await seen('import-start', phone.button(t.transfer.pick));
  await chooseFile(phone, FILE, t.transfer.pick);
  await seen('import-preview', inScreen('import-summary'));
  await scrolledTo('import-samples', inScreen('sample').first());
  await scrolledTo('import-problems', inScreen('import-problems'));
  await phone.row(/심봉사/);
  await seen('import-correction', phone.button(t.transfer.correct));
  await phone.tap(t.common.close);
  await phone.row(/^고객명/);
  await seen('import-meanings', phone.drawer.getByRole('radio'));
  await phone.tap(t.common.close);
  await phone.tap(t.transfer.start(2, 2));
  await seen('import-done', inScreen('last-import'));
}
