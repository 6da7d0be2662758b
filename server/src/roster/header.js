import { keyOf, textOf } from './cells.js';

/** Each column's heading, in Korean and in English. */
export const HEADINGS = {
  student: ['학생 이름', 'student'],
  phones: ['보호자 연락처', 'guardian phone'],
  route: ['노선', 'route'],
  stop: ['정류장', 'stop'],
};

// How far down a title and notes may push the header.
const ROWS_SEARCHED = 50;

const NOTE = /\([^()]*\)/g;

// "보호자 연락처 2" and "guardian_phone" are that column too.
const lettersOf = (text) => keyOf(text).replace(/\P{L}/gu, '');

const FIELDS = new Map(
  Object.entries(HEADINGS).flatMap(([field, names]) => names.map((n) => [lettersOf(n), field]))
);

/** Which field each cell of a row would head, and the fields that it leaves `missing`. */
export const readHeader = (cells) => {
  const texts = cells.map(textOf);
  const plain = texts.map((text) => FIELDS.get(lettersOf(text)));
  // "보호자 연락처(모)" may stand for the column. Beside a plain one, "…(이전)" is something else.
  const fields = texts.map((text, i) => {
    const noted = FIELDS.get(lettersOf(text.replace(NOTE, '')));
    return plain[i] ?? (plain.includes(noted) ? undefined : noted);
  });
  return { fields, missing: Object.keys(HEADINGS).filter((field) => !fields.includes(field)) };
};

/** The row that comes nearest to being the header, with its `index`. */
export const findHeader = (rows) =>
  rows
    .slice(0, ROWS_SEARCHED)
    .map((cells, index) => ({ ...readHeader(cells), index }))
    .reduce((best, row) => (row.missing.length < best.missing.length ? row : best), readHeader([]));
