import { randomUUID } from 'node:crypto';

/** A permission as Expo's native modules report it. */
export const permission = (status, more) => ({
  status,
  granted: status === 'granted',
  canAskAgain: status !== 'denied',
  ...more,
});

/** The native half of Expo's modules, on a phone's state. Their JavaScript half runs for real. */
export const nativeModulesOf = (phone) => ({
  ExpoLocation: {
    getForegroundPermissionsAsync: async () => phone.foreground,
    getBackgroundPermissionsAsync: async () => phone.background,
    hasServicesEnabledAsync: async () => true,
    hasStartedLocationUpdatesAsync: async (name) => phone.task?.name === name,
    async startLocationUpdatesAsync(name, options) {
      phone.task = { name, options };
    },
    async stopLocationUpdatesAsync(name) {
      if (phone.task?.name !== name) throw new Error(`Task '${name}' not found.`);
      phone.task = null;
    },
  },
  ExpoTaskManager: {
    EVENT_NAME: 'TaskManager.executeTask',
    notifyTaskFinishedAsync: async (_name, { eventId }) => phone.runs.get(eventId)(),
    async unregisterTaskAsync() {
      phone.task = null;
    },
  },
  ExpoSecureStore: {
    AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY: 1,
    async setValueWithKeyAsync(value, key, { keychainAccessible }) {
      const { opensLocked = keychainAccessible === 1 } = phone.keychain.get(key) ?? {};
      phone.keychain.set(key, { value, opensLocked });
    },
    async getValueWithKeyAsync(key) {
      const item = phone.keychain.get(key);
      if (item && phone.locked && !item.opensLocked) throw new Error('The keychain is locked.');
      return item?.value ?? null;
    },
    deleteValueWithKeyAsync: async (key) => phone.keychain.delete(key),
  },
  ExpoNotificationPermissionsModule: { getPermissionsAsync: async () => phone.notifications },
  ExpoNotificationChannelGroupManager: {},
  ExpoNotificationChannelManager: {
    setNotificationChannelAsync: async (id, channel) => phone.channels.set(id, channel),
  },
  ExpoNotificationScheduler: {
    scheduleNotificationAsync: async (id, content, trigger) =>
      phone.shown.push({ id, content, trigger }),
  },
  ExpoNotificationsEmitter: {
    getLastNotificationResponse: () => phone.lastTap,
    clearLastNotificationResponse: () => (phone.lastTap = null),
  },
  ExpoCrypto: { randomUUID },
  ExpoIntentLauncher: {},
  ExpoLocalization: { getLocales: () => [{ languageCode: phone.language }] },
});
