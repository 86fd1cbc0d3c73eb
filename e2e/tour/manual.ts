export async function tour({ phone, t, seen }) {
  const sections = phone.screen.getByRole('button', { name: /Write and send|풀이 써서/ });
  await phone.tab(t.account.more);
  await phone.row(t.account.manual);
  await seen('manual', sections);
  await sections.click();
  await seen('manual-section', phone.screen.getByText('1.', { exact: true }));
}
