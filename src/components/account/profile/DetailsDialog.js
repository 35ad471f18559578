import { useEffect, useState } from 'react';
import { FormProvider } from 'react-hook-form';
import { View } from 'react-native';
import { checkAccountFields, PROFILE_LIMITS } from '../../../domain/account/accountRules';
import { AppService } from '../../../services/device/AppService';
import { changeProfile } from '../../../state/account/profile';
import { useCheckedForm } from '../../../state/app/useCheckedForm';
import { InputBox } from '../../forms/InputBox';
import { TextField } from '../../forms/TextField';
import { Text } from '../../ui/content/Text';
import { Button } from '../../ui/controls/Button';
import { Dialog } from '../../ui/overlays/Dialog';
import { themedStyles } from '../../ui/theming';

function ReadOnlyEmail({ email }) {
  const styles = useStyles();
  return (
    <View style={styles.field}>
      <Text variant="detailStrong">Email</Text>
      <InputBox aria-label="Email" value={email} readOnly style={styles.readOnly} />
    </View>
  );
}

export function DetailsDialog({ profile, email, onClose }) {
  const [leaving, setLeaving] = useState(false);
  const form = useCheckedForm(checkAccountFields, {
    defaultValues: { displayName: profile.displayName, place: profile.place ?? '' },
    mode: 'onChange',
  });
  const { dirtyFields, isDirty } = form.formState;
  useEffect(() => (isDirty ? AppService.askBeforeClosing() : undefined), [isDirty]);

  // Only what was edited, so that another device's change to the other field stands.
  const handleSave = form.handleSubmit(({ displayName, place }) => {
    if (dirtyFields.displayName) changeProfile({ displayName });
    if (dirtyFields.place) changeProfile({ place });
    onClose();
  });

  // The question takes the form's place, since iOS shows one sheet at a time.
  if (leaving) {
    return (
      <Dialog
        title="Discard your changes?"
        cancelLabel="Keep editing"
        onClose={() => setLeaving(false)}
      >
        <Button kind="danger" label="Discard" onPress={onClose} />
      </Dialog>
    );
  }
  return (
    <Dialog title="Your details" onClose={isDirty ? () => setLeaving(true) : onClose}>
      <FormProvider {...form}>
        <TextField
          name="displayName"
          label="Display name"
          autoComplete="name"
          autoCapitalize="words"
          limit={PROFILE_LIMITS.displayName}
          next="place"
        />
        <ReadOnlyEmail email={email} />
        <TextField
          name="place"
          label="City or school"
          optional
          autoCapitalize="words"
          limit={PROFILE_LIMITS.place}
          onSubmit={handleSave}
        />
      </FormProvider>
      <Button label="Save" onPress={handleSave} />
    </Dialog>
  );
}

const useStyles = themedStyles((colors) => ({
  field: { gap: 6 },
  readOnly: { borderColor: colors.line, backgroundColor: colors.sunken },
}));
