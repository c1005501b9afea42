const { TestEnvironment } = require('jest-environment-node');

/**
 * Gives tests `setTimeZone(name)`. Inside Jest's sandbox `process.env` is a copy, so only the
 * environment can change the zone that `Date` uses.
 */
module.exports = class TimeZoneEnvironment extends TestEnvironment {
  originalTimeZone = Intl.DateTimeFormat().resolvedOptions().timeZone;

  async setup() {
    await super.setup();
    this.global.setTimeZone = (name) => {
      process.env.TZ = name;
    };
  }

  async teardown() {
    process.env.TZ = this.originalTimeZone;
    await super.teardown();
  }
};
