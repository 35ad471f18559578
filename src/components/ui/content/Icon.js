import { Ionicons } from '@react-native-vector-icons/ionicons/static';
import { memo } from 'react';
import { ICONS } from '../../../config/icons';
import { useColors } from '../theming';

/** Decoration only: the control or text beside it carries the name. */
export const Icon = memo(function Icon({ name, size = 20, color = 'secondary', style }) {
  const colors = useColors();
  return (
    <Ionicons
      name={ICONS[name]}
      size={size}
      color={colors[color] ?? color}
      style={style}
      aria-hidden
    />
  );
});
