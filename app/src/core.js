import { createClient, withSession } from './api/client.js';
import { Refusal } from './api/failure.js';
import { translate } from './i18n/index.js';
import { createMessaging } from './messaging/index.js';
import { ignore, untilDone } from './promises.js';
import { onChange } from './store.js';
import { createConnection } from './stores/connection.js';
import { createProfileSync } from './stores/profile.js';
import { createReadiness } from './stores/readiness.js';
import { createRoutes } from './stores/routes.js';
import { createSession } from './stores/session.js';
import { createSettings } from './stores/settings.js';
import { createTrips } from './trip/index.js';

const RELOAD_MS = 500;

/** Makes sure that a trip's last items get their chance, then ends the session on both sides. */
const signOut = async ({ api, session, trips }) => {
  if (trips.store.get().trip?.state === 'active') throw new Refusal('trip_running');
  await trips.flush();
  await api.post('/auth/logout').catch(ignore);
  await session.forget();
};

/** The start-up work of an app with a screen. The location task alone needs none of it. */
const launch = async (core) => {
  const { services, connection, messaging, readiness, routes, session, settings, trips } = core;
  const syncProfile = createProfileSync(core);

  // The session comes last, since it is what lets the first screen in.
  const load = () =>
    Promise.all([settings.load(), trips.load()])
      .then(session.load)
      .catch(() => new Promise((wake) => services.clock.setTimeout(wake, RELOAD_MS)).then(load));

  const catchUp = () =>
    Promise.all([readiness.refresh().then(syncProfile), routes.refresh(), trips.catchUp()]);

  await load();
  messaging.launch();
  messaging.onFrame('changed', ({ what }) => what === 'routes' && routes.refresh());
  messaging.onFrame('ready', () => routes.store.get().stale && catchUp());
  messaging.onFrame('trip.updated', ({ tripId }) => trips.refetch(tripId));
  services.lifecycle.onChange((isForeground) => isForeground && catchUp());
  onChange(connection.store, 'online', (online) => online && catchUp());
  onChange(session.store, 'user', catchUp);
  onChange(settings.store, 'language', syncProfile);
  onChange(readiness.store, 'agreedAt', syncProfile);
  catchUp();
};

/** Everything that the app does apart from drawing, on the services that its entry hands in. */
export const createCore = (services) => {
  const connection = createConnection(services);
  const settings = createSettings(services);
  const session = createSession(services, createClient(services, connection));
  const core = {
    services,
    connection,
    settings,
    session: { ...session, signOut: () => signOut(core) },
    api: withSession(createClient(services, connection), session),
    t: (key, values) => translate(settings.store.get().language, key, values),
    launch: untilDone(() => launch(core)),
  };
  core.routes = createRoutes(core);
  core.readiness = createReadiness(core);
  core.trips = createTrips(core);
  core.messaging = createMessaging(core);
  return core;
};
