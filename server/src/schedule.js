import { setTimeout as sleep } from 'node:timers/promises';

/** Runs each `{name, everyMs, run}` now and then again after each pause. Returns its stop. */
export const schedule = (services, jobs) => {
  const stopping = new AbortController();
  const repeat = async ({ name, everyMs, run }) => {
    while (!stopping.signal.aborted) {
      await run(services).catch((err) => services.log.error({ err, job: name }, 'a job failed'));
      await sleep(everyMs, null, { signal: stopping.signal }).catch(() => {});
    }
  };
  const loops = jobs.map(repeat);
  return async () => {
    stopping.abort();
    await Promise.all(loops);
  };
};
