import { signedIn } from '../../support/driver.js';

export default async ({ demo, openPhone, shot }) => {
  const phone = await signedIn(openPhone, demo.director);
  const { t } = phone;
  const visit = async (button, name) => {
    await phone.tap(button);
    await shot(phone, name);
  };

  await visit(t('academy.title'), 'academy-students');
  await visit('김하준', 'academy-student');
  await visit(t('academy.student.markAbsent'), 'academy-student-absent');
  await visit(t('academy.student.edit'), 'academy-student-form');
  await visit(t('academy.student.addStop'), 'academy-student-stop');
  await phone.tap(t('common.cancel'));
  await phone.back();
  await phone.back();

  await phone.choose('tab', t('academy.tab.routes'));
  await shot(phone, 'academy-routes');
  await visit(demo.routes.pickup.name, 'academy-route');
  await visit(demo.routes.pickup.stops[0].name, 'academy-stop-form');
  await phone.back();
  await visit(t('academy.route.edit'), 'academy-route-form');
  await phone.back();
  await phone.back();

  await phone.choose('tab', t('academy.tab.drivers'));
  await shot(phone, 'academy-drivers');
  await visit(demo.driver.displayName, 'academy-driver');
  await phone.back();
  await phone.tap(t('academy.add.drivers'));
  await phone.fill(t('academy.name'), '정기사');
  await phone.fill(t('academy.phone'), demo.driver.phone);
  await phone.tap(t('common.save'));
  await phone.sees(t('errors.phone_taken'));
  await shot(phone, 'academy-driver-form');
  await phone.fill(t('academy.phone'), '010-0000-0004');
  await phone.tap(t('common.save'));
  await phone.sees(t('academy.pin.once'));
  await shot(phone, 'academy-driver-pin');
};
