// A browser stretches nested time-outs to 4 ms, and to a second in a hidden tab. Messages it doesn't.
const nextTurn = () =>
  new Promise((resolve) => {
    if (globalThis.setImmediate) {
      setImmediate(resolve);
      return;
    }
    const { port1, port2 } = new MessageChannel();
    port1.onmessage = () => resolve(port1.close());
    port2.postMessage(null);
  });

/**
 * Simulated true time. It stands still while a real request is under way, so a slow computer
 * changes no outcome, and it never waits for the app, which may be dead or waiting for time itself.
 */
export const createTime = (startAt) => {
  let now = startAt;
  let [dozedMs, wakesAt] = [0, startAt];
  let turn = Promise.resolve();
  const timers = new Set();
  const realWork = new Set();

  const settle = async () => {
    await nextTurn();
    while (realWork.size) {
      await Promise.allSettled([...realWork]);
      await nextTurn();
    }
  };

  const firstDueBy = (end) => {
    let first;
    for (const timer of timers) {
      if (timer.due <= end && timer.due < (first?.due ?? Infinity) && timer.mayFire())
        first = timer;
    }
    return first;
  };

  const pass = async (ms) => {
    const end = now + Math.round(ms);
    await settle();
    for (let timer = firstDueBy(end); timer; timer = firstDueBy(end)) {
      timers.delete(timer);
      now = Math.max(now, timer.due);
      timer.fire();
      await settle();
    }
    now = end;
  };

  return {
    now: () => now,
    /** The time that the processor has been awake, which is all that a phone's uptime counts. */
    awakeMs: () => Math.max(now, wakesAt) - startAt - dozedMs,
    doze(ms) {
      dozedMs += ms;
      wakesAt = now + ms;
    },
    /** Calls `fire` in `ms`, or as soon after as `mayFire` allows. Returns its cancel. */
    after(ms, fire, mayFire = () => true) {
      const timer = { due: now + Math.max(1, Math.round(ms)), fire, mayFire };
      timers.add(timer);
      return () => {
        timers.delete(timer);
      };
    },
    /** Holds time until `promise`, which runs in real time, has settled. */
    holdFor(promise) {
      realWork.add(promise);
      return promise.finally(() => realWork.delete(promise));
    },
    /** Lets `ms` pass, after any earlier call has had its share. */
    advance(ms) {
      const passed = turn.then(() => pass(ms));
      turn = passed.catch(() => {});
      return passed;
    },
  };
};
