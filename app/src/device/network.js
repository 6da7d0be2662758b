import NetInfo from '@react-native-community/netinfo';

// Left alone, NetInfo polls a Google address on iOS. Without that only `isConnected` has a meaning.
NetInfo.configure({ reachabilityShouldRun: () => false });

/** The phone's connection. `onChange` is a hint: iOS misses changes in the background. */
export const network = {
  onChange: (listener) =>
    NetInfo.addEventListener(({ isConnected }) => listener(isConnected !== false)),
  // Its time-out is native, so it also ends a request while JavaScript's timers are frozen.
  adapter: 'xhr',
  openSocket: (url) => new WebSocket(url),
};
