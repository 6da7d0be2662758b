import { applyMark } from '@majung/rules/progress';
import { randomUUID } from 'node:crypto';

import { changeTrip } from './change.js';
import { phoneTime } from './clocks.js';
import { ownTrip } from './read.js';
import { boardingJson } from './view.js';
import { badInput, conflict, notFound } from '../http/errors.js';
import { reviseNotices } from '../notices/corrections.js';

const REFUSALS = {
  unknown_student: () => notFound('student on this trip'),
  wrong_direction: () => badInput('status', 'does not fit the direction of this route'),
  late_undo: () => conflict('late_undo', 'Only the director can change this mark now.'),
};

/** The step that a mark makes a locked trip take, or nothing if it changes nothing. */
const takeMark = async (client, trip, user, mark, now) => {
  const { plan, key: tripKey } = trip;
  const { progress, changes, refusal } = applyMark(plan, trip.progress, { ...mark, by: user.role });
  if (refusal === 'unknown_student') throw REFUSALS.unknown_student();
  const { rowCount } = await client.query(
    `insert into marks (trip_key, id, student_id, status, user_id, at)
     values ($1, $2, $3, $4, $5, from_epoch_ms($6)) on conflict do nothing`,
    [tripKey, mark.id, mark.studentId, mark.status, user.id, mark.at]
  );
  // A repeat is harmless whatever has happened since, even where it would now be refused.
  if (rowCount === 0) return null;
  if (refusal) throw REFUSALS[refusal]();
  if (changes.length === 0) return null;

  const fromElsewhere = user.role === 'director';
  const sentAt = (fromElsewhere ? null : mark.sentAt) ?? phoneTime(trip, now);
  // A director's mark is made online, and its time is not on the clock of the trip's phone.
  const ageOf = (at) => (fromElsewhere && at === mark.at ? 0 : Math.max(0, sentAt - at));
  const context = { tripKey, plan, track: progress.track, now, ageOf };
  for (const change of changes) await reviseNotices(client, { ...context, change });
  if (fromElsewhere) {
    await client.query('update trips set marks_version = marks_version + 1 where key = $1', [
      tripKey,
    ]);
  }
  return { before: trip, after: { ...trip, progress }, outcome: { now, changes }, fromElsewhere };
};

/** Takes a driver's or director's mark, also after the trip is over, and answers with the record. */
export const markStudent = async (services, { user, params, body }) => {
  let found;
  const step = await changeTrip(services, params.id, (trip, client) => {
    found = ownTrip(user, trip);
    return takeMark(client, trip, user, body, services.clock.now());
  });
  return boardingJson(step?.after ?? found, body.studentId);
};

/**
 * "Absent today" says nothing of what happened at a stop. So it changes only a student who is still
 * expected, and withdrawing it never boards a child whose stop the bus has already served.
 */
const absenceApplies = ({ plan, progress }, mark) => {
  const { status, markedBy } = progress.boardings[mark.studentId];
  if (mark.status === 'absent') return status === 'expected';
  const [change] = applyMark(plan, progress, { ...mark, by: 'director' }).changes;
  return status === 'absent' && markedBy === 'director' && change.status === 'expected';
};

/** Carries a director's "absent today", or its withdrawal, to the student's running trips. */
export const setAbsentOnRunningTrips = async (services, user, studentId, absent) => {
  const { rows } = await services.pool.query(
    `select t.id from trips t join boardings b on b.trip_key = t.key
     where t.state = 'active' and t.academy_id = $1 and b.student_id = $2`,
    [user.academyId, studentId]
  );
  for (const { id } of rows) {
    await changeTrip(services, id, (trip, client) => {
      const at = services.clock.now();
      const mark = { id: randomUUID(), studentId, status: absent ? 'absent' : 'expected', at };
      return absenceApplies(trip, mark) ? takeMark(client, trip, user, mark, at) : null;
    });
  }
};
