import { View } from 'react-native';
import { LEAD_DAYS, wantsAlarms } from '../../../domain/alarms/plan';
import { describeTimes, formatHour, LEAD_LABELS } from '../../../domain/alarms/wording';
import { REMINDER_LEAD_DAYS } from '../../../domain/notices/noticeKinds';
import { AlarmService } from '../../../services/device/alerts/AlarmService';
import { changeProfile, setAlarmDay } from '../../../state/account/profile';
import { Checkbox } from '../../forms/Checkbox';
import { RadioGroup } from '../../forms/RadioGroup';
import { Text } from '../../ui/content/Text';
import { Banner } from '../../ui/feedback/Banner';
import { SheetRow } from './SheetRow';

const FIRST_HOUR = 4;
const HOURS = Array.from({ length: 24 - FIRST_HOUR }, (_, index) => ({
  value: FIRST_HOUR + index,
  label: formatHour(FIRST_HOUR + index),
}));

export function ReminderTimesRow({ profile }) {
  const isOn = wantsAlarms(profile);
  const where = AlarmService.canRing ? '' : ' in the phone app';
  return (
    <SheetRow
      icon="reminder"
      title="Reminder times"
      detail={isOn ? describeTimes(profile) + where : 'Off'}
      sheet={{ message: 'The phone app rings once a day at most, even offline.' }}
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
          columns={5}
          value={profile.alarmHour}
          onChange={(alarmHour) => changeProfile({ alarmHour })}
        />
      </View>
      <Text variant="caption" color="muted">
        Events and courses also ring the day before they start. The notice {REMINDER_LEAD_DAYS} days
        before a deadline keeps its own time.
      </Text>
    </SheetRow>
  );
}
