import { useTranslation } from 'react-i18next';

import type { Household } from '@/domain/rules/household';
import type { RuleItem } from '@/domain/rules/item';
import { getItemText, getOtherLanguageText, type ItemText } from '@/domain/rules/itemText';
import type { RuleProposal } from '@/domain/rules/proposal';
import { getTopicTitle, type Topic } from '@/domain/rules/topics';
import { formatDate } from '@/domain/shared/format';
import { useLanguage } from '@/lib/stores/languageStore';

import { useCoupleContext } from '../couple/CoupleContext';

export type RuleTexts = ItemText & { otherLanguage: string };

interface RuleLabels {
  getRuleTexts: (item: RuleItem) => RuleTexts;
  getTopicLabel: (topic: Topic, household?: Household) => string;
  getHouseholdLabel: (household: Household) => string;
  /** Who proposed it, and what became of it when. */
  getProposalSummary: (proposal: RuleProposal) => string;
}

/** Rule text in the reader's language, with the members' current names. */
export function useRuleLabels(): RuleLabels {
  const { t } = useTranslation();
  const language = useLanguage();
  const { names } = useCoupleContext();
  return {
    getRuleTexts: (item) => ({
      ...getItemText(item, language, names),
      otherLanguage: getOtherLanguageText(item, language),
    }),
    getTopicLabel: (topic, household) => getTopicTitle(topic, household?.coupleKind)[language],
    getHouseholdLabel: ({ coupleKind, includesChildren }) =>
      t(includesChildren ? 'rules.householdWithChildren' : 'rules.householdWithoutChildren', {
        kind: t(`rules.coupleKinds.${coupleKind}`),
      }),
    getProposalSummary: ({ status, proposerId, createdAt, decidedAt }) =>
      t(`rules.summaries.${status}`, {
        name: names[proposerId],
        date: formatDate(decidedAt ?? createdAt, language),
      }),
  };
}
