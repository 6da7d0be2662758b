import express from 'express';
import { createProxyMiddleware } from 'http-proxy-middleware';
import { once } from 'node:events';

/**
 * One address for everything, as a proxy would give in production, so that the app in a browser
 * needs no CORS. `pages` answers first, and the rest goes to whichever server `targetOf` names.
 */
export const openFront = async ({ port, pages, targetOf }) => {
  const proxy = createProxyMiddleware({ router: ({ url }) => targetOf(url) });
  const http = express().use(pages, proxy).listen(port, '127.0.0.1');
  const sockets = new Set();
  http.on('upgrade', proxy.upgrade).on('connection', (socket) => {
    sockets.add(socket.on('close', () => sockets.delete(socket)).on('error', () => {}));
  });
  await once(http, 'listening');
  return {
    url: `http://127.0.0.1:${http.address().port}`,
    close() {
      http.close();
      for (const socket of sockets) socket.destroy();
    },
  };
};
