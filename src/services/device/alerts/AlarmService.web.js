// A browser runs nothing once its tab is closed.
export const AlarmService = {
  canRing: false,
  pendingDays: async () => [],
  async hold() {},
  async show() {},
  readBlocked: async () => ({ notices: false, reminders: false }),
};
