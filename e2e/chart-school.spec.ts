import { client, session } from './support/records';
import { expect, test } from './support/test';

const part = (phone, testId) => phone.screen.getByTestId(testId);
const lateNight = (name = '방자') => client(name, '1968-11-05', '23:20');
const schoolChart = (within, text) => within.getByTestId('school-chart').filter({ hasText: text });

test('school: the mark opens verification, whose choice holds on every device while sessions keep their pillars', async ({
  phone,
  other,
}) => {
  const bangja = lateNight();
  await phone.signIn(bangja, session(bangja, '첫 상담', '메모'));
  await phone.openClient('방자');
  await phone.expectPillars('chart', /庚辰 丙子$/);
  await phone.row('Another school gives another day or hour pillar');
  await expect(phone.drawer.getByTestId('school-chart')).toHaveText([
    /^丙子庚辰.*In useTrue solar time\s23:04 · Day turns at 23:00/s,
    /^乙亥己卯.*Longitude only\s22:47\sFlat −30 minutes\s22:50/s,
    /^丙子己卯.*Day turns at midnight/s,
  ]);
  await schoolChart(phone.drawer, '乙亥').getByRole('button', { name: 'Use this for this client' }).click();
  await expect(schoolChart(phone.drawer, 'In use')).toContainText('乙亥己卯');
  await expect(phone.drawer.getByTestId('ledger')).toContainText(/Flat −30 minutes.*22:50:00$/);
  await phone.tap('Close');
  await phone.expectPillars('chart', /己卯 乙亥$/);
  await expect(part(phone, 'hero')).toContainText('Flat −30 minutes 22:50');
  await phone.tab('Sessions');
  await phone.expectPillars('session', /庚辰 丙子$/);

  await phone.tap('Back');
  await expect(part(phone, 'client')).toContainText('己卯');
  await phone.syncNow();
  await other.open();
  await other.enterCode();
  await other.openClient('방자');
  await other.expectPillars('chart', /己卯 乙亥$/);
});

test('school: verification lists each distinct chart, and says that all agree only when they do', async ({ phone }) => {
  await phone.signIn(client('여름'), client('심야', '1990-05-05', '23:10'), client('정오', '1990-05-05', '12:00'));
  await phone.openClient('여름');
  await phone.toggle('Verification mode');
  await expect(schoolChart(phone.screen, '辛巳')).toContainText('No correction');
  await expect(phone.screen).not.toContainText('Every school gives this chart');
  await phone.tap('Back');
  await phone.openClient('심야');
  await expect(schoolChart(phone.screen, '戊子庚午')).toContainText(/No correction\s23:10 · Day turns at midnight/);
  await phone.tap('Back');
  await phone.openClient('정오');
  await expect(phone.screen).toContainText('Every school gives this chart');
  await expect(part(phone, 'school-mark')).toHaveCount(0);
});

test("school: one client's rules are chosen with the pillars in view, and named on the chart", async ({ phone }) => {
  await phone.signIn(client('방자', '1990-06-01', '22:00', { gender: 'M' }));
  await phone.openClient('방자');
  await expect(phone.screen).toContainText('starting age 1');
  await phone.row(/^School of calculation/);
  await phone.choose(/^Starting age by whole days/);
  await phone.expectPillars('school-preview', /^庚午 辛巳/);
  await phone.tap('Save');
  await expect(phone.screen).toContainText('starting age 2');
  await expect(part(phone, 'hero')).toContainText('Starting age by whole days');
});

test('school: a new default changes nobody unasked, and shows whose pillars would change', async ({ phone }) => {
  await phone.signIn(lateNight(), client('정오', '1990-05-05', '12:00'));
  async function saveDefault() {
    await phone.tab('More');
    await phone.row(/^School of calculation/);
    await phone.choose(/^Flat −30 minutes/);
    await phone.tap('Save');
  }
  await saveDefault();
  await expect(phone.drawer).toContainText(/2 existing clients.*1 client would change/);
  await expect(phone.drawer.getByTestId('school-change')).toContainText('방자');
  await phone.expectPillars('before', /庚辰 丙子$/);
  await phone.expectPillars('after', /己卯 乙亥$/);
  await phone.tap('Only new clients');
  await phone.tab('Clients');
  const row = part(phone, 'client').filter({ hasText: '방자' });
  await expect(row).toContainText('庚辰');

  await phone.addClient({ name: '향단', date: '1968-11-05', time: '23:20' });
  await phone.expectPillars('chart', /己卯 乙亥$/);
  await phone.tap('Back');

  await saveDefault();
  await phone.tap('Apply to existing clients');
  await phone.tab('Clients');
  await expect(row).toContainText('己卯');
});
