import { Eta } from 'eta';
import { createHash } from 'node:crypto';
import { readFileSync } from 'node:fs';
import { fileURLToPath } from 'node:url';

const beside = (path) => fileURLToPath(new URL(path, import.meta.url));

const eta = new Eta({ views: beside('views'), cache: true, rmWhitespace: true });

// A browser hashes inline text with plain line feeds, whatever the checkout's line endings are.
const inline = (file) => readFileSync(beside(`public/${file}`), 'utf8').replace(/\r?\n\s*/g, '\n');
const assets = {
  style: ['base.css', 'hero.css', 'cards.css'].map(inline).join(''),
  script: inline('refresh.js'),
};
const hashOf = (text) => `'sha256-${createHash('sha256').update(text).digest('base64')}'`;

const HEADERS = {
  'cache-control': 'no-store',
  'x-robots-tag': 'noindex, nofollow',
  // Takes the place of helmet's, whose upgrade-insecure-requests breaks the form over plain http.
  'content-security-policy': [
    `default-src 'none'`,
    `style-src ${hashOf(assets.style)}`,
    `script-src ${hashOf(assets.script)}`,
    `img-src data:`,
    `connect-src 'self'`,
    `form-action 'self'`,
    `base-uri 'none'`,
    `frame-ancestors 'none'`,
  ].join('; '),
};

/** Sends a view as one self-contained page that nothing may cache, index or frame. */
export const render = (response, view, data) => {
  response.set(HEADERS).send(eta.render(view, { ...data, ...assets }));
};
