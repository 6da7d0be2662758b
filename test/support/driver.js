// A driver's usual taps, for tests and screenshots.

/** A phone with every permission, signed in as `user`. */
export const signedIn = async (openPhone, user, options) => {
  const phone = await openPhone({ ready: true, ...options });
  await phone.signIn(user);
  return phone;
};

/** From Route List to the driving screen, with the bus at the start of a demo route. */
export const startTrip = async (phone, route) => {
  await phone.moveTo(route.road[0]);
  await phone.tap(route.name);
  await phone.tap(phone.t('routes.startTrip'));
  await phone.sees(phone.t('driving.allStops'));
};

/** Marks a student through their dialog. */
export const mark = async (phone, name, status) => {
  await phone.tap(`${name},`);
  await phone.tap(phone.t(`driving.markEffect.${status}`));
  await phone.seesNo(phone.t(`driving.markEffect.${status}`));
};

/** From the driving screen to the summary. */
export const endTrip = async (phone) => {
  await phone.tap(phone.t('driving.endTrip'));
  await phone.tap(phone.t('driving.end.checked'));
  await phone.sees(phone.t('driving.summary.endedBy.driver'));
};

/** Drives each stretch of `legs` and marks a stop at its end. */
export const markStops = async (phone, stretches, before = 0) => {
  for (const [i, legs] of stretches.entries()) {
    await phone.drive(legs);
    await phone.tap(phone.t('recording.markStop'));
    await phone.sees(phone.t('recording.marked', { count: before + i + 1 }));
  }
};
