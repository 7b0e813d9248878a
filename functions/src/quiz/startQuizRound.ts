import { QUIZ_PROMPTS_BY_THEME } from '@/domain/quiz/bank';
import type { QuizRound } from '@/domain/quiz/round';
import { selectPrompts } from '@/domain/quiz/selectPrompts';
import { RefusalError } from '@/domain/refusal';
import { incrementRevision } from '@/domain/shared/revision';
import { shuffle } from 'es-toolkit';

import { getRoundPath, readRound } from './roundDocument';
import { runCoupleTransaction, writeCouple } from '../couple/coupleDocument';
import { writeDocument } from '../shared/database';
import { defineCallable } from '../shared/defineCallable';

export const startQuizRound = defineCallable('startQuizRound', (request, caller) =>
  runCoupleTransaction(request.coupleId, caller.id, async (transaction, couple) => {
    const existingRound = await readRound(transaction, request);
    if (existingRound) return { couple, round: existingRound };
    if (couple.openQuizRound) throw new RefusalError('roundOpen');

    const shuffledThemes = QUIZ_PROMPTS_BY_THEME.map((theme) => shuffle(theme));
    const { prompts, usedPromptIds } = selectPrompts(shuffledThemes, couple.usedQuizPromptIds);
    const quizRoundsRevision = incrementRevision(couple.quizRoundsRevision);
    const round: QuizRound = {
      id: request.roundId,
      coupleId: couple.id,
      promptIds: prompts.map(({ id }) => id),
      prompts,
      status: 'writing',
      questions: [],
      answers: [],
      createdAt: Date.now(),
      revision: quizRoundsRevision.revision,
    };
    writeDocument(transaction, getRoundPath(request), round);
    return {
      round,
      couple: writeCouple(transaction, {
        ...couple,
        openQuizRound: { id: round.id, status: 'writing', finishedIds: [] },
        usedQuizPromptIds: usedPromptIds,
        quizRoundsRevision,
      }),
    };
  }),
);
