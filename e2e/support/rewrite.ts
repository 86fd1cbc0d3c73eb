/** From Clients and back: replaces the note of 성춘향's only session. */
export async function rewrite(phone, note) {
  await phone.openSessions('성춘향');
  await phone.screen.getByTestId('session').click();
  await phone.field('Note').fill(note);
  await phone.tap('Save');
  await phone.button('New session').waitFor();
  await phone.tap('Back');
}
