import { fireEvent, render, screen, waitFor } from '@testing-library/react-native';
import { Linking } from 'react-native';
import App from '../../../App';
import { signOut } from '../../../src/state/account/account';
import { queryClient } from '../../../src/state/app/queryClient';
import { createMember, insertItem } from '../../support/backend.js';
import { addBurst, moveDeadline, unreadOnServer } from '../../support/notices.js';
import { addFavorites } from '../../support/records.js';

async function press(name) {
  fireEvent.press(await screen.findByRole('button', { name }));
}

beforeAll(() => {
  globalThis.IS_REACT_ACT_ENVIRONMENT = false;
});

afterAll(async () => {
  await signOut();
  queryClient.clear();
});

test('Notifications draws a moved deadline, opens a fold and marks all read', async () => {
  const [member, item] = await Promise.all([
    createMember(),
    insertItem({ deadline: '2999-01-20' }),
  ]);
  const [first] = await addBurst(member, 5);
  await addFavorites(member, [item]);
  await moveDeadline(item, '2999-01-12');

  Linking.getInitialURL.mockResolvedValueOnce('foothold://notifications');
  render(<App />);
  await press('Sign in');
  fireEvent.changeText(await screen.findByLabelText('Email'), member.email);
  fireEvent.changeText(screen.getByLabelText('Password'), member.password);
  await press('Sign in');

  expect(await screen.findByText('Moved from 20 Jan 2999 to 12 Jan 2999')).toBeOnTheScreen();
  await press('5 new opportunities. 5 unread');
  expect(await screen.findByText(first.title)).toBeOnTheScreen();
  await press('Mark all read');
  expect(
    await screen.findByRole('button', { name: '5 new opportunities. All read' }),
  ).toBeExpanded();
  await waitFor(async () => expect(await unreadOnServer(member)).toBe(0));
  await waitFor(() => expect(queryClient.isFetching()).toBe(0));
}, 300_000);
