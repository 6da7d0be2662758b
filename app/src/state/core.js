import { atom, useRecoilValue } from 'recoil';

/** The core that the entry built. It is set once, before any other atom is read. */
export const coreAtom = atom({ key: 'core', default: null, dangerouslyAllowMutability: true });

/** The app's core: its services, and the actions that also run with no screen. */
export const useCore = () => useRecoilValue(coreAtom);
