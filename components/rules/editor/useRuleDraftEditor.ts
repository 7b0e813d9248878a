import { useMemo } from 'react';

import type { RuleDraft } from '@/domain/rules/draft';
import { useDraftSelector, type DraftHandle } from '@/lib/stores/core/draftHandle';

import type { AnswerEditor } from '../answers/AnswerEditorContext';

export function useRuleDraftEditor(draft: DraftHandle<RuleDraft>): AnswerEditor {
  const household = useDraftSelector(draft, (content) => content.household);
  const agreedItems = useDraftSelector(draft, (content) => content.base?.items);
  return useMemo(() => ({ ...draft, household, agreedItems }), [draft, household, agreedItems]);
}
