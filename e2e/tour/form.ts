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
  await back();
  await seen('discard', phone.button(t.form.discard));
  await phone.tap(t.form.discard);
}
