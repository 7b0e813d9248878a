import { getReviewIntervalMonths } from '@/domain/reviewDate/reviewDate';
import { findQuestion, getOfferedQuestions, RULE_QUESTIONS } from '@/domain/rules/bank';
import { getTopicTitle, TOPICS } from '@/domain/rules/topics';

import releasedIds from './releasedIds.json';

const options = RULE_QUESTIONS.flatMap((question) => question.options ?? []);

test.each(TOPICS)('the %s topic has 12 distinct questions', (topic) => {
  const ids = RULE_QUESTIONS.filter((question) => question.topic === topic).map(({ id }) => id);
  expect(new Set(ids).size).toBe(12);
});

test.each(Object.entries(releasedIds))(
  'the question %s keeps its released ids',
  (id, optionIds) => {
    const currentIds = findQuestion(id).options?.map((option) => option.id) ?? [];
    expect(currentIds).toEqual(expect.arrayContaining(optionIds));
  },
);

test('a clause names a member, in both languages, exactly when its option does', () => {
  const mismatches = options.filter(({ clause, namesMember = false }) =>
    Object.values(clause).some((text) => text.includes('{member}') !== namesMember),
  );
  expect(mismatches).toEqual([]);
});

test('every clause is a full sentence in both languages', () => {
  expect(
    options.filter(({ clause }) => !clause.en.endsWith('.') || !clause.ja.endsWith('。')),
  ).toEqual([]);
});

test('no wording assumes a gender', () => {
  expect(JSON.stringify(RULE_QUESTIONS)).not.toMatch(
    /\b(he|she|his|her|husband|wife|mother|father)\b|夫(?!婦)(?<!工夫)|妻|主人|母|父/i,
  );
});

test.each([
  ['engaged', false, 'surname', true],
  ['married', false, 'surname', false],
  ['married', false, 'pension-split', true],
  ['unmarried', false, 'pension-split', false],
  ['unmarried', false, 'moving-out', true],
  ['married', false, 'child-support', false],
  ['married', true, 'child-support', true],
])(
  'for a %s couple with includesChildren=%s, offering %s is %s',
  (coupleKind, includesChildren, id, expected) => {
    expect(getOfferedQuestions({ coupleKind, includesChildren }).includes(findQuestion(id))).toBe(
      expected,
    );
  },
);

test('an unmarried couple sees the divorce topic as "If we separate"', () => {
  expect(getTopicTitle('divorce', 'unmarried').en).toBe('If we separate');
});

test('the review options give intervals of 3, 6 and 12 months, or none', () => {
  const intervals = findQuestion('review-interval').options.map(({ id }) =>
    getReviewIntervalMonths([{ key: 'review-interval', optionId: id }]),
  );
  expect(intervals).toEqual([3, 6, 12, null]);
});
