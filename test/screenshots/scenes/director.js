import { endTrip, signedIn, startTrip } from '../../support/driver.js';

export default async ({ demo, openPhone, shot }) => {
  const { dropoff } = demo.routes;
  const director = await signedIn(openPhone, demo.director);
  const { t } = director;
  await director.sees(t('director.noTrips'));
  await shot(director, 'director-empty');

  const phone = await signedIn(openPhone, demo.driver);
  await startTrip(phone, dropoff);
  await phone.tap(t('messages.title'));
  await shot(phone, 'messages-empty');
  await phone.tap(t('messages.phrases.late'));
  const drivenThrough = dropoff.legs[1].filter(({ to }) => to);
  await phone.drive([...dropoff.legs[0], ...drivenThrough, ...dropoff.legs[2].slice(0, 30)]);
  await director.sees(t('messages.alerts.may_be_aboard'));
  await director.sees(t('director.next', { name: dropoff.stops[2].name }));
  await shot(director, 'director');

  await director.tap(t('messages.alerts.may_be_aboard'));
  await shot(director, 'director-trip');
  await director.tap('한시우,');
  await shot(director, 'director-student');
  await director.tap(t('common.close'));

  await director.tap(t('director.writeTo', { name: demo.driver.displayName }));
  await director.fill(t('messages.write'), '네, 천천히 오세요. 지우는 도서관에 내려 주세요.');
  await director.tap(t('messages.send'));
  await shot(director, 'thread');
  await shot(phone, 'messages');

  await phone.tap(t('messages.close'));
  await endTrip(phone);
  await director.back();
  await director.sees(t('director.seatsChecked'));
  await shot(director, 'director-trip-ended');
  const [clockNote] = t('director.clockAhead', { by: '|' }).split('|');
  await director.page.getByText(clockNote).scrollIntoViewIfNeeded();
  await shot(director, 'director-trip-clock');
  await director.back();
  await director.tap(t('director.earlierTrips'));
  await shot(director, 'earlier-trips');
  await director.set({ airplane: true });
  await director.tap(t('director.dayBefore'));
  await shot(director, 'earlier-trips-offline');
};
