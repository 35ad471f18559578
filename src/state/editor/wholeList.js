// What an editor does with every item that the list matches, loaded or not.
import { formatCount } from '../../domain/text';
import { EditorService } from '../../services/supabase/EditorService';
import { useEditorFilters } from '../app/filters';
import { showToast } from '../app/toast';
import { exportItems } from './import/exportItems';
import { select, selectedIds } from './selection';

export async function selectAll(memberId, criteria) {
  const asked = useEditorFilters.getState();
  const { ids, last } = await EditorService.loadIds(memberId, criteria);
  const { chip, search } = useEditorFilters.getState();
  if (chip !== asked.chip || search !== asked.search) return;
  select(ids, { isWhole: true });
  if (last)
    showToast(`The first ${formatCount(ids.length)} are selected: one change takes no more.`);
}

async function loadEveryId(memberId, criteria, before) {
  const { ids, last } = await EditorService.loadIds(memberId, criteria, before);
  return last ? ids.concat(await loadEveryId(memberId, criteria, last)) : ids;
}

/** Exports the selection, or with none the whole list. */
export async function exportList(memberId, criteria) {
  const selected = selectedIds();
  const ids = selected.length > 0 ? selected : await loadEveryId(memberId, criteria);
  await exportItems(memberId, ids, criteria.label.toLowerCase());
}
