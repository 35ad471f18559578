import { View } from 'react-native';
import { radius, space } from '../../config/theme';
import { Touchable } from '../ui/controls/Touchable';
import { themedStyles } from '../ui/theming';

/** One row of a day's card. The list draws rows one by one, so each brings its part of the card. */
export function RowFrame({ first, last, washed, children, ...props }) {
  const styles = useStyles();
  const Content = props.onPress ? Touchable : View;
  return (
    <View style={[styles.frame, first && styles.first, last && styles.last, washed && styles.wash]}>
      <Content {...props} style={styles.content}>
        {children}
      </Content>
    </View>
  );
}

const useStyles = themedStyles((colors) => ({
  frame: {
    borderWidth: 1,
    borderTopWidth: 0,
    borderColor: colors.line,
    backgroundColor: colors.card,
  },
  first: { borderTopWidth: 1, borderTopLeftRadius: radius.card, borderTopRightRadius: radius.card },
  last: {
    marginBottom: space.card,
    borderBottomLeftRadius: radius.card,
    borderBottomRightRadius: radius.card,
  },
  wash: { backgroundColor: colors.accentWash },
  content: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.row,
    paddingHorizontal: space.row,
    paddingVertical: 10,
  },
}));
