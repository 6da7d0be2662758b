import express from 'express';
import * as z from 'zod';

import { showPage } from './page.js';
import { takeReply } from './reply.js';

// A browser is answered with a page, so a bad field is explained there instead of refused as JSON.
const field = z.string().catch('');

export const parentRoutes = [
  { call: 'GET /p/:token', who: 'anyone', query: z.object({ sent: field }), handle: showPage },
  {
    call: 'POST /p/:token',
    who: 'anyone',
    reader: express.urlencoded({ limit: '32kb' }),
    body: z.object({ studentId: field, formId: field, text: field }),
    handle: takeReply,
  },
];
