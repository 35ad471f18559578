import { isDue } from '../../../domain/favorites/progress';
import { deadlineEntry } from '../../../domain/item/calendar';
import { plural } from '../../../domain/text';
import { useToday } from '../../../state/app/device';
import { addDeadlinesToCalendar } from '../../../state/favorites/calendarExport';
import { useFavoriteList } from '../../../state/favorites/favorites';
import { InfoRow } from '../../ui/content/InfoRow';
import { Button } from '../../ui/controls/Button';
import { SheetRow } from './SheetRow';

function CalendarButton() {
  const today = useToday();
  const due = useFavoriteList().favorites.filter((favorite) => isDue(favorite, today));
  if (due.length === 0) return null;
  return (
    <Button
      label={`Add ${plural(due.length, 'deadline')} to calendar`}
      onPress={() => addDeadlinesToCalendar(due.map(({ item }) => deadlineEntry(item, new Date())))}
    />
  );
}

export function TestAlertRow() {
  return (
    <SheetRow
      icon="test"
      title="Send a test alert"
      detail="A browser can’t. Your calendar can."
      sheet={{ title: 'Alerts in a browser', cancelLabel: 'Close' }}
    >
      <InfoRow
        icon="tick"
        tone="success"
        title="Notices work here"
        detail="New items, changes and reminders wait in the Notifications tab."
      />
      <InfoRow
        icon="alertsOff"
        tone="neutral"
        title="Alarms and pushes don’t"
        detail="Nothing reaches you once this page is closed. They need the phone app."
      />
      <InfoRow
        icon="addToCalendar"
        title="Your calendar can ring instead"
        detail="A deadline that you add to it has its own alarm. Add it again if the date moves."
      />
      <CalendarButton />
    </SheetRow>
  );
}
