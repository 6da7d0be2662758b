import { listTripNotices } from './read.js';

export const noticeRoutes = [
  { call: 'GET /trips/:id/notifications', who: 'director', handle: listTripNotices },
];
