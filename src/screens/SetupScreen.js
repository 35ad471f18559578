import { Card } from '../components/Card';
import { Screen } from '../components/Screen';
import { ScreenTitle } from '../components/ScreenTitle';
import { ScrollBody } from '../components/ScrollBody';
import { StateMessage } from '../components/StateMessage';
import { Text } from '../components/Text';
import { missingSettings } from '../config/settings';

export function SetupScreen() {
  return (
    <Screen>
      <ScreenTitle title="Foothold" subtitle="One step before it can start" />
      <ScrollBody>
        <StateMessage
          icon="construct-outline"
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
