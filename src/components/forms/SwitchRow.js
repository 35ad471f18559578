import { InfoRow } from '../ui/content/InfoRow';
import { SwitchKnob } from './SwitchKnob';

/** The whole row is the switch, which gives a thumb and a screen reader one large target. */
export function SwitchRow({ on, onChange, ...row }) {
  return (
    <InfoRow
      {...row}
      role="switch"
      label={row.title}
      accessibilityHint={row.detail}
      aria-checked={on}
      onPress={() => onChange(!on)}
    >
      <SwitchKnob on={on} />
    </InfoRow>
  );
}
