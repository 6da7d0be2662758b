// Puts fixes on the trip's time, whatever the clock that dated them says.

/** Fixes this close together, or wrong by amounts this close, were dated by one clock. */
const SAME_CLOCK_MS = 30_000;
/** A misdated fix is alone for good once well-dated ones have gone on for this long. */
const ALONE_AFTER_MS = 3000;
const REMEMBERED = 3;

/** The dating of a trip that this phone begins to track at `now`. */
export const startDating = (now) => ({
  since: now,
  // No fix of ours is dated before this. It rises when the phone's clock is set back.
  floorAt: now,
  lastAt: now - 1,
  // How far ahead of the trip's time fixes are dated, the newest finding first.
  shifts: [0],
  lone: [],
});

/** After the phone's clock went back, fixes that went back with it must not pass for late ones. */
export const afterSetBack = (dating, now, byMs) => ({
  ...dating,
  floorAt: Math.max(dating.floorAt, now - Math.max(byMs / 2, SAME_CLOCK_MS)),
});

const shareClock = (a, b) =>
  Math.min(b.at - a.at, Math.abs(b.at - a.at - (b.seenAt - a.seenAt))) <= SAME_CLOCK_MS;

const runsOf = (fixes) => {
  const runs = [];
  for (const fix of fixes.sort((a, b) => a.at - b.at)) {
    const run = runs.at(-1);
    if (run && shareClock(run.at(-1), fix)) run.push(fix);
    else runs.push([fix]);
  }
  return runs;
};

/**
 * Dates one delivery. Fixes that fit the trip keep their time, however late they come. A run dated
 * before Start or in the future is moved so that it ends now, and a lone one waits for company.
 * Each dated fix has its own clock's time in `fixAt`, and is `late` if a newer one came first.
 */
export const dateFixes = (before, delivered, now) => {
  const dating = { ...before };
  const fixes = [];

  const take = (run, shift) => {
    for (const fix of run) {
      const at = fix.at - shift;
      if (at >= dating.since) fixes.push({ ...fix, at, fixAt: fix.at, late: at <= dating.lastAt });
      dating.lastAt = Math.max(dating.lastAt, at);
    }
  };
  const fits = (run) => (shift) =>
    run.at(-1).at - shift >= dating.floorAt &&
    run[0].at - shift <= Math.max(now, dating.lastAt) + SAME_CLOCK_MS;

  const misdated = [];
  for (const run of runsOf([
    ...before.lone,
    ...delivered.map((fix) => ({ ...fix, seenAt: now })),
  ])) {
    const shift = dating.shifts.find(fits(run));
    if (shift === undefined) misdated.push(run);
    else take(run, shift);
  }

  const lone = [];
  for (const run of misdated) {
    const spanMs = run.at(-1).at - run[0].at;
    if (spanMs > 0) {
      const shift = run[0].at - Math.max(now - spanMs, dating.lastAt + 1);
      dating.shifts = [shift, ...dating.shifts].slice(0, REMEMBERED);
      take(run, shift);
    } else {
      lone.push({ aloneSince: Math.max(now, dating.lastAt), ...run[0] });
    }
  }
  dating.lone = lone
    .filter(({ aloneSince }) => dating.lastAt - aloneSince <= ALONE_AFTER_MS)
    .sort((a, b) => b.seenAt - a.seenAt)
    .slice(0, REMEMBERED);
  return { dating, fixes };
};
