import { StyleSheet, Switch, View } from 'react-native';
import { useColors } from '../ui/theming';

/** The system's switch, for show: its row takes the taps. */
export function SwitchKnob({ on }) {
  const { border, solid, onSolid } = useColors();
  return (
    <View aria-hidden style={styles.passive}>
      <Switch
        value={on}
        trackColor={{ false: border, true: solid }}
        ios_backgroundColor={border}
        thumbColor={onSolid}
      />
    </View>
  );
}

const styles = StyleSheet.create({ passive: { pointerEvents: 'none' } });
