import { useNavigation } from '@react-navigation/native';
import { useEffect } from 'react';
import { FormProvider } from 'react-hook-form';
import { StyleSheet, View } from 'react-native';
import { space } from '../../../config/theme';
import { useSignInFlow } from '../../../state/account/signIn/useSignInFlow';
import { TextField } from '../../forms/TextField';
import { Row } from '../../ui/content/Row';
import { Button } from '../../ui/controls/Button';
import { Banner } from '../../ui/feedback/Banner';
import { ItemToSave } from './ItemToSave';
import { ResendButton } from './ResendButton';
import { SignInHeading } from './SignInHeading';
import { FIELDS, WORDING } from './wording';

// Privacy may have been opened above it meanwhile.
function leaveSignIn(navigation) {
  const { routes } = navigation.getState();
  navigation.pop(routes.length - routes.findIndex(({ name }) => name === 'SignIn'));
}

export function SignInSteps({ prompt }) {
  const navigation = useNavigation();
  const flow = useSignInFlow(prompt, () => leaveSignIn(navigation));
  const { step, fields, mail, error, running, close } = flow;
  const { action, links, labels } = WORDING[step];
  useEffect(() => navigation.addListener('beforeRemove', close), [navigation, close]);

  // A reply belongs to the step that asked for it.
  const leadTo = (next) => ({ disabled: Boolean(running), onPress: () => flow.goTo(next) });

  return (
    <View style={styles.column}>
      <SignInHeading step={step} mail={mail} reason={prompt?.reason} />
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
      {error && <Banner role="alert" tone="danger" message={error.message} />}
      <Button label={action} busy={running === 'submit'} onPress={flow.submit} />
      <Row wrap gap={0} style={styles.links}>
        {mail && (
          <ResendButton
            key={mail.sentAt}
            sentAt={mail.sentAt}
            busy={running === 'resend'}
            onPress={flow.resend}
          />
        )}
        {Object.entries(links).map(([next, label]) => (
          <Button key={next} small kind="plain" label={label} {...leadTo(next)} />
        ))}
      </Row>
      {step === 'password' && (
        <Button kind="tinted" label="Create an account" {...leadTo('signUp')} />
      )}
      {prompt?.intent && <ItemToSave item={prompt.intent.saveItem} />}
    </View>
  );
}

const styles = StyleSheet.create({
  column: { width: '100%', maxWidth: 400, alignSelf: 'center', gap: space.card },
  links: { justifyContent: 'space-around', marginTop: -6, marginHorizontal: -12 },
});
