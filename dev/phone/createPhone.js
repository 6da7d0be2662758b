import { createDevice } from './device.js';
import { createLife } from './life.js';
import { createServices } from './services.js';

const FIX_EVERY_MS = 1000;
const PATIENCE_MS = 600_000;
const SEOUL = { lat: 37.5, lng: 127 };

/**
 * A stand-in phone in simulated time, which behaves as badly as a real one on request (see
 * faults.js). The same `seed` and the same calls give the same fixes and faults.
 */
export const createPhone = ({
  apiUrl,
  language = 'ko',
  seed = Math.random(),
  startAt = Date.now(),
  at = SEOUL,
  disk = new Map(),
  WebSocket = globalThis.WebSocket,
} = {}) => {
  const device = createDevice({ apiUrl, language, seed, startAt, at, disk, WebSocket });
  const { bus, changed, settings, time, tracker } = device;
  let relaunching = false;

  const tick = () => {
    time.after(FIX_EVERY_MS, tick);
    bus.roll(FIX_EVERY_MS);
    tracker.tick();
    if (!settings.screenOn && device.faults.strikes('deepSleep')) {
      time.after(1, () => tracker.isTaskRunning() || time.doze(FIX_EVERY_MS - 1));
    }
  };
  time.after(FIX_EVERY_MS, tick);

  const announced = (change) => (value) => {
    change(value);
    changed.emit();
  };

  const phone = {
    faults: device.faults,
    /**
     * Every fix made: `{fix, trueAt, cached, fate}`, and once it has reached the task `run`,
     * `deliveredAt` and `writesBefore` (the phone's writes until then). Its fate is `waiting`,
     * `dropped` (never delivered), `running`, `handled`, `threw` or `killed` (in mid-run).
     */
    record: device.record,
    /** Every death of the app: `{at, writesBefore}`. */
    deaths: device.deaths,
    /** Every request tried: `{at, method, url, data, fault}`. */
    requests: device.requests,
    /** Whatever the location task has thrown. */
    taskErrors: device.taskErrors,
    trueNow: time.now,
    set: device.set,
    kill: device.kill,

    /** Starts the app's process, ending any earlier one, and returns its services. */
    boot({ hasScreen = !relaunching } = {}) {
      device.kill();
      device.life = createLife({ hasScreen });
      changed.emit();
      return createServices(device, device.life);
    },
    /** The system restarts a killed app that was tracking. `boot` in `launch` gives it no screen. */
    onRelaunch: (launch) =>
      device.relaunched.on(() => {
        relaunching = true;
        launch();
        relaunching = false;
      }),
    /** The user unlocks the phone and brings the running app to the front. */
    open() {
      device.set({ screenOn: true });
      if (!device.life?.alive || device.life.hasScreen) return;
      device.life.hasScreen = true;
      device.cameToFront.emit(true);
      changed.emit();
    },
    /** With the app dead, the tap waits for its next launch. */
    tapNotification(id) {
      const { data } = device.seen.shown.findLast((shown) => shown.id === id);
      phone.open();
      if (device.tapped.isHeard()) device.tapped.emit(data);
      else device.launchTaps.push(data);
    },

    drive: announced(bus.drive),
    moveTo: announced(bus.moveTo),
    brake: announced(bus.brake),
    park: announced(bus.park),
    async advance(ms) {
      await time.advance(ms);
      changed.emit();
    },
    async driveToEnd() {
      while (bus.isDriving() && !bus.isBraking()) await time.advance(FIX_EVERY_MS);
      changed.emit();
    },
    /** Lets time pass until `promise` from the app settles. Gives undefined if the app dies first. */
    async during(promise) {
      const { life } = device;
      const deadline = time.now() + PATIENCE_MS;
      let settled = false;
      Promise.allSettled([promise]).then(() => (settled = true));
      await phone.advance(0);
      while (!settled && life.alive) {
        if (time.now() > deadline) throw new Error('The app has not answered for ten minutes.');
        await phone.advance(FIX_EVERY_MS);
      }
      return settled ? promise : undefined;
    },

    state: () => ({
      ...settings,
      ...device.seen,
      now: time.now() + settings.clockOffsetMs,
      position: bus.place(),
      driving: bus.isDriving(),
      braking: bus.isBraking(),
      alive: Boolean(device.life?.alive),
      inFront: device.inFront(),
      tracking: tracker.isRegistered(),
      serviceNotification: tracker.notice(),
      awake: device.wakeLocks.size > 0,
    }),
    subscribe: (listener) => changed.on(() => listener(phone.state())),
  };
  return phone;
};
