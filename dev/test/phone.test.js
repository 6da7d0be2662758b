import { distanceM } from '@majung/rules/geo';
import assert from 'node:assert/strict';
import { test } from 'node:test';

import { createPhone } from '../phone/createPhone.js';
import { ROLLOVER_MS } from '../phone/receiver.js';

const START = Date.UTC(2027, 2, 2);
const HOME = { lat: 37.5, lng: 127 };
const NOTICE = { title: 'Trip', body: 'Sharing' };

const launch = ({ seed = 1, faults = {}, ...settings } = {}) => {
  const phone = createPhone({ seed, startAt: START, at: HOME });
  phone.set({ foreground: 'granted', background: 'granted', ...settings });
  phone.faults.set(faults);
  const app = phone.boot();
  const runs = [];
  app.location.defineTask(async (fixes, error) => runs.push(error ?? fixes));
  return { phone, app, runs };
};

const track = async (options) => {
  const launched = launch(options);
  await launched.app.location.start(NOTICE);
  return launched;
};

const seconds = (fixes) => fixes.map(({ at }) => (at - START) / 1000);

test('fixes follow the bus, one a second, and only while tracking', async () => {
  const { phone, app, runs } = await track();
  const stop = { lat: 37.5009, lng: 127 };
  phone.drive([{ to: stop, speedMps: 10 }, { haltMs: 4500 }]);
  await phone.driveToEnd();
  assert.equal(runs.length, 15);
  assert.equal(runs[0][0].speedMps, 10);
  assert.ok(distanceM(runs.at(-1)[0], stop) < 2);
  assert.deepEqual(phone.state().serviceNotification, NOTICE);

  await app.location.stop();
  await phone.advance(5000);
  assert.equal(phone.record.length, 15);
  assert.equal(phone.state().serviceNotification, null);
});

test('with the screen off, fixes come in batches, timers freeze and a start throws', async () => {
  const { phone, app, runs } = await track();
  let fired = false;
  app.clock.setTimeout(() => (fired = true), 2000);
  phone.set({ screenOn: false });
  await phone.advance(12_000);
  assert.deepEqual(runs.map(seconds), [[1], [2, 3, 4, 5, 6], [7, 8, 9, 10, 11]]);
  assert.equal(fired, false);
  await assert.rejects(app.location.start(NOTICE), /background/);

  phone.set({ screenOn: true });
  await phone.advance(0);
  assert.equal(fired, true);
  assert.deepEqual(seconds(runs.at(-1)), [12]);
});

test('timers run with the screen off while the task waits for one', async () => {
  const { phone, app } = await track();
  app.location.defineTask(() => new Promise((resolve) => app.clock.setTimeout(resolve, 500)));
  phone.set({ screenOn: false });
  await phone.advance(1400);
  assert.equal(phone.record[0].fate, 'running');
  await phone.advance(100);
  assert.equal(phone.record[0].fate, 'handled');
});

test('uptime stands still in deep sleep', async () => {
  const { phone, app } = launch({ screenOn: false, faults: { deepSleep: 1 } });
  await phone.advance(60_000);
  assert.equal(app.clock.now(), START + 60_000);
  assert.ok(app.clock.uptime() < 2000);
});

test('a task started with location off, or gone silent, needs another start', async () => {
  const { phone, app, runs } = await track({ servicesOn: false });
  phone.set({ servicesOn: true });
  await phone.advance(3000);
  assert.deepEqual([runs.length, phone.state().serviceNotification], [0, NOTICE]);

  await app.location.start(NOTICE);
  phone.faults.once('silentTask', 2);
  await phone.advance(9000);
  assert.deepEqual([runs.length, phone.state().tracking], [2, true]);
});

test('a cached first fix is old, and a rolled-over one is 1,024 weeks back', async () => {
  const { phone, runs } = await track({ faults: { cachedFirstFix: 1, rollover: 1 } });
  await phone.advance(2000);
  assert.ok(phone.record[0].cached && phone.record[0].trueAt < START);
  assert.equal(runs[1][0].at, START + 2000 - ROLLOVER_MS);
});

test('approximate location is kilometres wide', async () => {
  const { phone, runs } = await track({ precise: false });
  await phone.advance(1000);
  assert.equal(runs[0][0].accuracyM, 2000);
});

test('clumped, reordered and overlapping runs deliver each fix once', async () => {
  const { phone, runs } = await track({ faults: { clump: 0.1, reorder: 0.2, overlap: 0.5 } });
  phone.set({ screenOn: false });
  await phone.advance(500_000);
  phone.faults.clear();
  phone.set({ screenOn: true });
  await phone.advance(100_000);

  const delivered = seconds(runs.flat());
  const inOrder = Array.from({ length: 600 }, (_, index) => index + 1);
  assert.notDeepEqual(delivered, inOrder);
  assert.deepEqual(
    delivered.toSorted((a, b) => a - b),
    inOrder
  );
  assert.ok(runs.some((fixes) => fixes.length > 10));
});

test('a seed repeats its faults, however time is cut up', async () => {
  const recordOf = async (seed, steps) => {
    const { phone } = await track({ seed });
    phone.faults.mix();
    await Promise.all(steps.map(phone.advance));
    return phone.record;
  };
  const whole = await recordOf(7, [300_000]);
  assert.deepEqual(await recordOf(7, [100_500, 250, 199_250]), whole);
  assert.notDeepEqual(await recordOf(8, [300_000]), whole);
});

test('an app that dies between two writes keeps the first, and is relaunched unseen', async () => {
  const { phone, app } = await track();
  let wentOn = false;
  app.location.defineTask(async () => {
    await app.storage.setItem('first', '1');
    await app.storage.setItem('second', '2').finally(() => (wentOn = true));
  });
  app.clock.setTimeout(() => (wentOn = true), 3000);
  let next;
  phone.onRelaunch(() => {
    next = phone.boot();
    next.location.defineTask(async () => {});
  });
  phone.faults.once('dieAtWrite', 1);
  await phone.advance(12_000);

  assert.equal(wentOn, false);
  assert.deepEqual(await next.storage.getAllKeys(), ['first']);
  assert.equal(next.lifecycle.isForeground(), false);
  const [cutShort, afterwards] = phone.record;
  const writes = phone.deaths.at(-1).writesBefore - cutShort.writesBefore;
  assert.deepEqual([cutShort.fate, writes, afterwards.fate], ['killed', 1, 'handled']);
});

test('a failed write changes nothing, and a failed read throws', async () => {
  const { phone, app } = launch();
  await app.secureStore.set('token', 'old');
  for (const fault of ['failSecureWrite', 'failSecureRead', 'failWrite', 'failRead']) {
    phone.faults.once(fault);
  }
  await assert.rejects(app.secureStore.set('token', 'new'));
  await assert.rejects(app.secureStore.get('token'));
  await assert.rejects(app.storage.setItem('key', 'value'));
  await assert.rejects(app.storage.getAllKeys());
  assert.equal(await app.secureStore.get('token'), 'old');
  assert.deepEqual(await app.storage.getAllKeys(), []);
});

test('revoking location ends the fixes with an error, or kills the app', async () => {
  const spared = await track();
  spared.phone.set({ foreground: 'denied' });
  await spared.phone.advance(3000);
  assert.deepEqual(spared.runs, [{ code: 1, message: 'Location access was denied.' }]);

  const { phone } = await track({ faults: { dieOnRevoke: 1 } });
  phone.set({ background: 'denied' });
  assert.equal(phone.state().alive, false);
});

test('the system prompts once for each permission', async () => {
  const phone = createPhone();
  phone.set({ answers: { background: 'denied' } });
  const { location } = phone.boot();
  assert.equal(await location.requestForeground(), 'granted');
  assert.equal(await location.requestBackground(), 'denied');
  assert.equal(await location.requestBackground(), 'denied');
  assert.deepEqual(phone.state().prompts, ['foreground', 'background']);
});
