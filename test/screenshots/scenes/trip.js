import { mark } from '../../support/driver.js';

export default async ({ demo, openPhone, shot }) => {
  const { pickup } = demo.routes;
  const phone = await openPhone({ settings: { batteryRestricted: true } });
  const { t } = phone;
  await phone.signIn(demo.driver);
  await phone.sees(pickup.name);
  await shot(phone, 'routes');

  await phone.tap(pickup.name);
  await shot(phone, 'preview');
  await phone.tap(t('routes.startTrip'));
  await shot(phone, 'ready');
  await phone.tap(t('ready.agree'));
  await phone.sees(t('ready.agreed'));
  await shot(phone, 'ready-agreed');

  await phone.tap(t('routes.startTrip'));
  await phone.sees(t('driving.allStops'));
  await phone.drive([...pickup.legs[0], ...pickup.legs[1].slice(0, 30)]);
  await shot(phone, 'driving');
  await phone.tap('이서윤,');
  await shot(phone, 'driving-mark');
  await phone.tap(t('driving.markEffect.absent'));

  await phone.set({ airplane: true });
  await phone.drive(pickup.legs[1].slice(30));
  await shot(phone, 'driving-offline');
  await phone.set({ airplane: false });

  await phone.drive([...pickup.legs[2].filter(({ to }) => to), ...pickup.legs[3]]);
  await mark(phone, '한시우', 'not_boarded');
  await phone.forceQuit();
  await phone.set({ background: 'denied' });
  await phone.launch();
  await phone.sees(t('driving.link.permission_lost'));
  await shot(phone, 'driving-resumed');

  await phone.set({ background: 'granted' });
  await phone.drive(pickup.legs[4]);
  await phone.tap(t('driving.endTrip'));
  await shot(phone, 'driving-end');
  await phone.tap(t('driving.end.checked'));
  await phone.sees(t('driving.summary.flags'));
  await shot(phone, 'summary');

  await phone.tap(t('common.done'));
  await phone.set({ foreground: 'denied' });
  await phone.tap(demo.routes.dropoff.name);
  await shot(phone, 'preview-denied');
};
