import { StyleSheet } from 'react-native';
import { space } from '../../../config/theme';
import { htmlToText } from '../../../domain/item/htmlText';
import { ITEM_LIMITS } from '../../../domain/item/itemRules';
import { Field } from '../../forms/Field';
import { CategoryGrid } from '../../item/CategoryGrid';
import { Card } from '../../ui/content/Card';
import { DateFields } from './DateFields';
import { LinkFields } from './LinkFields';
import { TidyField } from './TidyField';

const descriptionText = (typed) => htmlToText(typed, { keepAddresses: true });

export function ItemFields({ itemId, stored, autoFocus }) {
  return (
    <>
      <Card style={styles.fields}>
        <TidyField
          name="title"
          label="Title"
          tidy={htmlToText}
          limit={ITEM_LIMITS.title}
          next="description"
          autoFocus={autoFocus}
        />
        <Field name="category" label="Category">
          {({ value, onChange }) => (
            <CategoryGrid isSelected={(category) => category === value} onPress={onChange} />
          )}
        </Field>
        <TidyField
          name="description"
          label="Description"
          tidy={descriptionText}
          placeholder="Who it is for, what it offers, how to apply"
          limit={ITEM_LIMITS.description}
          multiline
        />
        <TidyField
          name="organizer"
          label="Organizer"
          tidy={htmlToText}
          optional
          limit={ITEM_LIMITS.organizer}
        />
      </Card>
      <DateFields />
      <LinkFields itemId={itemId} stored={stored} />
    </>
  );
}

const styles = StyleSheet.create({ fields: { gap: space.card } });
