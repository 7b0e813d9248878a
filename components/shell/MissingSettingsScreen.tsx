import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { missingSettings } from '@/lib/settings';

import { StandaloneScreen } from './StandaloneScreen';
import { StatusCard } from '../shared/StatusCard';

export function MissingSettingsScreen(): ReactNode {
  const { t } = useTranslation();
  return (
    <StandaloneScreen>
      <StatusCard
        icon="construct-outline"
        title={t('shell.settingsMissing')}
        description={t('shell.settingsMissingHelp', { names: missingSettings.join(', ') })}
      />
    </StandaloneScreen>
  );
}
