/** The chips of the editor's list. Each is counted under its own name by editor_counts. */
export const LIST_VIEWS = {
  draft: { label: 'Drafts', status: 'draft' },
  ready: { label: 'Ready', status: 'draft', only: 'ready' },
  published: { label: 'Published', status: 'published' },
  archived: { label: 'Archived', status: 'archived' },
  reported: { label: 'Reported', status: 'published', only: 'reported' },
};

export const OVER_ITEMS = { status: 'published', only: 'over' };
