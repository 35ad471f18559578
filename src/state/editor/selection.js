import { create } from 'zustand';
import { useEditorFilters } from '../app/filters';

/** `isWhole` is set while the selection is everything that the list matches. */
export const useSelection = create(() => ({ ids: new Set(), isWhole: false }));

export const select = (ids, { isWhole = false } = {}) =>
  useSelection.setState({ ids: new Set(ids), isWhole });

export const clearSelection = () => select([]);

export const selectedIds = () => [...useSelection.getState().ids];

export const useIsSelected = (id) => useSelection((state) => state.ids.has(id));

export const useSelectedCount = () => useSelection((state) => state.ids.size);

export function deselect(ids) {
  const leaving = new Set(ids);
  select(selectedIds().filter((id) => !leaving.has(id)));
}

export const setSelected = (id, selected) =>
  selected ? select([...selectedIds(), id]) : deselect([id]);

// What is out of sight is never acted on.
useEditorFilters.subscribe((now, before) => {
  if (now.chip !== before.chip || now.search !== before.search) clearSelection();
});
