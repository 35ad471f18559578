import { create } from 'zustand';

/**
 * `member` is who the device belongs to, known without the network.
 * `refused` is set while Sign in is open because the server ended their session.
 */
export const useSession = create(() => ({ member: null, refused: false, prompt: null }));

export const useMember = () => useSession((state) => state.member);
export const currentMemberId = () => useSession.getState().member?.id;

/**
 * Opens Sign in. Gives the member once it closes, or null if it was cancelled.
 * `intent` is `{ saveItem }`: what to do once signed in, as data so that it can outlive a restart.
 * `position` is the step to open at.
 */
export function requestSignIn(reason, intent, position) {
  if (!useSession.getState().prompt) {
    const prompt = { reason, intent, position };
    prompt.outcome = new Promise((resolve) => {
      prompt.settle = resolve;
    });
    useSession.setState({ prompt });
  }
  return useSession.getState().prompt.outcome;
}

export function noteRefusedSession(memberId) {
  if (memberId !== currentMemberId()) return;
  useSession.setState({ refused: true });
  requestSignIn('Your session has expired. Sign in to pick up where you left off.');
}

/** Runs a member's action. If their session is refused, runs it again once they, and nobody else, sign in. */
export async function resumingAfterSignIn(memberId, action) {
  try {
    return await action();
  } catch (error) {
    if (error.kind !== 'expired') throw error;
    const member = await requestSignIn(error.message);
    if (member?.id !== memberId) throw error;
    return action();
  }
}
