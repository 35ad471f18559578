import { KeyboardAvoidingView, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { size } from '../../../config/theme';
import { useWide } from '../../../hooks/useWide';
import { ConnectionBar } from '../feedback/ConnectionBar';
import { themedStyles } from '../theming';
import { ScrolledProvider } from './scrolledState';

/**
 * A page: one centred column, clear of the status bar, notches and the keyboard.
 * With `wide`, the column uses a desk's room.
 */
export function Screen({ wide, children }) {
  const styles = useStyles();
  const { top, left, right } = useSafeAreaInsets();
  const atDesk = useWide();
  // The keyboard's overlap is worked out from this view's own frame, so it must start at the window's top.
  return (
    <KeyboardAvoidingView
      role="main"
      behavior="padding"
      style={[styles.page, { paddingTop: top, paddingLeft: left, paddingRight: right }]}
    >
      <ConnectionBar />
      <View style={[styles.column, wide && atDesk && styles.desk]}>
        <ScrolledProvider>{children}</ScrolledProvider>
      </View>
    </KeyboardAvoidingView>
  );
}

const useStyles = themedStyles((colors) => ({
  page: { flex: 1, backgroundColor: colors.page },
  column: { flex: 1, width: '100%', maxWidth: size.column, alignSelf: 'center' },
  desk: { maxWidth: size.desk },
}));
