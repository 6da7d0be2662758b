import { createSignal } from './signal.js';

const forever = () => new Promise(() => {});

/**
 * One life of the app's process. JavaScript cannot be stopped from outside, so a dead app is one
 * whose calls never return and whose listeners are never called.
 */
export const createLife = ({ hasScreen }) => {
  const ended = createSignal();
  const life = {
    alive: true,
    hasScreen,
    /** The location task, once the app has defined it. */
    task: null,
    onEnd: ended.on,
    end() {
      life.alive = false;
      ended.emit();
    },
    /** Makes each method an asynchronous call to the phone, answered only while the app lives. */
    calls: (methods) =>
      Object.fromEntries(
        Object.entries(methods).map(([name, method]) => [
          name,
          async (...values) => {
            if (!life.alive) await forever();
            try {
              return await method(...values);
            } finally {
              if (!life.alive) await forever();
            }
          },
        ])
      ),
    /** Calls `open` if the app lives. What it returns undoes it, at the latest when the app dies. */
    hold(open) {
      if (!life.alive) return () => {};
      const close = open();
      const forget = ended.on(close);
      return () => {
        forget();
        close();
      };
    },
  };
  return life;
};
