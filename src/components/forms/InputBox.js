import { useState } from 'react';
import { TextInput, View } from 'react-native';
import { fonts, radius } from '../../config/theme';
import { themedStyles, useColors } from '../ui/theming';

/** The outline that every field shares. */
export function FieldBox({ focused, invalid, style, children }) {
  const styles = useStyles();
  return (
    <View style={[styles.box, focused && styles.focused, invalid && styles.invalid, style]}>
      {children}
    </View>
  );
}

/** A text input in its outline, with optional controls `before` and `after` it. */
export function InputBox({ before, after, invalid, onFocus, onBlur, style, inputStyle, ...props }) {
  const styles = useStyles();
  const colors = useColors();
  const [focused, setFocused] = useState(false);

  function handleFocus() {
    setFocused(true);
    onFocus?.();
  }

  function handleBlur() {
    setFocused(false);
    onBlur?.();
  }

  return (
    <FieldBox focused={focused} invalid={invalid} style={style}>
      {before}
      <TextInput
        placeholderTextColor={colors.muted}
        maxFontSizeMultiplier={2}
        aria-invalid={invalid}
        {...props}
        onFocus={handleFocus}
        onBlur={handleBlur}
        style={[styles.input, props.multiline && styles.multiline, inputStyle]}
      />
      {after}
    </FieldBox>
  );
}

const useStyles = themedStyles((colors) => ({
  box: {
    flexDirection: 'row',
    alignItems: 'center',
    minHeight: 46,
    borderWidth: 1,
    borderColor: colors.border,
    borderRadius: radius.field,
    backgroundColor: colors.card,
  },
  focused: { borderColor: colors.accent, boxShadow: `0 0 0 1px ${colors.accent}` },
  invalid: { borderColor: colors.danger, boxShadow: `0 0 0 1px ${colors.danger}` },
  input: {
    flex: 1,
    minWidth: 0,
    padding: 12,
    fontFamily: fonts.regular,
    fontSize: 16,
    color: colors.text,
    outlineStyle: 'solid',
    outlineWidth: 0,
  },
  multiline: { minHeight: 140, maxHeight: 280, textAlignVertical: 'top' },
}));
