import { useState } from 'react';
import { settings } from '../../../config/settings';
import { calendarEntries, hasDayAhead } from '../../../domain/item/calendar';
import { shareText } from '../../../domain/item/shareText';
import { useToday } from '../../../state/app/device';
import { shareAsText, textAction } from '../../../state/app/sharing';
import { shareCalendarFile } from '../../../state/favorites/calendarExport';
import { IconButton } from '../../ui/controls/IconButton';
import { HandOverDialog } from './HandOverDialog';

function ShareDialog({ item, onClose }) {
  const today = useToday();
  const choices = [
    {
      icon: textAction.icon,
      title: textAction.label,
      detail: settings.webUrl
        ? 'With a link that opens without the app'
        : 'The title, deadline and link',
      run: () => shareAsText(shareText(item, settings.webUrl)),
    },
    hasDayAhead(item, today) && {
      icon: 'addToCalendar',
      title: 'Calendar file',
      detail: 'The dates, as an .ics file',
      run: () => shareCalendarFile('opportunity', calendarEntries(item, new Date())),
    },
  ];
  return <HandOverDialog title="Share" choices={choices} onClose={onClose} />;
}

export function ShareButton({ item }) {
  const [sharing, setSharing] = useState(false);
  return (
    <>
      <IconButton
        round
        icon="share"
        color="secondary"
        label="Share"
        onPress={() => setSharing(true)}
      />
      {sharing && <ShareDialog item={item} onClose={() => setSharing(false)} />}
    </>
  );
}
