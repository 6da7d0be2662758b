import { watchRedraws } from './redraws.js';
import { translate } from '../../app/src/i18n/index.js';

const GRANTED = { foreground: 'granted', background: 'granted', notifications: 'granted' };
const PASSED_ON = ['set', 'advance', 'moveTo', 'park', 'state', 'tapNotification'];

/**
 * The app on a stand-in phone in `page`. A `ready` phone has every permission, and its driver has
 * agreed to the disclosure. The phone's time passes only in `advance` and `drive`.
 */
export const openPhone = async (page, url, options) => {
  const { language = 'en', ready, settings, startAt } = options;
  if (options.watchRedraws) await page.addInitScript(watchRedraws);
  const errors = [];
  page.on('pageerror', (error) => {
    errors.push(error);
    console.error(error);
  });
  await page.goto(`${url}/?${new URLSearchParams({ language, startAt })}`);

  const call = (name) => (value) =>
    page.evaluate(([method, given]) => window.handset.phone[method](given), [name, value]);
  const visible = (locator) => locator.filter({ visible: true });

  const phone = {
    ...Object.fromEntries(PASSED_ON.map((name) => [name, call(name)])),
    page,
    /** What the app has thrown and not caught. */
    errors,
    t: (key, values) => translate(language, key, values),

    /** The topmost button whose spoken name holds `name`. */
    button: (name) => visible(page.getByRole('button', { name })).last(),
    tap: (name) => phone.button(name).click(),
    /** Taps a button that asks first, and then says yes. */
    async confirm(topic) {
      const name = phone.t(`${topic}.label`);
      await phone.tap(name);
      await page.getByRole('dialog').getByRole('button', { name }).click();
    },
    back: () => phone.tap(new RegExp(`^${phone.t('common.back')}$`)),
    /** Picks a radio button, a check box or a tab. */
    choose: (role, name) => visible(page.getByRole(role, { name })).last().click(),
    fill: (label, text) =>
      visible(page.getByLabel(label, { exact: true }))
        .last()
        .fill(text),
    sees: (text) => visible(page.getByText(text)).first().waitFor(),
    seesNo: (text) => visible(page.getByText(text)).first().waitFor({ state: 'detached' }),

    /** Gives the bus its way, which it follows as time passes. */
    setOff: call('drive'),
    async drive(legs) {
      await phone.setOff(legs);
      await call('driveToEnd')();
    },
    launch: () => page.evaluate(() => window.handset.launch()),
    forceQuit: () => page.evaluate(() => window.handset.forceQuit()),
    close: () => page.close(),

    async signIn({ phone: number, pin }) {
      await phone.fill(phone.t('signIn.phone'), number);
      await phone.fill(phone.t('signIn.pin'), pin);
      await phone.tap(phone.t('signIn.submit'));
      await page.waitForFunction(() => window.handset.core.session.store.get().user);
      if (ready) await page.evaluate(() => window.handset.core.readiness.agree());
    },
  };
  await phone.set({ ...(ready && GRANTED), ...settings });
  await phone.launch();
  return phone;
};
