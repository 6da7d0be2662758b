// `npm run replay -- FILE`: feeds a recorded drive to the app's location task, and prints the texts
// that reach an SMS gateway. It fails unless someone boards. The file is JSON, with `stops` as
// `[{name, lat, lng}]` and `points` as `[[seconds, lat, lng, accuracyM, speedMps]]`.
import express from 'express';
import { once } from 'node:events';
import { readFileSync } from 'node:fs';

import { createBareHandset } from './handset/withoutScreens.js';
import { createSmsGateway } from '../server/src/channels/smsGateway.js';
import { openSite, until } from '../server/test/support/site.js';

// For a tracker that recorded none.
const USUAL_ACCURACY_M = 10;

const { stops, points, pathPolyline } = JSON.parse(readFileSync(process.argv[2], 'utf8'));

const gateway = express()
  .use(express.json(), ({ body }, response) => {
    console.log(body.text.split('\n')[0]);
    response.end();
  })
  .listen(0, '127.0.0.1');
await once(gateway, 'listening');
const url = `http://127.0.0.1:${gateway.address().port}`;
const site = await openSite({ sms: createSmsGateway({ url, secret: 'replay' }) });

try {
  const { director, driver, route } = await site.newRoute({ stops, pathPolyline });
  const handset = createBareHandset({ apiUrl: site.url });
  const { phone } = handset;
  await handset.signIn(driver);
  await handset.start(route.id);
  // The stand-in's own receiver is silenced, so the file's fixes are the only ones.
  phone.faults.set({ silentTask: 1 });
  phone.set({ screenOn: false });

  const startedAt = phone.trueNow();
  for (const [seconds, lat, lng, accuracyM, speedMps] of points) {
    const at = startedAt + Math.round(seconds * 1000);
    await phone.advance(at - phone.trueNow());
    const fix = { lat, lng, accuracyM: accuracyM ?? USUAL_ACCURACY_M, speedMps, at };
    await phone.during(handset.core.trips.onFixes([fix]));
  }
  await handset.end();
  await phone.advance(0);

  const notices = await until('every notice is out', async () => {
    const all = await director.get(`/trips/${handset.view().trip.id}/notifications`);
    return all.every(({ state }) => state !== 'pending') && all;
  });
  const boarded = notices.filter(({ kind, state }) => kind === 'boarded' && state === 'sent');
  console.log(`${boarded.length} boarding texts for ${stops.length} stops.`);
  process.exitCode = boarded.length > 0 ? 0 : 1;
} finally {
  await site.close();
  gateway.close();
}
