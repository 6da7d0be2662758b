import { keyOf } from './cells.js';

const NAMES_LISTED = 12;

const listed = (names) => {
  const all = [...new Set(names)];
  return all.slice(0, NAMES_LISTED).join(', ') + (all.length > NAMES_LISTED ? ', …' : '');
};

/** Makes the function that finds an entry's `{ride}` on the academy's routes, or its `{problem}`. */
export const rideFinder = (routes) => {
  const routeNames = listed(routes.map(({ name }) => name)) || 'none yet';
  const ridesByRoute = new Map(routes.map(({ name }) => [keyOf(name), []]));
  for (const { id: routeId, name: route, driverId, stops } of routes) {
    for (const { id: stopId, name: stop } of stops) {
      ridesByRoute
        .get(keyOf(route))
        .push({ routeId, route, driverId, stopId, stop, key: keyOf(stop) });
    }
  }

  return ({ route, stop }) => {
    const rides = ridesByRoute.get(keyOf(route));
    if (!rides) return { problem: `no route is named "${route}". Routes: ${routeNames}.` };
    if (rides.length === 0) return { problem: `"${route}" has no stops yet. Record it first.` };
    const key = keyOf(stop);
    const [ride, twin] = rides.filter((each) => each.key === key);
    if (!ride) {
      const stopNames = listed(rides.map((each) => each.stop));
      return { problem: `"${route}" has no stop named "${stop}". Its stops: ${stopNames}.` };
    }
    if (!twin) return { ride };
    const twins =
      twin.routeId === ride.routeId
        ? `stops of "${route}" are named "${stop}"`
        : `routes are named "${route}"`;
    return { problem: `two ${twins}. Rename one in the app.` };
  };
};
