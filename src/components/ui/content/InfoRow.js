import { StyleSheet, View } from 'react-native';
import { space } from '../../../config/theme';
import { Icon } from './Icon';
import { IconTile } from './IconTile';
import { Fill } from './Row';
import { Text } from './Text';
import { Touchable } from '../controls/Touchable';

/** An icon, a title and a line about it; tappable if it has `onPress`. Children go at its end. */
export function InfoRow({ icon, tone, title, detail, endIcon, children, style, ...props }) {
  const Container = props.onPress ? Touchable : View;
  return (
    <Container {...props} style={[styles.row, style]}>
      {icon && <IconTile icon={icon} tone={tone} />}
      <Fill>
        <Text variant="strong">{title}</Text>
        {detail ? (
          <Text variant="caption" color="muted">
            {detail}
          </Text>
        ) : null}
      </Fill>
      {endIcon && <Icon name={endIcon} size={18} color="muted" />}
      {children}
    </Container>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: space.row },
});
