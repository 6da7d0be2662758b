import * as z from 'zod';

import { EVERY_WEEKDAY } from './day.js';
import { language, pathPolyline, phoneNumber, place, userText, uuid } from './inputs.js';
import { DEFAULT_RADIUS_M, ROUTE_MAX_STOPS } from './limits.js';

/** The longest name of an academy, a person, a route or a stop. */
export const NAME_MAX_LENGTH = 100;
/** The sizes that a stop's circle can have, in metres. */
export const RADIUS_RANGE_M = { min: 10, max: 500 };
/** How many guardians one student can have. */
export const STUDENT_MAX_GUARDIANS = 10;
const STUDENT_MAX_ROUTES = 50;

/** A name: one line, since it stands in texts and mail subjects. */
export const name = userText(NAME_MAX_LENGTH).overwrite((text) =>
  text.replace(/[\s\p{Cc}]+/gu, ' ').trim()
);

/** A mail address, in lower case so that siblings find the same guardian. */
export const email = z
  .string()
  .trim()
  .toLowerCase()
  .max(254)
  .pipe(z.email('must be a mail address'));

/** A driver, new or corrected. */
export const driverInput = z.object({ displayName: name, phone: phoneNumber });

/** What a director can change of a stop. */
export const stopDetails = z.object({
  name,
  radiusM: z.int().min(RADIUS_RANGE_M.min).max(RADIUS_RANGE_M.max),
});

// Sunday is 7, and 0 to those who count as JavaScript does.
const weekdays = z
  .array(z.int().min(0).max(7))
  .overwrite((days) => EVERY_WEEKDAY.filter((day) => days.includes(day) || days.includes(day % 7)));

// A phone's number pad has no colon.
const CLOCK_TIME = /^([01]?\d|2[0-3]):?([0-5]\d)(?::00)?$/;
const clockTime = z
  .string()
  .trim()
  .regex(CLOCK_TIME, 'must be a time like 15:30')
  .overwrite((text) => text.replace(CLOCK_TIME, '$1:$2').padStart(5, '0'));

/** What a director can change of a route. With no weekdays, it rests. */
export const routeDetails = z.object({
  name,
  direction: z.enum(['pickup', 'dropoff']),
  plannedStart: clockTime,
  weekdays,
  driverId: uuid,
});

/** A new route. */
export const routeInput = routeDetails.extend({
  weekdays: weekdays.default(EVERY_WEEKDAY),
  pathPolyline: pathPolyline.nullish(),
  stops: z
    .array(place.extend({ name, radiusM: stopDetails.shape.radiusM.default(DEFAULT_RADIUS_M) }))
    .max(ROUTE_MAX_STOPS)
    .default([]),
});

const blankAsNull = (value) => (typeof value === 'string' && !value.trim() ? null : value);
const contact = (schema) => z.preprocess(blankAsNull, schema.nullable()).optional();

const guardian = z
  .object({ phone: contact(phoneNumber), email: contact(email), language: language.nullish() })
  .refine((given) => given.phone || given.email, {
    path: ['phone'],
    error: 'a guardian needs a phone number or a mail address',
  });

/** A student with all their stops and guardians. */
export const studentInput = z.object({
  name,
  stopIds: z.array(uuid).max(STUDENT_MAX_ROUTES),
  guardians: z.array(guardian).max(STUDENT_MAX_GUARDIANS),
});
