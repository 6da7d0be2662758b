import express from 'express';
import { fileURLToPath } from 'node:url';

import { openPhone } from './phone.js';
import { openFront } from '../../dev/serve/front.js';
import { launchChromium } from '../../dev/tools/chromium.js';
import { openSite } from '../../server/test/support/site.js';

const BUNDLE = fileURLToPath(new URL('../../dev/dist', import.meta.url));
const PATIENCE_MS = 30_000;

// As a phone's own setting does, this enlarges text and leaves icons alone.
const enlargeText = (percent) => {
  const sheet = new CSSStyleSheet();
  sheet.replaceSync(`
    html { text-size-adjust: ${percent}% !important }
    svg, [style*='material-community'] { text-size-adjust: 100% }`);
  document.adoptedStyleSheets = [sheet];
};

/** The whole product: the real server on a scratch database, the app's web bundle, and Chromium. */
export const openProduct = async (openServer = openSite) => {
  const site = await openServer();
  const browser = await launchChromium();
  let target = site.url;
  const front = await openFront({ port: 0, pages: express.static(BUNDLE), targetOf: () => target });

  /** A phone-sized browser page. */
  const openPage = async ({ width = 390, height = 844, textPercent = 100, dark, density } = {}) => {
    const page = await browser.newPage({
      viewport: { width, height },
      deviceScaleFactor: density,
      isMobile: true,
      colorScheme: dark ? 'dark' : 'light',
      timezoneId: 'Asia/Seoul',
    });
    page.setDefaultTimeout(PATIENCE_MS);
    await page.addInitScript(enlargeText, textPercent);
    return page;
  };

  return {
    site,
    openPage,
    openPhone: async (options = {}) =>
      openPhone(await openPage(options), front.url, { startAt: site.clock.now(), ...options }),
    /** Points the phones at another server process, as a proxy would after a restart. */
    routeTo: (url) => (target = url),
    async close() {
      await browser.close();
      front.close();
      await site.close();
    },
  };
};
