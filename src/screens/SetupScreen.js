import { Card } from '../components/ui/content/Card';
import { Screen } from '../components/ui/layout/Screen';
import { ScreenTitle } from '../components/ui/layout/ScreenTitle';
import { ScrollBody } from '../components/ui/layout/ScrollBody';
import { StateMessage } from '../components/ui/feedback/StateMessage';
import { Text } from '../components/ui/content/Text';
import { missingSettings } from '../config/settings';

export function SetupScreen() {
  return (
    <Screen>
      <ScreenTitle title="Foothold" subtitle="One step before it can start" />
      <ScrollBody>
        <StateMessage
          icon="setup"
          title="Connect a Supabase project"
          message="Set the following in .env or the environment, then run npm start again."
        />
        {missingSettings.map(({ name, meaning }) => (
          <Card key={name}>
            <Text variant="detailStrong" color="accent" selectable>
              {name}
            </Text>
            <Text variant="detail" color="secondary">
              {meaning}
            </Text>
          </Card>
        ))}
      </ScrollBody>
    </Screen>
  );
}
