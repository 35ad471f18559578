import { shareText } from '../../../domain/item/shareText';
import { exportItem } from '../../../state/favorites/calendarExport';
import { shareAsText, textAction } from '../../../state/app/sharing';
import { Dialog } from '../../ui/overlays/Dialog';
import { InfoRow } from '../../ui/content/InfoRow';

// It closes only afterwards: iOS drops a share sheet that opens while a dialog is closing.
export function ShareDialog({ item, onClose }) {
  const hasDates = Boolean(item.deadline ?? item.startDate ?? item.endDate);
  return (
    <Dialog title="Share" onClose={onClose}>
      <InfoRow
        icon={textAction.icon}
        title={textAction.label}
        detail="The title, deadline and link"
        onPress={() => shareAsText(shareText(item)).then(onClose)}
      />
      {hasDates && (
        <InfoRow
          icon="calendar-outline"
          title="Calendar file"
          detail={
            item.deadline
              ? 'With an alarm 3 days before the deadline'
              : 'The dates, for any calendar app'
          }
          onPress={() => exportItem(item).then(onClose)}
        />
      )}
    </Dialog>
  );
}
