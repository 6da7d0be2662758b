// Draws every scene in scenes/ in every variant, into screenshots/, and runs axe on each picture.
// Usage: npm run screenshots -- [scene ...] [--only variant ...]
import { readdirSync } from 'node:fs';
import { basename } from 'node:path';
import { parseArgs } from 'node:util';

import { takeShot } from './shot.js';
import { fillWithAcademy } from '../../dev/demo/fill.js';
import { openProduct } from '../support/product.js';

const SMALL_WITH_LARGE_TEXT = { width: 360, height: 640, textPercent: 200 };
const VARIANTS = {
  'ko-regular': { language: 'ko' },
  'en-regular': { language: 'en' },
  'ko-large': { language: 'ko', ...SMALL_WITH_LARGE_TEXT },
  'en-large': { language: 'en', ...SMALL_WITH_LARGE_TEXT },
  'ko-dark': { language: 'ko', dark: true },
};

const { values, positionals } = parseArgs({
  allowPositionals: true,
  options: {
    only: { type: 'string', multiple: true, default: Object.keys(VARIANTS) },
    density: { type: 'string', default: '1' },
  },
});
const everyScene = readdirSync(new URL('scenes', import.meta.url)).map((f) => basename(f, '.js'));

/** Until the demo's first run is next due, 14:30 in Seoul, so that the pictures show its times. */
const untilFirstRun = (now) => (new Date(now).setUTCHours(24 + 5, 30, 0, 0) - now) % 86_400_000;

const play = async (scene, variant) => {
  const look = { ...VARIANTS[variant], density: Number(values.density) };
  const product = await openProduct();
  try {
    product.site.clock.advance(untilFirstRun(Date.now()));
    const { default: act } = await import(`./scenes/${scene}.js`);
    await act({
      product,
      demo: await fillWithAcademy(product.site),
      language: look.language,
      openPhone: (options) => product.openPhone({ ...look, ...options }),
      openPage: () => product.openPage(look),
      async shot({ page }, name) {
        for (const fault of await takeShot(page, `screenshots/${variant}/${name}.png`)) {
          console.error(`axe, ${variant}/${name}: ${fault}`);
          process.exitCode = 1;
        }
      },
    });
    console.log(`${variant}: ${scene}`);
  } finally {
    await product.close();
  }
};

for (const scene of positionals.length ? positionals : everyScene) {
  for (const variant of values.only) await play(scene, variant);
}
