export async function tour({ phone, t, seen, scrolledTo, inScreen, back }) {
  await phone.openClient('성춘향');
  await seen('client', inScreen('session'));
  await inScreen('cycles').getByRole('button', { name: t.chart.current }).click();
  await scrolledTo('luck', inScreen('cycles'));
  await phone.toggle(t.verify.mode);
  await scrolledTo('verification', phone.screen.getByRole('switch'));
  await phone.toggle(t.verify.mode);
  await back();
  await phone.openClient('심청');
  await seen('uncertain', inScreen('chart'));
}
