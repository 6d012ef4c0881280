import { expect, test } from 'vitest';

import { ar } from './ar';
import { en } from './en';
import { I18N } from './i18n';
import { DEFERRED_CATALOGS } from './deferredCatalogs';

const PLURAL_SUFFIX = /_(zero|one|two|few|many|other)$/;

function flattenCatalog(catalog, prefix = '') {
  return Object.entries(catalog).flatMap(([key, value]) =>
    typeof value === 'string' ? [[prefix + key, value]] : flattenCatalog(value, `${prefix}${key}.`),
  );
}

/** `count` is left out: a singular or dual form may spell the number as a word. */
function listPlaceholders(catalog) {
  const placeholders = flattenCatalog(catalog).flatMap(([key, message]) =>
    [...message.matchAll(/{{(\w+)}}/g)]
      .filter(([, name]) => name !== 'count')
      .map(([, name]) => `${key.replace(PLURAL_SUFFIX, '')}: ${name}`),
  );
  return [...new Set(placeholders)].sort();
}

test('each Arabic message has the placeholders of its English message', () => {
  expect(listPlaceholders({ ...ar, ...DEFERRED_CATALOGS.ar })).toEqual(
    listPlaceholders({ ...en, ...DEFERRED_CATALOGS.en }),
  );
});

test.each([
  [1, 'سؤال واحد'],
  [2, 'سؤالان'],
  [5, '٥ أسئلة'],
  [20, '٢٠ سؤالًا'],
  [100, '١٠٠ سؤال'],
])('the Arabic plural of %i questions is %s', (count, expected) => {
  expect(I18N.ar.t('quiz.questionCount', { count })).toBe(expected);
});

test.each(['<b>Ali & "Jr"</b>', '$t(common.cancel)', '{{name}}', '$& $1'])(
  'the interpolated name %s is not interpreted',
  (name) => {
    expect(I18N.en.t('quiz.confirmTitleFor', { name })).toBe(`Submit as ${name}?`);
  },
);
