import { memo, useRef, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { changeStep, removeStep } from '../../../state/favorites/applications';
import { Checkbox } from '../../forms/Checkbox';
import { Row } from '../../ui/content/Row';
import { IconButton } from '../../ui/controls/IconButton';
import { StepInput } from './StepInput';

/** Removing lies behind Edit, so that a stray tap costs no step. */
export const StepRow = memo(function StepRow({ itemId, id, text, done }) {
  const [editing, setEditing] = useState(false);
  // The field keeps its text as it goes away, which must not bring a removed step back.
  const isRemoved = useRef(false);
  const change = (fields) => !isRemoved.current && changeStep(itemId, id, fields);

  function handleRemove() {
    isRemoved.current = true;
    removeStep(itemId, id);
  }

  if (editing) {
    return (
      <View style={styles.editor}>
        <StepInput
          autoFocus
          label="Step"
          initial={text}
          onKeep={(typed) => change({ text: typed })}
          onDone={() => setEditing(false)}
        >
          {({ submit }) => (
            <>
              <IconButton
                icon="delete"
                iconSize={20}
                color="secondary"
                label="Remove step"
                onPress={handleRemove}
              />
              <IconButton icon="tick" color="accent" label="Done" onPress={submit} />
            </>
          )}
        </StepInput>
      </View>
    );
  }

  return (
    <Row gap={0} style={styles.row}>
      <Checkbox
        label={text}
        checked={done}
        onChange={(checked) => change({ done: checked })}
        style={styles.checkbox}
      />
      <IconButton
        icon="more"
        iconSize={18}
        color="muted"
        label={`Edit step: ${text}`}
        onPress={() => setEditing(true)}
      />
    </Row>
  );
});

const styles = StyleSheet.create({
  row: { marginRight: -12 },
  checkbox: { flex: 1, paddingVertical: 4 },
  editor: { gap: 6 },
});
