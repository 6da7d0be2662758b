import { connectControls } from './controls.js';
import { element } from './element.js';
import { openFrame } from './frame.js';
import { followTexts } from './texts.js';
import { showTrip, signIn } from './tour.js';

const ROLES = {
  driver: 'Driver',
  secondDriver: 'Second driver',
  idleDriver: 'Driver with no routes',
  director: 'Director',
};

followTexts(document.querySelector('#texts'));

const [logins, driver, director] = await Promise.all([
  fetch('/devpage/logins').then((answer) => answer.json()),
  openFrame(document.querySelector('#driver')),
  openFrame(document.querySelector('#director')),
]);

const offer = (button, action) => {
  button.disabled = false;
  button.onclick = async () => {
    button.disabled = true;
    await action().catch((error) => alert(error.message));
    button.disabled = false;
  };
  return button;
};

for (const [key, login] of Object.entries(logins)) {
  const numbers = element('small', {}, `${login.phone} · PIN ${login.pin}`);
  const button = element('button', {}, element('b', {}, ROLES[key]), numbers);
  const handset = key === 'director' ? director : driver;
  document.querySelector('#logins').append(offer(button, () => signIn(handset, login)));
}
connectControls(document.querySelector('#controls'), driver);
offer(document.querySelector('#tour'), () => showTrip({ driver, director }, logins));
