import { changeTrip } from './change.js';
import { phoneTime } from './clocks.js';
import { LAST_SEQ } from './inputs.js';
import { ownTrip } from './read.js';
import { showTrip } from './view.js';
import { conflict } from '../http/errors.js';

// At a point a second, a phone would take eleven days to number this many.
const SEQS_PER_PHONE = 1_000_000;

/** The driver's running trip, if there is one, for a phone that does not know of it. */
export const listRunningTrips = async (services, { user }) => {
  const { rows } = await services.pool.query(
    `select id from trips where driver_id = $1 and state = 'active'`,
    [user.id]
  );
  return Promise.all(rows.map(({ id }) => showTrip(services, user, id)));
};

/** Hands a running trip to the calling phone, with seqs that no earlier phone can have used. */
export const continueTrip = async (services, { user, params }) => {
  const { after } = await changeTrip(services, params.id, async (trip, client) => {
    if (ownTrip(user, trip).state !== 'active') throw conflict('trip_over', 'This trip is over.');
    const firstSeq = Math.max(trip.firstSeq, trip.highestSeq) + SEQS_PER_PHONE;
    if (firstSeq + SEQS_PER_PHONE > LAST_SEQ) {
      throw conflict('no_seqs_left', 'This trip cannot be continued. End it and start another.');
    }
    await client.query('update trips set first_seq = $2, permission_lost = false where key = $1', [
      trip.key,
      firstSeq,
    ]);
    return { before: trip, after: { ...trip, firstSeq }, fromElsewhere: true };
  });
  // Of two phones that ask at once, each must get its own.
  const { firstSeq } = after;
  const tripTime = new Date(phoneTime(after, services.clock.now()));
  return { ...(await showTrip(services, user, params.id)), firstSeq, tripTime };
};
