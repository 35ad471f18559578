import { StyleSheet, View } from 'react-native';
import { useToday } from '../../../state/app/device';
import { Icon } from '../../ui/content/Icon';
import { Text } from '../../ui/content/Text';
import { Touchable } from '../../ui/controls/Touchable';
import { Banner } from '../../ui/feedback/Banner';
import { ItemBadges } from '../ItemBadges';

// At full size, a longer title would fill a small phone's screen.
const LONG_TITLE = 70;

function Organizer({ name, onPress }) {
  if (!onPress) return <Text color="secondary">{name}</Text>;
  return (
    <Touchable label={`More from ${name}`} onPress={onPress} style={styles.organizer}>
      <Text variant="detailStrong" color="accent" style={styles.name}>
        {name}
      </Text>
      <Icon name="onward" size={15} color="accent" />
    </Touchable>
  );
}

export function ItemHeading({ item, onOrganizer }) {
  const { title, organizer, status } = item;
  const today = useToday();
  return (
    <>
      {status === 'archived' && (
        <Banner
          icon="archive"
          title="This opportunity is archived"
          message="It has left the feed and sends no reminders."
        />
      )}
      <View style={styles.heading}>
        <ItemBadges item={item} today={today} />
        <Text variant={title.length > LONG_TITLE ? 'section' : 'heading'} level={1} selectable>
          {title}
        </Text>
        {organizer ? <Organizer name={organizer} onPress={onOrganizer} /> : null}
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  heading: { gap: 8 },
  organizer: {
    flexDirection: 'row',
    alignItems: 'center',
    alignSelf: 'flex-start',
    gap: 2,
    maxWidth: '100%',
    marginVertical: -11,
    paddingVertical: 10,
  },
  name: { flexShrink: 1 },
});
