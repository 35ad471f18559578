import { addYears } from 'date-fns/addYears';
import { setHours } from 'date-fns/setHours';
import * as Calendar from 'expo-calendar/legacy';
import { getRandomValues, randomUUID } from 'expo-crypto';
import { Platform } from 'react-native';
import { localMidnight, shiftDay } from '../../domain/dates';
import { calendarFile } from '../../domain/item/calendarFile';

// iOS searches four years at most.
const YEARS_SEARCHED = { back: 1, ahead: 3 };

/** Leads back to the item, and tells Foothold's entries from the rest of a calendar. */
const appLink = ({ item, kind }) => `foothold://opportunity/${item.id}?entry=${kind}`;

// Noon is the same day whether a calendar reads it as local time or as UTC.
const noon = (day) => setHours(localMidnight(day), 12);

const toEvent = (entry) => ({
  title: entry.title,
  notes: [entry.notes, appLink(entry)].filter(Boolean).join('\n\n'),
  allDay: true,
  startDate: noon(entry.firstDay),
  endDate: noon(entry.lastDay),
  alarms: entry.alarmMinutes === null ? [] : [{ relativeOffset: entry.alarmMinutes }],
});

/** Android stores whole days from one UTC midnight to the next. */
const toStoredEvent = (entry) => ({
  ...toEvent(entry),
  ...(Platform.OS === 'android' && {
    startDate: new Date(entry.firstDay),
    endDate: new Date(shiftDay(entry.lastDay, 1)),
    timeZone: 'UTC',
  }),
});

/** An update replaces every field, so those that the member may have changed are given back. */
function movedEvent({ title, notes, location, alarms }, event) {
  const kept = alarms ?? [];
  const isNew = (alarm) =>
    !kept.some(({ relativeOffset }) => relativeOffset === alarm.relativeOffset);
  return {
    ...event,
    title,
    notes,
    location: location ?? '',
    alarms: [...kept, ...event.alarms.filter(isNew)],
  };
}

async function mainCalendar() {
  if (Platform.OS === 'ios') return Calendar.getDefaultCalendarAsync();
  const writable = (await Calendar.getCalendarsAsync()).filter(
    ({ allowsModifications, isVisible }) => allowsModifications && isVisible,
  );
  return writable.find(({ isPrimary }) => isPrimary) ?? writable[0];
}

const isAllowed = async () => (await Calendar.requestCalendarPermissionsAsync()).granted;

export const CalendarService = {
  hasCalendar: true,

  fileText(entries) {
    // The calendar library needs a global crypto, which Hermes lacks.
    globalThis.crypto ??= { getRandomValues, randomUUID };
    return calendarFile(entries);
  },

  /** Opens the system's editor. Gives 'added', 'denied', or nothing: Android never tells. */
  async offer(entry) {
    const needsPermission = Platform.OS === 'ios' && parseInt(Platform.Version, 10) < 17;
    if (needsPermission && !(await isAllowed())) return 'denied';
    const { action } = await Calendar.createEventInCalendarAsync(toEvent(entry));
    return action === 'saved' ? 'added' : undefined;
  },

  /** Adds the entries, and moves those added before. Gives 'added', 'denied' or 'noCalendar'. */
  async addAll(entries) {
    if (!(await isAllowed())) return 'denied';
    const calendar = await mainCalendar();
    if (!calendar) return 'noCalendar';
    const present = await Calendar.getEventsAsync(
      [calendar.id],
      addYears(Date.now(), -YEARS_SEARCHED.back),
      addYears(Date.now(), YEARS_SEARCHED.ahead),
    );
    for (const entry of entries) {
      const link = appLink(entry);
      const earlier = present.find(({ notes }) => notes?.includes(link));
      const event = toStoredEvent(entry);
      if (earlier) await Calendar.updateEventAsync(earlier.id, movedEvent(earlier, event));
      else await Calendar.createEventAsync(calendar.id, event);
    }
    return 'added';
  },
};
