import assert from 'node:assert/strict';
import { test } from 'node:test';

import { openDemo } from './support/demo.js';
import { startTrip } from './support/driver.js';
import { until } from '../server/test/support/site.js';
import { connect } from '../server/test/support/socket.js';

const textsOf = async (user, threadId) =>
  (await user.get(`/threads/${threadId}/messages`)).map(({ text }) => text);

test('check 9: a quick phrase alerts the director, and shows as sent', async (t) => {
  const { phoneOf, driver, director, routes } = await openDemo(t);
  const [phone, office] = [await phoneOf(driver), await phoneOf(director)];
  await startTrip(phone, routes.pickup);
  await phone.tap('Messages');
  await phone.tap('Running 5 min late');
  await phone.sees('Sent');

  const alert = await until('the alert', async () => (await office.state()).shown[0]);
  assert.equal(alert.body, 'Running 5 min late');
  await phone.tap('Close messages');
  await office.tapNotification(alert.id);
  await office.fill('Write a message', 'Take your time');
  await office.tap('Send');
  await phone.tap('Messages, 1 unread');
  await phone.sees('Take your time');
  assert.ok((await phone.state()).spoken.includes('Message from the director. Take your time'));
  assert.equal((await office.state()).shown.length, 1);
});

test('a message written offline outlives a kill, fails, and arrives once after the retry tap', async (t) => {
  const { phoneOf, driver } = await openDemo(t);
  const phone = await phoneOf(driver);
  await phone.tap('Messages');
  await phone.set({ airplane: true });
  await phone.fill('Write a message', '<b>타이어</b> 점검');
  await phone.tap('Send');
  await phone.sees('Queued');
  await phone.forceQuit();
  await phone.launch();
  await phone.tap('Messages');
  await phone.advance(20_000);
  await phone.sees('Queued');
  await phone.advance(15_000);
  await phone.sees('Failed to send');

  await phone.set({ airplane: false });
  assert.deepEqual(await textsOf(driver, driver.id), []);
  await phone.tap('Retry');
  await phone.sees('Sent');
  assert.deepEqual(await textsOf(driver, driver.id), ['<b>타이어</b> 점검']);
});

test('a parent’s reply reaches the director, and the answer reaches the parent', async (t) => {
  const { phoneOf, openPage, director, students, site } = await openDemo(t);
  const {
    guardians: [guardian],
  } = students.find(({ name }) => name === 'Emma Park');
  const office = await phoneOf(director);
  const page = await openPage();
  await page.goto((await director.post(`/guardians/${guardian.id}/link`)).link);
  await page.getByRole('textbox').fill('Emma will walk today');
  await page.locator('form').getByRole('button').click();

  await office.tap(/Parent of Emma Park.*1 unread/);
  await office.fill('Write a message', 'Thank you, noted');
  await office.tap('Send');
  await until('the answer', () =>
    site.texts.some(({ to, text }) => to === guardian.phone && text.includes('Thank you, noted'))
  );
  await page.reload();
  await page.getByText('Thank you, noted').first().waitFor();
});

test('a restarted server loses no message and no unread count', async (t) => {
  const { phoneOf, driver, director, site, routeTo } = await openDemo(t);
  const first = await site.spawnServer();
  routeTo(first.url);
  const office = await phoneOf(director);
  const line = await connect(site.url, driver);
  await line.write(driver.id, 'before');
  await office.button(/before, 1 unread/).waitFor();

  await first.stop('SIGKILL');
  await line.write(driver.id, 'meanwhile');
  routeTo((await site.spawnServer()).url);
  await until('the catch-up', async () => {
    await office.advance(500);
    return office.button(/meanwhile, 2 unread/).count();
  });
  await office.tap('meanwhile');
  await office.sees('before');
});
