import isEqual from 'fast-deep-equal';

import { createHandover } from './handover.js';
import { createLedger } from './ledger.js';
import { createPreviewMarks } from './previewMarks.js';
import { tellOfStop } from './prompts.js';
import { createRecordingActions } from './recording.js';
import { createServiceActions } from './service.js';
import { createTask } from './task.js';
import { createTracker } from './tracker.js';
import { createTripTime } from './tripTime.js';
import { createUploader } from './uploader.js';
import { EMPTY_VIEW, viewOf } from './view.js';
import { untilDone } from '../promises.js';
import { createStore } from '../store.js';

const PULSE_MS = 5000;
// A killed app may have sent points that it could not store. Numbering goes on above all that it
// can have taken since its last write, at 20 m a point and any speed.
const [SPARE_SEQS, FASTEST_POINT_MS] = [100, 250];

/** The trip on the phone, with no React and no Expo. docs/phone-trip.md follows a fix through it. */
export const createTrips = (core) => {
  const { connection, readiness, services, session } = core;
  const store = createStore({ ...EMPTY_VIEW, previewMarks: {}, offer: null });
  const ledger = createLedger(services.storage);
  const timeOf = createTripTime(services.clock);
  const tracker = createTracker(core, ledger);
  const uploader = createUploader(core, ledger, timeOf);
  const previewMarks = createPreviewMarks(core);
  let [resumedId, tracked, cancelPulse] = [];

  const driverId = () => session.store.get().user?.id;
  const mine = () => ledger.ofDriver(driverId());
  const shown = () => mine().findLast(({ dismissed }) => !dismissed);

  const load = untilDone(async () => {
    await previewMarks.load();
    await ledger.load();
    const trip = ledger.running();
    if (!trip) return;
    const { readAt } = trip;
    trip.nextSeq += SPARE_SEQS + Math.ceil((timeOf(trip) - readAt) / FASTEST_POINT_MS);
    trip.outdated = true;
    resumedId = trip.id;
  });

  const begin = async (make) => {
    await tracker.begin(() => make(driverId()));
    uploader.flush();
  };

  const change = async (edit, trip = shown()) => {
    if (!trip) return;
    // A tap comes after every fix that has been delivered.
    task.takeInbox();
    edit(trip);
    await ledger.save(trip);
    await tracker.whenSteady();
    if (trip.calls.length > 0) uploader.flush();
  };

  const parts = { begin, change, ledger, load, previewMarks, shown, timeOf, tracker, uploader };
  const { store: offers, look, ...handover } = createHandover(core, parts);
  const task = createTask(core, parts);

  // Each field keeps its old value while that is equal, so a fix redraws only what it moved.
  const show = () => {
    const { offer } = offers.get();
    const view = {
      ...viewOf(mine(), {
        resumedId,
        readiness: readiness.store.get(),
        needsPin: session.store.get().needsPin,
        isReaching: connection.store.get().online && uploader.store.get().failures === 0,
        unsaved: ledger.store.get().failing,
      }),
      previewMarks: previewMarks.current(),
      offer: offer?.driverId === driverId() ? offer : null,
    };
    const isNew = ([field, value]) => !isEqual(value, store.get()[field]);
    store.set(Object.fromEntries(Object.entries(view).filter(isNew)));
  };
  const sources = [ledger, uploader, previewMarks, session, readiness, connection];
  for (const source of [...sources.map((part) => part.store), offers]) source.subscribe(show);

  // However a trip comes to its end, this is the one place that stops its tracking.
  ledger.store.subscribe(() => {
    const last = tracked;
    tracked = ledger.running();
    if (!last || last === tracked) return;
    tracker.align();
    tellOfStop(core, last);
    if (last.endedBy === 'refused') look();
  });

  const onFixes = (fixes, isDoubtful) => task.run(fixes, isDoubtful).finally(show);

  const pulse = (isDoubtful) => {
    cancelPulse?.();
    cancelPulse = services.clock.setTimeout(() => pulse(), PULSE_MS);
    return onFixes([], isDoubtful);
  };

  return {
    store,
    load,
    /** The location task. */
    onFixes,
    flush: uploader.flush,
    /** The time on the trip that is shown. */
    now: () => (shown() ? timeOf(shown()) : services.clock.now()),
    ...createServiceActions(core, parts),
    ...createRecordingActions(core, parts),
    ...handover,

    /** For when the app comes to the front, finds its connection again, or gets a new user. */
    async catchUp() {
      await pulse(true);
      await tracker.align();
      await uploader.flush();
      await look();
    },
    /** Fetches a trip that the server says has changed. */
    refetch(tripId) {
      const trip = mine().find(({ id, dismissed }) => id === tripId && !dismissed);
      if (!trip) return look();
      trip.outdated = true;
      return uploader.flush();
    },
    dismissResumed() {
      resumedId = null;
      show();
    },
    dismissProblem: (id) =>
      change(
        (trip) => (trip.problems = trip.problems.filter((problem) => problem.id !== id)),
        mine().find(({ problems }) => problems.some((problem) => problem.id === id))
      ),
  };
};
