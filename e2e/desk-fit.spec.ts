import { client } from './support/records';
import { expect, test } from './support/test';

test.use({ viewport: { width: 1440, height: 900 } });

test('desk: at 1440 English needs no scrolling either, and a caution does not move the years', async ({
  phone,
  page,
}) => {
  await page.clock.setFixedTime('2027-01-06T03:00:00Z');
  // 입춘 fell on the second birth's day, and its time is unknown.
  await phone.signIn([client('성춘향'), client('심청', '1996-02-04', null)]);
  for (const name of ['성춘향', '심청']) {
    await page.getByTestId('client').filter({ hasText: name, visible: true }).click();
    await expect(phone.screen.getByTestId('hero')).toContainText(name);
    for (const id of ['chart', 'cycles', 'years', 'months', 'luck-relations'])
      await expect(page.getByTestId(id)).toBeInViewport({ ratio: 0.99 });
  }
  await expect(page.getByRole('radio', { name: /^Before the term/ })).toBeInViewport({ ratio: 0.99 });
  await expect(page.getByRole('radio', { name: 'Created' })).toBeInViewport({ ratio: 0.99 });
});

test('desk: Show to client has the chart beside all ten cycles and years', async ({ phone, page }) => {
  await phone.signIn([client('성춘향')]);
  await phone.openClient('성춘향');
  await phone.tap('Show to client');
  await expect(page.getByTestId('shown-chart')).toBeInViewport({ ratio: 0.99 });
  for (const id of ['cycles', 'years']) {
    const cells = phone.screen.getByTestId(id).getByRole('button');
    for (const cell of [cells.first(), cells.last()]) await expect(cell).toBeInViewport({ ratio: 0.99 });
  }
});
