import assert from 'node:assert/strict';
import { test } from 'node:test';

import { MINUTE, place, serve, shareSite } from './support/onTheRoad.js';

const signIn = shareSite();
const HOUR = 60 * MINUTE;
const EVERY_FIVE = [1, 6, 11, 16, 21, 26];

test('a point is taken every 5 s or 20 m, and none worse than 50 m', async () => {
  const { phone, start, seconds } = await signIn();
  phone.set({ noiseM: 0 });
  await start();
  await phone.advance(11_000);
  phone.drive([{ to: place(1000), speedMps: 11 }]);
  await phone.advance(6000);
  phone.set({ accuracyM: 51 });
  await phone.advance(20_000);
  assert.deepEqual(await seconds(), [1, 6, 11, 13, 15, 17]);
});

for (const [name, offsetMs] of [
  ['1,024 weeks back', -1024 * 168 * HOUR],
  ['a day ahead', 24 * HOUR],
]) {
  test(`fixes dated ${name} are moved onto the trip's time`, async () => {
    const { phone, start, seconds } = await signIn();
    phone.set({ fixOffsetMs: offsetMs });
    await start();
    await phone.advance(30_000);
    assert.deepEqual(await seconds(), EVERY_FIVE);
  });
}

test('a cached first fix and a lone misdated one are dropped, and block nothing', async () => {
  const { phone, start, seconds } = await signIn();
  phone.faults.once('cachedFirstFix');
  await start();
  await phone.advance(11_000);
  phone.set({ fixOffsetMs: HOUR });
  await phone.advance(1000);
  phone.set({ fixOffsetMs: 0 });
  await phone.advance(10_000);
  assert.deepEqual(await seconds(), [2, 7, 13, 18]);
});

for (const jumpMs of [-9 * HOUR, -2 * MINUTE, 9 * HOUR]) {
  for (const datesFixes of [true, false]) {
    test(`a jump of ${jumpMs / MINUTE} min in a clock that dates ${datesFixes ? 'the' : 'no'} fixes changes nothing`, async () => {
      const { phone, start, seconds, route, read } = await signIn();
      await start();
      await phone.advance(5 * MINUTE);
      phone.set({ clockOffsetMs: jumpMs, fixOffsetMs: datesFixes ? jumpMs : 0 });
      await phone.advance(30_000);
      assert.deepEqual(
        (await seconds()).slice(-6),
        EVERY_FIVE.map((second) => second + 300)
      );

      phone.drive(serve(route.stops[0]));
      await phone.advance(30_000);
      const [approach] = await read('/notifications');
      assert.notEqual(approach.state, 'expired');
      assert.equal((await read()).state, 'active');
    });
  }
}

test('fixes delivered late keep their time, a repeat adds nothing, and neither moves the bus', async () => {
  const { phone, handset, start, seconds, read } = await signIn();
  await start();
  const startedAt = phone.trueNow();
  phone.set({ accuracyM: 500 });
  await phone.advance(10 * MINUTE);
  const fixAt = (second) => ({
    ...place(second),
    accuracyM: 5,
    speedMps: 1,
    at: startedAt + second * 1000,
  });
  for (const batch of [
    [70, 60, 65],
    [10, 15],
    [60, 65, 70],
  ]) {
    await phone.during(handset.core.trips.onFixes(batch.map(fixAt)));
  }
  assert.deepEqual(await seconds(), [60, 65, 70, 10, 15]);
  assert.ok((await read()).position.lat >= place(60).lat);
});
