/** The icon and tone of each boarding status. */
export const BOARDING_LOOKS = {
  expected: { icon: 'clock-outline', tone: 'neutral' },
  unconfirmed: { icon: 'account-question', tone: 'warn' },
  boarded: { icon: 'check-circle', tone: 'good' },
  alighted: { icon: 'home-circle', tone: 'good' },
  absent: { icon: 'account-off', tone: 'warn' },
  not_boarded: { icon: 'account-alert', tone: 'danger' },
};

/** A student who is still expected when their stop or the trip is past reads as unconfirmed. */
export const shownStatus = (status, isPast) =>
  status === 'expected' && isPast ? 'unconfirmed' : status;

/** The icon and tone of each stop status. */
export const STOP_LOOKS = {
  pending: { icon: 'circle-outline', tone: 'neutral' },
  approaching: { icon: 'navigation-variant', tone: 'info' },
  arrived: { icon: 'map-marker', tone: 'info' },
  departed: { icon: 'check', tone: 'good' },
  skipped: { icon: 'debug-step-over', tone: 'warn' },
};
