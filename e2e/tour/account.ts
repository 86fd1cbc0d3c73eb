export async function tour({ phone, t, seen }) {
  await phone.tab(t.account.more);
  await seen('more', phone.screen.getByText(t.sync.upToDate));
  await phone.row(t.billing.title);
  await seen('paywall', phone.screen.getByRole('radio'));
}

export async function beforeSignIn({ phone, t, seen }) {
  await phone.open();
  await seen('sign-in', phone.field(t.signIn.email));
}
