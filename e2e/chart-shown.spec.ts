import { client, group, session } from './support/records';
import { expect, test } from './support/test';

const MARKERS = /TOPIC|NOTE|STANDING|TAG|9999|OTHER|TYPED|event/;

async function openMarked(phone) {
  const marked = client('성춘향', '1987-07-15', '10:00', {
    memo: 'TAG',
    phone: '010-9999-0000',
    standingNote: '2026 STANDING',
  });
  const partner = client('OTHER');
  await phone.signIn(marked, partner, session(marked, 'TOPIC', 'NOTE'), group('OTHER family', [marked, partner]));
  await phone.openSessions('성춘향');
  for (const marker of ['TOPIC', 'NOTE', 'STANDING', 'TAG', '9999']) await expect(phone.screen).toContainText(marker);
}

async function expectChartAlone(phone) {
  await phone.expectPillars('shown-chart', '丁卯 丁未 乙丑 庚辰');
  await expect(phone.screen.getByTestId('cycles')).toContainText('辛亥');
  // All that a screen reader could reach, on any screen.
  expect(await phone.page.locator('body').ariaSnapshot()).not.toMatch(MARKERS);
  await expect(phone.screen).not.toContainText(MARKERS);
}

test('private: Show to client has no topic, note, standing note, tag, phone or other person, and no stars until asked', async ({
  phone,
}) => {
  await openMarked(phone);
  await phone.tap('Show to client');
  await expectChartAlone(phone);
  await expect(phone.screen).not.toContainText(/Hwagae|Gwasuk|Samjae/);
  await phone.toggle('Show stars');
  await expect(phone.screen).toContainText('Gwasuk');
  await phone.tap('Stop showing');
  await phone.tap('Show to client');
  await expectChartAlone(phone);
  await expect(phone.screen).not.toContainText('Gwasuk');
});

test('private: Show to client is left only by its button, and the editor keeps what was typed', async ({ phone }) => {
  await openMarked(phone);
  await phone.tap('New session');
  await phone.field('Topic').fill('TYPED');
  await phone.tap('Show to client');
  await expectChartAlone(phone);
  for (let slips = 0; slips < 2; slips++) {
    await phone.page.goBack();
    await expect(phone.page).toHaveURL(/\/show\//);
    await expectChartAlone(phone);
  }
  await phone.tap('Stop showing');
  await expect(phone.field('Topic')).toHaveValue('TYPED');
});
