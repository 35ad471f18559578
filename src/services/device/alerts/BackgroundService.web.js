export const BackgroundService = {
  define() {},
  setWanted: async () => false,
};
