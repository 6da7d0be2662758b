import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { after, before, test } from 'node:test';

import { createCaller } from './support/caller.js';
import { openSite, until } from './support/site.js';
import { connect } from './support/socket.js';
import { postParentReply, readParentMessages } from '../src/messages/parentThreads.js';

let site;
before(async () => {
  site = await openSite();
});
after(() => site.close());

const reply = ({ id, guardianId }, text, clientId = randomUUID()) =>
  postParentReply(site.services, { guardianId, studentId: id, text, clientId });
const textsTo = ({ phone }) => site.texts.filter(({ to }) => to === phone);

test('a new driver has one thread, which the director sees too', async () => {
  const { director, driver } = await site.newRoute();
  await site.newDriver(director);
  const [thread, ...others] = await driver.get('/threads');
  const { academyId, kind, participantIds, studentId, lastMessageAt, unread, title } = thread;
  assert.deepEqual(others, []);
  assert.deepEqual(
    [academyId, kind, participantIds, studentId, lastMessageAt, unread, title],
    [director.academyId, 'driver', [director.id, driver.id], null, null, 0, driver.displayName]
  );
  assert.equal(thread.phone, director.phone);
  assert.deepEqual(await director.get(`/threads/${thread.id}`), { ...thread, phone: driver.phone });
});

test('threads come by latest message, and paging meets each once', async () => {
  const { director, driver, students } = await site.newRoute({ riders: [5, 0, 0] });
  for (const i of [0, 1, 2, 3, 4, 1]) await reply(students[i], '안녕하세요');
  const titles = [];
  for (let page = await director.get('/threads?limit=2'); page.length;) {
    titles.push(...page.map(({ title }) => title));
    page = await director.get(`/threads?limit=2&before=${page.at(-1).cursor}`);
  }
  assert.deepEqual(titles, [...[1, 4, 3, 2, 0].map((i) => students[i].name), driver.displayName]);
  for (const query of ['limit=0', 'limit=501', 'before=x', 'before=1e30']) {
    assert.equal((await director.try('GET', `/threads?${query}`)).status, 400);
  }
});

test('messages written at once are numbered without gaps, and page backwards', async () => {
  const { director, students } = await site.newRoute();
  const written = await Promise.all([...'abcdefg'].map((text) => reply(students[0], text)));
  const page = (query) => director.get(`/threads/${written[0].threadId}/messages?${query}`);
  const newest = await page('limit=4');
  const earlier = await page(`limit=4&before=${newest[0].cursor}`);
  assert.deepEqual(
    [...earlier, ...newest].map(({ seq }) => seq),
    [1, 2, 3, 4, 5, 6, 7]
  );
});

test('reading moves only forward, and never past what was written', async () => {
  const { director, students } = await site.newRoute();
  const [{ threadId }] = await Promise.all([...'abc'].map((text) => reply(students[0], text)));
  const read = async (seq) => (await director.post(`/threads/${threadId}/read`, { seq })).unread;
  assert.deepEqual([await read(2), await read(1), await read(2 ** 40)], [1, 1, 0]);
  await reply(students[0], 'd');
  assert.equal((await director.get(`/threads/${threadId}`)).unread, 1);
});

test("a reply lands under the student's name, and the answer goes back once", async () => {
  const { director, students } = await site.newRoute();
  const [student] = students;
  const office = await connect(site.url, director);
  await Promise.all([
    reply(student, '할머니가 나가요', 'once'),
    reply(student, '할머니가 나가요', 'once'),
  ]);
  const { thread } = await office.next('message.new');
  assert.deepEqual(
    [thread.kind, thread.studentId, thread.title],
    ['parent', student.id, student.name]
  );

  const long = '가'.repeat(1000);
  await office.write(thread.id, '네 알겠어요😊', 'answer');
  await office.write(thread.id, '네 알겠어요😊', 'answer');
  await office.write(thread.id, long);
  await until('the last answer', () => textsTo(student).at(-1)?.text.includes('가가가'));
  const [first, cut, ...more] = textsTo(student).map(({ text }) => text);
  assert.deepEqual(more, []);
  assert.match(first, /^\[한빛학원\] .*\n네 알겠어요\n/);
  assert.ok(cut.length < 1000);
  const page = await (await fetch(cut.match(/http\S+$/)[0])).text();
  assert.ok(page.includes('네 알겠어요😊') && page.includes(long));
  const told = await readParentMessages(site.pool, student.guardianId);
  assert.deepEqual(
    told.map(({ fromGuardian }) => fromGuardian),
    [true, false, false]
  );
});

test('a thread promises a text only where a gateway is set up', async () => {
  const { director, students } = await site.newRoute();
  const { threadId } = await reply(students[0], '안녕하세요');
  const withNoChannel = createCaller((await site.spawnServer()).url, () => director.token);
  assert.equal((await director.get(`/threads/${threadId}`)).channel, 'sms');
  assert.equal((await withNoChannel.get(`/threads/${threadId}`)).channel, 'page_only');
});

test("a guardian cannot write about another's child, and a driver cannot read a reply", async () => {
  const { driver, students } = await site.newRoute();
  await assert.rejects(reply({ ...students[0], id: students[1].id }, '누구'), { status: 404 });
  const { threadId } = await reply(students[0], '안녕하세요');
  assert.equal((await driver.try('GET', `/threads/${threadId}/messages`)).status, 404);
});

test('an erased guardian leaves a thread that can be read and not answered', async () => {
  const { director, students } = await site.newRoute();
  const { threadId } = await reply(students[0], '그동안 감사했어요');
  await director.delete(`/students/${students[0].id}`);
  const { canReply, phone, participantIds, lastText } = await director.get(`/threads/${threadId}`);
  assert.deepEqual(
    [canReply, phone, participantIds, lastText],
    [false, null, [director.id], '그동안 감사했어요']
  );
  const office = await connect(site.url, director);
  assert.equal((await office.write(threadId, '안녕히 가세요')).error.code, 'thread_closed');
});
