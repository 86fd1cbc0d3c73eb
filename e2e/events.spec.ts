import { client, session } from './support/records';
import { expect, test } from './support/test';

const NOTE = '정관격\n2021.5 수술\n19년 1월 이직\n10년 다닌 회사\n2000만원 대출';

const part = (phone, testId) => phone.screen.getByTestId(testId);
const year = (phone, number) => part(phone, 'years').getByRole('button', { name: new RegExp(`^${number}`) });
const marked = (phone, row) =>
  part(phone, row)
    .getByRole('button')
    .filter({ has: phone.page.getByRole('img', { name: /event/ }) });

async function show(phone) {
  const chunhyang = client('성춘향', '1987-07-15', '10:00', { standingNote: NOTE });
  await phone.page.clock.setFixedTime('2027-01-06T03:00:00Z');
  await phone.signIn(chunhyang, session(chunhyang, '이사', '분당으로'));
  await phone.openClient('성춘향');
}

async function expectNote(phone, text) {
  await phone.tab('Sessions');
  await phone.row(/Standing note.*정관격/);
  await expect(phone.field('Standing note')).toHaveValue(text);
}

test('events: lines of the note are counted and marked, open with a tap, and close on leaving', async ({ phone }) => {
  await show(phone);
  await expect(phone.button('2 events')).toBeVisible();
  await expect(marked(phone, 'cycles')).toHaveText([/^282015/]);
  await expect(phone.screen).not.toContainText(/정관격|수술|이사|분당/);

  await phone.row(/Last visit 2026-09-12/);
  await expect(phone.drawer).toContainText(/이사.*분당으로.*정관격/);
  await phone.tap('Close');

  await phone.tap('2 events');
  await expect(part(phone, 'events').getByRole('button')).toHaveText([
    '戊戌19년 1월 이직Annual 2018 · Cycle 庚戌',
    '辛丑2021.5 수술Annual 2021 · Cycle 庚戌',
  ]);
  await phone.row(/수술/);
  await expect(year(phone, 2021)).toHaveAttribute('aria-pressed', 'true');
  await expect(marked(phone, 'years')).toHaveText([/^2021/, /^2018/]);

  await phone.tap('Back');
  await phone.openClient('성춘향');
  await expect(phone.button('2 events')).toBeVisible();
  await expect(phone.screen).not.toContainText('수술');
});

test('events: one is added to the chosen year, on the chart or in the editor, as a line of the note', async ({
  phone,
}) => {
  await show(phone);
  await year(phone, 2025).click();
  await phone.tap('Add event');
  await phone.tap('Save');
  await expect(phone.drawer).toContainText('Write what happened.');
  await phone.type('What happened in 2025', '3월 개업식\b');
  await phone.tap('Save');
  await expect(marked(phone, 'years')).toHaveText([/^2025/]);

  await phone.tap('New session');
  await phone.type('Note', '쓰던 글');
  await phone.tap('3 events');
  await phone.row(/수술/);
  await phone.type('What happened in 2021', '퇴사');
  await phone.page.keyboard.press('Enter');
  await expect(phone.button('4 events')).toBeVisible();
  await expect(part(phone, 'chart-strip')).toContainText('2021辛丑');
  await expect(phone.field('Note')).toHaveValue('쓰던 글');

  // The note's own editor has read it already, so its chart offers no way round it.
  await phone.tap('Standing note');
  await phone.field('Standing note').waitFor();
  await part(phone, 'chart-strip').click();
  await expect(phone.drawer.getByRole('button', { name: /event/ }).last()).toHaveAccessibleName('4 events');

  await phone.open();
  await phone.openClient('성춘향');
  await expectNote(phone, `${NOTE}\n2025 3월 개업\n2021 퇴사`);
});

test('events: closing the drawer keeps what was typed, until it is saved or discarded', async ({ phone, page }) => {
  await show(phone);
  await year(phone, 2025).click();
  await phone.tap('Add event');
  await phone.type('What happened in 2025', '개업');
  await phone.tap('Close');
  await expect(phone.drawer.getByRole('alert')).toHaveText(/Discard what you entered/);
  await phone.tap('Save');
  await expect(phone.drawer).toBeHidden();

  await phone.tap('Add event');
  await phone.type('What happened in 2025', '폐업');
  await page.keyboard.press('Escape');
  await phone.tap('Discard');
  await expect(phone.drawer).toBeHidden();

  await phone.tap('Add event');
  await phone.type('What happened in 2025', '가\b ');
  await phone.tap('Close');
  await expect(phone.drawer).toBeHidden();

  await phone.open();
  await phone.openClient('성춘향');
  await expectNote(phone, `${NOTE}\n2025 개업`);
});

test('events: at a desk none is added behind the note that is open beside the session', async ({ phone, page }) => {
  await page.setViewportSize({ width: 1440, height: 900 });
  await show(phone);
  await phone.tap('New session');
  await phone.field('Note').waitFor();
  await phone.tap('Standing note');
  await phone.field('Standing note').waitFor();
  await page
    .getByRole('button')
    .filter({ hasText: /^2 events$/ })
    .click();
  await expect(phone.drawer).toContainText('수술');
  await expect(phone.drawer.getByRole('textbox')).toHaveCount(0);
});

test('events: they stand beside both candidates when the hour is tried both ways', async ({ phone }) => {
  await show(phone);
  // By the clock alone her hour is 辛巳.
  const bothWays = /2021\.5 수술.*庚戌辰戌\sclash · 丑辰\sbreak.*庚戌巳戌\swonjin, gwimun$/;
  await phone.toggle('Verification mode');
  await expect(part(phone, 'candidate-event')).toHaveCount(0);
  await part(phone, 'verification').getByRole('button', { name: '2 events' }).click();
  await expect(part(phone, 'candidate-event').last()).toHaveText(bothWays);

  await phone.tap('Client actions');
  await phone.tap('Edit');
  await part(phone, 'preview').click();
  await phone.tap('Hold');
  await phone.tap('Hour after');
  await phone.screen.getByRole('button', { name: '2 events' }).first().click();
  // The 庚戌 cycle and the 辛丑 year against a 庚辰 hour, and against a 辛巳 one.
  await expect(part(phone, 'candidate-event').last()).toHaveText(bothWays);

  await phone.tap('Use this birth');
  await phone.tap('2 events');
  await expect(part(phone, 'candidate-event').last()).toHaveText(bothWays);
});
