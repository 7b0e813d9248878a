import { useCallback } from 'react';

import type { Couple } from '@/domain/couple/couple';
import { paths } from '@/domain/paths';
import type { RoundRequest } from '@/domain/quiz/callables';
import type { PartnerQuestion } from '@/domain/quiz/question';
import { quizDraftSchema, type QuestionInput, type QuizDraft } from '@/domain/quiz/questionInput';
import { quizRoundSchema, type QuizRound } from '@/domain/quiz/round';

import { CACHE_BUDGETS } from './cacheBudgets';
import { callFunction } from '../firestore/callFunction';
import { CachedCollection } from './core/cachedCollection';
import { DeviceStore } from './core/deviceStore';
import { useFetchedValue, type Loadable } from './core/loadable';
import { useDocument } from './core/useCollection';
import { getBudgetPerCouple } from './coupleStore';
import { sendCommand } from './sendCommand';

export const quizRounds = new CachedCollection<Couple, QuizRound>({
  name: 'quizRounds',
  schema: quizRoundSchema,
  getPath: paths.quizRounds,
  getRevision: (couple) => couple.quizRoundsRevision,
  getBudgetBytes: () => getBudgetPerCouple(CACHE_BUDGETS.quizRounds),
});

/** Keyed by couple id. */
export const quizDrafts = new DeviceStore<QuizDraft>({
  area: 'drafts',
  name: 'quiz',
  schema: quizDraftSchema,
});

export function useQuizRound(coupleId: string, roundId: string | null): Loadable<QuizRound | null> {
  return useDocument(quizRounds, coupleId, 'id', roundId);
}

export function usePartnerQuestions({
  coupleId,
  roundId,
}: RoundRequest): Loadable<PartnerQuestion[]> {
  const fetchQuestions = useCallback(
    async () => (await callFunction('getPartnerQuiz', { coupleId, roundId })).questions,
    [coupleId, roundId],
  );
  return useFetchedValue(fetchQuestions);
}

export async function startQuizRound(request: RoundRequest): Promise<void> {
  const { round } = await sendCommand('startQuizRound', request);
  quizRounds.insert(round.coupleId, round);
}

export async function submitQuizQuestions(
  request: RoundRequest,
  questions: QuestionInput[],
): Promise<void> {
  await sendCommand('submitQuizQuestions', { ...request, questions });
  quizDrafts.set(request.coupleId, null);
}
