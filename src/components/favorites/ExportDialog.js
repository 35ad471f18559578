import { isDue } from '../../domain/favorites/progress';
import { useToday } from '../../state/app/device';
import {
  addDeadlinesToCalendar,
  hasCalendar,
  shareCalendarFile,
} from '../../state/favorites/calendarExport';
import { exportDeadlines, exportFavorites } from '../../state/favorites/exportFavorites';
import { HandOverDialog } from '../item/detail/HandOverDialog';

export function ExportDialog({ favorites, onClose }) {
  const today = useToday();
  const dueCount = favorites.filter((favorite) => isDue(favorite, today)).length;
  const choices = [
    dueCount > 0 && {
      icon: 'addToCalendar',
      title: 'Add deadlines to calendar',
      detail: `${dueCount} still to meet`,
      run: () => exportDeadlines(today, addDeadlinesToCalendar),
    },
    dueCount > 0 &&
      hasCalendar && {
        icon: 'share',
        title: 'Calendar file',
        detail: 'The same deadlines, as an .ics file',
        run: () => exportDeadlines(today, (entries) => shareCalendarFile('deadlines', entries)),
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
