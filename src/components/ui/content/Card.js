import { View } from 'react-native';
import { radius, space } from '../../../config/theme';
import { Text } from './Text';
import { themedStyles } from '../theming';
import { Touchable } from '../controls/Touchable';

/** A white surface; tappable if it has `onPress`. */
export function Card({ title, style, children, ...props }) {
  const styles = useStyles();
  const Surface = props.onPress ? Touchable : View;
  return (
    <Surface {...props} style={[styles.card, style]}>
      {title && (
        <Text variant="cardTitle" level={2}>
          {title}
        </Text>
      )}
      {children}
    </Surface>
  );
}

const useStyles = themedStyles((colors) => ({
  card: {
    gap: space.row,
    padding: space.card,
    borderWidth: 1,
    borderColor: colors.line,
    borderRadius: radius.card,
    backgroundColor: colors.card,
    boxShadow: colors.cardShadow,
  },
}));
