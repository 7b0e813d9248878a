export { deleteSituationRequests } from './deleteSituationRequests';
export { generateSuggestion } from './generateSuggestion';
