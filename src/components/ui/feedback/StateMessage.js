import { StyleSheet, View } from 'react-native';
import { space } from '../../../config/theme';
import { useOnline } from '../../../state/app/device';
import { Button } from '../controls/Button';
import { IconTile } from '../content/IconTile';
import { Text } from '../content/Text';

/** What stands in for content, and what to do next. `action` holds a Button's props. */
export function StateMessage({ icon, tone, title, message, action }) {
  return (
    <View style={styles.block}>
      <IconTile icon={icon} tone={tone} size={72} />
      <Text variant="cardTitle" level={2} style={[styles.centred, styles.apart]}>
        {title}
      </Text>
      <Text color="muted" style={styles.centred}>
        {message}
      </Text>
      {action && <Button {...action} style={[styles.apart, styles.action]} />}
    </View>
  );
}

export function LoadFailure({ onRetry }) {
  const online = useOnline();
  return (
    <StateMessage
      icon="cloud-offline-outline"
      tone="neutral"
      title={online ? 'Couldn’t load' : 'No connection'}
      message={
        online
          ? 'The server didn’t answer. Try again in a moment.'
          : 'This isn’t on your device yet. It loads when you reconnect.'
      }
      action={{ label: 'Retry', onPress: onRetry }}
    />
  );
}

const styles = StyleSheet.create({
  block: { alignItems: 'center', gap: 6, paddingTop: 48, paddingBottom: space.block },
  centred: { maxWidth: 320, textAlign: 'center' },
  apart: { marginTop: 14 },
  action: { minWidth: 160 },
});
