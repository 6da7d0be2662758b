// Holds the points on the server against the stand-in's own record. It knows nothing of the app.
import { distanceM } from '@majung/rules/geo';

// The spec's numbers, written out so that a wrong one in the product cannot agree with itself.
const [EVERY_MS, EVERY_M, WORST_M, QUEUE] = [5000, 20, 50, 5000];

// The receiver's noise makes each fix's position its own.
const keyOf = ({ lat, lng }) => `${lat},${lng}`;

const covers = (kept, entry) =>
  entry.trueAt - kept.trueAt < EVERY_MS && distanceM(kept.fix, entry.fix) < EVERY_M;

const pointsSent = ({ requests }) =>
  requests.filter(({ url }) => url.endsWith('/points')).flatMap(({ data }) => JSON.parse(data));

/** Good fixes that reached the app in time, and have no stored point just behind them. */
const uncovered = (delivered, kept) => {
  let next = 0;
  return delivered.filter((entry) => {
    while (kept[next]?.trueAt <= entry.trueAt) next += 1;
    return !kept.slice(Math.max(0, next - 5), next).some((each) => covers(each, entry));
  });
};

/** `{faults, excused, capped}` for the `stored` points of a played trip. */
export const judgePoints = ({ phone, startedAt, stoppedAt }, trip, stored) => {
  const entries = new Map(phone.record.map((entry) => [keyOf(entry.fix), entry]));
  const keys = new Set(stored.map(keyOf));
  const kept = phone.record.filter(({ fix }) => keys.has(keyOf(fix)));
  const isInTrip = ({ trueAt }) => trueAt >= startedAt && trueAt <= stoppedAt;
  // The delivery that makes a trip end by itself is already past its time.
  const isInTime = ({ deliveredAt }) =>
    trip.endedBy === 'phone' ? deliveredAt < stoppedAt : deliveredAt <= stoppedAt;
  const delivered = phone.record.filter(
    (entry) => isInTrip(entry) && isInTime(entry) && entry.fix.accuracyM <= WORST_M
  );

  const diedUnwritten = ({ deliveredAt, writesBefore }) =>
    phone.deaths.some((death) => death.at >= deliveredAt && death.writesBefore === writesBefore);
  const wrongBy = ({ fix, trueAt }) => fix.at - trueAt;
  const isLone = (entry) =>
    wrongBy(entry) !== 0 &&
    delivered.filter((other) => wrongBy(other) === wrongBy(entry) && !diedUnwritten(other)).length <
      2;
  const fellOffQueue = ({ trueAt }) => {
    const relief = phone.requests.find(({ at, fault }) => at >= trueAt && !fault);
    return (
      kept.filter((each) => each.trueAt > trueAt && each.trueAt <= relief.at + 120_000).length >=
      QUEUE
    );
  };

  const missing = uncovered(delivered, kept);
  const unexcused = missing.filter((entry) => !diedUnwritten(entry));
  const uncapped = unexcused.filter((entry) => kept.length < QUEUE || !fellOffQueue(entry));
  const counts = {
    'due fixes were not stored': uncapped.filter((entry) => !isLone(entry)),
    'points were sent and never stored': pointsSent(phone).filter(
      (point) => !keys.has(keyOf(point)) && !fellOffQueue(entries.get(keyOf(point)))
    ),
    'points were stored twice': stored.slice(keys.size),
    'points were never made by the receiver': [...keys].filter((key) => !entries.has(key)),
    'points were taken outside the trip': kept.filter((entry) => !isInTrip(entry)),
    'points are dated outside the trip': stored.filter(
      ({ recordedAt }) => recordedAt < trip.startedAt || recordedAt > trip.endedAt
    ),
  };
  return {
    faults: Object.entries(counts).flatMap(([what, { length }]) =>
      length ? `${length} ${what}` : []
    ),
    excused: missing.length - unexcused.length,
    capped: unexcused.length - uncapped.length,
  };
};
