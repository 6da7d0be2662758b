import { Refusal } from './api/failure.js';

// The format's version. A release that changes a stored shape migrates these keys to a new prefix.
const PREFIX = 'v1/';

const TRIES = 3;

// A busy database fails now and then. The next try follows at once, since timers may be frozen.
const insist = (attempt, tries = TRIES) =>
  attempt().catch((cause) => {
    if (tries > 1) return insist(attempt, tries - 1);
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
    read: async (name) => parse(await insist(() => storage.getItem(keyOf(name)))),
    write(name, value) {
      const text = JSON.stringify(value);
      return insist(() => storage.setItem(keyOf(name), text));
    },
    async remove(names) {
      if (names.length > 0) await insist(() => storage.multiRemove(names.map(keyOf)));
    },
    async names() {
      const keys = await insist(() => storage.getAllKeys());
      return keys.filter((key) => key.startsWith(root)).map((key) => key.slice(root.length));
    },
  };
};
