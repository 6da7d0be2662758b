import { useAction } from './action.js';
import { useCore } from './core.js';
import { Refusal } from '../api/failure.js';
import { isReady, mayTrack } from '../stores/readiness.js';

/**
 * The action that starts `{kind, routeId, name}`, where `kind` is `service`, `recording` or `offer`.
 * It asks for location if that is still open, and resolves to whether the trip began.
 */
export const useStart = () => {
  const { readiness, routes, trips } = useCore();
  return useAction(async ({ kind, routeId, name }) => {
    await readiness.refresh();
    if (!readiness.store.get().agreed) return false;
    if (!mayTrack(readiness.store.get())) await readiness.askLocation();
    if (!isReady(readiness.store.get())) return false;
    const route = routes.store.get().routes.find(({ id }) => id === routeId);
    if (routeId && !route) throw new Refusal('not_found');
    if (kind === 'service') await trips.start(route);
    else if (kind === 'recording') await trips.startRecording({ route, name });
    else await trips.acceptOffer();
    return true;
  });
};
