import { useNavigation } from '@react-navigation/native';
import { memo, useRef, useState } from 'react';
import { hasWork } from '../../../domain/favorites/favorites';
import { hasDayAhead } from '../../../domain/item/calendar';
import { useAfterPaint } from '../../../hooks/useAfterPaint';
import { useKeyboardShown } from '../../../hooks/useKeyboardShown';
import { useToday } from '../../../state/app/device';
import { showOrganizer } from '../../../state/app/filters';
import { readFavorite, useIsSaved } from '../../../state/favorites/favorites';
import { useApplyQuestion } from '../../../state/favorites/useApplyQuestion';
import { ReportProblem } from '../../editor/reports/ReportProblem';
import { Application } from '../../favorites/application/Application';
import { ApplyQuestion } from '../../favorites/application/ApplyQuestion';
import { Banner } from '../../ui/feedback/Banner';
import { BackBar } from '../../ui/layout/BackBar';
import { Screen } from '../../ui/layout/Screen';
import { ScrollBody } from '../../ui/layout/ScrollBody';
import { HeartButton } from '../HeartButton';
import { AddToCalendar } from './AddToCalendar';
import { ItemBody } from './ItemBody';
import { ItemDates } from './ItemDates';
import { ItemHeading } from './ItemHeading';
import { MainActions } from './MainActions';
import { ShareButton } from './ShareButton';

// The top of the page, and a tapped heart, are painted before the rest is built.
const AfterPaint = ({ children }) => useAfterPaint(true, false) && children;

function WhileSaved({ id, children }) {
  const isSaved = useIsSaved(id);
  return useAfterPaint(isSaved) && isSaved && children;
}

const isUnderWay = (favorite) => Boolean(favorite) && hasWork(favorite);

/** Detail with an item to show. `isStale` says that the server's copy could not be fetched. */
export const ItemPage = memo(function ItemPage({ item, isStale, onRetry }) {
  const navigation = useNavigation();
  const today = useToday();
  const typing = useKeyboardShown();
  const { asking, followLink, answer } = useApplyQuestion(item.id);
  // Work under way comes first. A plain heart never pushes the description out of sight.
  const [applicationLeads] = useState(() => isUnderWay(readFavorite(item.id)));
  const section = useRef(null);
  const hasLink = item.links?.length > 0;

  function handleOrganizer() {
    showOrganizer(item.organizer);
    navigation.popTo('Tabs', { screen: 'Feed' });
  }

  const application = (
    <WhileSaved id={item.id}>
      <Application ref={section} item={item} />
    </WhileSaved>
  );

  // Notices that come late go in the bar, where they move nothing under the finger.
  const bar = !typing && (isStale || asking || hasLink) && (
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
      {hasLink && (
        <MainActions
          item={item}
          onOpenLink={followLink}
          onApplication={applicationLeads ? undefined : () => section.current?.reveal()}
        />
      )}
    </>
  );

  return (
    <Screen>
      <BackBar>
        <ShareButton item={item} />
        <HeartButton round item={item} />
      </BackBar>
      <ScrollBody footer={bar}>
        <ItemHeading item={item} onOrganizer={handleOrganizer} />
        <ItemDates item={item}>
          {item.status !== 'archived' && hasDayAhead(item, today) && <AddToCalendar item={item} />}
        </ItemDates>
        <AfterPaint>
          {applicationLeads && application}
          <ItemBody item={item} onOpenLink={followLink}>
            {!applicationLeads && application}
          </ItemBody>
          <ReportProblem item={item} />
        </AfterPaint>
      </ScrollBody>
    </Screen>
  );
});
