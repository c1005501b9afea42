const { defineConfig } = require('@playwright/test');
const { getLaunchOptions } = require('./test/browser/chromium');

const PORT = Number(process.env.PORT ?? 8190);

module.exports = defineConfig({
  testDir: 'test/browser',
  fullyParallel: true,
  forbidOnly: true,
  timeout: 180_000,
  expect: { timeout: 20_000 },
  reporter: 'list',
  use: {
    baseURL: `http://localhost:${PORT}`,
    viewport: { width: 390, height: 844 },
    hasTouch: true,
    actionTimeout: 20_000,
    launchOptions: getLaunchOptions(),
  },
  webServer: { command: `sirv dist --port ${PORT} --etag --quiet`, port: PORT },
});
