export async function tour({ phone, t, seen, scrolledTo, inScreen, back }) {
  await phone.tab(t.calendar.title);
  await seen('calendar', inScreen('dot'));
  await phone.screen
    .getByRole('button')
    .filter({ has: phone.page.getByTestId('dot') })
    .first()
    .click();
  await seen('calendar-day', inScreen('day-entries'));
  await phone.tab(t.account.more);
  await phone.tap(t.groups.title);
  await phone.row('춘향이네');
  await seen('group', phone.button(t.groups.addMember));
  await phone.screen.getByTestId('member').first().hover();
  await phone.page.mouse.wheel(0, 600);
  await seen('group-grid', inScreen('pair'));
  await phone.tap(t.groups.newChart);
  await seen('group-new-chart', phone.field(t.form.name));
  await back();
  await phone.button(t.groups.actions).waitFor();
  await back();
  await phone.button(t.groups.add).waitFor();
  await back();
  await phone.tap(t.compare.compatibility);
  for (const name of ['성춘향', '심청']) {
    await phone.tap(t.clients.choose);
    await phone.field(t.search.title).fill(name);
    await phone.drawer.getByTestId('client').filter({ hasText: name }).click();
  }
  await seen('compatibility', inScreen('day-stems'));
  await scrolledTo('compatibility-balance', inScreen('balance'));
}
