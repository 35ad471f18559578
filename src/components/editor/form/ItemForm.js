import { FormProvider } from 'react-hook-form';
import { StyleSheet, View } from 'react-native';
import { capitalize } from '../../../domain/text';
import { useWide } from '../../../hooks/useWide';
import { useItemForm } from '../../../state/editor/form/useItemForm';
import { Badge } from '../../ui/content/Badge';
import { Row } from '../../ui/content/Row';
import { Button } from '../../ui/controls/Button';
import { Banner } from '../../ui/feedback/Banner';
import { BackBar } from '../../ui/layout/BackBar';
import { ScrollBody } from '../../ui/layout/ScrollBody';
import { OpenReports } from '../reports/OpenReports';
import { AudienceNote } from './AudienceNote';
import { ItemFields } from './ItemFields';
import { ItemPreview } from './ItemPreview';
import { useFormButtons } from './useFormButtons';

const FOOTER_BUTTONS = {
  draft: { other: 'saveDraft', main: 'publish' },
  published: { other: 'archive', main: 'saveChanges' },
  archived: { other: 'saveChanges', main: 'restore' },
};

export function ItemForm({ memberId, routeId, start }) {
  const wide = useWide();
  const editing = useItemForm(memberId, routeId, start);
  const buttons = useFormButtons(routeId, editing);
  const { form, id, stored, hasChanges, isKept } = editing;
  const status = stored?.status ?? 'draft';
  const { other, main } = FOOTER_BUTTONS[status];
  const showsRestored = start.unsaved && hasChanges && stored === start.stored;

  const addAnother = status === 'draft' && (
    <Button kind="outline" {...buttons.publishAndAdd} style={styles.grows} />
  );
  const footer = (
    <>
      <AudienceNote memberId={memberId} stored={stored} />
      <Row wrap>
        <Button kind="tinted" {...buttons[other]} style={styles.action} />
        {wide && addAnother}
        <Button {...buttons[main]} style={styles.action} />
      </Row>
    </>
  );

  return (
    <FormProvider {...form}>
      <BackBar title={stored ? 'Edit item' : 'New opportunity'}>
        <Badge label={capitalize(status)} tone={status === 'published' ? 'success' : 'neutral'} />
      </BackBar>
      <View style={styles.panes}>
        <ScrollBody footer={footer}>
          {showsRestored && (
            <Banner
              tone="accent"
              icon="restore"
              message="Unsaved changes restored"
              action={buttons.revert}
            />
          )}
          {!isKept && (
            <Banner
              role="status"
              message="This device’s storage is full, so your changes won’t survive a restart."
            />
          )}
          {status !== 'draft' && <OpenReports editorId={memberId} itemId={id} />}
          <ItemFields itemId={id} stored={stored} autoFocus={wide && !stored} />
          {!wide && <ItemPreview />}
          {!wide && addAnother}
          {stored && (
            <Row wrap gap={0}>
              <Button kind="plain" icon="copy" {...buttons.duplicate} style={styles.grows} />
              <Button kind="plainDanger" icon="delete" {...buttons.remove} style={styles.grows} />
            </Row>
          )}
        </ScrollBody>
        {wide && (
          <View style={styles.side}>
            <ScrollBody>
              <ItemPreview withDetail />
            </ScrollBody>
          </View>
        )}
      </View>
    </FormProvider>
  );
}

const styles = StyleSheet.create({
  panes: { flex: 1, flexDirection: 'row' },
  // Leaves the preview as wide as a phone.
  side: { width: 430 },
  grows: { flexGrow: 1 },
  action: { flexGrow: 1, minWidth: 112 },
});
