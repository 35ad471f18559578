// One member's way through Favorites and Detail, as iOS and as Android.
import AsyncStorage from '@react-native-async-storage/async-storage';
import { fireEvent, render, screen, waitFor } from '@testing-library/react-native';
import { File } from 'expo-file-system';
import { openURL } from 'expo-linking';
import { shareAsync } from 'expo-sharing';
import { Linking } from 'react-native';
import App from '../../App';
import { signOut } from '../../src/state/account/account';
import { queryClient } from '../../src/state/app/queryClient';
import { storeFeedCacheNow } from '../../src/state/feed/feedCache';
import { memberWithFavorites, storedApplication } from '../support/applications.js';
import { clearItems } from '../support/backend.js';

jest.mock('expo-sharing', () => ({ shareAsync: jest.fn() }));

async function press(name, role = 'button') {
  fireEvent.press(await screen.findByRole(role, { name }));
}
const type = async (label, text) => fireEvent.changeText(await screen.findByLabelText(label), text);

afterAll(async () => {
  await signOut();
  storeFeedCacheNow();
  queryClient.clear();
  await AsyncStorage.clear();
});

test('an application goes from saved to sent, and into a spreadsheet', async () => {
  // Real replies and real timers update the app whenever they come, as on a phone.
  globalThis.IS_REACT_ACT_ENVIRONMENT = false;
  await clearItems();
  const { member, items } = await memberWithFavorites([
    { title: 'Field Grant', category: 'grant' },
  ]);
  Linking.getInitialURL.mockResolvedValueOnce('foothold://favorites');
  render(<App />);
  await press('Sign in');
  await type('Email', member.email);
  await type('Password', member.password);
  await press('Sign in');

  fireEvent.press(await screen.findByTestId('agenda-card'));
  await press('Applying', 'radio');
  await press('Add the usual steps');
  await press('Write the proposal', 'checkbox');
  await type('My note', 'Budget by Friday');
  await press('Apply');
  expect(openURL).toHaveBeenCalledWith(items[0].links[0].url);
  await press('Yes');
  await press('Back');
  await screen.findByText('Nothing due this week, 1 awaits an answer');

  await press('Export');
  fireEvent.press(await screen.findByText('Export as CSV'));
  await waitFor(() => expect(shareAsync).toHaveBeenCalled());
  expect(await new File(shareAsync.mock.lastCall[0]).text()).toMatch(
    /"Applied","Budget by Friday",.*\[x\] Write the proposal/s,
  );
  await waitFor(async () =>
    expect(await storedApplication(member)).toMatchObject({
      stage: 'applied',
      note: 'Budget by Friday',
    }),
  );
}, 300_000);
