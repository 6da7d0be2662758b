const EARTH_RADIUS_M = 6371000;
const RADIANS = Math.PI / 180;

/** The straight (haversine) distance between two places, each `{lat, lng}`. */
export const distanceM = (a, b) => {
  const north = Math.sin(((b.lat - a.lat) * RADIANS) / 2);
  const east = Math.sin(((b.lng - a.lng) * RADIANS) / 2);
  const half = north * north + Math.cos(a.lat * RADIANS) * Math.cos(b.lat * RADIANS) * east * east;
  return 2 * EARTH_RADIUS_M * Math.asin(Math.sqrt(Math.min(1, half)));
};

/** The length of the line through `places`. */
export const pathLengthM = (places) =>
  places.reduce((sum, place, i) => (i === 0 ? 0 : sum + distanceM(places[i - 1], place)), 0);

/** A flat map around `origin`: gives a place's metres east (`x`) and north (`y`) of it. */
export const flatMetres = (origin) => {
  const northM = EARTH_RADIUS_M * RADIANS;
  const eastM = northM * Math.cos(origin.lat * RADIANS);
  return ({ lat, lng }) => {
    const east = lng - origin.lng;
    return { x: (east - 360 * Math.round(east / 360)) * eastM, y: (lat - origin.lat) * northM };
  };
};

/** The direction from `a` to a nearby `b`, clockwise from north. */
export const bearingDeg = (a, b) => {
  const { x, y } = flatMetres(a)(b);
  return (Math.atan2(x, y) / RADIANS + 360) % 360;
};
