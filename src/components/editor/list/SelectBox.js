import { setSelected, useIsSelected } from '../../../state/editor/selection';
import { Checkbox } from '../../forms/Checkbox';

export function SelectBox({ item }) {
  return (
    <Checkbox
      hideLabel
      label={`Select ${item.title}`}
      checked={useIsSelected(item.id)}
      onChange={(selected) => setSelected(item.id, selected)}
    />
  );
}
