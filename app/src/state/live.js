import { useQueryClient } from '@tanstack/react-query';
import { useEffect } from 'react';

import { useCore } from './core.js';
import { useMessagesSheet } from './messages.js';
import { useUser } from './session.js';
import { navigationRef } from '../navigation.js';

const REFETCH_EVERY_MS = 1500;

/** For each frame, whether it outdates the answer to `GET path`. */
const OUTDATES = {
  ready: (path) => path.startsWith('/'),
  'trip.updated': (path, { tripId }) => path === '/trips' || path.startsWith(`/trips/${tripId}`),
  'alert.new': (path) => path.startsWith('/alerts'),
  changed: (path, { what }) => path.startsWith(`/${what}`),
  'message.new': (path) => path === '/threads',
  unread: (path) => path === '/threads',
};

/** Fifty buses report five times a second, so each path is fetched at once and then at a pace. */
const createRefetcher = (queries) => {
  const outdatedAgain = new Map();
  return async (path) => {
    const isUnderWay = outdatedAgain.has(path);
    outdatedAgain.set(path, true);
    if (isUnderWay) return;
    while (outdatedAgain.get(path)) {
      const queryKey = [path];
      // An answer already on its way may be from before the change.
      await queries.refetchQueries({ queryKey, fetchStatus: 'fetching' }, { cancelRefetch: false });
      outdatedAgain.set(path, false);
      await queries.invalidateQueries({ queryKey });
      await new Promise((resolve) => setTimeout(resolve, REFETCH_EVERY_MS));
    }
    outdatedAgain.delete(path);
  };
};

const useFreshQueries = () => {
  const { messaging } = useCore();
  const queries = useQueryClient();
  useEffect(() => {
    const refetch = createRefetcher(queries);
    const stops = Object.entries(OUTDATES).map(([type, outdates]) =>
      messaging.onFrame(type, (frame) => {
        const cached = queries.getQueryCache().getAll();
        const paths = new Set(cached.map(({ queryKey: [path] }) => path));
        for (const path of paths) if (outdates(path, frame)) refetch(path);
      })
    );
    return () => stops.forEach((stop) => stop());
  }, [messaging, queries]);
};

// A tap may be what launches the app.
const navigateOnceReady = (...destination) => {
  if (navigationRef.isReady()) return navigationRef.navigate(...destination);
  const stop = navigationRef.addListener('ready', () => {
    stop();
    navigationRef.navigate(...destination);
  });
};

const useAlertTaps = () => {
  const { notifications } = useCore().services;
  const role = useUser()?.role;
  const [, setSheetOpen] = useMessagesSheet();
  useEffect(() => {
    if (!role) return undefined;
    return notifications.onTap(({ threadId, tripId } = {}) => {
      if (role === 'driver') setSheetOpen(Boolean(threadId));
      else if (threadId) navigateOnceReady('Thread', { threadId });
      else if (tripId) navigateOnceReady('DirectorTrip', { tripId });
    });
  }, [notifications, role, setSheetOpen]);
};

/** Keeps what is on screen current, and opens the thread or trip of an alert that is tapped. */
export const useLiveUpdates = () => {
  useFreshQueries();
  useAlertTaps();
};
