import { StyleSheet } from 'react-native';
import { space } from '../../../config/theme';
import { ITEM_LIMITS } from '../../../domain/item/itemRules';
import { Field } from '../../forms/Field';
import { CategoryGrid } from '../../item/CategoryGrid';
import { Card } from '../../ui/content/Card';
import { DateFields } from './DateFields';
import { LinkFields } from './LinkFields';
import { PlainTextField } from './PlainTextField';

export function ItemFields({ itemId, stored, autoFocus }) {
  return (
    <>
      <Card style={styles.fields}>
        <PlainTextField
          name="title"
          label="Title"
          limit={ITEM_LIMITS.title}
          next="description"
          autoFocus={autoFocus}
        />
        <Field name="category" label="Category">
          {({ value, onChange }) => (
            <CategoryGrid isSelected={(category) => category === value} onPress={onChange} />
          )}
        </Field>
        <PlainTextField
          name="description"
          label="Description"
          keepAddresses
          placeholder="Who it is for, what it offers, how to apply"
          limit={ITEM_LIMITS.description}
          multiline
        />
        <PlainTextField name="organizer" label="Organizer" optional limit={ITEM_LIMITS.organizer} />
      </Card>
      <DateFields />
      <LinkFields itemId={itemId} stored={stored} />
    </>
  );
}

const styles = StyleSheet.create({ fields: { gap: space.card } });
