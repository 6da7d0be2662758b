// `npm run soak -- --trips N --seed S`: the real trip code against the real server, on phones that
// misbehave at random. Trip i has the seed S + i, so `--trips 1` repeats any one of them.
import { parseArgs } from 'node:util';

import { judge } from './judge.js';
import { playTrip } from './playTrip.js';
import { openSite } from '../../server/test/support/site.js';

const SIDE_BY_SIDE = 4;

const { values } = parseArgs({
  options: {
    trips: { type: 'string', default: '20' },
    seed: { type: 'string', default: String(Math.floor(Math.random() * 1e9)) },
  },
});
if (![values.trips, values.seed].every((value) => /^\d+$/.test(value))) {
  console.error('--trips and --seed must be whole numbers.');
  process.exit(2);
}

const seeds = Array.from({ length: Number(values.trips) }, (_, i) => Number(values.seed) + i);
const totals = { points: 0, marks: 0, excused: 0, capped: 0, deaths: 0, failed: 0 };
const struck = {};

const addTo = (sums, counts) => {
  for (const [name, count] of Object.entries(counts)) sums[name] = (sums[name] ?? 0) + count;
};

const site = await openSite();
const director = await site.newDirector();

const tryTrip = async (seed, colleague) => {
  const played = await playTrip(site, { director, colleague, seed });
  const { faults, ...counts } = await judge(site, played);
  addTo(totals, { ...counts, deaths: played.phone.deaths.length });
  addTo(struck, played.phone.faults.happened);
  return faults;
};

const work = async () => {
  const colleague = await site.newDriver(director);
  for (let seed; (seed = seeds.shift()) !== undefined;) {
    const faults = await tryTrip(seed, colleague).catch((error) => [error.stack]);
    if (faults.length === 0) continue;
    totals.failed += 1;
    console.error(`Seed ${seed} failed: ${faults.join('; ')}`);
    console.error(`  npm run soak -- --trips 1 --seed ${seed}`);
  }
};
await Promise.all(Array.from({ length: SIDE_BY_SIDE }, work)).finally(site.close);

const strikes = Object.entries(struck).map(([fault, count]) => `${fault} ${count}`);
console.log(`Faults: ${strikes.sort().join(', ')}.`);
console.log(
  `${values.trips} trips from seed ${values.seed}: ${totals.failed} failed. ${totals.points} points and ${totals.marks} marks stored, through ${totals.deaths} kills.`
);
console.log(
  `Fixes excused: ${totals.excused} lost to a kill before any write, ${totals.capped} past the queue's cap.`
);
process.exitCode = totals.failed > 0 ? 1 : 0;
