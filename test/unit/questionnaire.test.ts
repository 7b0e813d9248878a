import { createTemplateAnswer } from '@/dev/seed/rules';
import { compareResponses, findDraftedSide } from '@/domain/questionnaire/comparison';
import { findQuestion } from '@/domain/rules/bank';

function classifyAnswers(ownFields, partnerFields) {
  const toItems = (fields) => (fields ? [createTemplateAnswer('meals', fields)] : []);
  const responses = { own: toItems(ownFields), partner: toItems(partnerFields) };
  const comparison = compareResponses({ questionIds: ['meals'], responses }, 'own', 'partner');
  return Object.keys(comparison).filter((category) => comparison[category].length > 0);
}

test.each([
  ['the same option', { optionId: 'together' }, { optionId: 'together' }, 'matches'],
  [
    'both naming themselves',
    { optionId: 'one-member', memberId: 'own' },
    { optionId: 'one-member', memberId: 'partner' },
    'differences',
  ],
  [
    'one added note',
    { optionId: 'together', body: 'Not on weekdays' },
    { optionId: 'together' },
    'differences',
  ],
  [
    'text that differs in case and width',
    { body: 'Ｔａｋｅｏｕｔ' },
    { body: 'takeout' },
    'matches',
  ],
  ['one skip', { optionId: 'together' }, null, 'differences'],
  ['two skips', null, null, 'skippedQuestionIds'],
])('classifies %s', (_description, ownFields, partnerFields, expected) => {
  expect(classifyAnswers(ownFields, partnerFields)).toEqual([expected]);
});

test('the same example in two languages is a match with both wordings', () => {
  const { example } = findQuestion('pets');
  const responses = {
    own: [createTemplateAnswer('pets', { body: example.en })],
    partner: [createTemplateAnswer('pets', { body: example.ja })],
  };
  const { matches } = compareResponses({ questionIds: ['pets'], responses }, 'own', 'partner');
  expect(matches).toMatchObject([
    { body: example.en, translation: { language: 'ja', body: example.ja } },
  ]);
});

describe('for a question that only the user answered', () => {
  const ownItem = createTemplateAnswer('meals', { optionId: 'together' });

  test.each([
    ['that answer', [ownItem], [], 'own'],
    ['a skip', [], ['meals'], 'partner'],
    ['another answer', [{ ...ownItem, optionId: 'alternate' }], [], null],
    ['nothing', [], [], null],
  ])('finds the side of a draft with %s', (_description, items, skippedQuestionIds, expected) => {
    expect(findDraftedSide({ questionId: 'meals', ownItem }, { items, skippedQuestionIds })).toBe(
      expected,
    );
  });
});
