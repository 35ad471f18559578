/** On phones, the navigators hide covered screens themselves. */
export const HiddenWhenCovered = ({ children }) => children;
