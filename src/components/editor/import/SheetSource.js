import { StyleSheet, View } from 'react-native';
import { space } from '../../../config/theme';
import { LIMITS_IN_WORDS } from '../../../domain/sheets/limits';
import { InputBox } from '../../forms/InputBox';
import { AppMark } from '../../ui/content/AppMark';
import { Card } from '../../ui/content/Card';
import { Text } from '../../ui/content/Text';
import { Button } from '../../ui/controls/Button';
import { Banner } from '../../ui/feedback/Banner';
import { ScrollBody } from '../../ui/layout/ScrollBody';

/** Where an import starts: a file, or pasted cells. */
export function SheetSource({ opening, refusal, chooseFile, pasted, setPasted, readPasted }) {
  const footer = refusal && (
    <Banner role="alert" tone="danger" title="This can’t be imported" message={refusal} />
  );
  return (
    <ScrollBody footer={footer}>
      <Card style={styles.file}>
        <AppMark icon="sheet" size={80} />
        <View style={styles.words}>
          <Text variant="section" level={2} style={styles.centred}>
            Bring in a spreadsheet
          </Text>
          <Text variant="detail" color="secondary" style={styles.centred}>
            Its own columns will do. You see every row first, and they come in as drafts.
          </Text>
        </View>
        <Button
          icon="import"
          label="Choose a file"
          busy={opening === 'file'}
          onPress={chooseFile}
          style={styles.choose}
        />
        <Text variant="caption" color="muted" style={styles.centred}>
          {`CSV, TSV or xlsx, up to ${LIMITS_IN_WORDS}`}
        </Text>
      </Card>
      <Card title="Or paste cells">
        <InputBox
          multiline
          aria-label="Paste cells"
          placeholder="Copy the rows with their header, and paste them here"
          autoCapitalize="none"
          autoCorrect={false}
          value={pasted}
          onChangeText={setPasted}
          inputStyle={styles.cells}
        />
        <Button
          kind="tinted"
          label="Read these cells"
          disabled={!pasted.trim()}
          busy={opening === 'paste'}
          onPress={readPasted}
        />
      </Card>
    </ScrollBody>
  );
}

const styles = StyleSheet.create({
  file: { alignItems: 'center', paddingVertical: space.block },
  words: { gap: 4, marginBottom: 4 },
  centred: { maxWidth: 340, textAlign: 'center' },
  choose: { width: '100%', maxWidth: 340 },
  cells: { minHeight: 96, maxHeight: 160 },
});
