/** Phones pull to refresh. */
export const RefreshButton = () => null;
