import { createTemplateAnswer } from '@/dev/seed/rules';
import { RULE_QUESTIONS } from '@/domain/rules/bank';
import { createTranslation } from '@/domain/rules/translation';

const textQuestions = RULE_QUESTIONS.filter(({ kind }) => kind === 'text');

test.each([
  ['en', 'ja'],
  ['ja', 'en'],
])(
  "every unedited example in %s starts with the bank's wording in %s",
  (language, otherLanguage) => {
    const translations = textQuestions.map(({ id, example }) =>
      createTranslation(createTemplateAnswer(id, { body: example[language] })),
    );
    expect(translations).toEqual(
      textQuestions.map(({ example }) => ({
        language: otherLanguage,
        title: '',
        body: example[otherLanguage],
      })),
    );
  },
);

test('an edited example starts with an empty translation', () => {
  const [{ id, example }] = textQuestions;
  const answer = createTemplateAnswer(id, { body: `${example.en} Except in December.` });
  expect(createTranslation(answer)).toEqual({ language: 'ja', title: '', body: '' });
});
