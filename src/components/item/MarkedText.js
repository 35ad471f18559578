import { Text as NativeText } from 'react-native';
import { markMatches } from '../../domain/feed/marks';
import { themedStyles } from '../ui/theming';

/** Goes inside a Text: its words, with those that `search` found marked. */
export function MarkedText({ text, search }) {
  const styles = useStyles();
  if (!search) return text;
  return markMatches(text, search).map((part, index) =>
    part.marked ? (
      <NativeText key={index} testID="mark" style={styles.mark}>
        {part.text}
      </NativeText>
    ) : (
      part.text
    ),
  );
}

const useStyles = themedStyles((colors) => ({
  mark: { color: colors.text, backgroundColor: colors.marker },
}));
