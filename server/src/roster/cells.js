import { normalisePhone } from '@majung/rules/phone';

// Words and marks between numbers, as in "엄마 010-… / 아빠 010-…".
const BETWEEN_NUMBERS = /[\p{L},;/]/u;
const ROUNDED_BY_EXCEL = /\dE\+\d/i;
const LAST_GROUP_DIGITS = 4;

/** A cell as one line of composed text, without stray spaces or invisible marks. */
export const textOf = (cell) =>
  String(cell ?? '')
    .replace(/\p{Cf}/gu, '')
    .normalize('NFC')
    .replace(/\s+/g, ' ')
    .trim();

/** What two spellings of one name have in common: "1호차 등원" is "1 호차등원". */
export const keyOf = (name) =>
  name
    .normalize('NFKC')
    .toLowerCase()
    .replace(/[\s\p{Cf}]/gu, '');

/** The mobile numbers in a cell, or the `problem` with it. Every digit must belong to a number. */
export const readPhones = (text) => {
  if (ROUNDED_BY_EXCEL.test(text)) {
    return { problem: 'was rounded by Excel. Format the column as text and type it again' };
  }
  const unreadable = { problem: 'is not a Korean mobile number, or a list of them' };
  const phones = new Set();
  for (const part of text.normalize('NFKC').split(BETWEEN_NUMBERS)) {
    let digits = '';
    for (const group of part.match(/\d+/g) ?? []) {
      digits += group;
      const phone = group.length >= LAST_GROUP_DIGITS && normalisePhone(digits);
      if (!phone) continue;
      phones.add(phone);
      digits = '';
    }
    if (digits) return unreadable;
  }
  return phones.size > 0 ? { phones: [...phones] } : unreadable;
};
