import { useNeedsPin, useSessionStatus, useUser } from './session.js';
import { useTrip } from './trip.js';

const stageOfTrip = ({ kind, state }) => {
  if (kind === 'recording') return state === 'active' ? 'recording' : 'review';
  return state === 'active' ? 'driving' : 'summary';
};

/**
 * Which part of the app the user is in, or null while the phone is still being read. It follows
 * from what is stored, so a relaunch opens where the app was killed.
 */
export const useStage = () => {
  const status = useSessionStatus();
  const user = useUser();
  const needsPin = useNeedsPin();
  const trip = useTrip();

  if (status === 'loading') return null;
  // A lapsed session never covers a trip. There, a banner asks for the PIN.
  if (user?.role === 'driver' && trip) return stageOfTrip(trip);
  if (!user || needsPin) return 'signIn';
  return user.role === 'driver' ? 'routes' : 'director';
};
