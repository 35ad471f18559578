import { IconButton } from '../ui/controls/IconButton';

export function ClearDateButton({ label, onPress }) {
  return (
    <IconButton
      icon="close-circle"
      color="muted"
      label={`Clear ${label.toLowerCase()}`}
      onPress={onPress}
    />
  );
}
