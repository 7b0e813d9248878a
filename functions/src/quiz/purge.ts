import { paths } from '@/domain/paths';
import { quizRoundSchema } from '@/domain/quiz/round';

import { getDatabase, rewriteDocuments } from '../shared/database';

/** Removes the member's questions, notes and answers from every finished round. */
export function purgeQuizContent(coupleId: string, memberId: string): Promise<void> {
  const doneRounds = getDatabase()
    .collection(paths.quizRounds(coupleId))
    .where('status', '==', 'done');
  return rewriteDocuments(doneRounds, (data) => {
    const { questions, answers } = quizRoundSchema.parse(data);
    return {
      questions: questions.filter(({ authorId }) => authorId !== memberId),
      answers: answers.filter(({ answererId }) => answererId !== memberId),
    };
  });
}
