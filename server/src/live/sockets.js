import { WebSocketServer } from 'ws';

import { createAudience } from './audience.js';
import { broadcast } from './broadcasts.js';
import { CLOSE, openConnection } from './connection.js';
import { schedule } from '../schedule.js';

// Room for 1,000 characters however they are written: decomposed, or escaped in the JSON.
const MOST_FRAME_BYTES = 32 * 1024;
const CLOSE_WITHIN_MS = 2000;

/** Serves `/ws` on the HTTP server. Returns its stop, which finishes the frames under way. */
export const serveSockets = (services, http) => {
  const { pool, clock, relay } = services;
  const connections = new Set();
  const audience = createAudience();
  const server = new WebSocketServer({
    server: http,
    path: '/ws',
    maxPayload: MOST_FRAME_BYTES,
    closeTimeout: CLOSE_WITHIN_MS,
    clientTracking: false,
  });

  server.on('connection', async (socket) => {
    const connection = openConnection(services, socket, audience);
    connections.add(connection);
    await connection.finished;
    connections.delete(connection);
  });

  const closeRevoked = async (suspects) => {
    if (!suspects.length) return;
    const { rows } = await pool.query('select id from sessions where id = any($1)', [
      suspects.map(({ user }) => user.sessionId),
    ]);
    const standing = new Set(rows.map(({ id }) => id));
    for (const { user, close } of suspects)
      if (!standing.has(user.sessionId)) close(CLOSE.signedOut);
  };
  const checkSessions = () => closeRevoked(audience.everyone());
  const checkPulses = async () => connections.forEach(({ checkPulse }) => checkPulse(clock.now()));

  broadcast(services, audience);
  relay.subscribe('revoked', ({ userId }) =>
    closeRevoked(audience.everyone().filter(({ user }) => user.id === userId))
  );
  const stopChecks = schedule(services, [
    { name: 'socket heartbeats', everyMs: 500, run: checkPulses },
    // For a revocation whose event never came.
    { name: 'socket sessions', everyMs: 4000, run: checkSessions },
  ]);

  return async () => {
    server.close();
    for (const connection of connections) connection.close(CLOSE.restarting);
    await Promise.all([stopChecks(), ...[...connections].map(({ finished }) => finished)]);
  };
};
