import { createContext, useContext } from 'react';

import { setAnswer, type AnswerSet } from '@/domain/rules/draft';
import type { Household } from '@/domain/rules/household';
import type { RuleAnswer, RuleItem } from '@/domain/rules/item';
import { useDraftSelector, type DraftSource } from '@/lib/stores/core/draftHandle';

/** What the question cards edit: the rule draft, or one member's questionnaire answers. */
export interface AnswerEditor extends DraftSource<AnswerSet> {
  update: (change: <Answers extends AnswerSet>(answers: Answers) => Answers) => void;
  household: Household;
  /** An answer that returns to an agreed choice takes the agreed wording. */
  agreedItems?: readonly RuleItem[];
}

export const AnswerEditorContext = createContext<AnswerEditor | null>(null);

export function useAnswerEditor(): AnswerEditor {
  const editor = useContext(AnswerEditorContext);
  if (!editor) throw new Error('useAnswerEditor requires an AnswerEditorContext provider');
  return editor;
}

export function useAnswer(
  key: string,
): [item: RuleItem | undefined, saveAnswer: (answer: RuleAnswer) => void] {
  const editor = useAnswerEditor();
  const item = useDraftSelector(editor, ({ items }) =>
    items.find((candidate) => candidate.key === key),
  );
  return [
    item,
    (answer) => editor.update((answers) => setAnswer(answers, answer, editor.agreedItems)),
  ];
}
