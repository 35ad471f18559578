const neverFires = () => () => {};

// A browser has no APNs or FCM token. Notices still arrive in the app.
export const PushGateway = {
  readPermission: async () => 'unavailable',
  register: async () => ({ permission: 'unavailable' }),
  async unregister() {},
  onReceive: neverFires,
  onTokenChange: neverFires,
  async dismissAll() {},
  async openSettings() {},
};
