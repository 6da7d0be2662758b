import { decodePath } from '@majung/rules/path';

/** The line of a route or plan. Without a recorded path it joins the stops, dashed as a guess. */
export const routeLine = ({ pathPolyline, stops }, color, id = 'route') => ({
  id,
  color,
  places: pathPolyline ? decodePath(pathPolyline) : stops,
  dashed: !pathPolyline,
});
