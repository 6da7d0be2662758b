import { Refusal } from '../api/failure.js';
import { ignore } from '../promises.js';

const KEY = 'v1.tokens';

/** `{userId, accessToken, refreshToken}` in the secure store, and in memory while that fails. */
export const createTokens = (secureStore) => {
  let tokens;
  let isSaved = true;

  const save = async () => {
    const saving = tokens;
    await (saving ? secureStore.set(KEY, JSON.stringify(saving)) : secureStore.remove(KEY));
    isSaved = tokens === saving;
  };

  const load = async () => {
    try {
      const stored = JSON.parse(await secureStore.get(KEY));
      if (tokens === undefined) tokens = stored;
    } catch (cause) {
      throw new Refusal('storage_failed', { cause });
    }
  };

  return {
    /** The tokens, or null if there are none. Rejects if it cannot tell, as on a locked iPhone. */
    async read() {
      if (tokens === undefined) await load();
      if (!isSaved) await save().catch(ignore);
      return tokens;
    },
    replace(next) {
      tokens = next;
      isSaved = false;
      return save().catch(ignore);
    },
  };
};
