import { ActivityIndicator } from 'react-native';
import { useColors } from '../theming';

export function Spinner({ color, ...props }) {
  const colors = useColors();
  return <ActivityIndicator aria-label="Loading" color={color ?? colors.accent} {...props} />;
}
