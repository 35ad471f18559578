import { StyleSheet } from 'react-native';
import { isToDo, takesRegistration } from '../../../domain/favorites/stages';
import { useStage } from '../../../state/favorites/favorites';
import { Row } from '../../ui/content/Row';
import { Text } from '../../ui/content/Text';
import { Button } from '../../ui/controls/Button';

export function ApplyQuestion({ item: { id, category }, onAnswer }) {
  // Choosing a stage, or removing the favorite, answers it too.
  if (!isToDo(useStage(id))) return null;
  return (
    <Row gap={4} aria-live="polite">
      <Text variant="detailStrong" style={styles.question}>
        {takesRegistration(category) ? 'Did you register?' : 'Did you apply?'}
      </Text>
      <Button small kind="plain" label="Not yet" onPress={() => onAnswer(false)} />
      <Button small kind="tinted" icon="tick" label="Yes" onPress={() => onAnswer(true)} />
    </Row>
  );
}

const styles = StyleSheet.create({ question: { flex: 1, paddingLeft: 4 } });
