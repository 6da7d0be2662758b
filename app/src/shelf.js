import { Refusal } from './api/failure.js';

// The format's version. A release that changes a stored shape migrates these keys to a new prefix.
const PREFIX = 'v1/';

const orRefuse = (promise) =>
  promise.catch((cause) => {
    throw new Refusal('storage_failed', { cause });
  });

// Reading again cannot mend a damaged value, and it must not block the values beside it for ever.
const parse = (text) => {
  try {
    return JSON.parse(text);
  } catch {
    return null;
  }
};

/**
 * JSON values in one folder of the phone's storage. A missing value is null, while a failed read or
 * write rejects with the code `storage_failed`: it never means "empty".
 */
export const openShelf = (storage, folder) => {
  const keyOf = (name) => `${PREFIX}${folder}/${name}`;
  const root = keyOf('');
  return {
    read: async (name) => parse(await orRefuse(storage.getItem(keyOf(name)))),
    write: (name, value) => orRefuse(storage.setItem(keyOf(name), JSON.stringify(value))),
    async remove(names) {
      if (names.length > 0) await orRefuse(storage.multiRemove(names.map(keyOf)));
    },
    async names() {
      const keys = await orRefuse(storage.getAllKeys());
      return keys.filter((key) => key.startsWith(root)).map((key) => key.slice(root.length));
    },
  };
};
