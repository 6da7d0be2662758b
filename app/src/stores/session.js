import { createTokens } from './tokens.js';
import { Refusal, failureOf } from '../api/failure.js';
import { shared, untilDone } from '../promises.js';
import { openShelf } from '../shelf.js';
import { createStore } from '../store.js';

const userOf = (answer, phone) => ({
  id: answer.userId,
  role: answer.role,
  phone,
  displayName: answer.displayName,
  academyId: answer.academyId,
  academyName: answer.academyName,
  timezone: answer.timezone,
  disclosureAgreedAt: answer.disclosureAgreedAt ?? null,
});

/**
 * Who is signed in. The user is kept apart from the tokens, so that tokens that are refused or
 * unreadable ask for the PIN (`needsPin`) and never sign anybody out.
 */
export const createSession = ({ storage, secureStore }, client) => {
  const shelf = openShelf(storage, 'phone');
  const tokens = createTokens(secureStore);
  const store = createStore({ status: 'loading', user: null, needsPin: false });

  const show = (user) =>
    store.set({ status: user ? 'signedIn' : 'signedOut', user, needsPin: false });

  const load = untilDone(async () => {
    const user = await shelf.read('user');
    if (store.get().status !== 'loading') return;
    show(user);
    // The iOS keychain outlives an uninstall.
    if (!user) await tokens.replace(null);
  });

  const askForTokens = async (path, body) => {
    const { data } = await client.post(path, body);
    if (!data.accessToken || !data.refreshToken) throw new Refusal('offline');
    return data;
  };

  const keep = (userId, { accessToken, refreshToken }) =>
    tokens.replace({ userId, accessToken, refreshToken });

  const tokensOf = async (userId) => {
    await load();
    const held = await tokens.read();
    const { user } = store.get();
    if (!user || user.id !== (userId ?? user.id)) throw new Refusal('signed_out');
    if (held?.userId !== user.id) store.set({ needsPin: true });
    if (store.get().needsPin) throw new Refusal('signed_out');
    return held;
  };

  const renew = shared(async () => {
    const held = await tokensOf();
    const stillHeld = async () => (await tokens.read()) === held;
    try {
      const answer = await askForTokens('/auth/refresh', { refreshToken: held.refreshToken });
      if (await stillHeld()) await keep(held.userId, answer);
    } catch (error) {
      const { status, code } = failureOf(error);
      const isRefused = code !== 'offline' && [400, 401, 403, 423].includes(status);
      if (isRefused && (await stillHeld())) store.set({ needsPin: true });
      throw error;
    }
  });

  return {
    store,
    load,
    /** The token of whoever is signed in. Given a `userId`, it rejects if that is someone else. */
    accessToken: async (userId) => (await tokensOf(userId)).accessToken,

    /** Renews the access token, unless `refusedToken` has been replaced already. */
    async refresh(refusedToken) {
      const { accessToken } = await tokensOf();
      if (accessToken === (refusedToken ?? accessToken)) await renew();
    },

    async signIn({ phone, pin }) {
      const answer = await askForTokens('/auth/login', { phone, pin });
      const user = userOf(answer, phone);
      await shelf.write('user', user).catch((error) => {
        // Giving the PIN again in mid-trip must work on a full phone too.
        if (user.id !== store.get().user?.id) throw error;
      });
      await keep(user.id, answer);
      show(user);
    },

    /** Forgets the user on this phone. */
    async forget() {
      await shelf.remove(['user']);
      show(null);
      await tokens.replace(null);
    },
  };
};

/** Calls `listener(user)` whenever a different user, or nobody, comes to be signed in. */
export const onUserChange = (session, listener) => {
  let userId;
  session.store.subscribe(({ user }) => {
    if (user?.id === userId) return;
    userId = user?.id;
    listener(user);
  });
};
