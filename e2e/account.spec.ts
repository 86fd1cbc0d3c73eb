import { client, session } from './support/records';
import { expect, test } from './support/test';

test('sign-in: a first launch without a network says that it needs one', async ({ phone, context }) => {
  await phone.open();
  await phone.field('Email').waitFor();
  await context.setOffline(true);
  await expect(phone.screen).toContainText('Sign-in needs a connection');
});

test('sign-in: a bad address and a wrong code are explained, and the right code still works', async ({
  phone,
  page,
}) => {
  await phone.open();
  await phone.field('Email').fill('nobody');
  await phone.tap('Send code');
  await expect(phone.screen.getByRole('alert')).toHaveText('Enter an address such as name@example.com.');

  const sent = phone.server.nextCode(phone.email);
  await phone.field('Email').fill(` ${phone.email.toUpperCase()} `);
  await phone.tap('Send code');
  const code = await sent;
  await expect(page.getByTestId('otp_input_0')).toBeFocused();
  await page.keyboard.type(code === '000000' ? '111111' : '000000', { delay: 30 });
  await expect(phone.screen.getByRole('alert')).toContainText('That code is not right');
  await page.keyboard.type('99', { delay: 30 });
  for (let press = 0; press < 4; press++) await page.keyboard.press('Backspace');
  await page.keyboard.type(code, { delay: 30 });
  await expect(phone.button('0 / 30')).toBeVisible();
});

for (const around of [' # ', '\t#\n', 'Your sign-in code: # Enter it in the app within 10 minutes.']) {
  test(`sign-in: a code pasted as ${JSON.stringify(around)} is taken`, async ({ phone, page }) => {
    await phone.open();
    const sent = phone.server.nextCode(phone.email);
    await phone.field('Email').fill(phone.email);
    await phone.tap('Send code');
    await expect(page.getByTestId('otp_input_0')).toBeFocused();
    await page.keyboard.insertText(around.replace('#', await sent));
    await expect(phone.button('0 / 30')).toBeVisible();
  });
}

/** Whether any stored value, or any file of the origin, holds the text. */
const deviceHolds = ({ page }, text) =>
  page.evaluate(async (wanted) => {
    async function holds(entry) {
      if (entry.kind === 'file') return (await (await entry.getFile()).text()).includes(wanted);
      return (await Promise.all((await Array.fromAsync(entry.values())).map(holds))).includes(true);
    }
    return JSON.stringify({ ...localStorage }).includes(wanted) || holds(await navigator.storage.getDirectory());
  }, text);

test('account: if the answer to Delete account is lost, a retry erases everything', async ({ phone, page }) => {
  const { practitioner } = await phone.signIn(client('성춘향'));
  await phone.tab('More');
  await phone.row(/Subscription/);
  await phone.tap('Subscribe');
  await expect.poll(() => deviceHolds(phone, `billing.${practitioner.id}`)).toBe(true);
  let lost = false;
  await page.route('**/account', async (route) => {
    if (lost || route.request().method() !== 'DELETE') return route.continue();
    lost = true;
    await route.fetch();
    await route.abort();
  });
  await phone.row(/Delete account/);
  await phone.field('Type your email address to confirm').fill(phone.email);
  await phone.tap('Delete account');
  await expect(phone.drawer).toContainText('The server cannot be reached');
  await page.evaluate(() => ['offline', 'online'].forEach((name) => window.dispatchEvent(new Event(name))));
  await expect(page.getByText('This account was deleted').last()).toBeAttached();

  await phone.tap('Delete account');
  await expect(phone.field('Email')).toBeVisible();
  for (const text of [practitioner.id, phone.email, '성춘향'])
    await expect.poll(() => deviceHolds(phone, text)).toBe(false);
  await expect(phone.button('Erase these records')).toBeHidden();
});

test('account: a device that knows its account is gone saves nothing, even offline after a relaunch', async ({
  phone,
}) => {
  const account = await phone.signIn(client('성춘향'));
  await account.call('DELETE', '/account');
  await phone.open();
  await expect(phone.screen).toContainText('This account was deleted');
  await phone.goOffline();
  await phone.open('/more');
  await expect(phone.screen).toContainText('This account was deleted');
  await expect(phone.screen).not.toContainText('Sign out');

  await phone.tap('Add chart');
  await phone.fillChart({ name: '이몽룡', date: '870715', time: '1000' });
  await phone.tap('Save');
  await expect(phone.screen).toContainText('This account was deleted, so nothing can be saved');
  await phone.open();
  await expect(phone.button('1 / 30')).toBeVisible();
});

for (const known of ['their email', 'their file alone']) {
  test(`account: records left by signing out, known by ${known}, are erased from the sign-in screen after a warning`, async ({
    phone,
  }) => {
    const { practitioner } = await phone.signIn();
    await phone.goOffline();
    await phone.addClient({ name: '이몽룡', date: '870715', time: '1000' });
    await phone.open('/more');
    await phone.row(/Sign out/);
    await phone.tap('Sign out');
    await expect(phone.screen).toContainText(`The records of ${phone.email}`);

    if (known === 'their file alone')
      await phone.page.evaluate((id) => localStorage.removeItem(`kept.${id}`), practitioner.id);
    await phone.open();
    await phone.tap('Erase these records');
    await expect(phone.drawer).toContainText('exist nowhere else');
    await phone.tap('Cancel');
    expect(await deviceHolds(phone, '이몽룡')).toBe(true);
    await phone.tap('Erase these records');
    await phone.tap('Erase for good');
    await expect(phone.button('Erase these records')).toBeHidden();
    for (const text of [practitioner.id, phone.email, '이몽룡']) expect(await deviceHolds(phone, text)).toBe(false);
  });
}

test('more: display name, contact line, default birthplace, language and theme are kept', async ({ phone, page }) => {
  const account = await phone.signIn();
  await phone.tab('More');
  await phone.row(/Display name/);
  await phone.field('Display name').fill('광한루 명리 상담소');
  await phone.tap('Save');
  await phone.row(/Contact line/);
  await phone.field('Contact line').fill('063-620-0000 · 남원');
  await phone.tap('Save');
  await phone.row(/Default birthplace/);
  await phone.field('Search').fill('부산');
  await phone.choose(/^Busan/);
  await phone.row(/Theme/);
  await phone.choose('Dark');
  await phone.row(/Language/);
  await phone.choose('한국어');
  await expect
    .poll(() => account.call('GET', '/account'))
    .toMatchObject({ displayName: '광한루 명리 상담소', contactLine: '063-620-0000 · 남원', defaultPlaceId: 'busan' });

  await phone.open();
  await expect(page.getByRole('main')).toHaveCSS('background-color', 'rgb(9, 9, 11)');
  await phone.tap('명식 추가');
  await expect(phone.button('출생지: 부산')).toBeVisible();
});

test('clients: deleting asks first, and frees the slot', async ({ phone }) => {
  const chunhyang = client('성춘향');
  await phone.signIn(chunhyang, session(chunhyang, '이사', '글'));
  await phone.openClient('성춘향');
  await phone.tap('Client actions');
  await phone.tap('Delete');
  await expect(phone.drawer).toContainText('The chart, 1 session and any group memberships are erased');
  await phone.tap('Cancel');
  await expect(phone.screen.getByTestId('chart')).toBeVisible();
  await phone.deleteFrom('Client actions');
  await expect(phone.button('0 / 30')).toBeVisible();
});

test('bad days: a second tab is told why it cannot open, and opens once the first is closed', async ({
  phone,
  context,
}) => {
  await phone.signIn(client('성춘향'));
  const first = phone.page;
  phone.page = await context.newPage();
  await phone.open();
  await expect(phone.screen).toContainText('The app is open in another tab');
  await first.close();
  await phone.tap('Use here');
  await expect(phone.screen.getByTestId('client')).toContainText('성춘향');
});

test('bad days: a screen that crashes says so, and the records are still there', async ({ phone, page }) => {
  await phone.signIn(client('미래'), client('성춘향'));
  // From the tap on, writing any date or time throws. Any sooner, and the list could crash before it is tapped.
  const padStart = await page.evaluateHandle(() => String.prototype.padStart);
  await page.evaluate(() =>
    addEventListener('click', () => Object.assign(String.prototype, { padStart: null }), { capture: true, once: true }),
  );
  await phone.openClient('미래');
  await expect(phone.screen).toContainText('This screen could not be shown');
  await page.evaluate((working) => void Object.assign(String.prototype, { padStart: working }), padStart);
  await phone.tap('Go to Clients');
  await expect(phone.screen.getByTestId('client')).toHaveCount(2);
});

test('bad days: an address that names nothing leads back to Clients', async ({ phone }) => {
  await phone.signIn();
  for (const path of ['/client/nobody', '/nowhere']) {
    await phone.open(path);
    await phone.tap('Go to Clients');
    await expect(phone.button('0 / 30')).toBeVisible();
  }
});
