import { View } from 'react-native';
import { radius } from '../../config/theme';
import { Text } from '../ui/content/Text';
import { themedStyles } from '../ui/theming';

/** A row's title: bold until it is read. */
export function RowTitle({ unread, children }) {
  const styles = useStyles();
  return (
    <Text
      variant={unread ? 'bold' : 'body'}
      color={unread ? 'text' : 'secondary'}
      numberOfLines={2}
      style={styles.title}
    >
      {children}
    </Text>
  );
}

export function UnreadDot() {
  return <View style={useStyles().dot} />;
}

const useStyles = themedStyles((colors) => ({
  title: { lineHeight: 21, marginBottom: 2 },
  dot: { width: 8, height: 8, borderRadius: radius.pill, backgroundColor: colors.accent },
}));
