import polyline from '@mapbox/polyline';

/** Places as an encoded polyline, which rounds them to about a metre. */
export const encodePath = (places) => polyline.encode(places.map(({ lat, lng }) => [lat, lng]));

/** The places of an encoded polyline. A route without a path has none. */
export const decodePath = (text) => polyline.decode(text ?? '').map(([lat, lng]) => ({ lat, lng }));
