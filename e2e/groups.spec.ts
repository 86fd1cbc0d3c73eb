import { client, group } from './support/records';
import { expect, test } from './support/test';

// 甲子 庚午 己卯 己巳, and 庚午 壬午 甲子 without an hour.
const rat = client('쥐띠', '1984-06-14', '10:30');
const horse = client('말띠', '1990-06-28', null);
// 辛丑 丁酉 丙寅 己亥.
const ox = client('소띠', '2021-09-15', '22:00');
// 입춘 fell at 11:14 that day: 庚午 戊寅 庚子 after it, 己巳 丁丑 庚子 before.
const ipchun = client('입춘', '1990-02-04', null);

async function pick(phone, name) {
  await phone.field('Search').fill(name);
  await phone.drawer.getByTestId('client').filter({ hasText: name }).click();
}

async function nameNewGroup(phone, name) {
  await phone.tap('New group');
  await phone.field('Group name').fill(name);
  await phone.tap('Next');
}

async function openGroup(phone, members) {
  await phone.signIn(members, inOrder(group('식구', members)));
  await phone.tab('More');
  await phone.tap('Groups');
  await phone.row(/식구/);
}

/** Members are listed as they joined, so these join a second apart. */
const inOrder = (changes) =>
  changes.map((change, index) => ({
    ...change,
    record: { ...change.record, createdAt: new Date(1e12 + index * 1000).toISOString() },
  }));

test('check 9: members born in 子 and 午 years show a year-branch clash', async ({ phone }) => {
  await phone.signIn(rat, horse);
  await phone.goOffline();
  await phone.tab('More');
  await phone.tap('Groups');
  await nameNewGroup(phone, '가족');
  await pick(phone, '쥐띠');
  await phone.choose('Parent');
  await phone.tap('Add member');
  await pick(phone, '말띠');
  await phone.choose('Spouse');
  await expect(phone.screen.getByTestId('member')).toHaveText([/쥐띠Parent/, /말띠Spouse/]);
  await expect(phone.screen.getByTestId('cell')).toHaveText([
    'stems 己甲 combine',
    '–',
    '–',
    'month–day 午子 clash',
    'year 子午 clash' + 'year–month 子午 clash',
  ]);
});

test('groups: a client joins from their detail; the group is renamed, left and deleted', async ({ phone }) => {
  const account = await phone.signIn(rat);
  await phone.openClient('쥐띠');
  await phone.tab('Groups');
  await phone.tap('Add to a group');
  await phone.tap('New group');
  await phone.tap('Next');
  await expect(phone.drawer.getByRole('alert')).toHaveText('Enter a name.');
  await phone.field('Group name').fill('동창');
  await phone.tap('Next');
  await phone.choose('Friend');
  await phone.row(/동창 1 member · Friend/);

  await phone.tap('Group actions');
  await phone.tap('Rename');
  await phone.field('Group name').fill('고교 동창');
  await phone.tap('Save');
  await expect.poll(() => account.records('group')).toMatchObject([{ name: '고교 동창' }]);
  await phone.tap('Relation of 쥐띠');
  await phone.tap('Remove from group');
  await expect(phone.screen).toContainText('0 members');
  await phone.deleteFrom('Group actions');
  await expect(phone.screen).toContainText('No groups yet');
});

test('groups: eight members at 320 wide break no word and need no sideways scrolling', async ({ phone, page }) => {
  await page.setViewportSize({ width: 320, height: 6000 });
  const members = Array.from({ length: 8 }, (_, index) =>
    client(`식구${index}`, `${1960 + 3 * index}-0${index + 1}-1${index}`, `1${index}:00`),
  );
  await openGroup(phone, members);
  await expect(phone.screen.getByTestId('pair')).toHaveCount(28);
  const entries = await phone.screen
    .getByTestId('cell')
    .locator('> *')
    .evaluateAll((all) =>
      all.map((entry) => {
        entry.style.overflowWrap = 'normal';
        return { over: entry.scrollWidth - entry.clientWidth, right: entry.getBoundingClientRect().right };
      }),
    );
  expect(entries.filter(({ over, right }) => over > 0 || right > 320)).toEqual([]);
});

test('groups: the grid names what Compatibility does across positions, and opens it; a member opens the chart', async ({
  phone,
}) => {
  await openGroup(phone, [horse, ox]);
  await expect(phone.screen.getByTestId('cell')).toHaveText(['–', '–', 'day–year 子丑 combine', '–', '–']);
  await phone.screen.getByTestId('pair').click();
  const branches = phone.screen.getByTestId('branches');
  await expect(branches).toContainText(/^子丑 combine말띠 day branch 子 ↔. 소띠 year branch 丑/);
  await expect(branches.getByText(/combine|clash/)).toHaveCount(1);
  await phone.tap('Back');
  await phone.row(/^소띠 Friend/);
  await phone.expectPillars('chart', '辛丑 丁酉 丙寅 己亥');
});

test('groups: what depends on the side of 입춘 is marked, in the grid and in Compatibility', async ({ phone }) => {
  await openGroup(phone, [ipchun, rat]);
  await expect(phone.screen.getByTestId('member').first()).toContainText('year uncertain');
  await expect(phone.screen.getByTestId('cell')).toHaveText([
    '–',
    '–',
    'day–month 子午 clash',
    'month–year 丑子 combine ?',
    'year 午子 clash ?',
  ]);
  await expect(phone.screen).toContainText('? depends on an uncertain year or month pillar');
  await phone.screen.getByTestId('pair').click();
  await expect(phone.screen.getByTestId('branches')).toContainText('子午 clash입춘 day branch');
  await expect(phone.screen.getByTestId('branches')).toContainText('子午 clash · uncertain입춘 year branch');
  await expect(phone.screen.getByTestId('balance')).toHaveText(
    '입춘쥐띠0 or 1Wood21 or 2Fire21 or 2Earth21 or 2Metal11Water1',
  );
});

test('groups: namesakes show their birth dates', async ({ phone }) => {
  await openGroup(phone, [client('김민준', '1960-01-02'), client('김민준', '1990-03-04'), rat]);
  await expect(phone.screen.getByTestId('member')).toHaveText([
    /^김민준 \(1960-01-02\)/,
    /^김민준 \(1990-03-04\)/,
    /^쥐띠Friend/,
  ]);
  await phone.row(/^김민준 \(1960-01-02\) · 김민준 \(1990-03-04\)/);
  await expect(phone.screen.getByTestId('day-stems')).toContainText('김민준 (1960-01-02) to 김민준 (1990-03-04)');
});

test('groups: a large group is drawn as it scrolls', async ({ phone, page }) => {
  const members = Array.from({ length: 60 }, (_, index) => client(`회원${index}`, `${1940 + index}-07-15`));
  await openGroup(phone, members);
  const rows = phone.screen.getByTestId(/^(member|pair)$/);
  await expect(phone.screen).toContainText('60 members');
  expect(await rows.count()).toBeLessThan(40);
  await rows.first().hover();
  await expect(async () => {
    await page.mouse.wheel(0, 500_000);
    await expect(phone.screen.getByText('회원58 · 회원59')).toBeInViewport({ timeout: 500 });
  }).toPass();
  expect(await rows.count()).toBeLessThan(80);
});

test('groups: leaving New group or Add family member half way leaves no group', async ({ phone }) => {
  await phone.signIn(rat);
  await phone.openClient('쥐띠');
  await phone.tab('Groups');
  await phone.tap('Add to a group');
  await nameNewGroup(phone, '하나');
  await expect(phone.drawer).toContainText('Relation of 쥐띠');
  await phone.tap('Close');
  await phone.tap('Client actions');
  await phone.tap('Add family member');
  await phone.choose('Child');
  await phone.tap('Back');
  await phone.button('Client actions').waitFor();
  await phone.tap('Back');
  await phone.tab('More');
  await phone.tap('Groups');
  await nameNewGroup(phone, '둘');
  await pick(phone, '쥐띠');
  await phone.tap('Close');
  await phone.open('/groups');
  await expect(phone.screen).toContainText('No groups yet');
});

test('groups: a new family of four takes at most 25 taps, and its next member joins the same group', async ({
  phone,
  page,
}) => {
  const account = await phone.signIn();
  await page.evaluate(() => {
    window.taps = 0;
    document.addEventListener('pointerdown', () => window.taps++, true);
  });
  async function enter(name, gender, date, relation) {
    await expect(phone.field('Name')).toBeFocused();
    await page.keyboard.insertText(name);
    await phone.choose(gender);
    if (relation) await phone.choose(relation);
    for (const [field, text] of [
      ['Birth date', date],
      ['Birth time', '1030'],
    ]) {
      await phone.field(field).click();
      await page.keyboard.insertText(text);
    }
    await phone.tap('Save');
  }
  async function addFamily(...member) {
    await phone.tap('Client actions');
    await phone.tap('Add family member');
    await enter(...member);
  }
  await phone.tap('Add chart');
  await enter('성춘향', 'Female', '870715');
  await addFamily('이몽룡', 'Male', '850301', 'Spouse');
  for (const [name, date] of [
    ['이첫째', '20150505'],
    ['이둘째', '20180808'],
  ]) {
    await phone.tap('New chart');
    await enter(name, 'Female', date, 'Child');
  }
  const members = phone.screen.getByTestId('member');
  await expect(members).toHaveText([/성춘향Self/, /이몽룡Spouse/, /이첫째Child/, /이둘째Child/]);
  expect(await page.evaluate(() => window.taps)).toBeLessThanOrEqual(25);

  await phone.row(/^성춘향 Self/);
  await addFamily('월매', 'Female', '600101', 'Parent');
  await expect(members).toHaveCount(5);
  await expect.poll(() => account.records('group')).toMatchObject([{ name: '성춘향’s family' }]);
});

test('groups: a client in the bin is in no group or comparison, and a group can go to the bin', async ({ phone }) => {
  const binned = client('변학도', '1970-01-01', null, { binnedAt: new Date().toISOString() });
  await openGroup(phone, [rat, binned, horse]);
  await expect(phone.screen.getByTestId('member')).toHaveText([/쥐띠/, /말띠/]);
  await expect(phone.screen.getByTestId('pair')).toHaveCount(1);
  await phone.tap('Group actions');
  await phone.tap('Delete');
  await phone.tap('Move to bin');
  await expect(phone.screen).toContainText('No groups yet');
  await phone.open(`/compare?client=${binned.record.id}&other=${rat.record.id}`);
  await expect(phone.screen.getByTestId('compared')).toHaveText([/쥐띠/]);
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
    '己 · 甲쥐띠 己 ↔\ufe0e 말띠 甲stem combine쥐띠 to 말띠Direct Wealth말띠 to 쥐띠Direct Officer',
  );
  await expect(phone.screen.getByTestId('branches')).toContainText(
    /子午 clash쥐띠 year branch 子 ↔. 말띠 year branch 午/,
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

test('compare: a client’s menu opens Compatibility, with 형, 파, 해 and 원진, day branches first', async ({
  phone,
}) => {
  await phone.signIn(horse, rat, ox);
  await phone.openClient('쥐띠');
  await phone.tap('Client actions');
  await phone.tap('Compatibility');
  await phone.tap('Choose a client');
  await pick(phone, '소띠');
  const relations = phone.screen.getByTestId('branches').getByText(/^\p{Script=Han}{2} /u);
  await expect(relations).toHaveCount(8);
  const named = await relations.allTextContents();
  expect(named.slice(0, 3).sort()).toEqual(['卯酉 clash', '寅巳 harm', '寅巳 punishment']);
  expect(named.slice(3).sort()).toEqual(['丑午 harm', '丑午 wonjin', '子丑 combine', '子酉 break', '巳亥 clash']);
  await expect(phone.screen).not.toContainText('six characters');

  await phone.tap('Remove 소띠');
  await phone.tap('Choose a client');
  await pick(phone, '말띠');
  await expect(phone.screen.getByTestId('branches')).toContainText(
    /^子卯 punishment쥐띠 day branch 卯 ↔. 말띠 day branch 子/,
  );
  await expect(phone.screen).toContainText('말띠 has no hour pillar, so six characters are counted.');
});

test('compare: an uncertain year shows both pillars, and a settled one says which side was taken', async ({
  phone,
}) => {
  const settled = client('정함', '1990-02-04', null, { termChoice: { side: 'before', solarBirthDate: '1990-02-04' } });
  await phone.signIn(ipchun, settled);
  await phone.open(`/compare?client=${ipchun.record.id}&other=${settled.record.id}`);
  await expect(phone.screen.getByTestId('compared')).toHaveText([
    /year uncertain.*戊.*寅.*or 丁丑.*庚.*午.*or 己巳/,
    /^(?!.*(uncertain|or \p{Script=Han})).*taken as before the term.*丁.*丑.*己.*巳/u,
  ]);
});

const listedMembers = (phone) => phone.screen.getByTestId('member');

/** A group whose first member is its self. */
const headedBy = (name, clients, relation) =>
  inOrder(group(name, clients, relation)).map((change, index) =>
    index === 1 ? { ...change, record: { ...change.record, relation: 'self' } } : change,
  );

async function addFamilyTo(phone, name) {
  await phone.openClient(name);
  await phone.tap('Client actions');
  await phone.tap('Add family member');
  return phone.screen.getByRole('radiogroup', { name: 'Group' });
}

test('family: a child’s relatives join her mother’s group, picked or typed, and none is doubled', async ({ phone }) => {
  const brother = client('아우', '2023-03-03');
  const account = await phone.signIn(rat, horse, ox, brother, headedBy('쥐띠네', [rat, ox], 'child'));
  const groups = await addFamilyTo(phone, '소띠');
  await expect(groups.getByRole('radio')).toHaveText(['쥐띠네', 'New family']);
  await expect(groups.getByRole('radio', { checked: true })).toHaveText('쥐띠네');
  await expect(phone.screen).toContainText('Relation to 쥐띠');
  await phone.tap('Choose a client');
  await expect(phone.drawer.getByTestId('client')).toHaveCount(2);
  await pick(phone, '말띠');
  await phone.choose('Spouse');
  await expect(listedMembers(phone)).toHaveCount(3);

  await phone.tap('New chart');
  await phone.fillChart({ name: '아우', date: '230303' });
  await phone.choose('Child');
  await expect(phone.screen).toContainText('A client with this name and birth date already exists.');
  await phone.tap('Use that client');
  await expect(listedMembers(phone)).toHaveText([/쥐띠Self/, /소띠Child/, /말띠Spouse/, /아우Child/]);
  await expect.poll(() => account.records('member')).toHaveLength(4);
  expect([await account.records('client'), await account.records('group')].map((all) => all.length)).toEqual([4, 1]);
});

test('family: a relation that is chosen before the client is not asked again', async ({ phone }) => {
  const account = await phone.signIn(rat, horse);
  await addFamilyTo(phone, '쥐띠');
  await phone.choose('Spouse');
  await phone.tap('Choose a client');
  await pick(phone, '말띠');
  await expect(listedMembers(phone)).toHaveText([/쥐띠Self/, /말띠Spouse/]);
  await expect.poll(() => account.records('member')).toHaveLength(2);
});

test('family: the self of an unrelated group begins a new family, unless that group is chosen', async ({ phone }) => {
  await phone.signIn(rat, horse, headedBy('동업', [rat, horse], 'other'));
  const groups = await addFamilyTo(phone, '쥐띠');
  await expect(groups.getByRole('radio', { checked: true })).toHaveText('New family');
  await phone.fillChart({ name: '첫째', date: '150505' });
  await phone.choose('Child');
  await phone.tap('Save');
  await expect(listedMembers(phone)).toHaveText([/쥐띠Self/, /첫째Child/]);

  await phone.open();
  await addFamilyTo(phone, '쥐띠');
  await expect(groups.getByRole('radio', { checked: true })).toHaveText('쥐띠’s family');
  await phone.choose('동업');
  await phone.fillChart({ name: '동료', date: '800505' });
  await phone.tap('Save');
  await expect(listedMembers(phone)).toHaveText([/쥐띠Self/, /말띠Other/, /동료Other/]);
});

test('groups: a second self takes the place of the first, who becomes her parent', async ({ phone }) => {
  const family = headedBy('식구', [rat, ox], 'child');
  const account = await phone.signIn(rat, ox, family);
  await phone.open(`/group/${family[0].record.id}`);
  await phone.tap('Relation of 소띠');
  await phone.choose('Self');
  await expect(listedMembers(phone).filter({ hasText: 'Self' })).toHaveText([/소띠/]);
  await expect(listedMembers(phone).filter({ hasText: '쥐띠' })).toContainText('Parent');
  const stored = async () => (await account.records('member')).map(({ relation }) => relation).sort();
  await expect.poll(stored).toEqual(['parent', 'self']);
});

test('groups: twins of one name are told apart in the grid and the picker', async ({ phone }) => {
  const twins = ['10:05', '10:12'].map((time) => client('아기', '2021-09-15', time));
  await openGroup(phone, twins);
  await phone.row(/^아기 \(10:05\) · 아기 \(10:12\)/);
  await phone.tap('Remove 아기 (10:05)');
  await phone.tap('Remove 아기');
  await phone.tap('Choose a client');
  for (const time of ['10:05', '10:12']) {
    await expect(phone.drawer.getByTestId('client').filter({ hasText: time })).toHaveCount(1);
  }
});

test('compare: a partner who is no client yet is added from the picker, and Compatibility returns', async ({
  phone,
}) => {
  const account = await phone.signIn(rat);
  await phone.open(`/compatibility?client=${rat.record.id}`);
  await phone.tap('Choose a client');
  await phone.drawer.getByRole('textbox').pressSequentially('말띠');
  await phone.tap('New chart');
  await expect(phone.field('Name')).toHaveValue('말띠');
  await phone.choose('Female');
  await phone.type('Birth date', '900628');
  await phone.toggle('Unknown');
  await phone.tap('Save');
  await expect(phone.screen.getByTestId('compared')).toHaveText([/쥐띠/, /말띠/]);
  await expect(phone.screen.getByTestId('day-stems')).toContainText('stem combine');
  await expect.poll(() => account.records('client')).toHaveLength(2);
  await phone.page.reload();
  await expect(phone.screen.getByTestId('compared')).toHaveText([/쥐띠/, /말띠/]);
});

test('clients: one who is added or renamed while an index letter is chosen shows', async ({ phone }) => {
  await phone.signIn(rat, horse);
  const listed = phone.screen.getByTestId('client');
  await phone.choose('Name');
  await phone.choose('ㅁ');
  await expect(listed).toHaveText([/말띠/]);
  await phone.addClient({ name: '성춘향', date: '870715' });
  await phone.tap('Back');
  await expect(listed).toHaveText([/성춘향/]);
  await phone.openClient('성춘향');
  await phone.tap('Client actions');
  await phone.tap('Edit');
  await phone.type('Name', '한춘향');
  await phone.tap('Save');
  await phone.button('Client actions').waitFor();
  await phone.tap('Back');
  await expect(listed).toHaveText([/한춘향/]);
});
