import { clockTimeIn, dayIn } from '@majung/rules/day';
import { format } from 'date-fns/format';
import { formatDistanceStrict } from 'date-fns/formatDistanceStrict';
import { enUS } from 'date-fns/locale/en-US';
import { ko } from 'date-fns/locale/ko';
import { parseISO } from 'date-fns/parseISO';

import { translate } from './index.js';

const STYLES = {
  ko: { locale: ko, time: 'a\u00a0h:mm', day: 'M월 d일 EEEE' },
  en: { locale: enUS, time: 'h:mm\u00a0a', day: 'EEEE, MMM\u00a0d' },
};
const CLOCK_TIME = /^\d\d:\d\d$/;
const CALENDAR_DAY = /^\d{4}-\d\d-\d\d$/;
const JUST_NOW_MS = 5000;

const toMs = (moment) => new Date(moment).getTime();

/** Formatters for one language and time zone. A moment is epoch ms or ISO 8601. */
export const createFormat = (language, timezone) => {
  const { locale, ...patterns } = STYLES[language];
  const t = (key, values) => translate(language, key, values);
  return {
    /** A moment, or a planned `15:30`, as "3:30 PM". */
    time(value) {
      const time = CLOCK_TIME.test(value) ? value : clockTimeIn(timezone, toMs(value));
      return format(parseISO(`2000-01-01T${time}`), patterns.time, { locale });
    },
    /** A moment, or `2027-01-07`, as "Thursday, Jan 7". */
    day(value) {
      const day = CALENDAR_DAY.test(value) ? value : dayIn(timezone, toMs(value));
      return format(parseISO(day), patterns.day, { locale });
    },
    /** Milliseconds as "45 sec", "24 min" or "1 h 5 min". */
    duration(ms) {
      const seconds = Math.max(0, Math.floor(ms / 1000));
      if (seconds < 60) return t('common.seconds', { seconds });
      const minutes = Math.floor(seconds / 60);
      if (minutes < 60) return t('common.minutes', { minutes });
      return t('common.hours', { hours: Math.floor(minutes / 60), minutes: minutes % 60 });
    },
    /** Metres as "350 m" or "1.2 km". GPS is not good to the metre, so tens are shown. */
    distance(metres) {
      const rounded = Math.round(metres / 10) * 10;
      return rounded < 1000 ? `${rounded} m` : `${(metres / 1000).toFixed(1)} km`;
    },
    /** How long before `now` a moment was: "3 minutes ago". */
    ago(moment, now) {
      if (now - toMs(moment) < JUST_NOW_MS) return t('common.justNow');
      const options = { locale, addSuffix: true, roundingMethod: 'floor' };
      return formatDistanceStrict(toMs(moment), now, options);
    },
  };
};
