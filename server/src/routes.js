import { academyRoutes } from './academy/routes.js';
import { alertRoutes } from './alerts/routes.js';
import { authRoutes } from './auth/routes.js';
import { Refusal } from './http/errors.js';
import { messageRoutes } from './messages/routes.js';
import { noticeRoutes } from './notices/routes.js';
import { overviewRoutes } from './overview/routes.js';
import { parentRoutes } from './parents/routes.js';
import { recordingRoutes } from './recordings/routes.js';
import { tripRoutes } from './trips/routes.js';

const checkHealth = async ({ pool }) => {
  await pool.query('select').catch(() => {
    throw new Refusal(503, 'no_database', 'The database is not answering.');
  });
  return { ok: true };
};

/** Every HTTP route. Express tries them in order, so the trips' uploads stand first. */
export const routes = [
  ...tripRoutes,
  ...overviewRoutes,
  ...noticeRoutes,
  ...alertRoutes,
  ...messageRoutes,
  ...recordingRoutes,
  ...academyRoutes,
  ...authRoutes,
  ...parentRoutes,
  { call: 'GET /health', who: 'anyone', handle: checkHealth },
];
