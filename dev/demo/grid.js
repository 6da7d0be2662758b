// The made-up neighbourhood is a grid of streets, turned a little off north as much of Seoul is.

/** The crossing that is called (0, 0). */
export const ORIGIN = { lat: 37.5, lng: 127.03 };
/** From one street to the next. */
export const BLOCK_M = 200;
/** How far the grid is turned, anticlockwise. */
export const TURN_DEG = 14;

const [sin, cos] = [Math.sin, Math.cos].map((of) => of((TURN_DEG * Math.PI) / 180));

/** The place so many blocks across and up the grid. */
export const crossing = ([across, up]) => ({
  lat: ORIGIN.lat + ((across * sin + up * cos) * BLOCK_M) / 111195,
  lng: ORIGIN.lng + ((across * cos - up * sin) * BLOCK_M) / 88217,
});
