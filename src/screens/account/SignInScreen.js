import { FormProvider } from 'react-hook-form';
import { StyleSheet, View } from 'react-native';
import { BackBar } from '../../components/ui/layout/BackBar';
import { Banner } from '../../components/ui/feedback/Banner';
import { Button } from '../../components/ui/controls/Button';
import { ResendButton } from '../../components/account/signIn/ResendButton';
import { Row } from '../../components/ui/content/Row';
import { Screen } from '../../components/ui/layout/Screen';
import { ScrollBody } from '../../components/ui/layout/ScrollBody';
import { Text } from '../../components/ui/content/Text';
import { TextField } from '../../components/forms/TextField';
import { MIN_PASSWORD_LENGTH } from '../../domain/account/accountRules';
import { useSignInFlow } from '../../state/account/useSignInFlow';

const FIELDS = {
  email: { label: 'Email', inputMode: 'email', autoComplete: 'email', textContentType: 'username' },
  password: { label: 'Password', secret: true, autoComplete: 'current-password' },
  newPassword: {
    label: 'Password',
    secret: true,
    autoComplete: 'new-password',
    placeholder: `At least ${MIN_PASSWORD_LENGTH} characters`,
  },
  code: { label: 'Code', inputMode: 'numeric', autoComplete: 'one-time-code', autoFocus: true },
};

// `links` lead to further steps, by name.
const WORDING = {
  password: {
    title: 'Sign in',
    intro: 'Save opportunities and hear about new ones.',
    action: 'Sign in',
    links: { askCode: 'Email me a code', askReset: 'Forgot password?' },
  },
  signUp: {
    title: 'Create your account',
    intro: 'It’s free, and all it needs is your email.',
    action: 'Sign up',
    links: { password: 'I already have an account' },
  },
  askCode: {
    title: 'Get a code',
    intro: 'We’ll email you a one-time code. If you’re new, it also creates your account.',
    action: 'Send code',
    links: { password: 'Use a password instead' },
  },
  askReset: {
    title: 'Reset your password',
    intro: 'We’ll email you a code to set a new one.',
    action: 'Send code',
    links: { password: 'Back to sign in' },
  },
  enterCode: {
    title: 'Check your email',
    intro: 'We sent a code to',
    action: 'Sign in',
    links: { askCode: 'Change address' },
  },
  confirm: {
    title: 'Confirm your email',
    intro: 'We sent a code to',
    action: 'Confirm',
    links: { signUp: 'Change address' },
  },
  reset: {
    title: 'Set a new password',
    intro: 'If it has an account, we sent a code to',
    action: 'Set password',
    links: { askReset: 'Change address' },
    labels: { newPassword: 'New password' },
  },
};

export function SignInScreen({ navigation }) {
  const flow = useSignInFlow(() => navigation.isFocused() && navigation.goBack());
  const { fields, mail, error, running } = flow;
  const { title, intro, action, links, labels } = WORDING[flow.step];

  return (
    <Screen>
      <BackBar closes />
      <ScrollBody>
        <View style={styles.heading}>
          <Text variant="title" level={1}>
            {title}
          </Text>
          <Text color="muted">
            {(flow.step === 'password' && flow.reason) || intro}
            {mail && <Text variant="strong">{` ${mail.email}`}</Text>}
          </Text>
        </View>
        <FormProvider {...flow.form}>
          {fields.map((name, index) => (
            <TextField
              key={name}
              name={name}
              {...FIELDS[name]}
              label={labels?.[name] ?? FIELDS[name].label}
              autoCapitalize="none"
              autoCorrect={false}
              next={fields[index + 1]}
              onSubmit={flow.submit}
            />
          ))}
        </FormProvider>
        {error && <Banner role="alert" tone="danger" icon="alert-circle" message={error.message} />}
        <Button label={action} busy={running === 'submit'} onPress={flow.submit} />
        <Row wrap gap={0} style={styles.links}>
          {mail && (
            <ResendButton sentAt={mail.sentAt} busy={running === 'resend'} onPress={flow.resend} />
          )}
          {Object.entries(links).map(([step, label]) => (
            <Button key={step} small kind="plain" label={label} onPress={() => flow.goTo(step)} />
          ))}
        </Row>
        {flow.step === 'password' && (
          <Button kind="tinted" label="Create an account" onPress={() => flow.goTo('signUp')} />
        )}
      </ScrollBody>
    </Screen>
  );
}

const styles = StyleSheet.create({
  heading: { gap: 6, marginBottom: 4 },
  links: { justifyContent: 'space-around', marginTop: -6 },
});
