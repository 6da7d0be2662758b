import { distanceM } from '@majung/rules/geo';
import { readTrack } from '@majung/rules/progress';

import { approachItem, boardingItem, holdOf, noticeCtes } from './queue.js';
import { reconcile } from './reconcile.js';

const ABOUT = 'trip_key = $1 and student_id = $2 and guardian_id = any($3)';

// The lock keeps the courier off the open notices. Whoever locks several takes them in key order.
const lockHistory = async (client, about) => {
  await client.query(
    `select from notices where ${ABOUT} and (state = 'pending' or claimed_until is not null)
     order by key for update`,
    about
  );
  const { rows } = await client.query(
    `select key, guardian_id as "guardianId", kind, status, state, attempts, refusals
     from notices where ${ABOUT} order by key`,
    about
  );
  return rows;
};

const setState = async (client, notices, state) => {
  if (notices.length === 0) return;
  const keys = notices.map(({ key }) => key);
  await client.query('update notices set state = $2 where key = any($1)', [keys, state]);
};

const isApproach = ({ kind }) => kind === 'approaching';

const addNotice = (client, tripKey, item) =>
  client.query(
    `with items (trip_key, item) as (values ($1::int, $2::jsonb)), ${noticeCtes('items')} select`,
    [tripKey, item]
  );

/** A mark stops an unsent approach. Its undo owes one, while the bus is still on its way. */
const reviseApproaches = async (client, { tripKey, change, track, ...context }, approaches) => {
  const inState = (state) => approaches.filter((notice) => notice.state === state);
  if (change.status !== 'expected') return setState(client, inState('pending'), 'cancelled');

  const { stopId, studentId } = change;
  const { stops, position } = readTrack(context.plan, track);
  const index = stops.findIndex(({ id }) => id === stopId);
  if (stops[index].status !== 'approaching') return;
  if (approaches.length > 0) return setState(client, inState('cancelled'), 'pending');
  const event = {
    stopId,
    at: position.at,
    distanceM: distanceM(position, context.plan.stops[index]),
  };
  await addNotice(client, tripKey, approachItem(context, event, studentId));
};

/**
 * Brings what a student's guardians are told in line with a `change` that a mark caused. Call it in
 * the mark's transaction, and publish `outbox` after the commit.
 */
export const reviseNotices = async (client, context) => {
  const { tripKey, change } = context;
  const { rows: guardians } = await client.query(
    'select guardian_id as id from guardianships where student_id = $1',
    [change.studentId]
  );
  const guardianIds = guardians.map(({ id }) => id);
  const notices = await lockHistory(client, [tripKey, change.studentId, guardianIds]);
  await reviseApproaches(client, context, notices.filter(isApproach));

  for (const guardianId of guardianIds) {
    const history = notices.filter((n) => n.guardianId === guardianId && !isApproach(n));
    const { cancel, resume, add } = reconcile(history, change.status);
    await setState(client, cancel, 'cancelled');
    await setState(client, resume, 'pending');
    if (!add) continue;
    const item = boardingItem(context, change, add);
    await addNotice(client, tripKey, { ...item, guardian_id: guardianId });
  }
};

/**
 * A notice was corrected while in flight, and then refused. Its correction may have nothing left to
 * correct: it is cancelled then, or becomes the plain notice that the mark would have caused.
 */
export const reviseAfterRefusal = async (client, key) => {
  const { rows } = await client.query({
    text: 'select trip_key, student_id, array[guardian_id] from notices where key = $1',
    values: [key],
    rowMode: 'array',
  });
  const notices = await lockHistory(client, rows[0]);
  const history = notices.filter((notice) => !isApproach(notice));
  const newest = history.findLast(({ state }) => state === 'pending');
  if (!newest) return;
  const { cancel, resume, add } = reconcile(history, newest.status);
  await setState(client, cancel, 'cancelled');
  await setState(client, resume, 'pending');
  if (!add) return;
  await client.query(
    `update notices
     set state = 'pending', kind = $2, due_at = due_at + $3, fresh_until = fresh_until + $3
     where key = $1`,
    [newest.key, add, `${holdOf(add)} milliseconds`]
  );
};
