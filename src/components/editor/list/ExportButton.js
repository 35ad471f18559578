import { formatCount } from '../../../domain/text';
import { useAction } from '../../../state/app/useAction';
import { useSelectedCount } from '../../../state/editor/selection';
import { exportList } from '../../../state/editor/wholeList';
import { Button } from '../../ui/controls/Button';

export function ExportButton({ memberId, list, ...props }) {
  const [exporting, run] = useAction();
  const selected = useSelectedCount();
  return (
    <Button
      small
      icon="export"
      label={selected > 0 ? `Export ${formatCount(selected)}` : 'Export'}
      busy={exporting}
      disabled={list.rows.length === 0}
      onPress={() => run(() => exportList(memberId, list.criteria))}
      {...props}
    />
  );
}
