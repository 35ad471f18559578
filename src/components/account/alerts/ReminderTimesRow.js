import { View } from 'react-native';
import { LEAD_DAYS, wantsAlarms } from '../../../domain/alarms/plan';
import { describeTimes, formatHour, LEAD_LABELS } from '../../../domain/alarms/wording';
import { changeProfile, setAlarmDay } from '../../../state/account/profile';
import { Checkbox } from '../../forms/Checkbox';
import { RadioGroup } from '../../forms/RadioGroup';
import { Text } from '../../ui/content/Text';
import { Banner } from '../../ui/feedback/Banner';
import { SheetRow } from './SheetRow';

const FIRST_HOUR = 6;
const HOURS = Array.from({ length: 16 }, (_, index) => ({
  value: FIRST_HOUR + index,
  label: formatHour(FIRST_HOUR + index),
}));

const SHEET = {
  message:
    'The phone app rings once a day at most, even offline. Events and courses also ring the day before they start.',
};

export function ReminderTimesRow({ profile }) {
  const isOn = wantsAlarms(profile);
  return (
    <SheetRow
      icon="reminder"
      title="Reminder times"
      detail={isOn ? describeTimes(profile) : 'Off'}
      sheet={SHEET}
    >
      {!isOn && (
        <Banner
          tone="neutral"
          icon="alertsOff"
          message="Nothing rings until Push alerts and Deadline reminders are both on."
        />
      )}
      <View role="group" aria-label="For each deadline">
        <Text variant="detailStrong">For each deadline</Text>
        {LEAD_DAYS.map((days) => (
          <Checkbox
            key={days}
            label={LEAD_LABELS[days]}
            checked={profile.alarmDays.includes(days)}
            onChange={(on) => setAlarmDay(days, on)}
          />
        ))}
      </View>
      <View>
        <Text variant="detailStrong">Time of day</Text>
        <RadioGroup
          label="Time of day"
          options={HOURS}
          value={profile.alarmHour}
          onChange={(alarmHour) => changeProfile({ alarmHour })}
        />
      </View>
    </SheetRow>
  );
}
