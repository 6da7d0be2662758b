import { useRecoilValue } from 'recoil';

import { field, mirror } from './mirror.js';

const session = mirror('session', (core) => core.session.store);
const status = field(session, 'status');
const user = field(session, 'user');
const needsPin = field(session, 'needsPin');

/** `loading`, `signedOut` or `signedIn`. */
export const useSessionStatus = () => useRecoilValue(status);

/** Who is signed in, or null. */
export const useUser = () => useRecoilValue(user);

/** Whether the session could not be renewed, so that the PIN must be typed again. */
export const useNeedsPin = () => useRecoilValue(needsPin);
