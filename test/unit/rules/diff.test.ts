import fc from 'fast-check';

import { diffItems } from '@/domain/rules/diff';
import { diffText } from '@/domain/rules/textDiff';

import {
  bodiesByKeyArbitrary,
  createVersionOfBodies,
  getBodiesByKey,
} from '../support/ruleFixtures';

const itemsArbitrary = bodiesByKeyArbitrary.map((bodies) => createVersionOfBodies(bodies).items);
const textArbitrary = fc.string({ unit: 'grapheme', maxLength: 200, size: 'max' });
const joinSegments = (segments) => segments.map(({ text }) => text).join('');
const getChangedTexts = (segments) =>
  segments.filter(({ isChanged }) => isChanged).map(({ text }) => text);

test('applying the changes to the old items gives the new items', () => {
  fc.assert(
    fc.property(itemsArbitrary, itemsArbitrary, (before, after) => {
      const bodies = getBodiesByKey(before);
      for (const { type, item } of diffItems(before, after).changes) {
        if (type === 'removed') delete bodies[item.key];
        else bodies[item.key] = item.body;
      }
      expect(bodies).toEqual(getBodiesByKey(after));
    }),
  );
});

test('every key appears exactly once in a diff', () => {
  fc.assert(
    fc.property(itemsArbitrary, itemsArbitrary, (before, after) => {
      const { changes, unchangedItems } = diffItems(before, after);
      const keys = [...changes.map(({ item }) => item), ...unchangedItems].map(({ key }) => key);
      const expectedKeys = new Set([...before, ...after].map(({ key }) => key));
      expect(keys.sort()).toEqual([...expectedKeys].sort());
    }),
  );
});

test('reordering items is not a change', () => {
  fc.assert(
    fc.property(itemsArbitrary, (items) => {
      expect(diffItems(items, [...items].reverse()).changes).toEqual([]);
    }),
  );
});

test('the segments of a text diff reproduce both texts', () => {
  fc.assert(
    fc.property(textArbitrary, textArbitrary, (beforeText, afterText) => {
      const { before, after } = diffText(beforeText, afterText);
      expect([joinSegments(before), joinSegments(after)]).toEqual([beforeText, afterText]);
    }),
  );
});

test('the unmarked text is the same on both sides', () => {
  const getUnmarkedText = (segments) =>
    joinSegments(segments.filter(({ isChanged }) => !isChanged));
  fc.assert(
    fc.property(textArbitrary, textArbitrary, textArbitrary, (common, first, second) => {
      const { before, after } = diffText(common + first + common, common + second + common);
      expect(getUnmarkedText(before)).toBe(getUnmarkedText(after));
    }),
  );
});

test.each([
  ['We save ¥30,000 every month.', 'We save ¥50,000 every week.', ['50,000', 'week']],
  [
    'We take turns with the dishes.',
    'Ken is responsible for the dishes.',
    ['Ken is responsible for'],
  ],
  ['掃除は花が担当する。', '掃除は健太が手配する。', ['健太が手配']],
  ['家計は毎月確認する。', '家計はノートで毎月確認する。', ['ノートで']],
  ['毎月3万円を貯蓄する。', '毎月5万円を貯蓄する。', ['5']],
])('from %j to %j, the marked words are %j', (before, after, expected) => {
  expect(getChangedTexts(diffText(before, after).after)).toEqual(expected);
});

test('a long appended passage is the only marked text', () => {
  const addition = ' More words follow here.'.repeat(30);
  expect(getChangedTexts(diffText('We cook.', `We cook.${addition}`).after)).toEqual([addition]);
});
