import { requestSignIn } from '../../state/account/session';
import { InfoRow } from '../ui/content/InfoRow';
import { RowGroup } from '../ui/content/RowGroup';
import { ScrollBody } from '../ui/layout/ScrollBody';
import { StateMessage } from '../ui/feedback/StateMessage';

/** What a tab offers once signed in. `benefits` hold InfoRow's props. */
export function GuestInvite({ benefits, children, ...invitation }) {
  return (
    <ScrollBody>
      <StateMessage {...invitation} action={{ label: 'Sign in', onPress: () => requestSignIn() }} />
      <RowGroup>
        {benefits.map((benefit) => (
          <InfoRow key={benefit.title} {...benefit} />
        ))}
      </RowGroup>
      {children}
    </ScrollBody>
  );
}
