const [YELLOW, NAVY, WHITE] = ['#FFC72C', '#14213D', '#FFFFFF'];

/** Markers look the same by day and by night, so that one set of images serves the native map. */
export const markers = {
  ahead: { radius: 11, fill: WHITE, ring: NAVY, ink: NAVY },
  next: { radius: 15, fill: YELLOW, ring: NAVY, ink: NAVY },
  done: { radius: 11, fill: '#116B3E', ring: WHITE, ink: WHITE, sign: 'M-4.5 0l3 3.5l6-7' },
  skipped: { radius: 11, fill: '#8A4B00', ring: WHITE, ink: WHITE, sign: 'M0-5v5.5M0 5v.1' },
  faded: { radius: 7, fill: WHITE, ring: '#7C869A' },
  bus: { radius: 15, fill: NAVY, ring: WHITE, ink: YELLOW, sign: 'M-6 3l6-7l6 7' },
  // Until the bus has moved there is no heading to point along.
  standingBus: { radius: 15, fill: NAVY, ring: WHITE, ink: YELLOW, sign: 'M-2-2h4v4h-4zM0 0h.1' },
};

/** Stroke widths on the map. */
export const strokes = { line: 6, casing: 10, ring: 3, sign: 3 };

/** The route diagram's ground, in light and dark. */
export const grounds = {
  light: { land: '#EEF0EA', grid: '#E1E4DC', casing: WHITE },
  dark: { land: '#141D31', grid: '#1D2841', casing: '#DCE2EE' },
};
