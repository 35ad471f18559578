import { StyleSheet, View } from 'react-native';
import { AppMark } from '../../ui/content/AppMark';
import { Text } from '../../ui/content/Text';
import { WORDING } from './wording';

function introOf(step, mail, reason) {
  if (mail && !mail.sentAt) return 'Use the code in our last email to';
  return (step === 'password' && reason) || WORDING[step].intro;
}

export function SignInHeading({ step, mail, reason }) {
  return (
    <View style={styles.heading}>
      {mail ? <AppMark icon="mail" size={80} /> : <AppMark />}
      <Text variant="heading" level={1} style={[styles.centred, styles.title]}>
        {WORDING[step].title}
      </Text>
      <Text color="muted" style={styles.centred}>
        {introOf(step, mail, reason)}
        {mail && <Text variant="strong">{`\n${mail.email}`}</Text>}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  heading: { alignItems: 'center', gap: 4, marginBottom: 4 },
  centred: { width: '100%', maxWidth: 350, textAlign: 'center' },
  title: { marginTop: 12 },
});
