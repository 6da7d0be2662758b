import { AppState, Platform } from 'react-native';

// Android's quick settings can switch location on or off, and closing them reports only `focus`.
const EVENTS = Platform.OS === 'android' ? ['change', 'focus'] : ['change'];

const isForeground = () => AppState.currentState === 'active';

/** Whether the app is in front. A listener can hear the same answer twice in a row. */
export const lifecycle = {
  isForeground,
  onChange(listener) {
    const subscriptions = EVENTS.map((event) =>
      AppState.addEventListener(event, () => listener(isForeground()))
    );
    return () => subscriptions.forEach((subscription) => subscription.remove());
  },
};
