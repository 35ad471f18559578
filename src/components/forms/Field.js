import { useEffect, useRef } from 'react';
import { useController } from 'react-hook-form';
import { StyleSheet, View } from 'react-native';
import { countCharacters } from '../../domain/text';
import { Fill, Row } from '../ui/content/Row';
import { useReveal } from '../ui/layout/ScrollBody';
import { Text } from '../ui/content/Text';
import { FieldError } from './FieldError';

/**
 * One value of the surrounding form, with its label, counter and error.
 * `children({ value, onChange, onBlur, invalid })` draws the control.
 */
export function Field({ name, label, optional, limit, inputRef, children }) {
  const { field, fieldState } = useController({ name });
  const { value, onChange, onBlur, ref: register } = field;
  const { error } = fieldState;
  const reveal = useReveal();
  const frame = useRef(null);
  const length = limit && countCharacters(value.trim());

  // The form "focuses" its first error, which for us includes scrolling to it.
  useEffect(() => {
    register({
      focus() {
        inputRef?.current?.focus();
        if (frame.current) reveal(frame.current);
      },
    });
  });

  return (
    <View ref={frame} collapsable={false} style={styles.field}>
      <Row>
        <Fill>
          <Text variant="detailStrong">
            {label}
            {optional && (
              <Text variant="detail" color="muted">
                {' (optional)'}
              </Text>
            )}
          </Text>
        </Fill>
        {limit && (
          <Text
            variant="caption"
            color={length > limit.max ? 'danger' : 'muted'}
          >{`${length}/${limit.max}`}</Text>
        )}
      </Row>
      {children({ value, onChange, onBlur, invalid: Boolean(error) })}
      <FieldError message={error?.message} />
    </View>
  );
}

const styles = StyleSheet.create({ field: { gap: 6 } });
