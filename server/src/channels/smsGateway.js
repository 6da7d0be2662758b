import { createHmac } from 'node:crypto';
import http from 'node:http';
import https from 'node:https';

import { NotSent } from './retries.js';

// Short enough that the first retry comes within 10 s even when the gateway hangs.
const TIMEOUT_MS = 9000;
// Under the 5 s after which most servers close an idle connection.
const IDLE_MS = 4000;
// A proxy gives these when the gateway behind it fell silent, perhaps after sending.
const UNKNOWN_STATUSES = [502, 504];
const BAD_MESSAGE_STATUSES = [400, 410, 413, 422];

const signatureHeaders = (secret, body, now) => {
  const timestamp = Math.floor(now / 1000);
  const digest = createHmac('sha256', secret).update(`${timestamp}.${body}`).digest('hex');
  return { 'x-majung-timestamp': timestamp, 'x-majung-signature': `sha256=${digest}` };
};

/** The SMS interface over the academy's own gateway. docs/gateway.md has the contract. */
export const createSmsGateway = ({ url, secret, clock = Date, timeoutMs = TIMEOUT_MS }) => {
  const address = new URL(url);
  const [transport, opened] =
    address.protocol === 'https:' ? [https, 'secureConnect'] : [http, 'connect'];
  const agent = new transport.Agent({ keepAlive: true, timeout: IDLE_MS });

  const post = (body) =>
    new Promise((resolve, reject) => {
      const headers = {
        'content-type': 'application/json',
        ...signatureHeaders(secret, body, clock.now()),
      };
      const request = transport.request(address, { method: 'POST', agent, headers });
      const timer = setTimeout(() => request.destroy(), timeoutMs);
      let connected = false;
      request
        .on('socket', (socket) => {
          if (request.reusedSocket) connected = true;
          else socket.once(opened, () => (connected = true));
        })
        .on('response', (response) => resolve(response.resume().statusCode))
        .on('error', (error) => reject(connected ? error : new NotSent(error.code)))
        .on('close', () => clearTimeout(timer))
        .end(body);
    });

  return {
    async send({ id, to, text }) {
      const status = await post(JSON.stringify({ id, to, text }));
      if (status < 300) return;
      const code = `HTTP ${status}`;
      if (UNKNOWN_STATUSES.includes(status)) throw Object.assign(new Error(code), { code });
      throw new NotSent(code, { forGood: BAD_MESSAGE_STATUSES.includes(status) });
    },
  };
};
