import { client, session } from '../support/records';

const twin = client('방자', '1966-03-02', '10:00');

export function records() {
  const binned = client('향단', '1970-01-02', '10:00', { binnedAt: new Date().toISOString() });
  const further = client('방자', '1966-03-02', '10:00', { longitude: 127.2 });
  return [twin, further, binned, session(twin, '이사', '덮어쓰인 글', { conflictCopy: true })];
}

export async function tour({ phone, t, seen }) {
  // At a desk the list stands beside a chart, and so gives no topic.
  const isDesk = phone.page.viewportSize().width >= 720;
  const copy = phone.screen.getByRole('button', { name: isDesk ? /^방자 [\d-]+$/ : /^방자 .*이사/ });
  await seen('conflict-copies', copy);
  await phone.open(`/client/${twin.record.id}`);
  await phone.tap(t.clients.actions);
  await phone.tap(t.takingBack.mergeTitle);
  await phone.drawer.getByRole('textbox').fill('방자');
  await phone.drawer.getByTestId('client').filter({ hasText: '방자' }).click();
  await seen('merge-longitudes', phone.drawer.getByRole('radio'));
  await phone.open('/bin');
  await phone.tap(t.bin.empty);
  await seen('empty-bin', phone.button(t.common.cancel));
  await phone.open('/more');
  await phone.row(new RegExp(t.account.signOut));
  await seen('sign-out', phone.button(t.common.cancel));
}
