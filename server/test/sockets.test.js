import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { once } from 'node:events';
import { after, before, test } from 'node:test';

import { openSite, until } from './support/site.js';
import { connect, dial } from './support/socket.js';

let site, director;
before(async () => {
  site = await openSite();
  director = await site.newDirector();
});
after(() => site.close());

test('a socket whose first frame is not a good token is closed', async () => {
  const firstFrames = [
    { type: 'ping' },
    { type: 'auth' },
    { type: 'auth', token: { length: 9 } },
    { type: 'auth', token: director.login.refreshToken },
    { type: 'message.send', token: director.token },
    null,
  ];
  for (const frame of firstFrames) {
    const line = await dial(site.url);
    line.send(frame);
    line.send({ type: 'auth', token: director.token });
    assert.deepEqual([await line.closed, line.frames], [4401, []]);
  }
});

test('a socket that does not sign in is closed at the deadline', async () => {
  const line = await dial(site.url);
  site.clock.advance(6000);
  assert.equal(await line.closed, 4408);
});

test('frames sent straight after the token are answered in their order', async () => {
  const driver = await site.newDriver(director);
  const line = await dial(site.url);
  const texts = Array.from({ length: 30 }, (_, i) => `${i}번`);
  line.send({ type: 'auth', token: driver.token });
  for (const text of texts) {
    line.send({ type: 'message.send', threadId: driver.id, text, clientId: randomUUID() });
  }
  await line.next('message.new', ({ message }) => message.seq === texts.length);
  assert.deepEqual(
    line.all('message.new').map(({ message }) => message.text),
    texts
  );
});

test('garbage gets an error, and the socket goes on', async () => {
  const line = await connect(site.url, director);
  const garbage = ['', '{', 'null', '7', '[]', '{"type":"constructor"}', Buffer.from([0xff, 0])];
  for (const data of garbage) line.socket.send(data);
  await line.ask({ type: 'ping' }, 'pong');
  assert.deepEqual(
    line.all('error').map(({ error }) => error.code),
    garbage.map(() => 'bad_input')
  );
});

test('a frame over 32 KB closes the socket', async () => {
  const line = await connect(site.url, director);
  line.send({ type: 'ping', padding: 'x'.repeat(33_000) });
  assert.equal(await line.closed, 1009);
});

test('a flood is answered up to the limit, and closes that socket alone', async () => {
  const [line, other] = [await connect(site.url, director), await connect(site.url, director)];
  site.clock.advance(10_000);
  for (let i = 0; i < 1000; i += 1) line.send({ type: 'ping' });
  assert.deepEqual([await line.closed, line.all('pong').length], [4429, 120]);
  await other.ask({ type: 'ping' }, 'pong');
});

test('a quiet socket is pinged, and dropped only if it does not answer', async () => {
  const alive = await connect(site.url, director);
  const dead = await connect(site.url, director, { autoPong: false });
  const pinged = Promise.all([alive, dead].map(({ socket }) => once(socket, 'ping')));
  site.clock.advance(21_000);
  await pinged;
  await alive.ask({ type: 'ping' }, 'pong');
  site.clock.advance(21_000);
  assert.equal(await dead.closed, 1006);
  await alive.ask({ type: 'ping' }, 'pong');
});

test("signing out closes that phone's socket, and not the user's other phone", async () => {
  const first = await site.newDriver(director);
  const second = await site.signIn(first);
  const [gone, kept] = [await connect(site.url, first), await connect(site.url, second)];
  await first.post('/auth/logout', { refreshToken: first.login.refreshToken });
  assert.equal(await gone.closed, 4401);
  assert.equal((await kept.write(first.id, '출발해요')).state, 'sent');
});

test('a revocation that was never relayed still closes the socket, and stores nothing', async () => {
  const driver = await site.newDriver(director);
  const [idle, writing] = [await connect(site.url, driver), await connect(site.url, driver)];
  await site.pool.query('delete from sessions where user_id = $1', [driver.id]);
  writing.send({ type: 'message.send', threadId: driver.id, text: '늦어요', clientId: 'a' });
  assert.deepEqual([await writing.closed, await idle.closed], [4401, 4401]);
  assert.deepEqual(await director.get(`/threads/${driver.id}/messages`), []);
});

test('after the relay lost its connection, phones are told to catch up', async () => {
  const driver = await site.newDriver(director);
  const [phone, office] = [await connect(site.url, driver), await connect(site.url, director)];
  await site.pool.query(`notify majung, 'not JSON'`);
  await site.pool.query(
    `select pg_terminate_backend(pid) from pg_stat_activity
     where datname = current_database() and query = 'listen majung'`
  );
  await until('a second ready', () => office.all('ready').length === 2);
  await phone.write(driver.id, '다시 연결');
  assert.equal((await office.next('message.new')).message.text, '다시 연결');
});
