import { name } from '@majung/rules/academyInputs';

import { readPhones, textOf } from './cells.js';
import { HEADINGS, findHeader, readHeader } from './header.js';

const MOST_ROWS = 20_000;

// A ditto mark, a spreadsheet's error such as #N/A, or several names.
const NOT_ONE_NAME = /^\P{L}*$|^상동$|^#|[가-힣]{2}\s*[,/·]\s*[가-힣]{2}/u;

const columnName = (field) => `${HEADINGS[field][0]} (${HEADINGS[field][1]})`;

const chooseSheet = (sheets, wanted) => {
  const found = sheets
    .filter(({ sheet }) => !wanted || textOf(sheet) === textOf(wanted))
    .map((sheet) => ({ ...sheet, ...findHeader(sheet.data) }))
    .sort((a, b) => a.missing.length - b.missing.length);
  if (found.length === 0) throw new Error(`The file has no sheet named "${wanted}".`);
  const rosters = found.filter(({ missing }) => missing.length === 0);
  if (rosters.length === 0) {
    throw new Error(`The header has no column ${found[0].missing.map(columnName).join(', ')}.`);
  }
  // One of them may be last year's.
  if (rosters.length > 1) {
    const names = rosters.map(({ sheet }) => `"${sheet}"`).join(', ');
    throw new Error(`Several sheets hold a roster: ${names}. Choose one with --sheet.`);
  }
  const [{ fields }] = rosters;
  const twice = fields.find((field, i) => field && field !== 'phones' && fields.indexOf(field) < i);
  if (twice) throw new Error(`Two columns are named ${columnName(twice)}. Give each ride a row.`);
  return rosters[0];
};

const readEntry = (cells, fields, headings) => {
  const under = (field) => cells.filter((text, i) => text && fields[i] === field).join(', ');
  const empty = Object.keys(HEADINGS).filter((field) => !under(field));
  if (empty.length > 0) {
    const columns = empty.map(columnName).join(', ');
    return { problem: `nothing under ${columns}. Fill it in, unmerged, or delete the row.` };
  }
  if (cells.slice(fields.length).some(Boolean)) {
    return { problem: 'more cells than the header has. Put a cell that holds a comma in quotes.' };
  }
  // A guardian who is passed over is never texted, so no mobile number is left out in silence.
  const unread = cells.flatMap((text, i) =>
    fields[i] || !readPhones(text).phones ? [] : { text, heading: headings[i] }
  );
  const unheaded = unread.find(({ heading }) => !heading);
  if (unheaded) {
    return {
      problem: `"${unheaded.text}" has no heading. Give its column one, unmerged, like "보호자 연락처 2".`,
    };
  }
  const { data: student, error } = name.safeParse(under('student'));
  if (error) return { problem: `the student's name ${error.issues[0].message}.` };
  // What Excel writes in a CP949 file for a letter that CP949 lacks, as in a Vietnamese name.
  if (/[?\uFFFD]/.test(student)) {
    return { problem: `"${student}" lost letters when it was saved. Save the roster as .xlsx.` };
  }
  if (NOT_ONE_NAME.test(student)) {
    return {
      problem: `"${student}" is not one name. Give each child a row, with the name written out.`,
    };
  }
  const { phones, problem } = readPhones(under('phones'));
  if (problem) return { problem: `"${under('phones')}" ${problem}.` };
  return { student, phones, route: under('route'), stop: under('stop'), unread };
};

/**
 * The rows of the roster among `sheets`, numbered as a spreadsheet shows them. Each is `{row, problem}`
 * or `{row, student, phones, route, stop, unread}`, where `unread` are other columns' mobile numbers.
 */
export const readEntries = (sheets, wanted) => {
  const { data, index, fields } = chooseSheet(sheets, wanted);
  const rows = data
    .map((cells, i) => ({ row: i + 1, cells: cells.map(textOf) }))
    .slice(index + 1)
    .filter(({ cells }) => cells.some((text, i) => text && fields[i]));
  if (rows.length === 0) throw new Error('There is no student under the header.');
  if (rows.length > MOST_ROWS) throw new Error(`The roster has over ${MOST_ROWS} rows. Split it.`);
  const headings = data[index].map(textOf);
  // A roster laid out for printing repeats its header on each page.
  return rows
    .filter(({ cells }) => readHeader(cells).missing.length > 0)
    .map(({ row, cells }) => ({ row, ...readEntry(cells, fields, headings) }));
};
