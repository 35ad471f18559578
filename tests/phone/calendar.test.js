import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import * as Calendar from 'expo-calendar/legacy';
import { File } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';
import { Platform } from 'react-native';
import { AddToCalendar } from '../../src/components/item/detail/AddToCalendar';
import { calendarEntries, deadlineEntry } from '../../src/domain/item/calendar';
import { hideToast, useToast } from '../../src/state/app/toast';
import {
  addDeadlinesToCalendar,
  offerToCalendar,
  shareCalendarFile,
} from '../../src/state/favorites/calendarExport';
import { readEvents } from '../support/calendar.js';
import { anItem } from '../support/items.js';
import { renderOnPhone } from '../support/phone/renderOnPhone.js';

jest.mock('expo-sharing', () => ({ shareAsync: jest.fn() }));
jest.mock('expo-calendar/legacy', () => ({
  createEventAsync: jest.fn(async () => 'new'),
  createEventInCalendarAsync: jest.fn(async () => ({ action: 'done', id: null })),
  getCalendarsAsync: jest.fn(async () => [
    { id: 'holidays', allowsModifications: false, isVisible: true, isPrimary: true },
    { id: 'family', allowsModifications: true, isVisible: true, isPrimary: false },
    { id: 'main', allowsModifications: true, isVisible: true, isPrimary: true },
  ]),
  getDefaultCalendarAsync: jest.fn(async () => ({ id: 'main' })),
  getEventsAsync: jest.fn(async () => []),
  requestCalendarPermissionsAsync: jest.fn(async () => ({ granted: true })),
  updateEventAsync: jest.fn(async (id) => id),
}));

const item = anItem({ deadline: '2090-02-01', startDate: '2090-03-09', endDate: '2090-03-11' });
const [deadline] = calendarEntries(item, new Date());
const toast = () => useToast.getState().toast?.message;

afterEach(() => {
  hideToast();
  jest.clearAllMocks();
});

test('Add to calendar asks which entry, and opens the system’s editor with it', async () => {
  renderOnPhone(<AddToCalendar item={item} />);
  fireEvent.press(screen.getByRole('button', { name: 'Add to calendar' }));
  fireEvent.press(await screen.findByText('The dates'));
  await waitFor(() => expect(screen.queryByText('The deadline')).toBeNull());
  expect(Calendar.createEventInCalendarAsync.mock.calls).toMatchObject([
    [
      {
        title: 'Math Camp',
        allDay: true,
        startDate: new Date('2090-03-09T12:00'),
        endDate: new Date('2090-03-11T12:00'),
      },
    ],
  ]);
}, 120_000);

test.each([
  ['saved', 'Added to your calendar'],
  ['canceled', undefined],
  ['done', undefined],
])('an editor that ends with "%s" is reported truly', async (action, message) => {
  Calendar.createEventInCalendarAsync.mockResolvedValueOnce({ action });
  await offerToCalendar(deadline);
  expect(toast()).toBe(message);
});

test.each([
  ['16.4', Platform.OS === 'ios'],
  ['17.0', false],
])('the editor needs permission only before iOS 17: %s', async (version, asks) => {
  const spy = jest.spyOn(Platform, 'Version', 'get').mockReturnValue(version);
  await offerToCalendar(deadline);
  spy.mockRestore();
  expect(Calendar.requestCalendarPermissionsAsync).toHaveBeenCalledTimes(Number(asks));
});

test('all deadlines go in the main calendar, and a second time move instead of doubling', async () => {
  await addDeadlinesToCalendar([deadline]);
  const [calendarId, event] = Calendar.createEventAsync.mock.lastCall;
  expect(calendarId).toBe('main');
  expect(event).toMatchObject({
    alarms: [{ relativeOffset: -(2 * 24 + 15) * 60 }],
    ...Platform.select({
      ios: { startDate: new Date('2090-02-01T12:00'), endDate: new Date('2090-02-01T12:00') },
      android: {
        startDate: new Date('2090-02-01'),
        endDate: new Date('2090-02-02'),
        timeZone: 'UTC',
      },
    }),
  });
  expect(toast()).toBe('1 deadline is in your calendar');

  const own = { title: 'Camp!', notes: `Bring a photo\n${event.notes}`, location: 'Room 4' };
  const ownAlarm = { relativeOffset: -600 };
  Calendar.getEventsAsync.mockResolvedValueOnce([
    { id: 'dentist', notes: null },
    { id: 'ours', ...own, alarms: [ownAlarm, ...event.alarms] },
  ]);
  await addDeadlinesToCalendar([deadlineEntry({ ...item, deadline: '2090-02-10' }, new Date())]);
  expect(Calendar.createEventAsync).toHaveBeenCalledTimes(1);
  expect(Calendar.updateEventAsync.mock.calls).toMatchObject([
    [
      'ours',
      {
        ...own,
        alarms: [ownAlarm, ...event.alarms],
        startDate: new Date(Platform.OS === 'ios' ? '2090-02-10T12:00' : '2090-02-10'),
      },
    ],
  ]);
});

test('without permission nothing is added, and the member is told why', async () => {
  Calendar.requestCalendarPermissionsAsync.mockResolvedValueOnce({ granted: false });
  await addDeadlinesToCalendar([deadline]);
  expect(Calendar.createEventAsync).not.toHaveBeenCalled();
  expect(toast()).toBe('Calendar access is off in system settings');
});

test('a calendar file is written and shared on an engine without crypto', async () => {
  const original = Object.getOwnPropertyDescriptor(globalThis, 'crypto');
  delete globalThis.crypto;
  await shareCalendarFile('opportunity', [deadline]);
  Object.defineProperty(globalThis, 'crypto', original);

  const [uri, { mimeType }] = shareAsync.mock.lastCall;
  expect(mimeType).toBe('text/calendar');
  expect(readEvents(await new File(uri).text())).toMatchObject([{ start: '2090-02-01' }]);
});
