import type { ErrorBoundaryProps } from 'expo-router';
import { useEffect, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { reportUnexpectedError } from '@/lib/crashReports';

import { StandaloneScreen } from './StandaloneScreen';
import { Button } from '../shared/Button';
import { StatusCard } from '../shared/StatusCard';

export function RecoveryScreen({ error, retry }: ErrorBoundaryProps): ReactNode {
  const { t } = useTranslation();
  useEffect(() => reportUnexpectedError(error), [error]);
  return (
    <StandaloneScreen>
      <StatusCard
        icon="bandage-outline"
        title={t('shell.crashed')}
        description={t('shell.crashedHelp')}
      >
        <Button label={t('common.retry')} onPress={retry} />
      </StatusCard>
    </StandaloneScreen>
  );
}
