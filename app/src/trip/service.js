import { startProgress } from '@majung/rules/progress';

import { endHere, newTrip, takeMark } from './record.js';

const planOf = ({ name, number, direction, pathPolyline, stops, students }) => ({
  ...{ routeName: name, routeNumber: number, direction, pathPolyline, stops },
  students: students.map(({ absent, ...student }) => student),
});

/** The driver's taps on a run with students. Each resolves once it would survive a killed app. */
export const createServiceActions = ({ services }, parts) => {
  const { begin, change, previewMarks, shown, timeOf } = parts;
  const { clock, newId } = services;

  const tripOn = (route, driverId) => {
    const [plan, at] = [planOf(route), clock.now()];
    const absentIds = route.students.filter(({ absent }) => absent).map(({ id }) => id);
    const progress = startProgress(plan, absentIds, at);
    const start = { id: newId(), driverId, kind: 'service', routeId: route.id, plan, progress };
    const trip = newTrip(start, at);
    for (const [studentId, status] of Object.entries(previewMarks.current()[route.id] ?? {})) {
      const isExpected = progress.boardings[studentId]?.status === 'expected';
      if (isExpected) takeMark(trip, { id: newId(), studentId, status, at });
    }
    return trip;
  };

  return {
    markBeforeStart: previewMarks.mark,
    start: (route) => begin((driverId) => tripOn(route, driverId)),
    /** The status `expected` undoes a mark. */
    mark: (studentId, status) =>
      change((trip) => takeMark(trip, { id: newId(), studentId, status, at: timeOf(trip) })),
    /** Also stops a recording. */
    end: ({ seatsChecked } = {}) =>
      change((trip) => {
        if (!trip.endedBy)
          endHere(trip, { endedBy: 'driver', endedAt: timeOf(trip), seatsChecked });
      }),
    /** Leaves the summary. What has not gone up yet stays queued. */
    async dismiss() {
      const trip = shown();
      if (!trip?.endedBy) return;
      await previewMarks.carryOver(trip);
      await change(() => (trip.dismissed = true), trip);
    },
  };
};
