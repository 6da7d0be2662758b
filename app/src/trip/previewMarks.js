import { isMissing } from '@majung/rules/boarding';
import { dayIn } from '@majung/rules/day';

import { ignore, untilDone } from '../promises.js';
import { openShelf } from '../shelf.js';
import { createStore } from '../store.js';

/** Marks made on Trip Preview. They hold for one driver, route and day. */
export const createPreviewMarks = ({ services, session }) => {
  const shelf = openShelf(services.storage, 'phone');
  const store = createStore({ owner: null, byRoute: {} });

  const owner = (at = services.clock.now()) => {
    const { user } = session.store.get();
    return user && `${user.id} ${dayIn(user.timezone, at)}`;
  };
  /** Today's marks: by route, each student's status. */
  const current = () => (store.get().owner === owner() ? store.get().byRoute : {});

  const put = (routeId, marks) => {
    store.set({ owner: owner(), byRoute: { ...current(), [routeId]: marks } });
    return shelf.write('previewMarks', store.get()).catch(ignore);
  };

  return {
    store,
    current,
    load: untilDone(async () => store.set((await shelf.read('previewMarks')) ?? {})),
    /**
     * If the route is started again today, whoever the driver marked off this trip is still not
     * aboard. They count as absent then, so that no parent is told twice.
     */
    async carryOver({ kind, routeId, startedAt, endedBy, progress }) {
      if (kind !== 'service' || owner(startedAt) !== owner()) return;
      const marks = Object.entries(progress.boardings)
        .filter(([, { status, markedBy }]) => markedBy === 'driver' && isMissing(status))
        .map(([id, { status }]) => [id, endedBy === 'refused' ? status : 'absent']);
      await put(routeId, Object.fromEntries(marks));
    },
    /** The status `expected` takes a mark back. */
    mark(routeId, studentId, status) {
      const { [studentId]: old, ...others } = current()[routeId] ?? {};
      return put(routeId, status === 'expected' ? others : { ...others, [studentId]: status });
    },
  };
};
