import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { size } from '../../../config/theme';
import { ConnectionBar } from '../feedback/ConnectionBar';
import { themedStyles } from '../theming';

/** A page: clear of the status bar and notches, and one centred column on wide screens. */
export function Screen({ children }) {
  const styles = useStyles();
  const { top, left, right } = useSafeAreaInsets();
  return (
    <View
      role="main"
      style={[styles.page, { paddingTop: top, paddingLeft: left, paddingRight: right }]}
    >
      <ConnectionBar />
      <View style={styles.column}>{children}</View>
    </View>
  );
}

const useStyles = themedStyles((colors) => ({
  page: { flex: 1, backgroundColor: colors.page },
  column: { flex: 1, width: '100%', maxWidth: size.column, alignSelf: 'center' },
}));
