import assert from 'node:assert/strict';
import { after, before, beforeEach, test } from 'node:test';

import { startWatchedBus } from './support/notices.js';
import { openSite, until } from './support/site.js';
import { connect } from './support/socket.js';

let site, bus;
before(async () => {
  site = await openSite();
});
beforeEach(async () => {
  bus = await startWatchedBus(site, { riders: [2, 0, 0] });
});
after(() => site.close());

const reply = async (fields, i) => {
  const body = new URLSearchParams(fields);
  const answer = await fetch(await bus.link(i), { method: 'POST', body });
  return { status: answer.status, headers: answer.headers, html: await answer.text() };
};

const threadOf = async (i) =>
  (await bus.director.get('/threads')).find(({ studentId }) => studentId === bus.students[i].id);

const received = async (i = 0) => {
  const thread = await threadOf(i);
  const messages = thread ? await bus.director.get(`/threads/${thread.id}/messages`) : [];
  return messages.map(({ text }) => text);
};

test("a reply reaches the student's thread, and the answer comes by text and on the page", async () => {
  assert.match((await reply({ text: ' 오늘은\r\n늦어요 ' })).html, /늦어요.*원장님께 보냈어요/s);
  assert.deepEqual(await received(), ['오늘은\n늦어요']);

  await (await connect(site.url, bus.director)).write((await threadOf(0)).id, '알겠습니다');
  const sent = await until('the answer', () =>
    site.texts.find(({ to }) => to === bus.students[0].phone)
  );
  assert.match(sent.text, /알겠습니다/);
  assert.match(await (await fetch(await bus.link())).text(), /늦어요.*알겠습니다/s);
});

test('a double tap sends once, and other words from the same form are a new reply', async () => {
  const form = { formId: 'one', text: '늦어요' };
  await Promise.all([reply(form), reply(form)]);
  await reply({ ...form, text: '안 늦어요' });
  assert.deepEqual(await received(), ['늦어요', '안 늦어요']);
});

test('an empty or overlong reply is explained, with its text still in the box', async () => {
  const longest = '가'.repeat(1000);
  assert.equal((await reply({})).status, 400);
  assert.equal((await reply({ text: ' \u200B' })).status, 400);
  const { status, html } = await reply({ text: `${longest}나` });
  assert.equal(status, 400);
  assert.match(html, /가{1000}나<\/textarea>.*1000자까지/s);
  await reply({ text: longest });
  assert.deepEqual(await received(), [longest]);
});

test("a reply can be about either sibling, but not about another family's child", async () => {
  const aboutOther = { text: '늦어요', studentId: bus.students[1].id };
  assert.equal((await reply(aboutOther)).status, 400);
  await bus.changeStudent(1, { guardians: [{ phone: bus.students[0].phone }] });
  await reply(aboutOther);
  assert.deepEqual([await received(0), await received(1)], [[], ['늦어요']]);
});

test('a guardian can send 10 replies in 10 minutes, and loses none past that', async () => {
  await Promise.all(Array.from({ length: 12 }, (_, i) => reply({ text: `${i}` })));
  assert.equal((await received()).length, 10);
  const { status, headers, html } = await reply({ text: '하나 더' });
  assert.equal(status, 429);
  assert.match(html, /하나 더<\/textarea>.*10분 뒤에/s);
  assert.equal((await reply({ text: '다른 가족' }, 1)).status, 200);

  bus.pass(headers.get('retry-after') * 1000 + 60_000);
  assert.equal((await reply({ text: '하나 더' })).status, 200);
});
