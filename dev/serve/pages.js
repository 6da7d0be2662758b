import express from 'express';
import { fileURLToPath } from 'node:url';

import { LOGINS } from '../demo/academy.js';

const folder = (path) => express.static(fileURLToPath(new URL(path, import.meta.url)));

/** The dev page, with the test logins and the texts that it shows. */
export const createPages = (inbox) =>
  express
    .Router()
    .get('/', folder('../page'))
    .get('/devpage/logins', (_request, response) => response.json(LOGINS))
    .get('/devpage/texts', (_request, response) => response.json(inbox.latest()))
    .use('/devpage', folder('../page'), folder('../../app/assets'));
