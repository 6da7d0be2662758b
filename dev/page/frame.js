const SHOWN_MS = 5000;
const LANGUAGE = navigator.language.startsWith('ko') ? 'ko' : 'en';
const clock = new Intl.DateTimeFormat('en-GB', { timeStyle: 'short', timeZone: 'Asia/Seoul' });

/** Draws what the phone's own system would: status bar, lock screen, home screen and banners. */
const drawSystem = (section, handset) => {
  const find = (selector) => section.querySelector(selector);
  const write = (selector, text) => {
    for (const part of section.querySelectorAll(selector)) part.textContent = text;
  };
  const banner = find('.banner');
  let announced, hiding;

  const announce = (notification) => {
    announced = notification;
    write('.banner b', notification.title);
    write('.banner span', notification.body);
    banner.hidden = false;
    clearTimeout(hiding);
    hiding = setTimeout(() => (banner.hidden = true), SHOWN_MS);
  };

  for (const cover of section.querySelectorAll('.cover')) cover.onclick = handset.launch;
  banner.onclick = () => {
    banner.hidden = true;
    handset.launch();
    handset.phone.tapNotification(announced.id);
  };
  handset.phone.subscribe(({ now, airplane, screenOn, inFront, serviceNotification, ...seen }) => {
    write('time', clock.format(now));
    write('.signal', airplane ? '✈' : 'LTE');
    write('.service', serviceNotification?.title ?? '');
    write('.spoken', seen.tracking && seen.spoken.length ? `Spoken: ${seen.spoken.at(-1)}` : '');
    find('.locked').hidden = screenOn;
    find('.home').hidden = !screenOn || inFront;
    if (seen.shown.at(-1) !== announced) announce(seen.shown.at(-1));
  });
};

/** Puts a running phone into `section`, and returns its handset. */
export const openFrame = async (section) => {
  section.append(document.querySelector('#handset').content.cloneNode(true));
  const iframe = section.querySelector('iframe');
  iframe.title = `The ${section.id}'s phone`;
  iframe.src = `/handset?language=${LANGUAGE}`;
  await new Promise((resolve) => (iframe.onload = resolve));
  // The bundler reloads the app after some edits, and that makes a new phone.
  iframe.onload = () => location.reload();

  const { handset } = iframe.contentWindow;
  drawSystem(section, handset);
  handset.launch();
  handset.autopilot.run();
  return handset;
};
