import assert from 'node:assert/strict';
import { after, before, beforeEach, test } from 'node:test';

import { openRoster } from './support/roster.js';
import { openSite } from './support/site.js';

let site, roster;
before(async () => {
  site = await openSite();
});
beforeEach(async () => {
  roster = await openRoster(site);
});
after(() => site.close());

const [MOTHER, FATHER, NEIGHBOUR] = ['01011112222', '01033334444', '01055556666'];
const HAJUN = ['김하준', MOTHER, '등원', '정문'];

test('siblings share a guardian, and the driver finds them at their stop', async () => {
  const report = await roster.take([HAJUN, ['김하린', `${MOTHER}, ${FATHER}`, '등원', '정문']]);
  assert.equal(report, 'Read 2 rows. Added 2 students, 3 guardian contacts, 2 rides.');
  assert.deepEqual(
    (await roster.guardians()).map(([phone]) => phone),
    [MOTHER, FATHER]
  );
  assert.match(JSON.stringify(await roster.driver.get('/routes/today')), /김하린.*김하준/);
});

test('one bad row keeps out all, and every problem is named with its row', async () => {
  const problems = [
    [['이서윤', '02-555-1234', '등원', '정문'], /^Row 3: "02-555-1234" is not a Korean mobile/],
    [['정도윤', `${FATHER}, 010-5555-666`, '등원', '정문'], /^Row 4: .* is not a Korean mobile/],
    [['최지우', '1.03333E+09', '등원', '정문'], /^Row 5: .* was rounded by Excel/],
    [['한시우', FATHER, '야간', '정문'], /^Row 6: no route is named "야간". Routes: 등원, 하원/],
    [
      ['윤아린', FATHER, '등원', '후문'],
      /^Row 7: .* no stop named "후문". Its stops: 정문, 도서관/,
    ],
    [['', FATHER, '등원', '정문'], /^Row 8: nothing under 학생 이름/],
    [['Nguy?n', FATHER, '등원', '정문'], /^Row 9: .* lost letters/],
    [['가'.repeat(101), FATHER, '등원', '정문'], /^Row 10: .* at most 100 characters/],
    [['오은우', MOTHER, FATHER, '등원', '정문'], /^Row 11: more cells than the header/],
    [HAJUN.with(3, '도서관'), /^Row 12: 김하준 has another stop on "등원" in row 2/],
  ];
  const { message } = await roster.take([HAJUN, ...problems.map(([row]) => row)]).catch((e) => e);
  const lines = message.split('\n');
  problems.forEach(([, cause], i) => assert.match(lines[i], cause));
  assert.equal(lines.at(-1), 'Nothing was imported. Mend 10 rows and try again.');
  assert.deepEqual([await roster.students(), await roster.guardians()], [[], []]);
});

test('a route without stops, or with two stops of one name, is named as the cause', async () => {
  const odd = await openRoster(site, { 등원: [], 순환: ['정문', '도서관', '정문'] });
  await assert.rejects(odd.take([HAJUN]), /"등원" has no stops yet/);
  await assert.rejects(odd.take([HAJUN.with(2, '순환')]), /two stops of "순환" are named "정문"/);
});

test('a repeat changes nothing, even at the same moment', async () => {
  const reports = await Promise.all([roster.take([HAJUN, HAJUN]), roster.take([HAJUN, HAJUN])]);
  assert.equal(reports.sort()[1], 'Read 2 rows. Nothing is new.');
  await site.pool.query(`update guardians set language = 'en'`);
  const guardians = await roster.guardians();
  await roster.take([HAJUN.with(0, '김 하준')]);
  assert.deepEqual(await roster.students(), [`김하준 | ${MOTHER} | 등원/정문`]);
  assert.deepEqual(await roster.guardians(), guardians);
});

test('a dry run reports and refuses as the import would, and stores nothing', async () => {
  assert.match(await roster.take([HAJUN], { dryRun: true }), /Would add 1 student,/);
  await assert.rejects(roster.take([HAJUN.with(3, '후문')], { dryRun: true }), /Row 2/);
  assert.deepEqual([await roster.students(), await roster.guardians()], [[], []]);
});

test('a later roster adds and moves, says so, and removes nobody', async () => {
  await roster.take([HAJUN, ['이서윤', NEIGHBOUR, '하원', '정문']]);
  const report = await roster.take([['김하준', `${FATHER} ${MOTHER}`, '등원', '도서관']]);
  assert.match(report, /Moved to another stop:\n {2}김하준: 등원, 도서관/);
  assert.deepEqual(await roster.students(), [
    `김하준 | ${MOTHER} ${FATHER} | 등원/도서관`,
    `이서윤 | ${NEIGHBOUR} | 하원/정문`,
  ]);
});

test('one name with different guardians is two children, and the report lists them', async () => {
  const rows = [HAJUN, ['김하준', NEIGHBOUR, '하원', '정문']];
  const report = await roster.take(rows);
  assert.match(report, /김하준 \(row 2, 010-1111-2222\)\n {2}김하준 \(row 3, 010-5555-6666\)/);
  await roster.take(rows);
  assert.deepEqual(await roster.students(), [
    `김하준 | ${MOTHER} | 등원/정문`,
    `김하준 | ${NEIGHBOUR} | 하원/정문`,
  ]);
});

test('namesakes on one route are refused, in the file or stored, with both ways out', async () => {
  const namesake = ['김하준', NEIGHBOUR, '등원', '도서관'];
  await assert.rejects(roster.take([HAJUN, namesake]), /Row 3: .*\(row 2, .*one cell.*김하준B/);
  await roster.take([HAJUN]);
  await assert.rejects(roster.take([namesake]), /Row 2: .*\(already stored, 010-1111-2222\)/);
  assert.match(await roster.take([namesake.with(0, '김하준B')]), /Added 1 student/);
});

test("another academy's routes, students and guardians are not used", async () => {
  const other = await openRoster(site, { 야간: ['정문'] });
  const row = HAJUN.with(2, '야간');
  await other.take([row]);
  await assert.rejects(roster.take([row]), /no route is named "야간"/);
  await roster.take([HAJUN]);
  assert.deepEqual(await other.students(), [`김하준 | ${MOTHER} | 야간/정문`]);
  assert.deepEqual(await roster.students(), [`김하준 | ${MOTHER} | 등원/정문`]);
});

test('5,000 rows go in whole', async () => {
  const rows = Array.from({ length: 5000 }, (_, i) => [
    `학생${i}`,
    `010${20_000_000 + i}`,
    '등원',
    '정문',
  ]);
  await roster.take(rows);
  assert.deepEqual(
    await roster.students(),
    rows.map(([name, phone]) => `${name} | ${phone} | 등원/정문`).sort()
  );
});
