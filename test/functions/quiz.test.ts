import { callAs } from '@/dev/seed/callAs';
import { createCouple, fetchCouple } from '@/dev/seed/couples';
import {
  answerQuestions,
  CORRECT_CHOICE,
  createQuestions,
  playRound,
  startAnsweringRound,
  startRound,
  submitQuestions,
} from '@/dev/seed/quiz';
import { getScore } from '@/domain/quiz/round';

import { fetchData } from '../emulator/inspection';
import { getOutcome, getSortedOutcomes } from './support/outcomes';

let couple, inviter, invitee;
beforeEach(async () => {
  couple = await createCouple();
  ({ inviter, invitee } = couple);
});

const fetchRound = ({ coupleId, roundId }) =>
  fetchData(`couples/${coupleId}/quizRounds/${roundId}`);

test('of two simultaneous starts, one is refused', async () => {
  expect(
    await getSortedOutcomes([startRound(couple), startRound({ ...couple, inviter: invitee })]),
  ).toEqual(['ok', 'roundOpen']);
});

test('the next round has none of the prompts of a cancelled one', async () => {
  const first = await startRound(couple);
  await callAs(invitee, 'cancelQuizRound', first);
  const rounds = [await fetchRound(first), await fetchRound(await startRound(couple))];
  expect(new Set(rounds.flatMap(({ promptIds }) => promptIds)).size).toBe(10);
});

describe('while writing', () => {
  let round;
  beforeEach(async () => {
    round = await startRound(couple);
  });

  test('two simultaneous submissions move the round to answering', async () => {
    await Promise.all([submitQuestions(inviter, round), submitQuestions(invitee, round)]);
    expect((await fetchCouple(couple.coupleId)).openQuizRound).toMatchObject({
      status: 'answering',
      finishedIds: [],
    });
  });

  test("the partner's questions are not available", async () => {
    await submitQuestions(inviter, round);
    expect(await getOutcome(callAs(invitee, 'getPartnerQuiz', round))).toBe('roundNotAnswering');
  });

  test('submitted questions cannot be replaced', async () => {
    await submitQuestions(inviter, round);
    const questions = createQuestions(inviter).map((question) => ({
      ...question,
      correctIndex: 1,
    }));
    expect(await getOutcome(callAs(inviter, 'submitQuizQuestions', { ...round, questions }))).toBe(
      'alreadySubmitted',
    );
  });

  test('a cancelled round takes no questions', async () => {
    await callAs(invitee, 'cancelQuizRound', round);
    expect(await getOutcome(submitQuestions(inviter, round))).toBe('roundClosed');
  });
});

describe('while answering', () => {
  let round, questions, firstGuess;
  beforeEach(async () => {
    round = await startAnsweringRound(couple);
    ({ questions } = await callAs(invitee, 'getPartnerQuiz', round));
    firstGuess = {
      ...round,
      authorId: inviter.id,
      promptId: questions[0].promptId,
      chosenIndex: 0,
    };
  });

  test('an answer reveals the correct index of that question only', async () => {
    const reply = await callAs(invitee, 'answerQuizQuestion', firstGuess);
    const expectedResult = {
      chosenIndex: 0,
      correctIndex: questions[0].choices.indexOf(CORRECT_CHOICE),
    };
    expect(reply.questions.map(({ result }) => result)).toEqual([
      expectedResult,
      null,
      null,
      null,
      null,
    ]);
  });

  test('an answer cannot be changed', async () => {
    await callAs(invitee, 'answerQuizQuestion', firstGuess);
    expect(
      await getOutcome(callAs(invitee, 'answerQuizQuestion', { ...firstGuess, chosenIndex: 1 })),
    ).toBe('answerLocked');
  });

  test("one's own question cannot be answered", async () => {
    expect(await getOutcome(callAs(inviter, 'answerQuizQuestion', firstGuess))).toBe('ownQuestion');
  });

  test('a choice that does not exist is refused', async () => {
    expect(
      await getOutcome(callAs(invitee, 'answerQuizQuestion', { ...firstGuess, chosenIndex: 3 })),
    ).toBe('invalidRequest');
  });

  test('two simultaneous last answers finish the round with both scores', async () => {
    await answerQuestions(round, inviter, invitee, [true, true, true, true]);
    await answerQuestions(round, invitee, inviter, [true, false, false, false]);
    await Promise.all([
      answerQuestions(round, inviter, invitee, [true]),
      answerQuestions(round, invitee, inviter, [true]),
    ]);
    const finishedRound = await fetchRound(round);
    expect([
      finishedRound.status,
      getScore(finishedRound, inviter.id),
      getScore(finishedRound, invitee.id),
    ]).toEqual(['done', 5, 2]);
  });
});

test('the choices are shuffled', async () => {
  // All 30 correct choices stay first with a probability of 3^-30.
  const correctIndexes = [];
  for (let roundIndex = 0; roundIndex < 3; roundIndex += 1) {
    const { questions } = await fetchRound(await playRound(couple));
    correctIndexes.push(...questions.map(({ correctIndex }) => correctIndex));
  }
  expect(Math.max(...correctIndexes)).toBeGreaterThan(0);
});

test('a finished round cannot be cancelled', async () => {
  expect(await getOutcome(callAs(inviter, 'cancelQuizRound', await playRound(couple)))).toBe(
    'roundClosed',
  );
});
