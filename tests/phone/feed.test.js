import AsyncStorage from '@react-native-async-storage/async-storage';
import { act, fireEvent, render, screen, waitFor } from '@testing-library/react-native';
import App from '../../App';
import { showOrganizer } from '../../src/state/app/filters';
import { queryClient } from '../../src/state/app/queryClient';
import { storeFeedCacheNow } from '../../src/state/feed/feedCache';
import { clearItems, insertItems } from '../support/backend.js';
import { inDays } from '../support/records.js';

const press = (name) => fireEvent.press(screen.getByRole('button', { name }));
const listsOnly = (title) =>
  waitFor(() => expect(screen.getByTestId('card-title')).toHaveTextContent(title));

afterAll(async () => {
  storeFeedCacheNow();
  queryClient.clear();
  await AsyncStorage.clear();
});

test('the views, an organizer’s items and Related draw', async () => {
  // Real replies and real timers update the app whenever they come, as on a phone.
  globalThis.IS_REACT_ACT_ENVIRONMENT = false;
  await clearItems();
  await insertItems([
    { title: 'Design Intern', organizer: 'Kestrel Maps', rolling: true },
    { title: 'Art Fair', deadline: null, startDate: inDays(3) },
  ]);
  render(<App />);
  await screen.findByText('Rolling');
  press('Starting soon');
  await listsOnly('Art Fair');

  await act(async () => showOrganizer('Kestrel Maps'));
  await listsOnly('Design Intern');
  press('Stop showing only Kestrel Maps');
  await screen.findByText('Art Fair');

  fireEvent.changeText(screen.getByLabelText('Search by title'), 'kestrel intern');
  await screen.findByText('Related');
  await listsOnly('Design Intern');
  await waitFor(() => expect(queryClient.isFetching()).toBe(0));
}, 300_000);
