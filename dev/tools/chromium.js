import { existsSync } from 'node:fs';
import { delimiter, join } from 'node:path';
import { chromium } from 'playwright-core';

const NAMES = ['chromium', 'chromium-browser', 'google-chrome'];

const onPath = () =>
  NAMES.flatMap((name) => process.env.PATH.split(delimiter).map((dir) => join(dir, name))).find(
    existsSync
  );

/** Starts the system's Chromium: the one in `CHROMIUM_PATH`, or else the one on the PATH. */
export const launchChromium = () => {
  const executablePath = process.env.CHROMIUM_PATH ?? onPath();
  if (!executablePath) throw new Error('Chromium is not on the PATH. Set CHROMIUM_PATH to it.');
  return chromium.launch({ executablePath, args: ['--disable-gpu', '--disable-quic'] });
};
