import { View } from 'react-native';
import { themedStyles } from '../ui/theming';

/** Drawn by hand, since the web Switch would put a second control inside its row. */
export function SwitchKnob({ on }) {
  const styles = useStyles();
  return (
    <View style={[styles.track, on && styles.trackOn]}>
      <View style={styles.thumb} />
    </View>
  );
}

const useStyles = themedStyles((colors) => ({
  track: { width: 48, padding: 3, borderRadius: 14, backgroundColor: colors.border },
  trackOn: { alignItems: 'flex-end', backgroundColor: colors.solid },
  thumb: { width: 22, height: 22, borderRadius: 11, backgroundColor: colors.onSolid },
}));
