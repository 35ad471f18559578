// Stand-ins for native modules only. The server is the local Supabase.
import 'react-native-gesture-handler/jestSetup';
import { configure } from '@testing-library/react-native';
import { installNativeAlerts } from './phoneSystem.js';

configure({ asyncUtilTimeout: 20_000 });

// Phones have WebSocket. The SDK looks for it, though Foothold opens none.
globalThis.WebSocket ??= require('ws');

jest.mock('@react-native-async-storage/async-storage', () =>
  require('@react-native-async-storage/async-storage/jest/async-storage-mock'),
);
jest.mock('@react-native-community/netinfo', () =>
  require('@react-native-community/netinfo/jest/netinfo-mock'),
);
jest.mock(
  'react-native-safe-area-context',
  () => require('react-native-safe-area-context/jest/mock').default,
);
// jest-expo poses as Expo Go.
jest.mock('expo', () => ({ ...jest.requireActual('expo'), isRunningInExpoGo: jest.fn() }));
jest.mock('expo-constants', () => ({ expoConfig: { ...require('../../../app.json').expo } }));
jest.mock('expo-crypto', () => require('node:crypto'));
jest.mock('expo-haptics', () => ({
  ImpactFeedbackStyle: { Light: 'light' },
  impactAsync: jest.fn(async () => {}),
}));
jest.mock('expo-linking', () => ({
  createURL: () => 'foothold:///',
  getLinkingURL: () => null,
  openURL: jest.fn(async () => true),
  openSettings: jest.fn(async () => {}),
}));

installNativeAlerts();

jest.mock('@react-native-community/datetimepicker', () => ({
  __esModule: true,
  default: 'DateTimePicker',
  DateTimePickerAndroid: { open: jest.fn() },
}));

// FlashList's own jestSetup does not load in this version; this is the part of it that matters.
jest.mock('@shopify/flash-list/dist/recyclerview/utils/measureLayout', () => {
  const box = (height) => () => ({ x: 0, y: 0, width: 390, height });
  return {
    ...jest.requireActual('@shopify/flash-list/dist/recyclerview/utils/measureLayout'),
    measureParentSize: box(844),
    measureFirstChildLayout: box(844),
    measureItemLayout: box(140),
  };
});
