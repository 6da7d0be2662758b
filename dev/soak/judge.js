import { judgePoints } from './judgePoints.js';

const hasTwins = (keys) => new Set(keys).size < keys.length;

/** What went wrong in a played trip, as the server and the stand-in's record tell it. */
export const judge = async (site, played) => {
  const { director, phone, marks, students, tripId } = played;
  const [trip, stored, notices] = await Promise.all(
    ['', '/points', '/notifications'].map((part) => director.get(`/trips/${tripId}${part}`))
  );
  const { faults, ...counts } = judgePoints(played, trip, stored);
  const statusOf = (id) => trip.boardings.find(({ studentId }) => studentId === id).status;
  const texts = site.texts.filter(({ to }) => students.some((student) => student.phone === to));
  const told = notices.filter(({ state }) => state !== 'cancelled');
  // A clock that jumps while the app is dead looks like hours gone by, which end a trip.
  const mayEndItself = trip.endedBy === 'phone' && phone.faults.happened.clockJump;

  const checks = {
    'the driver’s End Trip did not arrive': trip.endedBy !== 'driver' && !mayEndItself,
    'tracking goes on': phone.state().tracking,
    'the task threw': phone.taskErrors.length > 0,
    'a mark was lost': [...marks].some(([id, status]) => statusOf(id) !== status),
    'a notice was doubled': hasTwins(told.map(({ studentId, kind }) => studentId + kind)),
    'a text was doubled': hasTwins(texts.map(({ to, text }) => to + text)),
  };
  faults.push(...Object.keys(checks).filter((what) => checks[what]));
  return { faults, points: stored.length, marks: marks.size, ...counts };
};
