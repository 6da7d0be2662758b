import { deadlineOf } from './forgotten.js';
import { remind, speakNextStop } from './prompts.js';
import { endHere, isRunning, takeFixes } from './record.js';
import { hasFreshFix } from './view.js';
import { ignore } from '../promises.js';
import { mayTrack } from '../stores/readiness.js';

const CHECK_EVERY_MS = 30_000;

/**
 * The way of a fix: into the trip, onto the disk, and then up. It runs from the location task, since
 * timers freeze with the screen off, and from a timer too, since fixes can stop.
 */
export const createTask = (core, { load, ledger, timeOf, tracker, uploader }) => {
  // Fixes wait here while storage cannot be read.
  const inbox = [];
  let checkedAt = -Infinity;

  /** Says whether there is anything new to store. */
  const follow = (trip, fixes) => {
    const tookSome = takeFixes(trip, fixes, timeOf(trip));
    const now = timeOf(trip);
    const { user } = core.session.store.get();
    if (now < deadlineOf(trip) && (user?.id ?? trip.driverId) === trip.driverId) {
      return [tookSome, speakNextStop(core, trip), remind(core, trip, now)].includes(true);
    }
    endHere(trip, { endedBy: 'phone', endedAt: Math.min(now, deadlineOf(trip)) });
    return true;
  };

  const checkUp = async (trip) => {
    checkedAt = trip.readAt;
    const granted = mayTrack(await core.readiness.checkAccess());
    if (!isRunning(trip)) return;
    if (!hasFreshFix(trip)) {
      // With no points going up, nothing else would bring word of an end from elsewhere.
      trip.outdated = true;
      await tracker.align();
    }
    if (trip.permissionLost === !granted) return;
    trip.permissionLost = !granted;
    trip.calls.push({ what: 'permission', body: { granted } });
    await ledger.save(trip);
  };

  const takeInbox = () => {
    const trip = ledger.running();
    const delivered = inbox.splice(0);
    if (!trip && delivered.length > 0) tracker.align();
    return trip && follow(trip, delivered) ? ledger.save(trip) : ledger.settle();
  };

  /** `isDoubtful` is the task's error, or any other reason to look at the permissions now. */
  const run = async (fixes, isDoubtful) => {
    inbox.push(...fixes);
    const [loaded] = await Promise.allSettled([load(), core.settings.load(), core.session.load()]);
    if (loaded.status === 'rejected') return;
    await tracker.whenSteady();

    await takeInbox();
    const trip = ledger.running();
    if (trip && (isDoubtful || Math.abs(trip.readAt - checkedAt) >= CHECK_EVERY_MS)) {
      await checkUp(trip).catch(ignore);
    }
    await uploader.flushIfDue();
    // If the trip has just ended, the system may put the app to sleep as soon as this returns.
    await tracker.whenSteady();
  };

  return { run, takeInbox };
};
