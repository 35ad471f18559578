import { useNavigation } from '@react-navigation/native';
import { FormProvider } from 'react-hook-form';
import { StyleSheet } from 'react-native';
import { capitalize } from '../../../domain/text';
import { useItemForm } from '../../../state/editor/useItemForm';
import { BackBar } from '../../ui/layout/BackBar';
import { Badge } from '../../ui/content/Badge';
import { Button } from '../../ui/controls/Button';
import { ItemFields } from './ItemFields';
import { Row } from '../../ui/content/Row';
import { ScrollBody } from '../../ui/layout/ScrollBody';
import { useLeaveGuard } from '../../../hooks/useLeaveGuard';

const SAVE_CHANGES = { label: 'Save changes', confirmation: 'Changes saved' };

// The last action of each status is its main one.
const ACTIONS = {
  draft: [
    { label: 'Save draft', confirmation: 'Draft saved' },
    {
      label: 'Publish',
      moveTo: 'published',
      confirmation: 'Published. Members are being notified.',
    },
  ],
  published: [
    { label: 'Archive', moveTo: 'archived', confirmation: 'Moved to the archive' },
    SAVE_CHANGES,
  ],
  archived: [
    SAVE_CHANGES,
    { label: 'Restore', moveTo: 'published', confirmation: 'Restored. Nobody is notified again.' },
  ],
};

export function ItemForm({ memberId, original }) {
  const navigation = useNavigation();
  const { form, id, status, running, isDirty, save, duplicate, remove } = useItemForm(
    memberId,
    original,
  );
  const leave = useLeaveGuard(isDirty);
  const goBack = () => leave(() => navigation.popTo('Tabs', { screen: 'Editor' }));
  const openCopy = (copy) => leave(() => navigation.replace('EditorForm', { id: copy.id }));

  const footer = (
    <Row wrap>
      {ACTIONS[status].map((action, index) => (
        <Button
          key={action.label}
          label={action.label}
          kind={index === 0 ? 'tinted' : 'solid'}
          busy={running === action.label}
          onPress={() => save(action, goBack)}
          style={styles.action}
        />
      ))}
    </Row>
  );

  return (
    <FormProvider {...form}>
      <BackBar title={original ? 'Edit opportunity' : 'New opportunity'}>
        <Badge label={capitalize(status)} tone={status === 'published' ? 'accent' : 'neutral'} />
      </BackBar>
      <ScrollBody footer={footer}>
        <ItemFields itemId={id} />
        {original && (
          <Row wrap gap={0}>
            <Button
              kind="plain"
              icon="copy-outline"
              label="Duplicate as draft"
              busy={running === 'duplicate'}
              onPress={() => duplicate(openCopy)}
              style={styles.action}
            />
            <Button
              kind="plainDanger"
              icon="trash-outline"
              label="Delete"
              busy={running === 'delete'}
              onPress={() => remove(goBack)}
              style={styles.action}
            />
          </Row>
        )}
      </ScrollBody>
    </FormProvider>
  );
}

const styles = StyleSheet.create({ action: { flexGrow: 1, minWidth: '36%' } });
