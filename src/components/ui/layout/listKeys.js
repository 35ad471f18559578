/** A tablet's system moves the focus by what it sees. */
export const listKeys = {};
