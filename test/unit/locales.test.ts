import { flattenObject, mapValues } from 'es-toolkit';

import { en } from '@/locales/en';
import { ja } from '@/locales/ja';

function getPlaceholdersByKey(messages) {
  return mapValues(flattenObject(messages), (text) =>
    [...new Set(text.match(/\{\{.+?\}\}/g))].sort(),
  );
}

test('both languages have the same keys and placeholders', () => {
  expect(getPlaceholdersByKey(ja)).toEqual(getPlaceholdersByKey(en));
});
