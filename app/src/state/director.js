import { useServerAction, useServerData } from './server.js';

// The socket reports changes. Asking as well covers a socket that is down, and a bus gone silent.
const WATCHED = { refetchInterval: 30_000 };
const EVERY_RUNNING_TRIP = { state: 'active', limit: 500 };

/** The query of the alerts that nobody has resolved, the most urgent first. */
export const useOpenAlerts = () => useServerData('/alerts', undefined, WATCHED);

/** The query of the trips under way. */
export const useRunningTrips = () => useServerData('/trips', EVERY_RUNNING_TRIP, WATCHED);

/** The mutation that closes an alert. */
export const useResolveAlert = (id) => useServerAction((api) => api.post(`/alerts/${id}/resolve`));
