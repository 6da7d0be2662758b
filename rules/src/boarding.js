import { UNDO_WINDOW_MS } from './limits.js';

export const EXPECTED = { status: 'expected', source: 'auto', markedBy: null, at: null };

/** What serving a stop does to its students: `boarded` on a pickup, `alighted` on a drop-off. */
export const servedStatus = (direction) => (direction === 'dropoff' ? 'alighted' : 'boarded');

/** Whether a status says that the student got on or off at their stop. */
export const isServed = (status) => status === 'boarded' || status === 'alighted';

/** Whether a status says that the student is not riding. */
export const isMissing = (status) => status === 'absent' || status === 'not_boarded';

/** A student's record where nobody has marked them. `servedAt` is null until the stop is served. */
export const automaticBoarding = (direction, servedAt) =>
  servedAt === null ? EXPECTED : { ...EXPECTED, status: servedStatus(direction), at: servedAt };

/** Whether the driver can still take back their own mark. */
export const canUndo = (boarding, now) =>
  boarding.markedBy === 'driver' && now - boarding.at <= UNDO_WINDOW_MS;

/** Whether the driver can mark this student. Otherwise only the director can correct the record. */
export const canMark = (boarding, now) => boarding.markedBy === null || canUndo(boarding, now);

/** Why a mark may not replace `boarding`, or null if it may. */
export const refusalOf = (direction, boarding, { status, at, by }) => {
  if (!['expected', 'absent', 'not_boarded', servedStatus(direction)].includes(status)) {
    return 'wrong_direction';
  }
  const isAllowed = by === 'director' || status === boarding.status || canMark(boarding, at);
  return isAllowed ? null : 'late_undo';
};
