/** For `.catch` on work that is tried again later, or that nothing depends on. */
export const ignore = () => {};

/** Wraps `task` so that a call made while it is under way joins that run. */
export const shared = (task) => {
  let run = null;
  return () => (run ??= task().finally(() => (run = null)));
};

/** Wraps `task` so that it runs again on each call until it has succeeded once. */
export const untilDone = (task) => {
  let isDone = false;
  return shared(async () => {
    if (!isDone) await task();
    isDone = true;
  });
};
