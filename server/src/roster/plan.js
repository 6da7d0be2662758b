import { conflictOf, identifyChildren, storedStop } from './children.js';
import { rideFinder } from './stops.js';

const newGuardianships = ({ id, phones, stored }) =>
  phones
    .filter((phone) => !stored[0]?.phones.includes(phone))
    .map((phone) => ({ studentId: id, phone }));

const changedRides = (child) =>
  [...new Set(child.entries.map(({ ride }) => ride))].flatMap((ride) => {
    const from = storedStop(child, ride.routeId);
    return from === ride.stopId ? [] : { ...ride, studentId: child.id, name: child.name, from };
  });

/** What a roster's entries would change in an academy, and every `{row, problem}` in their way. */
export const planImport = (entries, { routes, students }) => {
  const findRide = rideFinder(routes);
  const placed = entries.map((entry) => (entry.problem ? entry : { ...entry, ...findRide(entry) }));
  const sound = placed.filter(({ problem }) => !problem);
  const byName = identifyChildren(students, sound);
  const conflicts = byName.flatMap((namesakes) =>
    namesakes.flatMap((child) =>
      child.entries.map((entry) => ({ ...entry, problem: conflictOf(entry, child, namesakes) }))
    )
  );
  const children = byName.flat();
  return {
    rowCount: entries.length,
    problems: [...placed, ...conflicts]
      .filter(({ problem }) => problem)
      .sort((a, b) => a.row - b.row),
    unread: [...new Set(sound.flatMap(({ unread }) => unread.map(({ heading }) => heading)))],
    namesakes: byName.filter(({ length }) => length > 1),
    students: children.filter(({ stored }) => !stored[0]).map(({ id, name }) => ({ id, name })),
    guardianships: children.flatMap(newGuardianships),
    rides: children.flatMap(changedRides),
  };
};
