import { client, session } from '../support/records';

export function records() {
  const binned = client('남궁아무개', '1975-03-02', '08:00', { binnedAt: new Date().toISOString() });
  return [binned, session(binned, '사업', '동업을 물음')];
}

export async function tour({ phone, t, seen, inScreen, back }) {
  const inDrawer = (testId) => phone.drawer.getByTestId(testId);
  async function menu(...taps) {
    for (const name of [t.sessions.actions, ...taps]) await phone.tap(name);
  }
  await phone.row(t.sessions.followUpsDue(2));
  await seen('follow-ups', inScreen('session'));
  await back();

  await phone.openClient('성춘향');
  await phone.tap(t.clients.actions);
  await seen('client-menu', phone.button(t.takingBack.mergeTitle));
  await phone.tap(t.takingBack.mergeTitle);
  await inDrawer('client').first().click();
  await seen('merge', phone.drawer.getByRole('radio'));
  await phone.tap(t.common.close);

  await phone.tap(t.sessions.add);
  await seen('new-session', phone.field(t.sessions.clientText));
  await phone.tap(t.standingNote.title);
  await phone.field(t.standingNote.title).fill('정관격, 용신 水. 아들 하나, 딸 하나.');
  // In a wide window it opens beside the writing.
  const panel = phone.page.getByRole('region', { name: t.standingNote.title });
  await seen('standing-note', panel.or(phone.screen.getByText(t.sessions.draftKept)));
  await ((await panel.isVisible()) ? phone.tap(t.common.close) : back());
  await phone.button(t.sessions.actions).waitFor();
  await back();

  await phone.tab(t.sessions.title);
  await seen('history', inScreen('session'));
  await inScreen('session').first().click();
  await seen('session', phone.field(t.sessions.clientText));
  await phone.field(t.sessions.note).fill('실수로 지움');
  await phone.tap(t.common.save);
  await inScreen('session').filter({ hasText: '실수로 지움' }).click();
  await menu();
  await seen('session-menu', phone.button(t.takingBack.discard));
  await phone.tap(t.takingBack.earlierVersions);
  await seen('earlier-versions', inDrawer('session'));
  await inDrawer('session').click();
  await seen('earlier-version', phone.button(t.takingBack.bringBack));
  await phone.tap(t.common.close);
  await menu(t.common.delete);
  await seen('delete-session', phone.button(t.bin.move));
  await phone.tap(t.bin.move);
  await phone.button(t.sessions.add).waitFor();

  await phone.open('/bin');
  await seen('bin', inScreen('binned'));
}
