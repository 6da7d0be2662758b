// A trip's points, by their place in line. The newest are in the trip's own record, so one write
// holds a point together with all that follows from it. Older ones are sealed in chunks that are
// never rewritten, so the cost of a point does not grow with the queue.

const CHUNK = 50;
const FIELDS = ['seq', 'at', 'lat', 'lng', 'accuracyM', 'speedMps', 'headingDeg', 'late'];

const pack = (point) => FIELDS.map((field) => point[field]);
const unpack = (row) => Object.fromEntries(FIELDS.map((field, i) => [field, row[i]]));
const chunkName = (trip, start) => `${trip.id}/points/${start}`;

/** The points before `sealed` are in chunks, before `gone` need no upload, before `swept` erased. */
export const newLog = () => ({ tail: [], sealed: 0, gone: 0, swept: 0 });

/** How many points the trip has taken on this phone. */
export const countPoints = ({ log }) => log.sealed + log.tail.length;

/** How many of them wait for upload. */
export const countWaiting = (trip) => countPoints(trip) - trip.log.gone;

/** Adds a point to the end. */
export const appendPoint = ({ log }, point) => log.tail.push(pack(point));

/** Takes the points before `place` out of the queue. */
export const releasePoints = ({ log }, place) => (log.gone = Math.max(log.gone, place));

/** The points from `from` up to `to`. */
export const readPoints = async (shelf, trip, from, to) => {
  const { sealed, tail } = trip.log;
  const part = (rows, start) => rows.slice(Math.max(0, from - start), Math.max(0, to - start));
  const newest = part(tail, sealed);
  const rows = [];
  for (let start = from - (from % CHUNK); start < Math.min(to, sealed); start += CHUNK) {
    rows.push(...part((await shelf.read(chunkName(trip, start))) ?? [], start));
  }
  return [...rows, ...newest].map(unpack);
};

/** Seals full chunks, and erases those before `gone` as the stored record has it. */
export const tidyLog = async (shelf, trip, gone) => {
  const { log } = trip;
  // A recording's path is drawn from all its points, also those that the queue has let go.
  const spent = trip.kind === 'recording' ? 0 : gone - (gone % CHUNK);
  for (; log.swept < spent; log.swept += CHUNK) {
    if (log.swept < log.sealed) await shelf.remove([chunkName(trip, log.swept)]);
  }
  while (log.tail.length >= CHUNK) {
    if (log.sealed >= spent)
      await shelf.write(chunkName(trip, log.sealed), log.tail.slice(0, CHUNK));
    Object.assign(log, { sealed: log.sealed + CHUNK, tail: log.tail.slice(CHUNK) });
  }
};
