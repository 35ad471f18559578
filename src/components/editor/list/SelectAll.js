import { useAction } from '../../../state/app/useAction';
import { clearSelection, useSelection } from '../../../state/editor/selection';
import { selectAll } from '../../../state/editor/wholeList';
import { Checkbox } from '../../forms/Checkbox';

/** Selects every item that the list matches, also those that are not loaded yet. */
export function SelectAll({ memberId, list, ...props }) {
  const { ids, isWhole } = useSelection();
  const [selecting, run] = useAction();
  const hasAll = isWhole || (!list.hasMore && list.rows.every(({ id }) => ids.has(id)));
  const checked = ids.size > 0 && (hasAll || 'mixed');
  return (
    <Checkbox
      label={list.criteria.search ? 'Select all that match' : 'Select all'}
      checked={selecting ? 'mixed' : checked}
      onChange={(all) => (all ? run(() => selectAll(memberId, list.criteria)) : clearSelection())}
      {...props}
    />
  );
}
