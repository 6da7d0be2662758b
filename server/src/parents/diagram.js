import { decodePath } from '@majung/rules/path';
import { cornersOf, fitView } from '@majung/rules/viewport';
import simplify from 'simplify-js';

const FRAME = { width: 390, height: 300, padding: { top: 52, right: 40, bottom: 40, left: 40 } };
// Keeps the page small however long and winding the route is.
const MOST_CORNERS = 400;
const SCALES_M = [100, 200, 500, 1000, 2000, 5000, 10_000, 20_000, 50_000];
const SHORTEST_SCALE = 30;

// About 500 m, and the 45 m that the frame's padding always has room for.
const GROWTH_DEG = 0.005;
const SLACK_DEG = 0.0004;

/** The box around a route. It grows in steps to hold the bus, which would else stick to its edge. */
const boxAround = (route, bus) =>
  cornersOf(route).map((corner, i) => {
    const outward = i === 0 ? -1 : 1;
    const grow = (axis) => {
      const beyond = bus ? (bus[axis] - corner[axis]) * outward - SLACK_DEG : 0;
      return corner[axis] + Math.max(0, Math.ceil(beyond / GROWTH_DEG)) * GROWTH_DEG * outward;
    };
    return { lat: grow('lat'), lng: grow('lng') };
  });

const thin = (spots, tolerance = 0.5) => {
  const kept = simplify(spots, tolerance);
  return kept.length <= MOST_CORNERS ? kept : thin(kept, tolerance * 2);
};

/**
 * Where a route, its stops and the bus stand in the page's drawing. Other families' stops are bare
 * dots, since a stop's name can give away who lives there.
 */
export const layOutRoute = (plan, { position, stops }, ownStopIds) => {
  const path = plan.pathPolyline ? decodePath(plan.pathPolyline) : plan.stops;
  const { toScreen, scale } = fitView(boxAround([...path, ...plan.stops], position), FRAME);
  const spot = (place) => {
    const { x, y } = toScreen(place);
    return { x: +x.toFixed(1), y: +y.toFixed(1) };
  };
  const scaleM = SCALES_M.find((metres) => metres * scale >= SHORTEST_SCALE) ?? SCALES_M.at(-1);
  return {
    width: FRAME.width,
    height: FRAME.height,
    line: thin(path.map(spot))
      .map(({ x, y }) => `${x},${y}`)
      .join(' '),
    stops: plan.stops.map((stop, i) => ({
      ...spot(stop),
      isOwn: ownStopIds.includes(stop.id),
      isPassed: ['departed', 'skipped'].includes(stops[i].status),
    })),
    bus: position && { ...spot(position), headingDeg: position.headingDeg },
    ruler: { metres: scaleM, length: Math.round(scaleM * scale) },
  };
};
