import * as Notifications from 'expo-notifications';

import { system } from './system.js';
import { translate } from '../i18n/index.js';

const CHANNEL = 'alerts';

// With no handler an alert is hidden while the app is in front, and Android needs the sound.
Notifications.setNotificationHandler({
  handleNotification: async () => ({
    shouldShowBanner: true,
    shouldShowList: true,
    shouldPlaySound: true,
    shouldSetBadge: false,
  }),
});

// Android will not prompt until a channel exists. iOS has none, and ignores this.
const openChannel = () =>
  Notifications.setNotificationChannelAsync(CHANNEL, {
    name: translate(system.language(), 'settings.notifications'),
    importance: Notifications.AndroidImportance.HIGH,
  });

/** Local notifications. No push token is ever asked for, so the library contacts nobody. */
export const notifications = {
  async getPermission() {
    const { status, granted, canAskAgain } = await Notifications.getPermissionsAsync();
    // Android says "denied" even before it has asked.
    return !granted && canAskAgain ? 'undetermined' : status;
  },

  async requestPermission() {
    await openChannel();
    return (await Notifications.requestPermissionsAsync()).status;
  },

  async show({ id, title, body, data }) {
    await openChannel();
    await Notifications.scheduleNotificationAsync({
      identifier: id,
      content: { title, body, data, sound: true },
      trigger: { channelId: CHANNEL },
    });
  },

  /** Also tells of the tap that launched the app, once. */
  onTap(listener) {
    const pass = (response) => {
      if (!response) return;
      Notifications.clearLastNotificationResponse();
      listener(response.notification.request.content.data ?? {});
    };
    const subscription = Notifications.addNotificationResponseReceivedListener(pass);
    pass(Notifications.getLastNotificationResponse());
    return () => subscription.remove();
  },
};
