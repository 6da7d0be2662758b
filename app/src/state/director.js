import { useCore } from './core.js';
import { useServerAction, useServerData } from './server.js';

// The socket reports changes. Asking as well covers a socket that is down, and a bus gone silent.
const WATCHED = { refetchInterval: 30_000 };
const EVERY_RUNNING_TRIP = { state: 'active', limit: 500 };

/** The query of the alerts that nobody has resolved, the most urgent first. */
export const useOpenAlerts = () => useServerData('/alerts', undefined, WATCHED);

/** The query of the trips under way. */
export const useRunningTrips = () => useServerData('/trips', EVERY_RUNNING_TRIP, WATCHED);

/** The action that closes an alert. */
export const useResolveAlert = (id) => useServerAction((api) => api.post(`/alerts/${id}/resolve`));

/** The query of one trip. */
export const useWatchedTrip = (id) => useServerData(`/trips/${id}`, undefined, WATCHED);

/** The query of a trip's notices. No frame reports their delivery, so it asks often. */
export const useTripNotices = (id) =>
  useServerData(`/trips/${id}/notifications`, undefined, { refetchInterval: 5000 });

/** The action that ends a driver's trip. */
export const useEndTrip = (id) => {
  const { clock } = useCore().services;
  return useServerAction((api) => api.post(`/trips/${id}/end`, { endedAt: new Date(clock.now()) }));
};

/** The action that gives a student on a trip another status. */
export const useCorrection = (tripId, studentId) => {
  const { clock, newId } = useCore().services;
  return useServerAction((api, status) =>
    api.post(`/trips/${tripId}/marks`, {
      id: newId(),
      studentId,
      status,
      at: new Date(clock.now()),
    })
  );
};
