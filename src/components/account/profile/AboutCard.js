import { useNavigation } from '@react-navigation/native';
import { AboutService } from '../../../services/device/AboutService';
import { Card } from '../../ui/content/Card';
import { InfoRow } from '../../ui/content/InfoRow';

export function AboutCard() {
  const navigation = useNavigation();
  return (
    <Card title="About">
      <InfoRow
        icon="shield-checkmark"
        tone="neutral"
        title="Privacy"
        detail="What we keep, and why"
        endIcon="chevron-forward"
        onPress={() => navigation.navigate('Privacy')}
      />
      <InfoRow
        icon="information-circle"
        tone="neutral"
        title="Foothold"
        detail={`Version ${AboutService.version}`}
      />
    </Card>
  );
}
