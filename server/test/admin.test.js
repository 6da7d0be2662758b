import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { after, before, test } from 'node:test';

import { createScratchDatabase } from './support/database.js';
import { runScript } from './support/processes.js';
import { openRoster } from './support/roster.js';
import { openSite } from './support/site.js';
import { connect } from './support/socket.js';

let site;
before(async () => {
  site = await openSite();
});
after(() => site.close());

const EXAMPLE = 'docs/roster-example.csv';

const admin = (line, env = site.env) => runScript(['server/admin.js', ...line.split(' ')], env);
const found = (phone, zone = 'Asia/Seoul') =>
  `create-academy --name 새봄학원 --timezone ${zone} --director-name 정원장 --director-phone ${phone}`;

const assertRefused = async (run, cause) => {
  const { code, stdout, stderr } = await run;
  assert.deepEqual([code, stdout], [1, '']);
  assert.match(stderr, cause);
  assert.doesNotMatch(stderr, /\n\s+at /);
};

test('--help names every command and option, and needs no settings', async () => {
  const { code, stdout } = await admin('--help', {});
  assert.equal(code, 0);
  assert.match(stdout, /create-academy.*list-academies.*reset-pin.*import-roster/s);
  assert.match((await admin('import-roster --help', {})).stdout, /--academy.*--sheet.*--dry-run/s);
});

test('create-academy works on an empty database, and list-academies shows it', async (t) => {
  const database = await createScratchDatabase();
  t.after(database.drop);
  const env = { ...site.env, DATABASE_URL: database.url };
  const [, id] = (await admin(found('010-7000-0001'), env)).stdout.match(
    /Academy: (\S+)\nPIN: \d{6}/
  );
  const { stdout } = await admin('list-academies', env);
  assert.equal(stdout, `${id}\t새봄학원\tAsia/Seoul\t정원장\t01070000001\n`);
});

test('the director signs in with the printed PIN, until reset-pin replaces it', async () => {
  const phone = '01070000002';
  const made = JSON.parse((await admin(`${found(phone)} --json`)).stdout);
  const director = await site.signIn({ phone, pin: made.pin });
  assert.equal(director.academyId, made.academyId);

  const { pin } = JSON.parse((await admin(`reset-pin --phone ${phone} --json`)).stdout);
  assert.equal((await director.try('GET', '/threads')).status, 401);
  assert.equal((await site.signIn({ phone, pin })).id, director.id);
});

test("import-roster takes the manual's example, and the driver's phone hears of it", async () => {
  const roster = await openRoster(site, {
    '은하마을 등원': ['은하아파트 정문', '솔바람초등학교'],
    '은하마을 하원': ['달빛도서관', '은하아파트 정문'],
    '물빛마을 등원': ['물빛역 2번 출구'],
  });
  const phone = await connect(site.url, roster.driver);
  const command = `import-roster --academy ${roster.academyId}`;
  assert.match((await admin(`${command} --dry-run ${EXAMPLE}`)).stdout, /Would add 4 students/);
  assert.deepEqual(await roster.students(), []);
  assert.match((await admin(`${command} ${EXAMPLE}`)).stdout, /Added 4 students/);
  assert.equal((await roster.students()).length, 4);
  await phone.next('changed', ({ what }) => what === 'routes');
});

test('a mistake ends a command with a sentence that names it', async () => {
  const { academyId, phone } = await site.newDirector();
  await Promise.all([
    assertRefused(admin('list-academies', {}), /DATABASE_URL is not set/),
    assertRefused(admin(found('01070000003', 'Seoul')), /--timezone.*like Asia\/Seoul/),
    assertRefused(admin(found('02-555-1234')), /--director-phone.*Korean mobile number/),
    assertRefused(admin(found(phone)), /already/),
    assertRefused(admin('reset-pin --phone 01070000009'), /No director has the number/),
    assertRefused(admin(`import-roster --academy ${randomUUID()} ${EXAMPLE}`), /No academy has/),
    assertRefused(
      admin(`import-roster --academy ${academyId} nowhere.csv`),
      /no file at .*nowhere/
    ),
    assertRefused(admin(`import-roster --academy ${academyId} ${EXAMPLE}`), /Row 2: no route/),
  ]);
});
