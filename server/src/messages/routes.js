import { uuid } from '@majung/rules/inputs';
import * as z from 'zod';

import { listAnnouncements, markShown } from './announcements.js';
import { getThread, listMessages, listThreads, markRead } from './threads.js';
import { pageQuery } from '../http/paging.js';

const page = pageQuery(z.coerce.number().int(), { usual: 200 });
const upTo = z.object({ seq: z.int().min(0).optional() });
const shown = z.object({ ids: z.array(uuid).max(100) });

export const messageRoutes = [
  { call: 'GET /threads', who: 'staff', query: page, handle: listThreads },
  { call: 'GET /threads/:id', who: 'staff', handle: getThread },
  { call: 'GET /threads/:id/messages', who: 'staff', query: page, handle: listMessages },
  { call: 'POST /threads/:id/read', who: 'staff', body: upTo, handle: markRead },
  { call: 'GET /announcements', who: 'staff', handle: listAnnouncements },
  { call: 'POST /announcements/shown', who: 'staff', body: shown, handle: markShown },
];
