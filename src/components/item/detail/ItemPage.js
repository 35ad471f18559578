import { useNavigation } from '@react-navigation/native';
import { memo, useState } from 'react';
import { hasWork } from '../../../domain/favorites/favorites';
import { hasDayAhead } from '../../../domain/item/calendar';
import { isOver } from '../../../domain/item/deadlines';
import { useAfterPaint } from '../../../hooks/useAfterPaint';
import { useKeyboardShown } from '../../../hooks/useKeyboardShown';
import { useToday } from '../../../state/app/device';
import { showOrganizer } from '../../../state/app/filters';
import { readFavorite } from '../../../state/favorites/favorites';
import { useApplyQuestion } from '../../../state/favorites/useApplyQuestion';
import { ReportProblem } from '../../editor/reports/ReportProblem';
import { Application } from '../../favorites/application/Application';
import { ApplyQuestion } from '../../favorites/application/ApplyQuestion';
import { Button } from '../../ui/controls/Button';
import { IconButton } from '../../ui/controls/IconButton';
import { Banner } from '../../ui/feedback/Banner';
import { BackBar } from '../../ui/layout/BackBar';
import { Screen } from '../../ui/layout/Screen';
import { ScrollBody } from '../../ui/layout/ScrollBody';
import { HeartButton } from '../HeartButton';
import { AddToCalendar } from './AddToCalendar';
import { ItemBody } from './ItemBody';
import { ItemDates } from './ItemDates';
import { ItemHeading } from './ItemHeading';
import { ShareDialog } from './ShareDialog';

/** Detail with an item to show. `isStale` says that the server's copy could not be fetched. */
export const ItemPage = memo(function ItemPage({ item, isSaved, isStale, onRetry }) {
  const navigation = useNavigation();
  const today = useToday();
  const [sharing, setSharing] = useState(false);
  const { asking, followLink, answer } = useApplyQuestion(item.id);
  // The top of the page, and a tapped heart, are painted before the rest is built.
  const showsApplication = useAfterPaint(isSaved, null);
  const showsBody = showsApplication !== null;
  const application = showsApplication && <Application item={item} />;
  // Work under way comes first. A plain heart never pushes the description out of sight.
  const [applicationLeads] = useState(() => isSaved && hasWork(readFavorite(item.id)));
  const typing = useKeyboardShown();
  const isArchived = item.status === 'archived';
  const mainLink = item.links?.[0];

  function handleOrganizer() {
    showOrganizer(item.organizer);
    navigation.popTo('Tabs', { screen: 'Feed' });
  }

  // Notices that come late go in the bar, where they move nothing under the finger.
  const bar = !typing && (isStale || asking || mainLink) && (
    <>
      {isStale && (
        <Banner
          tone="neutral"
          icon="offline"
          message="Couldn’t refresh"
          action={{ label: 'Retry', onPress: () => onRetry() }}
        />
      )}
      {asking && <ApplyQuestion item={item} onAnswer={answer} />}
      {mainLink && (
        <Button
          kind={isArchived || isOver(item, today) ? 'outline' : 'solid'}
          icon="external"
          label={mainLink.label}
          onPress={() => followLink(mainLink.url)}
        />
      )}
    </>
  );

  return (
    <Screen>
      <BackBar>
        <IconButton
          round
          icon="share"
          color="secondary"
          label="Share"
          onPress={() => setSharing(true)}
        />
        <HeartButton round item={item} />
      </BackBar>
      <ScrollBody footer={bar}>
        <ItemHeading item={item} onOrganizer={handleOrganizer} />
        <ItemDates item={item}>
          {!isArchived && hasDayAhead(item, today) && <AddToCalendar item={item} />}
        </ItemDates>
        {applicationLeads && application}
        {showsBody && (
          <ItemBody item={item} onOpenLink={followLink}>
            {!applicationLeads && application}
          </ItemBody>
        )}
        {showsBody && <ReportProblem item={item} />}
      </ScrollBody>
      {sharing && <ShareDialog item={item} onClose={() => setSharing(false)} />}
    </Screen>
  );
});
