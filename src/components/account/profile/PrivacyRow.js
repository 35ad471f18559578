import { useNavigation } from '@react-navigation/native';
import { LinkRow } from '../../ui/content/LinkRow';

export function PrivacyRow() {
  const navigation = useNavigation();
  return (
    <LinkRow
      icon="privacy"
      tone="neutral"
      title="Privacy"
      detail="What we keep, and why"
      onPress={() => navigation.navigate('Privacy')}
    />
  );
}
