/** Signs a test login in on a handset, in place of whoever is signed in there. */
export const signIn = async (handset, { phone, pin }) => {
  handset.launch();
  const { session } = handset.core;
  const { user, needsPin } = session.store.get();
  if (user?.phone === phone && !needsPin) return;
  if (user && user.phone !== phone) await session.signOut();
  await session.signIn({ phone, pin });
};

/** Does what a driver would, up to Start Trip, with the director watching. */
export const showTrip = async ({ driver, director }, logins) => {
  driver.phone.set({ airplane: false, foreground: 'granted', background: 'granted' });
  await Promise.all([signIn(driver, logins.driver), signIn(director, logins.director)]);
  for (const { core } of [driver, director]) await core.readiness.askNotifications();

  const { readiness, routes, trips } = driver.core;
  if (trips.store.get().trip?.state === 'active') return;
  // Reloading the page is a reinstall, which leaves the last trip running on the server.
  await trips.catchUp();
  if (trips.store.get().offer) await trips.endOffer();
  await trips.dismiss();
  await readiness.agree();
  await routes.refresh();
  await trips.start(routes.store.get().routes.find(({ stops }) => stops.length));
};
