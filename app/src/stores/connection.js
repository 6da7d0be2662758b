import { createStore } from '../store.js';

/** Whether the phone has a connection. It is for display only: no request ever waits for it. */
export const createConnection = ({ network }) => {
  const store = createStore({ online: true });
  network.onChange((isConnected) => store.set({ online: isConnected !== false }));
  return {
    store,
    /** The server has answered. iOS misses changes in the background, so this outranks the system. */
    confirm: () => store.set({ online: true }),
  };
};
