// The real server on a scratch database, outside Jest, whose globals are React Native's.
import { openSite } from '../../../server/test/support/site.js';

const site = await openSite();
const director = await site.newDirector();

const ANSWERS = {
  async newRoute() {
    const { driver, route } = await site.newRoute({ director });
    return { route, login: { phone: driver.phone, pin: driver.pin } };
  },
  get: director.get,
};

process.on('message', async ([name, value]) => process.send(await ANSWERS[name](value)));
process.on('disconnect', site.close);
process.send(site.url);
