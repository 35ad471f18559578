import { createClient } from '@supabase/supabase-js';
import withRetries from 'fetch-retry';
import WebSocket from 'ws';

// After seconds of unbroken work, Node has not yet noticed that the server closed an idle connection.
const STALE_CONNECTION = ['UND_ERR_SOCKET', 'ECONNRESET', 'EPIPE'];
const reconnectingFetch = withRetries(fetch, {
  retryOn: (attempt, error) => attempt === 0 && STALE_CONNECTION.includes(error?.cause?.code),
  retryDelay: 50,
});

const connect = (url, key) =>
  createClient(url, key, {
    auth: { persistSession: false, autoRefreshToken: false },
    global: { fetch: reconnectingFetch },
    // The SDK wants a WebSocket even without Realtime, and Node 20 has none.
    realtime: { transport: WebSocket },
  });

export const connectAsGuest = ({ url, publishableKey }) => connect(url, publishableKey);
export const connectAsOperator = ({ url, secretKey }) => connect(url, secretKey);

/** Signs a new account up on an instance with confirmation off, and returns it signed in. */
export async function signUpMember(instance, { email, password, displayName, editor = false }) {
  const client = connectAsGuest(instance);
  const options = { data: { display_name: displayName } };
  const { data, error } = await client.auth.signUp({ email, password, options });
  if (error) throw error;
  const { id } = data.user;
  if (editor) {
    const profiles = connectAsOperator(instance).from('profiles');
    await profiles.update({ is_editor: true }).eq('id', id).throwOnError();
  }
  return { id, email, password, client, jwt: data.session.access_token };
}

/** POSTs to an Edge Function and resolves `{ status, body }`, whatever the status. */
export async function postToFunction({ url, publishableKey }, name, { jwt, apikey, body } = {}) {
  const response = await fetch(new URL(`/functions/v1/${name}`, url), {
    method: 'POST',
    headers: {
      'content-type': 'application/json',
      apikey: apikey ?? publishableKey,
      ...(jwt && { authorization: `Bearer ${jwt}` }),
    },
    body: typeof body === 'string' ? body : JSON.stringify(body),
  });
  return { status: response.status, body: await response.json().catch(() => null) };
}
