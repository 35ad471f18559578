import { StyleSheet, View } from 'react-native';
import { space } from '../../../config/theme';
import { useKeyProblem, useOnline } from '../../../state/app/device';
import { AppMark } from '../content/AppMark';
import { Fill, Row } from '../content/Row';
import { Text } from '../content/Text';
import { Button } from '../controls/Button';

/** The same message as one row, for when other content follows it. */
function CompactMessage({ title, message, action }) {
  return (
    <Row style={styles.compact}>
      <Fill>
        <Text variant="strong" level={2}>
          {title}
        </Text>
        {message && (
          <Text variant="caption" color="muted">
            {message}
          </Text>
        )}
      </Fill>
      {action && <Button small kind="tinted" {...action} />}
    </Row>
  );
}

/** What stands in for content, and what to do next. `action` holds a Button's props. */
export function StateMessage({ icon, tone, compact, ...wording }) {
  if (compact) return <CompactMessage {...wording} />;
  const { title, message, action } = wording;
  return (
    <View style={styles.block}>
      <AppMark icon={icon} tone={tone} size={96} />
      <Text variant="section" level={2} style={[styles.centred, styles.apart]}>
        {title}
      </Text>
      <Text variant="detail" color="muted" style={styles.centred}>
        {message}
      </Text>
      {action && <Button {...action} style={[styles.apart, styles.action]} />}
    </View>
  );
}

export function LoadFailure({ error, onRetry }) {
  const online = useOnline();
  const keyProblem = useKeyProblem();
  const wording = online
    ? {
        icon: 'alert',
        title: 'Couldn’t load',
        message: keyProblem ?? error?.message ?? 'Try again in a moment.',
      }
    : {
        icon: 'offline',
        title: 'No connection',
        message: 'This isn’t on your device yet. It loads when you reconnect.',
      };
  return (
    <StateMessage
      tone="neutral"
      {...wording}
      action={{ label: 'Retry', onPress: () => onRetry() }}
    />
  );
}

const styles = StyleSheet.create({
  block: { alignItems: 'center', gap: 4, paddingTop: 40, paddingBottom: space.block },
  compact: { paddingLeft: 4 },
  centred: { maxWidth: 320, textAlign: 'center' },
  apart: { marginTop: space.card },
  action: { minWidth: 160 },
});
