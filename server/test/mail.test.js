import { simpleParser } from 'mailparser';
import assert from 'node:assert/strict';
import { once } from 'node:events';
import { after, before, test } from 'node:test';
import { SMTPServer } from 'smtp-server';

import { delivered, startWatchedBus } from './support/notices.js';
import { openSite } from './support/site.js';
import { NotSent } from '../src/channels/retries.js';
import { createSmtpMail } from '../src/channels/smtp.js';

const REFUSALS = { 'unknown@example.com': 550, 'full@example.com': 452 };
const SILENT = 'silent@example.com';

const inbox = [];
const listener = new SMTPServer({
  disabledCommands: ['STARTTLS'],
  disableReverseLookup: true,
  closeTimeout: 100,
  onAuth: ({ username, password }, _session, done) =>
    password === 'p@ss' ? done(null, { user: username }) : done(new Error('Wrong password')),
  onRcptTo({ address }, _session, done) {
    const responseCode = REFUSALS[address];
    done(responseCode && Object.assign(new Error('Refused'), { responseCode }));
  },
  async onData(stream, _session, done) {
    const mail = await simpleParser(stream);
    inbox.push(mail);
    if (mail.to.text !== SILENT) done();
  },
});
before(() => once(listener.listen(0, '127.0.0.1'), 'listening'));
after(() => listener.close());

const openMail = ({ password = 'p%40ss', ...options } = {}) =>
  createSmtpMail({
    url: `smtp://bus:${password}@127.0.0.1:${listener.server.address().port}`,
    from: '마중 <bus@academy.example>',
    ...options,
  });
const write = (mail, to) => mail.send({ id: 'abc', to, subject: '제목', text: '내용' });

test('a notice reaches a real SMTP listener with its Korean intact', async (t) => {
  const site = await openSite({ mail: openMail() });
  t.after(() => site.close());
  const bus = await startWatchedBus(site);
  await bus.changeStudent(0, { name: '박똠', guardians: [{ email: 'parent@example.com' }] });
  await bus.serveFirstStop();
  await delivered(site);

  const { id, state, text } = (await bus.notices()).at(-1);
  const [mail, ...more] = inbox.splice(0);
  assert.deepEqual([state, more], ['sent', []]);
  assert.deepEqual(mail.from.value, [{ name: '마중', address: 'bus@academy.example' }]);
  assert.equal(mail.to.text, 'parent@example.com');
  assert.equal(mail.messageId, `<${id}@academy.example>`);
  assert.equal(mail.subject, '[한빛학원] 박똠 학생 승차 안내');
  const [words, link] = mail.text.split('\n');
  assert.equal(words, text);
  assert.match(words, /박똠 학생이 \d\d:\d\d에 정류장 1에서 승차했어요/);
  assert.equal((await fetch(link)).status, 200);
});

test('an unknown address is refused for good, and a full box or a wrong password is not', async () => {
  await assert.rejects(write(openMail(), 'unknown@example.com'), {
    code: 'SMTP 550',
    forGood: true,
  });
  await assert.rejects(write(openMail(), 'full@example.com'), { code: 'SMTP 452', forGood: false });
  await assert.rejects(write(openMail({ password: 'x' }), 'a@example.com'), { forGood: false });
});

test('a mail that gets no answer times out as perhaps sent, and holds up no other', async () => {
  const mail = openMail({ timeoutMs: 2000 });
  const ended = [];
  await Promise.all([
    write(mail, SILENT).catch((error) => ended.push(error)),
    write(mail, 'parent@example.com').then(() => ended.push('sent')),
  ]);
  assert.deepEqual(
    [ended[0], ended[1].code, ended[1] instanceof NotSent],
    ['sent', 'ETIMEDOUT', false]
  );
});
