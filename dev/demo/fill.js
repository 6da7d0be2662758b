import { encodePath } from '@majung/rules/path';

import { ACADEMY, LOGINS, ROUTES, STUDENTS } from './academy.js';
import { legsByStop } from './legs.js';

/**
 * Fills a server with the made-up academy, through its API. Returns a caller for each test login,
 * the `students`, and the `routes` by key, each with its `road` and its `legs` for every stop.
 */
export const fillWithAcademy = async ({ newDirector, newDriver }) => {
  const { director: head, ...drivers } = LOGINS;
  const director = await newDirector({
    ...ACADEMY,
    directorName: head.displayName,
    directorPhone: head.phone,
  });
  const demo = { director, routes: {}, students: [] };
  for (const [key, login] of Object.entries(drivers)) demo[key] = await newDriver(director, login);

  for (const [key, { driver, road, ...details }] of Object.entries(ROUTES)) {
    const route = await director.post('/routes', {
      ...details,
      driverId: demo[driver].id,
      pathPolyline: details.stops.length ? encodePath(road) : undefined,
    });
    demo.routes[key] = { ...route, road, legs: legsByStop(road, route.stops) };
  }

  const stops = Object.values(demo.routes).flatMap((route) => route.stops);
  for (const { stopName, ...student } of STUDENTS) {
    const stopIds = stops.filter(({ name }) => name === stopName).map(({ id }) => id);
    demo.students.push(await director.post('/students', { ...student, stopIds }));
  }
  return demo;
};
