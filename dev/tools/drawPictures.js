// Draws the icons and the splash from app/assets/mark.svg, and the native map's markers from
// app/src/styles/map.js. Run it after changing either.
import { readFileSync, writeFileSync } from 'node:fs';

import { launchChromium } from './chromium.js';
import { markers, strokes } from '../../app/src/styles/map.js';

const { fill: YELLOW, ink: NAVY } = markers.next;
const ICONS = {
  icon: { size: 1024, share: 0.74, color: NAVY, ground: YELLOW },
  // Android's launchers crop these two to the middle two thirds.
  'adaptive-icon': { size: 1024, share: 0.5, color: NAVY },
  'monochrome-icon': { size: 1024, share: 0.5, color: 'white' },
  splash: { size: 512, share: 1, color: NAVY },
  'notification-icon': { size: 96, share: 0.96, color: 'white' },
};

const asset = (name) => new URL(`../../app/assets/${name}`, import.meta.url);
const browser = await launchChromium();

const draw = async (name, svg, { size, share = 1, color = 'black', ground = 'none' }) => {
  const page = await browser.newPage({ viewport: { width: size, height: size } });
  await page.setContent(`
    <body style="margin: 0; height: 100vh; display: grid; place-items: center; background: ${ground}">
      <div style="display: grid; width: ${size * share}px; color: ${color}">${svg}</div>
    </body>`);
  writeFileSync(asset(`${name}.png`), await page.screenshot({ omitBackground: true }));
};

for (const [name, look] of Object.entries(ICONS)) {
  await draw(name, readFileSync(asset('mark.svg')), look);
}
for (const [name, { radius, fill, ring, ink, sign = '' }] of Object.entries(markers)) {
  const edge = radius + strokes.ring;
  const svg = `
    <svg viewBox="${-edge} ${-edge} ${2 * edge} ${2 * edge}" stroke-linecap="round" stroke-linejoin="round">
      <circle r="${radius}" fill="${fill}" stroke="${ring}" stroke-width="${strokes.ring}" />
      <path d="${sign}" fill="none" stroke="${ink}" stroke-width="${strokes.sign}" />
    </svg>`;
  await draw(`markers/${name}@3x`, svg, { size: 6 * edge });
}
await browser.close();
