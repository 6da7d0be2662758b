import { createSignal } from './signal.js';

const CLOSED = 3;
const DROPPED = { code: 1006, reason: '' };

/**
 * A real WebSocket behind the phone. It drops in airplane mode and when the app is suspended (out
 * of sight and not tracking), and goes without a word when the app dies.
 */
export const openSocket = (device, life, url) => {
  const events = createSignal();
  const canStay = () => !device.settings.airplane && (device.inFront() || device.tracker.notice());
  const real = life.alive && canStay() ? new device.WebSocket(url) : null;
  let over = false;

  const socket = {
    get readyState() {
      return real && !over ? real.readyState : CLOSED;
    },
    send: (data) => real?.send(data),
    close: (...why) => real?.close(...why),
    addEventListener(wanted, listener) {
      events.on((type, event) => type === wanted && listener(event));
    },
  };

  const emit = (type, event) => {
    if (over || !life.alive) return;
    over = type === 'close';
    if (over) release();
    socket[`on${type}`]?.(event);
    events.emit(type, event);
  };
  const drop = () => {
    emit('error', {});
    emit('close', DROPPED);
  };
  const release = life.hold(() => {
    const stopWatching = device.changed.on(() => canStay() || drop());
    return () => {
      stopWatching();
      real?.close();
    };
  });

  for (const type of ['open', 'message', 'error', 'close']) {
    real?.addEventListener(type, (event) => emit(type, event));
  }
  if (!real) Promise.resolve().then(drop);
  return socket;
};
