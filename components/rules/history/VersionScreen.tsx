import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { useVersion } from '@/lib/stores/rulesStore';

import { ExportPdfButton } from '../../agreement/ExportPdfButton';
import { useCoupleContext } from '../../couple/CoupleContext';
import { ChoiceGroup } from '../../shared/ChoiceGroup';
import { FallbackScreen } from '../../shared/screen/Screen';
import { VersionDiff } from '../diff/VersionDiff';
import { ProposalThread } from '../review/ProposalThread';
import { RuleListScreen } from '../RuleListScreen';
import { VersionCard } from '../VersionCard';

const VIEWS = ['rules', 'changes'] as const;

export function VersionScreen({ versionNo }: { versionNo: number }): ReactNode {
  const { t } = useTranslation();
  const state = useVersion(useCoupleContext().couple.id, versionNo);
  const [view, setView] = useState<(typeof VIEWS)[number]>('rules');
  if (state.status !== 'ready' || !state.value)
    return <FallbackScreen title={t('rules.history.title')} state={state} />;

  const version = state.value;
  return (
    <RuleListScreen
      title={t('rules.history.agreedRules')}
      ruleSet={view === 'rules' ? version : null}
    >
      <VersionCard version={version}>
        <ProposalThread proposal={version} />
        <ExportPdfButton version={version} />
      </VersionCard>
      <ChoiceGroup
        layout="inline"
        label={t('rules.history.show')}
        isLabelHidden
        options={VIEWS.map((value) => ({ value, label: t(`rules.history.views.${value}`) }))}
        value={view}
        onChange={setView}
      />
      {view === 'changes' && <VersionDiff beforeVersionNo={versionNo - 1} after={version} />}
    </RuleListScreen>
  );
}
