import assert from 'node:assert/strict';
import { readFileSync } from 'node:fs';
import { test } from 'node:test';

import { routes } from '../src/routes.js';

test('docs/api.md lists exactly the calls that the server has', () => {
  const page = readFileSync(new URL('../../docs/api.md', import.meta.url), 'utf8');
  const listed = [...page.matchAll(/^\| `([A-Z]+ \/[^`]*)`/gm)].map(([, call]) => call);
  assert.deepEqual(listed.sort(), routes.map(({ call }) => call).sort());
});
