// In Chromium, NetInfo follows the kind of connection and not these two events.
const EVENTS = ['online', 'offline'];

export const NetworkService = {
  isConnected: () => navigator.onLine,

  onChange(listener) {
    EVENTS.forEach((name) => window.addEventListener(name, listener));
    return () => EVENTS.forEach((name) => window.removeEventListener(name, listener));
  },

  async recheck() {},
};
