import { announceStep, changeTrip } from './change.js';
import { followPoints } from './follow.js';
import { grouped } from './grouped.js';
import { OUTLINE_COLUMNS, TRIPS, TRIP_COLUMNS, ownTrip } from './read.js';
import { siftBatch } from './sift.js';
import { writeSteps } from './write.js';
import { signedOut } from '../http/errors.js';

const SHARING = { most: 100 };
// A longer batch will probably have passed a stop, so reading the outline first would be a waste.
const MOST_POINTS_FOR_OUTLINE = 30;

/** Reads `columns` of the trip `id`, and whether `sessionId` still stands. */
const createReader = (pool, name, columns) => {
  // JSON both ways: arrays would have the statement planned anew each time, and one value is
  // quicker to parse than many cells.
  const text = `
    select json_agg(found order by n) as trips from (
      select n, trip.*, (select true from sessions where id = "sessionId") as "sessionStands"
      from rows from (json_to_recordset($1) as (id uuid, "sessionId" uuid))
        with ordinality asked (id, "sessionId", n)
      left join lateral (select ${columns} from ${TRIPS} where t.id = asked.id limit 1) trip on true
    ) found`;
  return grouped(async (asked) => {
    const { rows } = await pool.query({ name, text, values: [JSON.stringify(asked)] });
    return rows[0].trips;
  }, SHARING);
};

/** Writes a step with no lock taken. Gives nothing if someone else got to its trip first. */
const createWriter = ({ pool, relay, log }) => {
  // Apart, so that the many steps that only move a bus do not wait for the heavier statement.
  const writeMove = grouped((steps) => writeSteps(pool, steps), SHARING);
  const writeOutcome = grouped((steps) => writeSteps(pool, steps), SHARING);
  const writing = new Set();
  return async (step) => {
    const { key } = step.before;
    if (writing.has(key)) return null;
    writing.add(key);
    const write = step.outcome ? writeOutcome : writeMove;
    const receipt = await write(step).catch((err) => log.warn({ err }, 'a shared write failed'));
    writing.delete(key);
    if (receipt) announceStep(relay, step, receipt);
    return receipt && step;
  };
};

/**
 * The way of an upload: a read and a guarded write, each shared with concurrent uploads. The trip's
 * outline is enough unless something happens at a stop. A lost race is run again under the lock.
 */
export const createUploads = (services) => {
  const readOutline = createReader(services.pool, 'read outlines', OUTLINE_COLUMNS);
  const readWhole = createReader(services.pool, 'read trips', TRIP_COLUMNS);
  const writeUnlocked = createWriter(services);

  const take = async (user, id, batch) => {
    const now = services.clock.now();
    const decide = (trip) => {
      const sifted = siftBatch(ownTrip(user, trip), batch, now);
      const step = followPoints(trip, sifted, now);
      return step && Object.assign(step, { rejected: sifted.rejected });
    };
    const decideOn = async (read) => {
      const trip = await read({ id, sessionId: user.sessionId });
      if (!trip.sessionStands) throw signedOut();
      return decide(trip);
    };
    const move = batch.length <= MOST_POINTS_FOR_OUTLINE ? await decideOn(readOutline) : null;
    const step = move ?? (await decideOn(readWhole));
    const { after, rejected } =
      (await writeUnlocked(step)) ?? (await changeTrip(services, id, decide));
    const { highestSeq, state, endedBy, firstSeq, marksVersion } = after;
    return { highestSeq, state, rejected, endedBy, firstSeq, marksVersion };
  };

  return { take };
};
