/**
 * Makes transactions that number an academy's routes or share out its guardians take turns.
 * Trips and messages, which only refer to the academy, are not held up.
 */
export const lockAcademy = (client, academyId) =>
  client.query('select from academies where id = $1 for no key update', [academyId]);
