import { isRunning, isWaiting, newTrip } from './record.js';
import { Refusal } from '../api/failure.js';
import { ignore } from '../promises.js';
import { createStore } from '../store.js';

/** The driver's trip that runs on the server but not on this phone: a reinstall, a second phone. */
export const createHandover = ({ api, services, session }, { begin, ledger }) => {
  const store = createStore({ offer: null });

  // While this phone has something to tell the server, the server's list is out of date.
  const isBusy = (driverId) =>
    ledger.ofDriver(driverId).some((trip) => isRunning(trip) || isWaiting(trip));

  const look = async () => {
    const { user } = session.store.get();
    if (user?.role !== 'driver' || isBusy(user.id)) return store.set({ offer: null });
    const answer = await api.get('/trips/running').catch(ignore);
    return answer && store.set({ offer: isBusy(user.id) ? null : (answer.data[0] ?? null) });
  };

  const carryOn = async () => {
    const { data } = await api.post(`/trips/${store.get().offer.id}/continue`);
    if (!data.firstSeq) throw new Refusal('offline');
    const startedAt = Date.parse(data.startedAt);
    // The trip stays on the first phone's clock, whatever this one says.
    const now = Date.parse(data.tripTime);
    const trip = newTrip({ ...data, startedAt }, now);
    return { ...trip, confirmed: true, calls: [], clockShiftMs: services.clock.now() - now };
  };

  return {
    store,
    look,
    acceptOffer: () => begin(carryOn).finally(look),
    /** This phone was not on the bus, so the end counts as automatic and boards nobody. */
    async endOffer() {
      const { id, kind } = store.get().offer;
      const endedAt = new Date(services.clock.now()).toISOString();
      await api.post(`/trips/${id}/end`, { endedAt, seatsChecked: false, automatic: true });
      if (kind === 'recording') await api.post(`/trips/${id}/discard`).catch(ignore);
      await look();
    },
  };
};
