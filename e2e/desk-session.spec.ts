import { client, session } from './support/records';
import { expect, test } from './support/test';
import { typeKeys } from './support/typing';

const chunhyang = client('성춘향', undefined, undefined, { standingNote: 'STANDINGMARK' });
const FOR_CLIENT = 'Text for the client';

async function startSession(phone, [width, height]) {
  await phone.page.clock.setSystemTime('2027-01-06T14:00:00+09:00');
  await phone.page.setViewportSize({ width, height });
  await phone.signIn(chunhyang, session(chunhyang, 'TOPICMARK', 'NOTEMARK'));
  await phone.open(`/client/${chunhyang.record.id}`);
  await phone.tap('New session');
  return phone.page
    .getByRole('complementary')
    .filter({ has: phone.page.getByTestId('chart') })
    .last();
}

for (const size of [
  [820, 1180],
  [1180, 820],
  [1440, 900],
]) {
  test(`desk: at ${size.join(' × ')} the chart stands beside both texts, and private notes open next to them`, async ({
    phone,
    page,
  }) => {
    const beside = await startSession(phone, size);
    const texts = [phone.field('Note'), phone.field(FOR_CLIENT)];
    for (const part of [...texts, beside.getByTestId('chart'), beside.getByTestId('cycles')])
      await expect(part).toBeInViewport({ ratio: 0.99 });
    await expect(beside.getByTestId('months').getByRole('button')).toHaveCount(12);
    if (size[0] > 820) await expect(beside.getByTestId('months')).toBeInViewport();
    await expect(page.getByText(/MARK/).filter({ visible: true })).toHaveCount(0);

    await phone.tap('Insert twelve months');
    await page.keyboard.press('ArrowDown');
    await expect(beside.getByTestId('months').getByRole('button', { pressed: true })).toContainText('Mar');

    await phone.tap('Earlier sessions');
    await beside.getByTestId('session').click();
    await expect(beside).toContainText('NOTEMARK');
    await phone.type('Note', '읽으며 씀');
    await phone.tap('Standing note');
    await phone.type('Standing note', '정관격');
    for (const text of texts) await expect(text).toBeInViewport({ ratio: 0.99 });
    await page.keyboard.press('Escape');
    await expect(phone.field('Standing note')).toBeHidden();
    await phone.tap('Standing note');
    await expect(phone.field('Standing note')).toHaveValue('정관격');
    await expect(phone.field('Note')).toHaveValue('읽으며 씀');
  });
}

test('desk: resizing the editor loses no text, caret or half-composed syllable', async ({ phone, page }) => {
  await startSession(phone, [1440, 900]);
  const inputMethod = await page.context().newCDPSession(page);
  const compose = (text) => inputMethod.send('Input.imeSetComposition', { text, selectionStart: 1, selectionEnd: 1 });
  await phone.tap('Standing note');
  for (const name of [FOR_CLIENT, 'Standing note']) {
    await phone.type(name, '앞뒤');
    await page.keyboard.press('ArrowLeft');
    for (const [text, width] of [
      ['ㅎ', 820],
      ['하', 390],
      ['한', 1440],
    ]) {
      await compose(text);
      await page.setViewportSize({ width, height: 900 });
      await expect(phone.screen.getByTestId('chart-strip')).toHaveCount(width === 390 ? 1 : 0);
    }
    await page.keyboard.insertText('한');
    await typeKeys(page, '글');
    await expect(phone.field(name)).toHaveValue('앞한글뒤');
  }
});
