import { useWatch } from 'react-hook-form';
import { StyleSheet, View } from 'react-native';
import { isDay } from '../../../domain/dates';
import { toPreview } from '../../../domain/item/itemForm';
import { ITEM_LIMITS } from '../../../domain/item/itemRules';
import { useToday } from '../../../state/app/device';
import { Banner } from '../../ui/feedback/Banner';
import { Card } from '../../ui/content/Card';
import { CategoryGrid } from '../../item/CategoryGrid';
import { DateInput } from '../../forms/DateInput';
import { Field } from '../../forms/Field';
import { LinkFields } from './LinkFields';
import { OpportunityCard } from '../../item/OpportunityCard';
import { Text } from '../../ui/content/Text';
import { TextField } from '../../forms/TextField';

function DateField({ name, label }) {
  return (
    <Field name={name} label={label}>
      {(control) => <DateInput label={label} {...control} />}
    </Field>
  );
}

function PassedDeadlineNote() {
  const deadline = useWatch({ name: 'deadline' });
  const today = useToday();
  if (!isDay(deadline) || deadline >= today) return null;
  return (
    <Banner icon="eye-off" message="This deadline has passed, so the feed won’t show the item." />
  );
}

function Preview() {
  return (
    <View style={styles.preview}>
      <Text variant="label" color="muted" level={2}>
        Preview
      </Text>
      <OpportunityCard item={toPreview(useWatch())} />
    </View>
  );
}

/** The editor form's fields, and the card that they make. */
export function ItemFields({ itemId }) {
  return (
    <>
      <Card style={styles.fields}>
        <TextField name="title" label="Title" limit={ITEM_LIMITS.title} next="description" />
        <Field name="category" label="Category">
          {({ value, onChange }) => (
            <CategoryGrid isSelected={(category) => category === value} onPress={onChange} />
          )}
        </Field>
        <TextField
          name="description"
          label="Description"
          placeholder="Who it is for, what it offers, how to apply"
          limit={ITEM_LIMITS.description}
          multiline
        />
        <TextField name="organizer" label="Organizer" optional limit={ITEM_LIMITS.organizer} />
      </Card>
      <Card title="Dates">
        <DateField name="deadline" label="Deadline" />
        <PassedDeadlineNote />
        <DateField name="startDate" label="Start date" />
        <DateField name="endDate" label="End date" />
      </Card>
      <LinkFields itemId={itemId} />
      <Preview />
    </>
  );
}

const styles = StyleSheet.create({ fields: { gap: 16 }, preview: { gap: 8, marginTop: 8 } });
