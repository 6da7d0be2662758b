import { readTrack, unresolvedStudents } from '@majung/rules/progress';

import { reminderOf } from './forgotten.js';
import { sayWhileDriving } from './sayWhileDriving.js';
import { ignore } from '../promises.js';

const notify = ({ services, t }, trip, topic, reason) =>
  services.notifications
    .show({
      id: `${topic}-${trip.id}`,
      title: t(`trip.${topic}.title`),
      body: t(`trip.${topic}.${reason}`),
      data: {},
    })
    .catch(ignore);

/** Speaks the next stop once, as the bus sets off for it. Says whether the trip changed. */
export const speakNextStop = (core, trip) => {
  const { plan, progress } = trip;
  const { nextStopId, currentStopId } = readTrack(plan, progress.track);
  if (!nextStopId || currentStopId || nextStopId === trip.spokenStopId) return false;
  trip.spokenStopId = nextStopId;
  const stop = plan.stops.find(({ id }) => id === nextStopId).name;
  const count = unresolvedStudents(plan, progress).filter((s) => s.stopId === nextStopId).length;
  sayWhileDriving(core, core.t(`trip.nextStop.${plan.direction}`, { stop, count }));
  return true;
};

/** Reminds the driver, once for each reason, to end the trip. Says whether the trip changed. */
export const remind = (core, trip, now) => {
  const reminder = reminderOf(trip, now);
  if (!reminder || reminder === trip.reminded) return false;
  trip.reminded = reminder;
  notify(core, trip, 'reminder', reminder);
  sayWhileDriving(core, core.t(`trip.reminder.${reminder}`));
  return true;
};

/** Tells a driver whose tracking has stopped without their tap. */
export const tellOfStop = (core, trip) =>
  trip.endedBy !== 'driver' && notify(core, trip, 'stopped', trip.endedBy);
