import { test as base, expect } from '@playwright/test';

import { TEST_START } from '../../dev/server/testing/test-start';
import { startHostedServer } from '../../dev/test/support/host-client';

export { expect };

export const test = base.extend({
  /** A real server, shared by the tests of one worker. */
  server: [
    async ({}, use) => {
      const server = await startHostedServer();
      await use(server);
      await server.stop();
    },
    { scope: 'worker' },
  ],

  /** Opens the app as a person, or signed out when given none. An uncaught error fails the test. */
  openApp: async ({ page, server }, use) => {
    const errors = [];
    page.on('pageerror', (error) => errors.push(error.stack));
    await server.controls.reset();

    await use(async (person = undefined, overrides = {}) => {
      const stored = {
        'dev.overrides': { apiUrl: server.apiUrl, now: TEST_START, hidesPanel: true, ...overrides },
        ...(person && { 'secure.credentials': person.credentials }),
      };
      await page.addInitScript((values) => {
        for (const [key, value] of Object.entries(values)) {
          localStorage.setItem(key, JSON.stringify(value));
        }
      }, stored);
      await page.goto(process.env.APP_URL);
    });

    expect(errors).toEqual([]);
  },
});
