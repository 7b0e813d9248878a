import { router } from 'expo-router';
import { useMemo, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { compareResponses } from '@/domain/questionnaire/comparison';
import type { Questionnaire } from '@/domain/questionnaire/questionnaire';
import { addAnswers, type RuleDraft } from '@/domain/rules/draft';
import { indexByKey, isSameAnswer } from '@/domain/rules/item';
import { useDraftSelector, type DraftHandle } from '@/lib/stores/core/draftHandle';
import { startQuestionnaire } from '@/lib/stores/questionnaireStore';
import { ruleDrafts } from '@/lib/stores/ruleDraftStore';

import { DifferenceCard } from './DifferenceCard';
import { useCoupleContext } from '../couple/CoupleContext';
import { DraftNotices } from '../couple/DraftNotices';
import { SeenOutcomeMarker } from '../couple/SeenOutcomeMarker';
import { AnswerEditorContext } from '../rules/answers/AnswerEditorContext';
import { useRuleDraftEditor } from '../rules/editor/useRuleDraftEditor';
import { RuleCard } from '../rules/RuleCard';
import { useRequestId } from '../shared/action/useRequestId';
import { Button } from '../shared/Button';
import { Notice } from '../shared/Notice';
import { ConfirmButton } from '../shared/overlays/ConfirmButton';
import { Screen } from '../shared/screen/Screen';
import { Section } from '../shared/Section';
import { SpringEntrance } from '../shared/SpringEntrance';
import { StatusCard } from '../shared/StatusCard';

interface ComparisonScreenProps {
  title: string;
  questionnaire: Questionnaire;
  draft: DraftHandle<RuleDraft>;
}

function RunAgainButton({ questionnaire, draft }: Omit<ComparisonScreenProps, 'title'>): ReactNode {
  const { t } = useTranslation();
  const { id, coupleId, topic } = questionnaire;
  const getRequestId = useRequestId();
  return (
    <ConfirmButton
      variant="link"
      label={t('questionnaire.runAgain')}
      title={t('questionnaire.runAgainTitle')}
      message={t('questionnaire.runAgainHelp')}
      confirmLabel={t('questionnaire.start')}
      onConfirm={() =>
        startQuestionnaire({
          coupleId,
          topic,
          questionnaireId: getRequestId(id),
          household: draft.getDraft().household,
        })
      }
    />
  );
}

export function ComparisonScreen({
  title,
  questionnaire,
  draft,
}: ComparisonScreenProps): ReactNode {
  const { t } = useTranslation();
  const { couple, userId, partnerId } = useCoupleContext();
  const { matches, differences, skippedQuestionIds } = useMemo(
    () => compareResponses(questionnaire, userId, partnerId),
    [questionnaire, userId, partnerId],
  );
  const areMatchesInDraft = useDraftSelector(draft, ({ items }) => {
    const itemsByKey = indexByKey(items);
    return matches.every((match) => isSameAnswer(match, itemsByKey.get(match.key)));
  });
  const addMatches = (): void =>
    draft.update((content) => addAnswers(content, { items: matches, skippedQuestionIds }));

  const footer = (
    <>
      <DraftNotices store={ruleDrafts} draftId={couple.id} />
      <Button
        variant={areMatchesInDraft ? 'primary' : 'secondary'}
        label={t('questionnaire.openDraft')}
        onPress={() =>
          router.push({ pathname: '/rules/edit', params: { topic: questionnaire.topic } })
        }
      />
    </>
  );
  return (
    <AnswerEditorContext value={useRuleDraftEditor(draft)}>
      <Screen title={title} footer={footer}>
        <SeenOutcomeMarker outcomeId={questionnaire.id} />
        <SpringEntrance>
          <StatusCard
            icon="git-merge-outline"
            title={t('questionnaire.agreement', {
              matches: matches.length,
              total: matches.length + differences.length,
            })}
            description={t('questionnaire.agreementHelp')}
          >
            {!areMatchesInDraft && (
              <Button label={t('questionnaire.addMatches')} onPress={addMatches} />
            )}
            {areMatchesInDraft && matches.length > 0 && (
              <Notice kind="success" message={t('questionnaire.matchesAdded')} />
            )}
          </StatusCard>
        </SpringEntrance>
        {differences.length > 0 && (
          <Section title={t('questionnaire.differences')}>
            {differences.map((difference) => (
              <DifferenceCard key={difference.questionId} difference={difference} />
            ))}
          </Section>
        )}
        {matches.length > 0 && (
          <Section title={t('questionnaire.matches')}>
            {matches.map((item) => (
              <RuleCard key={item.key} item={item} />
            ))}
          </Section>
        )}
        <RunAgainButton questionnaire={questionnaire} draft={draft} />
      </Screen>
    </AnswerEditorContext>
  );
}
