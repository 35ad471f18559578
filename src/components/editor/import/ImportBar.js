import { StyleSheet } from 'react-native';
import { describeImport } from '../../../domain/sheets/preview';
import { plural } from '../../../domain/text';
import { Text } from '../../ui/content/Text';
import { Button } from '../../ui/controls/Button';
import { Banner } from '../../ui/feedback/Banner';
import { ProgressBar } from '../../ui/feedback/ProgressBar';
import { BottomBar } from '../../ui/layout/BottomBar';

function findObstacle({ questions, sheet: { choices } }) {
  if (!choices.fields.includes('title')) return 'Choose the column that holds the titles.';
  return questions.order && !choices.dateOrder ? 'Choose the order of day and month.' : undefined;
}

function describeOthers(rows) {
  const count = (test) => rows.filter(test).length;
  const uncategorized = count((row) => row.uncategorized);
  if (uncategorized > 0)
    return `Choose a category to bring in ${plural(uncategorized, 'row')} with none.`;
  const skipped = count(({ action }) => action === 'skip');
  if (skipped > 0) return `${plural(skipped, 'row')} will be left out.`;
  return rows.every(({ action }) => action === 'same') ? 'Every row is already here.' : undefined;
}

/** The preview's main button, with what stands in its way. */
export function ImportBar({ preview, isCurrent, share, error, retry, chosen, onImport }) {
  const obstacle = findObstacle(preview);
  const remark = obstacle ?? describeOthers(preview.rows);
  return (
    <BottomBar>
      {share > 0 && <ProgressBar label="Reading the sheet" value={share} style={styles.progress} />}
      {error && (
        <Banner role="alert" message={error.message} action={{ label: 'Retry', onPress: retry }} />
      )}
      {remark && (
        <Text variant="caption" color="secondary" aria-live="polite" style={styles.remark}>
          {remark}
        </Text>
      )}
      <Button
        label={describeImport(chosen)}
        disabled={!isCurrent || obstacle || chosen.length === 0}
        onPress={onImport}
      />
    </BottomBar>
  );
}

const styles = StyleSheet.create({
  progress: { position: 'absolute', top: -3, left: 0, right: 0 },
  remark: { textAlign: 'center' },
});
