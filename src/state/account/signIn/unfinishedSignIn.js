// A phone may close the app while its mail app is in front, so the wait for a code is stored.
import { isText, orNull, shaped } from '../../../domain/shapes';
import { DiskService } from '../../../services/device/DiskService';
import { currentMemberId, requestSignIn } from '../session';
import { STEPS } from './steps';

// As long as a code holds.
const KEPT_MS = 60 * 60_000;

const isUnfinished = shaped({
  keptAt: Number.isFinite,
  step: (name) => Boolean(STEPS[name]?.purpose),
  mail: shaped({ email: isText, sentAt: orNull(Number.isFinite) }),
});

// Signing in goes on without the disk.
const store = (signIn) => DiskService.device.write({ signIn }).catch(() => {});

export const rememberSignIn = ({ step, mail }, prompt) =>
  store({
    keptAt: Date.now(),
    memberId: currentMemberId(),
    step: STEPS[step].afterRestart ?? step,
    mail,
    reason: prompt?.reason,
    intent: prompt?.intent,
  });

export const forgetSignIn = () => store(undefined);

/** Opens Sign in at the code that the last run was waiting for, if any. */
export async function resumeSignIn() {
  const unfinished = await DiskService.device.read('signIn', isUnfinished);
  if (!unfinished) return;
  const { keptAt, memberId, step, mail, reason, intent } = unfinished;
  if (Date.now() - keptAt > KEPT_MS || memberId !== currentMemberId()) await forgetSignIn();
  else requestSignIn(reason, intent, { step, mail });
}
