import express from 'express';
import assert from 'node:assert/strict';
import { test } from 'node:test';

import { MINUTE, place, serve, shareSite } from './support/onTheRoad.js';
import { openFront } from '../serve/front.js';

const signIn = shareSite();

/** An `apiUrl` behind a proxy that has its own say on uploads. */
const behind = (t, meddle) => async (site) => {
  const pages = express.Router().post('/trips/:id/points', meddle);
  const front = await openFront({ port: 0, pages, targetOf: () => site.url });
  t.after(front.close);
  return front.url;
};
const ours = (code) => ({ error: { code, message: code } });

test('only a well-formed answer, or our own 400, 404 or 409, takes a batch off the queue', async (t) => {
  const answers = [];
  const apiUrl = behind(t, (_request, response, next) =>
    answers.length ? response.status(answers[0][0]).send(answers[0][1]) : next()
  );
  const { phone, handset, start, seconds } = await signIn({ apiUrl });
  await start();
  const keeping = [
    ...[500, 401, 408, 429].map((status) => [status, ours('later')]),
    ...[200, 400, 404].map((status) => [status, '<title>Wi-Fi</title>']),
    [200, { ok: true }],
    [200, { highestSeq: 0, state: 'active', rejected: [] }],
  ];
  for (const [i, answer] of keeping.entries()) {
    answers[0] = answer;
    await phone.advance(MINUTE);
    assert.deepEqual([handset.view().queued, handset.view().link], [12 * (i + 1), 'offline']);
  }
  answers.pop();
  assert.equal((await seconds()).length, 12 * keeping.length);

  answers[0] = [409, ours('never')];
  await phone.advance(10_000);
  answers.pop();
  await phone.advance(MINUTE);
  assert.deepEqual(
    handset.view().problems.map(({ what }) => what),
    ['points']
  );
  assert.equal(handset.view().link, 'sending');
});

test('the cap drops the oldest points and no mark, and a 413 splits the backlog', async (t) => {
  const apiUrl = behind(t, (request, response, next) =>
    request.get('content-length') > 60_000
      ? request.resume().on('end', () => response.sendStatus(413))
      : next()
  );
  const { phone, handset, start, students, read } = await signIn({ apiUrl });
  phone.set({ airplane: true });
  await start();
  await handset.act(({ trips }) => trips.mark(students[0].id, 'absent'));
  phone.set({ screenOn: false });
  phone.drive([{ to: place(-200_000), speedMps: 25 }]);
  await phone.advance(5200_000);
  await handset.end();
  assert.deepEqual([handset.view().queued, handset.view().trip.state], [5000, 'ending']);

  handset.forceQuit();
  phone.set({ airplane: false });
  await handset.act(({ trips }) => trips.flush());
  const seqs = (await read('/points')).map(({ seq }) => seq);
  assert.deepEqual([seqs.length, seqs[0], seqs.at(-1)], [5000, 201, 5200]);
  const { state, progress } = await read();
  assert.deepEqual([state, progress.boardings[students[0].id].status], ['ended', 'absent']);
});

test('two trips made offline go up in order, as the phone showed them, and leave nothing behind', async () => {
  const { phone, handset, start, route, director } = await signIn();
  phone.set({ airplane: true });
  const shown = [];
  for (const legs of [serve(...route.stops), serve(route.stops[1])]) {
    phone.moveTo(place(0));
    await start();
    phone.drive(legs);
    await phone.driveToEnd();
    await handset.end();
    shown.push(handset.view());
    await handset.act(({ trips }) => trips.dismiss());
  }
  phone.set({ airplane: false });
  await phone.advance(1000);

  assert.deepEqual(
    shown.map(({ summary }) => summary.boarded),
    [2, 1]
  );
  for (const { trip, stops, boardings } of shown) {
    const stored = await director.get(`/trips/${trip.id}`);
    assert.deepEqual([stored.stops, stored.progress.boardings], [stops, boardings]);
  }
  const keys = await handset.core.services.storage.getAllKeys();
  assert.deepEqual(
    keys.filter((key) => key.includes('trips')),
    []
  );
});

test('a full phone goes on sending, and never uses a seq again after a kill', async () => {
  const { phone, handset, start, seconds } = await signIn();
  await start();
  phone.faults.set({ failWrite: 1 });
  for (let lives = 0; lives < 3; lives += 1) {
    await phone.advance(20 * MINUTE);
    assert.equal((await seconds()).length, 240 * (lives + 1));
    assert.ok(handset.view().unsaved);
    handset.forceQuit();
    await handset.act();
  }
});

test('storage that cannot be read is not "no trip", and its fixes wait', async () => {
  const { phone, handset, start, seconds } = await signIn();
  await start();
  await phone.advance(10_000);
  phone.faults.set({ failRead: 1 });
  handset.forceQuit();
  await phone.advance(40_000);
  assert.ok(phone.state().tracking);
  phone.faults.clear();
  await phone.advance(10_000);
  assert.ok((await seconds()).filter((second) => second > 20 && second <= 50).length >= 6);
});

test('a waiting queue is not sent as the next driver, and goes up when its own is back', async () => {
  const { phone, handset, start, site, director, driver, seconds } = await signIn();
  phone.set({ airplane: true });
  await start();
  await phone.advance(30_000);
  await assert.rejects(handset.core.session.signOut(), { code: 'trip_running' });
  await handset.end();
  for (const next of [await site.newDriver(director), driver]) {
    assert.deepEqual(await director.get('/trips'), []);
    await handset.act(({ session }) => session.signOut());
    phone.set({ airplane: false });
    await handset.signIn(next);
    await phone.advance(MINUTE);
  }
  assert.equal((await seconds()).length, 6);
});
