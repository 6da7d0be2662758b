import { once } from 'node:events';

const SWEEP_EVERY_MS = 100;
// By then a phone has given up on its request, and will repeat it.
const PATIENCE_MS = 15_000;

/** Stops taking connections, and resolves once the requests under way have been answered. */
export const stopHttp = async (http) => {
  // Otherwise a busy keep-alive connection could bring new requests for ever.
  http.prependListener('request', (_request, response) =>
    response.setHeader('connection', 'close')
  );
  const sweeping = setInterval(() => http.closeIdleConnections(), SWEEP_EVERY_MS);
  const deadline = setTimeout(() => http.closeAllConnections(), PATIENCE_MS);
  await once(http.close(), 'close');
  clearInterval(sweeping);
  clearTimeout(deadline);
};
