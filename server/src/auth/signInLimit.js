import { rateLimit } from 'express-rate-limit';

import { Refusal } from '../http/errors.js';

/**
 * Keeps one address from spending the server's time on hashing; the lock is what guards a PIN. A
 * whole academy may share an address, so only refused sign-ins count.
 */
export const limitSignIns = () =>
  rateLimit({
    windowMs: 60_000,
    limit: 1000,
    skipSuccessfulRequests: true,
    handler: (_request, _response, next) =>
      next(new Refusal(429, 'too_many', 'Too many refused sign-ins. Try again in a minute.')),
  });
