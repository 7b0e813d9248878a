import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { shareText } from '@/lib/platform/shareText';

import { ActionButton } from './action/ActionButton';
import { useAction } from './action/useAction';
import { showToast } from './overlays/overlayHost';

/** `label` defaults to "Tell your partner". */
export function ShareButton({ message, label }: { message: string; label?: string }): ReactNode {
  const { t } = useTranslation();
  const share = useAction(
    async () => {
      if ((await shareText(message)) === 'copied') showToast(t('common.copied'));
    },
    { worksOffline: true },
  );
  return (
    <ActionButton
      action={share}
      variant="secondary"
      icon="share-outline"
      label={label ?? t('common.tellPartner')}
    />
  );
}
