import { dayIn, weekdayOf } from '@majung/rules/day';

import { onUserChange } from './session.js';
import { Refusal } from '../api/failure.js';
import { ignore } from '../promises.js';
import { openShelf } from '../shelf.js';
import { createStore } from '../store.js';

const EMPTY = { status: 'loading', routes: [], stale: false };

// An absence holds only for the day on which it was fetched.
const withoutAbsences = (route) => ({
  ...route,
  students: route.students.map((student) => ({ ...student, absent: false })),
});

const routesOn = (today, { day, routes }) =>
  routes
    .filter(({ weekdays }) => weekdays.includes(weekdayOf(today)))
    .map((route) => (day === today ? route : withoutAbsences(route)))
    .sort((a, b) => a.plannedStart.localeCompare(b.plannedStart));

/**
 * The driver's routes for the academy's today. The whole week is cached, so that the first run of a
 * new day can start in a car park with no signal. `stale` says that the last refresh failed.
 */
export const createRoutes = ({ services, session, api }) => {
  const shelf = openShelf(services.storage, 'routes');
  const store = createStore(EMPTY);
  let week = null;
  let turns = 0;

  const refresh = async () => {
    const { user } = session.store.get();
    if (user?.role !== 'driver') return;
    const turn = ++turns;
    const today = () => dayIn(user.timezone, services.clock.now());
    const isSameUser = () => session.store.get().user?.id === user.id;
    const show = (stale) =>
      store.set(
        week ? { status: 'ready', routes: routesOn(today(), week), stale } : { status: 'failed' }
      );

    if (!week) {
      const cached = await shelf.read(user.id).catch(ignore);
      if (!isSameUser()) return;
      week ??= cached;
      if (week) show(false);
    }
    try {
      const { data } = await api.get('/routes', { userId: user.id });
      if (!Array.isArray(data)) throw new Refusal('offline');
      if (!isSameUser()) return;
      week = { day: today(), routes: data };
      show(false);
      await shelf.write(user.id, week).catch(ignore);
    } catch {
      if (isSameUser() && turn === turns) show(true);
    }
  };

  onUserChange(session, () => {
    week = null;
    store.set(EMPTY);
  });

  return { store, refresh };
};
