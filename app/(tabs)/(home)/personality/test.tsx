import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { PersonalityForm } from '@/components/featureScreens';
import { Notice } from '@/components/shared/Notice';
import { Screen } from '@/components/shared/screen/Screen';

export default function PersonalityTestRoute(): ReactNode {
  const { t } = useTranslation();
  return (
    <Screen title={t('personality.question')}>
      <Notice message={t('personality.privacy')} />
      <PersonalityForm />
    </Screen>
  );
}
