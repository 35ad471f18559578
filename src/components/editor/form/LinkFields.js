import { useFieldArray, useWatch } from 'react-hook-form';
import { StyleSheet, View } from 'react-native';
import { space } from '../../../config/theme';
import { BLANK_LINK, DEFAULT_LINK_LABEL } from '../../../domain/item/itemForm';
import { ITEM_LIMITS, MAX_LINKS } from '../../../domain/item/itemRules';
import { useLinkDuplicate } from '../../../state/editor/useLinkDuplicate';
import { Banner } from '../../ui/feedback/Banner';
import { Button } from '../../ui/controls/Button';
import { Card } from '../../ui/content/Card';
import { TextField } from '../../forms/TextField';

function LinkField({ index, itemId, onRemove }) {
  const name = `links.${index}`;
  const title = `Link ${index + 1}`;
  const listedAs = useLinkDuplicate(useWatch({ name: `${name}.url` }), itemId);
  return (
    <View style={styles.link}>
      <TextField
        name={`${name}.label`}
        label={`${title} label`}
        placeholder={DEFAULT_LINK_LABEL}
        limit={ITEM_LIMITS.linkLabel}
        next={`${name}.url`}
      />
      <TextField
        name={`${name}.url`}
        label={`${title} URL`}
        placeholder="https://"
        inputMode="url"
        autoCapitalize="none"
        autoCorrect={false}
      />
      {listedAs && (
        <Banner
          role="status"
          icon="copy"
          title="This link is already listed"
          message={`“${listedAs}” has it too. You can still save.`}
        />
      )}
      {onRemove && (
        <Button
          small
          kind="plainDanger"
          icon="remove-circle-outline"
          label={`Remove ${title.toLowerCase()}`}
          onPress={onRemove}
          style={styles.remove}
        />
      )}
    </View>
  );
}

export function LinkFields({ itemId }) {
  const { fields, append, remove } = useFieldArray({ name: 'links' });
  return (
    <Card title="Links">
      {fields.map(({ id }, index) => (
        <LinkField
          key={id}
          index={index}
          itemId={itemId}
          onRemove={fields.length > 1 && (() => remove(index))}
        />
      ))}
      {fields.length < MAX_LINKS && (
        <Button
          small
          kind="tinted"
          icon="add"
          label="Add link"
          onPress={() => append(BLANK_LINK)}
        />
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  link: { gap: space.row },
  remove: { alignSelf: 'flex-end', marginVertical: -8, marginRight: -12 },
});
