// What the screens show of the ledger.

import { distanceM } from '@majung/rules/geo';
import { readTrack, summarise } from '@majung/rules/progress';

import { reminderOf } from './forgotten.js';
import { countWaiting } from './pointLog.js';
import { isRunning, isWaiting } from './record.js';
import { mayTrack } from '../stores/readiness.js';

const WEAK_AFTER_MS = 20_000;

const NO_TRIP = {
  trip: null,
  bus: { position: null, distanceM: 0, nextStopDistanceM: null },
  stops: [],
  boardings: {},
  nextStopId: null,
  currentStopId: null,
  summary: null,
  link: null,
  reminder: null,
};

/** The view before anything has been read. */
export const EMPTY_VIEW = { ...NO_TRIP, queued: 0, waiting: false, unsaved: false, problems: [] };

/** Whether a good fix has come in the last `withinMs`. */
export const hasFreshFix = ({ lastFix, readAt }, withinMs = WEAK_AFTER_MS) =>
  lastFix !== null && readAt - lastFix.at <= withinMs;

const linkOf = (trip, { readiness, needsPin, isReaching }) => {
  if (readiness.loaded && !mayTrack(readiness)) return 'permission_lost';
  if (!readiness.servicesOn) return 'location_off';
  if (needsPin) return 'needs_pin';
  if (!isReaching) return 'offline';
  if (hasFreshFix(trip)) return trip.confirmed ? 'sending' : 'starting';
  return trip.readAt - trip.dating.since > WEAK_AFTER_MS ? 'weak_gps' : 'starting';
};

const stateOf = (trip) => {
  if (isRunning(trip)) return 'active';
  return isWaiting(trip) ? 'ending' : 'ended';
};

const viewOfTrip = (trip, phone) => {
  const { id, kind, routeId, plan, progress, startedAt, endedAt, endedBy, confirmed } = trip;
  const { position, stops, nextStopId, currentStopId, ...track } = readTrack(plan, progress.track);
  const nextStop = plan.stops.find((stop) => stop.id === nextStopId);
  return {
    ...NO_TRIP,
    trip: {
      ...{ id, kind, routeId, plan, startedAt, endedAt, endedBy, confirmed },
      state: stateOf(trip),
      resumed: id === phone.resumedId,
      recordedStops: trip.recordedStops,
    },
    bus: {
      position,
      distanceM: track.distanceM,
      nextStopDistanceM: position && nextStop ? distanceM(position, nextStop) : null,
    },
    ...{ stops, nextStopId, currentStopId, boardings: progress.boardings },
    ...(isRunning(trip)
      ? { link: linkOf(trip, phone), reminder: reminderOf(trip, trip.readAt) }
      : { summary: summarise(plan, progress) }),
  };
};

/** The view of a driver's `trips`, on a phone in the state that `phone` describes. */
export const viewOf = (trips, phone) => {
  const shown = trips.findLast(({ dismissed }) => !dismissed);
  return {
    ...(shown ? viewOfTrip(shown, phone) : NO_TRIP),
    queued: trips.reduce((sum, trip) => sum + countWaiting(trip), 0),
    waiting: trips.some(isWaiting),
    unsaved: phone.unsaved,
    problems: trips.flatMap(({ problems }) => problems),
  };
};
