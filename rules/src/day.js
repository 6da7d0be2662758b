// Making a formatter costs far more than using one.
const formatters = new Map();

const partsIn = (timeZone, ms) => {
  if (!formatters.has(timeZone)) {
    const [month, day, hour, minute] = Array(4).fill('2-digit');
    const fields = { year: 'numeric', month, day, hour, minute, hourCycle: 'h23' };
    formatters.set(timeZone, new Intl.DateTimeFormat('en-US', { timeZone, ...fields }));
  }
  const parts = formatters.get(timeZone).formatToParts(ms);
  return Object.fromEntries(parts.map(({ type, value }) => [type, value]));
};

/** The calendar day in a time zone, as "2027-03-02". */
export const dayIn = (timezone, ms) => {
  const { year, month, day } = partsIn(timezone, ms);
  return `${year}-${month}-${day}`;
};

/** The time on a time zone's clocks, as "15:30". */
export const clockTimeIn = (timezone, ms) => {
  const { hour, minute } = partsIn(timezone, ms);
  return `${hour}:${minute}`;
};

/** A day's place in the week, from 1 (Monday) to 7 (Sunday). */
export const weekdayOf = (day) => new Date(`${day}T00:00:00Z`).getUTCDay() || 7;

/** Monday to Sunday. */
export const EVERY_WEEKDAY = [1, 2, 3, 4, 5, 6, 7];
