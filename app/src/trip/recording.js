import { pathLengthM } from '@majung/rules/geo';
import { ROUTE_MAX_STOPS } from '@majung/rules/limits';
import { decodePath, encodePath } from '@majung/rules/path';
import { startProgress } from '@majung/rules/progress';
import { matchStops, pathOfPoints, recordingFaults } from '@majung/rules/recording';

import { countPoints, releasePoints } from './pointLog.js';
import { newTrip } from './record.js';
import { hasFreshFix } from './view.js';
import { Refusal } from '../api/failure.js';

/** With the screen on, fixes come every second. An older one may be from down the road. */
const RECENT_FIX_MS = 5000;

/** The driver's taps while recording a route, and in its review. */
export const createRecordingActions = (core, { begin, change, ledger, shown, timeOf }) => {
  const { clock, newId } = core.services;

  const changeStops = (edit) => change((trip) => (trip.recordedStops = edit(trip.recordedStops)));

  /** The simplified path so far, as it would be saved: `{pathPolyline, lengthM}`. */
  const readPath = async () => {
    const trip = shown();
    const points = await ledger.readPoints(trip, 0, countPoints(trip));
    const pathPolyline = encodePath(pathOfPoints(points));
    return { pathPolyline, lengthM: pathLengthM(decodePath(pathPolyline)) };
  };

  const finishWith = (call) => (trip) => {
    if (trip.endedBy !== 'refused') trip.calls.push(call);
    trip.dismissed = true;
  };

  return {
    readPath,

    /** Records over `route`, or else a new route called `name`. */
    startRecording: ({ route, name }) =>
      begin((driverId) => {
        const plan = {
          ...{ routeName: route?.name ?? name, routeNumber: route?.number ?? null },
          ...{ direction: route?.direction ?? null, pathPolyline: null, stops: [], students: [] },
        };
        const start = { id: newId(), driverId, kind: 'recording', routeId: route?.id ?? null };
        const trip = newTrip({ ...start, plan, progress: startProgress(plan) }, clock.now());
        return {
          ...trip,
          oldStops: route?.stops.map(({ name, lat, lng }) => ({ name, lat, lng })) ?? [],
        };
      }),

    markStop: () =>
      change((trip) => {
        timeOf(trip);
        if (trip.endedBy || !hasFreshFix(trip, RECENT_FIX_MS)) throw new Refusal('no_fix');
        const number = trip.recordedStops.length + 1;
        if (number > ROUTE_MAX_STOPS) throw new Refusal('too_many_stops');
        const { lat, lng } = trip.lastFix;
        // Parents know a stop by its name, so one that is recorded again keeps it.
        const [old] = matchStops([{ lat, lng }], trip.oldStops);
        const name = trip.oldStops[old]?.name ?? core.t('recording.stopName', { number });
        trip.recordedStops = [...trip.recordedStops, { id: newId(), name, lat, lng }];
      }),
    renameStop: (id, name) =>
      changeStops((stops) => stops.map((stop) => (stop.id === id ? { ...stop, name } : stop))),
    removeStop: (id) => changeStops((stops) => stops.filter((stop) => stop.id !== id)),

    async saveRecording() {
      const { plan, recordedStops } = shown();
      const { pathPolyline, lengthM } = await readPath();
      const [fault] = recordingFaults({ lengthM, stopCount: recordedStops.length });
      if (fault) throw new Refusal(fault);
      const stops = recordedStops.map(({ id, ...stop }, i) => ({ ...stop, order: i + 1 }));
      await change(
        finishWith({ what: 'save', body: { name: plan.routeName, pathPolyline, stops } })
      );
    },

    discardRecording: () =>
      change((trip) => {
        releasePoints(trip, countPoints(trip));
        finishWith({ what: 'discard' })(trip);
      }),
  };
};
