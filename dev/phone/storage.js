const SECURE = 'secure-store/';

const secure = (key) => {
  if (!/^[\w.-]+$/.test(key)) throw new Error(`The secure store refuses the key ${key}.`);
  return SECURE + key;
};

/** AsyncStorage and the secure store, both on the phone's `disk`. */
export const createStorage = (device, life) => {
  const { disk, faults } = device;

  const mayFail = (fault) => {
    if (faults.strikes(fault)) throw new Error(`The phone's storage failed (${fault}).`);
  };
  const read = (fault, take) => {
    mayFail(fault);
    return take();
  };
  const write = (fault, change) => {
    if (life.alive && faults.strikes('dieAtWrite')) device.kill();
    if (!life.alive) return;
    mayFail(fault);
    change();
    device.writes += 1;
  };
  const get = (key) => disk.get(key) ?? null;
  const set = (key, value) => {
    if (typeof value !== 'string') throw new TypeError(`The value for ${key} is not a string.`);
    disk.set(key, value);
  };
  const removeItem = (key) => write('failWrite', () => disk.delete(key));

  return {
    storage: life.calls({
      getItem: (key) => read('failRead', () => get(key)),
      multiGet: (keys) => read('failRead', () => keys.map((key) => [key, get(key)])),
      // Phones promise no order, so this one gives the least helpful.
      getAllKeys: () =>
        read('failRead', () => [...disk.keys()].filter((key) => !key.startsWith(SECURE)).reverse()),
      setItem: (key, value) => write('failWrite', () => set(key, value)),
      removeItem,
      // One write for each key, since on iOS this is no transaction.
      multiRemove: (keys) => keys.forEach(removeItem),
    }),
    secureStore: life.calls({
      get: (key) => read('failSecureRead', () => get(secure(key))),
      set: (key, value) => write('failSecureWrite', () => set(secure(key), value)),
      remove: (key) => write('failSecureWrite', () => disk.delete(secure(key))),
    }),
  };
};
