import { InfoRow } from '../ui/content/InfoRow';
import { checkable } from '../ui/controls/Touchable';
import { SwitchKnob } from './SwitchKnob';

/** The whole row is the switch, which gives a thumb and a screen reader one large target. */
export function SwitchRow({ on, onChange, ...row }) {
  return (
    <InfoRow
      {...row}
      label={row.title}
      accessibilityHint={row.detail}
      {...checkable('switch', on, () => onChange(!on))}
    >
      <SwitchKnob on={on} />
    </InfoRow>
  );
}
