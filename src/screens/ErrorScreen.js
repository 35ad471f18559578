import { Button } from '../components/ui/controls/Button';
import { Card } from '../components/ui/content/Card';
import { BackBar } from '../components/ui/layout/BackBar';
import { Screen } from '../components/ui/layout/Screen';
import { ScreenTitle } from '../components/ui/layout/ScreenTitle';
import { ScrollBody } from '../components/ui/layout/ScrollBody';
import { StateMessage } from '../components/ui/feedback/StateMessage';
import { Text } from '../components/ui/content/Text';
import { crashReport } from '../domain/crashReport';
import { AboutService } from '../services/device/AboutService';
import { shareAsText } from '../state/app/sharing';

export function ErrorScreen({ error, onRetry, pushed }) {
  const report = crashReport(error, AboutService);
  return (
    <Screen>
      {pushed ? <BackBar title="Foothold" /> : <ScreenTitle title="Foothold" />}
      <ScrollBody>
        <StateMessage
          icon="crash"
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
            icon="share"
            label="Share report"
            onPress={() => shareAsText(report)}
          />
          <Text variant="caption" color="muted" selectable>
            {report}
          </Text>
        </Card>
      </ScrollBody>
    </Screen>
  );
}
