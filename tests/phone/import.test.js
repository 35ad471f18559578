import AsyncStorage from '@react-native-async-storage/async-storage';
import { fireEvent, render, screen, waitFor } from '@testing-library/react-native';
import { Linking } from 'react-native';
import App from '../../App';
import { queryClient } from '../../src/state/app/queryClient';
import { storeFeedCacheNow } from '../../src/state/feed/feedCache';
import { clearItems, createMember, sql } from '../support/backend.js';
import { workbook } from '../support/editor/sheets.js';

// Large enough that the zip library would hand it to a Worker.
const ROWS = Array.from({ length: 150 }, (_, index) => [
  `Олимпиада ${index}`,
  'Labs. '.repeat(800),
]);
const mockBytes = workbook({ rows: [['Title', 'Description'], ...ROWS] });

// The build that Metro gives a phone. Node's own would bring worker threads.
jest.mock('fflate', () => jest.requireActual('fflate/browser'));
jest.mock('expo-document-picker', () => ({
  getDocumentAsync: async () => ({
    canceled: false,
    assets: [{ name: 'list.xlsx', uri: 'file:///list' }],
  }),
}));
jest.mock('expo-file-system', () => ({
  File: class {
    size = mockBytes.length;
    bytes = () => Promise.resolve(mockBytes);
  },
}));

async function press(name, role = 'button') {
  fireEvent.press(await screen.findByRole(role, { name, disabled: false }));
}

afterAll(async () => {
  storeFeedCacheNow();
  queryClient.clear();
  await AsyncStorage.clear();
});

test('an editor imports a large workbook on a phone, which has no Worker', async () => {
  globalThis.IS_REACT_ACT_ENVIRONMENT = false;
  expect(globalThis.Worker).toBeUndefined();
  await clearItems();
  const editor = await createMember({ editor: true });

  Linking.getInitialURL.mockResolvedValueOnce('foothold://editor/import');
  render(<App />);
  await press('Sign in');
  fireEvent.changeText(await screen.findByLabelText('Email'), editor.email);
  fireEvent.changeText(screen.getByLabelText('Password'), editor.password);
  await press('Sign in');

  await press('Choose a file');
  await press('Olympiad', 'radio');
  await press('Import 150 drafts');
  await screen.findByText('150 drafts imported');
  expect(
    await sql("select from opportunities where title like 'Олимпиада %' and category = 'olympiad'"),
  ).toHaveLength(150);
  await waitFor(() => expect(queryClient.isFetching()).toBe(0));
}, 300_000);
