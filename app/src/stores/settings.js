import { ignore, untilDone } from '../promises.js';
import { openShelf } from '../shelf.js';
import { createStore } from '../store.js';

/** The phone's own settings, which outlast a sign-out. */
export const createSettings = ({ storage, system }) => {
  const shelf = openShelf(storage, 'phone');
  const store = createStore({ language: system.language(), speech: true });
  // Only what the user chose is stored, so that the rest goes on following the system.
  let chosen = {};

  const choose = (settings) => {
    chosen = settings;
    store.set(chosen);
  };
  const load = untilDone(async () => choose({ ...(await shelf.read('settings')), ...chosen }));

  return {
    store,
    load,
    update(changes) {
      choose({ ...chosen, ...changes });
      return load()
        .then(() => shelf.write('settings', chosen))
        .catch(ignore);
    },
  };
};
