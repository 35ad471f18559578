import { useAction } from '../../../state/app/useAction';
import { InfoRow } from '../../ui/content/InfoRow';
import { Spinner } from '../../ui/feedback/Spinner';
import { Dialog } from '../../ui/overlays/Dialog';

/**
 * Ways to pass something to another app: `{ icon, title, detail, run }`. It closes only afterwards,
 * since iOS drops a system sheet that opens while a dialog is closing.
 */
export function HandOverDialog({ title, choices, onClose }) {
  const [running, start] = useAction();
  return (
    <Dialog title={title} onClose={onClose}>
      {choices.filter(Boolean).map(({ run, ...row }) => (
        <InfoRow
          key={row.title}
          {...row}
          onPress={() => start(() => run().finally(onClose), row.title)}
        >
          {running === row.title && <Spinner />}
        </InfoRow>
      ))}
    </Dialog>
  );
}
