import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import type { RuleDraft } from '@/domain/rules/draft';
import type { DraftProblem } from '@/domain/rules/draftValidation';
import { TOPICS, type Topic } from '@/domain/rules/topics';
import { goBack } from '@/lib/navigation';
import { useDraftSelector, type DraftHandle } from '@/lib/stores/core/draftHandle';
import { ruleDrafts } from '@/lib/stores/ruleDraftStore';

import { SkipTopicButton } from './SkipTopicButton';
import { useRuleDraftEditor } from './useRuleDraftEditor';
import { useCoupleContext } from '../../couple/CoupleContext';
import { Button } from '../../shared/Button';
import { Disclosure } from '../../shared/Disclosure';
import { ConfirmButton } from '../../shared/overlays/ConfirmButton';
import { Screen } from '../../shared/screen/Screen';
import { AnswerEditorContext } from '../answers/AnswerEditorContext';
import { HouseholdFields } from '../HouseholdFields';
import { PendingProposalCard } from '../review/ProposalCards';
import { useRuleLabels } from '../useRuleLabels';
import { RuleDraftGate } from './RuleDraftGate';
import { SubmitFooter } from './SubmitFooter';
import { TopicQuestions } from './TopicQuestions';
import { TopicTabs } from './TopicTabs';

interface EditorScreenProps {
  initialTopic: Topic;
  /** The rule at which the editor opens. */
  initialRuleKey?: string;
}

function DraftEditor({
  draft,
  initialTopic,
  initialRuleKey,
}: EditorScreenProps & { draft: DraftHandle<RuleDraft> }): ReactNode {
  const { t } = useTranslation();
  const { couple } = useCoupleContext();
  const { getTopicLabel, getHouseholdLabel } = useRuleLabels();
  const [topic, setTopic] = useState(initialTopic);
  const [targetKey, setTargetKey] = useState(initialRuleKey);
  const [problem, setProblem] = useState<DraftProblem | null>(null);
  const isCounterProposal = useDraftSelector(
    draft,
    (content) => content.counterToId === couple.pendingProposal?.id,
  );
  const editor = useRuleDraftEditor(draft);
  const { household } = editor;
  const nextTopic = TOPICS[TOPICS.indexOf(topic) + 1];

  function showProblem(newProblem: DraftProblem | null): void {
    setProblem(newProblem);
    setTargetKey(undefined);
    if (newProblem?.target) setTopic(newProblem.target.topic);
  }

  function selectTopic(newTopic: Topic): void {
    setProblem(null);
    setTargetKey(undefined);
    setTopic(newTopic);
  }

  function discardDraft(): void {
    goBack();
    ruleDrafts.set(couple.id, null);
  }

  return (
    <AnswerEditorContext value={editor}>
      <Screen
        title={isCounterProposal ? t('rules.review.suggestChanges') : t('rules.editor.title')}
        subtitle={t('rules.editor.autosave')}
        contentKey={topic}
        footer={<SubmitFooter draft={draft} problem={problem} onProblem={showProblem} />}
      >
        {!isCounterProposal && <PendingProposalCard />}
        <TopicTabs draft={draft} selectedTopic={topic} onSelect={selectTopic} />
        <Disclosure label={t('rules.editor.household', { summary: getHouseholdLabel(household) })}>
          <HouseholdFields
            household={household}
            onChange={(newHousehold) =>
              draft.update((content) => ({ ...content, household: newHousehold }))
            }
          />
        </Disclosure>
        <TopicQuestions
          draft={draft}
          topic={topic}
          problem={problem}
          targetKey={targetKey}
          onRuleAdded={setTargetKey}
        />
        {!problem && (
          <SkipTopicButton
            draft={draft}
            topic={topic}
            onSkip={() => selectTopic(nextTopic ?? topic)}
          />
        )}
        {nextTopic && (
          <Button
            variant="secondary"
            label={t('rules.editor.nextTopic', { topic: getTopicLabel(nextTopic, household) })}
            onPress={() => selectTopic(nextTopic)}
          />
        )}
        <ConfirmButton
          variant="link"
          label={t('rules.editor.discard')}
          title={t('rules.editor.discardTitle')}
          message={t('rules.editor.discardHelp')}
          confirmLabel={t('rules.editor.confirmDiscard')}
          isDestructive
          worksOffline
          onConfirm={discardDraft}
        />
      </Screen>
    </AnswerEditorContext>
  );
}

export function EditorScreen(props: EditorScreenProps): ReactNode {
  return <RuleDraftGate>{(draft) => <DraftEditor draft={draft} {...props} />}</RuleDraftGate>;
}
