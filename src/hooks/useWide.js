import { useWindowDimensions } from 'react-native';
import { size } from '../config/theme';

/** Whether there is a desk's room: a side rail, two columns, dialogs in place of sheets. */
export const useWide = () => useWindowDimensions().width >= size.wideFrom;
