import { useCallback, useMemo } from 'react';

import { useUser } from './session.js';
import { useSettings } from './settings.js';
import { failureOf } from '../api/failure.js';
import { createFormat } from '../i18n/format.js';
import { translate } from '../i18n/index.js';

/** `ko` or `en`. */
const useLanguage = () => useSettings().language;

/** `t(key, values)` in the chosen language. */
export const useT = () => {
  const language = useLanguage();
  return useCallback((key, values) => translate(language, key, values), [language]);
};

/** Times, days, durations and distances in the chosen language and the academy's time zone. */
export const useFormat = () => {
  const language = useLanguage();
  const timezone = useUser()?.timezone;
  return useMemo(() => createFormat(language, timezone), [language, timezone]);
};

/** Turns a failed request into a sentence: `errors.<its code>`, or a general one. */
export const useFailureText = () => {
  const t = useT();
  return useCallback(
    (error) => t(`errors.${failureOf(error).code}`, { defaultValue: t('errors.unknown') }),
    [t]
  );
};
