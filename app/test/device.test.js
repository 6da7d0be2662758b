// The adapters over the libraries' real JavaScript, once as Android and once as iOS.
import { permission } from './support/nativeModules.js';
import { createPhone, nativeFix } from './support/phone.js';

const isAndroid = process.env.EXPO_OS === 'android';
const NOTICE = { title: '운행 중', body: '1호차' };

describe('location', () => {
  let phone, location;
  beforeEach(() => {
    phone = createPhone();
    ({ location } = require('../src/device/location.js'));
  });

  const deliver = async (data, error) => {
    const handle = jest.fn();
    location.defineTask(handle);
    await location.start(NOTICE);
    await phone.runTask(data, error);
    return handle.mock.calls[0];
  };

  test('asks for a fix a second that neither a halt nor a swipe stops', async () => {
    await location.start(NOTICE);
    const { Accuracy, ActivityType } = require('expo-location');
    expect(phone.task.options).toEqual({
      accuracy: Accuracy.Highest,
      timeInterval: 1000,
      distanceInterval: isAndroid ? 0 : undefined,
      pausesUpdatesAutomatically: false,
      activityType: ActivityType.AutomotiveNavigation,
      showsBackgroundLocationIndicator: true,
      deferredUpdatesInterval: 4500,
      deferredUpdatesDistance: 0,
      foregroundService: {
        notificationTitle: NOTICE.title,
        notificationBody: NOTICE.body,
        killServiceOnDestroy: false,
      },
    });
  });

  test('reads what each system means by "unknown", and keeps the fix', async () => {
    const [fixes] = await deliver({
      locations: [
        nativeFix(1000.62, { speed: -1, heading: -1 }),
        nativeFix(2000, { speed: 0, heading: 0, accuracy: 0 }),
        nativeFix(3000, { speed: 12.5, heading: 271 }),
      ],
    });
    const here = { lat: 37.5, lng: 127.03 };
    expect(fixes).toEqual([
      { ...here, at: 1001, accuracyM: 8, speedMps: null, headingDeg: null },
      { ...here, at: 2000, accuracyM: 50, speedMps: 0, headingDeg: null },
      { ...here, at: 3000, accuracyM: 8, speedMps: 12.5, headingDeg: 271 },
    ]);
  });

  test('drops an invalid or a mocked position', async () => {
    const locations = [nativeFix(1, { accuracy: -1 }), { ...nativeFix(2), mocked: true }];
    const [fixes] = await deliver({ locations: [...locations, nativeFix(3)] });
    expect(fixes).toMatchObject([{ at: 3 }]);
  });

  test('passes on an error that comes with no locations', async () => {
    const error = { code: 1, message: 'denied' };
    expect(await deliver(null, error)).toEqual([[], error]);
  });

  test('stopping is harmless to repeat, but fails if tracking goes on', async () => {
    await location.start(NOTICE);
    await location.stop();
    await location.stop();
    expect(phone.task).toBeNull();

    await location.start(NOTICE);
    phone.modules.ExpoLocation.stopLocationUpdatesAsync = () => Promise.reject(new Error('busy'));
    await expect(location.stop()).rejects.toThrow('busy');
  });

  test('approximate location is granted, and not precise', async () => {
    expect(await location.getAccess()).toMatchObject({ foreground: 'granted', precise: true });
    const detail = isAndroid
      ? { android: { accuracy: 'coarse' } }
      : { ios: { accuracy: 'reduced' } };
    phone.foreground = permission('granted', detail);
    expect(await location.getAccess()).toMatchObject({ foreground: 'granted', precise: false });
  });
});

describe('the secure store', () => {
  const load = () => require('../src/device/secureStore.js').secureStore;

  test('can be read while the phone is locked', async () => {
    const phone = createPhone();
    await load().set('tokens', 'secret');
    phone.locked = true;
    expect(await load().get('tokens')).toBe('secret');
    await load().remove('tokens');
    expect(await load().get('tokens')).toBeNull();
  });

  test('hides what an earlier install left in the keychain', async () => {
    const { keychain } = createPhone();
    await load().set('tokens', 'secret');
    createPhone({ keychain });
    expect(await load().get('tokens')).toBeNull();
  });
});

describe('notifications', () => {
  const load = () => require('../src/device/notifications.js').notifications;

  test('are denied only when the system will not ask again', async () => {
    const phone = createPhone({ notifications: permission('denied', { canAskAgain: true }) });
    expect(await load().getPermission()).toBe('undetermined');
    phone.notifications = permission('denied');
    expect(await load().getPermission()).toBe('denied');
  });

  test('show at once, on Android in a channel with a Korean name', async () => {
    const phone = createPhone();
    await load().show({ id: 'm1', ...NOTICE, data: { threadId: 't1' } });
    const trigger = isAndroid ? { channelId: 'alerts' } : null;
    expect(phone.shown).toMatchObject([{ id: 'm1', content: NOTICE, trigger }]);
    expect([...phone.channels]).toMatchObject(isAndroid ? [['alerts', { name: '알림' }]] : []);
  });

  test('tell of the tap that launched the app, once', () => {
    const data = { threadId: 't1' };
    createPhone({ lastTap: { notification: { request: { content: { data } } } } });
    const listener = jest.fn();
    load().onTap(listener)();
    load().onTap(listener)();
    expect(listener.mock.calls).toEqual([[data]]);
  });
});

test('the network polls nobody, and an unknown connection is not offline', () => {
  createPhone();
  const NetInfo = require('@react-native-community/netinfo');
  const listener = jest.fn();
  require('../src/device/network.js').network.onChange(listener);
  expect(NetInfo.configure.mock.calls[0][0].reachabilityShouldRun()).toBe(false);

  const [[report]] = NetInfo.addEventListener.mock.calls;
  for (const isConnected of [null, false, true])
    report({ isConnected, isInternetReachable: false });
  expect(listener.mock.calls.flat()).toEqual([true, false, true]);
});

test('a phone in any other language than Korean gets English', () => {
  const phone = createPhone();
  const { system } = require('../src/device/system.js');
  expect(system.language()).toBe('ko');
  phone.language = 'vi';
  expect(system.language()).toBe('en');
});
