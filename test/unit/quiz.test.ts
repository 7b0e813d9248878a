import { QUIZ_PROMPTS_BY_THEME } from '@/domain/quiz/bank';
import { removeChoice, quizFormSchema } from '@/domain/quiz/questionInput';
import { selectPrompts } from '@/domain/quiz/selectPrompts';

const allPrompts = QUIZ_PROMPTS_BY_THEME.flat();
const roundsPerPass = Math.floor(allPrompts.length / 5);

function selectRounds(roundCount, themes = QUIZ_PROMPTS_BY_THEME) {
  let usedPromptIds = [];
  return Array.from({ length: roundCount }, () => {
    const selection = selectPrompts(themes, usedPromptIds);
    usedPromptIds = selection.usedPromptIds;
    return selection.prompts;
  });
}

test('the bank has at least 100 prompts with distinct ids', () => {
  expect(new Set(allPrompts.map(({ id }) => id)).size).toBe(allPrompts.length);
  expect(allPrompts.length).toBeGreaterThanOrEqual(100);
});

test.each(['en', 'ja'])('in %s, only the text for the guesser names the writer', (language) => {
  const mismatches = allPrompts.filter(
    ({ writerText, guesserText }) =>
      writerText[language].includes('{name}') || !guesserText[language].includes('{name}'),
  );
  expect(mismatches).toEqual([]);
});

test.each([0, 1])('no prompt repeats within pass %d through the bank', (passIndex) => {
  const rounds = selectRounds(roundsPerPass * (passIndex + 1)).slice(-roundsPerPass);
  expect(new Set(rounds.flat()).size).toBe(roundsPerPass * 5);
});

test('every round mixes all three themes', () => {
  const countThemes = (round) =>
    QUIZ_PROMPTS_BY_THEME.filter((theme) => round.some((prompt) => theme.includes(prompt))).length;
  expect(new Set(selectRounds(roundsPerPass * 2).map(countThemes))).toEqual(new Set([3]));
});

test('the last unused prompts are taken before any prompt repeats', () => {
  const themes = QUIZ_PROMPTS_BY_THEME.map((theme) => theme.slice(0, 3));
  expect(new Set(selectRounds(2, themes).flat()).size).toBe(9);
});

test.each([
  [{ choices: ['Kyoto', ' '] }, 'required'],
  [{ choices: ['Kyoto', 'ＫＹＯＴＯ '] }, 'duplicateChoice'],
  [{ choices: ['Kyoto', 'x'.repeat(81)] }, 'tooLong'],
  [{ correctIndex: -1 }, 'correctChoiceRequired'],
  [{ correctIndex: 2 }, 'correctChoiceRequired'],
  [{ note: 'x'.repeat(301) }, 'tooLong'],
])('a question with %j has the issue %s', (fields, expected) => {
  const questions = Array(5).fill({
    choices: ['Kyoto', 'Nara'],
    correctIndex: 0,
    note: '',
    ...fields,
  });
  expect(quizFormSchema.safeParse({ questions }).error.issues[0].message).toBe(expected);
});

test.each([
  [0, 0],
  [1, -1],
  [2, 1],
])('removing choice %d moves the correct index from 1 to %d', (removedIndex, expected) => {
  expect(
    removeChoice({ choices: ['a', 'b', 'c'], correctIndex: 1, note: '' }, removedIndex)
      .correctIndex,
  ).toBe(expected);
});
