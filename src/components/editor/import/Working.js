import { StyleSheet } from 'react-native';
import { Button } from '../../ui/controls/Button';
import { ProgressBar } from '../../ui/feedback/ProgressBar';
import { StateMessage } from '../../ui/feedback/StateMessage';
import { ScrollBody } from '../../ui/layout/ScrollBody';

/** Long work and how far it has come. `actions` hold Buttons' props. */
export function Working({ share, actions = [], ...wording }) {
  return (
    <ScrollBody>
      <StateMessage {...wording} />
      <ProgressBar label={wording.title} value={share} style={styles.narrow} />
      {actions.filter(Boolean).map((action) => (
        <Button key={action.label} {...action} style={styles.narrow} />
      ))}
    </ScrollBody>
  );
}

const styles = StyleSheet.create({ narrow: { alignSelf: 'center', width: '100%', maxWidth: 320 } });
