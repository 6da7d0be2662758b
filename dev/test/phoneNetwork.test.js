import { create } from 'axios';
import assert from 'node:assert/strict';
import { once } from 'node:events';
import { createServer } from 'node:http';
import { after, beforeEach, test } from 'node:test';
import { WebSocket, WebSocketServer } from 'ws';

import { createPhone } from '../phone/createPhone.js';

let reached, phone, app, api;
const server = createServer((_request, response) => response.end(`${++reached}`));
const sockets = new WebSocketServer({ server });
await once(server.listen(0, '127.0.0.1'), 'listening');
const address = `127.0.0.1:${server.address().port}`;

beforeEach(() => {
  reached = 0;
  phone = createPhone({ seed: 1, startAt: 0, WebSocket });
  app = phone.boot();
  api = create({ baseURL: `http://${address}`, adapter: app.network.adapter, timeout: 8000 });
});
after(() => server.close());

test('time waits for a real request', async () => {
  let answeredAt;
  app.clock.setTimeout(() => api.get('/').then(() => (answeredAt = app.clock.now())), 1500);
  await phone.advance(60_000);
  assert.equal(answeredAt, 1500);
});

test('a lost answer reached the server, and a lost request did not', async () => {
  phone.faults.once('loseRequest');
  await assert.rejects(api.get('/'), { code: 'ERR_NETWORK' });
  assert.equal(reached, 0);
  phone.faults.once('loseAnswer');
  await assert.rejects(api.get('/'), { code: 'ERR_NETWORK' });
  assert.equal(reached, 1);
});

test('a Wi-Fi login page answers 200, and a proxy 502', async () => {
  phone.faults.once('loginPage');
  assert.match((await api.get('/')).data, /Wi-Fi/);
  phone.faults.once('badGateway');
  await assert.rejects(api.get('/'), { status: 502 });
  assert.equal(reached, 0);
});

test('a hung request ends at its time-out, even with timers frozen', async () => {
  phone.set({ screenOn: false });
  phone.faults.once('hang');
  await assert.rejects(phone.during(api.get('/')), { code: 'ECONNABORTED' });
  assert.equal(phone.trueNow(), 8000);
});

test('waiting on an app that has died ends at once', async () => {
  phone.faults.once('dieAtWrite');
  assert.equal(await phone.during(app.storage.setItem('a', 'b').then(() => 'saved')), undefined);
  assert.equal(phone.trueNow(), 0);
});

for (const [cause, act, closes] of [
  ['airplane mode', () => phone.set({ airplane: true }), 1],
  ['suspension', () => phone.set({ screenOn: false }), 1],
  ['a kill, unheard', () => phone.kill(), 0],
]) {
  test(`a socket drops at ${cause}`, async () => {
    const socket = app.network.openSocket(`ws://${address}`);
    let heard = 0;
    socket.onclose = () => heard++;
    await new Promise((resolve) => socket.addEventListener('open', resolve));
    const closed = once([...sockets.clients][0], 'close');
    act();
    await closed;
    assert.equal(heard, closes);
  });
}
