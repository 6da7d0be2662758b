import { useQuery } from '@tanstack/react-query';

import { useCore } from './core.js';

/** The query of the shown recording's path so far: `{pathPolyline, lengthM}`. */
export const useRecordedPath = ({ id, endedAt }) =>
  useQuery({
    queryKey: ['recorded path', id, endedAt],
    queryFn: useCore().trips.readPath,
    gcTime: 0,
  });
