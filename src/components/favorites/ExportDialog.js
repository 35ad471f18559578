import { isDue } from '../../domain/favorites/progress';
import { compareItems } from '../../domain/feed/feed';
import { deadlineEntry } from '../../domain/item/calendar';
import { useToday } from '../../state/app/device';
import {
  addDeadlinesToCalendar,
  hasCalendar,
  shareCalendarFile,
} from '../../state/favorites/calendarExport';
import { exportFavorites } from '../../state/favorites/exportFavorites';
import { HandOverDialog } from '../item/detail/HandOverDialog';

export function ExportDialog({ favorites, onClose }) {
  const today = useToday();
  const due = favorites
    .filter((favorite) => isDue(favorite, today))
    .map(({ item }) => item)
    .sort(compareItems);
  const entries = () => due.map((item) => deadlineEntry(item, new Date()));
  const choices = [
    due.length > 0 && {
      icon: 'addToCalendar',
      title: 'Add deadlines to calendar',
      detail: `${due.length} still to meet`,
      run: () => addDeadlinesToCalendar(entries()),
    },
    due.length > 0 &&
      hasCalendar && {
        icon: 'share',
        title: 'Calendar file',
        detail: 'The same deadlines, as an .ics file',
        run: () => shareCalendarFile('deadlines', entries()),
      },
    {
      icon: 'sheet',
      title: 'Export as CSV',
      detail: 'Every favorite, with its stage, note and steps',
      run: exportFavorites,
    },
  ];
  return <HandOverDialog title="Export" choices={choices} onClose={onClose} />;
}
