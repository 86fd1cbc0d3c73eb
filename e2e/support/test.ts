import { randomUUID } from 'node:crypto';
import { test as base, expect } from '@playwright/test';
import { PHONE } from './device';
import { Phone } from './phone';
import { startServer } from './server';

export { expect };

export const test = base.extend({
  server: [
    // eslint-disable-next-line no-empty-pattern -- Playwright reads what a fixture needs from this pattern.
    async ({}, provide) => {
      const server = await startServer();
      await provide(server);
      await server.stop();
    },
    { scope: 'worker' },
  ],

  /** A device with an email of its own. An uncaught error in any page of any device fails the test. */
  phone: async ({ browser, page, context, server }, provide) => {
    const phone = new Phone(page, server, `${randomUUID().slice(0, 8)}@example.com`);
    const watch = (device) => device.on('weberror', (error) => phone.errors.push(error.error().message));
    watch(context);
    browser.on('context', watch);
    await provide(phone);
    browser.off('context', watch);
    expect(phone.errors).toEqual([]);
  },

  /** A second device of the same practitioner. */
  other: async ({ browser, server, phone }, provide) => {
    const context = await browser.newContext(PHONE);
    await provide(new Phone(await context.newPage(), server, phone.email));
    await context.close();
  },
});
