/** No bus does 250 km/h. */
export const IMPOSSIBLE_SPEED_MPS = 70;

const within = (value, limit) => typeof value === 'number' && value >= 0 && value <= limit;

/** A reported speed, or null where it is missing, negative (iOS's "unknown") or impossible. */
export const knownSpeed = (speedMps) => (within(speedMps, IMPOSSIBLE_SPEED_MPS) ? speedMps : null);

/** A reported heading, or null where it is missing, negative or past a full turn. */
export const knownHeading = (headingDeg) => (within(headingDeg, 360) ? headingDeg % 360 : null);
