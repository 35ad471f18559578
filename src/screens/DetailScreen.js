import { useState } from 'react';
import { BackBar } from '../components/ui/layout/BackBar';
import { HeartButton } from '../components/item/HeartButton';
import { IconButton } from '../components/ui/controls/IconButton';
import { ItemDetails } from '../components/item/detail/ItemDetails';
import { MissingItem } from '../components/item/detail/MissingItem';
import { Screen } from '../components/ui/layout/Screen';
import { ScrollBody } from '../components/ui/layout/ScrollBody';
import { ShareDialog } from '../components/item/detail/ShareDialog';
import { useOpportunity } from '../state/feed/useOpportunity';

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
