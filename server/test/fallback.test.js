import assert from 'node:assert/strict';
import { after, before, test } from 'node:test';

import { startBus } from './support/bus.js';
import { openSite, until } from './support/site.js';
import { connect } from './support/socket.js';
import { sendUnshown } from '../src/messages/fallback.js';
import { postParentReply } from '../src/messages/parentThreads.js';

let site;
before(async () => {
  site = await openSite();
});
after(() => site.close());

const allDelivered = () =>
  until('no text waits', async () => !(await site.pool.query('select from texts')).rowCount);

const openAcademy = async (options) => {
  const bus = await startBus(site, options);
  const phone = await connect(site.url, bus.driver);
  await allDelivered();
  site.texts.length = 0;
  return Object.assign(bus, {
    write: async (text) => (await phone.write(bus.driver.id, text)).message,
    /** Lets time pass, runs the job as three processes would, and gives the director's new texts. */
    async textsAfter(ms) {
      site.clock.advance(ms);
      await Promise.all([1, 2, 3].map(() => sendUnshown(site.services)));
      await allDelivered();
      const texts = site.texts.splice(0).filter(({ to }) => to === bus.director.phone);
      return texts.map(({ text }) => text);
    },
  });
};

test('a message that a connected phone did not show goes out after 60 s, once', async () => {
  const { director, write, textsAfter } = await openAcademy();
  const office = await connect(site.url, director);
  await write('5분 늦어요');
  await office.next('message.new');
  assert.deepEqual(await textsAfter(30_000), []);
  assert.deepEqual(await textsAfter(30_000), [
    '[한빛학원] 확인하지 않은 메시지가 있어요.\n박기사 기사님: 5분 늦어요\n마중 앱에서 확인해 주세요.',
  ]);
  assert.deepEqual(await textsAfter(120_000), []);
  assert.equal((await director.get('/threads'))[0].unread, 1);
});

test('what was shown or read is not sent, nor offered again', async () => {
  const { director, driver, write, mark, textsAfter } = await openAcademy();
  const [read, shown] = [await write('하나'), await write('둘')];
  await mark(0, 'not_boarded');
  await director.post(`/threads/${driver.id}/read`, { seq: read.seq });
  const [{ message }, { alert }] = await director.get('/announcements');
  assert.deepEqual([message, alert.kind], [shown, 'not_boarded']);
  await director.post('/announcements/shown', { ids: [message.id, alert.id] });
  assert.deepEqual(await director.get('/announcements'), []);
  assert.deepEqual(await textsAfter(61_000), []);
});

test('nobody else can say that the director has seen something', async () => {
  const { director, driver, write, mark, textsAfter } = await openAcademy();
  await Promise.all([write('사고가 났어요'), mark(0, 'not_boarded')]);
  const ids = (await director.get('/announcements')).map(
    ({ message, alert }) => (message ?? alert).id
  );
  for (const other of [driver, await site.newDirector()]) {
    await other.post('/announcements/shown', { ids });
  }
  await driver.post(`/threads/${driver.id}/read`, {});
  assert.equal((await textsAfter(61_000)).length, 2);
});

test("an alert goes out in the director's language, unless it was withdrawn", async () => {
  const { director, route, students, mark, textsAfter } = await openAcademy();
  await director.patch('/me', { language: 'en' });
  await mark(0, 'not_boarded');
  await mark(1, 'not_boarded');
  await mark(1, 'expected');
  const [text, ...more] = await textsAfter(61_000);
  assert.deepEqual(
    [text.split('\n').slice(1, -1), more],
    [[`Not boarded: ${students[0].name} (${route.name}, 정류장 1)`], []]
  );
});

test("a burst is one text, in which a busy thread does not crowd out a parent's", async () => {
  const { students, write, textsAfter } = await openAcademy();
  const [{ id: studentId, guardianId, name }] = students;
  await postParentReply(site.services, { studentId, guardianId, text: '오늘\n결석해요' });
  assert.deepEqual(await textsAfter(15_000), []);
  for (let i = 1; i <= 20; i += 1) await write(`${i}번 ${'가'.repeat(900)}`);
  const [text, ...more] = await textsAfter(45_000);
  assert.match(
    text,
    new RegExp(`기사님: 20번 가+\\.{3}\n${name} 보호자: 오늘 결석해요\n[^]*외 15건`)
  );
  assert.ok(text.length < 1000);
  assert.deepEqual([...more, ...(await textsAfter(60_000))], []);
});

test("a driver's phone is offered the director's recent messages, and no text goes out", async () => {
  const { director, driver, textsAfter } = await openAcademy();
  const { message } = await (
    await connect(site.url, director)
  ).write(driver.id, '민준이 결석이에요');
  assert.deepEqual(await textsAfter(61_000), []);
  assert.deepEqual(
    (await driver.get('/announcements')).map((frame) => frame.message),
    [message]
  );
  site.clock.advance(30 * 60_000);
  assert.deepEqual(await driver.get('/announcements'), []);
});
