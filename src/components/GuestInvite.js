import { requestSignIn } from '../state/session';
import { Card } from './Card';
import { InfoRow } from './InfoRow';
import { ScrollBody } from './ScrollBody';
import { StateMessage } from './StateMessage';

/** What a tab offers once signed in. `benefits` hold InfoRow's props. */
export function GuestInvite({ benefits, children, ...invitation }) {
  return (
    <ScrollBody>
      <StateMessage {...invitation} action={{ label: 'Sign in', onPress: () => requestSignIn() }} />
      <Card>
        {benefits.map((benefit) => (
          <InfoRow key={benefit.title} {...benefit} />
        ))}
      </Card>
      {children}
    </ScrollBody>
  );
}
