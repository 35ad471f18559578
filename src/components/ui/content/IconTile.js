import { StyleSheet, View } from 'react-native';
import { Icon } from './Icon';
import { useColors } from '../theming';

export function IconTile({ icon, tone = 'accent', size = 36 }) {
  const { text, tint } = useColors().tones[tone];
  return (
    <View
      style={[
        styles.tile,
        { width: size, height: size, borderRadius: size * 0.3, backgroundColor: tint },
      ]}
    >
      <Icon name={icon} size={size / 2} color={text} />
    </View>
  );
}

const styles = StyleSheet.create({ tile: { alignItems: 'center', justifyContent: 'center' } });
