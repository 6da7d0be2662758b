import { whichChild } from './children.js';

const counted = (count, noun) => `${count} ${noun}${count === 1 ? '' : 's'}`;

const section = (title, lines) => (lines.length ? ['', title, ...lines.map((l) => `  ${l}`)] : []);

/** Why a roster was refused, a line for each row. */
export const describeProblems = (problems) =>
  [
    ...problems.map(({ row, problem }) => `Row ${row}: ${problem}`),
    `Nothing was imported. Mend ${counted(problems.length, 'row')} and try again.`,
  ].join('\n');

/** What an import changed, or would change, with what a person should look over. */
export const describeImport = (plan, dryRun) => {
  const { rowCount, students, guardianships, rides, namesakes, unread } = plan;
  const moves = rides.filter(({ from }) => from);
  const added = [
    counted(students.length, 'student'),
    counted(guardianships.length, 'guardian contact'),
    counted(rides.length - moves.length, 'ride'),
  ];
  const isNew = guardianships.length + rides.length > 0;
  const outcome = isNew
    ? `${dryRun ? 'Would add' : 'Added'} ${added.join(', ')}`
    : 'Nothing is new';
  return [
    `Read ${counted(rowCount, 'row')}. ${outcome}.`,
    ...section(
      `${dryRun ? 'Would move' : 'Moved'} to another stop:`,
      moves.map(({ name, route, stop }) => `${name}: ${route}, ${stop}`)
    ),
    ...section(
      'Taken as different children, since they have no guardian in common:',
      namesakes.flat().map((child) => `${child.name} (${whichChild(child)})`)
    ),
    ...section(
      'These columns hold mobile numbers and were not read. For guardians, head them "보호자 연락처 2":',
      unread
    ),
  ].join('\n');
};
