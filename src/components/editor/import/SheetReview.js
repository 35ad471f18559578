import { useCallback, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { isTicked, tickKey } from '../../../domain/sheets/preview';
import { useWide } from '../../../hooks/useWide';
import { usePreview } from '../../../state/editor/import/usePreview';
import { Fill } from '../../ui/content/Row';
import { ScrollBody } from '../../ui/layout/ScrollBody';
import { ImportBar } from './ImportBar';
import { PreviewList } from './PreviewList';
import { SheetSettings } from './SheetSettings';
import { Working } from './Working';

/** A sheet before anything is stored. `source` is useSheet's result. */
export function SheetReview({ memberId, source, onImport }) {
  const wide = useWide();
  const status = usePreview(memberId, source.sheet);
  const { preview, share, error, retry } = status;
  const [ticks, setTicks] = useState({});
  const handleTick = useCallback((rows, ticked) => {
    const changes = Object.fromEntries(rows.map((row) => [tickKey(row), ticked]));
    setTicks((now) => ({ ...now, ...changes }));
  }, []);

  if (!preview) {
    const wording = error
      ? {
          icon: 'offline',
          tone: 'warning',
          title: 'Couldn’t check for duplicates',
          message: error.message,
        }
      : { icon: 'sheet', title: 'Reading the sheet', message: source.sheet.name };
    const actions = [
      error && { label: 'Retry', onPress: retry },
      { label: 'Cancel', kind: 'plain', onPress: source.close },
    ];
    return <Working {...wording} share={share} actions={actions} />;
  }

  const { rows } = preview;
  const chosen = rows.filter((row) => isTicked(row, ticks));
  const handleImport = () =>
    onImport(
      chosen,
      rows.filter(({ action }) => action === 'skip'),
    );
  const settings = <SheetSettings {...source} preview={preview} />;
  return (
    <View style={styles.panes}>
      {wide && (
        <View style={styles.side}>
          <ScrollBody>{settings}</ScrollBody>
        </View>
      )}
      <Fill>
        <PreviewList rows={rows} ticks={ticks} onTick={handleTick} header={!wide && settings} />
        <ImportBar {...status} chosen={chosen} onImport={handleImport} />
      </Fill>
    </View>
  );
}

const styles = StyleSheet.create({
  panes: { flex: 1, flexDirection: 'row' },
  side: { width: 440 },
});
