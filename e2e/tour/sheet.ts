export async function tour({ phone, t, seen, inScreen }) {
  await phone.openClient('성춘향');
  await phone.tab(t.sessions.title);
  await inScreen('session').first().click();
  await phone.tap(t.sessions.actions);
  await phone.tap(t.sheet.export);
  await seen('pdf', phone.page.frameLocator('iframe').getByText('계약 전에'));
}
