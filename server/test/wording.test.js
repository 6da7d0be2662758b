import assert from 'node:assert/strict';
import { test } from 'node:test';

import { composeNotice } from '../src/notices/compose.js';
import { formatDistance } from '../src/notices/format.js';

const AT = Date.parse('2027-03-02T15:32:00+09:00');
const NAMES = {
  ko: { academyName: '한빛학원', studentName: '최지우', stopName: '도서관' },
  en: { academyName: 'Hanbit', studentName: 'Emma', stopName: 'Main Gate' },
};

const textOf = (language, facts, now = AT) =>
  composeNotice(
    {
      ...{ kind: 'boarded', status: 'boarded', direction: 'pickup', timezone: 'Asia/Seoul' },
      ...{ language, at: new Date(AT), freshUntil: new Date(AT + 120_000) },
      ...NAMES[language],
      ...facts,
    },
    now
  ).text;

const TEXTS = [
  [
    { kind: 'approaching', distanceM: 483 },
    '최지우 학생의 등원 차량이 도서관까지 약 480m 남았어요. (15:32 기준)',
    "Emma's pickup bus is about 480 m from Main Gate (as of 15:32).",
  ],
  [
    {},
    '최지우 학생이 15:32에 도서관에서 승차했어요. 차량 위치로 판단한 자동 알림이에요.',
    "Emma boarded at Main Gate at 15:32. This is an automatic notice, based on the bus's position.",
  ],
  [
    { kind: 'alighted', status: 'alighted', direction: 'dropoff', markedBy: 'driver' },
    '최지우 학생이 도서관에서 하차했어요. 15:32에 기사님이 확인했어요.',
    'Emma got off at Main Gate. The driver confirmed this at 15:32.',
  ],
  [
    { kind: 'not_boarded', status: 'not_boarded', markedBy: 'driver' },
    '최지우 학생이 도서관에서 차량에 타지 않았어요. 15:32에 기사님이 확인했어요.',
    'Emma did not board the bus at Main Gate. The driver confirmed this at 15:32.',
  ],
  [
    { kind: 'correction', status: 'absent', direction: 'dropoff', markedBy: 'director' },
    '앞서 보내 드린 알림을 정정해요. 최지우 학생이 도서관까지 가는 하원 차량에 타지 않았어요. 15:32에 원장님이 확인했어요.',
    'Correction to our earlier notice: Emma did not board the drop-off bus to Main Gate. The director confirmed this at 15:32.',
  ],
  [
    { kind: 'correction', status: 'expected' },
    '앞서 보내 드린 알림을 정정해요. 15:32 기준 최지우 학생의 도서관 승차 여부는 아직 확인되지 않았어요.',
    'Correction to our earlier notice: As of 15:32, we do not know whether Emma boarded at Main Gate.',
  ],
];

for (const [facts, korean, english] of TEXTS) {
  test(english, () => {
    assert.equal(textOf('ko', facts), `[한빛학원] ${korean}`);
    assert.equal(textOf('en', facts), `[Hanbit] ${english}`);
  });
}

test('no Korean particle depends on how a name ends', () => {
  for (const [facts] of TEXTS) {
    const text = textOf('ko', { ...facts, studentName: 'NAME', stopName: 'NAME' });
    assert.doesNotMatch(text, /NAME(?! |에서|까지)/);
  }
});

test("a notice that is late by a day names the day, in the academy's time zone", () => {
  const nextDay = AT + 9 * 3_600_000;
  assert.match(textOf('ko', {}, nextDay), /알림이 늦어졌어요\. 최지우 학생이 3월 2일 15:32에/);
  assert.match(
    textOf('en', { timezone: 'America/Los_Angeles' }, nextDay),
    /This notice is late\. Emma boarded at Main Gate at 22:32 on Mar 1\./
  );
});

test('names lose their emoji and keep their digits', () => {
  const names = { academyName: '한빛🇰🇷', studentName: '지우 👩🏽‍🚀', stopName: '❤️ 2️⃣번 출구 #3' };
  assert.match(textOf('ko', names), /^\[한빛\] 지우 학생이 15:32에 2번 출구 #3에서/);
  assert.match(textOf('ko', { studentName: '🐣' }), /\] 자녀분이 /);
});

test('a distance is no more exact than GPS', () => {
  const written = [0, 94, 994, 996, 1249, 12_345].map((metres) => formatDistance(metres, 'ko'));
  assert.deepEqual(written, ['10m', '90m', '990m', '1km', '1.2km', '12.3km']);
});
