import assert from 'node:assert/strict';
import { createHmac } from 'node:crypto';
import { once } from 'node:events';
import { createServer } from 'node:http';
import { buffer } from 'node:stream/consumers';
import { test } from 'node:test';

import { NotSent } from '../src/channels/retries.js';
import { createSmsGateway } from '../src/channels/smsGateway.js';

const SECRET = 'a secret of the test';
const TEXT = { id: 'abc', to: '01012345678', text: '김하준 학생이 "정문"에서\n승차했어요.' };

const openGateway = async (t, answer, options) => {
  const requests = [];
  const server = createServer(async (request, response) => {
    const { method, url, headers } = request;
    requests.push({ method, url, headers, body: await buffer(request) });
    answer(response);
  });
  await once(server.listen(0, '127.0.0.1'), 'listening');
  t.after(() => server.close().closeAllConnections());
  const url = `http://127.0.0.1:${server.address().port}/sms?line=1`;
  return { server, requests, sms: createSmsGateway({ url, secret: SECRET, ...options }) };
};

const outcomeOf = (sms) =>
  sms.send(TEXT).then(
    () => 'accepted',
    (error) => {
      if (!(error instanceof NotSent)) return 'perhaps sent';
      return error.forGood ? 'refused for good' : 'refused';
    }
  );

test('a text is posted as JSON, and signed with its time', async (t) => {
  const clock = { now: () => 1_800_000_000_999 };
  const { sms, requests } = await openGateway(t, (response) => response.end(), { clock });
  await sms.send(TEXT);
  const [{ method, url, headers, body }] = requests;
  assert.deepEqual([method, url, JSON.parse(body)], ['POST', '/sms?line=1', TEXT]);
  const digest = createHmac('sha256', SECRET).update('1800000000.').update(body).digest('hex');
  assert.equal(headers['x-majung-timestamp'], '1800000000');
  assert.equal(headers['x-majung-signature'], `sha256=${digest}`);
  assert.equal(headers['content-type'], 'application/json');
  assert.equal(headers['content-length'], `${body.length}`);
});

for (const [outcome, statuses] of Object.entries({
  accepted: [200, 202, 204],
  refused: [307, 401, 404, 429, 500, 503],
  'refused for good': [400, 410, 413, 422],
  'perhaps sent': [502, 504],
})) {
  test(`${statuses.join(', ')} mean ${outcome}`, async (t) => {
    const left = [...statuses];
    const { sms } = await openGateway(t, (response) =>
      response.writeHead(left.shift(), { location: '/elsewhere' }).end()
    );
    for (const status of statuses) assert.equal(await outcomeOf(sms), outcome, `${status}`);
  });
}

test('a gateway that hangs or hangs up may have sent the text', async (t) => {
  const hanging = await openGateway(t, () => {}, { timeoutMs: 500 });
  const broken = await openGateway(t, (response) => response.destroy());
  assert.equal(await outcomeOf(hanging.sms), 'perhaps sent');
  assert.equal(await outcomeOf(broken.sms), 'perhaps sent');
});

test('a gateway that is down has not', async (t) => {
  const { sms, server } = await openGateway(t);
  await once(server.close(), 'close');
  assert.equal(await outcomeOf(sms), 'refused');
});
