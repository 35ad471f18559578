import AsyncStorage from '@react-native-async-storage/async-storage';
import { act, fireEvent, render, screen, waitFor } from '@testing-library/react-native';
import { Dimensions, Linking } from 'react-native';
import App from '../../App';
import { queryClient } from '../../src/state/app/queryClient';
import { hideToast } from '../../src/state/app/toast';
import { storeFeedCacheNow } from '../../src/state/feed/feedCache';
import { clearItems, createMember, insertItems } from '../support/backend.js';

async function press(name, role = 'button') {
  fireEvent.press((await screen.findAllByRole(role, { name })).at(-1));
}
const sees = async (text) => expect((await screen.findAllByText(text))[0]).toBeOnTheScreen();
const formKeys = async () =>
  (await AsyncStorage.getAllKeys()).filter((key) => key.includes('/forms/'));

afterAll(async () => {
  await waitFor(() => expect(queryClient.isFetching()).toBe(0));
  hideToast();
  storeFeedCacheNow();
  queryClient.clear();
});

test('an editor reports, publishes in bulk, and resolves the report on a tablet', async () => {
  // Real replies and real timers update the app whenever they come, as on a phone.
  globalThis.IS_REACT_ACT_ENVIRONMENT = false;
  await clearItems();
  const [editor, [item]] = await Promise.all([
    createMember({ editor: true }),
    insertItems([{ title: 'Math Camp' }, { title: 'Chess Camp', status: 'draft' }]),
  ]);
  Linking.getInitialURL.mockResolvedValueOnce(`foothold://opportunity/${item.id}`);
  render(<App />);

  await press('Report a problem');
  fireEvent.changeText(await screen.findByLabelText('Email'), editor.email);
  fireEvent.changeText(screen.getByLabelText('Password'), editor.password);
  await press('Sign in');
  await press('Dead link', 'radio');
  await press('Send report');
  await sees('Report sent. Thank you.');
  await press('Back');

  fireEvent.press((await screen.findAllByText('Editor')).at(-1));
  await press('Select Chess Camp', 'checkbox');
  await press('Publish');
  await sees('Publish 1 item?');
  await press('Publish');
  await sees('Published 1 item');

  await act(async () => Dimensions.set({ window: { ...Dimensions.get('window'), width: 1194 } }));
  await press('Reported 1');
  await sees('Changed');
  await press(/Math Camp/);
  await sees('Once opened');
  await press('Resolve: Dead link');
  await waitFor(() => expect(screen.queryAllByText('Reported problems').length).toBe(0));

  fireEvent.changeText(screen.getByLabelText('Title'), 'Maths Camp');
  await waitFor(async () => expect(await formKeys()).toEqual([expect.stringContaining(editor.id)]));
  await press('Save changes');
  await sees('Changes saved');
  await waitFor(async () => expect(await formKeys()).toEqual([]));
}, 300_000);
