import { useState } from 'react';
import { FormProvider } from 'react-hook-form';
import { checkReport, REPORT_DETAILS_LIMIT, REPORT_REASONS } from '../../../domain/item/reports';
import { useSession } from '../../../state/account/session';
import { showToast } from '../../../state/app/toast';
import { useAction } from '../../../state/app/useAction';
import { useCheckedForm } from '../../../state/app/useCheckedForm';
import { sendReport } from '../../../state/editor/reports';
import { Field } from '../../forms/Field';
import { RadioGroup } from '../../forms/RadioGroup';
import { TextField } from '../../forms/TextField';
import { Button } from '../../ui/controls/Button';
import { Banner } from '../../ui/feedback/Banner';
import { Dialog } from '../../ui/overlays/Dialog';

const QUESTION = 'What is wrong?';
const REASONS = Object.entries(REPORT_REASONS).map(([value, reason]) => ({ value, ...reason }));

export function ReportDialog({ itemId, open, onClose, onSent }) {
  const form = useCheckedForm(checkReport, {
    defaultValues: { reason: '', details: '' },
    // Focusing an error would scroll the screen behind the dialog.
    shouldFocusError: false,
  });
  const [failure, setFailure] = useState(null);
  const [sending, run] = useAction(setFailure);
  // Sign in is a screen, which a dialog would cover.
  const signingIn = useSession((state) => Boolean(state.prompt));
  if (!open || signingIn) return null;

  async function send(report) {
    setFailure(null);
    await sendReport(itemId, report);
    onSent();
    showToast('Report sent. Thank you.');
  }
  const handleSend = () => run(form.handleSubmit(send));

  return (
    <Dialog
      title="Report a problem"
      message="The editors see your report, but not who sent it."
      onClose={sending ? undefined : onClose}
    >
      <FormProvider {...form}>
        <Field name="reason" label={QUESTION}>
          {({ value, onChange }) => (
            <RadioGroup label={QUESTION} options={REASONS} value={value} onChange={onChange} />
          )}
        </Field>
        <TextField
          name="details"
          label="Details"
          optional
          limit={REPORT_DETAILS_LIMIT}
          onSubmit={handleSend}
        />
      </FormProvider>
      {failure && <Banner role="alert" tone="danger" message={failure.message} />}
      <Button label="Send report" busy={sending} onPress={handleSend} />
    </Dialog>
  );
}
