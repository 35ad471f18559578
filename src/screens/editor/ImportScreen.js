import { BackBar } from '../../components/ui/layout/BackBar';
import { Screen } from '../../components/ui/layout/Screen';

export default function ImportScreen() {
  return (
    <Screen>
      <BackBar title="Import" />
    </Screen>
  );
}
