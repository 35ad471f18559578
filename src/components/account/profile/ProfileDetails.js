import { FormProvider } from 'react-hook-form';
import { checkAccountFields, PROFILE_LIMITS } from '../../../domain/account/accountRules';
import { saveDetails } from '../../../state/account/profile';
import { showToast } from '../../../state/app/toast';
import { useAction } from '../../../state/app/useAction';
import { useCheckedForm } from '../../../state/app/useCheckedForm';
import { Badge } from '../../ui/content/Badge';
import { Button } from '../../ui/controls/Button';
import { Card } from '../../ui/content/Card';
import { Fill, Row } from '../../ui/content/Row';
import { Text } from '../../ui/content/Text';
import { TextField } from '../../forms/TextField';

export function ProfileDetails({ profile, email }) {
  const [saving, run] = useAction();
  const form = useCheckedForm(checkAccountFields, {
    values: { displayName: profile.displayName, place: profile.place ?? '' },
    // A reload in the background must not take away what is being typed.
    resetOptions: { keepDirtyValues: true },
    mode: 'onChange',
  });

  async function save(details) {
    await saveDetails(details);
    form.reset(details, { keepDirtyValues: false });
    showToast('Profile saved');
  }
  const handleSave = () => run(form.handleSubmit(save));

  return (
    <FormProvider {...form}>
      <Card title="Your details">
        <Row>
          <Fill>
            <Text variant="detailStrong">Email</Text>
            <Text color="secondary" selectable>
              {email}
            </Text>
          </Fill>
          {profile.isEditor && <Badge tone="accent" icon="create" label="Editor" />}
        </Row>
        <TextField
          name="displayName"
          label="Display name"
          autoComplete="name"
          autoCapitalize="words"
          limit={PROFILE_LIMITS.displayName}
          next="place"
        />
        <TextField
          name="place"
          label="City or school"
          optional
          autoCapitalize="words"
          limit={PROFILE_LIMITS.place}
          onSubmit={handleSave}
        />
        {form.formState.isDirty && <Button label="Save" busy={saving} onPress={handleSave} />}
      </Card>
    </FormProvider>
  );
}
