import { InfoRow } from '../../ui/content/InfoRow';
import { SheetRow } from './SheetRow';

export function TestAlertRow() {
  return (
    <SheetRow
      icon="test"
      title="Send a test alert"
      detail="Needs the phone app. Here, use your calendar."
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
        detail="Each saved deadline goes in with its own alarm."
      />
    </SheetRow>
  );
}
