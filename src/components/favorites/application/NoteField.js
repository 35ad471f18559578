import { Platform, View } from 'react-native';
import { radius, space } from '../../../config/theme';
import { noteError } from '../../../domain/favorites/applicationRules';
import { confirm } from '../../../state/app/question';
import { dismissOtherNote, setNote } from '../../../state/favorites/applications';
import { loadWholeFavorite, useFavoriteField } from '../../../state/favorites/favorites';
import { FieldError } from '../../forms/FieldError';
import { InputBox } from '../../forms/InputBox';
import { NotOnDevice } from '../../item/detail/NotOnDevice';
import { Text } from '../../ui/content/Text';
import { Button } from '../../ui/controls/Button';
import { themedStyles } from '../../ui/theming';

/** What another device wrote meanwhile, when the two texts together are too long for one note. */
function OtherNote({ id, text }) {
  const styles = useStyles();

  async function handleDiscard() {
    const isSure = await confirm({
      title: 'Discard the other text?',
      message: 'Copy what you need into your note first.',
      action: 'Discard',
    });
    if (isSure) dismissOtherNote(id);
  }

  return (
    <View style={styles.other}>
      <Text variant="captionStrong">From another device</Text>
      <Text variant="detail" color="secondary" selectable>
        {text}
      </Text>
      <Button small kind="outline" label="Discard this text" onPress={handleDiscard} />
    </View>
  );
}

export function NoteField({ id }) {
  const styles = useStyles();
  const note = useFavoriteField(id, 'note');
  const otherNote = useFavoriteField(id, 'otherNote');
  const error = noteError(note);
  return (
    <>
      {note === undefined ? (
        <NotOnDevice what="Your note" onRetry={() => loadWholeFavorite(id)} />
      ) : (
        <InputBox
          multiline
          aria-label="My note"
          placeholder="Ideas, contacts, what’s left to do"
          value={note}
          invalid={Boolean(error)}
          onChangeText={(text) => setNote(id, text)}
          inputStyle={styles.input}
        />
      )}
      <FieldError message={error} />
      {otherNote ? <OtherNote id={id} text={otherNote} /> : null}
    </>
  );
}

const useStyles = themedStyles((colors) => ({
  // A phone's field grows with its text by itself.
  input: {
    minHeight: 72,
    maxHeight: 200,
    lineHeight: 22,
    ...Platform.select({ web: { fieldSizing: 'content' } }),
  },
  other: { gap: 8, padding: space.row, borderRadius: radius.field, backgroundColor: colors.sunken },
}));
