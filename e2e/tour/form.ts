export async function tour({ phone, t, seen, inScreen, back }) {
  await phone.tap(t.form.add);
  await phone.field(t.form.name).fill('방자');
  await phone.choose(t.chart.genders.M);
  await phone.field(t.form.date).fill('870715');
  await phone.field(t.form.time).fill('1000');
  await seen('add-chart', inScreen('pillar-hour'));
  await phone.row(`${t.form.place}:`);
  await seen('places', phone.drawer.getByRole('radio'));
  await phone.tap(t.common.close);
  await back();
  await seen('discard', phone.button(t.form.discard));
  await phone.tap(t.form.discard);
}
