import { element } from './element.js';

const POLL_MS = 700;

const withLinks = (text) =>
  text
    .split(/(https?:\/\/\S+)/)
    .map((part, i) => (i % 2 ? element('a', { href: part, target: '_blank' }, part) : part));

/** Keeps `list` filled with what the server has sent, newest first. */
export const followTexts = (list) => {
  const seen = new Set();
  const poll = async () => {
    const texts = await (await fetch('/devpage/texts')).json();
    for (const { id, to, text } of texts.filter((each) => !seen.has(each.id))) {
      seen.add(id);
      list.prepend(element('li', {}, element('small', {}, `To ${to}`), ...withLinks(text)));
    }
    setTimeout(poll, POLL_MS);
  };
  poll();
};
