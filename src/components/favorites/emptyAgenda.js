import { searchError } from '../../domain/feed/feed';

const BY_SEGMENT = {
  todo: {
    icon: 'checklist',
    title: 'Nothing left to do',
    message: 'Save another opportunity, and it waits here until you apply.',
  },
  applied: {
    icon: 'applied',
    title: 'Nothing sent yet',
    message: 'Open a favorite and mark it Applied. It stays here until you hear back.',
  },
};

/** What the agenda says when it has no rows, as a StateMessage's props. */
export function emptyAgenda({ hasFavorites, segment, search, onBrowse, showAll }) {
  if (!hasFavorites) {
    return {
      icon: 'favorite',
      title: 'Tap the heart to save opportunities.',
      message: 'They wait here, sorted by deadline, even without a connection.',
      action: { label: 'Browse the feed', onPress: onBrowse },
    };
  }
  const wording = search
    ? {
        icon: 'search',
        title: 'Nothing matches',
        message: searchError(search) ?? 'Try a word of the title or organizer.',
      }
    : BY_SEGMENT[segment];
  return { ...wording, action: { kind: 'tinted', label: 'Show all favorites', onPress: showAll } };
}
