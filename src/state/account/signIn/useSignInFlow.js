import { useCallback, useRef, useState } from 'react';
import { checkAccountFields } from '../../../domain/account/accountRules';
import { SignInService } from '../../../services/supabase/SignInService';
import { showToast } from '../../app/toast';
import { useAction } from '../../app/useAction';
import { useCheckedForm } from '../../app/useCheckedForm';
import { saveFavorite } from '../../favorites/hearts';
import { enterAccount } from '../account';
import { useSession } from '../session';
import { resendCode, STEPS } from './steps';
import { forgetSignIn, rememberSignIn } from './unfinishedSignIn';

/**
 * The steps of signing in, signing up and resetting a password, over one form.
 * After `close()`, a reply that is still on its way changes nothing.
 */
export function useSignInFlow(prompt, onSignedIn) {
  const [visit] = useState(SignInService.beginVisit);
  const [{ step, mail }, setPosition] = useState(prompt?.position ?? { step: 'password' });
  const [error, setError] = useState(null);
  const [running, run] = useAction(setError);
  const closed = useRef(false);
  const { fields, submit } = STEPS[step];

  const form = useCheckedForm((typed) => checkAccountFields(typed, fields), {
    defaultValues: {
      email: mail?.email ?? useSession.getState().member?.email ?? '',
      password: '',
      newPassword: '',
      code: '',
    },
  });

  const close = useCallback(() => {
    closed.current = true;
    forgetSignIn();
  }, []);

  function moveTo({ error = null, ...position }) {
    setError(error);
    setPosition(position);
    form.reset({ ...form.getValues(), code: '' });
    if (position.mail) rememberSignIn(position, prompt);
    else forgetSignIn();
  }

  async function enter(member) {
    await visit.keep();
    await enterAccount(member);
    if (prompt?.intent) saveFavorite(prompt.intent.saveItem);
    if (!closed.current) onSignedIn();
  }

  async function finishStep(values) {
    setError(null);
    const outcome = await submit({ ...form.getValues(), ...values, ...mail }, visit);
    if (closed.current) return;
    if (outcome.member) return enter(outcome.member);
    moveTo(outcome);
  }

  async function resend() {
    const member = await resendCode(step, { ...form.getValues(), ...mail }, visit);
    if (closed.current) return;
    if (member) return enter(member);
    moveTo({ step, mail: { ...mail, sentAt: Date.now() } });
    showToast('New code sent');
  }

  return {
    form,
    step,
    fields,
    mail,
    error,
    running,
    close,
    goTo: (next) => moveTo({ step: next }),
    submit: () => run(form.handleSubmit(finishStep), 'submit'),
    resend: () => run(resend, 'resend'),
  };
}
