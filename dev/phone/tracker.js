import { createDelivery } from './delivery.js';
import { createReceiver } from './receiver.js';

const DENIED = { code: 1, message: 'Location access was denied.' };

/**
 * The system's side of background location. Being registered outlives the app, while the service
 * with its notification and the subscription to fixes do not.
 */
export const createTracker = (device) => {
  const { faults, settings } = device;
  const receiver = createReceiver(device);
  const delivery = createDelivery(device);
  let registration = null;
  let service = null;

  // "While using" covers a service that was started in front, and no other.
  const mayLocate = () =>
    settings.servicesOn &&
    settings.foreground === 'granted' &&
    (settings.background === 'granted' || service.startedInFront);

  const halt = () => {
    service = null;
    delivery.drop();
  };

  return {
    isRegistered: () => registration !== null,
    isTaskRunning: delivery.isRunning,
    notice: () => service && registration,
    start({ title, body }) {
      if (settings.foreground !== 'granted') throw new Error('Location is not permitted.');
      if (!device.inFront())
        throw new Error('A foreground service cannot start in the background.');
      const isFirst = !registration;
      registration = { title, body };
      // With location switched off, Android shows the notification and subscribes to nothing.
      service = { startedInFront: true, subscribed: settings.servicesOn };
      if (isFirst && service.subscribed) service.remembered = receiver.wake();
      device.changed.emit();
    },
    stop() {
      registration = null;
      halt();
      device.changed.emit();
    },
    halt,
    /** Delivers what was saved up while the app was in the background. */
    flush: () => delivery.offer([]),
    /** The system brings the service of a dead app back. */
    revive() {
      service = { startedInFront: false, subscribed: true };
    },
    reportRevoked() {
      if (service && !mayLocate()) delivery.fail(DENIED);
    },
    /** Called every second. */
    tick() {
      if (!service?.subscribed || !mayLocate()) return;
      if (faults.strikes('silentTask')) {
        service.subscribed = false;
        return;
      }
      delivery.offer(service.remembered?.length ? service.remembered.splice(0) : [receiver.fix()]);
    },
  };
};
