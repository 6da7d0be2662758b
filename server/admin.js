import { email, name } from '@majung/rules/academyInputs';
import { phoneNumber, uuid } from '@majung/rules/inputs';
import { InvalidArgumentError, program } from 'commander';
import { resolve } from 'node:path';

import { createAcademy } from './src/academy/createAcademy.js';
import { listAcademies, resetDirectorPin } from './src/academy/directors.js';
import { UNUSED_PIN_HOURS } from './src/auth/accounts.js';
import { readAdminConfig } from './src/config.js';
import { migrate } from './src/db/migrate.js';
import { checkDatabase, createPool } from './src/db/pool.js';
import { openRelay } from './src/live/relay.js';
import { createLog } from './src/log.js';

const parsedBy = (schema) => (text) => {
  const { data, error } = schema.safeParse(text);
  if (error) throw new InvalidArgumentError(`It ${error.issues[0].message}.`);
  return data;
};

const timezone = (timeZone) => {
  try {
    return new Intl.DateTimeFormat('en', { timeZone }).resolvedOptions().timeZone;
  } catch {
    throw new InvalidArgumentError('It must be a time zone like Asia/Seoul.');
  }
};

/** An action that gets the services before its arguments, on a database that is up to date. */
const withServices =
  (action) =>
  async (...given) => {
    const config = readAdminConfig(process.env);
    const log = createLog('warn', process.stderr);
    const pool = createPool(config.databaseUrl, log);
    await checkDatabase(pool);
    await migrate(pool);
    const relay = await openRelay({ pool, log });
    await action({ config, pool, log, relay, clock: { now: Date.now } }, ...given);
    await relay.close();
    await pool.end();
  };

const pinLine = (pin) => `PIN: ${pin} (sign in within ${UNUSED_PIN_HOURS} hours)`;
const print = ({ json }, result, words) => console.log(json ? JSON.stringify(result) : words);

program
  .name('npm run admin --')
  .description('Looks after a Majung database. Needs the settings DATABASE_URL and APP_SECRET.');

program
  .command('create-academy')
  .description("add an academy and its director, and print the director's first PIN")
  .requiredOption('--name <name>', 'the name that parents see in texts', parsedBy(name))
  .requiredOption('--timezone <zone>', 'its time zone, like Asia/Seoul', timezone)
  .requiredOption('--director-name <name>', "the director's name", parsedBy(name))
  .requiredOption('--director-phone <number>', 'the number to sign in with', parsedBy(phoneNumber))
  .option('--director-email <address>', 'for PINs and alerts by mail', parsedBy(email))
  .option('--json', 'print {academyId, pin}')
  .action(
    withServices(async (services, options) => {
      const made = await createAcademy(services, options);
      print(options, made, `Academy: ${made.academyId}\n${pinLine(made.pin)}`);
    })
  );

program
  .command('list-academies')
  .description("print each academy's id, name, time zone and director")
  .option('--json', 'print an array')
  .action(
    withServices(async (services, options) => {
      const academies = await listAcademies(services);
      const lines = academies.map((academy) => Object.values(academy).join('\t'));
      print(options, academies, lines.join('\n') || 'There is no academy yet.');
    })
  );

program
  .command('reset-pin')
  .description('give a director a new PIN, lift their lock and sign their phones out')
  .requiredOption('--phone <number>', "the director's number", parsedBy(phoneNumber))
  .option('--json', 'print {pin}')
  .action(
    withServices(async (services, options) => {
      const { pin } = await resetDirectorPin(services, options.phone);
      print(options, { pin }, pinLine(pin));
    })
  );

program
  .command('import-roster')
  .description('add students and guardians from a spreadsheet, all or nothing')
  .argument(
    '<file>',
    'an .xlsx or .csv file with the columns 학생 이름, 보호자 연락처, 노선, 정류장'
  )
  .requiredOption('--academy <id>', 'as list-academies prints it', parsedBy(uuid))
  .option('--sheet <name>', 'which sheet to read, if several hold a roster')
  .option('--dry-run', 'check the file and report, but change nothing')
  .action(
    withServices(async (services, file, { academy, ...options }) => {
      // npm runs a script in the project's root, wherever the command was typed.
      const path = resolve(process.env.INIT_CWD ?? '', file);
      // Loaded here, so that the other commands start without the spreadsheet readers.
      const { importRoster } = await import('./src/roster/importRoster.js');
      console.log(await importRoster(services, { academyId: academy, path, ...options }));
    })
  );

// Exiting before the write has finished would cut a long list of problems short in a pipe.
await program
  .parseAsync()
  .catch(({ message }) => process.stderr.write(`${message}\n`, () => process.exit(1)));
