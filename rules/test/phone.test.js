import assert from 'node:assert/strict';
import { test } from 'node:test';

import { formatPhone, normalisePhone } from '../src/phone.js';

test('a mobile number is read however it was typed or pasted', () => {
  const forms = [
    '01012345678',
    '010-1234-5678',
    ' 010 1234 5678\n',
    '(010) 1234.5678',
    '010–1234−5678',
    '０１０-１２３４-５６７８',
    '\u202a+82 10-1234-5678\u202c',
    '+82 (0)10 1234 5678',
    '00821012345678',
    'tel:+821012345678',
    '1012345678',
  ];
  for (const form of forms) assert.equal(normalisePhone(form), '01012345678', form);
  assert.equal(normalisePhone('011-123-4567'), '0111234567');
});

test('anything else is no number', () => {
  const others = [
    '',
    '02-123-4567',
    '010-123-456',
    '010123456789',
    '+1 212 555 0100',
    '010-1234-567a',
  ];
  for (const other of others) assert.equal(normalisePhone(other), null, other);
});

test('a number is shown in its groups', () => {
  assert.equal(formatPhone('01012345678'), '010-1234-5678');
  assert.equal(formatPhone('0111234567'), '011-123-4567');
});
