// A phone runs one copy of the app.
export const BrowserTabs = {
  shareStorage: false,
  watch: () => () => {},
};
