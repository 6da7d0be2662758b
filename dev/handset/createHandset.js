import { createAutopilot } from './autopilot.js';
import { createCore } from '../../app/src/core.js';
import { createStore } from '../../app/src/store.js';
import { ROUTES } from '../demo/academy.js';
import { createLocalPush } from '../localPush.js';
import { createPhone } from '../phone/createPhone.js';

/** A stand-in phone with the app installed. `store.shown` is the core whose screen is up, if any. */
export const createHandset = ({ Map, ...options }) => {
  const phone = createPhone({ at: ROUTES.pickup.road[0], ...options });
  const store = createStore({ shown: null, launches: 0 });

  const startProcess = () => {
    const services = phone.boot();
    handset.core = createCore({ ...services, Map, push: createLocalPush(services) });
    services.location.defineTask(handset.core.trips.onFixes);
  };
  phone.onRelaunch(startProcess);

  const handset = {
    phone,
    store,
    core: null,
    /** A tap on the app's icon. The system may already have started the process for its task. */
    launch() {
      if (!phone.state().alive) startProcess();
      phone.open();
      if (store.get().shown === handset.core) return;
      store.set({ shown: handset.core, launches: store.get().launches + 1 });
    },
    forceQuit: () => phone.kill(),
  };
  handset.autopilot = createAutopilot(handset);
  phone.subscribe(({ alive }) => alive || store.set({ shown: null }));
  return handset;
};
