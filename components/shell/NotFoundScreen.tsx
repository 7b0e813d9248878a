import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { goHome } from '@/lib/navigation';

import { Button } from '../shared/Button';
import { NotFoundCard } from '../shared/LoadBoundary';
import { Screen } from '../shared/screen/Screen';

export function NotFoundScreen(): ReactNode {
  const { t } = useTranslation();
  return (
    <Screen isRoot title={t('shell.appName')}>
      <NotFoundCard>
        <Button label={t('shell.goHome')} onPress={goHome} />
      </NotFoundCard>
    </Screen>
  );
}
