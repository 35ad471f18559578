const { setTimeout: sleep } = require('node:timers/promises');
const ReactNativeEnvironment = require('@react-native/jest-preset/jest/react-native-env');

const NEVER = new Promise(() => {});

/**
 * Ends the app with its test file, as a phone would end its process. A timer or a reply that came
 * later would run code that Jest has torn down, and fail the run.
 */
module.exports = class PhoneEnvironment extends ReactNativeEnvironment {
  ended = false;
  timers = new Set();

  async setup() {
    await super.setup();
    const { fetch: send, setTimeout: schedule } = this.global;
    this.global.fetch = (...request) =>
      this.ended ? NEVER : send(...request).finally(() => this.ended && NEVER);
    this.global.setTimeout = (...task) => {
      const timer = schedule(...task);
      this.timers.add(timer);
      return timer;
    };
  }

  async handleTestEvent({ name }) {
    if (name !== 'run_finish') return;
    this.ended = true;
    await sleep(200); // For what is already running.
    this.timers.forEach(clearTimeout);
  }
};
