import { randomUUID } from 'node:crypto';

import type { RoundRequest } from '@/domain/quiz/callables';
import { QUESTIONS_PER_ROUND } from '@/domain/quiz/prompt';
import type { QuestionInput } from '@/domain/quiz/questionInput';

import type { Account } from './accounts';
import { callAs } from './callAs';
import type { LinkedCouple } from './couples';

export const CORRECT_CHOICE = 'The one I always talk about';
export const WRONG_CHOICE = 'The one you told me about';

/** The choices fit any prompt, since the server picks the prompts at random. */
export function createQuestions({ displayName }: Account): QuestionInput[] {
  return Array.from({ length: QUESTIONS_PER_ROUND }, (_, index) => ({
    choices: [CORRECT_CHOICE, WRONG_CHOICE, 'I have never told anyone'],
    correctIndex: 0,
    note: index % 2 === 0 ? `Ask ${displayName} for story ${index + 1} over dinner.` : '',
  }));
}

export async function startRound({ coupleId, inviter }: LinkedCouple): Promise<RoundRequest> {
  const round = { coupleId, roundId: randomUUID() };
  await callAs(inviter, 'startQuizRound', round);
  return round;
}

export async function submitQuestions(author: Account, round: RoundRequest): Promise<void> {
  await callAs(author, 'submitQuizQuestions', { ...round, questions: createQuestions(author) });
}

export async function startAnsweringRound(couple: LinkedCouple): Promise<RoundRequest> {
  const round = await startRound(couple);
  await submitQuestions(couple.inviter, round);
  await submitQuestions(couple.invitee, round);
  return round;
}

/** Answers the next open questions, one per entry of `guesses`; true guesses correctly. */
export async function answerQuestions(
  round: RoundRequest,
  guesser: Account,
  author: Account,
  guesses: boolean[],
): Promise<void> {
  const { questions } = await callAs(guesser, 'getPartnerQuiz', round);
  const openQuestions = questions.filter(({ result }) => !result).slice(0, guesses.length);
  for (const [index, { promptId, choices }] of openQuestions.entries()) {
    const chosenIndex = choices.indexOf(guesses[index] ? CORRECT_CHOICE : WRONG_CHOICE);
    await callAs(guesser, 'answerQuizQuestion', {
      ...round,
      authorId: author.id,
      promptId,
      chosenIndex,
    });
  }
}

/** Plays a whole round, in which the inviter scores 4 and the invitee 3. */
export async function playRound(couple: LinkedCouple): Promise<RoundRequest> {
  const round = await startAnsweringRound(couple);
  await answerQuestions(round, couple.inviter, couple.invitee, [true, true, false, true, true]);
  await answerQuestions(round, couple.invitee, couple.inviter, [true, false, true, false, true]);
  return round;
}
