import { QUESTIONS_PER_ROUND, type QuizPrompt } from './prompt';

export interface PromptSelection {
  prompts: QuizPrompt[];
  /** The ids used in the current pass through the bank, including `prompts`. */
  usedPromptIds: string[];
}

/** Takes one prompt from each theme in turn. Larger themes go first, so all run out together. */
function interleaveThemes(themes: QuizPrompt[][]): QuizPrompt[] {
  const sortedThemes = [...themes].sort((first, second) => second.length - first.length);
  const largestTheme = sortedThemes[0] ?? [];
  return largestTheme.flatMap((_, index) => sortedThemes.flatMap((theme) => theme[index] ?? []));
}

/** Selects a round from the front of `shuffledThemes`. No prompt repeats until all are used. */
export function selectPrompts(
  shuffledThemes: readonly (readonly QuizPrompt[])[],
  usedPromptIds: readonly string[],
): PromptSelection {
  const listPrompts = (isUsed: boolean): QuizPrompt[] =>
    interleaveThemes(
      shuffledThemes.map((theme) =>
        theme.filter(({ id }) => usedPromptIds.includes(id) === isUsed),
      ),
    );
  const unusedPrompts = listPrompts(false);
  const prompts = [...unusedPrompts, ...listPrompts(true)].slice(0, QUESTIONS_PER_ROUND);
  const promptIds = prompts.map(({ id }) => id);
  const startsNewPass = unusedPrompts.length < QUESTIONS_PER_ROUND;
  return { prompts, usedPromptIds: startsNewPass ? promptIds : [...usedPromptIds, ...promptIds] };
}
