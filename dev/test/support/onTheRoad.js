import { after, before } from 'node:test';

import { openSite, place } from '../../../server/test/support/site.js';
import { createBareHandset } from '../../handset/withoutScreens.js';

export { place };
export const MINUTE = 60_000;

/** The legs that drive to each of these stops and halt there. */
export const serve = (...stops) => stops.flatMap((to) => [{ to }, { haltMs: 25_000 }]);

/** One server for a test file. Gives a function that signs a driver in on a new route and phone. */
export const shareSite = () => {
  let site;
  before(async () => (site = await openSite()));
  after(() => site.close());

  return async ({ apiUrl, ...routeOptions } = {}) => {
    const world = await site.newRoute({ stops: [place(600), place(1200)], ...routeOptions });
    const handset = createBareHandset({
      apiUrl: (await apiUrl?.(site)) ?? site.url,
      seed: world.route.id,
      at: place(0),
    });
    await handset.signIn(world.driver);
    const read = async (part = '') => {
      const [{ id }] = await world.director.get('/trips');
      return world.director.get(`/trips/${id}${part}`);
    };
    return {
      ...{ ...world, site, handset, read },
      phone: handset.phone,
      start: () => handset.start(world.route.id),
      /** The seconds from Start of each point that the server holds, in seq order. */
      async seconds() {
        await handset.act(({ trips }) => trips.flush());
        const startedAt = Date.parse((await read()).startedAt);
        return (await read('/points')).map(({ recordedAt }) =>
          Math.round((Date.parse(recordedAt) - startedAt) / 1000)
        );
      },
    };
  };
};
