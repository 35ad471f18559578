import { MIN_PASSWORD_LENGTH } from '../../../domain/account/accountRules';

export const FIELDS = {
  email: { label: 'Email', inputMode: 'email', autoComplete: 'email', textContentType: 'username' },
  password: { label: 'Password', secret: true, autoComplete: 'current-password' },
  newPassword: {
    label: 'Password',
    secret: true,
    autoComplete: 'new-password',
    placeholder: `At least ${MIN_PASSWORD_LENGTH} characters`,
  },
  code: { label: 'Code', inputMode: 'numeric', autoComplete: 'one-time-code', autoFocus: true },
};

const CONFIRM = {
  title: 'Confirm your email',
  intro: 'We sent a code to',
  action: 'Confirm',
  links: { signUp: 'Change address' },
};

/** By step. `links` lead to further steps, by name. */
export const WORDING = {
  password: {
    title: 'Sign in',
    intro: 'Save opportunities and hear about new ones.',
    action: 'Sign in',
    links: { askCode: 'Email me a code', askReset: 'Forgot password?' },
  },
  signUp: {
    title: 'Create your account',
    intro: 'It’s free, and all it needs is your email.',
    action: 'Sign up',
    links: { password: 'I already have an account' },
  },
  askCode: {
    title: 'Get a code',
    intro: 'We’ll email you a one-time code. If you’re new, it also creates your account.',
    action: 'Send code',
    links: { password: 'Use a password instead' },
  },
  askReset: {
    title: 'Reset your password',
    intro: 'We’ll email you a code to set a new one.',
    action: 'Send code',
    links: { password: 'Back to sign in' },
  },
  enterCode: {
    title: 'Check your email',
    intro: 'We sent a code to',
    action: 'Sign in',
    links: { askCode: 'Change address' },
  },
  confirm: { ...CONFIRM, links: { password: 'Change address' } },
  confirmSignUp: CONFIRM,
  finishSignUp: { ...CONFIRM, intro: 'Type your password again, with the code that we sent to' },
  reset: {
    title: 'Set a new password',
    intro: 'If it has an account, we sent a\u00a0code\u00a0to',
    action: 'Set password',
    links: { askReset: 'Change address' },
    labels: { newPassword: 'New password' },
  },
};
