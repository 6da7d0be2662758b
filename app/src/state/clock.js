import { useEffect, useState } from 'react';

import { useCore } from './core.js';

/** The phone's time, read again every `everyMs`. */
export const useNow = (everyMs) => {
  const { clock } = useCore().services;
  const [now, setNow] = useState(() => clock.now());

  useEffect(() => {
    let cancel;
    const tick = () => {
      setNow(clock.now());
      cancel = clock.setTimeout(tick, everyMs);
    };
    cancel = clock.setTimeout(tick, everyMs);
    return () => cancel();
  }, [clock, everyMs]);

  return now;
};
