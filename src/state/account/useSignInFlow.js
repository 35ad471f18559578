import { useRef, useState } from 'react';
import { checkAccountFields } from '../../domain/account/accountRules';
import { SignInService } from '../../services/supabase/SignInService';
import { enterAccount } from './account';
import { useSession } from './session';
import { showToast } from '../app/toast';
import { useAction } from '../app/useAction';
import { useCheckedForm } from '../app/useCheckedForm';

// `purpose` is the kind of code that a step waits for.
const STEPS = {
  password: { fields: ['email', 'password'] },
  signUp: { fields: ['email', 'newPassword'] },
  askCode: { fields: ['email'] },
  askReset: { fields: ['email'] },
  enterCode: { fields: ['code'], purpose: 'email' },
  confirm: { fields: ['code'], purpose: 'signup' },
  reset: { fields: ['code', 'newPassword'], purpose: 'recovery' },
};

/** The steps of signing in, signing up and resetting a password, over one form. */
export function useSignInFlow(onSignedIn) {
  const [step, setStep] = useState('password');
  const [reason] = useState(() => useSession.getState().prompt?.reason);
  const [attempt] = useState(SignInService.begin);
  const [mail, setMail] = useState(null);
  const [error, setError] = useState(null);
  const [running, run] = useAction(setError);
  // A reset code works once, so a refused new password must not spend it again.
  const recovered = useRef(null);
  const { fields, purpose } = STEPS[step];

  const form = useCheckedForm((typed) => checkAccountFields(typed, fields), {
    defaultValues: {
      email: useSession.getState().member?.email ?? '',
      password: '',
      newPassword: '',
      code: '',
    },
  });

  function goTo(next) {
    setError(null);
    setStep(next);
    form.reset({ ...form.getValues(), code: '' });
  }

  function awaitCode(next, email) {
    recovered.current = null;
    setMail({ email, sentAt: Date.now() });
    goTo(next);
  }

  async function mailCode(next, email) {
    await attempt.sendCode(STEPS[next].purpose, email);
    awaitCode(next, email);
  }

  const verify = ({ code }) => attempt.verifyCode(purpose, mail.email, code);

  // Each gives the member when it ends the flow.
  const submitters = {
    password: ({ email, password }) =>
      attempt.signIn(email, password).catch((failure) => {
        if (failure.kind !== 'unconfirmed') throw failure;
        // If another mail may not go out yet, the earlier code still holds.
        return mailCode('confirm', email).catch(() => awaitCode('confirm', email));
      }),
    signUp: async ({ email, newPassword }) =>
      (await attempt.signUp(email, newPassword)) ?? awaitCode('confirm', email),
    askCode: ({ email }) => mailCode('enterCode', email),
    askReset: ({ email }) => mailCode('reset', email),
    enterCode: verify,
    confirm: verify,
    async reset(values) {
      recovered.current ??= await verify(values);
      await attempt.setPassword(values.newPassword);
      return recovered.current;
    },
  };

  async function finishStep(values) {
    setError(null);
    const member = await submitters[step](values);
    if (!member) return;
    recovered.current = null;
    await attempt.keep();
    await enterAccount(member);
    onSignedIn();
  }

  return {
    form,
    step,
    reason,
    fields,
    mail: purpose && mail,
    error,
    running,
    goTo,
    submit: () => run(form.handleSubmit(finishStep), 'submit'),
    resend: () =>
      run(() => mailCode(step, mail.email).then(() => showToast('New code sent')), 'resend'),
  };
}
