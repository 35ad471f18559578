import { useState } from 'react';
import { BackBar } from '../components/BackBar';
import { HeartButton } from '../components/HeartButton';
import { IconButton } from '../components/IconButton';
import { ItemDetails } from '../components/ItemDetails';
import { MissingItem } from '../components/MissingItem';
import { Screen } from '../components/Screen';
import { ScrollBody } from '../components/ScrollBody';
import { ShareDialog } from '../components/ShareDialog';
import { useOpportunity } from '../state/useOpportunity';

export function DetailScreen({ route }) {
  const { item, failed, retry } = useOpportunity(route.params.id);
  const [sharing, setSharing] = useState(false);
  if (!item) return <MissingItem gone={item === null} failed={failed} onRetry={retry} />;

  return (
    <Screen>
      <BackBar>
        <IconButton
          round
          icon="share-outline"
          color="secondary"
          label="Share"
          onPress={() => setSharing(true)}
        />
        <HeartButton round item={item} />
      </BackBar>
      <ScrollBody>
        <ItemDetails item={item} />
      </ScrollBody>
      {sharing && <ShareDialog item={item} onClose={() => setSharing(false)} />}
    </Screen>
  );
}
