import { View } from 'react-native';
import { InfoRow } from './InfoRow';
import { themedStyles } from './theming';

/** The whole row is the switch, which gives a thumb and a screen reader one large target. */
export function SwitchRow({ on, onChange, ...row }) {
  const styles = useStyles();
  return (
    <InfoRow
      {...row}
      role="switch"
      label={row.title}
      accessibilityHint={row.detail}
      aria-checked={on}
      onPress={() => onChange(!on)}
    >
      <View style={[styles.track, on && styles.trackOn]}>
        <View style={styles.thumb} />
      </View>
    </InfoRow>
  );
}

const useStyles = themedStyles((colors) => ({
  track: { width: 48, padding: 3, borderRadius: 14, backgroundColor: colors.border },
  trackOn: { alignItems: 'flex-end', backgroundColor: colors.solid },
  thumb: { width: 22, height: 22, borderRadius: 11, backgroundColor: colors.onSolid },
}));
