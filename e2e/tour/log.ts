export async function tour({ phone, t, seen, inScreen, back }) {
  await phone.row(t.sessions.followUpsDue(2));
  await seen('follow-ups', inScreen('session'));
  await back();

  await phone.openClient('성춘향');
  await phone.tab(t.sessions.title);
  await seen('history', inScreen('session'));
  await inScreen('session').first().click();
  await seen('session', phone.field(t.sessions.note));
}
