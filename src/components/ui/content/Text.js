import { Text as NativeText, StyleSheet } from 'react-native';
import { type } from '../../../config/theme';
import { useColors } from '../theming';

/** `color` is a palette role or a colour; `level` makes the text a heading. */
export function Text({ variant = 'body', color = 'text', level, style, ...props }) {
  const colors = useColors();
  return (
    <NativeText
      role={level && 'heading'}
      aria-level={level}
      maxFontSizeMultiplier={variant === 'title' ? 1.2 : 2}
      {...props}
      style={[styles[variant], { color: colors[color] ?? color }, style]}
    />
  );
}

const styles = StyleSheet.create(type);
