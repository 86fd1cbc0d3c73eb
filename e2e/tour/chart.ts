import { client } from '../support/records';

export const records = () => [
  client('방자', '1968-11-05', '23:20', {
    school: { correction: 'flat30', ratHour: 'sameDay', startingAge: 'wholeDays' },
    phone: '010-1234-5678 (딸) 02-123-4567',
    standingNote: '정관격, 용신 水\n1995 결혼\n19년 3월 이직\n2021.5 무릎 수술, 석 달 쉬고 가게를 동생에게 맡김',
  }),
];

export async function tour({ phone, t, seen, scrolledTo, inScreen, back }) {
  const close = () => phone.tap(t.common.close);
  await phone.openClient('성춘향');
  await seen('client', inScreen('months'));
  await inScreen('client-notes').click();
  await seen('client-notes', phone.drawer.getByTestId('session'));
  await close();
  await phone.tap(t.luck.nextYear);
  await inScreen('cycles').evaluate((row) => row.scrollIntoView());
  await seen('luck', inScreen('years'));
  await inScreen('months').getByRole('button').nth(2).click();
  await inScreen('months')
    .getByRole('button')
    .first()
    .evaluate((row) => row.scrollIntoView());
  await seen('months', inScreen('pinned-chart'));
  await scrolledTo('relations', inScreen('luck-relations'));
  await scrolledTo('client-month', inScreen('hero'));
  await phone.toggle(t.verify.mode);
  await scrolledTo('verification', phone.screen.getByRole('switch'));
  await phone.toggle(t.verify.mode);
  await phone.row(t.stars.title);
  await seen('stars', phone.drawer);
  await close();
  await phone.row(t.school.title);
  await seen('client-school', phone.drawer);
  await close();
  await phone.tap(t.shown.title);
  await seen('shown', inScreen('shown-chart'));
  await phone.tap(t.shown.leave);
  await back();

  await phone.openClient('방자');
  await seen('other-school', inScreen('chart'));
  await phone.tap(t.events.count(3));
  await phone.row(/19년 3월 이직/);
  await scrolledTo('events', inScreen('cycles'));
  await phone.tap(t.events.add);
  await seen('add-event', phone.drawer);
  await phone.drawer.getByRole('textbox').fill('개업');
  await close();
  await seen('discard-event', phone.button(t.form.discard));
  await phone.tap(t.form.discard);
  await inScreen('school-mark').click();
  await seen('school-charts', phone.drawer);
  await close();
  await back();

  await phone.openClient('심청');
  await seen('uncertain', inScreen('chart'));
  await back();

  await phone.tab(t.account.more);
  await phone.row(t.school.title);
  await phone.choose(new RegExp(`^${t.school.names.clock}`));
  await phone.tap(t.common.save);
  await seen('school-offer', phone.drawer.getByTestId('school-change'));
}
