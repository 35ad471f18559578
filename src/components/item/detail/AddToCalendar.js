import { useState } from 'react';
import { formatDayRange } from '../../../domain/dates';
import { calendarEntries } from '../../../domain/item/calendar';
import { useToday } from '../../../state/app/device';
import { useAction } from '../../../state/app/useAction';
import {
  hasCalendar,
  offerToCalendar,
  shareCalendarFile,
} from '../../../state/favorites/calendarExport';
import { Button } from '../../ui/controls/Button';
import { HandOverDialog } from './HandOverDialog';

const CHOICES = {
  deadline: { icon: 'deadline', title: 'The deadline' },
  dates: { icon: 'date', title: 'The dates' },
};

/** A phone's event editor takes one entry, so an item with two asks which. */
export function AddToCalendar({ item }) {
  const today = useToday();
  const [choices, setChoices] = useState(null);
  const [, run] = useAction();

  const toChoice = (entry) => ({
    ...CHOICES[entry.kind],
    detail: formatDayRange(entry.firstDay, entry.lastDay, today),
    run: () => offerToCalendar(entry),
  });

  function add() {
    const entries = calendarEntries(item, new Date());
    if (!hasCalendar) return shareCalendarFile('opportunity', entries);
    return entries.length > 1 ? setChoices(entries.map(toChoice)) : offerToCalendar(entries[0]);
  }

  return (
    <>
      <Button
        small
        kind="plain"
        icon="addToCalendar"
        label="Add to calendar"
        onPress={() => run(add)}
      />
      {choices && (
        <HandOverDialog
          title="Add to calendar"
          choices={choices}
          onClose={() => setChoices(null)}
        />
      )}
    </>
  );
}
