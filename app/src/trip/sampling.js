import { distanceM } from '@majung/rules/geo';
import { SAMPLE_EVERY_M, SAMPLE_EVERY_MS, WORST_ACCURACY_M } from '@majung/rules/limits';

/** Enough to know a repeated delivery, and to fit a late one in between its neighbours. */
const REMEMBERED = 40;

/** Whether a fix is a place and a time, known well enough to use. */
export const isGood = ({ lat, lng, accuracyM, at }) =>
  Math.abs(lat) <= 90 &&
  Math.abs(lng) <= 180 &&
  accuracyM >= 0 &&
  accuracyM <= WORST_ACCURACY_M &&
  Number.isFinite(at);

const isDue = (taken, fix) => {
  const previousAt = Math.max(...taken.map(([at]) => at).filter((at) => at <= fix.fixAt));
  if (fix.fixAt - previousAt >= SAMPLE_EVERY_MS) return true;
  const [, lat, lng] = taken.findLast(([at]) => at === previousAt);
  return distanceM({ lat, lng }, fix) >= SAMPLE_EVERY_M;
};

/** Picks the dated fixes that are 5 s or 20 m from the one `taken` before them. */
export const sample = (before, fixes) => {
  let taken = before;
  const due = [];
  for (const fix of fixes) {
    if (!isDue(taken, fix)) continue;
    due.push(fix);
    taken = [...taken, [fix.fixAt, fix.lat, fix.lng]].slice(-REMEMBERED);
  }
  return { taken, due };
};
