// Keeps the page current by fetching it again and swapping its live parts. The reply box is not
// one of them, so nothing typed is lost.

const DURING_TRIP_MS = 5000;
const OTHERWISE_MS = 20000;
const GIVE_UP_MS = 10000;
const GLIDE = { duration: 900, easing: 'ease-in-out' };

const offline = document.getElementById('offline');
const buses = () => [...document.querySelectorAll('.bus')];
const parts = [...document.querySelectorAll('[data-live]')];
const shown = new Map(parts.map((part) => [part, part.innerHTML]));
let timer, asking;

const show = (page) => {
  const before = buses().map((bus) => getComputedStyle(bus).transform);
  for (const part of parts) {
    const html = page.getElementById(part.id).innerHTML;
    if (html !== shown.get(part)) part.innerHTML = html;
    shown.set(part, html);
  }
  if (buses().length !== before.length || matchMedia('(prefers-reduced-motion)').matches) return;
  buses().forEach((bus, i) => {
    const transform = [before[i], getComputedStyle(bus).transform];
    if (transform[0] !== transform[1]) bus.animate({ transform }, GLIDE);
  });
};

const schedule = () => {
  clearTimeout(timer);
  const isUrgent = document.querySelector('.map') || !offline.hidden;
  timer = setTimeout(refresh, isUrgent ? DURING_TRIP_MS : OTHERWISE_MS);
};

const refresh = async () => {
  if (document.hidden || asking) return;
  asking = true;
  const request = new AbortController();
  setTimeout(() => request.abort(), GIVE_UP_MS);
  try {
    const answer = await fetch(location.pathname, { signal: request.signal });
    const page = new DOMParser().parseFromString(await answer.text(), 'text/html');
    if (page.querySelector('.gone')) return location.replace(location.pathname);
    show(page);
    offline.hidden = true;
  } catch {
    offline.hidden = false;
  }
  document.body.classList.toggle('outdated', !offline.hidden);
  asking = false;
  return schedule();
};

// "3 s ago" stops being true while the page is put away.
document.addEventListener('visibilitychange', () => {
  document.body.classList.add('outdated');
  refresh();
});
addEventListener('online', refresh);
addEventListener('offline', refresh);

document.addEventListener('click', (event) => {
  if (!event.target.closest('.pill a')) return;
  event.preventDefault();
  refresh();
});

// Sent with no connection, the reply would give way to the browser's error page.
document.addEventListener('submit', (event) => {
  if (navigator.onLine) return;
  event.preventDefault();
  refresh();
});

// A reload must neither send the reply again nor say again that it was sent.
history.replaceState(null, '', location.pathname + location.hash);

schedule();
