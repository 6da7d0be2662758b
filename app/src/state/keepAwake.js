import { useEffect } from 'react';

import { useCore } from './core.js';

/** Holds the display on for as long as the calling screen is up. */
export const useKeepAwake = () => {
  const { screen } = useCore().services;
  useEffect(() => screen.keepAwake(), [screen]);
};
