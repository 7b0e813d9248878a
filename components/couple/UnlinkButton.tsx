import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { useActiveCouple } from '@/lib/stores/coupleStore';
import { sendCommand } from '@/lib/stores/sendCommand';

import { useCoupleView } from './CoupleContext';
import { ConfirmButton } from '../shared/overlays/ConfirmButton';

/** Renders nothing for a solo user. */
export function UnlinkButton(): ReactNode {
  const { t } = useTranslation();
  const view = useCoupleView(useActiveCouple());
  if (!view) return null;
  const { id: coupleId, linkedAt } = view.couple;
  return (
    <ConfirmButton
      variant="danger"
      label={t('couple.unlink')}
      title={t('couple.unlinkTitle', { name: view.partnerName })}
      message={t('couple.unlinkHelp')}
      confirmLabel={t('couple.confirmUnlink')}
      isDestructive
      onConfirm={() => sendCommand('unlinkCouple', { coupleId, linkedAt })}
    />
  );
}
