import { createSocket } from '../app/src/api/socket.js';

/**
 * The local PushChannel. It hears the server's events on a WebSocket of its own, so, unlike a push
 * service, it reaches only an app that is running. Make one for each life of the app's `services`.
 */
export const createLocalPush = (services) => {
  let registered = null;
  const socket = createSocket(services, {
    accessToken: async () => registered,
    // It cannot renew a token, so it waits to be registered again.
    refresh: async () => socket.close(),
  });
  return {
    register(token) {
      registered = token;
      if (token) socket.open();
      else socket.close();
    },
    onMessage(handler) {
      socket.onFrame('message.new', handler);
      socket.onFrame('alert.new', handler);
    },
  };
};
