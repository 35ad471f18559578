import { IconButton } from '../ui/controls/IconButton';

export function ClearDateButton({ label, onPress }) {
  return (
    <IconButton
      icon="clear"
      color="muted"
      label={`Clear ${label.toLowerCase()}`}
      onPress={onPress}
    />
  );
}
