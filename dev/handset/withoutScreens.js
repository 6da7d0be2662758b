import { createHandset } from './createHandset.js';

const GRANTED = { foreground: 'granted', background: 'granted', notifications: 'granted' };

/** A socket that never connects. A real one answers in real time, which no seed can repeat. */
class NoSocket {
  addEventListener() {}
  close() {}
}

/** The app's core on a stand-in phone in Node, with every permission granted. */
export const createBareHandset = (options) => {
  const handset = createHandset({ WebSocket: NoSocket, ...options });
  const { phone } = handset;
  phone.set(GRANTED);

  /** Opens the app and does `action(core)`, as a user would: again, if the app dies before it is done. */
  const act = async (action = async () => {}) => {
    for (;;) {
      handset.launch();
      const { core } = handset;
      const run = async () => {
        await core.launch();
        return { result: await action(core) };
      };
      const done = await phone.during(run());
      if (done) return done.result;
    }
  };

  return Object.assign(handset, {
    act,
    /** What the screens would show of the trip. */
    view: () => handset.core.trips.store.get(),
    signIn: ({ phone: number, pin }) =>
      act(async ({ session, routes }) => {
        await session.signIn({ phone: number, pin });
        await routes.refresh();
      }),
    /** Starts today's route with this id, unless an earlier tap already has. */
    start: (routeId) =>
      act(async ({ routes, trips }) => {
        if (trips.store.get().trip?.state === 'active') return;
        while (routes.store.get().status !== 'ready') await routes.refresh();
        await trips.start(routes.store.get().routes.find(({ id }) => id === routeId));
      }),
    end: () => act(({ trips }) => trips.end({ seatsChecked: true })),
  });
};
