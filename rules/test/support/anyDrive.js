import fc from 'fast-check';

/** Metres north. The circles of the second and third overlap. */
export const STOPS = [400, 900, 980, 1500, 2100];

const MOVES = {
  serve: (bus, north) => bus.drive(north).halt(20_000),
  driveThrough: (bus, north) => bus.drive(north),
  crawl: (bus, north) => bus.drive(north - 40).drive(north, 0, 3),
  bypass: (bus, north) => bus.drive(north - 100, 200).drive(north + 100, 200),
  stray: (bus, north) => bus.drive(north).halt(10_000).fix(north, 150).fix(north),
  teleport: (bus, north) => bus.drive(north).fix(90_000).fix(north).halt(10_000),
  tunnel: (bus, north) => bus.fix(north + 100, 0, { afterMs: 60_000, speedMps: 10 }),
  lateFix: (bus, north) =>
    bus
      .drive(north)
      .fix(north - 200, 0, { late: true })
      .fix(north),
  goBack: (bus) => bus.drive(STOPS[0]).halt(20_000),
};

/** What a bus does at each of `STOPS`, as an arbitrary of fast-check. */
export const anyDrive = fc.tuple(...STOPS.map(() => fc.constantFrom(...Object.keys(MOVES))));

/** Has a recorder drive one of those. */
export const play = (bus, moves) => {
  moves.forEach((move, i) => MOVES[move](bus, STOPS[i]));
  return bus.drive(bus.north + 200, bus.east);
};
