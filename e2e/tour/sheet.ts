export async function tour({ phone, t, seen, scrolledTo, inScreen }) {
  const onSheet = (text) => phone.page.frameLocator('iframe').getByText(text);
  await phone.openClient('성춘향');
  await phone.tab(t.sessions.title);
  await inScreen('session').first().click();
  await phone.tap(t.sessions.actions);
  await phone.tap(t.sheet.export);
  await seen('pdf', onSheet('계약'));
  await phone.row(new RegExp(`^${t.sheet.session}: `));
  await seen('pdf-sessions', phone.drawer.getByTestId('session').first());
  await phone.tap(t.common.close);
  await phone.toggle(t.sheet.switches.months);
  await scrolledTo('pdf-layout', inScreen('sheet-year'));
  await phone.choose(t.sheet.formats.picture);
  await seen('picture', onSheet('계약'));
  await phone.tap(t.sheet.singly);
  await seen('pictures', phone.drawer);
}
