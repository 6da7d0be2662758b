import { clockTimeIn, dayIn } from '@majung/rules/day';

/** A distance as exact as GPS allows: "480m" or "1.2km", with a space in English. */
export const formatDistance = (metres, language) => {
  const tens = Math.max(1, Math.round(metres / 10));
  const parts = tens < 100 ? [tens * 10, 'm'] : [Math.round(metres / 100) / 10, 'km'];
  return parts.join(language === 'ko' ? '' : ' ');
};

const dayFormats = {};

/** A day, 'YYYY-MM-DD', as "3월 2일" or "Mar 2". */
export const formatDay = (day, language) => {
  dayFormats[language] ??= new Intl.DateTimeFormat(language, {
    month: 'short',
    day: 'numeric',
    timeZone: 'UTC',
  });
  return dayFormats[language].format(new Date(day));
};

/** The academy's clock time at `at`, with its date where that is not the day of `now`. */
export const formatMoment = (at, now, { timezone, language }) => {
  const [day, time] = [dayIn(timezone, +at), clockTimeIn(timezone, +at)];
  if (day === dayIn(timezone, +now)) return time;
  const date = formatDay(day, language);
  return language === 'ko' ? `${date} ${time}` : `${time} on ${date}`;
};
