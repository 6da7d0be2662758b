/** A value that changes outside React. Atoms mirror these; `set` merges, like `setState`. */
export const createStore = (initial) => {
  let state = initial;
  const listeners = new Set();
  return {
    get: () => state,
    set(changes) {
      if (Object.keys(changes).every((key) => Object.is(changes[key], state[key]))) return;
      state = { ...state, ...changes };
      for (const listener of listeners) listener(state);
    },
    subscribe(listener) {
      listeners.add(listener);
      return () => listeners.delete(listener);
    },
  };
};

/** Calls `listener` with the new value whenever one field of a store changes. */
export const onChange = (store, field, listener) => {
  let last = store.get()[field];
  return store.subscribe((state) => {
    if (state[field] === last) return;
    last = state[field];
    listener(last);
  });
};
