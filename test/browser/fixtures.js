import { test as base, expect } from '@playwright/test';
import { createAppDriver } from './appDriver';

/** `app` is a fresh install. Each test fails on a console error or a request to another host. */
export const test = base.extend({
  app: async ({ page, baseURL }, runTest) => {
    const problems = [];
    page.on('pageerror', (error) => problems.push(error.stack));
    page.on('console', (message) => message.type() === 'error' && problems.push(message.text()));
    page.on('request', (request) => {
      if (new URL(request.url()).origin !== baseURL) {
        problems.push(`Request to ${request.url()}`);
      }
    });
    const app = await createAppDriver(page);
    await app.openApp();
    await runTest(app);
    expect(problems).toEqual([]);
  },
});

export { expect };
