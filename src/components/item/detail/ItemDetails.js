import { StyleSheet, View } from 'react-native';
import { formatFullDay } from '../../../domain/dates';
import { countdown } from '../../../domain/item/deadlines';
import { linkHost } from '../../../domain/item/links';
import { capitalize } from '../../../domain/text';
import { useToday } from '../../../state/app/device';
import { openLink } from '../../../state/app/sharing';
import { Banner } from '../../ui/feedback/Banner';
import { Card } from '../../ui/content/Card';
import { HeroCard } from '../../ui/content/HeroCard';
import { InfoRow } from '../../ui/content/InfoRow';
import { ItemBadges } from '../ItemBadges';
import { Text } from '../../ui/content/Text';

// At full size, a longer title would fill a small phone's screen.
const LONG_TITLE = 80;

function DateTile({ label, day }) {
  if (!day) return null;
  return (
    <Card accessible style={styles.date}>
      <Text variant="label" color="muted">
        {label}
      </Text>
      <Text variant="strong">{formatFullDay(day)}</Text>
    </Card>
  );
}

export function ItemDetails({ item }) {
  const { title, organizer, description, deadline, startDate, endDate, links } = item;
  const today = useToday();
  const left = countdown(item, today);
  return (
    <>
      {item.status === 'archived' && (
        <Banner
          icon="archive"
          title="This opportunity is archived"
          message="It has left the feed and sends no reminders."
        />
      )}
      <View style={styles.heading}>
        <ItemBadges item={item} today={today} showCountdown={false} />
        <Text variant={title.length > LONG_TITLE ? 'cardTitle' : 'heading'} level={1} selectable>
          {title}
        </Text>
        {organizer ? (
          <Text color="secondary" selectable>
            {organizer}
          </Text>
        ) : null}
      </View>
      {left ? (
        <HeroCard
          day={deadline}
          eyebrow="Application deadline"
          title={capitalize(left.label)}
          detail={formatFullDay(deadline)}
        />
      ) : (
        <DateTile
          label={deadline < today ? 'Applications closed' : 'Application deadline'}
          day={deadline}
        />
      )}
      {(startDate ?? endDate) && (
        <View style={styles.dates}>
          <DateTile label={startDate < today ? 'Started' : 'Starts'} day={startDate} />
          <DateTile label={endDate < today ? 'Ended' : 'Ends'} day={endDate} />
        </View>
      )}
      {links.length > 0 && (
        <Card title="Links">
          {links.map(({ label, url }, position) => (
            <InfoRow
              key={position}
              role="link"
              icon="link"
              title={label}
              detail={linkHost(url)}
              endIcon="open-outline"
              onPress={() => openLink(url)}
            />
          ))}
        </Card>
      )}
      {description !== '' && (
        <Card title="About">
          <Text color="secondary" selectable>
            {description}
          </Text>
        </Card>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  heading: { gap: 8 },
  dates: { flexDirection: 'row', flexWrap: 'wrap', gap: 12 },
  date: { flexGrow: 1, minWidth: '45%', gap: 2, paddingVertical: 12 },
});
