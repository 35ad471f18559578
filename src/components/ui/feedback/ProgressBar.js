import { View } from 'react-native';
import { radius } from '../../../config/theme';
import { themedStyles } from '../theming';

/** `value` runs from 0 to 1. */
export function ProgressBar({ label, value, style }) {
  const styles = useStyles();
  const percent = Math.round(value * 100);
  return (
    <View
      accessible
      role="progressbar"
      aria-label={label}
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={percent}
      style={[styles.track, style]}
    >
      <View style={[styles.fill, { width: `${percent}%` }]} />
    </View>
  );
}

const useStyles = themedStyles((colors) => ({
  track: { height: 6, borderRadius: radius.pill, backgroundColor: colors.line },
  fill: { height: 6, borderRadius: radius.pill, backgroundColor: colors.accent },
}));
