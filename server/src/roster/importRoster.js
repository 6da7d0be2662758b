import { readEntries } from './entries.js';
import { planImport } from './plan.js';
import { describeImport, describeProblems } from './report.js';
import { readSheets } from './sheets.js';
import { readRoutes, readStudents, writeChanges } from './store.js';
import { announceRoutes } from '../academy/announce.js';
import { lockAcademy } from '../academy/lockAcademy.js';
import { transaction } from '../db/transaction.js';

/**
 * Takes students, guardians and rides from the spreadsheet at `path`, all or nothing, and returns a
 * report to print. It adds and moves, and never removes. A refusal names each row and its cause.
 */
export const importRoster = async ({ pool, relay }, { academyId, path, sheet, dryRun }) => {
  const entries = readEntries(await readSheets(path), sheet);
  const plan = await transaction(pool, async (client) => {
    const { rowCount } = await lockAcademy(client, academyId);
    if (rowCount === 0) throw new Error('No academy has this id. See list-academies.');
    const plan = planImport(entries, {
      routes: await readRoutes(client, academyId),
      students: await readStudents(client, academyId),
    });
    if (plan.problems.length > 0) throw new Error(describeProblems(plan.problems));
    if (!dryRun) await writeChanges(client, academyId, plan);
    return plan;
  });
  const driverIds = plan.rides.map(({ driverId }) => driverId);
  if (!dryRun) announceRoutes(relay, academyId, driverIds);
  return describeImport(plan, dryRun);
};
