const HOUR_MS = 60 * 60 * 1000;
// These rows hold whatever numbers strangers typed, so they do not stay.
const FAILURES_KEPT_MS = 24 * HOUR_MS;

const clearOldSignIns = async ({ pool, clock }) => {
  await pool.query('delete from sessions where expires_at <= $1', [new Date(clock.now())]);
  await pool.query('delete from sign_in_failures where last_at <= $1', [
    new Date(clock.now() - FAILURES_KEPT_MS),
  ]);
};

export const authJobs = [{ name: 'clear old sign-ins', everyMs: HOUR_MS, run: clearOldSignIns }];
