import assert from 'node:assert/strict';
import { test } from 'node:test';

import { openDemo } from './support/demo.js';
import { startBus } from '../server/test/support/bus.js';
import { until } from '../server/test/support/site.js';

const [TRIPS, THREADS, MESSAGES] = [50, 500, 5000];

// The driver's thread is the long one, and the latest.
const WRITE_MESSAGES = `
  with filled as (
    update threads set rank = nextval('thread_ranks') + case when id = $1 then 10000 else 0 end,
      last_seq = case when id = $1 then $2 else 1 end
    where id = $1 or driver_id is null
    returning *
  )
  insert into messages (thread_id, seq, sender_id, from_director, client_id, text, sent_at, announced_at)
  select id, seq, coalesce(driver_id, guardian_id), false, gen_random_uuid(),
    case when id = $1 then 'message ' || seq else 'thread ' || rank end, now(), now()
  from filled, generate_series(1, last_seq) seq`;

test('50 running trips, 500 threads and 5,000 messages are fetched and drawn a part at a time', async (t) => {
  const { phoneOf, director, driver, site } = await openDemo(t);
  for (let i = 0; i < TRIPS; i += 1) {
    await startBus(site, { director, riders: [THREADS / TRIPS, 0, 0] });
  }
  await site.pool.query(
    `insert into threads (academy_id, student_id, guardian_id)
     select $1, student_id, guardian_id from guardianships`,
    [director.academyId]
  );
  await site.pool.query(WRITE_MESSAGES, [driver.id, MESSAGES]);

  const office = await phoneOf(director);
  const { page } = office;
  const drawn = async (word) =>
    (await page.getByText(new RegExp(`^${word} \\d+$`)).allTextContents()).map((text) =>
      Number(text.split(' ')[1])
    );
  /** Scrolls 300 rows on, and returns how many rows are then drawn. */
  const scrollFar = async (word, stepPx) => {
    const first = Math.max(...(await drawn(word)));
    await page.mouse.move(195, 400);
    const isFar = async () => {
      await page.mouse.wheel(0, stepPx);
      return Math.min(...(await drawn(word))) <= first - 300;
    };
    await until(`300 rows of "${word}" have passed`, isFar, 90);
    return (await drawn(word)).length;
  };

  await office.sees(`Running now (${TRIPS})`);
  await office.tap('Show 46 more');
  await office.sees('Show fewer');
  assert.equal(await page.getByText('No position yet').count(), TRIPS);
  await office.tap('Show fewer');

  await office.tap(`message ${MESSAGES}`);
  await office.sees(`message ${MESSAGES - 1}`);
  assert.ok((await scrollFar('message', -1500)) < 150);
  await office.back();
  await office.sees(/^thread \d+$/);
  assert.ok((await scrollFar('thread', 1500)) < 150);
});
