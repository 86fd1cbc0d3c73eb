export async function tour({ phone, t, seen, scrolledTo, back }) {
  await phone.tab(t.account.more);
  await seen('more', phone.screen.getByText(t.sync.upToDate));
  await scrolledTo('more-settings', phone.screen.getByRole('heading', { name: t.account.sections.sheet }));
  await phone.row(t.billing.title);
  await seen('paywall', phone.screen.getByRole('radio'));
  await back();

  await phone.goOffline();
  await phone.row(t.account.contactLine);
  await phone.field(t.account.contactLine).fill('063-620-0000 · 남원시 요천로');
  await seen('contact-line', phone.drawer);
  await phone.tap(t.common.save);
  await phone.drawer.waitFor({ state: 'hidden' });
  await phone.open('/paywall?for=client');
  await seen('paywall-for-client', phone.screen.getByRole('radio'));

  await phone.open('/more');
  await phone.row(t.account.signOut);
  await phone.tap(t.account.signOut);
  await phone.button(t.signIn.eraseKept).waitFor();
  await seen('sign-in-kept', phone.field(t.signIn.email));
  await phone.tap(t.signIn.eraseKept);
  await seen('erase-kept', phone.drawer);
}

export async function beforeSignIn({ phone, t, seen }) {
  await phone.open();
  await seen('sign-in', phone.field(t.signIn.email));
}
