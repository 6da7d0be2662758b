import { readFileSync, readdirSync } from 'node:fs';
import { join } from 'node:path';

import { translations } from '../src/i18n/index.js';

const PLURAL_FORMS = ['zero', 'one'];

/** Every key, with the values that its text fills in. A language may lack a plural form. */
const outline = (strings, path = []) =>
  typeof strings === 'string'
    ? [[path.join('.'), ...new Set(strings.match(/%\{\w+\}/g)?.sort())].join(' ')]
    : Object.entries(strings)
        .filter(([key]) => !PLURAL_FORMS.includes(key))
        .flatMap(([key, value]) => outline(value, [...path, key]));

test('Korean and English have the same texts, with the same values in them', () => {
  expect(outline(translations.en).sort()).toEqual(outline(translations.ko).sort());
});

test('every text that the source asks for by its whole name exists', () => {
  const folder = join(__dirname, '../src');
  const asked = readdirSync(folder, { recursive: true })
    .filter((file) => file.endsWith('.js'))
    .flatMap((file) => [
      ...readFileSync(join(folder, file), 'utf8').matchAll(/\bt\(\s*'([\w.]+)'/g),
    ])
    .map(([, key]) => key);
  const known = new Set(outline(translations.en).map((line) => line.split(/ |\.other\b/)[0]));
  expect(asked).toContain('messages.title');
  expect(asked.filter((key) => !known.has(key))).toEqual([]);
});
