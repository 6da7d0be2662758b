import { useRecoilValue } from 'recoil';

import { mirror } from './mirror.js';

const settings = mirror('settings', (core) => core.settings.store);

/** `{language, speech}`. */
export const useSettings = () => useRecoilValue(settings);
