import { useState } from 'react';
import { useFormContext, useWatch } from 'react-hook-form';
import { StyleSheet, View } from 'react-native';
import { withPasteAsText } from '../../../domain/item/htmlText';
import { TextField } from '../../forms/TextField';
import { Banner } from '../../ui/feedback/Banner';

/** Turns pasted markup into text, and offers it back until the next edit. What is typed stays. */
export function PlainTextField({ name, keepAddresses, ...props }) {
  const { setValue } = useFormContext();
  const value = useWatch({ name });
  const [paste, setPaste] = useState(null);

  function revise(asPasted, before) {
    const asText = withPasteAsText(before, asPasted, { keepAddresses });
    setPaste(asText === asPasted ? null : { asText, asPasted });
    return asText;
  }

  return (
    <View style={styles.field}>
      <TextField name={name} {...props} revise={revise} />
      {paste && paste.asText === value && (
        <Banner
          role="status"
          tone="accent"
          icon="edit"
          title="Pasted as plain text"
          message="Its HTML was taken out."
          action={{ label: 'Keep as pasted', onPress: () => setValue(name, paste.asPasted) }}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({ field: { gap: 8 } });
