import { createBus } from './bus.js';
import { createFaults } from './faults.js';
import { createRandom } from './random.js';
import { createSignal } from './signal.js';
import { createTime } from './time.js';
import { createTracker } from './tracker.js';

const RELAUNCH_MS = 10_000;
const LOCATION_PERMISSIONS = ['foreground', 'background'];
const IN_SYSTEM_SETTINGS = [
  ...LOCATION_PERMISSIONS,
  'precise',
  'notifications',
  'batteryRestricted',
];
const PROMPTS = [...LOCATION_PERMISSIONS, 'notifications', 'services', 'battery'];

const NEW_PHONE = {
  airplane: false,
  screenOn: true,
  servicesOn: true,
  precise: true,
  foreground: 'undetermined',
  background: 'undetermined',
  notifications: 'undetermined',
  batteryRestricted: false,
  accuracyM: 8,
  noiseM: 1,
  // How far the phone's clock, and the dates on its fixes, are from the true time.
  clockOffsetMs: 0,
  fixOffsetMs: 0,
  answers: Object.fromEntries(PROMPTS.map((prompt) => [prompt, 'granted'])),
};

/** Everything that outlives the app's process: hardware, system settings, and the phone's logs. */
export const createDevice = ({ at, language, startAt, ...handedIn }) => {
  const settings = { ...NEW_PHONE, language };
  const device = {
    ...handedIn,
    settings,
    time: createTime(startAt),
    bus: createBus(at),
    faults: createFaults(handedIn.seed),
    ids: createRandom(handedIn.seed, startAt, 'ids'),
    life: null,
    wakeLocks: new Set(),
    launchTaps: [],

    record: [],
    deaths: [],
    requests: [],
    taskErrors: [],
    writes: 0,
    seen: { shown: [], spoken: [], prompts: [], calls: [] },

    changed: createSignal(),
    connected: createSignal(),
    cameToFront: createSignal(),
    tapped: createSignal(),
    relaunched: createSignal(),

    inFront: () => Boolean(settings.screenOn && device.life?.alive && device.life.hasScreen),

    kill() {
      const { life, tracker, relaunched } = device;
      if (!life?.alive) return;
      device.deaths.push({ at: device.time.now(), writesBefore: device.writes });
      life.end();
      tracker.halt();
      device.time.after(RELAUNCH_MS, () => {
        if (device.life !== life || !tracker.isRegistered() || !relaunched.isHeard()) return;
        tracker.revive();
        relaunched.emit();
      });
      device.changed.emit();
    },

    set({ answers, ...changes }) {
      const unknown = Object.keys(changes).find((name) => !(name in settings));
      if (unknown) throw new Error(`The phone has no setting called ${unknown}.`);
      const before = { ...settings };
      const wasInFront = device.inFront();
      Object.assign(settings, changes, { answers: { ...settings.answers, ...answers } });
      const differs = (name) => settings[name] !== before[name];

      if (LOCATION_PERMISSIONS.some((name) => differs(name) && before[name] === 'granted')) {
        if (device.faults.strikes('dieOnRevoke')) device.kill();
        else device.tracker.reportRevoked();
      }
      if (differs('airplane')) device.connected.emit(!settings.airplane);
      if (device.inFront() !== wasInFront) device.cameToFront.emit(!wasInFront);
      else if (wasInFront && IN_SYSTEM_SETTINGS.some(differs)) {
        // To change these, the user leaves the app and comes back.
        device.set({ screenOn: false });
        device.set({ screenOn: true });
      }
      device.changed.emit();
    },
  };
  device.tracker = createTracker(device);
  device.cameToFront.on((inFront) => inFront && device.tracker.flush());
  return device;
};
