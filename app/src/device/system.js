import Constants from 'expo-constants';
import { openSettings, openURL } from 'expo-linking';
import { getLocales } from 'expo-localization';
import * as SplashScreen from 'expo-splash-screen';

// The splash stays until the app knows its first screen.
SplashScreen.preventAutoHideAsync();

/** The rest of the phone: its language, its settings, its dialler and the splash. */
export const system = {
  language: () => (getLocales()[0].languageCode === 'ko' ? 'ko' : 'en'),
  version: Constants.expoConfig?.version,
  openSettings,
  // iOS rejects when the caller cancels its "Call?" prompt.
  call: (phone) => openURL(`tel:${phone}`).catch(() => {}),
  hideSplash: SplashScreen.hideAsync,
};
