import { lockTrip } from './read.js';
import { writeSteps } from './write.js';
import { transaction } from '../db/transaction.js';

/** Tells every server process of a step that has been committed. */
export const announceStep = (relay, { after, outcome, fromElsewhere }, receipt) => {
  const { id: tripId, academyId, driverId } = after;
  relay.publish('trip', fromElsewhere ? { academyId, tripId, driverId } : { academyId, tripId });
  if (!outcome) return;
  if (outcome.notices?.length || outcome.changes?.length) relay.publish('outbox', {});
  for (const alertId of receipt.raised) relay.publish('alert', { academyId, alertId });
  if (receipt.withdrew) relay.publish('changed', { academyId, what: 'alerts' });
};

/**
 * Changes a trip under its lock. `decide(trip, client)` returns the step to write (see
 * `writeSteps`), or nothing to leave the trip as it is. A step that the driver's phone did not
 * cause says `fromElsewhere`, and the phone is told of it. Returns the step.
 */
export const changeTrip = async ({ pool, relay }, id, decide) => {
  const { step, receipt } = await transaction(pool, async (client) => {
    const step = await decide(await lockTrip(client, id), client);
    const [receipt] = step ? await writeSteps(client, [step]) : [];
    return { step, receipt };
  });
  if (step) announceStep(relay, step, receipt);
  return step;
};
