import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { hasHistory } from '@/domain/couple/history';
import type { RuleItem } from '@/domain/rules/item';
import { useVersion } from '@/lib/stores/rulesStore';

import { useCoupleContext } from '../couple/CoupleContext';
import { QuestionnaireEntryCard } from '../questionnaire/QuestionnaireEntryCard';
import { ReviewSchedule } from '../reviewDate/ReviewSchedule';
import { Button } from '../shared/Button';
import { FallbackScreen } from '../shared/screen/Screen';
import { StatusCard } from '../shared/StatusCard';
import { DraftCard } from './editor/DraftCard';
import { PendingProposalCard, RejectedProposalCard } from './review/ProposalCards';
import { RuleListScreen } from './RuleListScreen';
import { VersionCard } from './VersionCard';
import { ExportPdfButton } from '../agreement/ExportPdfButton';
import { SeenOutcomeMarker } from '../couple/SeenOutcomeMarker';

function openEditorAtRule({ topic, key }: RuleItem): void {
  router.push({ pathname: '/rules/edit', params: { topic, ruleKey: key } });
}

export function RulesScreen(): ReactNode {
  const { t } = useTranslation();
  const { couple } = useCoupleContext();
  const state = useVersion(couple.id, couple.activeVersionNo);
  const screenProps = { title: t('rules.title'), isRoot: true, showsAd: true };
  if (state.status !== 'ready') return <FallbackScreen {...screenProps} state={state} />;

  const version = state.value;
  const openEditor = (): void => router.push('/rules/edit');
  // While a proposal is pending, its card is the next step.
  const editorVariant = couple.pendingProposal ? 'secondary' : 'primary';
  const historyButton = hasHistory(couple, 'rules') && (
    <Button
      variant="secondary"
      className="grow"
      label={t('rules.history.title')}
      onPress={() => router.push('/rules/history')}
    />
  );
  return (
    <RuleListScreen {...screenProps} ruleSet={version} onChangeRule={openEditorAtRule}>
      <View className="gap-3">
        <PendingProposalCard />
        <RejectedProposalCard />
        <DraftCard />
        {version ? (
          <VersionCard version={version}>
            <SeenOutcomeMarker outcomeId={version.id} />
            <Button
              variant={editorVariant}
              label={t('rules.proposeChanges')}
              onPress={openEditor}
            />
            <View className="flex-row flex-wrap gap-3">
              {historyButton}
              <ExportPdfButton version={version} />
            </View>
            <ReviewSchedule />
          </VersionCard>
        ) : (
          <StatusCard
            icon="document-text-outline"
            title={t('rules.empty')}
            description={
              couple.pendingProposal ? t('rules.firstPendingHelp') : t('rules.emptyHelp')
            }
          >
            <Button variant={editorVariant} label={t('rules.createFirst')} onPress={openEditor} />
            {historyButton}
          </StatusCard>
        )}
        <QuestionnaireEntryCard />
      </View>
    </RuleListScreen>
  );
}
