import { KeyboardAvoidingView, Modal, ScrollView } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { radius, size, space } from '../../../config/theme';
import { Button } from '../controls/Button';
import { Entrance } from '../content/Entrance';
import { Text } from '../content/Text';
import { themedStyles } from '../theming';

export function Dialog({ title, message, cancelLabel = 'Cancel', onClose, children }) {
  const styles = useStyles();
  const { top } = useSafeAreaInsets();
  return (
    <Modal
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      aria-label={title}
      onRequestClose={onClose}
    >
      <KeyboardAvoidingView behavior="padding" style={styles.scrim}>
        <ScrollView keyboardShouldPersistTaps="handled" contentContainerStyle={styles.centre}>
          <Entrance style={[styles.dialog, { marginVertical: top }]}>
            <Text variant="cardTitle" level={2}>
              {title}
            </Text>
            {message && (
              <Text color="secondary" style={styles.message}>
                {message}
              </Text>
            )}
            {children}
            <Button kind="plain" label={cancelLabel} onPress={onClose} />
          </Entrance>
        </ScrollView>
      </KeyboardAvoidingView>
    </Modal>
  );
}

const useStyles = themedStyles((colors) => ({
  scrim: { flex: 1, backgroundColor: colors.scrim },
  centre: { flexGrow: 1, alignItems: 'center', justifyContent: 'center', padding: space.gutter },
  dialog: {
    width: '100%',
    maxWidth: size.dialog,
    gap: space.row,
    padding: space.gutter,
    paddingBottom: 8,
    borderWidth: 1,
    borderColor: colors.line,
    borderRadius: radius.dialog,
    backgroundColor: colors.card,
  },
  message: { marginTop: -4, marginBottom: 4 },
}));
