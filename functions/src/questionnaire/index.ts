export { cancelQuestionnaire } from './cancelQuestionnaire';
export { startQuestionnaire } from './startQuestionnaire';
export { submitQuestionnaire } from './submitQuestionnaire';
