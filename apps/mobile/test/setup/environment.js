const ReactNativeEnvironment = require(require('jest-expo/jest-preset').testEnvironment);

/** Exposes `setTimeZone`. Inside Jest's sandbox, `process.env` is a copy that `Date` ignores. */
module.exports = class TimeZoneEnvironment extends ReactNativeEnvironment {
  async setup() {
    await super.setup();
    this.global.setTimeZone = (timeZone) => {
      process.env.TZ = timeZone;
    };
  }
};
