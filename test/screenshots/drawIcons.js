// Draws the app's icons and splash from app/assets/mark.svg. Run it after changing the mark.
import { readFileSync, writeFileSync } from 'node:fs';

import { launchChromium } from '../support/chromium.js';

const [YELLOW, NAVY] = ['#FFC72C', '#14213D'];
const PICTURES = {
  icon: { size: 1024, share: 0.74, color: NAVY, ground: YELLOW },
  // Android's launchers crop these two to the middle two thirds.
  'adaptive-icon': { size: 1024, share: 0.5, color: NAVY },
  'monochrome-icon': { size: 1024, share: 0.5, color: '#fff' },
  splash: { size: 512, share: 1, color: NAVY },
  'notification-icon': { size: 96, share: 0.96, color: '#fff' },
};

const asset = (name) => new URL(`../../app/assets/${name}`, import.meta.url);
const browser = await launchChromium();
for (const [name, { size, share, color, ground = 'none' }] of Object.entries(PICTURES)) {
  const page = await browser.newPage({ viewport: { width: size, height: size } });
  await page.setContent(`
    <body style="margin: 0; height: 100vh; display: grid; place-items: center; background: ${ground}">
      <div style="display: grid; width: ${size * share}px; color: ${color}">
        ${readFileSync(asset('mark.svg'))}
      </div>
    </body>`);
  writeFileSync(asset(`${name}.png`), await page.screenshot({ omitBackground: true }));
}
await browser.close();
