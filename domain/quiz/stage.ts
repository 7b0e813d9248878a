import type { Couple } from '../couple/couple';

export type QuizStage = 'notStarted' | 'writing' | 'waiting' | 'answering' | 'results';

export function getQuizStage(couple: Couple, userId: string): QuizStage {
  const round = couple.openQuizRound;
  if (!round) return couple.lastDoneQuizRoundId ? 'results' : 'notStarted';
  return round.finishedIds.includes(userId) ? 'waiting' : round.status;
}

export function isUsersQuizTurn(couple: Couple, userId: string): boolean {
  return couple.openQuizRound?.finishedIds.includes(userId) === false;
}
