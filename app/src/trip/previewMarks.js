import { dayIn } from '@majung/rules/day';

import { ignore, untilDone } from '../promises.js';
import { openShelf } from '../shelf.js';
import { createStore } from '../store.js';

/** Marks made on Trip Preview. They hold for one driver, route and day, until Start takes them. */
export const createPreviewMarks = ({ services, session }) => {
  const shelf = openShelf(services.storage, 'phone');
  const store = createStore({ owner: null, byRoute: {} });

  const owner = () => {
    const { user } = session.store.get();
    return user && `${user.id} ${dayIn(user.timezone, services.clock.now())}`;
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
    clear: (routeId) => put(routeId, {}),
    /** The status `expected` takes a mark back. */
    mark(routeId, studentId, status) {
      const { [studentId]: old, ...others } = current()[routeId] ?? {};
      return put(routeId, status === 'expected' ? others : { ...others, [studentId]: status });
    },
  };
};
