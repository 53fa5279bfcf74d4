const ReactNativeEnvironment = require('@react-native/jest-preset/jest/react-native-env');

/** Tests see only a copy of `process.env`, so the engine's zone has to be set from out here. */
module.exports = class PhoneEnvironment extends ReactNativeEnvironment {
  async setup() {
    await super.setup();
    this.global.setEngineZone = zone => {
      process.env.TZ = zone;
    };
  }
};
