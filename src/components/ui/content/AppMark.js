import { StyleSheet, View } from 'react-native';
import { useColors } from '../theming';
import { Icon } from './Icon';

// In hundredths of the mark's size: left, top, width, height and corner radius.
const LOGO = {
  steps: [
    [21, 60, 58, 19, 4],
    [39, 43, 40, 36, 4],
    [57, 25, 22, 54, 4],
  ],
  foot: [34, 20, 17, 17, 9],
};
const ILLUSTRATION = {
  steps: [
    [0, 76, 100, 24, 7],
    [32, 52, 68, 48, 7],
    [66, 24, 34, 76, 7],
  ],
  foot: [17, 3, 44, 44, 22],
};

/** Three steps and a foot on the next: the logo, or with `icon` a tinted picture whose foot holds it. */
export function AppMark({ size = 56, icon, tone = 'accent' }) {
  const { solid, onSolid, spark, card, tones } = useColors();
  const { steps, foot } = icon ? ILLUSTRATION : LOGO;
  const [stepColor, footColor] = icon ? [tones[tone].tint, tones[tone].text] : [onSolid, spark];

  function shape(box, backgroundColor) {
    const [left, top, width, height, borderRadius] = box.map((part) => (part * size) / 100);
    return [styles.shape, { left, top, width, height, borderRadius, backgroundColor }];
  }

  return (
    <View
      aria-hidden
      style={[
        { width: size, height: size },
        !icon && { borderRadius: size / 4, backgroundColor: solid },
      ]}
    >
      {steps.map((step) => (
        <View key={step[0]} style={shape(step, stepColor)} />
      ))}
      <View style={shape(foot, footColor)}>
        {icon && <Icon name={icon} size={size / 4} color={card} />}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  shape: { position: 'absolute', alignItems: 'center', justifyContent: 'center' },
});
