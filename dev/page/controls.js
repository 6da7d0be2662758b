import { element } from './element.js';

const setting = (name, bad, good) => (phone, on) => phone.set({ [name]: on ? bad : good });
const faults =
  (chance, ...names) =>
  (phone, on) =>
    phone.faults.set(Object.fromEntries(names.map((name) => [name, on ? chance : 0])));

const TROUBLES = {
  'Location switched off': setting('servicesOn', false, true),
  'Approximate location': setting('precise', false, true),
  'Weak GPS': setting('accuracyM', 120, 8),
  'Notifications denied': setting('notifications', 'denied', 'granted'),
  'Battery saving': setting('batteryRestricted', true, false),
  'Clock an hour ahead': setting('clockOffsetMs', 3_600_000, 0),
  'Fixes 1,024 weeks old': setting('fixOffsetMs', -1024 * 7 * 86_400_000, 0),
  'A cached first fix': faults(1, 'cachedFirstFix'),
  'Fixes in jumbled clumps': faults(0.3, 'clump', 'reorder', 'overlap'),
  'The task goes silent': faults(0.05, 'silentTask'),
  'Dies between writes': faults(0.02, 'dieAtWrite'),
  'Storage fails': faults(0.3, 'failRead', 'failWrite', 'failSecureRead', 'failSecureWrite'),
  'Requests get lost or hang': faults(0.25, 'loseRequest', 'loseAnswer', 'hang'),
  'A Wi-Fi login page': faults(1, 'loginPage'),
};

/** Ties the form's switches to a handset, both ways. */
export const connectControls = (form, { phone, autopilot, forceQuit }) => {
  const { airplane, screenOff, permission, pace } = form.elements;
  autopilot.pace = Number(pace.value);
  form.onchange = () => (autopilot.pace = Number(pace.value));
  form.elements.forceQuit.onclick = forceQuit;
  airplane.onchange = () => phone.set({ airplane: airplane.checked });
  screenOff.onchange = () => phone.set({ screenOn: !screenOff.checked });
  permission.onchange = () => {
    const [foreground, background] = permission.value.split(' ');
    phone.set({ foreground, background });
  };
  phone.subscribe((state) => {
    airplane.checked = state.airplane;
    screenOff.checked = !state.screenOn;
    const held = `${state.foreground} ${state.background}`;
    if (permission.value !== held) permission.value = held;
  });

  for (const [label, apply] of Object.entries(TROUBLES)) {
    const onchange = ({ target }) => apply(phone, target.checked);
    const toggle = element('input', { type: 'checkbox', role: 'switch', onchange });
    form.querySelector('#troubles').append(element('label', {}, label, toggle));
  }
};
