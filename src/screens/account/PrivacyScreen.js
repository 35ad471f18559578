import { BackBar } from '../../components/ui/layout/BackBar';
import { Card } from '../../components/ui/content/Card';
import { Screen } from '../../components/ui/layout/Screen';
import { ScrollBody } from '../../components/ui/layout/ScrollBody';
import { Text } from '../../components/ui/content/Text';
import sections from '../../config/privacy.json';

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
