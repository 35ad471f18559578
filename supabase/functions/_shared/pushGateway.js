const SEND_TIMEOUT_MS = 30_000;
const FINAL_ANSWERS = { 400: 'refused', 410: 'gone' };

const gatewayUrl = Deno.env.get('PUSH_GATEWAY_URL');
const gatewaySecret = Deno.env.get('PUSH_GATEWAY_SECRET');

export const hasGateway = Boolean(gatewayUrl);

/**
 * Resolves 'sent', 'refused' when this push can never go, or 'gone' when the token is dead.
 * Rejects when the push should be tried again.
 */
export async function send(token, payload) {
  const response = await fetch(gatewayUrl, {
    method: 'POST',
    headers: {
      'content-type': 'application/json',
      ...(gatewaySecret && { authorization: `Bearer ${gatewaySecret}` }),
    },
    body: JSON.stringify({ token, payload }),
    redirect: 'error',
    signal: AbortSignal.timeout(SEND_TIMEOUT_MS),
  });
  // Reading to the end frees the connection for the next send.
  await response.arrayBuffer();
  if (response.status in FINAL_ANSWERS) return FINAL_ANSWERS[response.status];
  if (!response.ok) throw new Error(`The gateway answered ${response.status}`);
  return 'sent';
}
