import { createCustomAnswer, createTemplateAnswer } from '@/dev/seed/rules';
import { createHouseworkMap } from '@/domain/rules/houseworkMap';
import { getItemText } from '@/domain/rules/itemText';
import { getLegalNotes } from '@/domain/rules/legalNotes';

import { createVersion } from '../support/ruleFixtures';

const createItem = (answer) => createVersion([answer]).items[0];

test('names are inserted into a clause literally', () => {
  const item = createItem(
    createTemplateAnswer('laundry', { optionId: 'one-member', memberId: 'second' }),
  );
  expect(getItemText(item, 'en', { first: '$&', second: '{other}' }).body).toBe(
    '{other} is responsible for the laundry, and $& steps in when needed.',
  );
});

test('a placeholder in typed text is not replaced', () => {
  expect(
    getItemText(createItem(createCustomAnswer('Title', '{member}')), 'en', { first: 'Hana' }).body,
  ).toBe('{member}');
});

test.each([
  [{ language: 'ja', title: '題', body: '本文' }, '本文'],
  [null, 'Body'],
])('with the translation %j, a Japanese reader sees %j', (translation, expected) => {
  expect(
    getItemText(createItem(createCustomAnswer('Title', 'Body', { translation })), 'ja', {}).body,
  ).toBe(expected);
});

test('the housework map groups tasks by holder and leaves out other rules', () => {
  const { items } = createVersion([
    createTemplateAnswer('planning', { optionId: 'one-member', memberId: 'first' }),
    createTemplateAnswer('night-care', { optionId: 'alternate' }),
    createTemplateAnswer('dishes', { body: 'The dishwasher does them.' }),
    createTemplateAnswer('housework-split', { optionId: 'one-member', memberId: 'first' }),
  ]);
  expect(createHouseworkMap(items)).toMatchObject({
    tasksByMember: { first: [{ key: 'planning' }] },
    sharedTasks: [{ key: 'night-care' }],
    otherTasks: [{ key: 'dishes' }],
  });
});

test.each([
  ['engaged', 'prior-assets', ['propertyBeforeMarriage']],
  ['married', 'later-earnings', ['propertyDuringMarriage']],
  ['unmarried', 'prior-assets', []],
  ['unmarried', 'child-support', ['childInterests']],
  ['married', 'laundry', []],
])('a %s couple changing %s gets the legal notes %j', (coupleKind, key, expected) => {
  expect(getLegalNotes(coupleKind, [key])).toEqual(expected);
});
