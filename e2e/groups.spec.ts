import { client, group } from './support/records';
import { expect, test } from './support/test';

// 甲子 庚午 己卯 己巳, and 庚午 壬午 甲子 without an hour.
const rat = client('쥐띠', '1984-06-14', '10:30');
const horse = client('말띠', '1990-06-28', null);

async function pick(phone, name) {
  await phone.field('Search').fill(name);
  await phone.drawer.getByTestId('client').filter({ hasText: name }).click();
}

test('check 9: members born in 子 and 午 years show a year-branch clash', async ({ phone }) => {
  await phone.signIn(rat, horse);
  await phone.goOffline();
  await phone.tab('More');
  await phone.tap('Groups');
  await phone.tap('New group');
  await phone.field('Group name').fill('가족');
  await phone.tap('Save');
  for (const [name, relation] of [
    ['쥐띠', 'Parent'],
    ['말띠', 'Spouse'],
  ]) {
    await phone.tap('Add member');
    await pick(phone, name);
    await phone.choose(relation);
    await expect(phone.screen).toContainText(name + relation);
  }
  await expect(phone.screen.getByTestId('cell')).toHaveText(['day 甲己 stem combine', '', '–', '–', 'year 子午 clash']);
});

test('groups: a client joins from their detail; the group is renamed, left and deleted', async ({ phone }) => {
  const account = await phone.signIn(rat);
  await phone.openClient('쥐띠');
  await phone.tab('Groups');
  await phone.tap('Add to a group');
  await phone.tap('New group');
  await phone.tap('Save');
  await expect(phone.drawer.getByRole('alert')).toHaveText('Enter a name.');
  await phone.field('Group name').fill('동창');
  await phone.tap('Save');
  await phone.choose('Friend');
  await phone.row(/동창 1 member · Friend/);

  await phone.tap('Group actions');
  await phone.tap('Rename');
  await phone.field('Group name').fill('고교 동창');
  await phone.tap('Save');
  await expect.poll(() => account.records('group')).toMatchObject([{ name: '고교 동창' }]);
  await phone.row(/쥐띠/);
  await phone.tap('Remove from group');
  await expect(phone.screen).toContainText('0 members');
  await phone.deleteFrom('Group actions');
  await expect(phone.screen).toContainText('No groups yet');
});

test('groups: eight members at 320 wide break no word and need no sideways scrolling', async ({ phone, page }) => {
  await page.setViewportSize({ width: 320, height: 3600 });
  const members = Array.from({ length: 8 }, (_, index) =>
    client(`식구${index}`, `${1960 + 3 * index}-0${index + 1}-1${index}`, `1${index}:00`),
  );
  await phone.signIn(members, group('대가족', members));
  await phone.tab('More');
  await phone.tap('Groups');
  await phone.row(/대가족/);
  await expect(phone.screen.getByTestId('pair')).toHaveCount(28);
  const cells = await phone.screen.getByTestId('cell').evaluateAll((all) =>
    all.map((cell) => {
      cell.firstChild.style.overflowWrap = 'normal';
      return { spare: cell.clientWidth - cell.firstChild.scrollWidth, right: cell.getBoundingClientRect().right };
    }),
  );
  expect(cells.filter(({ spare, right }) => spare < 8 || right > 320)).toEqual([]);
  await page.screenshot({ path: test.info().outputPath('grid.png') });
});

test('compare: Compatibility names the relations of two clients, and their elements side by side', async ({
  phone,
}) => {
  await phone.signIn(rat, horse);
  await phone.tab('More');
  await phone.tap('Compatibility');
  for (const name of ['쥐띠', '말띠']) {
    await phone.tap('Choose a client');
    await pick(phone, name);
  }
  await expect(phone.screen.getByTestId('day-stems')).toHaveText(
    '己 · 甲stem combine쥐띠 to 말띠Direct Wealth말띠 to 쥐띠Direct Officer',
  );
  await expect(phone.screen.getByTestId('branches')).toContainText(
    /year 子午 clash.*year·month 子午 clash.*month·day 子午 clash/,
  );
  await expect(phone.screen.getByTestId('balance')).toHaveText('쥐띠말띠2Wood12Fire22Earth01Metal11Water2');
  await expect(phone.button('Choose a client')).toBeHidden();
});

test('compare: Compare opens with that client, and aligns up to four in columns', async ({ phone }) => {
  await phone.signIn(rat, horse, client('셋째'), client('넷째'), client('다섯째'));
  await phone.openClient('쥐띠');
  await phone.tap('Client actions');
  await phone.tap('Compare');
  const compared = phone.screen.getByTestId('compared');
  await expect(compared).toHaveText([/쥐띠/]);
  for (const name of ['말띠', '셋째', '넷째']) {
    await phone.tap('Choose a client');
    await pick(phone, name);
  }
  await expect(compared).toHaveCount(4);
  await expect(phone.button('Choose a client')).toBeHidden();
  const lefts = await compared
    .getByTestId('pillar-day')
    .evaluateAll((all) => all.map((pillar) => pillar.getBoundingClientRect().left));
  expect(new Set(lefts).size).toBe(1);
  await phone.tap('Remove 말띠');
  await expect(compared).toHaveText([/쥐띠/, /셋째/, /넷째/]);
});
