/**
 * Turns `run(items)`, which answers for each item in order, into a function of one item. Items that
 * come while a run is under way wait for it and then go together. So an idle server adds no delay,
 * and a busy one makes fewer, larger statements.
 */
export const grouped = (run, { most }) => {
  const waiting = [];
  let isRunning = false;

  const drain = async () => {
    while (waiting.length > 0) {
      const group = waiting.splice(0, most);
      try {
        const results = await run(group.map(({ item }) => item));
        group.forEach(({ resolve }, i) => resolve(results[i]));
      } catch (error) {
        for (const { reject } of group) reject(error);
      }
    }
    isRunning = false;
  };

  return (item) =>
    new Promise((resolve, reject) => {
      waiting.push({ item, resolve, reject });
      // The other requests that this turn of the event loop has read join the first run.
      if (!isRunning) setImmediate(drain);
      isRunning = true;
    });
};
