import { createHash, timingSafeEqual } from 'node:crypto';
import { HttpError } from './http.js';
import { operator, secretKeys } from './project.js';

const REFUSALS = [400, 401, 403, 404];

/** The caller's id. Auth is asked, since a deleted account's JWT still has a good signature. */
export async function requireMember(request) {
  const jwt = request.headers.get('authorization')?.match(/^Bearer (.+)$/i)?.[1];
  if (jwt) {
    const { data, error } = await operator.auth.getUser(jwt);
    if (!error) return data.user.id;
    if (error.code === 'user_not_found') {
      throw new HttpError(401, 'This account was deleted.', error.code);
    }
    // An outage of Auth must not read as an expired session.
    if (!REFUSALS.includes(error.status)) throw error;
  }
  throw new HttpError(401, 'Sign in to do this.');
}

export async function requireEditor(request) {
  const memberId = await requireMember(request);
  const { data: profile } = await operator
    .from('profiles')
    .select('is_editor')
    .eq('id', memberId)
    .maybeSingle()
    .throwOnError();
  if (!profile?.is_editor) throw new HttpError(403, 'Only editors can do this.');
}

const digest = (text) => createHash('sha256').update(text).digest();

export function requireOperator(request) {
  const given = digest(request.headers.get('apikey') ?? '');
  if (!secretKeys.some((key) => timingSafeEqual(digest(key), given))) {
    throw new HttpError(401, 'Send the secret key in the apikey header.');
  }
}
