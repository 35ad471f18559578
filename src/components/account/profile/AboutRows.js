import { useNavigation } from '@react-navigation/native';
import { AboutService } from '../../../services/device/AboutService';
import { InfoRow } from '../../ui/content/InfoRow';
import { LinkRow } from '../../ui/content/LinkRow';
import { RowGroup } from '../../ui/content/RowGroup';

export function AboutRows() {
  const navigation = useNavigation();
  return (
    <RowGroup title="About">
      <LinkRow
        icon="privacy"
        tone="neutral"
        title="Privacy"
        detail="What we keep, and why"
        onPress={() => navigation.navigate('Privacy')}
      />
      <InfoRow
        icon="info"
        tone="neutral"
        title="Foothold"
        detail={`Version ${AboutService.version}`}
      />
    </RowGroup>
  );
}
