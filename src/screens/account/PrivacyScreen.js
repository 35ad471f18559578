import { StyleSheet, View } from 'react-native';
import { RowGroup } from '../../components/ui/content/RowGroup';
import { Text } from '../../components/ui/content/Text';
import { BackBar } from '../../components/ui/layout/BackBar';
import { Screen } from '../../components/ui/layout/Screen';
import { ScrollBody } from '../../components/ui/layout/ScrollBody';
import sections from '../../config/privacy.json';

export function PrivacyScreen() {
  return (
    <Screen>
      <BackBar title="Privacy" />
      <ScrollBody>
        <RowGroup>
          {sections.map(({ title, text }) => (
            <View key={title} style={styles.section}>
              <Text variant="cardTitle" level={2}>
                {title}
              </Text>
              <Text variant="detail" color="secondary">
                {text}
              </Text>
            </View>
          ))}
        </RowGroup>
      </ScrollBody>
    </Screen>
  );
}

const styles = StyleSheet.create({ section: { gap: 4, paddingVertical: 8 } });
