import * as z from 'zod';

import { PIN_LENGTH } from './limits.js';
import { decodePath } from './path.js';
import { normalisePhone } from './phone.js';

// PostgreSQL can store neither. With the u flag, a surrogate matches only when it stands alone.
const UNSTORABLE = /[\0\ud800-\udfff]/u;
const VISIBLE = /[^\s\p{Cc}\p{Cf}]/u;
const [EARLIEST, LATEST] = [Date.UTC(1970, 0), Date.UTC(2200, 0)];
// Pairs of numbers, each a few continuing characters and one final character.
const POLYLINE = /^(?:[_-~]{0,5}[?-^][_-~]{0,5}[?-^])+$/;
const POLYLINE_MAX_LENGTH = 100_000;

/** Something a person wrote: composed, trimmed, and 1 to `max` characters long. */
export const userText = (max) =>
  z
    .string()
    .normalize('NFC')
    .trim()
    .refine((text) => VISIBLE.test(text), 'must not be empty')
    .refine((text) => [...text].length <= max, `must be at most ${max} characters`)
    .refine((text) => !UNSTORABLE.test(text), 'holds a character that is not text');

/** A Korean mobile number in any usual form, read as its digits. */
export const phoneNumber = z
  .string()
  .refine(normalisePhone, 'must be a Korean mobile number')
  .transform(normalisePhone);

/** A PIN, also as pasted from a text or typed in full-width digits. */
export const pin = z
  .string()
  .normalize('NFKC')
  .trim()
  .regex(new RegExp(`^\\d{${PIN_LENGTH}}$`), `must be ${PIN_LENGTH} digits`);

/** What the sign-in form sends. */
export const signInInput = z.object({ phone: phoneNumber, pin });

/** An id, in the lower case that PostgreSQL answers with. */
export const uuid = z.guid('must be an id, which is a UUID').toLowerCase();

/** One of the two languages that Majung speaks. */
export const language = z.enum(['ko', 'en']);

/** An ISO 8601 time with its offset, read as epoch milliseconds. */
export const instant = z.iso
  .datetime({ offset: true })
  .transform((text) => Date.parse(text))
  .refine((ms) => ms >= EARLIEST && ms < LATEST, 'must lie between the years 1970 and 2200');

/** A position on Earth. */
export const place = z.object({
  lat: z.number().min(-90).max(90),
  lng: z.number().min(-180).max(180),
});

const isPath = (text) =>
  POLYLINE.test(text) && decodePath(text).every((point) => place.safeParse(point).success);

/** An encoded polyline, every point of which is on Earth. */
export const pathPolyline = z
  .string()
  .max(POLYLINE_MAX_LENGTH, { abort: true })
  .refine(isPath, 'must be an encoded polyline');
