/** On phones, the navigators hide covered screens themselves. */
export const screenLayout = ({ children }) => children;
