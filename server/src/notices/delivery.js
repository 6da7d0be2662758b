import { composeNotice } from './compose.js';
import { reviseAfterRefusal } from './corrections.js';
import { selectNotices } from './read.js';
import { startCourier } from '../channels/courier.js';
import { textQueue } from '../channels/outbox.js';
import { guardianLink } from '../parents/link.js';

/** The state to close a notice in, if it must no longer go out. */
const lapseOf = ({ kind, isGuardian, tripState, expiresAt }, now) => {
  if (!isGuardian) return 'cancelled';
  if (kind === 'approaching') return expiresAt < now || tripState !== 'active' ? 'expired' : null;
  return expiresAt < now ? 'failed' : null;
};

// A notice is worded at each attempt, since it grows late and its guardian's link may be replaced.
const noticeQueue = {
  table: 'notices',
  recipient: 'guardian_id',
  details: selectNotices('claimed'),
  prepare(notice, now, config) {
    const state = lapseOf(notice, now);
    if (state) return { state };
    return { ...composeNotice(notice, now), link: guardianLink(config, notice.linkToken) };
  },
  async afterSettling(client, rows) {
    for (const { key, state, refused } of rows) {
      if (refused && state === 'cancelled') await reviseAfterRefusal(client, key);
    }
  },
};

/** Starts delivering notices and other texts. Its stop waits for the attempts under way. */
export const startDelivery = (services) => {
  const stops = [noticeQueue, textQueue].map((queue) => startCourier(services, queue));
  return () => Promise.all(stops.map((stop) => stop()));
};
