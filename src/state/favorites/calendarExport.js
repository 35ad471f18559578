import { Linking } from 'react-native';
import { plural } from '../../domain/text';
import { CalendarService } from '../../services/device/CalendarService';
import { shareFile } from '../app/sharing';
import { showToast } from '../app/toast';

/** Phones have a calendar to add to. A browser gets a file instead. */
export const { hasCalendar } = CalendarService;

export const shareCalendarFile = (name, entries) =>
  shareFile(`foothold-${name}.ics`, 'text/calendar', CalendarService.fileText(entries));

async function report(adding, whenAdded) {
  const outcome = await adding.catch(() => 'failed');
  if (outcome === 'added') showToast(whenAdded);
  if (outcome === 'failed') showToast('Couldn’t add to your calendar');
  if (outcome === 'noCalendar') showToast('This phone has no calendar to add to');
  if (outcome === 'denied') {
    showToast('Calendar access is off in system settings', {
      label: 'Settings',
      onPress: () => Linking.openSettings(),
    });
  }
}

export const offerToCalendar = (entry) =>
  report(CalendarService.offer(entry), 'Added to your calendar');

export const addDeadlinesToCalendar = (entries) =>
  hasCalendar
    ? report(
        CalendarService.addAll(entries),
        `${plural(entries.length, 'deadline is', 'deadlines are')} in your calendar`,
      )
    : shareCalendarFile('deadlines', entries);
