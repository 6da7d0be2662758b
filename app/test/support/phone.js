import { randomUUID } from 'node:crypto';

import { nativeModulesOf, permission } from './nativeModules.js';
import { requestsOf } from './requests.js';

/** A fix as the native side delivers it. */
export const nativeFix = (timestamp, coords) => ({
  timestamp,
  coords: { latitude: 37.5, longitude: 127.03, accuracy: 8, speed: 10, heading: 1, ...coords },
});

const storageOn = (disk) => ({
  getItem: async (key) => disk.get(key) ?? null,
  setItem: async (key, value) => disk.set(key, value),
  multiRemove: async (keys) => keys.forEach((key) => disk.delete(key)),
  getAllKeys: async () => [...disk.keys()],
});

/** Forgets all loaded JavaScript, and has what is loaded next find this phone's native modules. */
const startProcess = (phone) => {
  jest.resetModules();
  global.XMLHttpRequest = requestsOf(phone);
  jest.doMock('@react-native-async-storage/async-storage', () => storageOn(phone.disk));
  jest.doMock('@react-native-community/netinfo', () =>
    require('@react-native-community/netinfo/jest/netinfo-mock.js')
  );
  jest.doMock('react-native-maps', () => ({}));

  const expo = require('expo-modules-core');
  // The preset would otherwise pass for Expo Go, which has no background location.
  const modules = { ExpoGo: null };
  for (const [name, members] of Object.entries(nativeModulesOf(phone))) {
    modules[name] = Object.assign(new expo.NativeModule(), { __expo_module_name__: name }, members);
  }
  const { requireNativeModule } = expo;
  expo.requireNativeModule = (name) =>
    name in modules ? modules[name] : requireNativeModule(name);
  return modules;
};

/** All of a phone that outlives the app's process. `require` the app's modules after this. */
export const createPhone = (state) => {
  const phone = {
    ...{ disk: new Map(), keychain: new Map(), channels: new Map(), runs: new Map() },
    ...{ task: null, shown: [], lastTap: null, language: 'ko', online: true, locked: false },
    foreground: permission('granted', { android: { accuracy: 'fine' }, ios: { accuracy: 'full' } }),
    background: permission('granted'),
    notifications: permission('granted'),
    ...state,
    /** Kills the app's process and starts an empty one. */
    kill: () => (phone.modules = startProcess(phone)),
    /** Runs the registered task as the system does, and resolves when the app says it is done. */
    runTask: (data, error = null) =>
      new Promise((finish) => {
        const executionInfo = { eventId: randomUUID(), taskName: phone.task.name };
        phone.runs.set(executionInfo.eventId, finish);
        const manager = phone.modules.ExpoTaskManager;
        manager.emit(manager.EVENT_NAME, { data, error, executionInfo });
      }),
  };
  phone.kill();
  return phone;
};
