import { Mutex } from 'async-mutex';

import { Refusal } from '../api/failure.js';
import { ignore } from '../promises.js';
import { mayTrack } from '../stores/readiness.js';

/** Keeps the system's location service running exactly while the ledger has a running trip. */
export const createTracker = (core, ledger) => {
  const { lifecycle, location } = core.services;
  const turn = new Mutex();

  const switchOn = (trip) =>
    location.start({ title: core.t('trip.tracking'), body: trip.plan.routeName });

  return {
    /** Starts tracking the trip that `make` gives, or rejects with what stands in the way. */
    begin: (make) =>
      turn.runExclusive(async () => {
        if (ledger.running()) throw new Refusal('driver_busy');
        const access = await core.readiness.checkAccess();
        if (!mayTrack(access)) throw new Refusal('no_permission');
        if (!access.servicesOn) throw new Refusal('location_off');
        const trip = await make();
        await switchOn(trip).catch((cause) => {
          throw new Refusal('tracking_failed', { cause });
        });
        await ledger.add(trip);
      }),

    /** Resolves once no start is half done. */
    whenSteady: () => turn.waitForUnlock(),

    /** Being registered is not running, so with the app in front this starts it again regardless. */
    align: () =>
      turn
        .runExclusive(async () => {
          const trip = ledger.running();
          if (!trip) await location.stop();
          else if (lifecycle.isForeground()) await switchOn(trip);
        })
        .catch(ignore),
  };
};
