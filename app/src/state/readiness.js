import { useRecoilValue } from 'recoil';

import { mirror } from './mirror.js';

const readiness = mirror('readiness', (core) => core.readiness.store);

/** The driver's agreement, and the phone's permissions and switches. */
export const useReadiness = () => useRecoilValue(readiness);
