/** A list of listeners. `on` returns the function that takes one off again. */
export const createSignal = () => {
  const listeners = new Set();
  return {
    on(listener) {
      listeners.add(listener);
      return () => {
        listeners.delete(listener);
      };
    },
    emit(...values) {
      for (const listener of [...listeners]) listener(...values);
    },
    isHeard: () => listeners.size > 0,
  };
};
