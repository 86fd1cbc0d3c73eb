export async function tour({ phone, t, seen, inScreen }) {
  await seen('clients', phone.screen.getByText(t.sessions.followUpsDue(2)));
  await phone.tab(t.search.title);
  await phone.field(t.search.title).fill('이사');
  await seen('search', inScreen('match'));
}
