// Every route and frame, tried by everyone who should not get through, and then by those who should.
import assert from 'node:assert/strict';
import { after, before, describe, test } from 'node:test';

import { FRAMES, GUARDED, OPEN } from './support/accessTable.js';
import { createBus } from './support/bus.js';
import { record } from './support/recording.js';
import { openSite } from './support/site.js';
import { connect, dial } from './support/socket.js';
import { createTokens } from '../src/auth/tokens.js';
import { frames } from '../src/live/frames.js';
import { routes } from '../src/routes.js';

let site, world, outsiders, strangers;

/** An academy with one of everything. */
const buildWorld = async () => {
  const made = await site.newRoute();
  const { director, driver, route, students } = made;
  const drive = () => record(site, made);
  const things = {
    ...{ director, driver, route, stop: route.stops[0], thread: { id: driver.id } },
    ...{ student: students[0], guardian: { id: students[0].guardianId } },
    ...{ drive: await drive(), unwantedDrive: await drive() },
    recording: await (await drive()).save(),
    unwantedRecording: await (await drive()).save(),
    undrivenRoute: (await site.newRoute({ director, driver, stops: [] })).route,
    leaver: await site.newDriver(director),
  };
  const trip = createBus(site, made);
  await trip.start();
  await trip.mark(0, 'not_boarded');
  const [alert] = await director.get('/alerts');
  const unshown = [alert.id];
  for (const writer of [driver, director]) {
    const line = await connect(site.url, writer);
    unshown.push((await line.write(driver.id, '출발해요')).message.id);
  }
  return { ...things, trip, alert, unshown };
};

before(async () => {
  // With the clock stopped, no job changes a row by itself.
  const now = Date.now();
  site = await openSite({ clock: { now: () => now } });
  world = await buildWorld();
  const rival = await site.newDirector();
  outsiders = {
    director: [rival],
    driver: [await site.newDriver(rival), await site.newDriver(world.director)],
  };

  const claims = site.services.tokens.read(world.director.token);
  const signedOut = await site.signIn(world.driver);
  await signedOut.post('/auth/logout');
  strangers = [
    site.stranger,
    site.as(createTokens('another secret', site.clock).issue(claims)),
    site.as(createTokens(site.env.APP_SECRET, { now: () => now - 3_600_000 }).issue(claims)),
    site.as(world.director.login.refreshToken),
    signedOut,
  ];
});
after(() => site.close());

/** Every row, but for the queues that delivery is working through. */
const everyRow = async () => {
  const { rows } = await site.pool.query(
    `select tablename, query_to_xml(format('select t::text from %I t order by 1', tablename),
       false, false, '')
     from pg_tables where schemaname = 'public' and tablename not in ('notices', 'texts') order by 1`
  );
  return rows;
};

const attempt = (caller, call) => {
  const [method, path] = call.split(' ');
  const { on, body } = GUARDED[call];
  return caller.try(method, path.replace(':id', world[on]?.id), body?.(world));
};
const mentions = ({ body }, thing) => JSON.stringify(body).includes(world[thing].id);

const sendFrame = async (caller, type, expected) => {
  const line = await connect(site.url, caller);
  const answer = await line.ask({ type, ...FRAMES[type].fields(world) }, FRAMES[type].answer);
  for (const [field, value] of Object.entries(expected)) assert.equal(answer[field], value);
};

test('the tables name every route and every frame', () => {
  const listed = (table) => Object.keys(table).sort();
  assert.deepEqual(listed({ ...GUARDED, ...OPEN }), routes.map(({ call }) => call).sort());
  assert.deepEqual(listed(FRAMES), frames.map(({ type }) => type).sort());
});

describe('strangers, the wrong role and outsiders get and change nothing', () => {
  for (const [call, { roles, on, shows, isOwn }] of Object.entries(GUARDED)) {
    test(call, async () => {
      const rows = await everyRow();
      for (const stranger of strangers) assert.equal((await attempt(stranger, call)).status, 401);
      for (const role of ['driver', 'director']) {
        if (!roles.includes(role)) assert.equal((await attempt(world[role], call)).status, 403);
      }
      for (const outsider of isOwn ? [] : roles.flatMap((role) => outsiders[role])) {
        const answer = await attempt(outsider, call);
        assert.equal(answer.status, on ? 404 : 200);
        if (shows) assert.ok(!mentions(answer, shows));
      }
      assert.deepEqual(await everyRow(), rows);
    });
  }

  for (const [call, { status, body }] of Object.entries(OPEN)) {
    test(call, async () => {
      const [method, path] = call.replace(':token', 'A'.repeat(22)).split(' ');
      assert.equal((await site.stranger.try(method, path, body)).status, status);
    });
  }

  for (const [type, { fields, outsider: expected }] of Object.entries(FRAMES)) {
    test(`the frame ${type}`, async () => {
      const rows = await everyRow();
      for (const { token } of strangers) {
        const line = await dial(site.url);
        if (token) line.send({ type: 'auth', token });
        line.send({ type, ...fields(world) });
        assert.deepEqual([await line.closed, line.frames], [4401, []]);
      }
      for (const each of Object.values(outsiders).flat()) await sendFrame(each, type, expected);
      assert.deepEqual(await everyRow(), rows);
    });
  }
});

test("the same requests work for their owners, and no outsider's socket hears of them", async () => {
  const listening = Object.values(outsiders).flat();
  const lines = await Promise.all(listening.map((outsider) => connect(site.url, outsider)));

  for (const [type, { owner }] of Object.entries(FRAMES)) {
    for (const caller of [world.driver, world.director]) await sendFrame(caller, type, owner);
  }
  const office = await connect(site.url, world.director);
  for (const [call, { roles, shows }] of Object.entries(GUARDED)) {
    for (const role of roles) {
      const answer = await attempt(world[role], call);
      assert.equal(answer.status, 200, `${call} as ${role}: ${JSON.stringify(answer.body)}`);
      if (shows) assert.ok(mentions(answer, shows), call);
    }
  }

  // Events are relayed in order, and the director's sign-out was the last.
  await office.closed;
  for (const line of lines) {
    await line.ask({ type: 'ping' }, 'pong');
    assert.deepEqual(line.frames, [{ type: 'ready' }, { type: 'pong' }]);
  }
});
