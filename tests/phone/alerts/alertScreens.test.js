// Profile and Detail's reminder line in the whole app, as iOS and as Android.
import AsyncStorage from '@react-native-async-storage/async-storage';
import { fireEvent, render, screen, waitFor } from '@testing-library/react-native';
import { openSettings } from 'expo-linking';
import { AndroidImportance } from 'expo-notifications';
import { Linking, Platform } from 'react-native';
import App from '../../../App';
import { formatDay, localToday } from '../../../src/domain/dates';
import { SignInService } from '../../../src/services/supabase/SignInService';
import { enterAccount, signOut } from '../../../src/state/account/account';
import { queryClient } from '../../../src/state/app/queryClient';
import { hideToast } from '../../../src/state/app/toast';
import { storeFeedCacheNow } from '../../../src/state/feed/feedCache';
import { shownTitles, winSession } from '../../support/alerts/alertRig.js';
import { clearItems, createMember, insertItem } from '../../support/backend.js';
import { system } from '../../support/phone/phoneSystem.js';
import { addFavorites, inDays } from '../../support/records.js';

const press = async (name, role = 'button') =>
  fireEvent.press(await screen.findByRole(role, { name }));
const sees = async (text) => expect(await screen.findByText(text)).toBeOnTheScreen();
const reminderLine = () => `Reminder on ${formatDay(inDays(3), localToday())} at 09:00`;

let item;

async function open(path, phone) {
  Object.assign(system, phone);
  const member = await createMember();
  await addFavorites(member, [item]);
  await enterAccount(await winSession(SignInService, member));
  Linking.getInitialURL.mockResolvedValueOnce(`foothold://${path}`);
  render(<App />);
}

beforeAll(async () => {
  globalThis.IS_REACT_ACT_ENVIRONMENT = false;
  await clearItems();
  item = await insertItem({ category: 'grant' });
});

afterEach(async () => {
  await waitFor(() => expect(queryClient.isFetching()).toBe(0));
  await signOut();
  system.reset();
});

afterAll(async () => {
  hideToast();
  storeFeedCacheNow();
  queryClient.clear();
  await AsyncStorage.clear();
});

test('Detail says why there is no reminder, and then when it is', async () => {
  await AsyncStorage.clear();
  await open(`opportunity/${item.id}`, { permission: 'undetermined', failing: true });
  await press('Not now');
  await sees('It needs your permission.');
  expect(system.prompts).toBe(0);
  await press('Allow reminders');
  await sees('This phone couldn’t set it.');
  system.failing = false;
  await press('Try again');
  await sees(reminderLine());
  expect(system.pending.has(inDays(3))).toBe(true);

  system.tap({ identifier: 'several', content: { data: { kind: 'alarm' } } });
  await screen.findByRole('heading', { name: 'Favorites' });
}, 300_000);

test('Profile sends a test alert, and its times reach the system', async () => {
  await open('profile');
  await press('Send a test alert');
  await waitFor(() => expect(shownTitles()).toEqual(['Alerts work on this phone']));
  await press('Reminder times');
  await press('A week before', 'checkbox');
  await press('Done');
  await waitFor(() => expect([...system.pending.keys()]).toEqual([inDays(9), inDays(10)]));
}, 300_000);

test('Profile says when system settings block alerts, and sends no test', async () => {
  const { phone, banner } = Platform.select({
    ios: { phone: { permission: 'denied' }, banner: 'Push is off in system settings' },
    android: {
      phone: { channels: new Map([['reminders', { importance: AndroidImportance.NONE }]]) },
      banner: 'Reminders are off in system settings',
    },
  });
  await open('profile', phone);
  await sees(banner);
  await press('Open settings');
  expect(openSettings).toHaveBeenCalled();
  await press('Send a test alert');
  await sees('Not sent: system settings block it');
  expect(shownTitles()).toEqual([]);
}, 300_000);

if (Platform.OS === 'android') {
  test('Profile promises no news on a channel that is switched off', async () => {
    const channels = new Map([['notices', { importance: AndroidImportance.NONE }]]);
    await open('profile', { channels });
    await sees('Push is off in system settings');
    await sees('On this phone, news shows only in the app');
  }, 300_000);
}
