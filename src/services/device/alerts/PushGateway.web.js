const neverFires = () => () => {};

// A browser has no APNs or FCM token. Notices still arrive in the app.
export const PushGateway = {
  register: async () => ({ permission: 'unavailable' }),
  onReceive: neverFires,
  onTokenChange: neverFires,
  async dismissAll() {},
  async openSettings() {},
};
