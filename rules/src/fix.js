/** No bus does 250 km/h. */
export const IMPOSSIBLE_SPEED_MPS = 70;

const within = (value, limit) => typeof value === 'number' && value >= 0 && value <= limit;

/** A reported speed, or null where it is missing, negative (iOS's "unknown") or impossible. */
export const knownSpeed = (speedMps) => (within(speedMps, IMPOSSIBLE_SPEED_MPS) ? speedMps : null);

/** A reported heading, or null where it is missing, negative or past a full turn. */
export const knownHeading = (headingDeg) => (within(headingDeg, 360) ? headingDeg % 360 : null);

// No phone measures finer, and a number too small for a `real` column would fail its statement.
const hundredths = (value) => value && Math.round(value * 100) / 100;

/** A fix as both sides keep it. A `late` one reached the phone's task behind a newer fix. */
export const toPoint = (fix, seq, at) => ({
  seq,
  at,
  lat: fix.lat,
  lng: fix.lng,
  accuracyM: hundredths(fix.accuracyM),
  speedMps: hundredths(knownSpeed(fix.speedMps)),
  headingDeg: hundredths(knownHeading(fix.headingDeg)),
  late: fix.late === true,
});
