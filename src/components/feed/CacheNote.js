import { StyleSheet, View } from 'react-native';
import { describeMoment } from '../../domain/dates';
import { useToday } from '../../state/app/device';
import { useFeedCache } from '../../state/feed/feedCache';
import { Banner } from '../ui/feedback/Banner';

/** Says that a list holds only what the device has, and how old that is. */
export function CacheNote({ searched }) {
  const today = useToday();
  const fetchedAt = useFeedCache((cache) => cache.fetchedAt);
  return (
    <View style={styles.note}>
      <Banner
        tone="neutral"
        icon="offline"
        title={`${searched ? 'Searched' : 'Showing'} only what’s on this device`}
        message={fetchedAt && `Last updated ${describeMoment(fetchedAt, today)}`}
      />
    </View>
  );
}

const styles = StyleSheet.create({ note: { marginBottom: 8 } });
