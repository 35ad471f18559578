import { searchError } from '../../domain/feed/feed';
import { chooseView, useFeedFilters } from '../../state/app/filters';

const NO_ITEMS = {
  icon: 'discover',
  title: 'No opportunities yet',
  message: 'Courses, grants and more appear here as soon as editors publish them.',
};

const NOTHING_STARTS = {
  icon: 'date',
  title: 'Nothing is about to start',
  message: 'Events and courses appear here until the day they begin.',
  action: { label: 'See what’s closing soon', onPress: () => chooseView('closing') },
};

export const NO_MATCH = {
  icon: 'search',
  title: 'Nothing matches',
  action: { label: 'Clear filters', onPress: () => useFeedFilters.getState().clear() },
};

export const isFiltered = ({ category, organizer, search }) =>
  Boolean(category || organizer || search);

function suggestion({ view, category, organizer, search }) {
  if (search)
    return category ? 'Try fewer words or another category.' : 'Try fewer or shorter words.';
  if (view === 'starting') return 'Nothing of this kind is about to start.';
  return category ? 'Try another category.' : `${organizer} has nothing open right now.`;
}

/** A StateMessage's props for a feed with no rows. */
export function emptyFeed(criteria) {
  if (isFiltered(criteria))
    return { ...NO_MATCH, message: searchError(criteria.search) ?? suggestion(criteria) };
  return criteria.view === 'starting' ? NOTHING_STARTS : NO_ITEMS;
}
