import { useEffect } from 'react';

import type { Couple } from '@/domain/couple/couple';

import { useDeviceSelector } from './core/deviceStore';
import { getQuestionnaireDraftId, questionnaireDrafts } from './questionnaireStore';
import { quizDrafts, quizRounds } from './quizStore';
import { useUser } from './userStore';

/** Clears quiz and questionnaire drafts that the server has, or whose round was cancelled. */
export function useObsoleteDraftCleanup({
  id: coupleId,
  status,
  openQuizRound,
  questionnaires,
}: Couple): void {
  const userId = useUser().id;
  const roundId = useDeviceSelector(quizDrafts, coupleId, (draft) => draft?.roundId);
  const isPastWriting = useDeviceSelector(quizRounds.snapshots, coupleId, (snapshot) =>
    snapshot?.documents.some((round) => round.id === roundId && round.status !== 'writing'),
  );
  const isSubmitted = openQuizRound?.id === roundId && openQuizRound?.finishedIds.includes(userId);
  // Unlinking also cancels the round, but keeps the writer's text.
  const isQuizDraftObsolete = status === 'active' && (isPastWriting || isSubmitted);

  useEffect(() => {
    if (isQuizDraftObsolete) quizDrafts.set(coupleId, null);
  }, [coupleId, isQuizDraftObsolete]);

  useEffect(() => {
    for (const { topic, submittedIds } of questionnaires) {
      if (submittedIds.includes(userId))
        questionnaireDrafts.set(getQuestionnaireDraftId({ coupleId, topic }), null);
    }
  }, [coupleId, questionnaires, userId]);
}
