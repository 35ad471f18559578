// The whole app as iOS and as Android. The tests follow one visit, so they run in order.
import AsyncStorage from '@react-native-async-storage/async-storage';
import { act, fireEvent, render, screen, waitFor } from '@testing-library/react-native';
import { impactAsync } from 'expo-haptics';
import { openURL } from 'expo-linking';
import { Linking } from 'react-native';
import App from '../../App';
import { storeFeedCacheNow } from '../../src/state/feed/feedCache';
import { queryClient } from '../../src/state/app/queryClient';
import { hideToast } from '../../src/state/app/toast';
import { clearItems, createMember, insertItem } from '../support/backend.js';
import { addNotices, favoriteIds } from '../support/records.js';

async function press(name) {
  fireEvent.press(await screen.findByRole('button', { name }));
}
const openTab = async (name) => fireEvent.press((await screen.findAllByText(name)).at(-1));
const sees = async (text) => expect((await screen.findAllByText(text))[0]).toBeOnTheScreen();

let editor, item;

beforeAll(async () => {
  // Real replies and real timers update the app whenever they come, as on a phone.
  globalThis.IS_REACT_ACT_ENVIRONMENT = false;
  await clearItems();
  [editor, item] = await Promise.all([
    createMember({ editor: true }),
    insertItem({ title: 'Math Camp' }),
  ]);
  await addNotices(editor, [item]);
});

afterEach(() => waitFor(() => expect(queryClient.isFetching()).toBe(0)));

afterAll(async () => {
  await act(async () => hideToast());
  storeFeedCacheNow();
  queryClient.clear();
  await AsyncStorage.clear();
});

test('a link opens Detail on a cold start, with a way back to the Feed', async () => {
  Linking.getInitialURL.mockResolvedValueOnce(`foothold://opportunity/${item.id}`);
  render(<App />);
  fireEvent.press(await screen.findByRole('link', { name: /Apply/ }));
  expect(openURL).toHaveBeenCalledWith(item.links[0].url);
  await press('Back');
  await sees('closes in 10 days');
}, 300_000);

test('a guest’s heart leads through Sign in to Favorites', async () => {
  render(<App />);
  await sees('Favorites');
  await press('Save Math Camp');
  expect(impactAsync).toHaveBeenCalledWith('light');
  fireEvent.changeText(await screen.findByLabelText('Email'), editor.email);
  fireEvent.changeText(screen.getByLabelText('Password'), editor.password);
  await press('Sign in');
  await screen.findByRole('button', { name: 'Remove Math Camp from favorites' });
  await openTab('Favorites');
  await sees('To do');
  await waitFor(async () => expect(await favoriteIds(editor)).toEqual([item.id]));
});

test('Notifications, Profile, Privacy and the Editor’s screens draw', async () => {
  render(<App />);
  await openTab('Notifications');
  await sees('New course');
  await openTab('Profile');
  expect(await screen.findByRole('switch', { name: 'Push alerts' })).toBeChecked();
  await press(/Privacy/);
  await sees('No tracking');
  await press('Back');
  await openTab('Editor');
  await press('New');
  await press('Publish');
  await sees('Enter a title');
});
