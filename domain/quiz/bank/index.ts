import type { QuizPrompt } from '../prompt';
import { MEMORIES_PROMPTS } from './memories';
import { THOUGHTS_PROMPTS } from './thoughts';
import { VALUES_PROMPTS } from './values';

/** One list per theme. Rounds copy their prompts, so a prompt is retired by deleting it here. */
export const QUIZ_PROMPTS_BY_THEME: readonly (readonly QuizPrompt[])[] = [
  MEMORIES_PROMPTS,
  THOUGHTS_PROMPTS,
  VALUES_PROMPTS,
];
