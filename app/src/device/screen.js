import { randomUUID } from 'expo-crypto';
import { activateKeepAwakeAsync, deactivateKeepAwake } from 'expo-keep-awake';

// Android rejects both calls once the app's window has gone, when no screen is left to hold.
const windowGone = () => {};

/** Keeps the display on until released. It gives the app no time in the background. */
export const screen = {
  keepAwake() {
    const tag = randomUUID();
    activateKeepAwakeAsync(tag).catch(windowGone);
    return () => {
      deactivateKeepAwake(tag).catch(windowGone);
    };
  },
};
