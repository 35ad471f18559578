import { BackBar } from '../components/BackBar';
import { Card } from '../components/Card';
import { Screen } from '../components/Screen';
import { ScrollBody } from '../components/ScrollBody';
import { Text } from '../components/Text';
import sections from '../config/privacy.json';

export function PrivacyScreen() {
  return (
    <Screen>
      <BackBar title="Privacy" />
      <ScrollBody>
        {sections.map(({ title, text }) => (
          <Card key={title} title={title}>
            <Text color="secondary">{text}</Text>
          </Card>
        ))}
      </ScrollBody>
    </Screen>
  );
}
