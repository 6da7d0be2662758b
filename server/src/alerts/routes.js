import { listOpenAlerts, resolveAlert } from './open.js';

export const alertRoutes = [
  { call: 'GET /alerts', who: 'director', handle: listOpenAlerts },
  { call: 'POST /alerts/:id/resolve', who: 'director', handle: resolveAlert },
];
