const SEND_TIMEOUT_MS = 5000;

const gatewayUrl = Deno.env.get('PUSH_GATEWAY_URL');
const gatewaySecret = Deno.env.get('PUSH_GATEWAY_SECRET');

export const hasGateway = Boolean(gatewayUrl);

/** Resolves 'sent', 'gone' (the token is dead) or 'failed' (try again later). Never rejects. */
export async function send(token, payload) {
  try {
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
    if (response.status === 410) return 'gone';
    return response.ok ? 'sent' : 'failed';
  } catch {
    return 'failed';
  }
}
