import { mkdtemp, rm, writeFile } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';

import { place } from './site.js';
import { importRoster } from '../../src/roster/importRoster.js';

export const HEADER = ['학생 이름', '보호자 연락처', '노선', '정류장'];

const ROUTES = { 등원: ['정문', '도서관'], 하원: ['도서관', '정문'] };

const quoted = (cell) => (/[",;\n]/.test(cell) ? `"${cell.replaceAll('"', '""')}"` : cell);

/** Rows as a spreadsheet would save them. */
export const csv = (rows, delimiter = ',') =>
  rows.map((cells) => `${cells.map(quoted).join(delimiter)}\r\n`).join('');

/** A new academy with `routes`, each a name with its stops' names, that rosters can be fed to. */
export const openRoster = async (site, routes = ROUTES) => {
  const director = await site.newDirector();
  const driver = await site.newDriver(director);
  const { academyId } = director;
  for (const [name, stopNames] of Object.entries(routes)) {
    const stops = stopNames.map((stop, i) => ({ name: stop, ...place(1000 * (i + 1)) }));
    await site.newRoute({ director, driver, name, stops, riders: stops.map(() => 0) });
  }
  const select = async (text) =>
    (await site.pool.query({ text, values: [academyId], rowMode: 'array' })).rows;

  const takeFile = async (name, content, options) => {
    const folder = await mkdtemp(join(tmpdir(), 'majung-'));
    const path = join(folder, name);
    await writeFile(path, content);
    return importRoster(site.services, { academyId, path, ...options }).finally(() =>
      rm(folder, { recursive: true })
    );
  };

  return {
    ...{ academyId, director, driver, takeFile },
    take: (rows, options) => takeFile('roster.csv', csv([HEADER, ...rows]), options),
    /** Each student as "name | numbers | route/stop …". */
    async students() {
      const rows = await select(
        `select name,
           array(select phone from guardianships join guardians g on g.id = guardian_id
                 where student_id = s.id),
           array(select r.name || '/' || p.name from rides
                 join routes r on r.id = rides.route_id join stops p on p.id = stop_id
                 where student_id = s.id)
         from students s where academy_id = $1 and removed_at is null`
      );
      return rows
        .map(([name, ...lists]) =>
          [name, ...lists.map((list) => list.sort().join(' '))].join(' | ')
        )
        .sort();
    },
    guardians: () =>
      select('select phone, language, link_token from guardians where academy_id = $1 order by 1'),
    async removeStudents() {
      const ids = await select(
        'select id from students where academy_id = $1 and removed_at is null'
      );
      for (const [id] of ids) await director.delete(`/students/${id}`);
    },
  };
};
