import { once } from 'node:events';
import { createServer } from 'node:http';

import { authJobs } from './auth/jobs.js';
import { createTokens } from './auth/tokens.js';
import { migrate } from './db/migrate.js';
import { createApp } from './http/app.js';
import { classesFor } from './http/classes.js';
import { stopHttp } from './http/stop.js';
import { openRelay } from './live/relay.js';
import { serveSockets } from './live/sockets.js';
import { messageJobs } from './messages/jobs.js';
import { startDelivery } from './notices/delivery.js';
import { routes } from './routes.js';
import { schedule } from './schedule.js';
import { tripJobs } from './trips/jobs.js';
import { createUploads } from './trips/uploads.js';

// Longer than proxies keep an idle connection, so that they never reuse one as it closes.
const KEEP_ALIVE_MS = 130_000;

/** The work that every process repeats. Each job is safe to run in several at once. */
export const jobs = [...tripJobs, ...messageJobs, ...authJobs];

/**
 * Migrates the database, then serves HTTP and sockets and starts the workers. The entry hands in
 * `{config, pool, clock, log}`, and `sms` and `mail` where it has them.
 */
export const startServer = async (handedIn) => {
  const { config, pool, clock } = handedIn;
  await migrate(pool);
  const services = {
    ...handedIn,
    tokens: createTokens(config.appSecret, clock),
    relay: await openRelay(handedIn),
  };
  services.uploads = createUploads(services);

  const app = createApp(services, routes);
  const http = createServer({ ...classesFor(app), keepAliveTimeout: KEEP_ALIVE_MS }, app);
  await once(http.listen(config.port, config.host), 'listening').catch(({ message }) => {
    throw new Error(`The address in HOST and PORT could not be opened: ${message}.`);
  });
  const stopSockets = serveSockets(services, http);
  const stopDelivery = startDelivery(services);
  const stopJobs = schedule(services, jobs);

  return {
    port: http.address().port,
    services,
    /** Finishes the requests and deliveries under way. The pool stays the entry's to close. */
    async close() {
      await Promise.all([stopHttp(http), stopSockets(), stopJobs()]);
      await stopDelivery();
      await services.relay.close();
    },
  };
};
