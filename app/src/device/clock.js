/** The phone's time. On Android, timers freeze in the background except while the task runs. */
export const clock = {
  now: () => Date.now(),
  /** Never goes back, but stands still while the phone sleeps: at least this much time has passed. */
  uptime: () => Math.round(performance.now()),
  setTimeout(fire, ms) {
    const timer = setTimeout(fire, ms);
    return () => clearTimeout(timer);
  },
};
