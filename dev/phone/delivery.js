import { createRandom } from './random.js';

const DEFER_MS = 4500;
// Android releases a job after this long. Its JavaScript goes on, with timers frozen again.
const JOB_MS = 15_000;

/** Hands fixes to the app's location task, and writes the fate of each in its record entry. */
export const createDelivery = (device) => {
  const { faults, time } = device;
  const random = createRandom(device.seed, 'delivery');
  const runs = new Set();
  let [waiting, overtaken] = [[], []];
  let [lastAt, heldUntil, count] = [-Infinity, 0, 0];

  const run = async (entries, error) => {
    const { life, writes } = device;
    const job = { run: ++count, deliveredAt: time.now(), writesBefore: writes };
    const note = (facts) => entries.forEach((entry) => Object.assign(entry, facts));
    const finish = (fate) => runs.delete(job) && note({ fate });
    runs.add(job);
    note({ ...job, fate: 'running' });
    const forget = life.onEnd(() => finish('killed'));
    const fixes = entries.map(({ fix }) => ({ ...fix }));
    try {
      await life.task(fixes, error);
      finish('handled');
    } catch (failure) {
      device.taskErrors.push(failure);
      finish('threw');
    }
    forget();
  };

  const canRun = () => device.life?.alive && device.life.task;

  const isDue = () =>
    time.now() >= heldUntil && (device.inFront() || time.now() - lastAt >= DEFER_MS);

  return {
    /** Takes new fixes: at once with the app in front, and otherwise in batches. */
    offer(entries) {
      waiting.push(...entries);
      if (!waiting.length || !canRun() || !isDue()) return;
      const wasHeld = heldUntil > lastAt && heldUntil > 0;
      if (!wasHeld && faults.strikes('clump')) {
        heldUntil = time.now() + random.between(10_000, 90_000);
        return;
      }
      lastAt = time.now();
      if (!overtaken.length && faults.strikes('reorder')) {
        overtaken = waiting.splice(0).reverse();
        return;
      }
      // A run can kill the app, which empties both lists.
      if (waiting.length > 1 && faults.strikes('overlap')) {
        run(waiting.splice(0, random.between(1, waiting.length - 1)));
      }
      if (waiting.length) run(waiting.splice(0));
      if (overtaken.length) time.after(1, () => overtaken.length && run(overtaken.splice(0)));
    },
    /** Runs the task with an error and no fixes, as iOS does. */
    fail(error) {
      if (canRun()) run([], error);
    },
    /** Forgets what has not reached the task: the system keeps it in memory only. */
    drop() {
      for (const entry of [...waiting, ...overtaken]) entry.fate = 'dropped';
      [waiting, overtaken, heldUntil] = [[], [], 0];
    },
    isRunning: () => [...runs].some(({ deliveredAt }) => time.now() - deliveredAt < JOB_MS),
  };
};
