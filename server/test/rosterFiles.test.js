import { createMultibyteEncoder } from '@exodus/bytes/multi-byte.js';
import assert from 'node:assert/strict';
import { after, afterEach, before, test } from 'node:test';
import writeExcelFile from 'write-excel-file/node';

import { HEADER, csv, openRoster } from './support/roster.js';
import { openSite } from './support/site.js';

let site, roster;
before(async () => {
  site = await openSite();
  roster = await openRoster(site);
});
afterEach(() => roster.removeStudents());
after(() => site.close());

// 똠 is in CP949 but not in the older EUC-KR.
const ROWS = [
  ['김하준', '01011112222', '등원', '정문'],
  ['김하준', '01011112222', '하원', '도서관'],
  ['박똠', '01033334444, 01055556666', '등원', '도서관'],
];
const CLEAN = [HEADER, ...ROWS];
const STORED = [
  '김하준 | 01011112222 | 등원/정문 하원/도서관',
  '박똠 | 01033334444 01055556666 | 등원/도서관',
];
const TITLED = [['2027학년도 차량 명단'], [], HEADER, ROWS[0], ['', '', '', ''], ...ROWS.slice(1)];

const inCp949 = createMultibyteEncoder('euc-kr');
const everyCell = (change) => CLEAN.map((cells) => cells.map(change));
const withNumbers = (one, two) => [HEADER, ...ROWS.map((row, i) => row.with(1, i < 2 ? one : two))];
const workbook = (sheets) =>
  writeExcelFile(Object.entries(sheets).map(([sheet, data]) => ({ sheet, data }))).toBuffer();

const CSV_FORMS = {
  'plain UTF-8': csv(CLEAN),
  'UTF-8 with a byte-order mark': `\uFEFF${csv(CLEAN)}`,
  CP949: inCp949(csv(CLEAN)),
  'UTF-16 with tabs': Buffer.from(`\uFEFF${csv(CLEAN, '\t')}`, 'utf16le'),
  semicolons: csv(CLEAN, ';'),
  'line feeds, and none at the end': csv(CLEAN).replaceAll('\r', '').trim(),
  'a title and empty rows': csv(TITLED),
  'the header repeated for printing': csv([HEADER, ROWS[0], HEADER, ...ROWS.slice(1)]),
  'English headings': csv([['Student', 'Guardian Phone', 'ROUTE', 'stop'], ...ROWS]),
  'columns in another order, among others': csv(
    CLEAN.map((cells, i) => [i ? `${i}` : '번호', ...cells.toReversed(), i ? '' : '비고'])
  ),
  'other columns with like names': csv([
    [...HEADER, '학생 이름(영문)', '보호자 연락처(이전)'],
    ...ROWS.map((cells) => [...cells, 'Kim', '01099999999']),
  ]),
  'a column for each parent': csv([
    ['학생 이름', '노선', '정류장', '보호자 연락처(모)', '보호자 연락처(부)'],
    ...ROWS.map(([name, phones, ...ride]) => [name, ...ride, ...phones.split(', ')]),
  ]),
  'stray spaces': csv(everyCell((cell) => ` ${cell.replace(' ', '  ')}\u00A0\u200B\u3000`)),
  'decomposed Hangul': csv(CLEAN).normalize('NFD'),
  dashes: csv(withNumbers('010-1111-2222', '010–3333–4444 / 010.5555.6666')),
  '+82': csv(withNumbers('+82 10-1111-2222', '+821033334444 +82 (0)10 5555 6666')),
  'a lost leading 0': csv(withNumbers('1011112222', '1033334444;1055556666')),
  'numbers on two lines, with words': csv(
    withNumbers('="01011112222"', '엄마 010-3333-4444\n010-5555-6666(아빠)')
  ),
};

const WORKBOOK_FORMS = {
  plain: { 명단: CLEAN },
  'a title and empty rows': { 명단: TITLED },
  'numbers stored as numbers': { 명단: withNumbers(1011112222, '01033334444\n01055556666') },
  'a cover sheet': { 표지: [['차량 안내']], 명단: CLEAN },
};

for (const [form, content] of Object.entries(CSV_FORMS)) {
  test(`a CSV file reads the same: ${form}`, async () => {
    await roster.takeFile('roster.csv', content);
    assert.deepEqual(await roster.students(), STORED);
  });
}

for (const [form, sheets] of Object.entries(WORKBOOK_FORMS)) {
  test(`a workbook reads the same: ${form}`, async () => {
    await roster.takeFile('명단.XLSX', await workbook(sheets));
    assert.deepEqual(await roster.students(), STORED);
  });
}

test('a problem is named by the row that the spreadsheet shows', async () => {
  const rows = [
    [],
    ...TITLED,
    ['최\n지우', '01077778888', '등원', '정문'],
    ['이서윤', '없음', '등원', '정문'],
  ];
  await assert.rejects(roster.takeFile('a.csv', csv(rows)), /Row 10: "없음"/);
  await assert.rejects(roster.takeFile('a.xlsx', await workbook({ rows })), /Row 10: "없음"/);
});

test('of two sheets with a roster, one must be chosen', async () => {
  const book = await workbook({ 작년: [HEADER, ROWS[0].with(0, '졸업생')], 올해: CLEAN });
  await assert.rejects(roster.takeFile('a.xlsx', book), /"작년", "올해". Choose one with --sheet/);
  await assert.rejects(roster.takeFile('a.xlsx', book, { sheet: '내년' }), /no sheet named "내년"/);
  await roster.takeFile('a.xlsx', book, { sheet: '올해' });
  assert.deepEqual(await roster.students(), STORED);
});

test('the report names a column of mobile numbers that was not read', async () => {
  const rows = [
    [...HEADER, '학년', '보호자 연락처(부)'],
    [...ROWS[0], '3', '01077778888'],
  ];
  assert.match(await roster.takeFile('a.csv', csv(rows)), /not read.*\n {2}보호자 연락처\(부\)$/);
});

const UNREADABLE = [
  [
    'a.csv',
    csv([HEADER.toSpliced(2, 0, ''), ROWS[0].toSpliced(2, 0, '01077778888')]),
    /Row 2: "01077778888" has no heading/,
  ],
  ...['〃', '상동', '#N/A', '김하준, 김하린'].map((name) => [
    'a.csv',
    csv([HEADER, ROWS[0].with(0, name)]),
    new RegExp(`"${name}" is not one name`),
  ]),
  ['a.csv', '', /no column 학생 이름/],
  ['a.csv', csv([HEADER]), /no student under the header/],
  ['a.csv', csv(CLEAN.map((cells) => cells.slice(0, 3))), /no column 정류장 \(stop\)\.$/],
  ['a.csv', csv(CLEAN.map((cells) => [...cells, cells[2]])), /Two columns are named 노선/],
  ['a.csv', `${csv(CLEAN)}"이서윤,01077778888,등원,정문`, /Row 5: a quotation mark/],
  ['a.csv', csv([HEADER, ...Array(20_001).fill(ROWS[0])]), /over 20000 rows/],
  ['a.csv', Buffer.alloc(10_000_001), /over 10 MB/],
  ['a.xlsx', csv(CLEAN), /workbook cannot be opened/],
  ['a.xls', csv(CLEAN), /must be an .xlsx or .csv file/],
];

for (const [name, content, cause] of UNREADABLE) {
  test(`a file is refused with its cause: ${cause.source}`, async () => {
    await assert.rejects(roster.takeFile(name, content), cause);
    assert.deepEqual(await roster.students(), []);
  });
}
