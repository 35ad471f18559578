import { useFieldArray, useFormContext, useWatch } from 'react-hook-form';
import { StyleSheet, View } from 'react-native';
import { space } from '../../../config/theme';
import { BLANK_LINK, DEFAULT_LINK_LABEL, hasLink } from '../../../domain/item/itemForm';
import { ITEM_LIMITS, MAX_LINKS } from '../../../domain/item/itemRules';
import { cleanUrl, isInsecure, URL_LIMIT, withHttps } from '../../../domain/item/links';
import { useLinkDuplicate } from '../../../state/editor/form/useLinkDuplicate';
import { Banner } from '../../ui/feedback/Banner';
import { Button } from '../../ui/controls/Button';
import { Card } from '../../ui/content/Card';
import { TextField } from '../../forms/TextField';
import { PlainTextField } from './PlainTextField';

// Drawing a paste of megabytes would freeze the form. This much of it is still refused.
const LONGEST_SHOWN = 4 * URL_LIMIT.max;

function LinkField({ index, itemId, stored, onRemove }) {
  const name = `links.${index}`;
  const title = `Link ${index + 1}`;
  const { setValue } = useFormContext();
  const typed = useWatch({ name: `${name}.url` });
  const url = cleanUrl(typed);
  const listedAs = useLinkDuplicate(url, itemId);
  const handleUseHttps = () => setValue(`${name}.url`, withHttps(url), { shouldValidate: true });

  function showCleanUrl() {
    if (url !== typed && !hasLink(stored, typed)) setValue(`${name}.url`, url);
  }

  return (
    <View style={styles.link}>
      <PlainTextField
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
        maxLength={LONGEST_SHOWN}
        autoCapitalize="none"
        autoCorrect={false}
        onBlur={showCleanUrl}
      />
      {isInsecure(url) && (
        <Banner
          icon="closed"
          message="This link isn’t secure."
          action={{ label: 'Use https', onPress: handleUseHttps }}
        />
      )}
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
          icon="remove"
          label={`Remove ${title.toLowerCase()}`}
          onPress={onRemove}
          style={styles.remove}
        />
      )}
    </View>
  );
}

export function LinkFields({ itemId, stored }) {
  const { fields, append, remove } = useFieldArray({ name: 'links' });
  return (
    <Card title="Links">
      {fields.map(({ id }, index) => (
        <LinkField
          key={id}
          index={index}
          itemId={itemId}
          stored={stored}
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
