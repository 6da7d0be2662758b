import { STUDENT_MAX_GUARDIANS } from '@majung/rules/academyInputs';
import { formatPhone } from '@majung/rules/phone';
import { randomUUID } from 'node:crypto';

import { keyOf } from './cells.js';

/** Joins the mentions of one name that share a guardian, directly or through another mention. */
const joinByGuardian = (mentions) =>
  mentions.reduce((groups, mention) => {
    const isKin = ({ phones }) => mention.phones.some((phone) => phones.includes(phone));
    const kin = [...groups.filter(isKin), mention];
    const joined = {
      name: kin[0].name,
      phones: [...new Set(kin.flatMap(({ phones }) => phones))],
      stored: kin.flatMap(({ stored }) => stored),
      entries: kin.flatMap(({ entries }) => entries),
    };
    return [...groups.filter((group) => !kin.includes(group)), joined];
  }, []);

/**
 * Works out who is who among the `stored` students and the roster's `entries`: one name with a
 * guardian in common is one child. Returns the children of each name that the roster holds, each
 * `{id, name, phones, stored, entries}`.
 */
export const identifyChildren = (stored, entries) => {
  const byName = new Map(entries.map(({ student }) => [keyOf(student), []]));
  for (const student of stored) {
    byName.get(keyOf(student.name))?.push({ ...student, stored: [student], entries: [] });
  }
  for (const entry of entries) {
    const { student: name, phones } = entry;
    byName.get(keyOf(name)).push({ name, phones, stored: [], entries: [entry] });
  }
  return [...byName.values()].map((mentions) =>
    joinByGuardian(mentions).map((child) => ({ ...child, id: child.stored[0]?.id ?? randomUUID() }))
  );
};

/** Tells a child from their namesakes: "row 4, 010-1234-5678" or "already stored, …". */
export const whichChild = ({ entries: [first], phones }) =>
  `${first ? `row ${first.row}` : 'already stored'}, ` +
  (phones.map(formatPhone).join(' and ') || 'no number');

/** The stop at which a child is already stored on a route, if any. */
export const storedStop = ({ stored }, routeId) => stored[0]?.stopIds[routeId];

/** Why an entry of `child` cannot be taken, among all the `namesakes`, if it cannot. */
export const conflictOf = ({ ride }, child, namesakes) => {
  const { name, phones, stored } = child;
  const entryOf = ({ entries }) => entries.find((each) => each.ride.routeId === ride.routeId);
  if (stored.length > 1) {
    return `these numbers fit ${stored.length} stored students named ${name}. Rename or remove one in the app.`;
  }
  if (phones.length > STUDENT_MAX_GUARDIANS) {
    return `${name} would have more than ${STUDENT_MAX_GUARDIANS} guardians.`;
  }
  const first = entryOf(child);
  if (first.ride.stopId !== ride.stopId) {
    return `${name} has another stop on "${ride.route}" in row ${first.row}. Keep one.`;
  }
  if (storedStop(child, ride.routeId)) return null;
  const rival = namesakes.find(
    (other) => other !== child && (entryOf(other) || storedStop(other, ride.routeId))
  );
  return (
    rival &&
    `"${ride.route}" has a ${name} with other guardians (${whichChild(rival)}). ` +
      'If they are one child, put all the numbers in one cell, or correct them in the app. ' +
      `If they are two, write names that the driver can tell apart, like ${name}A and ${name}B.`
  );
};
