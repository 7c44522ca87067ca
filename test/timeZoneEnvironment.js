const { TestEnvironment } = require("jest-environment-node");

const machineTimeZone = Intl.DateTimeFormat().resolvedOptions().timeZone;

/** A test sees only a copy of `process.env`, so the time zone has to be set from out here. */
module.exports = class TimeZoneEnvironment extends TestEnvironment {
  constructor(config, context) {
    super(config, context);
    process.env.TZ = config.projectConfig.testEnvironmentOptions.timeZone;
  }

  async teardown() {
    process.env.TZ = machineTimeZone;
    await super.teardown();
  }
};
