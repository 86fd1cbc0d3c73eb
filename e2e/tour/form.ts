const MESSAGES = {
  pasted: '안녕하세요 성춘향입니다. 여자고 87년 7월 15일 오전 10시에 태어났어요. 올해 이사해도 될까요?',
  'pasted-couple': '궁합 부탁드려요. 김향단 여 음력 1991년 3월 5일 인시 부산 출생, 남편 1990년 5월 5일 낮 12시',
};

export async function tour({ phone, t, seen, inScreen, back }) {
  await phone.tap(t.form.add);
  await phone.field(t.form.name).fill('방자');
  await phone.choose(t.chart.genders.M);
  await phone.field(t.form.date).fill('870715');
  await phone.field(t.form.time).fill('1000');
  await seen('add-chart', inScreen('pillar-hour'));
  await phone.screen.getByTestId('preview').click();
  await seen('unsaved', inScreen('cycles'));
  await phone.tap(t.unsaved.hold);
  await phone.tap(t.unsaved.hourAfter);
  await seen('unsaved-held', inScreen('held'));
  await back();
  await phone.tap(t.form.namedHour);
  await seen('named-hours', phone.drawer.getByRole('radio'));
  await phone.tap(t.common.close);
  await phone.row(`${t.form.place}:`);
  await seen('places', phone.drawer.getByRole('radio'));
  await phone.tap(t.common.close);
  for (const [name, message] of Object.entries(MESSAGES)) {
    await phone.field(t.form.name).fill(message);
    await seen(name, inScreen('message'));
  }
  await back();
  await seen('discard', phone.button(t.form.discard));
  await phone.tap(t.form.discard);
}
