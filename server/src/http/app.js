import express from 'express';
import helmet from 'helmet';

import { answerFailures, notFound, parseInput, tooLarge } from './errors.js';
import { guard } from '../auth/guard.js';

const UUID = /^[\da-f]{8}(-[\da-f]{4}){3}-[\da-f]{12}$/i;
const readJson = express.json({ limit: '256kb' });

/** No route's reader takes more. */
export const MOST_BODY_BYTES = 3 * 1024 * 1024;

// A reader that refuses a body still waits for the last of it.
const refuseHugeBody = ({ headers }, _response, next) =>
  next(headers['content-length'] > MOST_BODY_BYTES ? tooLarge(MOST_BODY_BYTES) : null);

const browserHeaders = helmet();

// A browser cannot open what needs a token, and a bus uploads every 10 s on its driver's data plan.
// So these answers go without the rest of helmet's headers.
const plainHeaders = (_request, response, next) => {
  response.setHeader('Cache-Control', 'no-store').setHeader('X-Content-Type-Options', 'nosniff');
  next();
};

const readId = (request, _response, next, id) => {
  request.params.id = id.toLowerCase();
  next(UUID.test(id) ? null : notFound('id'));
};

const answer = (services, route) => async (request, response) => {
  const input = {
    user: request.user,
    params: request.params,
    query: route.query && parseInput(route.query, request.query, 'query'),
    body: route.body && parseInput(route.body, request.body ?? {}, 'body'),
  };
  const result = await route.handle(services, input, response);
  if (!response.headersSent) response.json(result ?? {});
};

/**
 * The Express app for a table of routes. A route is `{call, who, handle}`, and may add zod schemas
 * (`query`, `body`), a body `reader` of its own, and `before(services)`, a middleware that runs
 * once the body is read. What `handle(services, input, response)` returns is sent as JSON.
 */
export const createApp = (services, routes) => {
  const app = express();
  app.set('etag', false);
  app.disable('x-powered-by');
  app.set('trust proxy', ['loopback', 'linklocal', 'uniquelocal']);
  app.param('id', readId);
  for (const route of routes) {
    const [method, path] = route.call.split(' ');
    app[method.toLowerCase()](
      path,
      plainHeaders,
      route.who === 'anyone' ? browserHeaders : [],
      // Before the reader, so that a stranger's body is never parsed.
      guard(services, route),
      refuseHugeBody,
      route.reader ?? readJson,
      route.before?.(services) ?? [],
      answer(services, route)
    );
  }
  app.use((_request, _response, next) => next(notFound('address')));
  app.use(answerFailures(services.log));
  return app;
};
