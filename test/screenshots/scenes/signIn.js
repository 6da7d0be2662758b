export default async ({ demo, openPhone, shot }) => {
  const phone = await openPhone();
  const { t } = phone;
  await phone.sees(t('signIn.help'));
  await shot(phone, 'sign-in');

  await phone.fill(t('signIn.phone'), demo.driver.phone);
  await phone.fill(t('signIn.pin'), '12');
  await phone.tap(t('signIn.submit'));
  await phone.set({ airplane: true });
  await shot(phone, 'sign-in-offline');

  await phone.set({ airplane: false });
  await phone.signIn(demo.idleDriver);
  await phone.sees(t('routes.none'));
  await shot(phone, 'routes-empty');

  await phone.tap(t('common.settings'));
  await shot(phone, 'settings');
};
