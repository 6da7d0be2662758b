import { place } from '../../server/test/support/site.js';
import { createBareHandset } from '../handset/withoutScreens.js';
import { createRandom } from '../phone/random.js';

const STOPS = 3;
const MOTORWAY = { to: place(-120_000), speedMps: 22 };

const layOutStops = (random) => {
  let north = 0;
  return Array.from({ length: STOPS }, () =>
    place((north += random.between(250, 700)), random.between(-200, 200))
  );
};

/** What a driver and their surroundings do between two stretches of road, each with its chance. */
const happenings = ({ handset, random, students, marks }) => [
  [0.35, () => handset.phone.set({ screenOn: false })],
  [0.15, () => handset.act()],
  [0.25, () => handset.phone.set({ airplane: random.chance(0.5) })],
  [0.15, () => handset.phone.set({ accuracyM: random.pick([5, 8, 15, 80]) })],
  [0.06, () => handset.forceQuit()],
  [
    0.2,
    async () => {
      const { id } = random.pick(students);
      if (marks.has(id)) return;
      marks.set(id, random.pick(['absent', 'not_boarded']));
      await handset.act(({ trips }) => trips.mark(id, marks.get(id)));
    },
  ],
];

const changeDriver = async (handset, driver) => {
  await handset.act(({ session }) => session.signOut());
  handset.phone.set({ airplane: false });
  await handset.signIn(driver);
  await handset.phone.advance(30_000);
};

/** One trip on an unkind phone, from Start until its queue is empty. Returns what there is to judge. */
export const playTrip = async (site, { director, colleague, seed }) => {
  const random = createRandom(seed, 'driver');
  const stops = layOutStops(random);
  const direction = random.pick(['pickup', 'dropoff']);
  const world = await site.newRoute({ director, stops, direction, riders: [2, 2, 1] });
  const handset = createBareHandset({ apiUrl: site.url, seed, at: place(0) });
  const { phone } = handset;
  const played = { ...world, handset, phone, random, marks: new Map(), stoppedAt: Infinity };

  await handset.signIn(world.driver);
  const outrunsQueue = random.chance(0.01);
  phone.set({ airplane: outrunsQueue || random.chance(0.3) });
  phone.faults.mix();
  await handset.start(world.route.id);
  Object.assign(played, { tripId: handset.view().trip.id, startedAt: phone.trueNow() });
  phone.subscribe(({ tracking }) => {
    if (!tracking) played.stoppedAt = Math.min(played.stoppedAt, phone.trueNow());
  });

  if (outrunsQueue) {
    // Over an hour and a half, these two would cut the trip short.
    phone.faults.set({ clockJump: 0, silentTask: 0 });
    phone.set({ screenOn: false });
    phone.moveTo(MOTORWAY.to);
    phone.drive([{ ...MOTORWAY, to: place(0) }]);
    await phone.driveToEnd();
  }
  phone.drive(stops.flatMap((to) => [{ to, speedMps: random.between(5, 14) }, { haltMs: 25_000 }]));
  while (phone.state().driving) {
    for (const [chance, happen] of happenings(played)) if (random.chance(chance)) await happen();
    await phone.advance(random.between(3000, 30_000));
  }
  await handset.end();

  phone.drive([{ to: place(0) }]);
  await phone.advance(30_000);
  phone.faults.clear();
  if (phone.state().airplane && random.chance(0.5)) {
    await changeDriver(handset, colleague);
    await changeDriver(handset, world.driver);
  }
  phone.set({ airplane: false });
  await handset.act();
  await phone.advance(60_000);
  return played;
};
