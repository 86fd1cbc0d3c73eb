// Every screen, in both languages and themes, from a small phone with large text to a tablet.
// With SCREENSHOTS set to a folder, a picture of each is left there.
import { expect, test } from './support/test';
import { tour } from './support/tour';

const AXE = require.resolve('axe-core/axe.min.js');

const VIEWS = [
  { language: 'ko', colorScheme: 'light', width: 390, height: 844, textScale: 1 },
  { language: 'en', colorScheme: 'dark', width: 390, height: 844, textScale: 1 },
  { language: 'en', colorScheme: 'light', width: 320, height: 568, textScale: 1 },
  { language: 'ko', colorScheme: 'dark', width: 320, height: 700, textScale: 2 },
  { language: 'en', colorScheme: 'light', width: 390, height: 844, textScale: 2 },
  { language: 'ko', colorScheme: 'dark', width: 820, height: 1180, textScale: 1 },
];

/** Text that runs off the side of the window, outside a row that is meant to scroll. */
function textOffScreen() {
  const scrollsSideways = (element) =>
    element && (getComputedStyle(element).overflowX === 'auto' || scrollsSideways(element.parentElement));
  return [...document.querySelectorAll('[dir=auto]')]
    .filter((text) => !text.closest('[aria-hidden=true]') && !scrollsSideways(text))
    .filter((text) => text.getBoundingClientRect().right > innerWidth + 1 || text.getBoundingClientRect().left < -1)
    .map((text) => text.textContent);
}

async function seriousFindings() {
  const { violations } = await window.axe.run({ iframes: false, resultTypes: ['violations'] });
  return violations
    .filter(({ impact }) => impact === 'serious' || impact === 'critical')
    .map(({ id, nodes }) => `${id}: ${nodes[0].html.slice(0, 160)} ${nodes[0].failureSummary}`);
}

for (const { language, colorScheme, width, height, textScale } of VIEWS) {
  const view = `${language}-${colorScheme}-${width}-x${textScale}`;
  test.describe(() => {
    test.use({
      locale: language,
      colorScheme,
      viewport: { width, height },
      deviceScaleFactor: process.env.SCREENSHOTS ? 2 : 1,
    });

    test(`screens: ${view} has no text off screen and nothing serious for axe`, async ({ phone, page }) => {
      test.slow();
      await page.addInitScript({ path: AXE });
      const browser = await page.context().newCDPSession(page);
      await browser.send('Page.setFontSizes', { fontSizes: { standard: 16 * textScale } });
      await tour(phone, language, async (name) => {
        if (process.env.SCREENSHOTS) await page.screenshot({ path: `${process.env.SCREENSHOTS}/${view}/${name}.png` });
        expect.soft(await page.evaluate(textOffScreen), name).toEqual([]);
        expect.soft(await page.evaluate(seriousFindings), name).toEqual([]);
      });
    });
  });
}
