// The numbers that the app and the server must agree on.

const SECOND = 1000;
const MINUTE = 60 * SECOND;
const HOUR = 60 * MINUTE;

// Sampling and upload
export const SAMPLE_EVERY_MS = 5 * SECOND;
export const SAMPLE_EVERY_M = 20;
export const WORST_ACCURACY_M = 50;
export const UPLOAD_EVERY_MS = 10 * SECOND;
export const QUEUE_MAX_POINTS = 5000;
export const BATCH_MAX_POINTS = 5000;
export const SILENCE_MS = 3 * MINUTE;
export const FINISHED_END_MS = 30 * MINUTE;
export const ABANDON_AFTER_MS = 6 * HOUR;

// Stops and boarding
export const APPROACH_M = 500;
export const DEFAULT_RADIUS_M = 50;
export const EXIT_MARGIN_M = 30;
export const UNDO_WINDOW_MS = 2 * MINUTE;
export const APPROACH_LIFE_MS = 2 * MINUTE;
// Within this, a text names the phone's own time, and so agrees with the trip's record. A phone
// that is further out has a wrong clock, and only the age that it reports is believed.
export const CLOCKS_AGREE_MS = MINUTE;

// Messages
export const MESSAGE_MAX_LENGTH = 1000;
export const MESSAGE_RETRIES = 3;

// Routes and their recording
export const RECORDING_MIN_M = 200;
export const RECORDING_MIN_STOPS = 2;
export const PATH_TOLERANCE_M = 5;
export const STOP_MATCH_M = 100;
export const ROUTE_MAX_STOPS = 100;

// Sign-in
export const PIN_LENGTH = 6;
export const LOCK_AFTER_FAILURES = 5;
export const LOCK_MS = 10 * MINUTE;
