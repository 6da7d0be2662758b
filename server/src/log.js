import pino from 'pino';

/** JSON lines on standard output. */
export const createLog = (level, destination) =>
  pino(
    {
      level,
      // A PostgreSQL error's other fields quote the failing row, which may hold a position.
      serializers: { err: ({ code, stack }) => ({ code, stack }) },
    },
    destination
  );
