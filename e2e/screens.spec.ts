// Every screen, in both languages and themes, from a small phone with large text to a desk.
// With SCREENSHOTS set to a folder, a picture of each is left there.
import { readdirSync } from 'node:fs';
import { basename, join } from 'node:path';
import { wordsIn } from '../apps/mobile/lib/i18n';
import { samplePractice } from './support/sample-practice';
import { expect, test } from './support/test';

const AXE = require.resolve('axe-core/axe.min.js');

// Each file of tour/ walks one area's screens, starting from Clients. It may export more `records` for the sample practice.
const TOURS = readdirSync(join(__dirname, 'tour')).map((file) => basename(file, '.ts'));

const VIEWS = [
  { language: 'ko', colorScheme: 'light', width: 390, height: 844, textScale: 1 },
  { language: 'en', colorScheme: 'dark', width: 390, height: 844, textScale: 1 },
  { language: 'en', colorScheme: 'light', width: 320, height: 568, textScale: 1 },
  { language: 'ko', colorScheme: 'dark', width: 320, height: 700, textScale: 2 },
  { language: 'en', colorScheme: 'light', width: 390, height: 844, textScale: 2 },
  { language: 'ko', colorScheme: 'dark', width: 820, height: 1180, textScale: 1 },
  { language: 'en', colorScheme: 'light', width: 1180, height: 820, textScale: 1 },
  { language: 'ko', colorScheme: 'light', width: 1440, height: 900, textScale: 1 },
];

/** The areas that change again past a tablet's width. The rest are one column there, and are toured only for pictures. */
const WIDE_TOURS = process.env.SCREENSHOTS ? TOURS : ['chart', 'import', 'log', 'sheet', 'writing'];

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

    for (const area of width > 1000 ? WIDE_TOURS : TOURS) {
      test(`screens: ${area} in ${view} has no text off screen and nothing serious for axe`, async ({
        phone,
        page,
      }) => {
        test.slow();
        await page.addInitScript({ path: AXE });
        const browser = await page.context().newCDPSession(page);
        await browser.send('Page.setFontSizes', { fontSizes: { standard: 16 * textScale } });
        const t = wordsIn(language);
        async function check(name) {
          if (process.env.SCREENSHOTS)
            await page.screenshot({ path: `${process.env.SCREENSHOTS}/${view}/${name}.png` });
          expect.soft(await page.evaluate(textOffScreen), name).toEqual([]);
          expect.soft(await page.evaluate(seriousFindings), name).toEqual([]);
        }
        async function seen(name, locator) {
          await locator.first().waitFor();
          await page.waitForFunction(() => document.getAnimations().length === 0);
          await check(name);
        }
        // eslint-disable-next-line @typescript-eslint/no-require-imports -- Playwright compiles only what is required.
        const { tour, records, beforeSignIn } = require(`./tour/${area}`);
        await beforeSignIn?.({ phone, t, seen });
        const account = await phone.signIn(samplePractice(), records?.() ?? []);
        await tour({
          phone,
          account,
          t,
          seen,
          scrolledTo: (name, locator) =>
            locator.evaluate((element) => element.scrollIntoView()).then(() => check(name)),
          inScreen: (testId) => phone.screen.getByTestId(testId),
          back: () => phone.tap(t.common.back),
        });
      });
    }
  });
}
