import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Helplines } from './Helplines';
import { Button } from '../shared/Button';
import { Screen } from '../shared/screen/Screen';

/** Shown in place of advice when the user's text points to danger. */
export function SafetyConcernScreen({ onDismiss }: { onDismiss: () => void }): ReactNode {
  const { t } = useTranslation();
  return (
    <Screen
      title={t('safety.concern')}
      subtitle={t('safety.concernHelp')}
      footer={<Button variant="link" label={t('safety.dismiss')} onPress={onDismiss} />}
    >
      <Helplines />
    </Screen>
  );
}
