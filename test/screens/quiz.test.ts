import { QUIZ_PROMPTS_BY_THEME } from '@/domain/quiz/bank';
import { callFunction } from '@/lib/firestore/callFunction';

import { COUPLE_ID, createCouple, launchApp, pressControl, screen } from './support/app';

const prompts = QUIZ_PROMPTS_BY_THEME[0].slice(0, 5);

function launchWithRound(status) {
  const round = { id: 'round', coupleId: COUPLE_ID, prompts, status, revision: 1 };
  return launchApp(
    '/quiz',
    createCouple({ openQuizRound: { id: 'round', status, finishedIds: [] } }),
    { quizRounds: [round] },
  );
}

test("the tab says that it is the user's turn", async () => {
  await launchWithRound('writing');
  expect(screen.getByRole('tab', { name: 'Quiz, your turn' })).toBeOnTheScreen();
});

test('the writer refuses empty questions', async () => {
  await launchWithRound('writing');
  await pressControl('Start writing');
  await pressControl('Submit');
  expect(screen.getAllByText('Please fill this in.')).toHaveLength(10);
  expect(callFunction).not.toHaveBeenCalled();
});

test('a pick locks and shows whether it was right', async () => {
  const questions = prompts.map(({ id }) => ({
    promptId: id,
    choices: ['Kyoto', 'Nara'],
    result: null,
  }));
  const answeredQuestion = { ...questions[0], result: { chosenIndex: 1, correctIndex: 0 } };
  callFunction
    .mockResolvedValueOnce({ questions })
    .mockResolvedValueOnce({ questions: questions.with(0, answeredQuestion) });
  await launchWithRound('answering');
  await pressControl('Start guessing');
  await pressControl('Nara');

  expect(screen.getByText('Not this time')).toBeOnTheScreen();
  expect(screen.queryByRole('button', { name: 'Kyoto' })).toBeNull();
});
