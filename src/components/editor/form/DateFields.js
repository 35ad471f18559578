import { useController, useFormState, useWatch } from 'react-hook-form';
import { StyleSheet, View } from 'react-native';
import { space } from '../../../config/theme';
import { isDay } from '../../../domain/dates';
import { useToday } from '../../../state/app/device';
import { Checkbox } from '../../forms/Checkbox';
import { DateInput } from '../../forms/DateInput';
import { Field } from '../../forms/Field';
import { Card } from '../../ui/content/Card';
import { Banner } from '../../ui/feedback/Banner';

function DateField({ name, label }) {
  return (
    <Field name={name} label={label}>
      {(control) => <DateInput label={label} {...control} />}
    </Field>
  );
}

function PassedDeadlineNote() {
  const deadline = useWatch({ name: 'deadline' });
  const { errors } = useFormState({ name: 'deadline' });
  const today = useToday();
  if (!isDay(deadline) || deadline >= today || errors.deadline) return null;
  return (
    <Banner icon="hide" message="This deadline has passed, so the feed won’t show the item." />
  );
}

export function DateFields() {
  const { value: rolling, onChange: setRolling } = useController({ name: 'rolling' }).field;
  return (
    <Card title="Dates">
      <Checkbox
        label="Rolling"
        detail="No deadline: apply at any time"
        checked={rolling}
        onChange={setRolling}
      />
      {!rolling && (
        <>
          <DateField name="deadline" label="Deadline" />
          <PassedDeadlineNote />
        </>
      )}
      <View style={styles.range}>
        <View style={styles.end}>
          <DateField name="startDate" label="Start date" />
        </View>
        <View style={styles.end}>
          <DateField name="endDate" label="End date" />
        </View>
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  range: { flexDirection: 'row', flexWrap: 'wrap', gap: space.row },
  end: { flexGrow: 1, flexBasis: 220 },
});
