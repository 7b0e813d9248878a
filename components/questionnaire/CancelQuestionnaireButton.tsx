import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import type { Questionnaire } from '@/domain/questionnaire/questionnaire';
import { sendCommand } from '@/lib/stores/sendCommand';

import { ConfirmButton } from '../shared/overlays/ConfirmButton';

export function CancelQuestionnaireButton({
  questionnaire: { id, coupleId },
}: {
  questionnaire: Questionnaire;
}): ReactNode {
  const { t } = useTranslation();
  return (
    <ConfirmButton
      variant="link"
      label={t('questionnaire.cancel')}
      title={t('questionnaire.cancelTitle')}
      message={t('questionnaire.cancelHelp')}
      confirmLabel={t('questionnaire.confirmCancel')}
      isDestructive
      onConfirm={() => sendCommand('cancelQuestionnaire', { coupleId, questionnaireId: id })}
    />
  );
}
