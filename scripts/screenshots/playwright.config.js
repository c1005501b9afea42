const baseConfig = require('../../playwright.config');

module.exports = {
  ...baseConfig,
  testDir: '.',
  webServer: { ...baseConfig.webServer, cwd: '../..' },
};
