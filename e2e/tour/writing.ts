import { phrase } from '../support/records';
import { typeKeys } from '../support/typing';

export const records = () => [
  phrase('신년 상담 틀', '[총운]\n{이름} 님의 {연도}년입니다.\n\n[월별]\n{열두 달}\n\n새해 복 많이 받으세요.'),
  phrase('맺음말', '궁금한 점이 있으면 언제든 연락 주세요.'),
];

export async function tour({ phone, t, seen, inScreen, back }) {
  await phone.openClient('성춘향');
  await phone.tap(t.luck.nextYear);
  await phone.tap(t.sessions.add);
  await phone.tap(t.phrases.title);
  await seen('phrase-picker', phone.drawer.getByText('맺음말'));
  await phone.row(/신년 상담 틀/);
  await seen('months-inserted', phone.button(t.writing.undoInsert));
  await typeKeys(phone.page, '서류 정리');
  await phone.tap(t.together.add);
  await seen('also-about', phone.drawer.getByTestId('client'));
  await phone.drawer.getByTestId('client').first().click();
  await seen('named', phone.screen.getByText(t.together.hint));
  await phone.tap(t.phrases.title);
  await phone.tap(t.phrases.saveWhole);
  await seen('phrase-form', phone.field(t.phrases.text));
  await phone.tap(t.common.close);
  await back();
  await phone.tab(t.sessions.title);
  await seen('history-with-year', inScreen('session'));
  await phone.open('/more');
  await seen('coming-year', phone.page.getByRole('switch'));
  await phone.tap(t.phrases.title);
  await seen('phrases', phone.screen.getByText('맺음말'));
}
