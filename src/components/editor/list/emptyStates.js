import { searchError } from '../../../domain/feed/feed';
import { useEditorFilters } from '../../../state/app/filters';

const BY_VIEW = {
  draft: {
    icon: 'edit',
    title: 'No drafts',
    message: 'Tap New to write one, or bring in a whole spreadsheet.',
  },
  ready: {
    icon: 'tick',
    title: 'No draft is ready',
    message: 'A draft needs a description, a link and a date that is still ahead.',
  },
  published: {
    icon: 'publish',
    title: 'Nothing is published',
    message: 'Publish a draft to put it in the feed.',
  },
  archived: {
    icon: 'archive',
    title: 'The archive is empty',
    message: 'Items taken out of the feed wait here.',
  },
  reported: {
    icon: 'report',
    title: 'No open reports',
    message: 'Items that members report a problem with show here.',
  },
};

const NO_MATCH = {
  icon: 'search',
  title: 'Nothing matches',
  message: 'Try a shorter word or another status.',
  action: {
    kind: 'tinted',
    label: 'Show all',
    onPress: () => useEditorFilters.getState().type(''),
  },
};

/** A StateMessage's props for an editor's list with no rows. */
export function emptyState({ view, criteria }, onImport) {
  if (criteria.search)
    return { ...NO_MATCH, message: searchError(criteria.search) ?? NO_MATCH.message };
  const action = view === 'draft' && {
    kind: 'tinted',
    icon: 'sheet',
    label: 'Add from a sheet',
    onPress: onImport,
  };
  return { ...BY_VIEW[view], action };
}
