import { announceStep, changeTrip } from './change.js';
import { followPoints } from './follow.js';
import { grouped } from './grouped.js';
import { TRIPS, TRIP_COLUMNS, ownTrip } from './read.js';
import { siftBatch } from './sift.js';
import { writeSteps } from './write.js';
import { signedOut } from '../http/errors.js';

const UPLOADS_PER_STATEMENT = 100;

const READ_TRIPS = `
  select trip.*, (select true from sessions where id = asked.session_id) as "sessionStands"
  from unnest($1::uuid[], $2::uuid[]) with ordinality asked (id, session_id, n)
  left join lateral (select ${TRIP_COLUMNS} from ${TRIPS} where t.id = asked.id limit 1) trip on true
  order by n`;

/** The way of an upload: one read and one guarded write, each shared with concurrent uploads. */
export const createUploads = (services) => {
  const { pool, clock, relay, log } = services;
  const most = UPLOADS_PER_STATEMENT;
  const writing = new Set();
  const write = grouped((steps) => writeSteps(pool, steps), { most });
  const read = grouped(
    async (asked) => {
      const values = [asked.map(({ id }) => id), asked.map(({ user }) => user.sessionId)];
      return (await pool.query({ name: 'read trips', text: READ_TRIPS, values })).rows;
    },
    { most }
  );

  const tryUnlocked = async (step) => {
    const { key } = step.before;
    if (writing.has(key)) return null;
    writing.add(key);
    const receipt = await write(step).catch((err) => log.warn({ err }, 'a shared write failed'));
    writing.delete(key);
    if (receipt) announceStep(relay, step, receipt);
    return receipt && step;
  };

  const take = async (user, id, batch) => {
    const now = clock.now();
    const decide = (trip) => {
      const sifted = siftBatch(ownTrip(user, trip), batch, now);
      return { ...followPoints(trip, sifted, now), rejected: sifted.rejected };
    };
    const trip = await read({ id, user });
    if (!trip.sessionStands) throw signedOut();
    const { after, rejected } =
      (await tryUnlocked(decide(trip))) ?? (await changeTrip(services, id, decide));
    const { highestSeq, state, endedBy, firstSeq, marksVersion } = after;
    return { highestSeq, state, rejected, endedBy, firstSeq, marksVersion };
  };

  return { take };
};
