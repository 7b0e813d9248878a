import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import type { Household } from '@/domain/rules/household';
import type { Topic } from '@/domain/rules/topics';
import { startQuestionnaire } from '@/lib/stores/questionnaireStore';

import { useCoupleContext } from '../couple/CoupleContext';
import { HouseholdFields } from '../rules/HouseholdFields';
import { useKnownHousehold } from '../rules/useKnownHousehold';
import { useRuleLabels } from '../rules/useRuleLabels';
import { ActionButton } from '../shared/action/ActionButton';
import { useAction } from '../shared/action/useAction';
import { useRequestId } from '../shared/action/useRequestId';
import { Notice } from '../shared/Notice';
import { Screen } from '../shared/screen/Screen';

function StartButton({ topic, household }: { topic: Topic; household?: Household }): ReactNode {
  const { t } = useTranslation();
  const coupleId = useCoupleContext().couple.id;
  const getRequestId = useRequestId();
  const start = useAction(
    () =>
      household &&
      startQuestionnaire({
        coupleId,
        questionnaireId: getRequestId(JSON.stringify(household)),
        topic,
        household,
      }),
  );
  return <ActionButton action={start} isDisabled={!household} label={t('questionnaire.start')} />;
}

export function StartScreen({ topic }: { topic: Topic }): ReactNode {
  const { t } = useTranslation();
  const { couple } = useCoupleContext();
  const knownHousehold = useKnownHousehold();
  const [household = knownHousehold, setHousehold] = useState<Household>();
  return (
    <Screen
      title={useRuleLabels().getTopicLabel(topic, household)}
      subtitle={t('questionnaire.help')}
    >
      {couple.status === 'unlinked' ? (
        <Notice kind="warning" message={t('couple.unlinkedWhileEditing')} />
      ) : (
        <>
          <HouseholdFields household={household ?? null} onChange={setHousehold} />
          <StartButton topic={topic} household={household} />
        </>
      )}
    </Screen>
  );
}
