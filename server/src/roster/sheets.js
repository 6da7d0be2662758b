import { legacyHookDecode } from '@exodus/bytes/encoding.js';
import { parse } from 'csv-parse/sync';
import { isUtf8 } from 'node:buffer';
import { readFile, stat } from 'node:fs/promises';
import { extname } from 'node:path';
import readExcelFile from 'read-excel-file/node';

import { findHeader } from './header.js';

const MOST_MEGABYTES = 10;
const DELIMITERS = [',', ';', '\t'];
const CSV = {
  record_delimiter: ['\r\n', '\n', '\r'],
  relax_column_count: true,
  relax_quotes: true,
};

const readWorkbook = (bytes) =>
  readExcelFile(bytes).catch(() => {
    throw new Error('The workbook cannot be opened. Save it again as .xlsx, with no password.');
  });

const readCsv = (bytes) => {
  // What the web calls EUC-KR is all of CP949, in which Korean Excel saves a plain CSV.
  const text = legacyHookDecode(bytes, isUtf8(bytes) ? 'utf-8' : 'euc-kr');
  const lines = text.split(/[\r\n]+/);
  const delimiter = DELIMITERS.find(
    (mark) => findHeader(lines.map((line) => line.split(mark))).missing.length === 0
  );
  try {
    return [{ data: parse(text, { ...CSV, delimiter, trim: delimiter !== '\t' }) }];
  } catch ({ records }) {
    throw new Error(`Row ${records + 1}: a quotation mark is out of place, or is never closed.`);
  }
};

/** The sheets of a workbook or CSV file, each `{sheet, data}`: its name and its rows of cells. */
export const readSheets = async (path) => {
  const file = await stat(path).catch(() => null);
  if (!file?.isFile()) throw new Error(`There is no file at ${path}.`);
  if (file.size > MOST_MEGABYTES * 1e6) throw new Error(`The file is over ${MOST_MEGABYTES} MB.`);
  const read = { '.xlsx': readWorkbook, '.csv': readCsv, '.tsv': readCsv, '.txt': readCsv }[
    extname(path).toLowerCase()
  ];
  if (!read) throw new Error('The roster must be an .xlsx or .csv file. Save it as one of those.');
  return read(await readFile(path));
};
