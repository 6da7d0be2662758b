import { flatMetres } from './geo.js';

// A lone stop, or a bus that has not moved, is shown with a few streets around it.
const SMALLEST_SPAN_M = 400;
const SMALLEST_ROOM = 40;

/** The south-west and north-east corners of the box around some places. */
export const cornersOf = (places) =>
  [Math.min, Math.max].map((pick) =>
    places.reduce((a, b) => ({ lat: pick(a.lat, b.lat), lng: pick(a.lng, b.lng) }), places[0])
  );

/**
 * Fits places into a drawing, north up and inside its padding. `toScreen` gives a place's spot in
 * the drawing, and `scale` is in drawing units per metre.
 */
export const fitView = (places, { width, height, padding }) => {
  const { top = 0, right = 0, bottom = 0, left = 0 } = padding;
  const [southWest, northEast] = cornersOf(places);
  const toMetres = flatMetres(southWest);
  const span = toMetres(northEast);
  const roomX = Math.max(SMALLEST_ROOM, width - left - right);
  const roomY = Math.max(SMALLEST_ROOM, height - top - bottom);
  const scale = Math.min(
    roomX / Math.max(SMALLEST_SPAN_M, span.x),
    roomY / Math.max(SMALLEST_SPAN_M, span.y)
  );
  const toScreen = (place) => {
    const { x, y } = toMetres(place);
    return {
      x: left + roomX / 2 + (x - span.x / 2) * scale,
      y: top + roomY / 2 - (y - span.y / 2) * scale,
    };
  };
  return { toScreen, scale };
};
