import { Button } from '../components/Button';
import { Card } from '../components/Card';
import { Screen } from '../components/Screen';
import { ScreenTitle } from '../components/ScreenTitle';
import { ScrollBody } from '../components/ScrollBody';
import { StateMessage } from '../components/StateMessage';
import { Text } from '../components/Text';
import { ToastHost } from '../components/ToastHost';
import { crashReport } from '../domain/crashReport';
import { AboutService } from '../services/AboutService';
import { shareAsText } from '../state/sharing';

export function ErrorScreen({ error, onRetry }) {
  const report = crashReport(error, AboutService);
  return (
    <Screen>
      <ScreenTitle title="Foothold" subtitle="Sorry about this" />
      <ScrollBody>
        <StateMessage
          icon="bandage-outline"
          tone="danger"
          title="Something went wrong"
          message="Your favorites are safe."
          action={{ label: 'Try again', onPress: onRetry }}
        />
        <Card title="Error report">
          <Text variant="detail" color="secondary">
            It says where the app failed and nothing about you. It is sent only if you share it.
          </Text>
          <Button
            small
            kind="tinted"
            icon="share-outline"
            label="Share report"
            onPress={() => shareAsText(report)}
          />
          <Text variant="detail" color="muted" selectable>
            {report}
          </Text>
        </Card>
      </ScrollBody>
      <ToastHost />
    </Screen>
  );
}
