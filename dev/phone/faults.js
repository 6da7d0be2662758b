import { createRandom } from './random.js';

/** Every unkind behaviour, with the chance that `mix` gives it at each of its occasions. */
export const FAULTS = {
  // At each start of tracking.
  cachedFirstFix: 0.7,
  rollover: 0.3,
  // At each fix.
  clockJump: 0.002,
  silentTask: 0.001,
  // At each second with the screen off and no task running: uptime stands still.
  deepSleep: 0.9,
  // At each delivery of fixes.
  clump: 0.04,
  reorder: 0.04,
  overlap: 0.2,
  // When a location permission is taken away.
  dieOnRevoke: 1,
  // At each use of storage or the secure store.
  dieAtWrite: 0.005,
  failRead: 0.03,
  failWrite: 0.03,
  failSecureRead: 0.2,
  failSecureWrite: 0.2,
  // At each request.
  loseRequest: 0.1,
  loseAnswer: 0.1,
  hang: 0.05,
  loginPage: 0.05,
  badGateway: 0.05,
};

const known = (name) => {
  if (!(name in FAULTS)) throw new Error(`The phone has no fault called ${name}.`);
  return name;
};

/** Decides when the phone misbehaves. Each fault has its own stream, so one never shifts another. */
export const createFaults = (seed) => {
  const names = Object.keys(FAULTS);
  const streams = Object.fromEntries(names.map((name) => [name, createRandom(seed, name)]));
  const mixer = createRandom(seed, 'mix');
  const chances = new Map();
  const countdowns = new Map();
  const happened = {};

  return {
    /** How often each fault has struck. */
    happened,
    /** Sets chances from 0 to 1, such as `{hang: 1, failWrite: 0.1}`. */
    set(changes) {
      for (const [name, chance] of Object.entries(changes)) chances.set(known(name), chance);
    },
    /** Strikes one time, after sparing the next `after` occasions. */
    once(name, after = 0) {
      countdowns.set(known(name), after);
    },
    /** Switches on about half of the faults, and switches off the rest. */
    mix() {
      for (const name of names) chances.set(name, mixer.chance(0.5) ? FAULTS[name] : 0);
    },
    clear() {
      chances.clear();
      countdowns.clear();
    },
    /** Asked by the phone's parts at each occasion. */
    strikes(name) {
      const left = countdowns.get(name);
      if (left >= 0) countdowns.set(name, left - 1);
      const struck = left === 0 || streams[name].chance(chances.get(name) ?? 0);
      if (struck) happened[name] = (happened[name] ?? 0) + 1;
      return struck;
    },
  };
};
