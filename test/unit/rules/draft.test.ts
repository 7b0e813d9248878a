import { createCustomAnswer, createTemplateAnswer } from '@/dev/seed/rules';
import { validateAnswer } from '@/domain/rules/answerValidation';
import { RULE_QUESTIONS } from '@/domain/rules/bank';
import { buildItems } from '@/domain/rules/buildItems';
import { addAnswers, createDraft, setAnswer } from '@/domain/rules/draft';
import { findDraftProblem } from '@/domain/rules/draftValidation';
import { getVisibleQuestions } from '@/domain/rules/progress';

import { createVersion, MEMBER_IDS } from '../support/ruleFixtures';

const jointAccounts = createTemplateAnswer('accounts', { optionId: 'joint' });
const allSkipped = { skippedQuestionIds: RULE_QUESTIONS.map(({ id }) => id) };
const createSkippedDraft = (answers) => createDraft(createVersion(answers, allSkipped), null);

describe('findDraftProblem', () => {
  test('points to the first required question that is neither answered nor skipped', () => {
    expect(findDraftProblem(createDraft(createVersion([jointAccounts]), null))).toEqual({
      code: 'requiredUnanswered',
      target: { key: 'living-costs', topic: 'money' },
    });
  });

  test('does not count a blank custom rule as an item', () => {
    expect(findDraftProblem(createSkippedDraft([createCustomAnswer(' ', '')]))).toEqual({
      code: 'noItems',
    });
  });

  test.each([
    [100, null],
    [101, { code: 'tooManyItems' }],
  ])('for %d rules is %j', (length, expected) => {
    const answers = Array.from({ length }, () => createCustomAnswer('Title', 'Body'));
    expect(findDraftProblem(createSkippedDraft(answers))).toEqual(expected);
  });

  test('does not count added outer spaces as a change', () => {
    const answer = createCustomAnswer('Title', 'Body');
    const version = createVersion([answer], allSkipped);
    const draft = setAnswer(createDraft(version, version), { ...answer, body: ' Body　' });
    expect(findDraftProblem(draft)).toEqual({ code: 'noChanges' });
  });

  test.each([
    [{}, { code: 'proposalPending' }],
    [{ counterToId: 'pending' }, null],
    [{ submissionId: 'pending' }, null],
  ])('with a pending proposal and %j is %j', (fields, expected) => {
    expect(
      findDraftProblem({ ...createSkippedDraft([jointAccounts]), ...fields }, 'pending'),
    ).toEqual(expected);
  });
});

describe('validateAnswer', () => {
  test.each([
    ['a custom title', 'title', 60, (title) => createCustomAnswer(title, 'Body')],
    ['a custom body', 'body', 1000, (body) => createCustomAnswer('Title', body)],
    ['a note', 'body', 300, (body) => ({ ...jointAccounts, body })],
  ])('limits %s (%s) to %d code points', (_description, field, max, createAnswer) => {
    expect(validateAnswer(createAnswer('𠮷'.repeat(max)))[field]).toBeUndefined();
    expect(validateAnswer(createAnswer('𠮷'.repeat(max + 1)))[field]).toMatchObject({
      message: 'tooLong',
      params: { max },
    });
  });

  test('requires the original text of a translated note', () => {
    const answer = { ...jointAccounts, translation: { language: 'ja', title: '', body: '補足' } };
    expect(validateAnswer(answer).body).toMatchObject({ message: 'required' });
  });
});

test('answering a skipped question ends the skip', () => {
  expect(setAnswer(createSkippedDraft([]), jointAccounts).skippedQuestionIds).not.toContain(
    'accounts',
  );
});

test('an answered question stays visible when the household no longer offers it', () => {
  const version = createVersion([createTemplateAnswer('night-care', { optionId: 'together' })]);
  expect(getVisibleQuestions(version, 'housework').map(({ id }) => id)).toContain('night-care');
});

test('a question that both partners skipped does not remove an answer from the draft', () => {
  const draft = addAnswers(createSkippedDraft([jointAccounts]), {
    items: [],
    skippedQuestionIds: ['accounts'],
  });
  expect(draft.items).toMatchObject([jointAccounts]);
});

describe('buildItems', () => {
  const agreedWording = { title: { en: 'Old', ja: '旧' }, clause: { en: 'Old.', ja: '旧。' } };

  test.each(['accounts', 'question-unknown-to-the-bank'])(
    'keeps the agreed wording of %s',
    (key) => {
      const answer = { ...jointAccounts, key };
      expect(
        buildItems([answer], MEMBER_IDS, [{ ...answer, wording: agreedWording }])[0].wording,
      ).toEqual(agreedWording);
    },
  );

  test("takes the bank's wording for a changed choice", () => {
    const [item] = buildItems([{ ...jointAccounts, optionId: 'separate' }], MEMBER_IDS, [
      { ...jointAccounts, wording: agreedWording },
    ]);
    expect(item.wording.clause.en).toMatch(/^Each of us keeps separate accounts/);
  });
});
