import { randomUUID } from 'node:crypto';
import { mkdirSync, readdirSync, readFileSync } from 'node:fs';
import { join } from 'node:path';
import { Script } from 'node:vm';
import { expect, test as base } from '@playwright/test';
import { startServer } from '../support/server';
import { launch } from './device';
import { userOf } from './user';

const NOTE = '3월쯤 분당으로 이사를 생각 중.';

/** What each route shows once it is open. A route that is missing here fails the test. */
const ROUTES = {
  '/': '성춘향',
  '/calendar': 'Today',
  '/search': '[Search',
  '/more': 'Sync now',
  '/bin': 'Bin',
  '/client/new': '[Birth date',
  '/client/[id]': 'New session',
  '/client/[id]/edit': '[Birth date: 1987-07-15]',
  '/compare': 'Chart comparison',
  '/compatibility': 'Compatibility',
  '/follow-ups': 'Follow-ups',
  '/groups': 'Groups',
  '/group/[id]': '성가네',
  '/import': 'Choose a file',
  '/manual': 'Find an old case',
  '/paywall': 'Restore purchases',
  '/phrases': 'No phrases yet',
  '/session/[id]': `[Note: ${NOTE}]`,
  '/sheet/[id]': 'Share',
  '/show/[id]': '庚',
  '/standing-note/[id]': '[Standing note',
  // With no form behind it, it opens one.
  '/unsaved': '[Birth date',
};

const routesOfTheApp = () =>
  readdirSync(join(__dirname, '../../apps/mobile/app/(practice)'), { recursive: true })
    .filter((file) => file.endsWith('.tsx') && !file.endsWith('_layout.tsx'))
    .map((file) => `/${file}`.replace(/\/\([^)]+\)|\/index\.tsx|\.tsx/g, '') || '/');

const sourceOf = (platform) => readFileSync(process.env[`BUNDLE_${platform}`], 'utf8');

const test = base.extend({
  /** Launches a bundle on the device of that name, after ending the launch before. */
  // eslint-disable-next-line no-empty-pattern -- Playwright reads what a fixture needs from this pattern.
  world: async ({}, provide, testInfo) => {
    const server = await startServer();
    const devices = {};
    let running;
    function start(platform, bundle, name) {
      running?.stop();
      expect(running?.faults ?? []).toEqual([]);
      const folder = testInfo.outputPath(name);
      mkdirSync(folder, { recursive: true });
      running = launch(bundle, { platform, folder, kept: (devices[name] ??= new Map()), serverUrl: server.url });
      return { ...running, ...userOf(running) };
    }
    await provide({ server, start });
    running?.stop();
    await server.stop();
  },
});

async function expectChart(user) {
  await user.see('New session');
  const pillars = await Promise.all(['year', 'month', 'day', 'hour'].map((at) => user.textAt(`pillar-${at}`)));
  expect(pillars.map((text) => text.replace(/\P{Script=Han}/gu, ''))).toEqual(['丁卯', '丁未', '乙丑', '庚辰']);
}

async function workADay({ server, start }, platform, source) {
  const [bundle, email] = [new Script(source, { filename: `${platform}.js` }), 'reader@example.com'];
  let user = start(platform, bundle, 'first');
  await user.signIn(email, server.nextCode(email));
  await user.see('No clients yet');

  await user.tap('Add chart');
  await user.type('Name', '성춘햔\b향');
  await user.tap('Female');
  await user.type('Birth date', '1987-08\b7-15');
  await user.type('Birth time', '10:00');
  await user.tap('Save');
  await expectChart(user);

  await user.tap('New session');
  await user.type('Topic', '이사 시기');
  await user.type('Note', NOTE);
  await user.tap('Save');
  await user.see('New session');

  await user.tap('Export PDF');
  await user.tap('Share');
  const sheet = await user.until('a shared file', () => user.shared[0]);
  expect(decodeURI(sheet.uri)).toMatch(/성춘향.*\.pdf$/);
  expect(Buffer.from(sheet.content).toString()).toMatch(/성춘향.*庚/s);

  user = start(platform, bundle, 'first');
  await user.tap('성춘향');
  await expectChart(user);
  await user.tap('Back');
  await user.tap('More');
  await user.tap('Sync now');
  await user.see('All synced');

  const account = await server.account(email);
  const [[client], [session]] = [await account.records('client'), await account.records('session')];
  expect([client.solarBirthDate, client.birthTime, session.note]).toEqual(['1987-07-15', '10:00', NOTE]);
  const { ownerId, createdAt, updatedAt, deletedAt } = client;
  const group = { id: randomUUID(), name: '성가네', ownerId, createdAt, updatedAt, deletedAt };
  await account.call('POST', '/sync/push', { changes: [{ kind: 'group', record: group }] });

  user = start(platform, bundle, 'second');
  await user.signIn(email, server.nextCode(email));
  await user.see('성춘향');
  for (const [route, shown] of Object.entries(ROUTES)) {
    const { id } = { session, group }[route.split('/')[1]] ?? client;
    user = start(platform, bundle, 'second');
    await user.see('성춘향');
    if (route !== '/') expect(user.screen()).not.toContain(shown);
    user.follow(route.replace('[id]', id));
    await test.step(route, () => user.see(shown));
  }
  expect(user.faults).toEqual([]);
}

test('every route of the app is opened', () => {
  expect(Object.keys(ROUTES).sort()).toEqual(routesOfTheApp().sort());
});

for (const platform of ['ios', 'android']) {
  test(`${platform}: a day's work, a relaunch, a second phone and every route, with no error or warning`, ({ world }) =>
    workADay(world, platform, sourceOf(platform)));

  test(`${platform}: the day fails when a module that it needs is blank`, async ({ world }) => {
    const gradient = /^__d\(.*ExpoLinearGradient.*\},(\d+),\[[\d,]*\]\);$/m;
    expect(sourceOf(platform)).toMatch(gradient);
    const blanked = sourceOf(platform).replace(gradient, '__d(function(){},$1,[]);');
    await expect(workADay(world, platform, blanked)).rejects.toThrow(/Error/);
  });
}
