import axe from 'axe-core';

const SERIOUS = ['serious', 'critical'];
const SETTLE_MS = 250;
// A spinner never holds still.
const MOST_TRIES = 8;

/** Saves a picture of the page once it holds still, and returns what axe finds serious in it. */
export const takeShot = async (page, path) => {
  // A finger leaves no hover behind.
  await page.mouse.move(0, 0);
  let last = Buffer.of();
  for (let tries = 0; tries < MOST_TRIES; tries += 1) {
    await page.waitForTimeout(SETTLE_MS);
    const picture = await page.screenshot({ path });
    if (picture.equals(last)) break;
    last = picture;
  }
  if (!(await page.evaluate(() => 'axe' in window))) await page.evaluate(axe.source);
  const { violations } = await page.evaluate(() => window.axe.run({ resultTypes: ['violations'] }));
  return violations
    .filter(({ impact }) => SERIOUS.includes(impact))
    .map(({ id, nodes }) => `${id}: ${nodes[0].failureSummary} ${nodes[0].html.slice(0, 200)}`);
};
