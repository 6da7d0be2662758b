import { createAdapter } from './requests.js';
import { openSocket } from './socket.js';
import { createStorage } from './storage.js';

const UUID = 'xxxxxxxx-xxxx-4xxx-8xxx-xxxxxxxxxxxx';

/** What the app is handed for one life of its process: the same shape as `createDeviceServices`. */
export const createServices = (device, life) => {
  const { changed, seen, settings, time, tracker } = device;
  const bornAt = time.awakeMs();

  const note = (list, item) => {
    seen[list] = [...seen[list], item];
    changed.emit();
  };
  const accepts = (prompt) => {
    note('prompts', prompt);
    return settings.answers[prompt] === 'granted';
  };
  // The system asks once. After that only its settings can change the answer.
  const ask = (permission) => {
    if (settings[permission] === 'undetermined') {
      settings[permission] = settings.answers[permission];
      note('prompts', permission);
    }
    return settings[permission];
  };
  const listenTo = (signal, listener) => life.hold(() => signal.on(listener));

  return {
    apiUrl: device.apiUrl,
    newId: () => UUID.replace(/x/g, () => device.ids.between(0, 15).toString(16)),
    ...createStorage(device, life),
    clock: {
      now: () => time.now() + settings.clockOffsetMs,
      uptime: () => time.awakeMs() - bornAt,
      setTimeout(fire, ms = 0) {
        const cancel = life.hold(() =>
          time.after(
            ms,
            () => {
              cancel();
              fire();
            },
            () => device.inFront() || tracker.isTaskRunning()
          )
        );
        return cancel;
      },
    },
    network: {
      adapter: createAdapter(device, life),
      openSocket: (url) => openSocket(device, life, url),
      onChange(listener) {
        Promise.resolve().then(() => life.alive && listener(!settings.airplane));
        return listenTo(device.connected, listener);
      },
    },
    lifecycle: {
      isForeground: () => life.alive && device.inFront(),
      onChange: (listener) => listenTo(device.cameToFront, listener),
    },
    location: {
      defineTask(task) {
        life.task = task;
      },
      ...life.calls({
        start: tracker.start,
        stop: tracker.stop,
        getAccess() {
          const { foreground, background, precise, servicesOn } = settings;
          const always = foreground === 'denied' ? 'denied' : background;
          return { foreground, background: always, precise, servicesOn };
        },
        requestForeground: () => ask('foreground'),
        requestBackground: () => (settings.foreground === 'granted' ? ask('background') : 'denied'),
        enableServices() {
          if (accepts('services')) device.set({ servicesOn: true });
        },
      }),
    },
    notifications: {
      ...life.calls({
        getPermission: () => settings.notifications,
        requestPermission: () => ask('notifications'),
        show(notification) {
          if (settings.notifications === 'granted') note('shown', notification);
        },
      }),
      onTap(listener) {
        for (const data of device.launchTaps.splice(0)) Promise.resolve(data).then(listener);
        return listenTo(device.tapped, listener);
      },
    },
    battery: life.calls({
      isRestricted: () => settings.batteryRestricted,
      openSettings() {
        if (accepts('battery')) device.set({ batteryRestricted: false });
      },
    }),
    speech: life.calls({ speak: (text) => note('spoken', text), stop() {} }),
    screen: {
      keepAwake: () =>
        life.hold(() => {
          const lock = {};
          device.wakeLocks.add(lock);
          changed.emit();
          return () => {
            device.wakeLocks.delete(lock);
            changed.emit();
          };
        }),
    },
    system: {
      language: () => settings.language,
      version: 'dev',
      ...life.calls({
        openSettings: () => note('prompts', 'settings'),
        call: (number) => note('calls', number),
        hideSplash() {},
      }),
    },
  };
};
