// Exports the Android and iOS production bundles, and fails if either holds anything from dev/.
import assert from 'node:assert/strict';
import { once } from 'node:events';
import { readFileSync, readdirSync } from 'node:fs';

import { spawnExpo } from '../dev/tools/expo.js';

const PLATFORMS = ['android', 'ios'];

const args = PLATFORMS.flatMap((platform) => ['--platform', platform]);
const expo = spawnExpo('app', ['export', ...args, '--source-maps', '--no-bytecode'], {
  env: { EXPO_PUBLIC_API_URL: 'https://bus.example.com' },
  stdio: ['ignore', 'ignore', 'inherit'],
});
assert.deepEqual(await once(expo, 'exit'), [0, null], 'The export failed.');

for (const platform of PLATFORMS) {
  const folder = new URL(`../app/dist/_expo/static/js/${platform}/`, import.meta.url);
  const map = readdirSync(folder).find((name) => name.endsWith('.map'));
  const { sources } = JSON.parse(readFileSync(new URL(map, folder)));
  const ours = sources.filter((path) => path.startsWith('/') && !path.includes('/node_modules/'));
  assert.ok(ours.includes('/app/index.js'), `The ${platform} bundle lacks the production entry.`);
  const strays = ours.filter((path) => !/^\/(app|rules)\//.test(path) || path.includes('/test/'));
  assert.deepEqual(strays, [], `The ${platform} bundle holds more than the product.`);
  console.log(`${platform}: ${ours.length} of our files, all from app/ and rules/`);
}
