export { answerQuizQuestion } from './answerQuizQuestion';
export { cancelQuizRound } from './cancelQuizRound';
export { getPartnerQuiz } from './getPartnerQuiz';
export { startQuizRound } from './startQuizRound';
export { submitQuizQuestions } from './submitQuizQuestions';
