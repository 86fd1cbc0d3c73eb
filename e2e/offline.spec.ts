import { execFileSync } from 'node:child_process';
import { cpSync, readFileSync, renameSync, writeFileSync } from 'node:fs';
import { join } from 'node:path';
import { chromium } from '@playwright/test';
import { BROWSER, PHONE } from './support/device';
import { Phone } from './support/phone';
import { client } from './support/records';
import { startServer } from './support/server';
import { chooseFile, openImport, sampleFile } from './support/spreadsheets';
import { expect, test as base } from './support/test';
import { typeKeys } from './support/typing';

const test = base.extend({
  /** A browser that keeps its profile and runs service workers, and a server of its own with a copy of the build. */
  // eslint-disable-next-line no-empty-pattern -- Playwright reads what a fixture needs from this pattern.
  desk: async ({}, provide, { outputDir }) => {
    const settings = { WEB_DIR: join(outputDir, 'web'), DATA_DIR: join(outputDir, 'data') };
    cpSync(process.env.WEB_DIR, settings.WEB_DIR, { recursive: true });
    const phone = new Phone(null, await startServer(settings), 'desk@example.com');
    const { port } = new URL(phone.server.url);
    let browser;
    let running = phone.server;
    const desk = {
      phone,
      webDir: settings.WEB_DIR,
      async restartBrowser() {
        await browser?.close();
        const options = { ...BROWSER, ...PHONE, serviceWorkers: 'allow' };
        browser = await chromium.launchPersistentContext(join(outputDir, 'profile'), options);
        browser.on('weberror', (error) => phone.errors.push(error.error().message));
        phone.page = await browser.newPage();
      },
      async stopServer() {
        await running?.stop();
        running = null;
      },
      startServer: async () => (phone.server = running = await startServer({ ...settings, PORT: port })),
    };
    await desk.restartBrowser();
    await provide(desk);
    await browser.close();
    await desk.stopServer();
    expect(phone.errors).toEqual([]);
  },
});

const isKept = (page) => page.waitForFunction(() => navigator.serviceWorker.controller);
const mainScript = (page) => page.locator('script[src*="/index-"]').first().getAttribute('src');

/** Turns a build into the next: as in any release, its main script has a new name, and the old one is gone. */
function release(webDir, script) {
  const next = script.replace(/[\da-f]{32}/, 'f'.repeat(32));
  const page = join(webDir, 'index.html');
  renameSync(join(webDir, script), join(webDir, next));
  writeFileSync(page, readFileSync(page, 'utf8').replace(script, next));
  execFileSync(process.execPath, [join(__dirname, '../apps/mobile/scripts/write-worker.mjs'), webDir]);
  return next;
}

async function startNote(phone, text) {
  await phone.openClient('성춘향');
  await phone.tap('New session');
  await phone.field('Note').click();
  await typeKeys(phone.page, text);
}

async function openTab(phone) {
  const tab = new Phone(await phone.page.context().newPage(), phone.server, phone.email);
  await tab.open();
  return tab;
}

test('offline start: after one visit it can be installed, and with no server writes, imports, exports and later syncs', async ({
  desk,
}) => {
  test.slow();
  const { phone } = desk;
  const account = await phone.signIn(client('성춘향'));
  await isKept(phone.page);
  const devtools = await phone.page.context().newCDPSession(phone.page);
  expect(await devtools.send('Page.getInstallabilityErrors')).toEqual({ installabilityErrors: [] });
  // Otherwise the browser's own cache could supply a file that the worker lacks.
  await devtools.send('Network.clearBrowserCache');
  await desk.stopServer();
  await desk.restartBrowser();

  await phone.open();
  await phone.openClient('성춘향');
  await phone.writeSession('이사', '서버 없이 쓴 글');
  await phone.page.reload();
  await phone.expectPillars('chart', '丁卯 丁未 乙丑 庚辰');

  await phone.open();
  await openImport(phone);
  await chooseFile(phone, sampleFile('visits.xlsx'));
  await phone.tap('Import 24 clients');
  await phone.tap('Go to Clients');
  await phone.tab('More');
  await phone.row(/Export to a spreadsheet/);
  const [file] = await Promise.all([phone.page.waitForEvent('download'), phone.tap('Export')]);
  expect(file.suggestedFilename()).toMatch(/\.xlsx$/);

  await desk.startServer();
  await phone.open();
  await phone.syncNow();
  expect(await account.records('client')).toHaveLength(25);
  expect(await account.records('session')).toContainEqual(expect.objectContaining({ note: '서버 없이 쓴 글' }));
  expect(await (await phone.open('/health')).json()).toEqual({ ok: true });
});

test('offline start: a new release waits to be accepted, keeps a draft, and replaces an old tab before that opens the records', async ({
  desk,
}) => {
  test.slow();
  const { phone } = desk;
  await phone.signIn(client('성춘향'));
  await isKept(phone.page);
  const oldTab = await openTab(phone);
  await oldTab.button('Use here').waitFor();
  const old = await mainScript(phone.page);
  const next = release(desk.webDir, old);

  await phone.page.bringToFront();
  await startNote(phone, '쓰다 만 글');
  await phone.open();
  await phone.button('Update').waitFor({ timeout: 30_000 });
  expect(await mainScript(phone.page)).toBe(old);
  await desk.stopServer();
  await Promise.all([phone.page.waitForEvent('load'), phone.tap('Update')]);
  expect(await mainScript(phone.page)).toBe(next);
  await phone.tap('Continue');
  await expect(phone.field('Note')).toHaveValue('쓰다 만 글');

  expect(await mainScript(oldTab.page)).toBe(old);
  await oldTab.tap('Use here');
  await expect(oldTab.screen.getByTestId('client')).toContainText('성춘향');
  expect(await mainScript(oldTab.page)).toBe(next);
});

test('offline start: Use here takes the records from the first tab, whose typing is kept, and they can go back', async ({
  phone,
}) => {
  await phone.signIn(client('성춘향'));
  const second = await openTab(phone);
  await expect(second.screen).toContainText('The app is open in another tab');
  await startNote(phone, '첫 탭에서 쓰던 글');
  await second.tap('Use here');
  await expect(phone.screen).toContainText('The app is open in another tab');
  await second.tap('Continue');
  await expect(second.field('Note')).toHaveValue('첫 탭에서 쓰던 글');

  await second.type('Note', '둘째 탭에서 고친 글');
  await phone.tap('Use here');
  await second.button('Use here').waitFor();
  await phone.open();
  await phone.tap('Continue');
  await expect(phone.field('Note')).toHaveValue('둘째 탭에서 고친 글');
});

test('offline start: a tab that stays for its unsaved chart keeps it, and the other goes on once it is closed', async ({
  phone,
  page,
}) => {
  await phone.signIn(client('성춘향'));
  await phone.tap('Add chart');
  await phone.type('Name', '이몽룡');
  page.on('dialog', (question) => question.dismiss());
  const second = await openTab(phone);
  await second.tap('Use here');
  await expect(second.screen).toContainText('The other tab has not let go');
  await expect(phone.field('Name')).toHaveValue('이몽룡');
  await page.close();
  await expect(second.screen.getByTestId('client')).toContainText('성춘향');
});

for (const isGranted of [false, true]) {
  test(`offline start: unsent changes are ${isGranted ? 'not ' : ''}said to be at risk when the browser ${isGranted ? 'agrees' : 'refuses'} to keep storage`, async ({
    phone,
    page,
  }) => {
    await page.addInitScript((answer) => (navigator.storage.persist = async () => answer), isGranted);
    await phone.signIn(client('성춘향'));
    await phone.goOffline();
    await phone.openClient('성춘향');
    await phone.writeSession('이사', '글');
    await phone.open('/more');
    const state = page.getByRole('button', { name: /Sync now/ });
    await expect(state).toContainText('Sync pending');
    expect((await state.textContent()).includes('may clear unsent changes')).toBe(!isGranted);
    await phone.reconnect();
    await expect(state).toContainText('All synced');
    await expect(state).not.toContainText('may clear');
  });
}
