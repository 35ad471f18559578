import { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { act, fireEvent, screen } from '@testing-library/react-native';
import { Profiler } from 'react';
import { AccessibilityInfo, Platform, Share } from 'react-native';
import app from '../../app.json';
import { DateInput } from '../../src/components/forms/DateInput';
import { FeedCard } from '../../src/components/feed/FeedCard';
import { RefreshButton } from '../../src/components/ui/controls/RefreshButton';
import { SwitchRow } from '../../src/components/forms/SwitchRow';
import { ToastHost } from '../../src/components/ui/overlays/ToastHost';
import { ErrorScreen } from '../../src/screens/ErrorScreen';
import { SetupScreen } from '../../src/screens/SetupScreen';
import { enterAccount } from '../../src/state/account/account';
import { hideToast, showToast } from '../../src/state/app/toast';
import { anItem } from '../support/items.js';
import { renderOnPhone } from '../support/phone/renderOnPhone.js';

const press = (name) => fireEvent.press(screen.getByRole('button', { name }));

jest.useFakeTimers();

test('a heart announces its action and title, and redraws its card alone', async () => {
  await enterAccount({ id: 'reader', email: 'reader@example.org' });
  const items = [anItem({ title: 'Math Camp' }), anItem({ title: 'Art School' })];
  const onRender = jest.fn();
  renderOnPhone(
    <>
      {items.map((item) => (
        <Profiler key={item.id} id={item.id} onRender={onRender}>
          <FeedCard item={item} />
        </Profiler>
      ))}
    </>,
  );
  expect(screen.getByRole('button', { name: 'Save Math Camp' })).toBeOnTheScreen();
  onRender.mockClear();
  press('Save Math Camp');
  expect(screen.getByRole('button', { name: 'Remove Math Camp from favorites' })).toBeOnTheScreen();
  expect(onRender.mock.calls.map(([id]) => id)).toEqual(['Math Camp']);
});

test('the system’s date picker gives the local day, and the date can be cleared', async () => {
  const onChange = jest.fn();
  const picked = new Date(2027, 1, 1, 0, 30);
  renderOnPhone(<DateInput label="Deadline" value="2027-01-17" onChange={onChange} />);
  await act(async () => press('Deadline: 17 Jan 2027'));
  if (Platform.OS === 'ios') {
    fireEvent(screen.UNSAFE_getByType('DateTimePicker'), 'valueChange', {}, picked);
    press('Done');
  } else {
    DateTimePickerAndroid.open.mock.lastCall[0].onValueChange({}, picked);
  }
  press('Clear deadline');
  expect(onChange.mock.calls).toEqual([['2027-02-01'], ['']]);
});

test('a switch’s whole row flips it', () => {
  const onChange = jest.fn();
  renderOnPhone(<SwitchRow title="Grant" on onChange={onChange} />);
  fireEvent.press(screen.getByRole('switch', { name: 'Grant', checked: true }));
  expect(onChange).toHaveBeenCalledWith(false);
});

test('phones have no refresh button', () => {
  renderOnPhone(<RefreshButton />);
  expect(screen.queryByRole('button')).toBeNull();
});

test('a toast is announced once: by a call on iOS, by its live region on Android', () => {
  renderOnPhone(<ToastHost />);
  act(() => showToast('Draft saved'));
  expect(screen.getByText('Draft saved')).toBeOnTheScreen();
  expect(AccessibilityInfo.announceForAccessibility.mock.calls).toEqual(
    Platform.OS === 'ios' ? [['Draft saved']] : [],
  );
  act(hideToast);
});

test('the set-up screen says what to do', () => {
  renderOnPhone(<SetupScreen />);
  expect(screen.getByText('Connect a Supabase project')).toBeOnTheScreen();
});

test('the error screen shares its report through the system', () => {
  const share = jest.spyOn(Share, 'share').mockResolvedValue({});
  renderOnPhone(<ErrorScreen error={new RangeError('reader@example.org')} />);
  press('Share report');
  expect(share.mock.lastCall[0].message).toContain(
    `Foothold ${app.expo.version} (${Platform.OS})\nRangeError`,
  );
});
