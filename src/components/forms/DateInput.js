import DateTimePicker, { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { useState } from 'react';
import { Keyboard, Platform, StyleSheet } from 'react-native';
import { formatFullDay, localMidnight, localToday, toDay } from '../../domain/dates';
import { Button } from '../ui/controls/Button';
import { ClearDateButton } from './ClearDateButton';
import { Dialog } from '../ui/overlays/Dialog';
import { Icon } from '../ui/content/Icon';
import { FieldBox } from './InputBox';
import { Text } from '../ui/content/Text';
import { useColors } from '../ui/theming';
import { Touchable } from '../ui/controls/Touchable';

/** Picks a day with the system's picker. `value` is YYYY-MM-DD, or empty. */
export function DateInput({ label, value, onChange, invalid }) {
  const colors = useColors();
  // iOS has no date dialog of its own; this is the date showing in ours.
  const [picking, setPicking] = useState(null);
  const shown = value ? formatFullDay(value) : 'Choose a date';

  function handleOpen() {
    Keyboard.dismiss();
    const date = localMidnight(value || localToday());
    if (Platform.OS === 'ios') setPicking(date);
    else
      DateTimePickerAndroid.open({
        value: date,
        onValueChange: (_, picked) => onChange(toDay(picked)),
      });
  }

  function handleDone() {
    onChange(toDay(picking));
    setPicking(null);
  }

  return (
    <FieldBox invalid={invalid}>
      <Touchable label={`${label}: ${shown}`} onPress={handleOpen} style={styles.opener}>
        <Icon name="date" color="muted" />
        <Text color={value ? 'text' : 'muted'}>{shown}</Text>
      </Touchable>
      {value !== '' && <ClearDateButton label={label} onPress={() => onChange('')} />}
      {picking && (
        <Dialog title={label} onClose={() => setPicking(null)}>
          <DateTimePicker
            value={picking}
            display="inline"
            accentColor={colors.accent}
            onValueChange={(_, picked) => setPicking(picked)}
            style={styles.calendar}
          />
          <Button label="Done" onPress={handleDone} />
        </Dialog>
      )}
    </FieldBox>
  );
}

const styles = StyleSheet.create({
  opener: { flex: 1, flexDirection: 'row', alignItems: 'center', gap: 8, paddingHorizontal: 12 },
  calendar: { alignSelf: 'center' },
});
