import { knownHeading, knownSpeed } from '@majung/rules/fix';
import { WORST_ACCURACY_M } from '@majung/rules/limits';
import { openSettings } from 'expo-linking';
import * as Location from 'expo-location';
import * as TaskManager from 'expo-task-manager';
import { Platform } from 'react-native';

// The system stores this name. Changing it would stop a trip that runs across an update.
const TASK = 'majung-trip';

// A fix a second, whether the bus moves or not. The trip picks its points from those.
const UPDATES = {
  accuracy: Location.Accuracy.Highest,
  timeInterval: 1000,
  // Without 0, Android says nothing while the bus stands. On iOS any filter invites suspension.
  ...(Platform.OS === 'android' && { distanceInterval: 0 }),
  // iOS pauses by default, whatever the types say, and does not resume.
  pausesUpdatesAutomatically: false,
  activityType: Location.ActivityType.AutomotiveNavigation,
  showsBackgroundLocationIndicator: true,
  // Android meters background jobs, and each delivery is one.
  deferredUpdatesInterval: 4500,
  deferredUpdatesDistance: 0,
};

// iOS marks a useless position with a negative accuracy. A mocked one says nothing about the bus.
const isReal = ({ coords, mocked }) => coords.accuracy >= 0 && !mocked;

// Android reports what it does not know as 0. A speed of 0 has to stay, since buses do stand.
const toFix = ({ coords, timestamp }) => ({
  lat: coords.latitude,
  lng: coords.longitude,
  accuracyM: coords.accuracy || WORST_ACCURACY_M,
  speedMps: knownSpeed(coords.speed),
  headingDeg: knownHeading(coords.heading || null),
  at: Math.round(timestamp),
});

/** Background location and its permissions. */
export const location = {
  /** Call this from the entry file: the system unregisters a task that it finds undefined. */
  defineTask: (handle) =>
    TaskManager.defineTask(TASK, ({ data, error }) =>
      handle((data?.locations ?? []).filter(isReal).map(toFix), error ?? undefined)
    ),

  /** Safe to repeat. Android refuses it unless the app is in front. */
  start: ({ title, body }) =>
    Location.startLocationUpdatesAsync(TASK, {
      ...UPDATES,
      foregroundService: {
        notificationTitle: title,
        notificationBody: body,
        killServiceOnDestroy: false,
      },
    }),

  async stop() {
    try {
      await Location.stopLocationUpdatesAsync(TASK);
    } catch (error) {
      // Stopping throws when there was nothing to stop.
      if (await Location.hasStartedLocationUpdatesAsync(TASK)) throw error;
    }
  },

  async getAccess() {
    const [foreground, background, servicesOn] = await Promise.all([
      Location.getForegroundPermissionsAsync(),
      Location.getBackgroundPermissionsAsync(),
      Location.hasServicesEnabledAsync(),
    ]);
    const approximate =
      foreground.android?.accuracy === 'coarse' || foreground.ios?.accuracy === 'reduced';
    return {
      foreground: foreground.status,
      background: background.status,
      precise: !(foreground.granted && approximate),
      servicesOn,
    };
  },

  requestForeground: async () => (await Location.requestForegroundPermissionsAsync()).status,

  /** Only after `requestForeground`: asked first, iOS grants a provisional access that can lapse. */
  requestBackground: async () => (await Location.requestBackgroundPermissionsAsync()).status,

  async enableServices() {
    if (Platform.OS === 'ios') await openSettings();
    // Android rejects when the driver declines, which `getAccess` goes on showing.
    else await Location.enableNetworkProviderAsync().catch(() => {});
  },
};
