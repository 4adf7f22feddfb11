const { TestEnvironment } = require('jest-environment-node');

/**
 * Adds a global `setDeviceTimeZone(timeZone)`. A test cannot set `TZ` itself, because Jest gives
 * it a copy of `process.env`.
 */
module.exports = class TimeZoneEnvironment extends TestEnvironment {
  originalTimeZone = Intl.DateTimeFormat().resolvedOptions().timeZone;

  async setup() {
    await super.setup();
    this.global.setDeviceTimeZone = (timeZone) => {
      process.env.TZ = timeZone;
    };
  }

  async teardown() {
    process.env.TZ = this.originalTimeZone;
    await super.teardown();
  }
};
