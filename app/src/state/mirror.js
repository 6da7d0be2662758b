import { atom, selector } from 'recoil';

import { coreAtom } from './core.js';

// The values belong to the core's stores, so Recoil must not freeze them.
const UNFROZEN = { dangerouslyAllowMutability: true };

/** An atom that follows the store that `pickStore(core)` returns. */
export const mirror = (key, pickStore) =>
  atom({
    key,
    ...UNFROZEN,
    effects: [
      ({ getLoadable, setSelf }) => {
        const store = pickStore(getLoadable(coreAtom).getValue());
        setSelf(store.get());
        return store.subscribe(setSelf);
      },
    ],
  });

/** One field of a mirrored store. Its readers redraw only when that field changes. */
export const field = (source, name) =>
  selector({
    key: `${source.key}.${name}`,
    ...UNFROZEN,
    // The default cache would keep every state of a four-hour trip.
    cachePolicy_UNSTABLE: { eviction: 'most-recent' },
    get: ({ get }) => get(source)[name],
  });
