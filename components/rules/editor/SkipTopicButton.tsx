import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { type RuleDraft, skipQuestions } from '@/domain/rules/draft';
import { getOpenQuestions } from '@/domain/rules/progress';
import type { Topic } from '@/domain/rules/topics';
import { type DraftHandle, useDraftSelector } from '@/lib/stores/core/draftHandle';

import { Button } from '../../shared/Button';

interface SkipTopicButtonProps {
  draft: DraftHandle<RuleDraft>;
  topic: Topic;
  onSkip: () => void;
}

/** Renders nothing once every question of the topic is answered or skipped. */
export function SkipTopicButton({ draft, topic, onSkip }: SkipTopicButtonProps): ReactNode {
  const { t } = useTranslation();
  const openIds = useDraftSelector(draft, (content) =>
    getOpenQuestions(content, topic).map(({ id }) => id),
  );
  if (openIds.length === 0) return null;

  function skipOpenQuestions(): void {
    draft.update((content) => skipQuestions(content, openIds));
    onSkip();
  }

  return <Button variant="link" label={t('rules.editor.skipRest')} onPress={skipOpenQuestions} />;
}
