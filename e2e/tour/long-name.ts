// The longest name there can be, with no space to break at, and a planned visit.
import { client, daysFromNow, group, session } from '../support/records';

const NAME = '가나다라마바사아자차'.repeat(4);

export function records() {
  const sisters = [NAME, '하'.repeat(40)].map((name) => client(name, '1990-02-04', null));
  const planned = session(sisters[0], '신년 운세', '', { at: `${daysFromNow(0)}T14:59:00.000Z` });
  return [...sisters, planned, ...group(NAME.slice(0, 30), sisters, 'sibling')];
}

export async function tour({ phone, t, seen, scrolledTo, inScreen }) {
  await seen('long-clients', inScreen('client').filter({ hasText: NAME }));
  await phone.openClient(NAME);
  await seen('long-client', inScreen('hero'));
  await phone.tap(t.clients.actions);
  await seen('long-menu', phone.button(t.groups.addFamily));
  await phone.tap(t.groups.addFamily);
  await seen('long-family', phone.button(t.clients.choose));
  await scrolledTo('long-family-group', phone.screen.getByRole('radiogroup', { name: t.groups.group }));
  await phone.open('/groups');
  await phone.row(NAME.slice(0, 30));
  await seen('long-group', inScreen('member'));
  await inScreen('member').first().hover();
  await phone.page.mouse.wheel(0, 2000);
  await seen('long-grid', inScreen('pair'));
  await inScreen('pair').click();
  await seen('long-compatibility', inScreen('day-stems'));
  await scrolledTo('long-stems', inScreen('day-stems'));
  await inScreen('compared').getByRole('button').last().click();
  await phone.tap(t.clients.choose);
  await seen('long-picker', phone.drawer.getByTestId('client'));
  await phone.open('/calendar');
  await inScreen(`day-${daysFromNow(0)}`).click();
  await seen('long-day', inScreen('day-entries'));
  await phone.row(NAME);
  await seen('long-session', phone.field(t.sessions.topic));
}
