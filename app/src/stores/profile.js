import { Mutex } from 'async-mutex';

import { ignore } from '../promises.js';

/**
 * A function that gives the server the user's language and their agreement to the disclosure,
 * unless it has them already. Both can change offline, so it is called at every reconnection too.
 */
export const createProfileSync = ({ api, readiness, session, settings }) => {
  const oneAtATime = new Mutex();
  let sent = null;

  const send = async () => {
    const { user } = session.store.get();
    if (!user) return;
    const { agreedAt } = readiness.store.get();
    const profile = {
      language: settings.store.get().language,
      ...(agreedAt && !user.disclosureAgreedAt && { disclosureAgreedAt: agreedAt }),
    };
    const sending = JSON.stringify([user.id, profile]);
    if (sending === sent) return;
    sent = null;
    await api.patch('/me', profile, { userId: user.id });
    sent = sending;
  };

  return () => oneAtATime.runExclusive(send).catch(ignore);
};
