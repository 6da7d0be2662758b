import { onUserChange } from './session.js';
import { ignore } from '../promises.js';
import { openShelf } from '../shelf.js';
import { createStore } from '../store.js';

/** Whether a readiness state lets a trip go on with the screen off. */
export const mayTrack = ({ foreground, background, precise }) =>
  foreground === 'granted' && background === 'granted' && precise;

/** Whether a trip can start now. */
export const isReady = (state) => state.agreed && state.servicesOn && mayTrack(state);

/** Whether location was refused, which only the system's settings can change. */
export const isDenied = ({ foreground, background }) => [foreground, background].includes('denied');

/** What a trip needs from the driver and the phone: the disclosure, permissions and settings. */
export const createReadiness = ({ services, session }) => {
  const { battery, location, notifications } = services;
  const agreements = openShelf(services.storage, 'agreements');
  const store = createStore({
    loaded: false,
    agreed: false,
    agreedAt: null,
    foreground: 'undetermined',
    background: 'undetermined',
    precise: true,
    servicesOn: true,
    notifications: 'undetermined',
    batteryRestricted: false,
  });

  const showAgreement = (agreedAt) => store.set({ agreed: Boolean(agreedAt), agreedAt });

  const checkAgreement = async () => {
    const { user } = session.store.get();
    if (!user || store.get().agreed) return;
    const agreedAt = await agreements.read(user.id);
    if (agreedAt && session.store.get().user?.id === user.id) showAgreement(agreedAt);
  };

  const checkAccess = async () => {
    const access = await location.getAccess();
    store.set(access);
    return access;
  };

  // Whatever cannot be read keeps its last value.
  const refresh = async () => {
    await Promise.allSettled([
      checkAgreement(),
      checkAccess(),
      notifications.getPermission().then((status) => store.set({ notifications: status })),
      battery.isRestricted().then((batteryRestricted) => store.set({ batteryRestricted })),
    ]);
    store.set({ loaded: true });
  };

  // A prompt that is turned down may reject. What counts is the state afterwards.
  const prompt = (ask) => () => ask().catch(ignore).then(refresh);

  onUserChange(session, (user) => showAgreement(user?.disclosureAgreedAt ?? null));

  return {
    store,
    refresh,
    checkAccess,
    async agree() {
      const agreedAt = new Date(services.clock.now()).toISOString();
      showAgreement(agreedAt);
      await agreements.write(session.store.get().user.id, agreedAt).catch(ignore);
    },
    askLocation: prompt(async () => {
      await location.requestForeground();
      if ((await checkAccess()).foreground === 'granted') await location.requestBackground();
    }),
    askNotifications: prompt(() => notifications.requestPermission()),
    enableServices: prompt(() => location.enableServices()),
  };
};
