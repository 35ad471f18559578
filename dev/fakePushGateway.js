// Stands where a real APNs and FCM gateway will: records what the functions send, and streams it to
// the browser that registered the token.
import { once } from 'node:events';
import { createServer } from 'node:http';
import { json } from 'node:stream/consumers';
import { LOCAL_PUSH_SECRET } from '../scripts/lib/instances/instanceWorkdir.js';

const healthy = () => ({ status: 200, unreachable: false, byToken: new Map() });

export async function startFakePushGateway({ port, host = '127.0.0.1', onSend }) {
  const sends = [];
  const attempts = [];
  const devices = new Set();
  let faults = healthy();

  function streamToDevice(token, response) {
    const device = { token, response };
    devices.add(device);
    response.on('close', () => devices.delete(device));
    response.writeHead(200, {
      'content-type': 'text/event-stream',
      'cache-control': 'no-store',
      'access-control-allow-origin': '*',
    });
    response.write('retry: 1000\n\n');
  }

  async function takeSend(request) {
    if (request.headers.authorization !== `Bearer ${LOCAL_PUSH_SECRET}`) return 401;
    const { token, payload } = await json(request);
    if (!token || !payload) return 400;
    attempts.push({ token, payload });
    await faults.stalled;
    if (faults.unreachable || request.socket.destroyed) return null;
    if (faults.byToken.has(token)) return faults.byToken.get(token);
    if (faults.status !== 200) return faults.status;

    sends.push({ token, payload });
    onSend?.({ token, payload });
    for (const device of devices) {
      if (device.token === token) device.response.write(`data: ${JSON.stringify(payload)}\n\n`);
    }
    return 200;
  }

  async function route(request, response) {
    const token = request.url.match(/^\/devices\/([^/?]+)/)?.[1];
    if (request.method === 'GET' && token)
      return streamToDevice(decodeURIComponent(token), response);
    const status = request.method === 'POST' ? await takeSend(request) : 404;
    return status ? response.writeHead(status).end() : response.destroy();
  }

  const server = createServer((request, response) =>
    route(request, response).catch(() => response.writeHead(400).end()),
  );
  await once(server.listen(port, host), 'listening');

  return {
    url: `http://127.0.0.1:${server.address().port}`,
    /** Every `{ token, payload }` that was accepted. */
    sends,
    /** Every one that arrived, accepted or not. */
    attempts,
    /** Holds each answer back until `recover()`. */
    stall() {
      faults.stalled ??= new Promise((resolve) => (faults.resume = resolve));
    },
    failWith(status) {
      faults.status = status;
    },
    /** Drops each connection without an answer. */
    becomeUnreachable() {
      faults.unreachable = true;
    },
    /** Answers 410 for this token. */
    forgetToken(token) {
      faults.byToken.set(token, 410);
    },
    /** Never answers for this token. */
    stallToken(token) {
      faults.byToken.set(token, new Promise(() => {}));
    },
    failToken(token, status) {
      faults.byToken.set(token, status);
    },
    recover() {
      faults.resume?.();
      faults = healthy();
    },
    async close() {
      server.close().closeAllConnections();
      await once(server, 'close');
    },
  };
}
