import { useRecoilValue } from 'recoil';

import { mirror } from './mirror.js';

const routes = mirror('routes', (core) => core.routes.store);

/** The driver's routes of today: `{status, routes, stale}`. */
export const useTodaysRoutes = () => useRecoilValue(routes);
