// `submit(values, visit)` gives `{ member }` when it ends Sign in, and otherwise the next position:
// `{ step, mail }`, perhaps with an `error` to show there.

/** Waits for `sending` to mail a code, and moves on to the step that takes it. */
async function awaitCode(step, email, sending) {
  // When Auth has mailed this address within the minute, that code is the one to wait for.
  const member = await sending.catch((error) => {
    if (error.kind !== 'justMailed') throw error;
  });
  return member ? { member } : { step, mail: { email, sentAt: Date.now() } };
}

// A call whose reply was lost has done its work, and is refused the second time. Then the password
// already opens the account.
const signInIfDone = (kind, visit, email, password) => (error) => {
  if (error.kind !== kind || !password) throw error;
  return visit.signIn(email, password).catch(() => Promise.reject(error));
};

const askForCode = (step) => ({
  fields: ['email'],
  submit: ({ email }, visit) => awaitCode(step, email, visit.sendCode(STEPS[step].purpose, email)),
});

async function signIn({ email, password }, visit) {
  try {
    return { member: await visit.signIn(email, password) };
  } catch (error) {
    if (error.kind !== 'unconfirmed') throw error;
  }
  // If no new code can be mailed, an earlier one may still hold.
  return awaitCode('confirm', email, visit.sendCode('signup', email)).catch((error) => ({
    step: 'confirm',
    mail: { email, sentAt: null },
    error,
  }));
}

const signUpOrIn = ({ email, newPassword }, visit) =>
  visit.signUp(email, newPassword).catch(signInIfDone('taken', visit, email, newPassword));

const signUp = (values, visit) =>
  awaitCode('confirmSignUp', values.email, signUpOrIn(values, visit));

async function confirm({ email, code, password }, visit) {
  const verifying = visit.verifyCode('signup', email, code);
  return { member: await verifying.catch(signInIfDone('invalid', visit, email, password)) };
}

// Auth keeps the password of the first sign-up with an address, whoever made that one.
async function confirmSignUp(values, visit) {
  const outcome = await confirm({ ...values, password: values.newPassword }, visit);
  await visit.setPassword(values.newPassword);
  return outcome;
}

async function enterCode({ email, code }, visit) {
  return { member: await visit.verifyCode('email', email, code) };
}

async function reset({ email, code, newPassword }, visit) {
  const member = await visit.verifyCode('recovery', email, code);
  await visit.setPassword(newPassword);
  await visit.endOtherSessions();
  return { member };
}

/** Mails the step's code again. Gives the member if no code is needed any more. */
export function resendCode(step, { email, password, newPassword }, visit) {
  // For an address that is confirmed by now, Auth's resend "succeeds" with no mail. A sign-up tells.
  const typed = { confirm: password, confirmSignUp: newPassword }[step];
  if (typed) return signUpOrIn({ email, newPassword: typed }, visit);
  return visit.sendCode(STEPS[step].purpose, email);
}

/**
 * `purpose` is the kind of code that a step waits for. A password is never stored, so a step that
 * needs one typed earlier names the step that asks for it `afterRestart`.
 */
export const STEPS = {
  password: { fields: ['email', 'password'], submit: signIn },
  signUp: { fields: ['email', 'newPassword'], submit: signUp },
  askCode: askForCode('enterCode'),
  askReset: askForCode('reset'),
  enterCode: { fields: ['code'], purpose: 'email', submit: enterCode },
  confirm: { fields: ['code'], purpose: 'signup', submit: confirm },
  confirmSignUp: {
    fields: ['code'],
    purpose: 'signup',
    submit: confirmSignUp,
    afterRestart: 'finishSignUp',
  },
  finishSignUp: { fields: ['code', 'newPassword'], purpose: 'signup', submit: confirmSignUp },
  reset: { fields: ['code', 'newPassword'], purpose: 'recovery', submit: reset },
};
