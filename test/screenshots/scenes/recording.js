import { legsByStop } from '../../../dev/demo/legs.js';
import { markStops, signedIn } from '../../support/driver.js';

export default async ({ demo, openPhone, shot }) => {
  const { pickup, unrecorded } = demo.routes;
  const phone = await signedIn(openPhone, demo.driver);
  const { t } = phone;

  await phone.tap(t('routes.record'));
  await shot(phone, 'recording-start');
  await phone.choose('radio', pickup.name);
  await phone.tap(t('recording.start'));
  await phone.sees(t('recording.underWay'));
  await markStops(phone, [pickup.legs[0], pickup.legs[1]]);
  await phone.drive(pickup.legs[2]);
  await shot(phone, 'recording');
  await markStops(phone, [pickup.legs[3], pickup.legs[4]], 2);
  await phone.confirm('recording.stop');
  await phone.sees(t('recording.saveHint'));
  await shot(phone, 'recording-review');
  await phone.tap(pickup.stops[0].name);
  await shot(phone, 'recording-rename');
  await phone.tap(t('common.cancel'));
  await phone.tap(t('common.save'));

  await phone.moveTo(unrecorded.road[0]);
  await phone.tap(t('routes.record'));
  await phone.fill(t('academy.route.name'), '토요 특강');
  await phone.tap(t('recording.start'));
  await phone.sees(t('recording.underWay'));
  await markStops(phone, legsByStop(unrecorded.road, unrecorded.road.slice(2, 4)).slice(0, 2));
  await phone.confirm('recording.stop');
  await phone.tap(t('common.save'));

  const director = await signedIn(openPhone, demo.director);
  await director.sees(t('recording.pending', { total: 2 }));
  await director.tap('토요 특강');
  await shot(director, 'approval-new');
  await director.tap(t('recording.approve.label'));
  await shot(director, 'approval-details');
  await director.tap(t('common.cancel'));
  await director.confirm('recording.reject');
  await director.tap(pickup.name);
  await director.sees(t('recording.unplaced'));
  await shot(director, 'approval');
  await director.tap('최지우');
  await shot(director, 'approval-place');
  await shot(phone, 'recording-outcome');
};
