import { useAction } from '../../../state/app/useAction';
import { sendTestAlert } from '../../../state/notices/alerts/testAlert';
import { InfoRow } from '../../ui/content/InfoRow';

export function TestAlertRow() {
  const [, run] = useAction();
  return <InfoRow icon="test" title="Send a test alert" onPress={() => run(sendTestAlert)} />;
}
