import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Helplines } from '@/components/safety/Helplines';
import { Screen } from '@/components/shared/screen/Screen';
import { ToneContext } from '@/components/shared/tone';

export default function HelpRoute(): ReactNode {
  const { t } = useTranslation();
  return (
    <ToneContext value="situations">
      <Screen title={t('safety.title')}>
        <Helplines />
      </Screen>
    </ToneContext>
  );
}
