import { render } from '@testing-library/react-native';
import { SafeAreaProvider } from 'react-native-safe-area-context';

export const renderOnPhone = (element) => render(element, { wrapper: SafeAreaProvider });
