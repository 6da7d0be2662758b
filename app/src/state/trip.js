import { useRecoilValue } from 'recoil';

import { useNow } from './clock.js';
import { useCore } from './core.js';
import { field, mirror } from './mirror.js';

const trips = mirror('trips', (core) => core.trips.store);

const hookFor = (name) => {
  const value = field(trips, name);
  const useValue = () => useRecoilValue(value);
  return useValue;
};

/** The trip on this phone, or null. An ended one stays until it is dismissed. */
export const useTrip = hookFor('trip');

/** `{position, distanceM, nextStopDistanceM}`. It changes with every point: read it in leaves. */
export const useBus = hookFor('bus');

/** `[{id, status}]`, in the route's order. */
export const useStopStatuses = hookFor('stops');

/** Each student's boarding, by id. */
export const useBoardings = hookFor('boardings');

/** The first stop that is not yet reached or skipped, or null. */
export const useNextStopId = hookFor('nextStopId');

/** The stop at which the bus stands, or null. */
export const useCurrentStopId = hookFor('currentStopId');

/** The counts of an ended trip. */
export const useTripSummary = hookFor('summary');

/** `sending`, or why points are not reaching the server. */
export const useLink = hookFor('link');

/** How many points wait for upload. It changes with every point. */
export const useQueued = hookFor('queued');

/** Whether anything at all has yet to reach the server. */
export const useWaiting = hookFor('waiting');

/** Whether the phone's storage is refusing the trip, which then lives in memory only. */
export const useUnsaved = hookFor('unsaved');

/** Why the driver is reminded to end the trip, or null. */
export const useReminder = hookFor('reminder');

/** Marks made before Start, by route and then by student. */
export const usePreviewMarks = hookFor('previewMarks');

/** A trip that runs on the server and not on this phone, or null. */
export const useOffer = hookFor('offer');

/** What the server refused for good, until the driver has read it. */
export const useProblems = hookFor('problems');

/** The time on the trip's own clock, read again every second. */
export const useTripTime = () => {
  useNow(1000);
  return useCore().trips.now();
};
