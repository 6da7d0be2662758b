// The production entry against the real server. No screen is mounted, and no timer ever fires.
import { permission } from './support/nativeModules.js';
import { createPhone, nativeFix } from './support/phone.js';
import { openServer } from './support/server.js';

const METRES_PER_DEGREE = 111195;
const SPEED_MPS = 11;

let server;
beforeAll(async () => {
  server = await openServer();
  process.env.EXPO_PUBLIC_API_URL = server.url;
});
afterAll(() => server.close());
beforeEach(() => jest.useFakeTimers({ doNotFake: ['nextTick', 'queueMicrotask'] }));
afterEach(() => jest.useRealTimers());

/** Loads index.js, and returns the core that it would hand to the screens. */
const loadEntry = () => {
  const registerRootComponent = jest.fn();
  jest.doMock('expo', () => ({ ...jest.requireActual('expo'), registerRootComponent }));
  require('../index.js');
  const [[Root]] = registerRootComponent.mock.calls;
  return Root().props.core;
};

/** A driver has signed in, tapped Start Trip and locked the phone. The bus heads north. */
const startTrip = async () => {
  const { login, route } = await server.newRoute();
  const phone = createPhone();
  const core = loadEntry();
  await core.session.signIn(login);
  await core.trips.load();
  await core.trips.start(route);
  await core.trips.flush();
  phone.locked = true;

  const path = `/trips/${core.trips.store.get().trip.id}`;
  const startedAt = Date.now();
  // The uptime goes on too, without the timers that advancing the fake clock would fire.
  jest.spyOn(performance, 'now').mockImplementation(() => Date.now() - startedAt);
  const secondOf = (ms) => (ms - startedAt) / 1000;
  const nextFix = () => {
    jest.setSystemTime(Date.now() + 1000);
    const latitude = 37.5 + (secondOf(Date.now()) * SPEED_MPS) / METRES_PER_DEGREE;
    return nativeFix(Date.now(), { latitude, speed: SPEED_MPS });
  };
  return {
    ...{ phone, core, path },
    /** A fix a second, delivered in fives. */
    async drive(seconds) {
      for (let left = seconds; left > 0; left -= 5) {
        await phone.runTask({ locations: Array.from({ length: 5 }, nextFix) });
      }
    },
    /** When each point that the server holds was recorded, in seconds from Start. */
    stored: async () =>
      (await server.get(`${path}/points`)).map((point) => secondOf(Date.parse(point.recordedAt))),
  };
};

// At 11 m/s, every second fix is the first to be 20 m on.
const dueUntil = (second) => Array.from({ length: Math.ceil(second / 2) }, (_, i) => 2 * i + 1);

test('the location task alone brings points to the server, and a parent is told', async () => {
  const { phone, path, drive, stored } = await startTrip();
  expect(phone.task.options.foregroundService.notificationTitle).toMatch(/위치/);

  await drive(60);
  expect(await stored()).toEqual(dueUntil(60));
  expect(await server.get(`${path}/notifications`)).toMatchObject([{ kind: 'approaching' }]);
});

test('a cold start on a locked phone carries on the trip, with the queue from before', async () => {
  const { phone, drive, stored } = await startTrip();
  await drive(10);
  phone.online = false;
  await drive(35);
  expect(await stored()).toEqual(dueUntil(10));

  phone.kill();
  phone.online = true;
  loadEntry();
  await drive(15);
  expect(await stored()).toEqual(dueUntil(60));
});

test('a cold start after "always" was taken away flags the trip', async () => {
  const { phone, path, drive } = await startTrip();
  phone.background = permission('denied');
  phone.kill();
  loadEntry();
  await drive(5);
  expect((await server.get(path)).flags).toEqual(['permission']);
});

test('a task that the system restores after End Trip stops itself, and sends nothing', async () => {
  const { phone, core, path, drive, stored } = await startTrip();
  const { task } = phone;
  await drive(15);
  await core.trips.end({ seatsChecked: true });
  expect(phone.task).toBeNull();
  await core.trips.flush();

  phone.task = task;
  phone.kill();
  loadEntry();
  await drive(5);
  expect(phone.task).toBeNull();
  expect(await stored()).toEqual(dueUntil(15));
  expect((await server.get(path)).state).toBe('ended');
});
