import { radius, space } from '../../config/theme';
import { showAllOrganizers, useFeedFilters } from '../../state/app/filters';
import { Icon } from '../ui/content/Icon';
import { Fill, Row } from '../ui/content/Row';
import { Text } from '../ui/content/Text';
import { IconButton } from '../ui/controls/IconButton';
import { themedStyles, useColors } from '../ui/theming';

/** Says whose items the feed is narrowed to, if anyone's. */
export function OrganizerFilter() {
  const styles = useStyles();
  const color = useColors().tones.accent.text;
  const organizer = useFeedFilters((filters) => filters.organizer);
  if (!organizer) return null;
  return (
    <Row gap={8} style={styles.bar}>
      <Icon name="organizer" size={18} color={color} />
      <Fill>
        <Text variant="detailStrong" color={color} numberOfLines={2}>
          From {organizer}
        </Text>
      </Fill>
      <IconButton
        icon="close"
        color={color}
        label={`Stop showing only ${organizer}`}
        onPress={showAllOrganizers}
      />
    </Row>
  );
}

const useStyles = themedStyles((colors) => ({
  bar: {
    marginHorizontal: space.gutter,
    marginBottom: 4,
    paddingLeft: space.row,
    borderRadius: radius.field,
    backgroundColor: colors.tones.accent.tint,
  },
}));
