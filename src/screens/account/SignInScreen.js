import { useState } from 'react';
import { SignInSteps } from '../../components/account/signIn/SignInSteps';
import { Button } from '../../components/ui/controls/Button';
import { BackBar } from '../../components/ui/layout/BackBar';
import { Screen } from '../../components/ui/layout/Screen';
import { ScrollBody } from '../../components/ui/layout/ScrollBody';
import { useSession } from '../../state/account/session';

export function SignInScreen({ navigation }) {
  // The prompt comes after the screen when a browser reloads it, and goes before it has slid away.
  const current = useSession((state) => state.prompt);
  const [prompt, setPrompt] = useState(current);
  if (current && current !== prompt) setPrompt(current);

  return (
    <Screen>
      <BackBar closes>
        <Button small kind="plain" label="Privacy" onPress={() => navigation.push('Privacy')} />
      </BackBar>
      <ScrollBody>
        <SignInSteps key={prompt?.position?.step} prompt={prompt} />
      </ScrollBody>
    </Screen>
  );
}
